// What an import would do. The preview shows it, and the import carries it out.
import { setImmediate as nextTurn } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import type { Day } from "@daybake/core/days";
import type { ImportSource } from "@daybake/core/imports";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection.ts";
import type { SalesSummary } from "../../platform/database/tables/sales.ts";
import { accountsOn, importDaysOf, inChunks, TOLD } from "./history/accounts.ts";
import { addUnits, sumDay } from "./history/daily-sums.ts";
import { type DayLines, type DigestedDay, digestOf, type Sale } from "./history/day-lines.ts";
import { type Account, mergeDay, withoutDoubles } from "./history/overlap.ts";
import type { Ledger } from "./ledger.ts";
import { type MatchedItem, matchItems } from "./till-items.ts";

export interface Origin {
  /** For the list of imports: a file's name, or the like. */
  name: string;
  source: ImportSource;
  /** Sales of two different tills always add up. Name Square's as "Square", as its files are. */
  till?: string | null;
  /** So do those of two keys with different names. */
  keyName?: string | null;
  /** Its days take the place of earlier imports'. Otherwise, it only adds and corrects. */
  replace?: boolean;
  /** It counts even if the same was sent before, and has been corrected since. */
  isLatest?: boolean;
}

export interface ImportPlan {
  items: MatchedItem[];
  /** By date. */
  days: DigestedDay[];
  /** The dates that it says something new about. */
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
  { source, till = null, keyName = null, replace: isWhole = false, isLatest }: Origin,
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

  const teller = { source, till, keyName };
  const digest = digestOf([till, keyName, isWhole, days.map((day) => [day.date, day.digest])]);

  const history = { db, storeId, known: new Map(days.map((day) => [day.digest, day.lines])) };
  const newest = await importDaysOf(history)
    .distinctOn("date")
    .select(TOLD)
    .where("date", ">=", days[0]?.date ?? sql<Day>`null`)
    .where("date", "<=", days.at(-1)?.date ?? sql<Day>`null`)
    .orderBy("date")
    .orderBy("imports.id", "desc")
    .execute();
  const before = new Map(newest.map((entry) => [entry.date, entry]));
  const changed = days.flatMap((day) => {
    const last = before.get(day.date);
    const isSame = last?.digest === day.digest && last.till === till && last.keyName === keyName;
    return isSame && (last.isWhole || !isWhole) ? [] : day.date;
  });

  let corrects = false;
  for (const chunk of inChunks(days.filter(({ date }) => before.has(date)))) {
    const accounts = await accountsOn(
      history,
      chunk.map(({ date }) => date),
    );
    for (const { date, lines } of chunk) {
      const earlier = accounts.get(date) ?? [];
      const added = { ...teller, lines: lines(), isWhole: false };
      const [had, has] = [salesIn(earlier), salesIn([...earlier, added])];
      const count = added.lines.seconds.length;
      summary.overlappingDays += Math.sign(had.length);
      summary.repeatedLines += Math.min(had.length + count - has.length, count);
      if (isLatest)
        corrects ||= !isDeepStrictEqual(new Set(sumDay(date, had)), new Set(sumDay(date, has)));
    }
    await nextTurn();
  }

  // Sent again after a correction, an old file must not bring its mistakes back.
  const sentBefore = await db
    .selectFrom("imports")
    .select("id")
    .where((eb) => eb.and({ storeId, digest, status: "live" }))
    .executeTakeFirst();
  const counts = isWhole ? changed.length > 0 : corrects;
  const isRepeat = days.length === 0 || (sentBefore !== undefined && !counts);
  return { items, days, changed, digest, isRepeat, summary };
}

function salesIn(accounts: Account[]): Sale[] {
  return withoutDoubles(mergeDay(accounts));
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
