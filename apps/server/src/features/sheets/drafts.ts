import { addDays, type Day } from "@daybake/core/days";
import { DAYS_AHEAD } from "@daybake/core/sheets";
import { instantOf } from "@daybake/core/zones";
import { type Clock, todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { lineChanges, storedLines } from "./line-changes.ts";
import { mailSheet } from "./morning-mail.ts";
import { type PlannedSheet, planSheets } from "./planning/plan-sheets.ts";
import { saveLines } from "./save-lines.ts";

/** An instant, so that a sheet time which a clock change skips or repeats still comes once. */
export function isDue(
  store: Pick<Store, "timezone" | "sheetTime">,
  date: Day,
  clock: Clock,
): boolean {
  return instantOf({ day: date, time: store.sheetTime }, store.timezone) <= clock.now();
}

/** Saves the sheets that are not ready, and gives their dates. */
async function saveDrafts(services: Services, storeId: string, plans: PlannedSheet[]) {
  const drafts = await services.db
    .insertInto("sheets")
    .values(
      plans.map(({ date, weatherSummary, basis }) => {
        return { storeId, date, status: "pending", weatherSummary, basis } as const;
      }),
    )
    .onConflict((conflict) =>
      conflict
        .columns(["storeId", "date"])
        .doUpdateSet((eb) => ({
          weatherSummary: eb.ref("excluded.weatherSummary"),
          basis: eb.ref("excluded.basis"),
        }))
        .where("sheets.status", "=", "pending"),
    )
    .returning(["id", "date"])
    .execute();
  const ids = new Map(drafts.map(({ id, date }) => [date, id]));
  // A closed day's lines are hidden and left alone, so that edits outlive a closure made in error.
  const open = plans.flatMap(({ date, closed, lines }) => {
    const id = ids.get(date);
    return id && !closed ? { id, lines } : [];
  });
  await saveLines(services, open);
  return new Set(ids.keys());
}

/** A ready sheet never changes by itself. What would change waits for someone's answer. */
async function offerUpdate(services: Services, storeId: string, plan: PlannedSheet): Promise<void> {
  const { db } = services;
  const { date, basis } = plan;
  const sheet = await db
    .selectFrom("sheets")
    .select(["id", "basis"])
    .where((eb) => eb.and({ storeId, date }))
    .executeTakeFirstOrThrow();
  const outdated = !plan.closed && sheet.basis !== basis;
  const changes = outdated ? lineChanges(await storedLines(services, sheet.id), plan.lines) : [];
  const offer = changes.length > 0 ? JSON.stringify({ basis, changes }) : null;
  await db.updateTable("sheets").set({ offer }).where("id", "=", sheet.id).execute();
}

/**
 * Plans `date` and the week after it, and with `release` makes that day's sheet ready, unless the
 * store is closed or has no menu. The caller holds the store's turn, in a transaction.
 */
export async function writeSheets(
  services: Services,
  store: Store,
  { date, release }: { date: Day; release: boolean },
): Promise<void> {
  const { db, clock } = services;
  const plans = await planSheets(services, store, { from: date, to: addDays(date, DAYS_AHEAD) });
  const drafted = await saveDrafts(services, store.id, plans);
  const [first] = plans;
  if (!first) return;
  if (!drafted.has(date)) return offerUpdate(services, store.id, first);
  if (!release || first.closed || !first.hasMenu) return;

  await db
    .updateTable("sheets")
    .set({ status: "ready", readyAt: clock.now() })
    .where((eb) => eb.and({ storeId: store.id, date }))
    .execute();
  await mailSheet(services, store, date);
}

/** Brings today and the days ahead in line with the facts. A sheet that is overdue becomes ready. */
export function refreshDrafts(services: Services, store: Store): Promise<void> {
  const date = todayAt(store, services.clock);
  return writeSheets(services, store, { date, release: isDue(store, date, services.clock) });
}
