import { MAX_TABLETS, spacedCode } from "@daybake/core/tablets";
import { expect, test } from "vitest";
import { MINUTE } from "../../platform/clock.ts";
import { setup } from "../../testing/setup.ts";

async function setupPairing() {
  const daybake = await setup();
  const { make, request } = daybake;
  const store = await make.store();
  const tablets = `/stores/${store.id}/tablets`;
  const issue = () => request("POST", `${tablets}/code`, store.owner.token, { name: "Bench" });
  return {
    ...daybake,
    store,
    tablets,
    issue,
    newCode: async () => (await issue()).body.code,
    pair: (code) => request("POST", "/kitchen/pair", undefined, { code }),
  };
}

test("a code pairs one tablet, even when two send it at once, and is not stored readably", async () => {
  const { db, request, newCode, pair } = await setupPairing();
  const code = await newCode();
  const rows = await db.selectFrom("pairingCodes").selectAll().execute();
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(code);

  const answers = await Promise.all([pair(code), pair(spacedCode(code))]);
  expect(answers.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 401]);
  const { token } = answers.find(({ status }) => status === 200)!.body;
  expect((await request("GET", "/kitchen", token)).body).toMatchObject({
    storeName: "Test Bakery",
    tabletName: "Bench",
  });
});

test("a code ends after half an hour, or when a newer one is made", async () => {
  const { clock, newCode, pair } = await setupPairing();
  const [older, newer] = [await newCode(), await newCode()];
  expect((await pair(older)).body).toMatchObject({ code: "wrong_code", field: "code" });
  clock.advance(30 * MINUTE);
  expect((await pair(newer)).status).toBe(401);
  expect((await pair("1234")).body.error).toBe("A pairing code has 12 digits.");
});

test("wrong codes use up the address's allowance", async () => {
  const { newCode, pair } = await setupPairing();
  await Promise.all(Array.from({ length: 60 }, () => pair("000000000000")));
  expect((await pair(await newCode())).status).toBe(429);
});

test("owners see when a tablet was last seen, and revoking shuts it out", async () => {
  const { make, request, clock, store, tablets } = await setupPairing();
  const tablet = await make.tablet(store);
  const list = async () => (await request("GET", tablets, store.owner.token)).body.tablets;
  clock.advance(10 * MINUTE);
  await request("GET", "/kitchen", tablet.token);
  expect(await list()).toMatchObject([{ online: true }]);
  clock.advance(10 * MINUTE);
  expect(await list()).toMatchObject([{ online: false, lastSeen: { time: "09:10" } }]);

  const other = await make.store();
  const path = `/stores/${other.id}/tablets/${tablet.id}`;
  expect((await request("DELETE", path, other.owner.token)).status).toBe(404);
  await request("DELETE", `${tablets}/${tablet.id}`, store.owner.token);
  expect(await list()).toEqual([]);
  expect((await request("GET", "/kitchen", tablet.token)).status).toBe(401);
});

test("a store with its full number of tablets gets no further code", async () => {
  const { make, store, issue } = await setupPairing();
  for (let count = 0; count < MAX_TABLETS; count++) await make.tablet(store);
  expect((await issue()).body.error).toBe("A store can have 20 tablets. Revoke one first.");
});
