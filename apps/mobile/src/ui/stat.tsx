import type { ReactNode } from "react";
import { Column } from "./layout";
import { Text } from "./text";
import type { Tone } from "./theme";

interface StatProps {
  label: string;
  value: string;
  note?: string | null;
  tone?: Tone;
  /** For the one figure that a screen is about. */
  large?: boolean;
}

export function Stat({ label, value, note, tone, large }: StatProps): ReactNode {
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant={large ? "display" : "quantity"} tone={tone}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
