import type { Day } from "@daybake/core/days";
import { DAYS_AHEAD } from "@daybake/core/sheets";
import { sql } from "kysely";
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import { takeTurn } from "../../platform/database/lock.ts";
import { enqueue, EVERY_MINUTE, type Job } from "../../platform/jobs.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { catchUpFigures, refreshStore, takeChanges } from "../changes/refresh.ts";
import { findStore } from "../stores/find-store.ts";
import { askedDays, HOURS_IF_OPEN, type StoreDay } from "../stores/open-days.ts";
import { isDue, writeSheets } from "./drafts.ts";

/** Runs `work` as the only writer of a store's sheets, once they show every change so far. */
export function holdingSheets<Result>(
  outer: Services,
  store: Store,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  return atomically(outer, async (services) => {
    await takeTurn(services.db, `store ${store.id}`);
    await refreshStore(services, store.id);
    return work(services);
  });
}

/**
 * Makes a day's sheet ready at the clock's time, mails it, and drafts the week after it. A second
 * call changes no ready sheet. With a clock of its own, a caller can replay past days.
 */
export function makeSheetReady(outer: Services, store: Store, date: Day): Promise<void> {
  return holdingSheets(outer, store, (services) => {
    return writeSheets(services, store, { date, release: true });
  });
}

/** The stores that lack that day's sheet or, if it is a closed day, the last draft after it. */
async function storesOwed({ db }: Services, days: StoreDay[]): Promise<{ storeId: string }[]> {
  const { rows } = await sql<{ storeId: string }>`
    select store_id from ${askedDays(days)}
    where exists (select from products where store_id = asked.store_id and not retired)
      and not exists (
        select from sheets
        where store_id = asked.store_id and date = asked.date and status = 'ready'
      )
      and (exists (${HOURS_IF_OPEN}) or not exists (
        select from sheets
        where store_id = asked.store_id and date = asked.date + ${DAYS_AHEAD}::int
      ))`.execute(db);
  return rows;
}

export const sheetJob: Job<{ storeId: string }> = {
  name: "make-sheet",
  key: ({ storeId }) => storeId,
  async run(services, { storeId }) {
    const store = await findStore(services, storeId);
    if (!store) return;
    // The job may have waited, so the clock says which day it is for.
    const date = todayAt(store, services.clock);
    if (!isDue(store, date, services.clock)) return;
    await catchUpFigures(services, storeId);
    await atomically(services, async (inside) => {
      const changed = await takeChanges(inside, storeId);
      // A change's job or another worker may have made the sheet while this one waited.
      if (!changed && (await storesOwed(inside, [{ storeId, date }])).length === 0) return;
      await writeSheets(inside, changed ?? store, { date, release: true });
    });
  },
};

/** Queues a job for each store that is owed today's sheet or, on a closed day, its next draft. */
export const findDueSheets: Job = {
  name: "find-due-sheets",
  schedule: EVERY_MINUTE,
  async run(services) {
    const { db, clock } = services;
    const stores = await db.selectFrom("stores").select(["id", "timezone", "sheetTime"]).execute();
    const due = stores.flatMap((store) => {
      const date = todayAt(store, clock);
      return isDue(store, date, clock) ? { storeId: store.id, date } : [];
    });
    for (const store of await storesOwed(services, due)) await enqueue(services, sheetJob, store);
  },
};
