import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { List } from "@/ui/list";
import { SectionHeader } from "@/ui/section";
import { space } from "@/ui/theme";

const NARROW_BELOW = 700;

/** True on a phone, where a kitchen's row has no room for everything on one line. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_BELOW;
}

export function bySection<Item extends { section: string }>(items: Item[]): Map<string, Item[]> {
  const sections = new Map(items.map((item): [string, Item[]] => [item.section, []]));
  for (const item of items) sections.get(item.section)?.push(item);
  return sections;
}

interface SectionListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Beside a section's name. */
  aside?: (items: Item[]) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
}

type Entry<Item> = { item: Item } | { title: string; items: Item[] };

export function SectionList<Item extends { section: string }>(
  props: SectionListProps<Item>,
): ReactNode {
  const { items, keyOf, renderItem, aside, ...parts } = props;
  const entries = [...bySection(items)].flatMap(([title, ofSection]): Entry<Item>[] => [
    { title, items: ofSection },
    ...ofSection.map((item) => ({ item })),
  ]);
  return (
    <List
      {...parts}
      data={entries}
      keyExtractor={(entry) => ("item" in entry ? keyOf(entry.item) : `section ${entry.title}`)}
      getItemType={(entry) => ("item" in entry ? "item" : "section")}
      renderItem={({ item: entry, index }) =>
        "item" in entry ? (
          renderItem(entry.item)
        ) : (
          <View style={{ paddingTop: index === 0 ? space.lg : space.xxl }}>
            <SectionHeader title={entry.title} aside={aside?.(entry.items)} />
          </View>
        )
      }
    />
  );
}
