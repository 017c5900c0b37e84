import { Refusal } from "@daybake/core/refusal";
import type { FileAnswers } from "@daybake/core/till-files";
import { describeUnread, type Reading, readSales } from "@daybake/tills";
import type { ImportResult } from "../../platform/database/tables/sales.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { type ImportOptions, importLedger, latestSaleDate, resultOf } from "./import-sales.ts";
import { Ledger } from "./ledger.ts";
import { planImport } from "./plan-import.ts";

/** Of a file's import, the share of the time that goes into reading it. */
const READING_SHARE = 0.4;

export interface FileOptions extends Pick<
  ImportOptions,
  "name" | "source" | "keyName" | "replace" | "onProgress" | "onLive"
> {
  /** Laid over what the store answered for earlier files with the same columns. */
  answers?: FileAnswers;
  /** Import the other rows of a file with unread ones, instead of refusing it. */
  skipUnread?: boolean;
}

type HowRead = Pick<Reading, "till" | "shape" | "columns" | "unread" | "unreadCount" | "notes">;

export type FileResult = ImportResult & HowRead;

/** `isRepeat` says that importing it would change nothing. */
export type FilePreview = Omit<FileResult, "importId"> &
  Pick<Reading, "firstRows"> & { isRepeat: boolean };

export class UnreadRows extends Refusal {
  readonly reading: Reading;

  constructor(reading: Reading) {
    const { unread, unreadCount } = reading;
    const count = unreadCount === 1 ? "One row" : `${unreadCount} rows`;
    const first = unread.slice(0, 1).map(describeUnread).join();
    super("invalid", `${count} could not be read, so nothing was imported. ${first}`);
    this.reading = reading;
  }
}

/** Throws a `Refusal`, which is a `FileNeedsAnswer` where a person can help. Saves nothing. */
export async function previewFile(
  services: Services,
  store: Store,
  bytes: Uint8Array,
  answers?: FileAnswers,
): Promise<FilePreview> {
  const { ledger, reading } = await readFor(services, store, bytes, { answers });
  const origin = { name: "", source: "file", till: reading.till } as const;
  const plan = await planImport(services.db, store.id, ledger, origin);
  const { importId: _, ...result } = resultOf(plan, null);
  return { ...result, ...howRead(reading), firstRows: reading.firstRows, isRepeat: plan.isRepeat };
}

/** All or nothing. It refuses what `previewFile` does, and a file with unread rows unless told. */
export async function importFile(
  services: Services,
  store: Store,
  bytes: Uint8Array,
  options: FileOptions,
): Promise<FileResult> {
  const { ledger, reading } = await readFor(services, store, bytes, options);
  if (reading.unreadCount > 0 && !options.skipUnread) throw new UnreadRows(reading);

  const result = await importLedger(services, store, ledger, {
    ...options,
    till: reading.till,
    onProgress: (share) => options.onProgress?.(READING_SHARE + share * (1 - READING_SHARE)),
  });
  await remember(services, store, reading, result.importId);
  return { ...result, ...howRead(reading) };
}

async function readFor(
  { db, clock }: Services,
  store: Store,
  bytes: Uint8Array,
  { answers, onProgress }: Pick<FileOptions, "answers" | "onProgress">,
): Promise<{ ledger: Ledger; reading: Reading }> {
  const earlier = await db
    .selectFrom("fileAnswers")
    .selectAll()
    .where("storeId", "=", store.id)
    .execute();
  const ledger = new Ledger(store.currency);
  const reading = await readSales(bytes, {
    answers,
    remembered: new Map(earlier.map((row) => [row.layoutKey, row.answers])),
    zone: store.timezone,
    latest: latestSaleDate(store, clock),
    onLine: ledger.add,
    onProgress: (share) => onProgress?.(share * READING_SHARE),
  });
  return { ledger, reading };
}

async function remember(
  { db }: Services,
  store: Store,
  reading: Reading,
  importId: number | null,
): Promise<void> {
  const answers = JSON.stringify({ ...reading.answers, sheet: undefined });
  if (answers === "{}") return;
  await db
    .insertInto("fileAnswers")
    .values({ storeId: store.id, layoutKey: reading.layoutKey, answers, importId })
    .onConflict((clash) =>
      clash
        .columns(["storeId", "layoutKey"])
        .doUpdateSet({ answers, importId })
        .whereRef("fileAnswers.answers", "!=", "excluded.answers"),
    )
    .execute();
}

function howRead({ till, shape, columns, unread, unreadCount, notes }: Reading): HowRead {
  return { till, shape, columns, unread, unreadCount, notes };
}
