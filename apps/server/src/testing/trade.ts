import { addDays, type Day } from "@daybake/core/days";
import { importSales } from "../features/sales/import-sales.ts";
import { todayAt } from "../platform/clock.ts";
import type { TestDaybake } from "./daybake.ts";
import type { TestStore } from "./rows.ts";
import { linesOf } from "./sheets.ts";

/**
 * A store that sold `units` buns at 1.00 on the days up to yesterday, oldest first, through a real
 * import. Null is a day with no sales. With `discarded`, the crew counted that many each day.
 */
export async function storeThatSold(
  { make, db, services, clock }: TestDaybake,
  units: (number | null)[],
  discarded?: number,
) {
  const store = await make.store();
  const storeId = store.id;
  const bun = await make.product(store, { name: "Bun", price: 100, cost: 30 });
  await db.insertInto("tillItems").values({ storeId, name: "Bun", productId: bun.id }).execute();
  const lines = units.flatMap((quantity, index) => {
    const date = addDays(todayAt(store, clock), index - units.length);
    return quantity === null
      ? []
      : { date, seconds: null, item: "Bun", quantity, revenue: quantity };
  });
  if (discarded !== undefined) {
    const counts = lines.map(({ date }) => ({
      storeId,
      date,
      productId: bun.id,
      discarded,
      kept: 0,
    }));
    await db.insertInto("kitchenDays").values(counts).execute();
  }
  await importSales(services, store, lines, { name: "sales.csv", source: "file" });
  return { ...store, bun };
}

export function daysOf(count: number, units: number): number[] {
  return Array.from({ length: count }, () => units);
}

/** A store's owner at the API: `call("GET", "/menu")`, and what a day's sheet says to make. */
export function asOwner({ request }: TestDaybake, store: TestStore) {
  const call = (method: string, path: string, body?: unknown) =>
    request(method, `/stores/${store.id}${path}`, store.owner.token, body);

  /** By name, with "ordered" after it for an order's line. */
  async function sheet(date: Day): Promise<Record<string, number>> {
    const lines = linesOf<{ name: string; kind: string; quantity: number }>(
      (await call("GET", `/sheets/${date}`)).body,
    );
    return Object.fromEntries(
      lines.map(({ name, kind, quantity }) => [
        kind === "order" ? `${name} ordered` : name,
        quantity,
      ]),
    );
  }
  return { call, sheet };
}
