import { eachDay } from "@daybake/core/days";
import { timeFromMinutes } from "@daybake/core/times";
import type { Database } from "../platform/database/connection.ts";

/** A store's live sales by day and item, as `date item: quantity for revenue`, in cents. */
export async function salesIn(db: Database, store: { id: string }): Promise<string[]> {
  const sums = await db
    .selectFrom("dailySales")
    .innerJoin("tillItems", "tillItems.id", "dailySales.tillItemId")
    .select(["date", "name", "quantity", "revenue"])
    .where("dailySales.storeId", "=", store.id)
    .execute();
  return sums
    .map(({ date, name, quantity, revenue }) => {
      return `${date} ${name}: ${quantity}${revenue === null ? "" : ` for ${revenue}`}`;
    })
    .toSorted();
}

/** An export of some 36,000 lines. */
export function yearOfSales(): string {
  const rows = eachDay({ from: "2026-03-10", to: "2027-03-09" }).flatMap((date) => {
    return Array.from({ length: 100 }, (_, sale) => {
      return `${date},${timeFromMinutes(420 + 6 * sale)},Bun ${sale % 5},1,1.50`;
    });
  });
  return ["Date,Time,Item,Quantity,Unit price", ...rows].join("\n");
}
