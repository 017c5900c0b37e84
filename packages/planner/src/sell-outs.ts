import { meanBeyond } from "./normal.ts";

export interface SellOut {
  sold: number;
  /** The share of the day's trade that had passed (see `tradePassed`), or null if unknown. */
  tradePassed: number | null;
  /** The demand expected beforehand: the sheet's figure or a usual day's sales, if there is one. */
  expected?: number | null;
}

/** How far a day's rate of sales strays from its forecast, as a share of it. */
const DAILY_SPREAD = 0.25;

/** A few early sales say little of the whole day: on their own they count at most fourfold. */
const LEAST_TRADE_PASSED = 0.25;

/** Customers often buy several, so units are fewer independent purchases than they look. */
const UNITS_PER_PURCHASE = 2;

/** A quiet end to the day that is rarer than this is taken for an empty shelf. */
const TOO_RARE_FOR_CHANCE = 0.01;

/** Gaps this close to the end of trade come from closing early as often as from selling out. */
const LATEST_INFERRED = 0.95;

/** The units that a sell-out turned away, not rounded. */
export function missedUnits({ sold, tradePassed, expected }: SellOut): number {
  if (tradePassed === null) return missedAtUnknownTime(sold, expected ?? sold);
  const toCome = Math.max(1 - tradePassed, 0);
  if (!expected) return (toCome * sold) / Math.max(tradePassed, LEAST_TRADE_PASSED);
  // Gamma-Poisson: the forecast counts as this many units already seen.
  const weight = UNITS_PER_PURCHASE / DAILY_SPREAD ** 2;
  const rate = (weight + sold) / (weight / expected + Math.max(tradePassed, LEAST_TRADE_PASSED));
  return toCome * rate;
}

function missedAtUnknownTime(sold: number, expected: number): number {
  if (expected <= 0) return 0;
  const spread = Math.sqrt(expected + (DAILY_SPREAD * expected) ** 2);
  const demand = expected + spread * meanBeyond((sold - 0.5 - expected) / spread);
  return Math.max(demand - sold, 0);
}

/**
 * Whether an item's last sale came too early to be chance. With stock on the shelf, all of n
 * purchases fall in the first share s of the day's trade with probability sⁿ.
 */
export function looksSoldOut(sold: number, tradePassedAtLastSale: number): boolean {
  return (
    tradePassedAtLastSale < LATEST_INFERRED &&
    tradePassedAtLastSale ** (sold / UNITS_PER_PURCHASE) < TOO_RARE_FOR_CHANCE
  );
}
