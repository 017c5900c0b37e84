import type { Progress } from "@daybake/core/sheets";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Text } from "@/ui/text";
import { useColors } from "@/ui/theme";

const SIDE = 104;
const STROKE = 8;
const MIDDLE = SIDE / 2;
const RADIUS = MIDDLE - STROKE / 2;
const ROUND = 2 * Math.PI * RADIUS;

export function ProgressRing({ done, total }: Progress): ReactNode {
  const colors = useColors();
  const circle = { cx: MIDDLE, cy: MIDDLE, r: RADIUS, strokeWidth: STROKE, fill: "none" };
  const count = `${done}/${total}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Items checked off"
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      aria-valuetext={`${done} of ${total}`}
      style={{ width: SIDE, height: SIDE, alignItems: "center", justifyContent: "center" }}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: "-90deg" }] }]}>
        <Svg width={SIDE} height={SIDE}>
          <Circle {...circle} stroke={colors.rule} />
          {done > 0 && (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeDasharray={[(ROUND * done) / total, ROUND]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="quantity"
        maxFontSizeMultiplier={1}
        style={{ fontSize: count.length > 5 ? 18 : 24 }}
      >
        {count}
      </Text>
    </View>
  );
}
