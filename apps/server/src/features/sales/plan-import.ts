// What an import would do. The preview shows it, and the import carries it out.
import { setImmediate as nextTurn } from "node:timers/promises";
import { type Day, type DayRange, eachDay } from "@daybake/core/days";
import type { ImportSource } from "@daybake/core/imports";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection.ts";
import type { SalesSummary } from "../../platform/database/tables/sales.ts";
import { accountsOn, importDaysOf, inChunks } from "./history/accounts.ts";
import { addUnits } from "./history/daily-sums.ts";
import { type DayLines, type DigestedDay, digestOf } from "./history/day-lines.ts";
import { mergeDay } from "./history/overlap.ts";
import type { Ledger } from "./ledger.ts";
import { type MatchedItem, matchItems } from "./till-items.ts";

export interface Origin {
  /** For the list of imports: a file's name, or the like. */
  name: string;
  source: ImportSource;
  /** Sales of two different tills always add up. Name Square's as "Square", as its files are. */
  till?: string | null;
  /**
   * The dates of which these lines are all the sales, so that they take the place of earlier
   * imports'. "own" is every date that has a line. Without it, an import only adds and corrects.
   */
  wholeDays?: DayRange | "own";
}

export interface ImportPlan {
  items: MatchedItem[];
  /** By date. */
  days: DigestedDay[];
  /** Every date that the import speaks of, with or without lines. */
  entries: { date: Day; digest: string | null; isWhole: boolean }[];
  /** Those of them that it says something new about. */
  changed: Day[];
  digest: string;
  /** These very sales are there already. */
  isRepeat: boolean;
  summary: SalesSummary;
}

const NO_SALES: SalesSummary = {
  from: null,
  to: null,
  days: 0,
  lines: 0,
  units: 0,
  revenue: null,
  repeatedLines: 0,
  overlappingDays: 0,
};

export async function planImport(
  db: Database,
  storeId: string,
  ledger: Ledger,
  { source, till = null, wholeDays }: Origin,
): Promise<ImportPlan> {
  const items = await matchItems(db, storeId, ledger.items.all);
  const ids = items.map(({ id }) => id);
  const days: DigestedDay[] = [];
  const summary = { ...NO_SALES };
  for (const dates of inChunks(ledger.dates())) {
    for (const date of dates) {
      const lines = ledger.linesOn(date, ids);
      days.push({ date, digest: digestOf(lines), lines: () => ledger.linesOn(date, ids) });
      addTo(summary, date, lines);
    }
    await nextTurn();
  }

  const digests = new Map(days.map(({ date, digest }) => [date, digest]));
  const whole = new Set(wholeDays === "own" ? digests.keys() : wholeDays && eachDay(wholeDays));
  const entries = [...new Set([...digests.keys(), ...whole])].sort().map((date) => {
    return { date, digest: digests.get(date) ?? null, isWhole: whole.has(date) };
  });
  const digest = digestOf([till, entries]);

  const history = { db, storeId, known: new Map(days.map((day) => [day.digest, day.lines])) };
  const newest = await importDaysOf(history)
    .distinctOn("date")
    .select(["date", "importDays.digest", "isWhole", "till"])
    .where("date", ">=", entries[0]?.date ?? sql<Day>`null`)
    .where("date", "<=", entries.at(-1)?.date ?? sql<Day>`null`)
    .orderBy("date")
    .orderBy("imports.id", "desc")
    .execute();
  const before = new Map(newest.map((entry) => [entry.date, entry]));
  const changed = entries.filter((entry) => {
    const last = before.get(entry.date);
    return last?.digest !== entry.digest || last.till !== till || (entry.isWhole && !last.isWhole);
  });

  for (const chunk of inChunks(days.filter(({ date }) => before.has(date)))) {
    const accounts = await accountsOn(
      history,
      chunk.map(({ date }) => date),
    );
    for (const day of chunk) {
      const lines = day.lines();
      const earlier = accounts.get(day.date) ?? [];
      const had = mergeDay(earlier).length;
      const has = mergeDay([...earlier, { source, till, lines, isWhole: false }]).length;
      summary.overlappingDays += Math.sign(had);
      summary.repeatedLines += Math.min(had + lines.seconds.length - has, lines.seconds.length);
    }
    await nextTurn();
  }

  // Sent again after a correction, an old file must not bring its mistakes back.
  const sentBefore = await db
    .selectFrom("imports")
    .select("id")
    .where((eb) => eb.and({ storeId, digest, status: "live" }))
    .executeTakeFirst();
  const isRepeat =
    entries.length === 0 || (sentBefore !== undefined && (!wholeDays || changed.length === 0));
  return {
    items,
    days,
    entries,
    changed: changed.map(({ date }) => date),
    digest,
    isRepeat,
    summary,
  };
}

function addTo(summary: SalesSummary, date: Day, { quantities, revenues }: DayLines): void {
  if (quantities.some(Boolean)) {
    summary.from ??= date;
    summary.to = date;
    summary.days++;
  }
  summary.lines += quantities.length;
  summary.units = quantities.reduce(addUnits, summary.units);
  for (const revenue of revenues) {
    if (revenue !== null) summary.revenue = (summary.revenue ?? 0) + revenue;
  }
}
