import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Column } from "@/ui/layout";
import { Text } from "@/ui/text";
import { space, useColors } from "@/ui/theme";

export interface SwipeProps {
  label: string;
  onSwipe: () => unknown;
  children: ReactNode;
}

/** A swipe to the left. The row must offer the same action as a button. */
export function Swipe({ label, onSwipe, children }: SwipeProps): ReactNode {
  const colors = useColors();
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      onSwipeableOpen={() => {
        row.current?.close();
        onSwipe();
      }}
      renderRightActions={() => (
        <Column
          aria-hidden
          justify="center"
          style={{ padding: space.lg, backgroundColor: colors.accent }}
        >
          <Text variant="strong" tone="paper">
            {label}
          </Text>
        </Column>
      )}
    >
      <View style={{ backgroundColor: colors.paper }}>{children}</View>
    </Swipeable>
  );
}
