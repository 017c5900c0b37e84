import type { Day, DayRange } from "@daybake/core/days";
import { sql } from "kysely";
import type { Services } from "../../platform/services.ts";
import { walkInSales } from "../sales/walk-in-sales.ts";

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
    select date, product_id, reported.last_sale_minute, coalesce(sold, 0) as sold
    from (
      select date, max(last_sale_minute) as last_sale_minute from daily_sales
      where store_id = ${storeId} and date between ${from} and ${to} group by date
    ) reported cross join (
      select distinct product_id from till_items
      where store_id = ${storeId} and product_id is not null
    ) on_till
    left join (${walkInSales(storeId, { from, to })}) sales using (date, product_id)`.execute(db);
  return rows;
}
