import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { Icon } from "./icon";
import { Inline } from "./layout";
import { Text } from "./text";
import { RADIUS, space, useColors } from "./theme";

// Above the tab bar and a form's save button, so that it covers neither them nor Back.
const CLEAR_OF_BARS = 88;

function show(type: "success" | "error", message: string, visibilityTime: number): void {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  done: (message: string): void => show("success", message, 3000),
  error: (message: string): void => show("error", message, 6000),
};

function Slip({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const colors = useColors();
  if (!isVisible) return null;
  const failed = type === "error";
  return (
    <Inline
      role={failed ? "alert" : "status"}
      style={{
        maxWidth: 480,
        marginHorizontal: space.lg,
        padding: space.md,
        borderRadius: RADIUS,
        backgroundColor: failed ? colors.accent : colors.ink,
        pointerEvents: "none",
      }}
    >
      <Icon glyph={failed ? CircleAlert : CircleCheck} tone="paper" />
      <Text tone="paper">{text1}</Text>
    </Inline>
  );
}

const config: ToastConfig = {
  success: (params) => <Slip {...params} />,
  error: (params) => <Slip {...params} />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + CLEAR_OF_BARS}
      swipeable={false}
    />
  );
}
