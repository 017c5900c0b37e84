import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "./theme";

const TOOTH = 12;
const DEPTH = 6;

/** The serrated edge where the paper leaves the kraft header. It hangs over what scrolls below. */
export function TearEdge(): ReactNode {
  const colors = useColors();
  const teeth = Math.ceil(useWindowDimensions().width / TOOTH);
  const tooth = `l${TOOTH / 2} ${DEPTH}l${TOOTH / 2} -${DEPTH}`;
  return (
    <View
      aria-hidden
      style={{
        height: DEPTH,
        marginBottom: -DEPTH,
        overflow: "hidden",
        zIndex: 1,
        pointerEvents: "none",
      }}
    >
      <Svg width={teeth * TOOTH} height={DEPTH}>
        <Path d={`M0 0${tooth.repeat(teeth)}z`} fill={colors.kraft} />
      </Svg>
    </View>
  );
}
