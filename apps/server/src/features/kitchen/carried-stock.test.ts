import { expect, test } from "vitest";
import { setup } from "../../testing/setup.ts";
import { carriedInto } from "./carried-stock.ts";

test("what was kept is carried over closed days, until a day of trade or its shelf life ends", async () => {
  const { services, db, make } = await setup();
  const store = await make.store();
  const storeId = store.id;
  const cookie = await make.product(store, { name: "Cookie", shelfLifeDays: 5 });
  const loaf = await make.product(store, { name: "Loaf", shelfLifeDays: 2 });
  const count = { storeId, date: "2027-03-06", made: 20, discarded: 1 };
  await db
    .insertInto("kitchenDays")
    .values([
      { ...count, productId: cookie.id, kept: 7 },
      { ...count, productId: loaf.id, kept: 3 },
    ])
    .execute();
  const into = async (day) => Object.fromEntries(await carriedInto(services, storeId, day));

  expect(await into("2027-03-06")).toEqual({});
  expect(await into("2027-03-07")).toEqual({ [cookie.id]: 7, [loaf.id]: 3 });
  expect(await into("2027-03-09")).toEqual({ [cookie.id]: 7 });
  expect(await into("2027-03-11")).toEqual({});

  await db
    .insertInto("dailySales")
    .values({ storeId, date: "2027-03-08", tillItemId: 1, quantity: 9 })
    .execute();
  expect(await into("2027-03-08")).toEqual({ [cookie.id]: 7 });
  expect(await into("2027-03-09")).toEqual({});
});
