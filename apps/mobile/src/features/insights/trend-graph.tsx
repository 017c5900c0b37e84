import { lazy, type ReactNode, Suspense, useState } from "react";
import { View } from "react-native";
import { formatDay } from "@/ui/format";
import { Column, Inline } from "@/ui/layout";
import { Rule } from "@/ui/rule";
import { Text } from "@/ui/text";
import type { Period } from "./insights";

const HEIGHT = 130;
const HEADROOM = 1.15;

// The chart's libraries are half of the web build, so they are fetched when a graph first shows.
const TrendLine = lazy(() =>
  import("./trend-line").then(
    (loaded) => ({ default: loaded.TrendLine }),
    () => ({ default: NoLine }),
  ),
);

function NoLine(): ReactNode {
  return (
    <Text tone="muted">The graph could not be loaded. Reload the page once you are online.</Text>
  );
}

interface TrendGraphProps {
  title: string;
  weeks: Period[];
  figure: "wastePercent" | "moneyLost";
  format: (value: number) => string;
}

export function TrendGraph({ title, weeks, figure, format }: TrendGraphProps): ReactNode {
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
          <Suspense>
            <TrendLine
              points={points}
              top={highest * HEADROOM || 1}
              width={width}
              height={HEIGHT}
            />
          </Suspense>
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
