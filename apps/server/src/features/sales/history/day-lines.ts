import { createHash } from "node:crypto";
import type { Day } from "@daybake/core/days";
import type { Money } from "@daybake/core/money";
import { sql } from "kysely";
import type { Database } from "../../../platform/database/connection.ts";
import type { SalesTables } from "../../../platform/database/tables/sales.ts";

export const NO_TIME = -1;
export const NO_RECEIPT = 0;

export type DayLines = Omit<SalesTables["dayLines"], "storeId" | "date" | "digest">;

export interface Sale {
  seconds: number;
  tillItemId: number;
  quantity: number;
  revenue: Money | null;
  receipt: number;
  till: string | null;
}

export function salesOf(lines: DayLines, till: string | null): Sale[] {
  return lines.seconds.map((seconds, index) => ({
    seconds,
    tillItemId: lines.tillItemIds[index] ?? 0,
    quantity: lines.quantities[index] ?? 0,
    revenue: lines.revenues[index] ?? null,
    receipt: lines.receipts[index] ?? NO_RECEIPT,
    till,
  }));
}

export function digestOf(value: unknown): string {
  return createHash("sha256").update(JSON.stringify(value)).digest("base64url").slice(0, 22);
}

export interface DigestedDay {
  date: Day;
  digest: string;
  lines: DayLines;
}

/** Postgres reads an array's text several times faster than either driver sends its elements. */
export function arrayText(values: (number | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

export async function saveDayLines(
  db: Database,
  storeId: string,
  days: DigestedDay[],
): Promise<void> {
  const asArray = <Value extends number | null>(values: Value[]) =>
    sql<Value[]>`${arrayText(values)}`;
  await db
    .insertInto("dayLines")
    .values(
      days.map(({ date, digest, lines }) => ({
        storeId,
        date,
        digest,
        seconds: asArray(lines.seconds),
        tillItemIds: asArray(lines.tillItemIds),
        quantities: asArray(lines.quantities),
        revenues: asArray(lines.revenues),
        receipts: asArray(lines.receipts),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** By digest. */
export async function loadDayLines(
  db: Database,
  storeId: string,
  dates: Day[],
  digests: string[],
): Promise<Map<string, DayLines>> {
  if (digests.length === 0) return new Map();
  const rows = await db
    .selectFrom("dayLines")
    .select("digest")
    .select(
      sql<DayLines>`json_build_object('seconds', seconds, 'tillItemIds', till_item_ids,
        'quantities', quantities, 'revenues', revenues, 'receipts', receipts)`.as("lines"),
    )
    .where("storeId", "=", storeId)
    .where("date", "in", dates)
    .where("digest", "=", sql<string>`any(${digests})`)
    .execute();
  return new Map(rows.map(({ digest, lines }) => [digest, lines]));
}

/** Erases the lines that no import refers to any more. */
export async function dropUnusedLines(db: Database, storeId: string): Promise<void> {
  await sql`
    delete from day_lines lines
    where store_id = ${storeId} and not exists (
      select from import_days days
      where (days.store_id, days.date, days.digest) = (lines.store_id, lines.date, lines.digest))
  `.execute(db);
}
