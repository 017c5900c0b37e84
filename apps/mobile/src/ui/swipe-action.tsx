import type { ReactNode } from "react";
import { Column } from "./layout";
import { Text } from "./text";
import { space, useColors } from "./theme";

/** A swipe to the left. The row must offer the same action as a button. */
export interface SwipeProps {
  label: string;
  onSwipe: () => unknown;
  children: ReactNode;
}

/** What a swipe uncovers. */
export function SwipeAction({ label }: Pick<SwipeProps, "label">): ReactNode {
  return (
    <Column
      aria-hidden
      justify="center"
      style={{ padding: space.lg, backgroundColor: useColors().accent }}
    >
      <Text variant="strong" tone="paper">
        {label}
      </Text>
    </Column>
  );
}
