// The planner, as the thread of `planner-thread.ts` offers it.
import type { DayRange } from "@daybake/core/days";
import * as planner from "@daybake/planner";

export interface Task {
  store: planner.Store;
  range: DayRange;
}

export function planDays({ store, range }: Task): planner.DayPlan[] {
  return planner.planDays(store, range);
}

export function replay({ store, range }: Task): planner.ItemReplay[] {
  return planner.replay(store, range);
}
