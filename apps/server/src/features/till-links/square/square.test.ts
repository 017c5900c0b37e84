import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { MINUTE } from "../../../platform/clock.ts";
import { dumpTables } from "../../../testing/dump.ts";
import { salesIn } from "../../../testing/sales.ts";
import { setup } from "../../../testing/setup.ts";
import { euros, lineItem, openSquare, SQUARE_TOKEN } from "../../../testing/square.ts";
import { importFile } from "../../sales/import-file.ts";

const buns = (count, more) => [lineItem("Bun", count, 200 * count, more)];
const CARD = [{ type: "CARD", card_details: { status: "CAPTURED" } }];

async function bakery() {
  const square = await openSquare();
  onTestFinished(() => square[Symbol.asyncDispose]());
  const daybake = await setup({ env: { SQUARE_URL: square.url } });
  const store = await daybake.make.store({ hoursConfirmedAt: daybake.clock.now() });
  const call = (method, path, body) => {
    return daybake.request(method, `/stores/${store.id}/${path}`, store.owner.token, body);
  };
  const connect = async (details) => {
    const answer = await call("PUT", "square", { token: SQUARE_TOKEN, ...details });
    await daybake.runJobs();
    return answer;
  };
  const state = async () => (await call("GET", "till-links")).body.square;
  const sales = () => salesIn(daybake.db, store);
  return { ...daybake, square, store, call, connect, state, sales };
}

test("connecting reads every page of history through a 429, and keeps no token or customer", async () => {
  const { square, connect, sales, state, db, logged } = await bakery();
  const customer = { customer_id: "private-customer", ticket_name: "private-name" };
  for (let day = 1; day <= 7; day++) square.order(`2027-03-0${day}T08:00:00Z`, buns(day), customer);
  // Midnight in Paris is 23:00 UTC. Today is not over, and L2 is another shop.
  square.order("2027-03-08T22:59:59.999Z", buns(8));
  square.order("2027-03-08T23:00:00.000Z", buns(9));
  square.order("2027-03-09T23:00:00.000Z", buns(50));
  square.order("2027-03-05T08:00:00Z", buns(50), { location_id: "L2" });
  square.refuses.set(2, 429);

  await connect();
  expect(await sales()).toEqual(
    [1, 2, 3, 4, 5, 6, 7, 8, 9].map((day) => `2027-03-0${day} Bun: ${day} for ${200 * day}`),
  );
  expect(square.searches).toHaveLength(4);
  expect(await state()).toEqual({
    locationName: "Market Hall",
    pulledThrough: "2027-03-09",
    problem: null,
  });
  expect(JSON.stringify([await dumpTables(db), logged])).not.toMatch(/private-|test-token/);
});

test("paid orders count at menu prices, whatever their state, and returns come off", async () => {
  const { square, connect, sales } = await bakery();
  const on = (day) => `2027-03-0${day}T08:00:00Z`;
  const taxed = (day, type, cents) => {
    const applied = { applied_taxes: [{ tax_uid: "t", applied_money: euros(20) }] };
    const line = { ...applied, total_tax_money: euros(20), total_service_charge_money: euros(5) };
    square.order(on(day), [lineItem("Bun", 1, cents, line)], { taxes: [{ uid: "t", type }] });
  };
  const returned = { returns: [{ source_order_id: "earlier", return_line_items: buns(1) }] };
  taxed(1, "INCLUSIVE", 205);
  taxed(2, "ADDITIVE", 225);
  square.order(on(3), buns(1), { state: "OPEN", tenders: CARD, net_amount_due_money: euros(0) });
  square.order(on(3), buns(10), { state: "OPEN", net_amount_due_money: euros(2000) });
  square.order(on(3), buns(10), { state: "CANCELED" });
  square.order(on(3), buns(10), { state: "DRAFT" });
  square.order(on(4), buns(3));
  square.order(on(4), buns(1), { state: "CANCELED", tenders: CARD });
  square.order(on(4), undefined, returned);
  square.order(on(5), [lineItem("Rye", 0.5, 300, { variation_name: "By weight" })], returned);

  await connect();
  expect(await sales()).toEqual([
    "2027-03-01 Bun: 1 for 200",
    "2027-03-02 Bun: 1 for 200",
    "2027-03-03 Bun: 1 for 200",
    "2027-03-04 Bun: 3 for 600",
    "2027-03-05 Bun: -1 for -200",
    "2027-03-05 Rye (By weight): 0.5 for 300",
  ]);
});

test("half an hour before the sheet, one pull brings yesterday and the three days before it", async () => {
  const { square, connect, sales, clock, tick } = await bakery();
  square.order("2027-03-07T08:00:00Z", buns(1));
  await connect();
  square.order("2027-03-07T09:00:00Z", buns(2));
  square.order("2027-03-10T09:00:00Z", buns(4));

  clock.set("2027-03-11T01:29:00Z");
  await tick();
  expect(square.searches).toHaveLength(1);
  clock.advance(MINUTE);
  await tick();
  await tick();
  expect(square.searches).toHaveLength(2);
  expect(await sales()).toEqual(["2027-03-07 Bun: 3 for 600", "2027-03-10 Bun: 4 for 800"]);
});

test("a store that trades past midnight gets that night with its day", async () => {
  const { square, connect, sales, db, store } = await bakery();
  const tuesday = { weekday: 2, opensAt: "18:00", closesAt: "01:00" };
  await db
    .insertInto("openingHours")
    .values({ storeId: store.id, ...tuesday })
    .execute();
  square.order("2027-03-09T20:00:00Z", buns(1));
  square.order("2027-03-09T23:30:00Z", buns(2));
  await connect();
  expect(await sales()).toEqual(["2027-03-09 Bun: 3 for 600"]);
});

test("a pull that fails part-way saves nothing, delays no sheet, and is made up for", async () => {
  const { square, connect, sales, state, clock, tick, call } = await bakery();
  square.order("2027-03-09T08:00:00Z", buns(1));
  await connect();
  for (let day = 10; day < 20; day++) square.order(`2027-03-${day}T08:00:00Z`, buns(1));
  square.refuses.set(3, 400);

  clock.set("2027-03-20T02:00:00Z");
  await tick();
  expect(await sales()).toHaveLength(1);
  expect((await state()).problem).toMatch(/could not be read/);
  expect(JSON.stringify((await call("GET", "today")).body)).toContain('"status":"ready"');

  clock.advance(10 * MINUTE);
  await tick();
  expect(await sales()).toHaveLength(11);
  expect((await state()).problem).toBeNull();
});

test("Square's own export counts once beside the link, and another till's sales stay", async () => {
  const { square, connect, sales, services, store } = await bakery();
  const bring = (...lines) => {
    return importFile(services, store, Buffer.from(lines.join("\n")), { name: "", source: "file" });
  };
  const header = "Date,Time,Item,Qty,Price Point Name,Net Sales";
  await bring(header, "2027-03-08,09:01:10,Bun,2,Regular,4.00");
  await bring("Date,Time,Item,Qty,Total", "2027-03-08,12:00,Tart,1,3.00");
  square.order("2027-03-08T08:00:00Z", buns(2));
  square.order("2027-03-09T08:00:00Z", buns(3));
  await connect();
  await bring(header, "2027-03-09,09:01:10,Bun,3,Regular,6.00");
  expect(await sales()).toEqual([
    "2027-03-08 Bun: 2 for 400",
    "2027-03-08 Tart: 1 for 300",
    "2027-03-09 Bun: 3 for 600",
  ]);
});

test("a wrong token or currency is refused, and of several locations one is chosen", async () => {
  const { square, connect, state, cli, folder, store } = await bakery();
  square.locations.push({ id: "L2", name: "London", status: "ACTIVE", currency: "GBP" });
  expect((await connect({ token: "wrong" })).body).toMatchObject({ field: "token" });
  expect((await connect({ locationId: "L2" })).body.error).toMatch(/sells in GBP/);
  expect((await connect()).body.locations.map(({ id }) => id)).toEqual(["L1", "L2"]);
  expect(await state()).toBeNull();

  await writeFile(join(folder, "token"), `${SQUARE_TOKEN}\n`);
  const command = ["till", "connect-square", "token", "--store", store.id];
  expect((await cli(...command)).err).toContain("L1 (Market Hall), L2 (London)");
  await cli(...command, "--location-id", "L1");
  expect(await state()).toMatchObject({ locationName: "Market Hall" });
});

test("a revoked token is reported, and disconnecting keeps the sales", async () => {
  const { square, connect, state, sales, clock, tick, call } = await bakery();
  square.order("2027-03-09T08:00:00Z", buns(1));
  await connect();
  square.token = "another";
  clock.set("2027-03-11T02:00:00Z");
  await tick();
  expect((await state()).problem).toMatch(/does not accept the access token/);
  await call("DELETE", "square");
  expect(await state()).toBeNull();
  expect(await sales()).toHaveLength(1);
});

test("without its setting, Square is not offered", async () => {
  const { make, request } = await setup();
  const { id, owner } = await make.store();
  const { body } = await request("PUT", `/stores/${id}/square`, owner.token, { token: "any" });
  expect(body.error).toMatch(/switched off/);
});
