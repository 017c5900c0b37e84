import type { ReactNode } from "react";
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useColors, useSize } from "./theme";

export interface TapProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** It has a fill of its own, so it fades when pressed in place of taking the wash. */
  filled?: boolean;
  /** It does not fade when disabled, because its text explains why. */
  legible?: boolean;
}

/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
export function Tap({ style, filled, legible, ...props }: TapProps): ReactNode {
  const colors = useColors();
  const { target } = useSize();
  return (
    <Pressable
      role="button"
      {...props}
      {...spaceKey(props)}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        { minHeight: target, justifyContent: "center" },
        style,
        (pressed || hovered) && !filled && { backgroundColor: colors.wash },
        pressed && { opacity: 0.7 },
        props.disabled && !legible && { opacity: 0.45 },
      ]}
    />
  );
}

type KeyEvent = GestureResponderEvent & { key: string };

// React Native for Web takes the space bar on buttons only, and people expect it on these too.
function spaceKey({ role, onPress, disabled }: Omit<TapProps, "style">): object | undefined {
  if (Platform.OS !== "web" || disabled || !role || role === "button") return undefined;
  return {
    onKeyDown(event: KeyEvent) {
      if (event.key !== " ") return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}
