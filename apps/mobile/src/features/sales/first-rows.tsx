import type { FileColumns } from "@daybake/core/till-files";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Rule } from "@/ui/rule";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";

const WIDEST_CELL = 200;

/** The start of a file, as a spreadsheet would show it. */
export function FirstRows({ header, rows }: FileColumns["firstRows"]): ReactNode {
  return (
    <ScrollView
      horizontal
      focusable
      role="group"
      aria-label="The file's first rows"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {header.map((name, column) => (
        <View key={name} style={{ flexGrow: 1, maxWidth: WIDEST_CELL }}>
          {[name, ...rows.map((row) => row[column])].map((cell, row) => (
            <View key={row}>
              <Text
                variant={row === 0 ? "strong" : "caption"}
                numberOfLines={1}
                style={{ paddingVertical: space.xs, paddingRight: space.lg }}
              >
                {cell || "\u00a0"}
              </Text>
              <Rule />
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}
