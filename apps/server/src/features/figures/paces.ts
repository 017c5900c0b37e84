import { addDays, type Day } from "@daybake/core/days";
import { type Pace, paceOf } from "@daybake/planner";
import { sql } from "kysely";
import type { Services } from "../../platform/services.ts";

const PACE_DAYS = 56;

/** Each is null where no sale carries a time. */
export interface Paces {
  ofStore: Pace | null;
  /** A product that sells little borrows the store's. */
  ofProduct(this: void, productId: string): Pace | null;
}

interface HourSales {
  productId: string | null;
  hour: number;
  units: number;
}

function inQuarters(hours: HourSales[]) {
  return hours.flatMap(({ hour, units }) =>
    [0, 15, 30, 45].map((minute) => ({ minute: hour * 60 + minute, units: units / 4 })),
  );
}

/** How trade built up through the day, in the weeks up to `last`. */
export async function readPaces({ db }: Services, storeId: string, last: Day): Promise<Paces> {
  const { rows } = await sql<HourSales>`
    select product_id, hour, sum(units * multiplier) as units
    from (
      select product_id, multiplier, unnest(by_hour) as units, generate_subscripts(by_hour, 1) - 1 as hour
      from daily_sales join till_items on till_items.id = till_item_id
      where daily_sales.store_id = ${storeId} and till_items.store_id = ${storeId}
        and date between ${addDays(last, 1 - PACE_DAYS)} and ${last}
    ) hours
    where units > 0 group by product_id, hour`.execute(db);
  const ofStore = paceOf(inQuarters(rows));
  const own = new Map(
    Array.from(
      Map.groupBy(rows, (row) => row.productId),
      ([id, hours]) => [id, paceOf(inQuarters(hours), ofStore)],
    ),
  );
  return { ofStore, ofProduct: (productId) => own.get(productId) ?? ofStore };
}
