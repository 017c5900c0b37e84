import { addDays, type Day, type DayRange, weekOf } from "./days.ts";
import type { Money } from "./money.ts";

const USUAL_WEEKS = 8;
const FEWEST_USUAL_DAYS = 3;
const LOW_DAY_PERCENT = 40;
const TREND_WEEKS = 12;

/** A sell-out is early when it comes at least this long before closing. */
export const EARLY_MINUTES = 60;

/** Null is unknown, which is not zero. */
export interface DayFigures {
  salesTotal: Money | null;
  wasteValue: Money | null;
  leftoverCost: Money | null;
  missedSalesEstimate: Money | null;
}

/** Null unless at least one amount is known. */
export function sumKnown(amounts: readonly (Money | null)[]): Money | null {
  const known = amounts.filter((amount) => amount !== null);
  return known.length > 0 ? known.reduce((sum, amount) => sum + amount, 0) : null;
}

/** To one decimal place. A day of unknown waste is left out of both sums. */
export function wastePercent(days: readonly DayFigures[]): number | null {
  const known = days.filter((day) => day.wasteValue !== null && day.salesTotal !== null);
  const sales = sumKnown(known.map((day) => day.salesTotal)) ?? 0;
  const waste = sumKnown(known.map((day) => day.wasteValue)) ?? 0;
  return sales > 0 ? Math.round((1000 * waste) / sales) / 10 : null;
}

/** Where no leftovers are known it is missed sales alone, and without any of those, unknown. */
export function moneyLeftOnTable(
  days: readonly Pick<DayFigures, "leftoverCost" | "missedSalesEstimate">[],
): Money | null {
  const leftovers = sumKnown(days.map((day) => day.leftoverCost));
  const missed = sumKnown(days.map((day) => day.missedSalesEstimate));
  return leftovers === null ? missed || null : leftovers + (missed ?? 0);
}

/** From the earlier same weekdays that had sales and no closure, oldest first. */
export function usualSales(sameWeekdays: readonly Money[]): Money | null {
  const recent = sameWeekdays.slice(-USUAL_WEEKS).sort((a, b) => a - b);
  if (recent.length < FEWEST_USUAL_DAYS) return null;
  const middle = (recent.length - 1) / 2;
  return Math.round(((recent[Math.floor(middle)] ?? 0) + (recent[Math.ceil(middle)] ?? 0)) / 2);
}

export function isLowDay(sales: Money | null, usual: Money | null): boolean {
  return sales !== null && usual !== null && 100 * sales < LOW_DAY_PERCENT * usual;
}

/** The `count` days that end yesterday. */
export function lastDays(today: Day, count: number): DayRange {
  return { from: addDays(today, -count), to: addDays(today, -1) };
}

/** The last twelve complete weeks, oldest first. */
export function trendWeeks(today: Day): DayRange[] {
  return Array.from({ length: TREND_WEEKS }, (_, index) =>
    weekOf(addDays(today, 7 * (index - TREND_WEEKS))),
  );
}
