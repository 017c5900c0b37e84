import { expect, test } from "vitest";
import { setup } from "../../testing/setup.ts";
import { asOwner, daysOf, storeThatSold } from "../../testing/trade.ts";

const TOMORROW = "2027-03-11";

async function bakery() {
  const daybake = await setup();
  const store = await storeThatSold(daybake, daysOf(28, 100));
  const owner = asOwner(daybake, store);
  const order = (quantity, values) => ({
    customer: "Hotel",
    repeats: true,
    firstDate: "2027-02-01",
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    throughTill: true,
    lines: [{ productId: store.bun.id, quantity }],
    ...values,
  });
  const listed = async () => (await owner.call("GET", "/orders")).body.orders;
  const walkInYesterday = async () => {
    const why = await owner.call("GET", `/sheets/2027-03-16/lines/${store.bun.id}`);
    return why.body.recent[0].sold;
  };
  return { ...daybake, ...owner, store, order, listed, walkInYesterday };
}

test("a pre-order is a line of its own, on its day alone", async () => {
  const { call, sheet, order } = await bakery();
  const before = await sheet(TOMORROW);
  await call("POST", "/orders", order(30, { repeats: false, firstDate: TOMORROW }));
  expect(await sheet(TOMORROW)).toEqual({ ...before, "Bun ordered": 30 });
  expect(await sheet("2027-03-12")).not.toHaveProperty("Bun ordered");
});

test.for([
  { throughTill: true, walkIn: 60 },
  { throughTill: false, walkIn: 100 },
])(
  "an order of 40, rung up: $throughTill, leaves $walkIn walk-in sales",
  async ({ throughTill, walkIn }) => {
    const { call, sheet, order } = await bakery();
    await call("POST", "/orders", order(40, { throughTill }));
    const lines = await sheet(TOMORROW);
    expect(lines["Bun ordered"]).toBe(40);
    expect(Math.abs(lines.Bun - walkIn)).toBeLessThanOrEqual(3);
  },
);

test("changing or ending a running order leaves past days alone", async () => {
  const { call, sheet, order, listed, walkInYesterday } = await bakery();
  await call("POST", "/orders", order(40));
  await call("PUT", `/orders/${(await listed())[0].id}`, order(10));
  expect(await listed()).toMatchObject([{ lastDate: "2027-03-09" }, { firstDate: "2027-03-10" }]);
  expect((await sheet(TOMORROW))["Bun ordered"]).toBe(10);
  await call("DELETE", `/orders/${(await listed())[1].id}`);
  expect(await sheet(TOMORROW)).not.toHaveProperty("Bun ordered");
  expect(await walkInYesterday()).toBe(60);
});

test("a mistake in a running order can be corrected for past days too", async () => {
  const { call, order, listed, walkInYesterday } = await bakery();
  await call("POST", "/orders", order(400));
  const [{ id }] = await listed();
  const ended = order(40, { lastDate: "2027-03-01" });
  expect((await call("PUT", `/orders/${id}`, ended)).body.field).toBe("lastDate");
  await call("PUT", `/orders/${id}`, order(40, { correctsPast: true }));
  expect(await listed()).toHaveLength(1);
  expect(await walkInYesterday()).toBe(60);
});

test("an order for a closed day, or of another store's product, is refused", async () => {
  const { call, make, order, listed } = await bakery();
  await call("POST", "/closures", { date: TOMORROW, kind: "full" });
  const onClosedDay = order(5, { repeats: false, firstDate: TOMORROW });
  expect((await call("POST", "/orders", onClosedDay)).body.field).toBe("firstDate");
  const lines = [{ productId: (await make.product(await make.store())).id, quantity: 1 }];
  expect((await call("POST", "/orders", order(1, { lines }))).status).toBe(404);
  expect(await listed()).toEqual([]);
});

test("a change from a later day keeps the order until then, and cannot reach back over it", async () => {
  const { call, sheet, order, listed } = await bakery();
  await call("POST", "/orders", order(10));
  await call("PUT", `/orders/${(await listed())[0].id}`, order(25, { firstDate: "2027-03-13" }));
  const ordered = async (date) => (await sheet(date))["Bun ordered"];
  expect([await ordered("2027-03-12"), await ordered("2027-03-13")]).toEqual([10, 25]);

  const before = await listed();
  expect((await call("PUT", `/orders/${before[1].id}`, order(12))).body).toMatchObject({
    error: expect.stringContaining("Hotel has another standing order for Bun"),
    field: "firstDate",
  });
  expect(await listed()).toEqual(before);
});
