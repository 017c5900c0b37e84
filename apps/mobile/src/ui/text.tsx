import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type TextVariant, type Tone, typeScale, useColors, useSize } from "./theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: "left" | "center" | "right";
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

// The system's text size may double body text, but type that starts large would leave the screen.
const LARGEST_FONT_SIZE = 56;

export function Text({
  variant = "body",
  tone = "ink",
  align = "left",
  level,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { scale } = useSize();
  const type = typeScale[variant];
  const fontSize = type.fontSize * scale;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, LARGEST_FONT_SIZE / fontSize)}
      {...(level && { role: "heading", "aria-level": level })}
      {...props}
      style={[
        type,
        { fontSize, lineHeight: type.lineHeight * scale, color: colors[tone] },
        { textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
