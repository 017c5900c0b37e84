import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useColors, useSize } from "./theme";

export interface TapProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** It has a fill of its own, so it fades when pressed in place of taking the wash. */
  filled?: boolean;
}

/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
export function Tap({ style, filled, ...props }: TapProps): ReactNode {
  const colors = useColors();
  const { target } = useSize();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        { minHeight: target, justifyContent: "center" },
        style,
        (pressed || hovered) && !filled && { backgroundColor: colors.wash },
        hovered && filled && { opacity: 0.9 },
        pressed && { opacity: 0.7 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
