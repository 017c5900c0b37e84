import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { Activity, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { Column } from "./layout";
import { usePage } from "./page";
import { space } from "./theme";

interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  "ListHeaderComponent" | "ListFooterComponent" | "ListEmptyComponent"
> {
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
}

/** A long list that recycles its rows, as the content of `<Screen scroll={false}>`. */
export function List<Item>({
  header,
  footer,
  empty,
  renderItem,
  ...props
}: ListProps<Item>): ReactNode {
  const { column, bottom, refreshControl } = usePage();
  // A browser gives a covered screen's rows no height, so the list would draw them all.
  const isCovered = !useIsFocused() && Platform.OS === "web";
  return (
    <Activity mode={isCovered ? "hidden" : "visible"}>
      <FlashList
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        // Left on, it shifts the rows whenever their order changes.
        maintainVisibleContentPosition={{ disabled: true }}
        // By default it measures and lays out again after every two rows of the first screenful.
        overrideProps={{ initialDrawBatchSize: 8 }}
        refreshControl={refreshControl}
        renderItem={(info) => <View style={column}>{renderItem?.(info)}</View>}
        ListHeaderComponent={
          <Column
            gap="xl"
            style={[column, { paddingTop: header ? space.xl + space.xs : space.md }]}
          >
            {header}
          </Column>
        }
        ListEmptyComponent={<View style={column}>{empty}</View>}
        ListFooterComponent={
          <Column gap="xl" style={[column, { paddingTop: space.xl, paddingBottom: bottom }]}>
            {footer}
          </Column>
        }
        {...props}
      />
    </Activity>
  );
}
