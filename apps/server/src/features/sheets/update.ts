// The two answers to an offer to update today's ready sheet.
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { storeChanged } from "../changes/refresh.ts";
import { droppedLines, storedLines } from "./line-changes.ts";
import { planSheets } from "./planning/plan-sheets.ts";
import { saveLines } from "./save-lines.ts";
import { holdingSheets } from "./sheet-job.ts";

function todaysOffer({ db, clock }: Services, store: Store) {
  return db
    .selectFrom("sheets")
    .select(["id", "date", "offer"])
    .select((eb) => {
      const earlier = eb
        .selectFrom("sheets as earlier")
        .select("earlier.id")
        .where("earlier.storeId", "=", store.id)
        .whereRef("earlier.date", "<", "sheets.date")
        .where("earlier.status", "=", "ready");
      return eb.not(eb.exists(earlier)).as("isFirst");
    })
    .where((eb) => eb.and({ storeId: store.id, date: todayAt(store, clock) }))
    .executeTakeFirst();
}

/** Takes the offered update. Check-offs and quantities that people set are kept. */
export function acceptUpdate(outer: Services, store: Store): Promise<void> {
  return holdingSheets(outer, store, async (services) => {
    const { db, clock } = services;
    const sheet = await todaysOffer(services, store);
    if (!sheet?.offer) return;
    const [plan] = await planSheets(services, store, { from: sheet.date, to: sheet.date });
    if (!plan) return;

    const stored = await storedLines(services, sheet.id);
    // A new owner who tidies her menu on the first morning wants a clean sheet, not a marked one.
    const inUse = !sheet.isFirst || stored.some((line) => line.checkedAt !== null);
    // A line that the kitchen has seen stays, at 0, so that the crew notices it has gone.
    const dropped = inUse ? droppedLines(stored, plan.lines) : [];
    const edited = dropped.filter((line) => line.edited).map((line) => line.id);
    if (edited.length > 0) {
      await db.updateTable("sheetItems").set({ edited: false }).where("id", "in", edited).execute();
    }
    const lines = [...plan.lines, ...dropped.map((line) => ({ ...line, quantity: 0, why: null }))];
    await saveLines(services, [{ id: sheet.id, lines }], inUse ? clock.now() : null);

    const { basis, weatherSummary } = plan;
    await db
      .updateTable("sheets")
      .set({ basis, weatherSummary, offer: null })
      .where("id", "=", sheet.id)
      .execute();
    await storeChanged(services, store.id, sheet.date);
  });
}

/** Leaves the sheet as it is. The next change brings a new offer. */
export function declineUpdate(outer: Services, store: Store): Promise<void> {
  return holdingSheets(outer, store, async (services) => {
    const sheet = await todaysOffer(services, store);
    if (!sheet?.offer) return;
    await services.db
      .updateTable("sheets")
      .set({ basis: sheet.offer.basis, offer: null })
      .where("id", "=", sheet.id)
      .execute();
  });
}
