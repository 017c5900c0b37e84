import { HINT_SIZES } from "@daybake/core/calendar";
import type { Hint } from "./store.ts";

/** Several people often report the same cause, so hints add up only this far. */
const HINT_CAP = 0.5;

/** What a day's hints multiply its demand by. */
export function hintFactor(hints: readonly Hint[] = []): number {
  let change = 0;
  for (const { direction, size } of hints) {
    change += direction === "busier" ? HINT_SIZES[size] : -HINT_SIZES[size];
  }
  return 1 + Math.min(Math.max(change, -HINT_CAP), HINT_CAP);
}
