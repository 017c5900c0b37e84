import { eventSchema, type EventValues } from "@daybake/core/events";
import { parse } from "@daybake/core/fields";
import { Refusal } from "@daybake/core/refusal";
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { readCalendarFile } from "./calendar-file.ts";
import { addEvents } from "./events.ts";

/** What an earlier copy of the file said of its events gives way. Gives how many it has now. */
export async function importCalendar(
  outer: Services,
  store: Store,
  text: string,
  as: Pick<EventValues, "kind" | "effect">,
): Promise<number> {
  const file = readCalendarFile(text, store.timezone, todayAt(store, outer.clock));
  const events = file.events.map((found) => {
    try {
      return { ...parse(eventSchema, { ...found, ...as }), uid: found.uid };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new Refusal("invalid", `"${found.title}" on ${found.date}: ${error.message}`);
    }
  });
  await atomically(outer, async (services) => {
    await services.db
      .deleteFrom("localEvents")
      .where("storeId", "=", store.id)
      .where((eb) => eb("uid", "=", eb.fn.any(eb.val(file.uids))))
      .where((eb) => eb("lastDate", ">=", file.range.from).or("yearly", "=", true))
      .execute();
    await addEvents(services, store.id, events);
  });
  return events.length;
}
