import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Inline } from "./layout";
import { Rule } from "./rule";
import { Tap } from "./tap";
import { Text } from "./text";
import { MONO_WIDTH, space, typeScale } from "./theme";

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
  const screen = useWindowDimensions();
  // A figure must not break between its digits, so its column takes room from the names.
  const widths = columns.map(({ cell, width = 1 }, index) => {
    const longest = items.reduce((most, item) => Math.max(most, cell(item).length), 0);
    const needed = Math.ceil(longest * MONO_WIDTH * typeScale.figure.fontSize * screen.fontScale);
    return { flex: width, minWidth: index && Math.min(needed, screen.width / columns.length) };
  });
  const cellsOf = (item: Item): ReactNode =>
    columns.map(({ title, cell }, index) => (
      <View key={title} role={onPress ? undefined : "cell"} style={widths[index]}>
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
        {columns.map(({ title }, index) => (
          <View key={title} role={onPress ? undefined : "columnheader"} style={widths[index]}>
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
