import type { DayRange } from "@daybake/core/days";
import { type RawBuilder, sql } from "kysely";
import { ordersRungUp } from "../sheets/planning/orders.ts";

/**
 * The query `(date, product_id, sold, unpriced, last_sale_minute)`, for each product and day with
 * sales. `sold` leaves out the orders that were rung up. `unpriced` are units without a revenue.
 */
export function walkInSales(storeId: string, range: DayRange): RawBuilder<unknown> {
  return sql`
    select date, product_id, greatest(rung_up - coalesce(ordered.units, 0), 0) as sold,
      unpriced, last_sale_minute
    from (
      select date, product_id, sum(quantity * multiplier) as rung_up,
        sum(quantity * multiplier) filter (where revenue is null) as unpriced,
        max(last_sale_minute) as last_sale_minute
      from daily_sales join till_items on till_items.id = till_item_id
      where daily_sales.store_id = ${storeId} and date between ${range.from} and ${range.to}
      group by date, product_id
    ) sales left join (${ordersRungUp(storeId, range)}) ordered using (date, product_id)`;
}
