import { type DayRange, daysBetween } from "@daybake/core/days";
import { type Stance, STANCES } from "@daybake/core/stances";
import type { Demand } from "./demand.ts";
import { Forecaster } from "./forecast/forecaster.ts";
import { chooseQuantity } from "./quantity.ts";
import type { Store } from "./store.ts";

export interface Walker {
  /**
   * Gets each item's forecast for a day index, null where it is not offered. The day's sales are
   * read only after this returns, so a simulation may write them here.
   */
  morning(day: number, demands: (Demand | null)[]): void;
  /** Gets each item's sales plus what a sell-out turned away; NaN where the day tells nothing. */
  evening?(day: number, demands: Float64Array): void;
}

/** Lives through a range of a store's history, forecasting each day as `planDays` would have. */
export function walkForward(store: Store, { from, to }: DayRange, walker: Walker): void {
  const first = daysBetween(store.firstDay, from);
  const last = daysBetween(store.firstDay, to);
  const forecaster = new Forecaster(store, first);
  for (let day = first; day <= last; day++) {
    walker.morning(day, forecaster.forecast());
    const demands = forecaster.learn();
    walker.evening?.(day, demands);
    forecaster.passDay();
  }
}

/** One item over a replayed range. Index 0 of each array is the range's first day. */
export interface ItemReplay {
  id: string;
  /**
   * Sales plus what a sell-out turned away. NaN on days to leave out of any score: closed, not
   * offered, unknown, left out, or flagged low and lone.
   */
  demand: Float64Array;
  /** Mean demand as forecast that morning. */
  expected: Float64Array;
  /** What the sheet would have said under each stance, with no stock carried in. */
  quantity: Record<Stance, Float64Array>;
}

/** What the planner would have made on each day of a past range, knowing only earlier days. */
export function replay(store: Store, range: DayRange): ItemReplay[] {
  const first = daysBetween(store.firstDay, range.from);
  const days = () => new Float64Array(Math.max(daysBetween(range.from, range.to) + 1, 0));
  const replays = store.items.map(({ id }) => ({
    id,
    demand: days(),
    expected: days(),
    quantity: { "less-waste": days(), balanced: days(), "fewer-sell-outs": days() },
  }));
  walkForward(store, range, {
    morning(day, demands) {
      demands.forEach((demand, index) => {
        if (!demand) return;
        const { expected, quantity } = replays[index]!;
        expected[day - first] = demand.mean;
        for (const stance of STANCES) {
          const terms = { ...store.items[index]!.terms, stance };
          quantity[stance][day - first] = chooseQuantity(demand, terms).toMake;
        }
      });
    },
    evening(day, demands) {
      demands.forEach((units, index) => (replays[index]!.demand[day - first] = units));
    },
  });
  return replays;
}
