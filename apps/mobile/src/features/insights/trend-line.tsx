import type { ReactNode } from "react";
import { LineChart } from "react-native-wagmi-charts";
import { useColors } from "@/ui/theme";

/** The chart keeps this much free under its zero line, for labels that are not used here. */
const LABEL_ROOM = 40;

interface TrendLineProps {
  /** Two or more, in order. */
  points: { timestamp: number; value: number }[];
  top: number;
  width: number;
  height: number;
}

export function TrendLine({ points, top, width, height }: TrendLineProps): ReactNode {
  const { accent } = useColors();
  const times = points.map(({ timestamp }) => timestamp);
  return (
    <LineChart.Provider
      data={points}
      xDomain={[Math.min(...times), Math.max(...times)]}
      yRange={{ min: 0, max: top }}
    >
      <LineChart width={width} height={height + LABEL_ROOM} yGutter={2}>
        <LineChart.Path color={accent} width={2.5} />
      </LineChart>
    </LineChart.Provider>
  );
}
