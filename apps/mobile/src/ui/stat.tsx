import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Column } from "./layout";
import { Text } from "./text";
import { MONO_WIDTH, type Tone, typeScale } from "./theme";

interface StatProps {
  label: string;
  value: string;
  note?: string | null;
  tone?: Tone;
  /** For the one figure that a screen is about. */
  large?: boolean;
}

export function Stat({ label, value, note, tone, large }: StatProps): ReactNode {
  const variant = large ? "display" : "quantity";
  const [width, setWidth] = useState(Infinity);
  // A long figure shrinks, since it must not break between its digits.
  const fitting = width / (MONO_WIDTH * value.length * useWindowDimensions().fontScale);
  const isLong = fitting < typeScale[variant].fontSize;
  return (
    <Column
      gap="xs"
      role="group"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant={variant} tone={tone} style={isLong && { fontSize: Math.floor(fitting) }}>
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
