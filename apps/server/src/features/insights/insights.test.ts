import { expect, test } from "vitest";
import { putSheet } from "../../testing/kitchen.ts";
import { setup } from "../../testing/setup.ts";
import { asOwner, daysOf, storeThatSold } from "../../testing/trade.ts";
import { storeChanged } from "../changes/refresh.ts";
import { importSales } from "../sales/import-sales.ts";

const YESTERDAY = "2027-03-09";

async function insights(units, discarded) {
  const daybake = await setup();
  const store = await storeThatSold(daybake, units, discarded);
  const read = async (path) =>
    (await daybake.request("GET", `/stores/${store.id}${path}`, store.owner.token)).body;
  const record = async (values) => {
    await daybake.db
      .insertInto("kitchenDays")
      .values({ storeId: store.id, date: YESTERDAY, productId: store.bun.id, ...values })
      .execute();
    await storeChanged(daybake.services, store.id, YESTERDAY);
  };
  return {
    daybake,
    store,
    read,
    record,
    sevenDays: async () => (await read("/insights")).sevenDays,
  };
}

test("counted waste is valued at its price, and money lost at its cost", async () => {
  const { sevenDays, read } = await insights(daysOf(14, 1000), 70);
  expect(await sevenDays()).toMatchObject({
    sales: 700_000,
    wastePercent: 7,
    moneyLost: 7 * 70 * 30,
    estimated: false,
  });
  expect((await read("/weeks/2027-03-01")).items).toMatchObject([{ name: "Bun", discarded: 490 }]);
});

test("waste is unknown without a sheet or a count, and an estimate from a sheet alone", async () => {
  const { daybake, store, sevenDays } = await insights(daysOf(7, 30));
  expect((await sevenDays()).wastePercent).toBeNull();
  await putSheet(daybake, { storeId: store.id, date: YESTERDAY }, [store.bun]);
  await storeChanged(daybake.services, store.id, YESTERDAY);
  expect(await sevenDays()).toMatchObject({ wastePercent: 20, estimated: true });
});

test("a count stands in for the till until its sales arrive", async () => {
  const { daybake, store, record, sevenDays } = await insights([10, null]);
  await record({ made: 50, discarded: 8, kept: 0 });
  expect((await sevenDays()).sales).toBe(1000 + 4200);
  const late = { date: YESTERDAY, seconds: null, item: "Bun", quantity: 40, revenue: 40 };
  await importSales(daybake.services, store, [late], { name: "late.csv", source: "file" });
  expect((await sevenDays()).sales).toBe(1000 + 4000);
});

test("a sell-out halfway through the day is listed, and misses about as much as it sold", async () => {
  const { daybake, store, record, sevenDays } = await insights([50]);
  await daybake.db
    .insertInto("openingHours")
    .values({ storeId: store.id, weekday: 2, opensAt: "08:00", closesAt: "16:00" })
    .execute();
  await record({ soldOutAt: new Date(`${YESTERDAY}T11:00:00Z`) });
  expect(await sevenDays()).toMatchObject({
    soldOut: [{ item: "Bun", at: "12:00" }],
    missedSales: 5000,
  });
});

test("the exports hold the figures in major units, and a formula stays text", async () => {
  const daybake = await setup();
  const store = await storeThatSold(daybake, [100], 7);
  const { call } = asOwner(daybake, store);
  await call("PUT", `/products/${store.bun.id}`, { name: "=1+1", section: "@Bread" });
  const rowOf = async (rows) => (await call("GET", `/insights/${rows}`)).body.split("\r\n")[1];
  expect(await rowOf("days")).toBe("2027-03-09,100,7,7,2.1,0,2.1,no,");
  expect(await rowOf("items")).toBe(`2027-03-09,"'=1+1","'@Bread",,100,7,0,,7,2.1,0,2.1`);
});
