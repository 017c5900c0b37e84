import { expect, test } from "vitest";
import { dumpTables } from "../../testing/dump.ts";
import { salesIn } from "../../testing/sales.ts";
import { setup } from "../../testing/setup.ts";

const BUN = { soldAt: "2027-03-09T08:15", item: "Bun", quantity: 1, total: 120, receipt: "41" };

async function keyed() {
  const daybake = await setup();
  const store = await daybake.make.store();
  const keys = `/stores/${store.id}/till-keys`;
  const { id, key } = (await daybake.request("POST", keys, store.owner.token, { name: "Till" }))
    .body;
  const send = (...lines) => daybake.request("POST", "/till/sales", key, { lines });
  return { ...daybake, store, id, key, send, sales: () => salesIn(daybake.db, store) };
}

test("lines sent twice, or in overlapping batches, count once", async () => {
  const { send, sales, db, key } = await keyed();
  const second = { ...BUN, quantity: 2, total: 240, receipt: "42", customer: "Private Customer" };
  await Promise.all([send(BUN), send(BUN)]);
  expect((await send(BUN)).body.importId).toBeNull();
  await send(second);
  expect((await send(BUN, second)).body).toMatchObject({ lines: 2, repeatedLines: 2 });
  expect(await sales()).toEqual(["2027-03-09 Bun: 3 for 360"]);
  const stored = JSON.stringify(await dumpTables(db));
  expect(stored).not.toContain("Private");
  expect(stored).not.toContain(key.split(".").at(-1));
});

test("a time with an offset moves to the store's zone, and a later total corrects a day", async () => {
  const { send, sales } = await keyed();
  await send({ ...BUN, soldAt: "2027-03-07T18:30:00.250-05:00" });
  await send({ soldAt: "2027-03-09", item: "Tart", quantity: 10 });
  await send({ soldAt: "2027-03-09", item: "Tart", quantity: 12 });
  expect(await sales()).toEqual(["2027-03-08 Bun: 1 for 120", "2027-03-09 Tart: 12"]);
});

test("one bad line is named, and none of its request is saved", async () => {
  const { send, sales } = await keyed();
  const faults = [
    { soldAt: "09/03/2027" },
    { soldAt: "2027-02-30" },
    { soldAt: "2028-03-09" },
    { item: "\u200b" },
    { quantity: "many" },
    { total: 1.2 },
    { receipt: undefined },
  ];
  for (const fault of faults) {
    expect(await send(BUN, { ...BUN, ...fault })).toMatchObject({
      status: 400,
      body: { field: `lines[1].${Object.keys(fault)[0]}` },
    });
  }
  expect((await send(...Array.from({ length: 2001 }, () => BUN))).body.error).toMatch(/2000/);
  expect(await sales()).toEqual([]);
});

test("a file is taken whole or not at all, with its answers in the address", async () => {
  const { request, key, sales } = await keyed();
  const file = Buffer.from("Date,Item,Qty\n02/03/2027,Bun,4\n02/03/2027,Tart,?");
  const send = async (query) => (await request("POST", `/till/file${query}`, key, file)).body;
  expect((await send("")).error).toMatch(/day first or month first/);
  expect((await send("?dateOrder=day-first")).error).toMatch(/Line 3/);
  expect(await sales()).toEqual([]);
  expect(await send("?dateOrder=day-first&skipUnread=true")).toMatchObject({ unreadCount: 1 });
  expect(await send("?skipUnread=true")).toMatchObject({ importId: null });
  expect(await sales()).toEqual(["2027-03-02 Bun: 4"]);
});

test("a key opens nothing else, and nothing at all once its own store has revoked it", async () => {
  const { request, make, cli, store, id, key, send } = await keyed();
  const other = await make.store();
  expect((await request("GET", `/stores/${store.id}/imports`, key)).status).toBe(403);
  const elsewhere = `/stores/${other.id}/till-keys/${id}`;
  expect((await request("DELETE", elsewhere, other.owner.token)).status).toBe(404);
  expect((await send(BUN)).status).toBe(200);
  expect((await cli("till", "status", "--store", store.id)).out).toBe(
    `Key ${id}: Till, last used 2027-03-10 09:00.\n`,
  );
  await cli("till", "revoke-key", id, "--store", store.id);
  expect((await send(BUN)).status).toBe(401);
});

test("a quantity of 0 voids a line that was sent before", async () => {
  const { send, sales } = await keyed();
  await send(BUN, { ...BUN, receipt: "42" });
  await send({ ...BUN, quantity: 0, total: 0 });
  expect(await sales()).toEqual(["2027-03-09 Bun: 1 for 120"]);
});

test("two keys' sales add up, and each corrects and replaces only its own", async () => {
  const { send, sales, request, store } = await keyed();
  const keys = `/stores/${store.id}/till-keys`;
  const { key } = (await request("POST", keys, store.owner.token, { name: "Kiosk" })).body;
  const total = (quantity) => ({ soldAt: "2027-03-09", item: "Tart", quantity });
  await send(total(10));
  await request("POST", "/till/sales", key, { lines: [total(10)] });
  expect(await sales()).toEqual(["2027-03-09 Tart: 20"]);
  await request("POST", "/till/sales", key, { lines: [total(4)], replace: true });
  await send(total(12));
  expect(await sales()).toEqual(["2027-03-09 Tart: 16"]);
  await send(total(10));
  expect(await sales()).toEqual(["2027-03-09 Tart: 14"]);
});

test("long receipt numbers tell sales apart to their last digit", async () => {
  const { send, sales } = await keyed();
  await send({ ...BUN, receipt: "2027030100000019" });
  await send({ ...BUN, receipt: "2027030100000020" });
  expect(await sales()).toEqual(["2027-03-09 Bun: 2 for 240"]);
});
