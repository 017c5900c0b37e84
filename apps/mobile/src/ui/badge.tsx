import type { ReactNode } from "react";
import { type Glyph, Icon } from "./icon";
import { Inline } from "./layout";
import { Text } from "./text";
import { RADIUS, space, type Tone, useColors } from "./theme";

interface BadgeProps {
  label: string;
  tone?: Exclude<Tone, "paper">;
  icon?: Glyph;
}

/** A rubber stamp: "Draft", "Sold out", "Estimate". In a column, wrap it in `Inline`. */
export function Badge({ label, tone = "muted", icon }: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <Inline
      gap="xs"
      style={{
        paddingHorizontal: space.xs + 2,
        paddingVertical: 2,
        borderWidth: 1,
        borderRadius: RADIUS,
        borderColor: colors[tone],
      }}
    >
      {icon && <Icon glyph={icon} tone={tone} size={13} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Inline>
  );
}
