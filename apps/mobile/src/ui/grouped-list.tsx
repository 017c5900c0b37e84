import type { ReactNode } from "react";
import { View } from "react-native";
import { List } from "./list";
import { SectionHeader } from "./section";
import { space } from "./theme";

interface GroupedListProps<Item> {
  /** Those of one group stand together. */
  items: readonly Item[];
  groupOf: (item: Item) => string;
  keyOf: (item: Item) => string;
  row: (item: Item) => ReactNode;
  /** At the right of a group's title. */
  aside?: (group: string) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
}

/** A long list with a section header wherever the group changes. */
export function GroupedList<Item>({
  items,
  groupOf,
  keyOf,
  row,
  aside,
  ...parts
}: GroupedListProps<Item>): ReactNode {
  const rows = items.map((item, index) => {
    const [group, before] = [groupOf(item), items[index - 1]];
    return { item, title: before !== undefined && groupOf(before) === group ? null : group };
  });
  return (
    <List
      {...parts}
      data={rows}
      keyExtractor={({ item }) => keyOf(item)}
      getItemType={({ title }) => (title === null ? "row" : "first")}
      renderItem={({ item: { item, title } }) => (
        // Keyed, so that a recycled row does not bring what was typed in it to another item.
        <View key={keyOf(item)}>
          {title !== null && (
            <View style={{ paddingTop: space.xl }}>
              <SectionHeader title={title} aside={aside?.(title)} />
            </View>
          )}
          {row(item)}
        </View>
      )}
    />
  );
}
