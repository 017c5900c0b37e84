import type { ReactNode } from "react";
import { formatNumber } from "@/ui/format";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/text";

const UNIT_WIDTH = 32;

/** The largest thing on a sheet. Units have one width, so that the figures line up. */
export function Quantity({
  value,
  unit,
  faded,
}: {
  value: number;
  unit: string;
  faded?: boolean;
}): ReactNode {
  return (
    <Inline gap="xs" align="baseline">
      <Text variant="quantity" tone={faded ? "muted" : "ink"} align="right">
        {formatNumber(value)}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        style={{ minWidth: UNIT_WIDTH, maxWidth: 3 * UNIT_WIDTH }}
      >
        {unit}
      </Text>
    </Inline>
  );
}
