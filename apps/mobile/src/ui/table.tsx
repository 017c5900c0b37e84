import type { ReactNode } from "react";
import { View } from "react-native";
import { Inline } from "./layout";
import { Rule } from "./rule";
import { Tap } from "./tap";
import { Text } from "./text";
import { space } from "./theme";

export interface TableColumn<Item> {
  title: string;
  cell: (item: Item) => string;
  /** Its share of the width; 1 unless given. */
  width?: number;
}

interface TableProps<Item> {
  label: string;
  /** The first names the row; the others are figures. */
  columns: TableColumn<Item>[];
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Makes each row a button. */
  onPress?: (item: Item) => void;
}

export function Table<Item>({
  label,
  columns,
  items,
  keyOf,
  onPress,
}: TableProps<Item>): ReactNode {
  const cellsOf = (item: Item): ReactNode =>
    columns.map(({ title, cell, width = 1 }, index) => (
      <View key={title} role={onPress ? undefined : "cell"} style={{ flex: width }}>
        <Text variant={index ? "figure" : "body"} align={index ? "right" : "left"}>
          {cell(item)}
        </Text>
      </View>
    ));
  return (
    <View role={onPress ? "group" : "table"} aria-label={label}>
      <Inline
        role={onPress ? undefined : "row"}
        align="flex-end"
        style={{ paddingVertical: space.sm }}
      >
        {columns.map(({ title, width = 1 }, index) => (
          <View key={title} role={onPress ? undefined : "columnheader"} style={{ flex: width }}>
            <Text variant="label" tone="muted" align={index ? "right" : "left"}>
              {title}
            </Text>
          </View>
        ))}
      </Inline>
      <Rule />
      {items.map((item) => (
        <View key={keyOf(item)}>
          {onPress ? (
            <Tap onPress={() => onPress(item)}>
              <Inline style={{ paddingVertical: space.sm }}>{cellsOf(item)}</Inline>
            </Tap>
          ) : (
            <Inline role="row" style={{ paddingVertical: space.sm }}>
              {cellsOf(item)}
            </Inline>
          )}
          <Rule />
        </View>
      ))}
    </View>
  );
}
