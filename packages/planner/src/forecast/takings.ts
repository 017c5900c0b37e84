import type { Evidence } from "./evidence.ts";
import type { Takings } from "./footfall.ts";
import type { ItemModel } from "./item-model.ts";

/** An item's own daily noise, which keeps the best seller from speaking for the whole store. */
const ITEM_NOISE = 0.05;

/** No item counts for more than this many standard deviations above the others' pace. */
const MOST_AHEAD = 3;

/** One that sold this many times more even than that had a freak order, and has no say. */
const FREAK_ORDER = 2;

/** Each round lets the pace rise by about half, so a day on which everything trebles is seen. */
const ROUNDS = 4;

/** Sums a day's items, each weighted by how much it tells of the store as a whole. */
export function takingsOf(
  items: readonly { model: ItemModel; evidence: Evidence }[],
  exposure: number,
): Takings {
  let expected = 0;
  let doubtful = 0;
  const parts = items.map(({ model, evidence }) => {
    const { units, doubt } = evidence;
    const rate = exposure * Math.exp(model.rate.logRates[0]!);
    const noise = model.unitsPerPurchase + (ITEM_NOISE ** 2 + model.shareVariance) * rate;
    const weight = model.presence(units) / noise;
    expected += weight * rate;
    doubtful += weight * rate * doubt;
    return { units, weight, rate, most: rate + MOST_AHEAD * Math.sqrt(model.counts.variance) + 1 };
  });

  let seen = expected;
  let pace = 1;
  for (let round = 0; round < ROUNDS; round++) {
    pace = Math.max(seen / expected, 1);
    seen = 0;
    for (const { units, weight, most } of parts) seen += weight * Math.min(units, pace * most);
  }
  for (const { units, weight, rate, most } of parts) {
    if (units > FREAK_ORDER * pace * most) seen -= weight * pace * (most - rate);
  }
  return { seen, expected, certainty: 1 - doubtful / expected };
}
