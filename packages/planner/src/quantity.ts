import type { Stance } from "@daybake/core/stances";
import { type Demand, mostUnitsWhere } from "./demand.ts";
import type { Terms } from "./store.ts";

/** Ingredients as a share of price, where an item's cost is unknown. */
export const ASSUMED_COST_SHARE = 0.3;

/**
 * The share of its margin that a missed sale loses. Many customers take something else, hence a
 * half. At the assumed cost, the three cover demand on 37%, 54% and 70% of days.
 */
const MARGIN_LOST: Record<Stance, number> = {
  "less-waste": 0.25,
  balanced: 0.5,
  "fewer-sell-outs": 1,
};

/** A kept unit that sells later still loses this share of its cost, in freshness and handling. */
const COST_OF_KEEPING = 0.35;

/** A cost of nothing would ask for endless stock, and one above the price for none at all. */
const COST_SHARE_LIMITS = { least: 0.005, most: 0.99 };

/** The steps from demand to the sheet's number; each includes the ones before it. */
export interface Quantity {
  /** The most profitable number of units to have on the shelf. */
  wanted: number;
  afterStock: number;
  inBatches: number;
  atLeastMinimum: number;
  /** One batch in place of none, if the item is due for a trial. */
  toMake: number;
}

export function chooseQuantity(demand: Demand, terms: Terms): Quantity {
  const { batch = 1, minimum = 0, carriedIn = 0 } = terms;
  const gainOf = unitGain(demand, terms);
  const wanted = mostUnitsWhere((unit) => gainOf(unit) > 0);
  const stock = Math.floor(carriedIn);
  const afterStock = Math.max(wanted - stock, 0);

  let inBatches = Math.floor(afterStock / batch) * batch;
  if (inBatches < afterStock) {
    let gain = 0;
    for (let unit = 1; unit <= batch; unit++) gain += gainOf(stock + inBatches + unit);
    if (gain > 0) inBatches += batch;
  }
  const atLeastMinimum = Math.max(inBatches, Math.ceil(minimum / batch) * batch);
  const toMake = demand.dueForTrial && stock + atLeastMinimum === 0 ? batch : atLeastMinimum;
  return { wanted, afterStock, inBatches, atLeastMinimum, toMake };
}

/** What the nth unit on the shelf is expected to earn, as a share of its price. */
function unitGain(demand: Demand, terms: Terms): (unit: number) => number {
  const { price, cost, shelfLifeDays = 1, stance = "balanced" } = terms;
  const stated = price && cost != null ? cost / price : ASSUMED_COST_SHARE;
  const costShare = Math.min(Math.max(stated, COST_SHARE_LIMITS.least), COST_SHARE_LIMITS.most);
  const missLoss = MARGIN_LOST[stance] * (1 - costShare);
  return (unit) => {
    const sellsToday = demand.chanceOfAtLeast(unit);
    // The days of its shelf life are taken to be like today.
    const sellsInTime =
      shelfLifeDays > 1 ? demand.chanceOfAtLeast(Math.ceil(unit / shelfLifeDays)) : sellsToday;
    const leftoverLoss = 1 - sellsInTime + COST_OF_KEEPING * (sellsInTime - sellsToday);
    return missLoss * sellsToday - costShare * leftoverLoss;
  };
}

/** The terms under which the best quantity covers demand on a given share of days. */
export function termsForServiceLevel(level: number): Terms {
  const lost = MARGIN_LOST.balanced;
  return { price: 1, cost: (lost * (1 - level)) / (lost * (1 - level) + level) };
}
