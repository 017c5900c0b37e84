import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "./theme";

/** Dashed between rows; solid ink under a section's label or over a total. */
export function Rule({ solid }: { solid?: boolean }): ReactNode {
  const colors = useColors();
  if (solid) return <View style={{ height: 2, backgroundColor: colors.ink }} />;
  // iOS dashes a border only when all four sides have one, so three of them are clipped away.
  return (
    <View style={{ height: 1, overflow: "hidden" }}>
      <View
        style={{ height: 4, borderWidth: 1, borderStyle: "dashed", borderColor: colors.rule }}
      />
    </View>
  );
}
