import { type Money, roundMoney } from "@daybake/core/money";
import { ASSUMED_COST_SHARE } from "@daybake/planner";
import type { Product } from "../../platform/database/tables/menu.ts";

type Terms = Pick<Product, "price" | "cost" | "batchSize" | "shelfLifeDays">;

/** One item on one day. */
export interface Outcome {
  day: number;
  sold: number;
  discarded: number;
  missed: number;
  terms: Terms;
}

/**
 * What would have come of filling the shelf to `quantities` each morning. Days of unknown demand are
 * skipped. What keeps is sold first, and is thrown away only when its shelf life ends.
 */
export function outcomesOf(
  terms: Terms,
  quantities: ArrayLike<number>,
  demands: ArrayLike<number>,
): Outcome[] {
  const { batchSize, shelfLifeDays } = terms;
  const outcomes: Outcome[] = [];
  let lots: { lastDay: number; units: number }[] = [];
  for (let day = 0; day < demands.length; day++) {
    const demand = demands[day] ?? NaN;
    if (Number.isNaN(demand)) continue;
    const good = lots.filter(({ lastDay }) => lastDay >= day);
    const stock = good.reduce((sum, { units }) => sum + units, 0);
    const made = Math.max((quantities[day] ?? 0) - Math.floor(stock / batchSize) * batchSize, 0);
    const today = { lastDay: day + shelfLifeDays - 1, units: made };

    let missed = demand;
    for (const lot of [...good, today]) {
      const taken = Math.min(lot.units, missed);
      lot.units -= taken;
      missed -= taken;
    }
    lots.push(today);
    const discarded = lots.reduce((sum, lot) => sum + (lot.lastDay <= day ? lot.units : 0), 0);
    lots = lots.filter(({ lastDay, units }) => lastDay > day && units > 0);
    outcomes.push({ day, sold: demand - missed, discarded, missed, terms });
  }
  return outcomes;
}

function worth(outcomes: Outcome[], value: (outcome: Outcome, price: number) => number): Money {
  return outcomes.reduce((sum, each) => sum + roundMoney(value(each, each.terms.price ?? 0)), 0);
}

/** Valued as Insights values real days. An item with no price counts for nothing. */
export function valueOf(outcomes: Outcome[]) {
  const figures = {
    salesTotal: worth(outcomes, ({ sold }, price) => sold * price),
    wasteValue: worth(outcomes, ({ discarded }, price) => discarded * price),
    leftoverCost: worth(outcomes, ({ discarded, terms }, price) => {
      return price && discarded * (terms.cost ?? price * ASSUMED_COST_SHARE);
    }),
    missedSalesEstimate: worth(outcomes, ({ missed }, price) => missed * price),
  };
  return { ...figures, moneyLost: figures.leftoverCost + figures.missedSalesEstimate };
}
