import type { Day } from "@daybake/core/days";
import { sql } from "kysely";
import type { Database } from "../../../platform/database/connection.ts";
import { type DayLines, loadDayLines } from "./day-lines.ts";
import type { Account } from "./overlap.ts";

/** A store's sales as they are, or as they will be once an edit is live. */
export interface History {
  db: Database;
  storeId: string;
  adding?: number;
  removing?: number;
  /** Lines by digest that are in memory already. */
  known?: ReadonlyMap<string, () => DayLines>;
}

export function importDaysOf({ db, storeId, adding = 0, removing = 0 }: History) {
  return db
    .selectFrom("importDays")
    .innerJoin("imports", "imports.id", "importDays.importId")
    .where("importDays.storeId", "=", storeId)
    .where((eb) => eb("imports.status", "=", "live").or("imports.id", "=", adding))
    .where("imports.id", "!=", removing);
}

/** What makes an account, apart from its lines. */
export const TOLD = ["date", "importDays.digest", "isWhole", "source", "till", "keyName"] as const;

/** Each date's accounts, oldest first. Ask for a few weeks at a time. */
export async function accountsOn(history: History, dates: Day[]): Promise<Map<Day, Account[]>> {
  const { db, storeId, known } = history;
  const all = await importDaysOf(history)
    .select(TOLD)
    .where("date", "=", sql<Day>`any(${dates})`)
    .orderBy("imports.id")
    .execute();
  // A nightly export of all history repeats each day many times, and only the last repeat counts.
  const keys = all.map((account) => JSON.stringify(account));
  const lastRepeat = new Map(keys.map((key, index) => [key, index]));
  const accounts = all.filter((_, index) => lastRepeat.get(keys[index] ?? "") === index);

  const missing = accounts.flatMap(({ digest }) => (known?.has(digest) ? [] : digest));
  const loaded = await loadDayLines(db, storeId, dates, missing);
  const withLines = accounts.flatMap((account) => {
    const lines = known?.get(account.digest)?.() ?? loaded.get(account.digest);
    return lines ? { ...account, lines } : [];
  });
  return Map.groupBy(withLines, ({ date }) => date);
}

/** Runs of dates that are quick to work on in one go. */
export function inChunks<Entry>(entries: Entry[], size = 35): Entry[][] {
  const length = Math.ceil(entries.length / size);
  return Array.from({ length }, (_, index) => entries.slice(index * size, (index + 1) * size));
}
