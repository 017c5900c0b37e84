import { type Hours, MINUTES_PER_DAY, minutesOf, openMinutes, type Time } from "./times.ts";

// Bakers are in by then, whenever the sheet is due.
const LATEST_TURN_OF_DAY = minutesOf("04:00");

/**
 * Minutes after the next midnight at which the kitchen's day ends: when the next sheet is due, so
 * that a late count still belongs to its day, but never while the store is open.
 */
export function minutesPastMidnight(sheetTime: Time, hours: Hours | null): number {
  const closes = hours ? openMinutes(hours).closes - MINUTES_PER_DAY : 0;
  return Math.max(Math.min(minutesOf(sheetTime), LATEST_TURN_OF_DAY), closes);
}
