import { addDays, type Day, type DayRange, daysBetween } from "@daybake/core/days";
import { type Demand, likelyRange } from "./demand.ts";
import { Forecaster } from "./forecast/forecaster.ts";
import { chooseQuantity } from "./quantity.ts";
import { type Cause, type Reason, reasonsFor } from "./reasons.ts";
import { openShareOn, type Store, type Terms } from "./store.ts";

export interface DayPlan {
  day: Day;
  /** One for each of the store's items, in their order. */
  items: ItemPlan[];
}

export interface ItemPlan {
  id: string;
  /** False on a closed day and when the item is off the menu; every figure is then 0. */
  offered: boolean;
  /** Whole units to make for walk-in customers. */
  quantity: number;
  /** Mean demand, not rounded. */
  expected: number;
  /** Demand falls from `low` to `high`, both counting, on about four days in five. */
  low: number;
  high: number;
  reasons: Reason[];
}

/**
 * Plans each day of a range from the sales before its first day; later sales are ignored. The
 * cost is one pass over the history, so ask for a sheet and its drafts in one call.
 */
export function planDays(store: Store, { from, to }: DayRange): DayPlan[] {
  const first = daysBetween(store.firstDay, from);
  const forecaster = new Forecaster(store, first);

  return Array.from({ length: daysBetween(from, to) + 1 }, (_, ahead) => {
    const demands = forecaster.forecast();
    const causes = forecaster.explain();
    forecaster.passDay();
    const closed = openShareOn(store, first + ahead) === 0;
    const items = store.items.map(({ id, terms, kept }, index) => {
      const demand = demands[index];
      if (!demand) return nothingToMake(id, closed ? "closed" : "not-offered");
      const carriedIn = kept?.get(first + ahead);
      return planItem(id, demand, causes[index]!, { ...terms, carriedIn });
    });
    return { day: addDays(from, ahead), items };
  });
}

function planItem(id: string, demand: Demand, causes: Cause[], terms: Terms): ItemPlan {
  const quantity = chooseQuantity(demand, terms);
  return {
    id,
    offered: true,
    quantity: quantity.toMake,
    expected: demand.mean,
    ...likelyRange(demand),
    reasons: reasonsFor(demand.mean, causes, quantity),
  };
}

function nothingToMake(id: string, kind: "closed" | "not-offered"): ItemPlan {
  const reasons = [{ kind, amount: 0 }];
  return { id, offered: false, quantity: 0, expected: 0, low: 0, high: 0, reasons };
}
