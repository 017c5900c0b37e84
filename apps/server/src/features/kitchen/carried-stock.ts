import { addDays, type Day, type DayRange, eachDay } from "@daybake/core/days";
import { followStock, type Opening, stockMemory, unitsMade } from "@daybake/core/stock";
import { sql } from "kysely";
import { daySeries } from "../../platform/database/day-series.ts";
import type { Services } from "../../platform/services.ts";

const NOTHING_KEPT = { made: 0, kept: 0 };
/** Stock that expires in a longer closure than this is not counted as waste. */
const CLOSED_DAYS_SEEN = 7;

/** Days with sales or a ready sheet, unless the store was closed after all. */
async function tradingDays({ db }: Services, storeId: string, range: DayRange): Promise<Set<Day>> {
  const { rows } = await sql<{ date: Day }>`
    select date from (${daySeries(range)}) days
    where (
      exists (select from daily_sales where store_id = ${storeId} and date = days.date)
      or exists (
        select from sheets join sheet_items on sheet_id = sheets.id
        where store_id = ${storeId} and date = days.date and status = 'ready'
      )
    ) and not exists (
      select from closures where store_id = ${storeId} and date = days.date and kind = 'full'
    )`.execute(db);
  return new Set(rows.map((row) => row.date));
}

function countsIn({ db }: Services, storeId: string, range: DayRange) {
  return db
    .selectFrom("kitchenDays as record")
    .innerJoin("products", "products.id", "record.productId")
    .select(["record.productId", "record.date", "made", "extraMade", "kept", "shelfLifeDays"])
    .select((eb) =>
      eb
        .selectFrom("sheets")
        .innerJoin("sheetItems", "sheetItems.sheetId", "sheets.id")
        .select("quantity")
        .where("sheets.storeId", "=", storeId)
        .whereRef("sheets.date", "=", "record.date")
        .whereRef("sheetItems.productId", "=", "record.productId")
        .where("status", "=", "ready")
        .where("kind", "=", "walk_in")
        .as("onSheet"),
    )
    .where("record.storeId", "=", storeId)
    .where("record.date", ">=", range.from)
    .where("record.date", "<", range.to)
    .where("kept", "is not", null)
    .where((eb) => eb.or([eb("shelfLifeDays", ">", 1), eb("kept", ">", 0)]))
    .execute();
}

/**
 * The kept stock with which each day of `range` begins: `stock.get(productId)?.get(day)`, where
 * nothing means none. It reads counts, sheets and sales, never figures, so figures may call it.
 * The days that `willOpen` use stock up like those that have traded.
 */
export async function carriedStock(
  services: Services,
  storeId: string,
  range: DayRange,
  willOpen: Day[] = [],
): Promise<Map<string, Map<Day, Opening>>> {
  const { longestLife } = await services.db
    .selectFrom("products")
    .select((eb) => eb.fn.max<number | null>("shelfLifeDays").as("longestLife"))
    .where("storeId", "=", storeId)
    .executeTakeFirstOrThrow();
  const from = addDays(range.from, -stockMemory(longestLife ?? 1) - CLOSED_DAYS_SEEN);
  const counts = await countsIn(services, storeId, { from, to: range.to });
  const stock = new Map<string, Map<Day, Opening>>();
  if (counts.length === 0) return stock;

  const first = counts.reduce((day, count) => (count.date < day ? count.date : day), range.to);
  const counted = { from: first, to: range.to };
  const days = eachDay(counted);
  const traded = (await tradingDays(services, storeId, counted)).union(new Set(willOpen));
  for (const [productId, rows] of Map.groupBy(counts, (count) => count.productId)) {
    const closings = new Map(
      rows.map((row) => [row.date, { made: unitsMade(row.onSheet, row), kept: row.kept ?? 0 }]),
    );
    const closingOn = (day: Day) =>
      closings.get(day) ?? (traded.has(day) ? NOTHING_KEPT : undefined);
    const openings = followStock(counted, rows[0]?.shelfLifeDays ?? 1, closingOn);
    // What expires behind closed doors is found on the next day of trade.
    for (const day of days) {
      const opening = openings.get(day);
      if (!opening?.expired || closingOn(day) || day === range.to) continue;
      const next = openings.get(addDays(day, 1)) ?? { carriedIn: 0, onLastDay: 0, expired: 0 };
      openings.set(addDays(day, 1), { ...next, expired: next.expired + opening.expired });
      opening.expired = 0;
    }
    stock.set(productId, new Map([...openings].filter(([day]) => day >= range.from)));
  }
  return stock;
}

/** Units carried into one day, by product id. Products with none are left out. */
export async function carriedInto(
  services: Services,
  storeId: string,
  day: Day,
): Promise<Map<string, number>> {
  const stock = await carriedStock(services, storeId, { from: day, to: day });
  return new Map(
    [...stock].flatMap(([productId, openings]) => {
      const units = openings.get(day)?.carriedIn;
      return units ? [[productId, units]] : [];
    }),
  );
}
