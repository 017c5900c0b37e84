import { addDays, type Day } from "@daybake/core/days";
import {
  type KitchenEvent,
  MAX_EVENT_AGE_DAYS,
  MAX_EVENTS_PER_DAY,
  parseEvent,
} from "@daybake/core/kitchen-events";
import { Refusal } from "@daybake/core/refusal";
import { instantOf } from "@daybake/core/zones";
import { after, DAY, todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Job } from "../../platform/jobs.ts";
import type { Services } from "../../platform/services.ts";
import { recordEvents } from "./record-events.ts";
import { noteSeen } from "./tablets.ts";

export interface Receipt {
  /** The server's time once the events were saved. */
  receivedAt: number;
  /** By place in the queue. Sending these again would not help; all others are saved. */
  refused: { index: number; error: string }[];
}

function readEvent(value: unknown): KitchenEvent | Refusal {
  try {
    return parseEvent(value);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** Gives an event as it is to be saved, or why it cannot be. */
async function screenFor(
  { db, clock }: Services,
  store: Store,
  events: KitchenEvent[],
): Promise<(event: KitchenEvent) => KitchenEvent | Refusal> {
  const today = todayAt(store, clock);
  const oldest = addDays(today, -MAX_EVENT_AGE_DAYS);
  const dates = [...new Set(events.map((event) => event.date))].filter((date) => {
    return date >= oldest && date <= today;
  });
  const midnights = new Map<Day, number>(
    dates.map((day) => [day, instantOf({ day, time: "00:00" }, store.timezone).getTime()]),
  );
  const named = events.flatMap((event) => (event.type === "note" ? [] : event.productId));
  const products = await db
    .selectFrom("products")
    .select("id")
    .where("storeId", "=", store.id)
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(named))))
    .execute();
  const onMenu = new Set(products.map((product) => product.id));
  const fullDays = await db
    .selectFrom("kitchenEvents")
    .select("date")
    .where("storeId", "=", store.id)
    .where((eb) => eb("date", "=", eb.fn.any(eb.val(dates))))
    .groupBy("date")
    .having((eb) => eb.fn.countAll(), ">=", MAX_EVENTS_PER_DAY)
    .execute();

  return (event) => {
    const midnight = midnights.get(event.date);
    if (midnight === undefined) {
      const when = event.date > today ? "has not begun" : `is over ${MAX_EVENT_AGE_DAYS} days ago`;
      return new Refusal("invalid", `Its day, ${event.date}, ${when}.`);
    }
    if (event.type !== "note" && !onMenu.has(event.productId)) {
      return new Refusal("not_found", "Its product is not on this store's menu.");
    }
    if (fullDays.some((full) => full.date === event.date)) {
      return new Refusal("too_large", `A day takes up to ${MAX_EVENTS_PER_DAY} changes.`);
    }
    // A time in the future would outrank every correction until it came.
    return { ...event, at: Math.min(Math.max(event.at, midnight), clock.now().getTime()) };
  };
}

function isEvent(outcome: KitchenEvent | Refusal): outcome is KitchenEvent {
  return !(outcome instanceof Refusal);
}

/** Saves every sound event of a tablet's queue, and says what was wrong with the others. */
export async function receiveQueue(
  services: Services,
  store: Store,
  tabletId: string,
  queue: unknown[],
): Promise<Receipt> {
  const read = queue.map(readEvent);
  const screen = await screenFor(services, store, read.filter(isEvent));
  const outcomes = read.map((outcome) => (isEvent(outcome) ? screen(outcome) : outcome));
  const tabletName = await noteSeen(services, tabletId);
  await recordEvents(services, store.id, outcomes.filter(isEvent), tabletName);
  return {
    receivedAt: services.clock.now().getTime(),
    refused: outcomes.flatMap((outcome, index) => {
      return isEvent(outcome) ? [] : { index, error: outcome.message };
    }),
  };
}

/** Events are needed only while their day can still get more. Two days' margin covers any zone. */
export const forgetOldEvents: Job = {
  name: "forget-old-kitchen-events",
  schedule: "43 1 * * *",
  async run({ db, clock }) {
    const before = after(clock.now(), -(MAX_EVENT_AGE_DAYS + 2) * DAY);
    await db
      .deleteFrom("kitchenEvents")
      .where("date", "<", before.toISOString().slice(0, 10))
      .execute();
  },
};
