import type { Day } from "@daybake/core/days";
import type { Time } from "@daybake/core/times";
import { instantOf } from "@daybake/core/zones";
import { after, MINUTE, todayAt } from "../../platform/clock.ts";
import type { Services } from "../../platform/services.ts";
import { openDays } from "../stores/open-days.ts";

/** Long enough for the sheet job to work through every store, and to catch up after a restart. */
const LATE_AFTER = 30 * MINUTE;

export interface LateSheet {
  storeId: string;
  storeName: string;
  date: Day;
  sheetTime: Time;
  dueAt: Date;
}

/** Stores that are open today and still without their sheet: all of them, or the one named. */
export async function lateSheets(services: Services, storeId?: string): Promise<LateSheet[]> {
  const { db, clock } = services;
  const cutOff = after(clock.now(), -LATE_AFTER);
  const stores = await db
    .selectFrom("stores")
    .select(["id", "name", "timezone", "sheetTime"])
    .select((eb) =>
      eb
        .selectFrom("sheets")
        .select("date")
        .whereRef("storeId", "=", "stores.id")
        .where("status", "=", "ready")
        .orderBy("date", "desc")
        .limit(1)
        .as("lastReady"),
    )
    // With no menu, or one of a few minutes ago, no sheet is owed yet.
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("products")
          .select("id")
          .whereRef("storeId", "=", "stores.id")
          .where("retired", "=", false)
          .where("products.createdAt", "<=", cutOff),
      ),
    )
    .$if(storeId !== undefined, (query) => query.where("id", "=", storeId ?? null))
    .execute();

  const overdue = stores.flatMap(({ id, name, timezone, sheetTime, lastReady }) => {
    const date = todayAt({ timezone }, clock);
    if (lastReady !== null && lastReady >= date) return [];
    const dueAt = instantOf({ day: date, time: sheetTime }, timezone);
    return dueAt <= cutOff ? { storeId: id, storeName: name, date, sheetTime, dueAt } : [];
  });
  const open = new Set((await openDays(services, overdue)).map((day) => day.storeId));
  return overdue.filter((sheet) => open.has(sheet.storeId));
}
