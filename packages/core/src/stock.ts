// What becomes of a product's units: made, then sold, thrown away or kept for another day.
import { type Day, type DayRange, daysBetween, eachDay } from "./days.ts";

/** A trading day's end. Without a count, `kept` is 0: the stock is taken as sold. */
export interface Closing {
  made: number;
  kept: number;
}

/** The kept stock as a day begins. */
export interface Opening {
  carriedIn: number;
  /** Those of `carriedIn` that cannot be kept another night. */
  onLastDay: number;
  /** Kept units whose shelf life ended the day before. They are waste. */
  expired: number;
}

interface Lot {
  madeOn: Day;
  units: number;
}

/** All of a day's bakes. The first is what the sheet said, unless the crew recorded otherwise. */
export function unitsMade(
  onSheet: number | null,
  record: { made: number | null; extraMade: number } | undefined,
): number {
  return (record?.made ?? onSheet ?? 0) + (record?.extraMade ?? 0);
}

/** What a closing count says was sold. `left` is the thrown away and the kept together. */
export function unitsSold(day: { made: number; carriedIn: number; left: number }): number {
  return Math.max(day.made + day.carriedIn - day.left, 0);
}

/** What the till's sales say should be left. */
export function unitsLeft(day: { made: number; carriedIn: number; sold: number }): number {
  return Math.max(Math.round(day.made + day.carriedIn - day.sold), 0);
}

/** How many days before a day its opening stock can depend on. */
export function stockMemory(shelfLifeDays: number): number {
  return 2 * shelfLifeDays;
}

function unitsIn(lots: readonly Lot[]): number {
  return lots.reduce((sum, lot) => sum + lot.units, 0);
}

/** The oldest units go first, so those that stay are the newest. Lots run from new to old. */
function newest(lots: readonly Lot[], units: number): Lot[] {
  let wanted = units;
  return lots.flatMap((lot) => {
    const taken = Math.min(lot.units, wanted);
    wanted -= taken;
    return taken > 0 ? [{ madeOn: lot.madeOn, units: taken }] : [];
  });
}

/**
 * A product's opening stock on each day of `range` that has any, starting from none. `closingOn`
 * gives nothing for a day without trade, across which stock only ages.
 */
export function followStock(
  range: DayRange,
  shelfLifeDays: number,
  closingOn: (day: Day) => Closing | undefined,
): Map<Day, Opening> {
  const openings = new Map<Day, Opening>();
  let lots: Lot[] = [];
  let lastCount: Lot | undefined;

  for (const day of eachDay(range)) {
    const daysLeft = (lot: Lot): number => shelfLifeDays - daysBetween(lot.madeOn, day);
    const good = lots.filter((lot) => daysLeft(lot) > 0);
    if (lots.length > 0) {
      openings.set(day, {
        carriedIn: unitsIn(good),
        onLastDay: unitsIn(good.filter((lot) => daysLeft(lot) === 1)),
        expired: unitsIn(lots) - unitsIn(good),
      });
    }
    lots = good;

    const closing = closingOn(day);
    if (!closing) continue;
    // A count outranks the record of bakes: what the last count cannot explain is today's.
    const explained =
      lastCount && daysBetween(lastCount.madeOn, day) <= shelfLifeDays ? lastCount.units : 0;
    const fresh = Math.max(closing.made, closing.kept - explained);
    lots = newest([{ madeOn: day, units: fresh }, ...lots], closing.kept);
    lastCount = { madeOn: day, units: closing.kept };
  }
  return openings;
}
