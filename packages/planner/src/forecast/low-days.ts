import type { Store } from "../store.ts";

/** A low day recurs if another came this many days before: just now, or on the same weekday. */
const RECURRENCE = [1, 2, 3, 7, 14];

/** Less of a day than this, scaled up to a whole one, would be mostly noise. */
const LEAST_TELLING_SHARE = 0.1;

/** Whether a day's sales are fit to learn from. A lone low day is more likely a closure. */
export function isTelling({ calendar }: Store, day: number): boolean {
  const { leftOut, flaggedLow, openShare = 1 } = calendar[day] ?? {};
  if (leftOut || openShare < LEAST_TELLING_SHARE) return false;
  return !flaggedLow || RECURRENCE.some((back) => calendar[day - back]?.flaggedLow);
}
