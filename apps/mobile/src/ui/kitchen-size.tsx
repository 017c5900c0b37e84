import type { ReactNode } from "react";
import { SIZES, SizeContext } from "./theme";

/** Inside it, every control is at least 64 pt high and type is a quarter larger. */
export function KitchenSize({ children }: { children: ReactNode }): ReactNode {
  return <SizeContext value={SIZES.kitchen}>{children}</SizeContext>;
}
