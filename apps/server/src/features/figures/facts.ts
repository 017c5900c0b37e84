import type { Day, DayRange } from "@daybake/core/days";
import type { Money } from "@daybake/core/money";
import { sql } from "kysely";
import { daySeries } from "../../platform/database/day-series.ts";
import type { Services } from "../../platform/services.ts";
import { walkInSales } from "../sales/walk-in-sales.ts";

export interface TillDay {
  date: Day;
  total: Money | null;
  lastSaleMinute: number | null;
}

/** All that is on record of one product on one day. */
export interface ProductFacts {
  date: Day;
  productId: string;
  name: string;
  shelfLifeDays: number;
  price: Money | null;
  cost: Money | null;
  /** Without the orders that pass through the till. Null until the till first sells it. */
  tillSold: number | null;
  /** Units that the till sold without saying for how much. */
  unpriced: number | null;
  lastSaleMinute: number | null;
  onSheet: number | null;
  made: number | null;
  extraMade: number;
  soldOutAt: Date | null;
  discarded: number | null;
  kept: number | null;
}

export async function tillDays(
  { db }: Services,
  storeId: string,
  { from, to }: DayRange,
): Promise<Map<Day, TillDay>> {
  const { rows } = await sql<TillDay>`
    select date, sum(revenue) as total, max(last_sale_minute) as last_sale_minute
    from daily_sales where store_id = ${storeId} and date between ${from} and ${to} group by date`.execute(
    db,
  );
  return new Map(rows.map((row) => [row.date, row]));
}

/** The first and last day with sales or a closing count. */
export async function reportedSpan(
  { db }: Services,
  storeId: string,
): Promise<DayRange | undefined> {
  const { rows } = await sql<DayRange>`
    with sales as not materialized (select date from daily_sales where store_id = ${storeId}),
      counts as not materialized (
        select date from kitchen_days where store_id = ${storeId} and kept is not null
      )
    select min(date) as "from", max(date) as "to" from (
      (select date from sales order by date limit 1)
      union all (select date from sales order by date desc limit 1)
      union all (select date from counts order by date limit 1)
      union all (select date from counts order by date desc limit 1)
    ) ends having count(*) > 0`.execute(db);
  return rows[0];
}

/** A row for each day of `range` and each product, from the first day that the product is seen. */
export async function productFacts(
  { db }: Services,
  storeId: string,
  { from, to }: DayRange,
): Promise<ProductFacts[]> {
  const { rows } = await sql<ProductFacts>`
    with sales as (${walkInSales(storeId, { from, to })}), records as (
      select * from kitchen_days where store_id = ${storeId} and date between ${from} and ${to}
    ), lines as (
      select date, product_id, quantity from sheets join sheet_items on sheet_id = sheets.id
      where store_id = ${storeId} and date between ${from} and ${to} and status = 'ready' and kind = 'walk_in'
    ), seen as (
      select product_id, min(date) as since, min(date) filter (where by_till) as on_till_since from (
        -- Each day that the till reported has a row for every product that it had sold by then.
        select date, product_id, by_till from product_days
        where store_id = ${storeId} and date < ${from} and date >= (
          select date from daily_sales where store_id = ${storeId} and date < ${from}
          order by date desc limit 1)
        union all select date, product_id, true from sales
        union all select date, product_id, false from records
      ) sightings group by product_id
    ), days as (${daySeries({ from, to })})
    select date, product_id, name, shelf_life_days,
      coalesce(past.price, products.price) as price, coalesce(past.cost, products.cost) as cost,
      case when date >= on_till_since then coalesce(sold, 0) end as till_sold,
      unpriced, last_sale_minute,
      lines.quantity as on_sheet, made, coalesce(extra_made, 0) as extra_made, sold_out_at, discarded, kept
    from seen join days on date >= since
    left join sales using (date, product_id)
    left join records using (date, product_id)
    left join lines using (date, product_id)
    join products on products.id = product_id
    left join lateral (
      select price, cost from past_prices
      where past_prices.product_id = products.id and until >= date order by until limit 1
    ) past on true`.execute(db);
  return rows;
}
