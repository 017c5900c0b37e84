import type { Day, DayRange } from "@daybake/core/days";
import { type RawBuilder, sql } from "kysely";
import { daySeries } from "../../../platform/database/day-series.ts";
import type { Services } from "../../../platform/services.ts";

export interface OrderDue {
  date: Day;
  orderId: string;
  productId: string;
  customer: string;
  quantity: number;
}

/** A row for each line of an order and each day of `range` on which it is due. */
function linesDue(storeId: string, range: DayRange): RawBuilder<unknown> {
  return sql`
    select date, order_id, customer, through_till, product_id, quantity
    from (${daySeries(range)}) days, orders join order_lines on order_id = orders.id
    where store_id = ${storeId}
      and date between first_date and coalesce(last_date, date)
      and extract(dow from date) = any(weekdays)`;
}

/** What each customer has ordered of each product, day by day. */
export async function ordersDue(
  { db }: Services,
  storeId: string,
  range: DayRange,
): Promise<OrderDue[]> {
  const { rows } = await sql<OrderDue>`
    select date, order_id, product_id, customer, quantity from (${linesDue(storeId, range)}) due
    order by customer, order_id, product_id`.execute(db);
  return rows;
}

/** The query `(date, product_id, units)`: the part of the till's sales that was orders. */
export function ordersRungUp(storeId: string, range: DayRange): RawBuilder<unknown> {
  return sql`
    select date, product_id, sum(quantity) as units from (${linesDue(storeId, range)}) due
    where through_till group by date, product_id`;
}
