import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { DOCKET, LOAF, SCORES } from "./logo-paths";
import { useColors } from "./theme";

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={DOCKET} fill={colors.accent} />
        <Path d={LOAF} fill={colors.paper} />
        <Path d={SCORES} stroke={colors.accent} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
