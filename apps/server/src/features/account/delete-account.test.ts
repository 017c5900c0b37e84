import { expect, test } from "vitest";
import { dumpTables } from "../../testing/dump.ts";
import { setup } from "../../testing/setup.ts";

test("a sole owner is told which stores block the deletion", async () => {
  const { make, request } = await setup();
  const { owner } = await make.store({ name: "Harbour" });
  await make.member(await make.store({ name: "Shared" }), "owner", { email: owner.email });

  const { status, body } = await request("POST", "/account/delete", owner.token);
  expect(status).toBe(409);
  expect(body.error).toMatch(/^You are the only owner of Harbour\. Make someone else an owner/);
  expect((await request("GET", "/me", owner.token)).body.stores).toHaveLength(2);
});

test("deletion leaves no trace of the person, and keeps what they recorded", async () => {
  const { make, request, db, clock, runJobs } = await setup({
    env: { OPERATOR_EMAIL: "ops@example.com" },
  });
  const store = await make.store();
  const leaver = await make.member(store, "owner", { name: "Leaver", email: "leaver@example.com" });
  const { id: userId } = (await request("GET", "/me", leaver.token)).body;
  await request("POST", "/support", leaver.token, { body: "Leaver's question" });
  await request("POST", "/auth/request-code", undefined, { email: leaver.email });
  const note = { storeId: store.id, date: "2027-03-01", text: "Oven repaired", author: "Leaver" };
  await db
    .insertInto("dayNotes")
    .values({ ...note, createdBy: userId, createdAt: clock.now() })
    .execute();

  expect((await request("POST", "/account/delete", leaver.token)).status).toBe(200);
  await runJobs();

  expect((await request("GET", "/me", leaver.token)).status).toBe(401);
  const dump = JSON.stringify(await dumpTables(db));
  expect(dump).toContain("Oven repaired");
  expect(dump).not.toMatch(/leaver/i);
});

test("of two owners who delete their accounts at once, one stays", async () => {
  const { make, request } = await setup();
  const store = await make.store();
  const owners = [store.owner, await make.member(store, "owner")];
  const answers = await Promise.all(
    owners.map(({ token }) => request("POST", "/account/delete", token)),
  );
  expect(answers.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 409]);
});
