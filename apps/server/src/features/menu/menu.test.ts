import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { eachDay } from "@daybake/core/days";
import { expect, test } from "vitest";
import { putSheet } from "../../testing/kitchen.ts";
import { ALL_HISTORY, storeChanged } from "../changes/refresh.ts";
import { importSales } from "../sales/import-sales.ts";
import { setup } from "../../testing/setup.ts";
import { asOwner, daysOf, storeThatSold } from "../../testing/trade.ts";

async function menu(units) {
  const daybake = await setup();
  const store = await storeThatSold(daybake, daysOf(14, units), 10);
  const importing = async (text) => {
    await writeFile(join(daybake.folder, "menu.csv"), text);
    return daybake.cli("menu", "import", "menu.csv", "--store", store.id);
  };
  return { ...daybake, ...asOwner(daybake, store), daybake, store, importing };
}

test.for([
  { units: 3, quantity: 24 },
  { units: 35, quantity: 36 },
])("with batch 12 and minimum 24, sales of $units give $quantity", async ({ units, quantity }) => {
  const { importing, cli, store } = await menu(units);
  await importing("Name;Batch;Minimum;Price\nBUN;12;24;1,20\n");
  const { out } = await cli("sheet", "--store", store.id, "--date", "2027-03-10", "--json");
  expect(JSON.parse(out).items).toMatchObject([{ name: "BUN", quantity }]);
});

test("a new price or cost leaves past figures as they were", async () => {
  const { importing, request, store } = await menu(100);
  const insights = async () =>
    (await request("GET", `/stores/${store.id}/insights`, store.owner.token)).body;
  const before = await insights();
  expect((await importing("name,price,cost\nBun,5,2\nLoaf,4,\n")).out).toBe(
    "1 added, 1 changed.\n",
  );
  expect(await insights()).toEqual(before);
});

test("a bad row is named by its line, and nothing is saved", async () => {
  const { importing, db } = await menu(1);
  expect((await importing("name,batch\nLoaf,4\nRoll,a dozen\n")).err).toMatch(
    /Line 3: "a dozen" under batch/,
  );
  expect(await db.selectFrom("products").select("name").execute()).toEqual([{ name: "Bun" }]);
});

test("a totals row or a rule under a menu is not a product", async () => {
  const { importing } = await menu(1);
  const { out } = await importing("name,price\nTotally nuts,4\n---\nTotal,4\n");
  expect(out).toBe("1 added, 0 changed.\n");
});

const TOMORROW = "2027-03-11";
const text = (string) => new TextEncoder().encode(string);

test("a cost that was unknown reaches back once, and a later change does not", async () => {
  const { call, db, clock, store } = await menu(100);
  await db.updateTable("products").set({ cost: null }).execute();
  const setCost = (cost) => call("PATCH", "/menu", { products: [{ id: store.bun.id, cost }] });
  const firstDay = async () => (await call("GET", "/weeks/2027-03-01")).body.days[0].leftoverCost;
  expect(await firstDay()).toBe(10 * 30);
  await setCost(40);
  expect(await firstDay()).toBe(10 * 40);

  clock.set("2027-03-12T08:00:00Z");
  await setCost(70);
  const [item] = (await call("GET", "/till-items")).body.items;
  await call("PUT", `/till-items/${item.id}`, { productId: store.bun.id, multiplier: 2 });
  expect(await firstDay()).toBe(10 * 40);
});

test("a new product starts from a typed quantity or from another product", async () => {
  const { call, sheet, store } = await menu(100);
  await call("POST", "/products", { name: "Tart", section: "Cakes", startingQuantity: 20 });
  await call("POST", "/products", { name: "Roll", section: "cakes", sellsLikeId: store.bun.id });
  const { Bun, Tart, Roll } = await sheet(TOMORROW);
  expect(Math.abs(Tart - 20)).toBeLessThanOrEqual(3);
  expect(Math.abs(Roll - Bun)).toBeLessThanOrEqual(10);
  const { products } = (await call("GET", "/menu")).body;
  expect(products.map(({ section }) => section)).toEqual(["Viennoiserie", "Cakes", "Cakes"]);
});

test.for([{ weekdays: [1] }, { seasonFrom: "11-15", seasonTo: "01-06" }, { retired: true }])(
  "%j takes a product off Thursday's sheet",
  async (values) => {
    const { call, sheet, store } = await menu(100);
    await call("PUT", `/products/${store.bun.id}`, { name: "Bun", section: "Bread", ...values });
    expect(await sheet(TOMORROW)).toEqual({});
  },
);

test("a taken name, half a season and another store's product are refused", async () => {
  const { call, make, store } = await menu(1);
  const foreign = await make.product(await make.store());
  const add = async (values) =>
    (await call("POST", "/products", { name: "Tart", section: "Cakes", ...values })).body;
  expect(await add({ name: " BUN " })).toMatchObject({ code: "conflict", field: "name" });
  expect(await add({ seasonFrom: "03-01" })).toMatchObject({ field: "seasonTo" });
  expect(await add({ sellsLikeId: foreign.id })).toMatchObject({ field: "sellsLikeId" });
  const products = [store.bun, foreign].map(({ id }) => ({ id, price: 1 }));
  expect((await call("PATCH", "/menu", { products })).status).toBe(404);
  expect((await call("GET", "/menu")).body.products).toMatchObject([{ price: 100 }]);
});

test("a new till item is pointed out, and counts as six of a product once it is matched", async () => {
  const { call, sheet, services, store, db } = await menu(100);
  await call("POST", "/menu/confirm");
  const sold = (item, quantity) => ({
    date: "2027-03-09",
    seconds: null,
    item,
    quantity,
    revenue: quantity,
  });
  await importSales(services, store, [sold("Bun", 100), sold("Bun six-pack", 2)], {
    name: "more.csv",
    source: "file",
  });
  expect((await call("GET", "/checklist")).body.newTillItems).toBe(1);

  const pack = (await call("GET", "/till-items")).body.items.find(({ isNew }) => isNew);
  await call("PUT", `/till-items/${pack.id}`, { productId: store.bun.id, multiplier: 6 });
  expect(Object.keys(await sheet(TOMORROW))).toEqual(["Bun"]);
  const days = db.selectFrom("productDays").select("sold").where("date", "=", "2027-03-09");
  expect(await days.execute()).toEqual([{ sold: 112 }]);
  expect((await call("GET", "/checklist")).body.newTillItems).toBe(0);
});

test("what is not made here leaves the sheet, stays in sales, and can come back", async () => {
  const { call, sheet } = await menu(100);
  const before = await sheet(TOMORROW);
  const [{ id }] = (await call("GET", "/till-items")).body.items;
  await call("PUT", `/till-items/${id}`, { productId: null, multiplier: 1 });
  expect(await sheet(TOMORROW)).toEqual({});
  expect((await call("GET", "/insights")).body.sevenDays.sales).toBe(7 * 100 * 100);
  await call("POST", `/till-items/${id}/product`);
  expect(await sheet(TOMORROW)).toEqual(before);
});

test("a renamed product keeps its history, and the sheet follows the menu's order", async () => {
  const { call, sheet, store } = await menu(100);
  const { Bun } = await sheet(TOMORROW);
  const tart = (await call("POST", "/products", { name: "Tart", section: "Cakes" })).body;
  await call("PUT", `/products/${store.bun.id}`, { name: "Iced bun", section: "Viennoiserie" });
  await call("PUT", "/menu/order", { productIds: [tart.id] });
  const after = await sheet(TOMORROW);
  expect(Object.keys(after)).toEqual(["Tart", "Iced bun"]);
  expect(after["Iced bun"]).toBe(Bun);
});

test.for(["EUR", "JPY", "KWD"])(
  "an export in %s keeps a formula as text, and reads back the same",
  async (currency) => {
    const { daybake, make, cli } = await menu(1);
    const [from, to] = [await make.store({ currency }), await make.store({ currency })];
    await make.product(from, { name: "=1+1", price: 1255, cost: 1005, batchSize: 12 });
    await make.product(from, { name: 'Pâté "maison", 🥐', section: "-20%", price: null });
    const { out } = await cli("menu", "export", "--store", from.id);
    expect(out).toContain(`"'=1+1"`);

    const { call } = asOwner(daybake, to);
    expect((await call("POST", "/menu/file", text(out))).body).toEqual({ added: 2, changed: 0 });
    expect((await call("GET", "/menu/file")).body).toBe(out);
    expect((await call("POST", "/menu/file", text(out))).body).toEqual({ added: 0, changed: 0 });
    expect((await call("GET", "/menu")).body.unplanned).toHaveLength(2);
  },
);

test("an owner copies a menu from her other store, and from nobody else's", async () => {
  const { daybake, make, store, runJobs } = await menu(100);
  await runJobs();
  const kiosk = await make.store();
  const copying = { fromStoreId: store.id };
  expect((await asOwner(daybake, kiosk).call("POST", "/menu/copy", copying)).status).toBe(400);

  const owner = await make.member(kiosk, "owner", { email: store.owner.email });
  const { call } = asOwner(daybake, { ...kiosk, owner });
  await call("POST", "/menu/copy", copying);
  expect((await call("GET", "/menu")).body.products).toMatchObject([
    { name: "Bun", price: 100, cost: 30, startingQuantity: 100 },
  ]);
});

test.for([
  ["TND", "1,250", 1250],
  ["KWD", "1.250", 1250],
  ["JPY", "1,200", 1200],
  ["CLP", "1.200", 1200],
])("in %s, a price of %s is %i of its smallest unit", async ([currency, price, units]) => {
  const { daybake, make, db } = await menu(1);
  const store = await make.store({ currency });
  await asOwner(daybake, store).call("POST", "/menu/file", text(`name;price\nLoaf;${price}`));
  const saved = db.selectFrom("products").select("price").where("storeId", "=", store.id);
  expect(await saved.execute()).toEqual([{ price: units }]);
});

test("a product that the till does not know is planned from its counts, and keeps them later", async () => {
  const { daybake, make, db, store, sheet } = await menu(100);
  const quiche = await make.product(store, { name: "Quiche", startingQuantity: 20 });
  const counts = eachDay({ from: "2027-02-28", to: "2027-03-09" }).map((date) => {
    return { storeId: store.id, date, productId: quiche.id, made: 20, discarded: 2, kept: 0 };
  });
  await db.insertInto("kitchenDays").values(counts).execute();
  await storeChanged(daybake.services, store.id, ALL_HISTORY);
  expect(Math.abs((await sheet("2027-03-11")).Quiche - 18)).toBeLessThanOrEqual(2);
  const sold = db.selectFrom("productDays").select("sold").where("productId", "=", quiche.id);
  expect(await sold.distinct().execute()).toEqual([{ sold: 18 }]);

  const line = { date: "2027-03-09", seconds: null, item: "Quiche", quantity: 18, revenue: null };
  await importSales(daybake.services, store, [line], { name: "", source: "file" });
  await storeChanged(daybake.services, store.id, ALL_HISTORY);
  await daybake.runJobs();
  expect(await sold.distinct().execute()).toEqual([{ sold: 18 }]);
});

test("a new shelf life corrects estimated waste at once", async () => {
  const daybake = await setup();
  const store = await storeThatSold(daybake, daysOf(14, 30));
  await putSheet(daybake, { storeId: store.id, date: "2027-03-09" }, [store.bun]);
  const { call } = asOwner(daybake, store);
  const waste = async () => (await call("GET", "/insights")).body.sevenDays.wastePercent;
  expect(await waste()).toBe(20);
  await call("PATCH", "/menu", { products: [{ id: store.bun.id, shelfLifeDays: 2 }] });
  expect(await waste()).toBe(0);
});
