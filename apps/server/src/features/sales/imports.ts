import type { ImportSource } from "@daybake/core/imports";
import { localMoment } from "@daybake/core/zones";
import type { SalesSummary } from "../../platform/database/tables/sales.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import { notFound } from "../../platform/http/errors.ts";
import type { Services } from "../../platform/services.ts";
import { dropUnusedLines } from "./history/day-lines.ts";
import { editSales } from "./history/edit.ts";
import { restate } from "./history/restate.ts";
import { forgetUnsoldItems } from "./till-items.ts";

const PAGE_SIZE = 50;

export interface ListedImport extends SalesSummary {
  id: number;
  name: string;
  source: ImportSource;
  till: string | null;
  isUndone: boolean;
  /** On the store's wall clock. */
  importedAt: { day: string; time: string };
}

/** Newest first. Pass `next` as `before` for the page that follows. */
export async function listImports(
  { db }: Services,
  store: Store,
  before?: number,
): Promise<{ imports: ListedImport[]; next: number | null }> {
  const rows = await db
    .selectFrom("imports")
    .select(["id", "name", "source", "till", "status", "summary", "createdAt"])
    .where("storeId", "=", store.id)
    .where("status", "!=", "loading")
    .$if(before !== undefined, (query) => query.where("id", "<", before ?? 0))
    .orderBy("id", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const imports = rows.slice(0, PAGE_SIZE).map(({ status, summary, createdAt, ...row }) => {
    const importedAt = localMoment(createdAt, store.timezone);
    return { ...row, ...summary, isUndone: status === "undone", importedAt };
  });
  return { imports, next: rows.length > PAGE_SIZE ? (imports.at(-1)?.id ?? null) : null };
}

/** Leaves the store's sales as if this import had never been made, whatever came after it. */
export function undoImport(
  services: Services,
  { id: storeId }: Store,
  importId: number,
): Promise<void> {
  const { db } = services;
  return editSales(services, storeId, async (edit) => {
    const { status } = await db
      .selectFrom("imports")
      .select("status")
      .where((eb) => eb.and({ storeId, id: importId }))
      .executeTakeFirstOrThrow(notFound("Import"));
    if (status === "undone") return;

    const days = await db
      .selectFrom("importDays")
      .select("date")
      .where("importId", "=", importId)
      .execute();
    await restate(
      edit,
      { db, storeId, removing: importId },
      {
        dates: days.map(({ date }) => date),
        async finish({ db: live }) {
          await live
            .updateTable("imports")
            .set({ status: "undone" })
            .where("id", "=", importId)
            .execute();
          await live.deleteFrom("importDays").where("importId", "=", importId).execute();
          await dropUnusedLines(live, storeId);
          await forgetUnsoldItems(live, storeId);
          // A wrong answer is a common reason to undo, so the next file is asked about afresh.
          await live
            .deleteFrom("fileAnswers")
            .where("storeId", "=", storeId)
            .where("importId", "=", importId)
            .execute();
        },
      },
    );
  });
}
