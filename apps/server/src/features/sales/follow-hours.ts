import { EVERY_MINUTE, type Job } from "../../platform/jobs.ts";
import { editSales } from "./history/edit.ts";
import { nightEnds, nightsDiffer, regularHours } from "./history/nights.ts";
import { restate } from "./history/restate.ts";

/** When an owner's hours start or stop running past midnight, sales move to their opening date. */
export const followHours: Job = {
  name: "follow-hours",
  schedule: EVERY_MINUTE,
  async run(services) {
    const { db } = services;
    const stores = await db
      .selectFrom("openingHours")
      .select("storeId")
      .whereRef("closesAt", "<=", "opensAt")
      .union(db.selectFrom("summedNights").select("storeId"))
      .execute();
    for (const { storeId } of stores) {
      if (!(await nightsDiffer(db, storeId, nightEnds(await regularHours(db, storeId))))) continue;
      const hasSales = db.selectFrom("importDays").select("date").where("storeId", "=", storeId);
      if (!(await hasSales.limit(1).executeTakeFirst())) continue;
      await editSales(services, storeId, (edit) => restate(edit, { db, storeId }, { dates: [] }));
    }
  },
};
