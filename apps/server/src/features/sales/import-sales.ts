import { setImmediate as nextTurn } from "node:timers/promises";
import { addDays, type Day } from "@daybake/core/days";
import type { SaleLine } from "@daybake/tills";
import { type Clock, todayAt } from "../../platform/clock.ts";
import type { ImportResult } from "../../platform/database/tables/sales.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { importDaysOf, inChunks } from "./history/accounts.ts";
import { saveDayLines } from "./history/day-lines.ts";
import { type Edit, editSales } from "./history/edit.ts";
import { restate } from "./history/restate.ts";
import { Ledger } from "./ledger.ts";
import { type ImportPlan, type Origin, planImport } from "./plan-import.ts";
import { proposeProducts, tradeOf } from "./proposals/products.ts";

const LINES_PER_TURN = 10_000;
const DAYS_AT_ONCE = 500;
/** The share of an import's time that goes into saving its lines; the rest goes into the sums. */
const SAVING_SHARE = 0.4;

export interface ImportOptions extends Origin {
  /** Gets the share done, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** Runs in the transaction that makes the import live, and not at all for a repeat. */
  onLive?: (services: Services, result: ImportResult) => Promise<void>;
}

/** A till in a zone further east can be a day ahead. */
export function latestSaleDate(store: Store, clock: Clock): Day {
  return addDays(todayAt(store, clock), 1);
}

/**
 * Imports sale lines from any source, all or nothing. Their dates and times are the store's own,
 * and the caller has checked them against the limits beside `SaleLine`. Call it outside a
 * transaction, or other requests will wait for it.
 */
export async function importSales(
  services: Services,
  store: Store,
  lines: Iterable<SaleLine> | AsyncIterable<SaleLine>,
  options: ImportOptions,
): Promise<ImportResult> {
  const ledger = new Ledger(store.currency);
  let count = 0;
  for await (const line of lines) {
    ledger.add(line);
    if (++count % LINES_PER_TURN === 0) await nextTurn();
  }
  return importLedger(services, store, ledger, options);
}

export function importLedger(
  services: Services,
  { id: storeId }: Store,
  ledger: Ledger,
  options: ImportOptions,
): Promise<ImportResult> {
  const { db } = services;
  return editSales(services, storeId, async (edit) => {
    const plan = await planImport(db, storeId, ledger, options);
    if (plan.isRepeat) return resultOf(plan, null);

    const importId = await stageLines(services, edit, storeId, plan, options);
    const known = new Map(plan.days.map(({ digest, lines }) => [digest, lines]));
    const history = { db, storeId, adding: importId, known };
    const { latest } = await importDaysOf(history)
      .select((eb) => eb.fn.max("date").as("latest"))
      .executeTakeFirstOrThrow();
    const trades = await tradeOf(plan.days);
    const result = resultOf(plan, importId);

    await restate(edit, history, {
      dates: plan.changed,
      onProgress: (share) => options.onProgress?.(SAVING_SHARE + share * (1 - SAVING_SHARE)),
      async finish(live) {
        await proposeProducts(live, storeId, {
          items: plan.items,
          trades,
          latest,
        });
        await live.db
          .updateTable("imports")
          .set({ status: "live" })
          .where("id", "=", importId)
          .execute();
        await options.onLive?.(live, result);
      },
    });
    return result;
  });
}

export function resultOf({ summary, items }: ImportPlan, importId: number | null): ImportResult {
  const newItems = items.filter(({ isNew }) => isNew).map(({ name }) => name);
  return { importId, ...summary, newItems };
}

async function stageLines(
  { clock }: Services,
  edit: Edit,
  storeId: string,
  plan: ImportPlan,
  { name, source, till, keyName, replace = false, onProgress }: ImportOptions,
): Promise<number> {
  const { id: importId } = await edit.step((db) =>
    db
      .insertInto("imports")
      .values({
        storeId,
        name,
        source,
        till,
        keyName,
        status: "loading",
        digest: plan.digest,
        summary: JSON.stringify(plan.summary),
        tillItemIds: plan.items.map(({ id }) => id),
        createdAt: clock.now(),
      })
      .returning("id")
      .executeTakeFirstOrThrow(),
  );
  for (const chunk of inChunks(plan.days, DAYS_AT_ONCE)) {
    const rows = chunk.map(({ date, digest }) => ({
      storeId,
      date,
      importId,
      digest,
      isWhole: replace,
    }));
    await edit.step((db) => db.insertInto("importDays").values(rows).execute());
  }

  const changed = new Set(plan.changed);
  const chunks = inChunks(plan.days.filter(({ date }) => changed.has(date)));
  for (const [index, chunk] of chunks.entries()) {
    await edit.step((db) => saveDayLines(db, storeId, chunk));
    onProgress?.((SAVING_SHARE * (index + 1)) / chunks.length);
  }
  return importId;
}
