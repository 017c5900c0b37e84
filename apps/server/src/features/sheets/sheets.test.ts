import { addDays } from "@daybake/core/days";
import { expect, test } from "vitest";
import { kitchenEvent } from "../../testing/kitchen.ts";
import { setup } from "../../testing/setup.ts";
import { followChanges, linesOf, putHint, putHistory, putOrder } from "../../testing/sheets.ts";

const YESTERDAY = "2027-03-09";
const TODAY = "2027-03-10";
const TOMORROW = "2027-03-11";

/** A store that sells 100 croissants and 40 loaves a day, and had a sheet yesterday too. */
async function setupBakery({ firstSheet = false } = {}) {
  const daybake = await setup({ now: `${firstSheet ? TODAY : YESTERDAY}T08:00:00Z` });
  const { make, request, clock, tick } = daybake;
  const store = await make.store();
  const croissant = await make.product(store, { batchSize: 12, batchName: "tray" });
  const loaf = await make.product(store, {
    name: "Loaf",
    section: "Bread",
    position: 1,
    shelfLifeDays: 2,
  });
  await putHistory(daybake, croissant, YESTERDAY, Array(56).fill(100));
  await putHistory(daybake, loaf, YESTERDAY, Array(56).fill(40));
  await tick();
  clock.set(`${TODAY}T08:00:00Z`);
  await tick();

  const tablet = await make.tablet(store);
  const call = (method, path, body?, headers?) => {
    return request(method, `/stores/${store.id}${path}`, store.owner.token, body, headers);
  };
  const read = async (path) => (await call("GET", path)).body;
  return {
    ...daybake,
    daybake,
    store,
    storeId: store.id,
    croissant,
    loaf,
    call,
    read,
    follow: () => followChanges(daybake, store.id),
    lines: async (date = TODAY) => linesOf(await read(`/sheets/${date}`)),
    setQuantity: (date, product, quantity) =>
      call("PUT", `/sheets/${date}/lines/${product.id}`, { quantity }),
    record: async (event) => {
      const events = [kitchenEvent(daybake, event)];
      expect((await request("POST", "/kitchen/events", tablet.token, { events })).status).toBe(200);
    },
  };
}

const check = ({ id }) => ({ type: "check", productId: id, kind: "walk_in", on: true });

test("Today gives hours, progress and sections, and 304 until something changes", async () => {
  const { db, storeId, croissant, call, record } = await setupBakery();
  await db
    .insertInto("openingHours")
    .values({ storeId, weekday: 3, opensAt: "07:00", closesAt: "19:00" })
    .execute();
  const { body, headers } = await call("GET", "/today");
  expect(body).toMatchObject({
    status: "ready",
    readyAt: "09:00",
    hours: { opensAt: "07:00", closesAt: "19:00" },
    progress: { done: 0, total: 2 },
    sections: [
      { name: "Viennoiserie", lines: [{ name: "Croissant", quantity: 96, batchName: "tray" }] },
      { name: "Bread", lines: [{ name: "Loaf", checked: false }] },
    ],
  });
  const again = () => call("GET", "/today", undefined, { "If-None-Match": headers.get("ETag") });
  expect(await again()).toMatchObject({ status: 304, body: "" });
  await record(check(croissant));
  expect(await again()).toMatchObject({ status: 200, body: { progress: { done: 1, total: 2 } } });
});

test("a closure wins over a ready sheet, which is back as it was when the closure goes", async () => {
  const { db, storeId, read, follow } = await setupBakery();
  const before = await read("/today");
  await db.insertInto("closures").values({ storeId, date: TODAY, kind: "full" }).execute();
  await follow();
  expect(await read("/today")).toMatchObject({ status: "closed", sections: [], update: [] });
  await db.deleteFrom("closures").execute();
  await follow();
  expect(await read("/today")).toEqual(before);
});

test("a same-day hint offers an update, which keeps check-offs and marks what changed", async () => {
  const { daybake, storeId, croissant, loaf, call, read, lines, follow, record, setQuantity } =
    await setupBakery();
  await record(check(croissant));
  await setQuantity(TODAY, loaf, 33);
  await putHint(daybake, storeId, TODAY);
  await putOrder(daybake, loaf, { date: TODAY, quantity: 10 });
  await follow();
  expect((await lines()).map((line) => line.quantity)).toEqual([96, 33]);
  expect((await read("/today")).update).toMatchObject([
    { name: "Croissant", from: 96, to: 132 },
    { name: "Loaf", kind: "order", from: 0, to: 10 },
  ]);

  await call("POST", "/today/update");
  await follow();
  expect(await lines()).toMatchObject([
    { quantity: 132, changed: true, checked: true },
    { quantity: 33, edited: true },
    { kind: "order", quantity: 10, changed: true },
  ]);
  expect((await read("/today")).update).toEqual([]);
});

test("a declined update stays declined until the next change", async () => {
  const { daybake, storeId, call, read, follow } = await setupBakery();
  await putHint(daybake, storeId, TODAY);
  await follow();
  await call("DELETE", "/today/update");
  await putHint(daybake, storeId, TOMORROW);
  await follow();
  expect((await read("/today")).update).toEqual([]);
  await putHint(daybake, storeId, TODAY, 2);
  await follow();
  expect((await read("/today")).update).toHaveLength(2);
});

test.each([
  [
    "stays at 0 and marked on a sheet in use",
    false,
    [{ name: "Roll" }, { quantity: 0, changed: true }],
  ],
  ["leaves a store's untouched first sheet clean", true, [{ name: "Roll", changed: false }]],
])("a retired product %s", async (_, firstSheet, expected) => {
  const { db, croissant, loaf, call, read, lines, follow, setQuantity } = await setupBakery({
    firstSheet,
  });
  await setQuantity(TODAY, loaf, 5);
  await db.updateTable("products").set({ retired: true }).where("id", "=", loaf.id).execute();
  await db.updateTable("products").set({ name: "Roll" }).where("id", "=", croissant.id).execute();
  await follow();
  expect((await read("/today")).update).toMatchObject([
    { name: "Roll", formerName: "Croissant" },
    { name: "Loaf", from: 5, to: 0 },
  ]);
  await call("POST", "/today/update");
  expect(await lines()).toMatchObject(expected);
  expect((await read("/today")).progress.total).toBe(1);
});

test("an edit outlives changes, a closure and the night, and can be given back", async () => {
  const { daybake, db, clock, tick, storeId, croissant, read, lines, follow, setQuantity } =
    await setupBakery();
  await setQuantity(TOMORROW, croissant, 60);
  await db.insertInto("closures").values({ storeId, date: TOMORROW, kind: "full" }).execute();
  await follow();
  await db.deleteFrom("closures").execute();
  await putHint(daybake, storeId, TOMORROW);
  clock.set(`${TOMORROW}T02:00:00Z`);
  await tick();
  expect((await lines(TOMORROW))[0]).toMatchObject({ quantity: 60, edited: true, changed: false });
  const { line } = await read(`/sheets/${TOMORROW}/lines/${croissant.id}`);
  expect(line).toMatchObject({ ready: true, plannedQuantity: 132 });

  await setQuantity(TOMORROW, croissant, null);
  expect((await lines(TOMORROW))[0]).toMatchObject({ quantity: 132, edited: false, changed: true });
});

test("a quantity is refused for a past day, a foreign product or a bad number", async () => {
  const { make, loaf, setQuantity } = await setupBakery();
  const foreign = await make.product(await make.store());
  expect((await setQuantity(YESTERDAY, loaf, 1)).status).toBe(409);
  expect((await setQuantity(TODAY, foreign, 1)).status).toBe(404);
  for (const quantity of [-1, 1.5, 100_000, "many", undefined]) {
    expect((await setQuantity(TODAY, loaf, quantity)).body.field).toBe("quantity");
  }
});

test("the days ahead follow closures, part days, events, weekdays and seasons", async () => {
  const { db, storeId, loaf, read, follow } = await setupBakery();
  const quantities = async () => {
    return (await read("/sheets")).days.map((day) => linesOf(day).map((line) => line.quantity));
  };
  const before = await quantities();
  await db
    .insertInto("closures")
    .values([
      { storeId, date: addDays(TODAY, 2), kind: "partial", opensAt: "07:00", closesAt: "12:30" },
      { storeId, date: addDays(TODAY, 4), kind: "full" },
    ])
    .execute();
  const lastYear = { date: "2026-03-17", lastDate: "2026-03-17", yearly: true };
  await db
    .insertInto("localEvents")
    .values({ storeId, ...lastYear, title: "Fair", kind: "event", effect: "busier" })
    .execute();
  const menu = { weekdays: [0, 1, 2, 3, 4, 5], seasonFrom: "11-01", seasonTo: "03-15" };
  await db.updateTable("products").set(menu).where("id", "=", loaf.id).execute();
  await follow();

  const after = await quantities();
  expect(after.map((day) => day.length)).toEqual([2, 2, 1, 0, 2, 1, 1]);
  expect(after[1][0]).toBe(48);
  expect(after[6][0]).toBeGreaterThan(before[6][0]);
});

test("what tonight's count keeps lowers tomorrow's draft, and not today's sheet", async () => {
  const { loaf, read, lines, record } = await setupBakery();
  const [, before] = await lines(TOMORROW);
  await record({ type: "count", productId: loaf.id, discarded: 0, kept: 9 });
  expect((await lines(TOMORROW))[1].quantity).toBe(before.quantity - 9);
  expect((await read("/today")).update).toEqual([]);
});

test("why this number gives steps that add up, the range, orders and recent weekdays", async () => {
  const { daybake, db, storeId, croissant, read, follow } = await setupBakery();
  const counted = { made: 108, discarded: 6, kept: 2 };
  await db.updateTable("productDays").set(counted).where("date", "=", "2027-03-04").execute();
  await putHint(daybake, storeId, TOMORROW);
  await putOrder(daybake, croissant, { date: TOMORROW, quantity: 30 });
  await follow();
  const { line, orders, recent } = await read(`/sheets/${TOMORROW}/lines/${croissant.id}`);
  expect(line.reasons[0].text).toBe("A usual Thursday");
  expect(line.reasons).toContainEqual({ text: "Your hint: busier", amount: 35 });
  expect(line.reasons.reduce((sum, { amount }) => sum + amount, 0)).toBe(line.quantity);
  expect(line.range.low).toBeLessThan(135);
  expect(line.range.high).toBeGreaterThan(135);
  expect(orders).toEqual([{ customer: "Hotel", quantity: 30 }]);
  expect(recent.slice(0, 2)).toMatchObject([
    { date: "2027-03-04", made: 108, sold: 100, left: 8 },
    { date: "2027-02-25", made: null, sold: 100, left: null },
  ]);
});

test("an owner sees and adds up her own stores, and nobody else's", async () => {
  const { daybake, make, request, tick, store } = await setupBakery();
  const [annex, rival] = [await make.store({ name: "Annex" }), await make.store({ name: "Rival" })];
  await make.member(annex, "owner", { email: store.owner.email });
  const there = await make.product(annex, { name: "CROISSANT", minimum: 24 });
  await putOrder(daybake, there, { date: TODAY, quantity: 6 });
  await make.product(rival, { minimum: 500 });
  await tick();

  const get = async (path) => (await request("GET", path, store.owner.token)).body;
  expect((await get("/today")).stores).toMatchObject([
    { name: "Annex", status: "ready" },
    { name: "Test Bakery", progress: { done: 0, total: 2 } },
  ]);
  expect(linesOf(await get(`/combined-sheet?date=${TODAY}`))).toMatchObject([
    { quantity: 126, shares: [{ storeName: "Annex", quantity: 30 }, { quantity: 96 }] },
    { name: "Loaf" },
  ]);
  expect((await get(`/combined-sheet/paper?date=${TODAY}`)).html).toContain(
    "Annex 30 · Test Bakery 96",
  );
});
