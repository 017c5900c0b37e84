import { addDays, type Day } from "@daybake/core/days";
import { chooseQuantity, termsForServiceLevel, walkForward } from "@daybake/planner";
import type { Case, CaseStore } from "./read-case.ts";

export interface PlanRow {
  date: Day;
  store: string;
  item: string;
  level: number;
  quantity: number;
}

export interface BacktestOptions {
  /** The shares of days on which the plan should cover demand. */
  levels: number[];
  /** The planner sees only what its own plan let the store sell, as in a live bakery. */
  blind?: boolean;
}

/** Plans every sales row from the case's `testFrom` on, from earlier days only. */
export function backtest({ stores, testFrom }: Case, options: BacktestOptions): PlanRow[] {
  const { levels, blind } = options;
  // Blind, each level makes its own history.
  const runs = blind ? levels.map((level) => [level]) : [levels];
  return stores.flatMap((store) =>
    runs.flatMap((run) => planStore(store, testFrom, { levels: run, blind })),
  );
}

function planStore(store: CaseStore, testFrom: Day, { levels, blind }: BacktestOptions): PlanRow[] {
  const { name, firstDay, lastDay, calendar } = store;
  const items = [...store.demand].map(([id, demand]) => ({
    id,
    sold: demand.slice(),
    soldOut: new Map<number, null>(),
    terms: {},
  }));
  const rows: PlanRow[] = [];
  const range = { from: testFrom > firstDay ? testFrom : firstDay, to: lastDay };
  walkForward({ firstDay, calendar, items }, range, {
    morning(day, forecasts) {
      const date = addDays(firstDay, day);
      items.forEach(({ id, sold, soldOut }, index) => {
        const forecast = forecasts[index];
        const demand = sold[day] ?? NaN;
        if (!forecast || Number.isNaN(demand)) return;
        for (const level of levels) {
          const quantity = chooseQuantity(forecast, termsForServiceLevel(level)).toMake;
          rows.push({ date, store: name, item: id, level, quantity });
          if (blind && demand >= quantity) {
            sold[day] = quantity;
            soldOut.set(day, null);
          }
        }
      });
    },
  });
  return rows;
}
