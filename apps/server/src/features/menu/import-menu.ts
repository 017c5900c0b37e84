import { addDays } from "@daybake/core/days";
import { fromMajorUnits } from "@daybake/core/money";
import { itemKey } from "@daybake/tills";
import { todayAt } from "../../platform/clock.ts";
import type { Product } from "../../platform/database/tables/menu.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { ALL_HISTORY, storeChanged } from "../changes/refresh.ts";
import type { MenuRow } from "./read-menu-file.ts";

/** Each row changes the product of its name, or adds one. */
export function importMenu(
  outer: Services,
  store: Store,
  rows: MenuRow[],
): Promise<{ added: number; changed: number }> {
  return atomically(outer, async (services) => {
    const { db, clock } = services;
    const storeId = store.id;
    const menu = await db
      .selectFrom("products")
      .selectAll()
      .where("storeId", "=", storeId)
      .execute();
    const products = new Map(menu.map((product) => [itemKey(product.name), product]));
    const unmatched = await db
      .selectFrom("tillItems")
      .select(["id", "name"])
      .where("storeId", "=", storeId)
      .where("productId", "is", null)
      .execute();
    const tillItems = new Map(unmatched.map(({ id, name }) => [itemKey(name), id]));
    const money = (amount?: number): number | undefined =>
      amount === undefined ? undefined : fromMajorUnits(amount, store.currency);

    let added = 0;
    for (const row of rows) {
      const values = { ...row, price: money(row.price), cost: money(row.cost) };
      const known = products.get(itemKey(row.name));
      if (known) {
        await keepPastPrice(services, store, known);
        await db.updateTable("products").set(values).where("id", "=", known.id).execute();
        continue;
      }
      const { id: productId } = await db
        .insertInto("products")
        .values({
          section: "Other",
          ...values,
          storeId,
          position: menu.length + added++,
          createdAt: clock.now(),
        })
        .returning("id")
        .executeTakeFirstOrThrow();
      const tillItemId = tillItems.get(itemKey(row.name));
      if (tillItemId)
        await db
          .updateTable("tillItems")
          .set({ productId, reviewed: true, dormant: false })
          .where("id", "=", tillItemId)
          .execute();
    }
    await storeChanged(services, storeId, ALL_HISTORY);
    return { added, changed: rows.length - added };
  });
}

/** Past days keep what held until yesterday. One that was unknown takes the new value. */
async function keepPastPrice(
  { db, clock }: Services,
  store: Store,
  { id, price, cost }: Product,
): Promise<void> {
  await db
    .insertInto("pastPrices")
    .values({ productId: id, until: addDays(todayAt(store, clock), -1), price, cost })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
