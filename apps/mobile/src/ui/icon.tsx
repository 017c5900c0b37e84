import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type Tone, useColors, useSize } from "./theme";

/** Import each by its own path, `lucide-react-native/icons/check`: the index holds them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  /** Only for an icon that says something which the text beside it does not. */
  label?: string;
}

export function Icon({ glyph: Shape, size = 20, tone = "ink", label }: IconProps): ReactNode {
  const colors = useColors();
  const { scale } = useSize();
  return (
    <View
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
    >
      <Shape size={size * scale} color={colors[tone]} strokeWidth={1.9} />
    </View>
  );
}
