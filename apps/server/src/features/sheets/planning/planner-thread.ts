// A plan takes from a tenth of a second to several, for which no request should stand still.
import type { DayRange } from "@daybake/core/days";
import type { DayPlan, ItemReplay, Store } from "@daybake/planner";
import { Piscina } from "piscina";
import type { Task } from "./planner-thread-script.ts";

/** The thread starts with the first plan, and an idle one does not keep a command from ending. */
const thread = new Piscina({
  filename: new URL("./planner-thread-script.ts", import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: Infinity,
});

function taskOf({ firstDay, calendar, items }: Store, range: DayRange): Task {
  return { store: { firstDay, calendar, items }, range };
}

export function planDays(store: Store, range: DayRange): Promise<DayPlan[]> {
  return thread.run(taskOf(store, range), { name: "planDays" });
}

export function replay(store: Store, range: DayRange): Promise<ItemReplay[]> {
  return thread.run(taskOf(store, range), { name: "replay" });
}
