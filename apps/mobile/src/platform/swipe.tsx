import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { SwipeAction, type SwipeProps } from "@/ui/swipe-action";
import { useColors } from "@/ui/theme";

export function Swipe({ label, onSwipe, children }: SwipeProps): ReactNode {
  const { paper } = useColors();
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      onSwipeableOpen={() => {
        row.current?.close();
        onSwipe();
      }}
      renderRightActions={() => <SwipeAction label={label} />}
    >
      <View style={{ backgroundColor: paper }}>{children}</View>
    </Swipeable>
  );
}
