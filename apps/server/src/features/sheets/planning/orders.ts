import type { Day, DayRange } from "@daybake/core/days";
import { sql } from "kysely";
import type { Services } from "../../../platform/services.ts";

export interface OrderDue {
  date: Day;
  productId: string;
  customer: string;
  quantity: number;
}

/** What each customer has ordered of each product, day by day. */
export async function ordersDue(
  { db }: Services,
  storeId: string,
  { from, to }: DayRange,
): Promise<OrderDue[]> {
  const { rows } = await sql<OrderDue>`
    select date, product_id, customer, quantity
    from (
      select ${from}::date + n as date from generate_series(0, ${to}::date - ${from}::date) n
    ) days, orders join order_lines on order_id = orders.id
    where store_id = ${storeId}
      and date between first_date and coalesce(last_date, date)
      and extract(dow from date) = any(weekdays)
    order by customer, orders.id`.execute(db);
  return rows;
}
