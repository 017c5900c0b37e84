// The bakery that the tablet's tests share.
import { expect } from "@playwright/test";
import { putSheet } from "../apps/server/src/testing/kitchen.ts";

export const TODAY = "2027-03-10";
export const TOMORROW = "2027-03-11";

export async function bakery(daybake) {
  const { make, clock } = daybake;
  const store = await make.store({ name: "Corner Bakery" });
  const menu = [
    { name: "Croissant", batchSize: 12, batchName: "tray" },
    { name: "Pain au chocolat with toasted almonds", batchSize: 10, batchName: "tray" },
    { name: "Baguette", section: "Bread" },
    { name: "Sourdough", section: "Bread", shelfLifeDays: 2, batchSize: 6 },
  ];
  const products = [];
  for (const [position, values] of menu.entries()) {
    products.push(await make.product(store, { position, ...values }));
  }
  const [croissant, pain, baguette, sourdough] = products;
  await putSheet(daybake, { storeId: store.id, date: TODAY }, [
    croissant,
    [pain, { quantity: 20, changedAt: clock.now() }],
    [baguette, { quantity: 180 }],
    [baguette, { quantity: 15, kind: "order" }],
    [sourdough, { quantity: 18 }],
  ]);
  await putSheet(daybake, { storeId: store.id, date: TOMORROW, status: "pending" }, [
    [croissant, { quantity: 48 }],
  ]);
  return { store, croissant, baguette, sourdough };
}

export const soldOut = (page, name) => page.getByRole("switch", { name: `Sold out: ${name}` });
export const allSent = (page) => expect(page.getByText("All changes sent").last()).toBeVisible();

export function recordOf({ db }, product, date = TODAY) {
  return db
    .selectFrom("kitchenDays")
    .selectAll()
    .where((eb) => eb.and({ productId: product.id, date }))
    .executeTakeFirst();
}
