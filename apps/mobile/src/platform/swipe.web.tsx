import { type PointerEvent, type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SwipeAction, type SwipeProps } from "@/ui/swipe-action";
import { useColors } from "@/ui/theme";

const STARTS_AT = 12;
const ACTS_AT = 64;
const STOPS_AT = 92;

/** On pointer events, so that the web build need not load the gesture and animation libraries. */
export function Swipe({ label, onSwipe, children }: SwipeProps): ReactNode {
  const { paper } = useColors();
  const origin = useRef(0);
  const [pulled, setPulled] = useState(0);

  function move({ buttons, clientX, currentTarget, pointerId }: PointerEvent): void {
    const distance = origin.current - clientX;
    if (!buttons || (!pulled && distance < STARTS_AT)) return;
    // The capture also keeps the release from pressing the row.
    currentTarget.setPointerCapture(pointerId);
    setPulled(Math.min(Math.max(distance, 1), STOPS_AT));
  }

  function release(): void {
    setPulled(0);
    if (pulled >= ACTS_AT) onSwipe();
  }

  return (
    <div
      style={{ position: "relative", overflowX: "clip", touchAction: "pan-y", userSelect: "none" }}
      onPointerDown={({ clientX }) => (origin.current = clientX)}
      onPointerMove={move}
      onPointerUp={release}
      onPointerCancel={() => setPulled(0)}
    >
      {pulled > 0 && (
        <View style={[StyleSheet.absoluteFill, { flexDirection: "row-reverse" }]}>
          <SwipeAction label={label} />
        </View>
      )}
      <View style={{ backgroundColor: paper, transform: [{ translateX: -pulled }] }}>
        {children}
      </View>
    </div>
  );
}
