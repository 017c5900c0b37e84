import type { OpeningHours } from "@daybake/core/opening-hours";
import type { Store } from "../../platform/database/tables/stores.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { storeChanged } from "../changes/refresh.ts";

/** What the form starts from on a day that has no hours. */
const SUGGESTED = { opensAt: "07:00", closesAt: "18:00" };

export async function readHours({ db }: Services, store: Store): Promise<OpeningHours> {
  const rows = await db
    .selectFrom("openingHours")
    .selectAll()
    .where("storeId", "=", store.id)
    .execute();
  const week = Array.from({ length: 7 }, (_, weekday) => {
    const row = rows.find((each) => each.weekday === weekday);
    const { opensAt, closesAt } = row ?? SUGGESTED;
    return { open: row !== undefined || rows.length === 0, opensAt, closesAt };
  });
  return { week, sheetTime: store.sheetTime };
}

/** From now on, imports propose no hours. */
export function saveHours(
  outer: Services,
  storeId: string,
  { week, sheetTime }: OpeningHours,
): Promise<void> {
  return atomically(outer, async (services) => {
    const { db, clock } = services;
    await db
      .updateTable("stores")
      .set({ sheetTime, hoursConfirmedAt: clock.now() })
      .where("id", "=", storeId)
      .execute();
    await db.deleteFrom("openingHours").where("storeId", "=", storeId).execute();
    const rows = week.flatMap(({ open, ...hours }, weekday) =>
      open ? { ...hours, storeId, weekday } : [],
    );
    await db.insertInto("openingHours").values(rows).execute();
    await storeChanged(services, storeId);
  });
}
