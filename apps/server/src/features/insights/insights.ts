import { type Day, type DayRange, eachDay, weekOf } from "@daybake/core/days";
import {
  type DayFigures,
  lastDays,
  moneyLeftOnTable,
  sumKnown,
  trendWeeks,
  wastePercent,
} from "@daybake/core/figures";
import type { Money } from "@daybake/core/money";
import { sql } from "kysely";
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";

type Days = (DayFigures & { date: Day; estimated: boolean })[];

export function daysIn({ db }: Services, store: Store, { from, to }: DayRange) {
  return db
    .selectFrom("dayStats")
    .selectAll()
    .where("storeId", "=", store.id)
    .where((eb) => eb.between("date", from, to))
    .orderBy("date")
    .execute();
}

function summary(all: Days, range: DayRange) {
  const days = all.filter(({ date }) => date >= range.from && date <= range.to);
  return {
    ...range,
    sales: sumKnown(days.map((day) => day.salesTotal)),
    wastePercent: wastePercent(days),
    leftoverCost: sumKnown(days.map((day) => day.leftoverCost)),
    missedSales: sumKnown(days.map((day) => day.missedSalesEstimate)),
    moneyLost: moneyLeftOnTable(days),
    estimated: days.some((day) => day.estimated),
  };
}

export async function readInsights(services: Services, store: Store) {
  const today = todayAt(store, services.clock);
  const [week, weeks] = [lastDays(today, 7), trendWeeks(today)];
  const days = await daysIn(services, store, { from: weeks[0]?.from ?? week.from, to: week.to });
  const soldOut = days
    .filter(({ date }) => date >= week.from)
    .toReversed()
    .flatMap(({ date, soldOut }) => {
      return soldOut
        .map((sellOut) => ({ date, ...sellOut }))
        .toSorted((a, b) => a.at.localeCompare(b.at));
    });
  const { lastReported } = await services.db
    .selectFrom("dayStats")
    .select((eb) => eb.fn.max<Day | null>("date").as("lastReported"))
    .where("storeId", "=", store.id)
    .executeTakeFirstOrThrow();
  return {
    lastReported,
    sevenDays: { ...summary(days, week), soldOut },
    weeks: weeks.map((range) => summary(days, range)),
  };
}

interface ItemFigures {
  name: string;
  discarded: number | null;
  sellOuts: number;
  leftoverCost: Money | null;
  missedSalesEstimate: Money | null;
}

/** The week that holds `date`, by day and by item. The item that lost the most comes first. */
export async function readWeek(services: Services, store: Store, date: Day) {
  const range = weekOf(date);
  const days = await daysIn(services, store, range);
  const { rows } = await sql<ItemFigures>`
    select name, sum(discarded) as discarded, count(*) filter (where sold_out) as sell_outs,
      sum(leftover_cost) as leftover_cost, sum(missed_sales_estimate) as missed_sales_estimate
    from product_days join products on products.id = product_id
    where product_days.store_id = ${store.id} and date between ${range.from} and ${range.to}
    group by products.id having sum(sold) > 0 or sum(discarded) > 0`.execute(services.db);
  const items = rows.map((item) => ({ ...item, moneyLost: moneyLeftOnTable([item]) }));
  return {
    ...summary(days, range),
    days: eachDay(range).map((day) => summary(days, { from: day, to: day })),
    items: items.toSorted((a, b) => (b.moneyLost ?? 0) - (a.moneyLost ?? 0)),
  };
}
