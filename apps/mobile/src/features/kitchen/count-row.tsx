import type { Count, Shelf } from "@daybake/core/closing-count";
import { MAX_UNITS } from "@daybake/core/kitchen-events";
import type { ReactNode } from "react";
import { View } from "react-native";
import { joined } from "@/ui/format";
import { Column, Inline } from "@/ui/layout";
import { Rule } from "@/ui/rule";
import { Stepper } from "@/ui/stepper";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { type CountLine, exceeded } from "./count-lines";
import { useIsNarrow } from "./section-list";

const STEPPER_WIDTH = 240;

function storyOf({ made, carriedIn, sold, soldOut }: Shelf): string {
  return joined(
    `Made ${made}`,
    carriedIn > 0 && `${carriedIn} kept from before`,
    sold !== null && `sold ${Math.round(sold)}`,
    soldOut && "sold out",
  );
}

interface CountRowProps {
  line: CountLine;
  count: Count;
  onChange: (count: Count) => void;
}

export function CountRow({ line, count, onChange }: CountRowProps): ReactNode {
  const narrow = useIsNarrow();
  const Box = narrow ? Column : Inline;
  const there = exceeded(line.shelf, count);

  const part = (name: keyof Count, label: string): ReactNode => (
    // The key keeps half-typed digits from following a recycled row.
    <Column key={`${line.id} ${name}`} gap="xs">
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <Stepper
        label={`${label}: ${line.name}`}
        value={count[name]}
        max={MAX_UNITS}
        onChange={(units) => onChange({ ...count, [name]: units })}
      />
    </Column>
  );

  return (
    <View>
      <Box gap="lg" style={{ paddingVertical: space.md }}>
        <Column gap="xs" grow={!narrow}>
          <Text variant="title">{line.name}</Text>
          <Text variant="caption" tone="muted">
            {storyOf(line.shelf)}
          </Text>
          {there !== null && (
            <Text variant="caption" tone="warn">
              {`That is more than the ${there} there were.`}
            </Text>
          )}
        </Column>
        {line.shelfLifeDays > 1 || count.kept > 0
          ? part("kept", "Kept")
          : !narrow && <View style={{ width: STEPPER_WIDTH }} />}
        {part("discarded", "Thrown away")}
      </Box>
      <Rule />
    </View>
  );
}
