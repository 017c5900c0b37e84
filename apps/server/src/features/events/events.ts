import { type EventValues, MAX_EVENTS } from "@daybake/core/events";
import { Refusal } from "@daybake/core/refusal";
import { notFound } from "../../platform/http/errors.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { storeChanged } from "../changes/refresh.ts";

export function listEvents({ db }: Services, storeId: string) {
  return db
    .selectFrom("localEvents")
    .select(["id", "title", "date", "lastDate", "yearly", "kind", "effect"])
    .where("storeId", "=", storeId)
    .orderBy("date")
    .orderBy("title")
    .execute();
}

/** An event of the same name and first day is replaced. */
export function addEvents(
  outer: Services,
  storeId: string,
  events: (EventValues & { uid?: string })[],
): Promise<void> {
  return atomically(outer, async (services) => {
    const { db } = services;
    const rows = events.map((event) => ({
      ...event,
      storeId,
      lastDate: event.lastDate ?? event.date,
    }));
    await db
      .insertInto("localEvents")
      .values([...new Map(rows.map((row) => [row.date + row.title, row])).values()])
      .onConflict((conflict) =>
        conflict.columns(["storeId", "date", "title"]).doUpdateSet((eb) => ({
          lastDate: eb.ref("excluded.lastDate"),
          yearly: eb.ref("excluded.yearly"),
          kind: eb.ref("excluded.kind"),
          effect: eb.ref("excluded.effect"),
          uid: eb.ref("excluded.uid"),
        })),
      )
      .execute();
    if ((await listEvents(services, storeId)).length > MAX_EVENTS) {
      throw new Refusal("too_large", `A store can have up to ${MAX_EVENTS} events.`);
    }
    await storeChanged(services, storeId);
  });
}

/** With `namesakes`, every event of that name goes too, such as all the days of a weekly market. */
export function removeEvent(
  outer: Services,
  storeId: string,
  id: string,
  { namesakes = false } = {},
): Promise<void> {
  return atomically(outer, async (services) => {
    const ofStore = services.db.deleteFrom("localEvents").where("storeId", "=", storeId);
    const { title } = await ofStore
      .where("id", "=", id)
      .returning("title")
      .executeTakeFirstOrThrow(notFound("Event"));
    if (namesakes) await ofStore.where("title", "=", title).execute();
    await storeChanged(services, storeId);
  });
}

export function changeEvent(
  outer: Services,
  storeId: string,
  id: string,
  event: EventValues,
): Promise<void> {
  return atomically(outer, async (services) => {
    await removeEvent(services, storeId, id);
    await addEvents(services, storeId, [event]);
  });
}
