import type { Day } from "@daybake/core/days";
import type { ImportSource } from "@daybake/core/imports";
import type { Money } from "@daybake/core/money";
import type { FileAnswers } from "@daybake/core/till-files";
import type { Generated } from "kysely";
import type { Json } from "./columns.ts";

/** What an import holds, whether or not the store had some of it already. */
export interface SalesSummary {
  from: Day | null;
  to: Day | null;
  /** Days with sales. */
  days: number;
  lines: number;
  units: number;
  revenue: Money | null;
  /** Lines that earlier imports had brought, and that count once. */
  repeatedLines: number;
  /** Of its days, those that had sales before. */
  overlappingDays: number;
}

export interface ImportResult extends SalesSummary {
  /** Null where the same sales were there already, so that nothing changed. */
  importId: number | null;
  newItems: string[];
}

export interface DailySum {
  storeId: string;
  date: Day;
  tillItemId: number;
  quantity: number;
  revenue: Money | null;
  lastSaleMinute: number | null;
  /** Units sold in each hour, up to that of the last sale. Null where the till gave no times. */
  byHour: number[] | null;
}

export interface SalesTables {
  imports: {
    id: Generated<number>;
    storeId: string;
    name: string;
    source: ImportSource;
    /** Null where it is not known. */
    till: string | null;
    /** Of the store's key that it came under. */
    keyName: string | null;
    status: "loading" | "live" | "undone";
    /** Equal for two imports of the same sales. */
    digest: string;
    summary: Json<SalesSummary>;
    tillItemIds: number[];
    createdAt: Date;
  };
  /**
   * The sale lines of one calendar date as an import gave them. Imports that give the same lines
   * share the row. No query looks inside, so they are kept as gzipped JSON of `DayLines`.
   */
  dayLines: { storeId: string; date: Day; digest: string; packed: Uint8Array };
  importDays: {
    storeId: string;
    date: Day;
    importId: number;
    digest: string;
    /** The import has all of this day, and takes the place of earlier ones. */
    isWhole: boolean;
  };
  /** An import or undo under way, at most one a store. Deleting the row makes its sums live. */
  salesEdits: { id: Generated<number>; storeId: string; touchedAt: Date };
  /** With the ids of the edits that add and remove each row. Read `dailySales` instead. */
  dailySums: DailySum & { addedIn: Generated<number>; removedIn: number | null };
  /**
   * A view: the live sales by trading day, for reading. Minutes and hours count from that day's
   * midnight.
   */
  dailySales: DailySum;
  /** By weekday, the second before which sales were summed into the day before. No row is all 0. */
  summedNights: { storeId: string; ends: number[] };
  /** By a file's column names. `importId` is the import that gave these answers first. */
  fileAnswers: {
    storeId: string;
    layoutKey: string;
    answers: Json<FileAnswers>;
    importId: number | null;
  };
  /** A file between its upload and its import. Its bytes are in the data folder, under its id. */
  uploads: {
    id: Generated<string>;
    storeId: string;
    name: string;
    status: "waiting" | "importing" | "done" | "failed";
    answers: Json<FileAnswers>;
    progress: Generated<number>;
    error: string | null;
    result: Json<ImportResult> | null;
    touchedAt: Date;
  };
}
