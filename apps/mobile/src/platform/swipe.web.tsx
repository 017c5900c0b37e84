import type { ReactNode } from "react";

/** A browser keeps sideways swipes for going back, so a row has only its button there. */
export function Swipe({ children }: { children: ReactNode }): ReactNode {
  return children;
}
