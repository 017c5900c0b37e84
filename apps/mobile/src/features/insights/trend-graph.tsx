import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { LineChart } from "react-native-wagmi-charts";
import { formatDay } from "@/ui/format";
import { Column, Inline } from "@/ui/layout";
import { Rule } from "@/ui/rule";
import { Text } from "@/ui/text";
import { useColors } from "@/ui/theme";
import type { Period } from "./insights";

const HEIGHT = 130;
/** The chart keeps this much free under its zero line, for labels that are not used here. */
const LABEL_ROOM = 40;
const HEADROOM = 1.15;

interface TrendGraphProps {
  title: string;
  weeks: Period[];
  figure: "wastePercent" | "moneyLost";
  format: (value: number) => string;
}

export function TrendGraph({ title, weeks, figure, format }: TrendGraphProps): ReactNode {
  const { accent } = useColors();
  const [width, setWidth] = useState(0);
  // The chart has no gaps and fails without two points, so it gets only the weeks that are known.
  const points = weeks.flatMap(({ from, [figure]: value }) =>
    value === null ? [] : { from, timestamp: Date.parse(from), value },
  );
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) {
    return <Text tone="muted">{title}: the graph starts once two weeks are known.</Text>;
  }

  const highest = Math.max(...points.map(({ value }) => value));
  return (
    <Column gap="xs">
      <Inline justify="space-between">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          highest {format(highest)}
        </Text>
      </Inline>
      <View
        role="img"
        aria-label={`${title} by week, from ${format(first.value)} to ${format(last.value)}`}
        style={{ height: HEIGHT, overflow: "hidden" }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart.Provider
            data={points}
            xDomain={[first.timestamp, last.timestamp]}
            yRange={{ min: 0, max: highest * HEADROOM || 1 }}
          >
            <LineChart width={width} height={HEIGHT + LABEL_ROOM} yGutter={2}>
              <LineChart.Path color={accent} width={2.5} />
            </LineChart>
          </LineChart.Provider>
        )}
      </View>
      <Rule solid />
      <Inline justify="space-between">
        {[first, last].map(({ from, value }) => (
          <Text key={from} variant="label" tone="muted">
            {formatDay(from, "short")} · {format(value)}
          </Text>
        ))}
      </Inline>
    </Column>
  );
}
