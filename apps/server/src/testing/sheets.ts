import { addDays, type Day } from "@daybake/core/days";
import { sql } from "kysely";
import { storeChanged } from "../features/changes/refresh.ts";
import type { Product } from "../platform/database/tables/menu.ts";
import type { TestDaybake } from "./daybake.ts";

type Daybake = Pick<TestDaybake, "db" | "services" | "runJobs">;

/** A product's walk-in sales as the planner reads them: one figure a day, ending on `lastDay`. */
export async function putHistory(
  { db }: Pick<Daybake, "db">,
  { id, storeId }: Product,
  lastDay: Day,
  sold: number[],
): Promise<void> {
  await sql`
    insert into product_days (store_id, product_id, date, sold)
    select ${storeId}, ${id}, ${addDays(lastDay, -sold.length)}::date + day::int, sold
    from unnest(${sold}::real[]) with ordinality as days (sold, day)`.execute(db);
}

/** An order of one product for one day. */
export async function putOrder(
  { db }: Pick<Daybake, "db">,
  { id: productId, storeId }: Product,
  { date, quantity, customer = "Hotel" }: { date: Day; quantity: number; customer?: string },
): Promise<void> {
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  const { id: orderId } = await db
    .insertInto("orders")
    .values({ storeId, customer, firstDate: date, lastDate: date, weekdays, throughTill: false })
    .returning("id")
    .executeTakeFirstOrThrow();
  await db.insertInto("orderLines").values({ orderId, productId, quantity }).execute();
}

export async function putHint(
  { db }: Pick<Daybake, "db">,
  storeId: string,
  date: Day,
  slot = 1,
): Promise<void> {
  await db
    .insertInto("demandHints")
    .values({ storeId, date, slot, direction: "busier", size: "large" })
    .execute();
}

/** Lets the sheets follow rows that a test wrote directly, as they would after a route's write. */
export async function followChanges(daybake: Daybake, storeId: string): Promise<void> {
  await storeChanged(daybake.services, storeId);
  await daybake.runJobs();
}

/** Every line of a sheet as `GET` gives it, in order. */
export function linesOf<Line>(sheet: { sections: { lines: Line[] }[] }): Line[] {
  return sheet.sections.flatMap((section) => section.lines);
}
