import type { Takings } from "./footfall.ts";
import type { Evidence, ItemModel } from "./item-model.ts";

/** An item's own daily noise, which keeps the best seller from speaking for the whole store. */
const ITEM_NOISE = 0.05;

/** No item counts for more than this many standard deviations above the others' pace. */
const FREAK_ORDER = 3;

/** Each round lets the pace rise by about half, so a day on which everything trebles is seen. */
const ROUNDS = 4;

/** Sums a day's items, each weighted by how much it tells of the store as a whole. */
export function takingsOf(
  models: readonly ItemModel[],
  evidence: readonly Evidence[],
  exposure: number,
): Takings {
  let expected = 0;
  let doubtful = 0;
  const parts = models.map((model, index) => {
    const { units, doubt } = evidence[index]!;
    const rate = exposure * Math.exp(model.rate.logRates[0]!);
    const noise = model.unitsPerPurchase + (ITEM_NOISE ** 2 + model.shareVariance) * rate;
    const weight = model.presence(units) / noise;
    expected += weight * rate;
    doubtful += weight * rate * doubt;
    return { units, weight, most: rate + FREAK_ORDER * Math.sqrt(model.counts.variance) + 1 };
  });

  let seen = expected;
  for (let round = 0; round < ROUNDS; round++) {
    const pace = Math.max(seen / expected, 1);
    seen = 0;
    for (const { units, weight, most } of parts) seen += weight * Math.min(units, pace * most);
  }
  return { seen, expected, certainty: 1 - (doubtful / expected) ** 2 };
}
