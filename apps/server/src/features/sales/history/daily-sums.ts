import { addDays, type Day, weekdayOf } from "@daybake/core/days";
import { roundMoney } from "@daybake/core/money";
import { SECONDS_PER_DAY } from "@daybake/core/times";
import { sql } from "kysely";
import type { Database } from "../../../platform/database/connection.ts";
import type { DailySum } from "../../../platform/database/tables/sales.ts";
import { accountsOn, type History } from "./accounts.ts";
import { NO_TIME, type Sale } from "./day-lines.ts";
import type { NightEnds } from "./nights.ts";
import { mergeDay, withoutDoubles } from "./overlap.ts";

export type Sum = Omit<DailySum, "storeId">;

/** Each date's sales, with those of its night after midnight timed from 24:00 on. */
export async function tradingDays(
  history: History,
  dates: Day[],
  ends: NightEnds,
): Promise<Map<Day, Sale[]>> {
  const endOn = (date: Day): number => ends[weekdayOf(date)] ?? 0;
  const isNight = ({ seconds }: Sale, end: number): boolean => seconds !== NO_TIME && seconds < end;
  const mornings = dates.map((date) => addDays(date, 1)).filter(endOn);
  const accounts = await accountsOn(history, [...new Set([...dates, ...mornings])]);

  return new Map(
    dates.map((date) => {
      const next = addDays(date, 1);
      const [start, end] = [endOn(date), endOn(next)];
      const day = mergeDay(accounts.get(date) ?? [], (sale) => !isNight(sale, start));
      const night = end ? mergeDay(accounts.get(next) ?? [], (sale) => isNight(sale, end)) : [];
      for (const sale of night) sale.seconds += SECONDS_PER_DAY;
      return [date, withoutDoubles(day.concat(night))];
    }),
  );
}

export function sumDay(date: Day, sales: Sale[]): Sum[] {
  const sums = new Map<number, Sum>();
  const unpriced = new Map<Sum, number>();
  for (const { tillItemId, quantity, revenue, seconds } of sales) {
    if (quantity === 0 && !revenue) continue;
    let sum = sums.get(tillItemId);
    if (!sum) {
      sum = { date, tillItemId, quantity: 0, revenue: null, lastSaleMinute: null, byHour: null };
      sums.set(tillItemId, sum);
    }
    sum.quantity = addUnits(sum.quantity, quantity);
    if (revenue === null) unpriced.set(sum, (unpriced.get(sum) ?? 0) + quantity);
    else sum.revenue = (sum.revenue ?? 0) + revenue;
    if (seconds === NO_TIME) continue;

    const hour = Math.floor(seconds / 3600);
    sum.byHour ??= [];
    while (sum.byHour.length <= hour) sum.byHour.push(0);
    sum.byHour[hour] = addUnits(sum.byHour[hour] ?? 0, quantity);
    // A refund does not show that the item was still on the shelf.
    if (quantity > 0)
      sum.lastSaleMinute = Math.max(sum.lastSaleMinute ?? 0, Math.floor(seconds / 60));
  }
  // Lines without a price are worth what that item's others were.
  for (const [sum, units] of unpriced) {
    const priced = addUnits(sum.quantity, -units);
    if (sum.revenue && priced > 0) sum.revenue = roundMoney((sum.revenue * sum.quantity) / priced);
  }
  return [...sums.values()];
}

/** Rounded, so that the order in which weighed goods are added makes no difference. */
export function addUnits(a: number, b: number): number {
  return Math.round((a + b) * 10_000) / 10_000;
}

/** Postgres reads an array's text several times faster than either driver sends its elements. */
function arrayText(values: (number | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

/** Puts `sums` in place of these dates' live ones, as of the moment that the edit is published. */
export async function stageSums(
  db: Database,
  { storeId, editId, dates }: { storeId: string; editId: number; dates: Day[] },
  sums: Sum[],
): Promise<void> {
  await db
    .updateTable("dailySums")
    .set({ removedIn: editId })
    .where("storeId", "=", storeId)
    .where("date", "in", dates)
    .where("removedIn", "is", null)
    .execute();
  const column = (of: (sum: Sum) => number | null): string => arrayText(sums.map(of));
  const hours = sums.map(({ byHour }) => (byHour ? `"${arrayText(byHour)}"` : "null"));
  await sql`
    insert into daily_sums
      (store_id, added_in, date, till_item_id, quantity, revenue, last_sale_minute, by_hour)
    select ${storeId}::uuid, ${editId}::int, date, item, quantity, revenue, minute, hours::real[]
    from unnest(
      ${`{${sums.map(({ date }) => date).join()}}`}::text::date[],
      ${column((sum) => sum.tillItemId)}::text::int[],
      ${column((sum) => sum.quantity)}::text::float8[],
      ${column((sum) => sum.revenue)}::text::bigint[],
      ${column((sum) => sum.lastSaleMinute)}::text::smallint[],
      ${`{${hours.join()}}`}::text::text[]
    ) as sums (date, item, quantity, revenue, minute, hours)
  `.execute(db);
}
