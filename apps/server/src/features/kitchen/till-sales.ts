import type { Day, DayRange } from "@daybake/core/days";
import { sql } from "kysely";
import type { Services } from "../../platform/services.ts";
import { ordersRungUp } from "../sheets/planning/orders.ts";

export interface TillSales {
  date: Day;
  productId: string;
  /** Walk-in units: orders that were rung up are not the shelf's. */
  sold: number;
  /** The day's last sale of anything, from its midnight. */
  lastSaleMinute: number | null;
}

/** For each day that the till has reported, a row for every product that the till knows. */
export async function tillSales(
  { db }: Services,
  storeId: string,
  { from, to }: DayRange,
): Promise<TillSales[]> {
  const { rows } = await sql<TillSales>`
    with sales as (
      select * from daily_sales where store_id = ${storeId} and date between ${from} and ${to}
    ), reported as (
      select date, max(last_sale_minute) as last_sale_minute from sales group by date
    ), ordered as (${ordersRungUp(storeId, { from, to })})
    select reported.date, items.product_id, reported.last_sale_minute,
      greatest(
        coalesce(sum(sales.quantity * multiplier), 0) - coalesce(max(ordered.units), 0), 0
      )::float8 as sold
    from reported cross join till_items items
    left join sales on sales.date = reported.date and sales.till_item_id = items.id
    left join ordered on ordered.date = reported.date and ordered.product_id = items.product_id
    where items.store_id = ${storeId} and items.product_id is not null
    group by reported.date, items.product_id, reported.last_sale_minute`.execute(db);
  return rows;
}
