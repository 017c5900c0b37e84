import { expect, test } from "vitest";
import { kitchenEvent, putSales, putSheet } from "../../testing/kitchen.ts";
import { setup } from "../../testing/setup.ts";

const TODAY = "2027-03-10";

async function setupKitchen() {
  const daybake = await setup();
  const store = await daybake.make.store();
  const loaf = await daybake.make.product(store, { name: "Loaf", shelfLifeDays: 2 });
  const { token } = await daybake.make.tablet(store);
  const read = async () => (await daybake.request("GET", "/kitchen", token)).body;
  return { ...daybake, daybake, store, storeId: store.id, loaf, token, read };
}

test("a tablet gets its own store's sheet and tomorrow's draft, with no prices", async () => {
  const { daybake, make, clock, storeId, loaf, read } = await setupKitchen();
  const foreign = await make.product(await make.store(), { name: "Rival's bun" });
  await putSheet(daybake, { storeId: foreign.storeId, date: TODAY }, [foreign]);
  await putSheet(daybake, { storeId, date: TODAY }, [[loaf, { changedAt: clock.now() }]]);
  await putSheet(daybake, { storeId, date: "2027-03-11", status: "pending" }, [loaf]);
  const view = await read();
  expect(view.days).toMatchObject([
    { date: "2027-03-09", lines: [] },
    { date: TODAY, status: "ready", lines: [{ name: "Loaf", quantity: 36, changed: true }] },
    { date: "2027-03-11", status: "draft", lines: [{ name: "Loaf", changed: false }] },
  ]);
  expect(JSON.stringify(view)).not.toMatch(/Rival|price|cost|revenue/);
});

test("a closure wins over a ready sheet", async () => {
  const { daybake, db, storeId, loaf, read } = await setupKitchen();
  await putSheet(daybake, { storeId, date: TODAY }, [loaf]);
  await db.insertInto("closures").values({ storeId, date: TODAY, kind: "full" }).execute();
  expect((await read()).days[1]).toMatchObject({ status: "closed", lines: [] });
});

test("the kitchen's day runs until the next sheet is due, or until a later closing time", async () => {
  const { db, clock, storeId, read } = await setupKitchen();
  const todayAt = async (instant) => {
    clock.set(instant);
    const { date, endsAt } = (await read()).days[1];
    return [date, new Date(endsAt).toISOString()];
  };
  expect(await todayAt("2027-03-11T01:59:00Z")).toEqual([TODAY, "2027-03-11T02:00:00.000Z"]);
  expect((await todayAt("2027-03-11T02:00:00Z"))[0]).toBe("2027-03-11");
  // The clocks go forward in that night.
  expect((await todayAt("2027-03-27T12:00:00Z"))[1]).toBe("2027-03-28T01:00:00.000Z");

  const hours = { storeId, weekday: 3, opensAt: "18:00", closesAt: "05:00" };
  await db.insertInto("openingHours").values(hours).execute();
  expect(await todayAt("2027-03-11T03:30:00Z")).toEqual([TODAY, "2027-03-11T04:00:00.000Z"]);
});

test("the count is given kept stock and walk-in sales, without orders that were rung up", async () => {
  const { daybake, db, request, storeId, loaf, token, read } = await setupKitchen();
  await putSheet(daybake, { storeId, date: TODAY }, [loaf]);
  const count = { type: "count", date: "2027-03-09", productId: loaf.id, discarded: 0, kept: 5 };
  await request("POST", "/kitchen/events", token, { events: [kitchenEvent(daybake, count)] });
  expect((await read()).days[1].stock).toEqual({
    [loaf.id]: { carriedIn: 5, onLastDay: 5, expired: 0, sold: null },
  });

  await putSales(daybake, loaf, { date: TODAY, quantity: 20, lastSaleMinute: 17 * 60 });
  await putSales(daybake, loaf, { date: TODAY, quantity: 2, multiplier: 6 });
  for (const throughTill of [true, false]) {
    const order = {
      storeId,
      customer: "Café",
      firstDate: "2027-03-01",
      weekdays: [3],
      throughTill,
    };
    const { id } = await db
      .insertInto("orders")
      .values(order)
      .returning("id")
      .executeTakeFirstOrThrow();
    await db
      .insertInto("orderLines")
      .values({ orderId: id, productId: loaf.id, quantity: 4 })
      .execute();
  }
  expect((await read()).days[1]).toMatchObject({
    salesUntil: "17:00",
    stock: { [loaf.id]: { sold: 28 } },
  });
});

test("after two closed days, the last count can be opened and expired stock is named", async () => {
  const { daybake, db, request, storeId, loaf, token, read } = await setupKitchen();
  const closed = ["2027-03-08", "2027-03-09"].map((date) => ({ storeId, date, kind: "full" }));
  await db.insertInto("closures").values(closed).execute();
  await putSheet(daybake, { storeId, date: TODAY }, [loaf]);
  const count = { type: "count", productId: loaf.id, discarded: 0 };
  const counts = [
    { ...count, date: "2027-03-07", kept: 5 },
    { ...count, kept: 0 },
  ];
  const events = counts.map((each) => kitchenEvent(daybake, each));
  await request("POST", "/kitchen/events", token, { events });
  expect((await read()).days).toMatchObject([
    { date: "2027-03-07", events: [{ kept: 5 }] },
    { date: TODAY, stock: { [loaf.id]: { carriedIn: 0, expired: 5 } } },
    { date: "2027-03-11" },
  ]);
  await daybake.runJobs();
  const wasted = db.selectFrom("productDays").select(["discarded", "wasteValue"]);
  expect(await wasted.where("date", "=", TODAY).execute()).toEqual([
    { discarded: 5, wasteValue: 1000 },
  ]);
});
