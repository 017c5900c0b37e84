import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { formatClock } from "./format";
import { Icon } from "./icon";
import { Inline } from "./layout";
import { Text } from "./text";
import { space, useColors } from "./theme";

export function OfflineBanner({ updatedAt }: { updatedAt?: number }): ReactNode {
  const colors = useColors();
  return (
    <Inline
      role="status"
      justify="center"
      style={{
        backgroundColor: colors.ink,
        paddingVertical: space.xs,
        paddingHorizontal: space.lg,
      }}
    >
      <Icon glyph={WifiOff} tone="paper" size={16} />
      <Text variant="figure" tone="paper">
        {updatedAt ? `Offline · updated ${formatClock(updatedAt)}` : "Offline"}
      </Text>
    </Inline>
  );
}
