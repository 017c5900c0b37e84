import { addDays, type Day, type DayRange, eachDay } from "@daybake/core/days";
import { EARLY_MINUTES, sumKnown } from "@daybake/core/figures";
import { openMinutes, timeFromMinutes } from "@daybake/core/times";
import { evenPace, type Hours } from "@daybake/planner";
import { sql } from "kysely";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { carriedStock } from "../kitchen/carried-stock.ts";
import { openDays } from "../stores/open-days.ts";
import { productFacts, reportedSpan, type TillDay, tillDays } from "./facts.ts";
import { flagLowDays } from "./flag-low-days.ts";
import { type Paces, readPaces } from "./paces.ts";
import { type ProductDay, productDay } from "./product-day.ts";

// Keeps each transaction, and the memory behind it, small however long the history is.
const DAYS_AT_ONCE = 45;

/**
 * Works out `product_days` and `day_stats` again for a stretch of days from `since` on, in the
 * caller's transaction. Gives the day to go on from, if any remain.
 */
export async function refreshFigures(
  services: Services,
  store: Store,
  since: Day,
): Promise<Day | undefined> {
  const { db } = services;
  const span = await reportedSpan(services, store.id);
  await db
    .deleteFrom("dayStats")
    .where("storeId", "=", store.id)
    .$if(span !== undefined, (query) =>
      query.where(sql<boolean>`date not between ${span?.from} and ${span?.to}`),
    )
    .execute();

  // An empty day counts as zero only once a later day is reported, so it is looked at again.
  const { last } = await db
    .selectFrom("dayStats")
    .select((eb) => eb.fn.max<Day | null>("date").as("last"))
    .where("storeId", "=", store.id)
    .executeTakeFirstOrThrow();
  const unsettled = last && last < since ? addDays(last, 1) : since;
  const from = !span || (last && unsettled > span.from) ? unsettled : span.from;
  const end = addDays(from, DAYS_AT_ONCE);
  const next = span && end <= span.to ? end : undefined;

  await db
    .deleteFrom("productDays")
    .where("storeId", "=", store.id)
    .where("date", ">=", since)
    .$if(next !== undefined, (query) => query.where("date", "<", end))
    .execute();
  if (!span || from > span.to) return undefined;
  const range = { from, to: next ? addDays(next, -1) : span.to };
  await workOut(services, store, range, await readPaces(services, store.id, span.to));
  await flagLowDays(services, store.id, range);
  return next;
}

async function workOut(
  services: Services,
  store: Store,
  range: DayRange,
  paces: Paces,
): Promise<void> {
  const storeId = store.id;
  const dates = eachDay(range);
  const till = await tillDays(services, storeId, range);
  const open = await openDays(
    services,
    dates.map((date) => ({ storeId, date })),
  );
  const hoursOn = new Map(
    open.map(({ date, opensAt, closesAt }) => [
      date,
      opensAt && closesAt ? openMinutes({ opensAt, closesAt }) : undefined,
    ]),
  );
  const stock = await carriedStock(services, storeId, range);

  const known = await productFacts(services, storeId, range);
  const baked = new Set(known.flatMap(({ date, made }) => (made ? date : [])));
  const products = known.flatMap((facts) => {
    const { date, productId } = facts;
    const hours = hoursOn.get(date);
    const pace = paces.ofProduct(productId) ?? (hours ? evenPace(hours) : null);
    return (
      productDay(facts, {
        zone: store.timezone,
        till: till.get(date),
        hours,
        pace,
        stock: stock.get(productId)?.get(date),
      }) ?? []
    );
  });
  const productsOn = Map.groupBy(products, (row) => row.date);
  const days = dates.map((date) => {
    const rows = productsOn.get(date) ?? [];
    // A day on which the crew baked did trade, so its sales are unknown and not nothing.
    const empty = rows.length === 0 && hoursOn.has(date) && !baked.has(date) ? 0 : null;
    const tillDay = till.get(date);
    const salesTotal =
      sumKnown([tillDay?.total ?? null, ...rows.map((row) => row.salesValue)]) ??
      (tillDay ? null : empty);
    return {
      date,
      salesTotal,
      ...lossesOf(rows),
      soldOut: soldOutEarly(rows, hoursOn.get(date), tillDay),
    };
  });

  await sql`
    insert into product_days (store_id, date, product_id, sold, by_till, sold_out, sold_out_minute, trade_passed,
      made, discarded, kept, waste_value, leftover_cost, missed_sales_estimate)
    select ${storeId}, * from json_to_recordset(${JSON.stringify(products)}::text::json) as rows (
      date date, "productId" uuid, sold real, "byTill" boolean, "soldOut" boolean, "soldOutMinute" smallint, "tradePassed" real,
      made int, discarded int, kept int, "wasteValue" bigint, "leftoverCost" bigint, "missedSalesEstimate" bigint)
    on conflict do nothing`.execute(services.db);
  await services.db
    .insertInto("dayStats")
    .values(days.map((day) => ({ ...day, storeId, soldOut: JSON.stringify(day.soldOut) })))
    .onConflict((conflict) =>
      conflict.columns(["storeId", "date"]).doUpdateSet((eb) => ({
        salesTotal: eb.ref("excluded.salesTotal"),
        wasteValue: eb.ref("excluded.wasteValue"),
        leftoverCost: eb.ref("excluded.leftoverCost"),
        missedSalesEstimate: eb.ref("excluded.missedSalesEstimate"),
        estimated: eb.ref("excluded.estimated"),
        soldOut: eb.ref("excluded.soldOut"),
      })),
    )
    .execute();
}

function lossesOf(rows: ProductDay[]) {
  return {
    wasteValue: sumKnown(rows.map((row) => row.wasteValue)),
    leftoverCost: sumKnown(rows.map((row) => row.leftoverCost)),
    missedSalesEstimate: sumKnown(rows.map((row) => row.missedSalesEstimate)),
    estimated: rows.some((row) => row.estimated),
  };
}

function soldOutEarly(rows: ProductDay[], hours: Hours | undefined, till: TillDay | undefined) {
  const latest = (hours?.closes ?? till?.lastSaleMinute ?? Infinity) - EARLY_MINUTES;
  return rows.flatMap(({ name, soldOutMinute: minute }) => {
    return minute !== null && minute <= latest ? { item: name, at: timeFromMinutes(minute) } : [];
  });
}
