import { expect, test } from "vitest";
import { DAY } from "../../platform/clock.ts";
import { dumpTables } from "../../testing/dump.ts";
import { setup } from "../../testing/setup.ts";

test("codes, sessions and mail are pruned once they are old, and not before", async () => {
  const { make, request, db, clock, tick } = await setup();
  await request("POST", "/auth/request-code", undefined, {
    email: (await make.store()).owner.email,
  });
  const keptAfter = async (days) => {
    clock.advance(days * DAY);
    await tick();
    const tables = await dumpTables(db);
    return ["sign_in_attempts", "sessions", "outbox"].filter((name) => name in tables);
  };
  expect(await keptAfter(0)).toHaveLength(3);
  expect(await keptAfter(3)).toEqual(["sessions", "outbox"]);
  expect(await keptAfter(90)).toEqual([]);
});

test("an account goes once its person has no store and no session left", async () => {
  const { make, request, db, clock, tick, cli } = await setup();
  const [closing, staying] = [await make.store(), await make.store()];
  const removed = await make.member(staying, "manager");
  await request("DELETE", `/stores/${staying.id}/staff/${removed.id}`, staying.owner.token);
  await cli("store", "erase", closing.id, "--confirm", closing.name);
  const users = () => db.selectFrom("users").select("email").execute();
  await tick();
  expect(await users()).toHaveLength(3);
  clock.advance(400 * DAY);
  await tick();
  expect(await users()).toEqual([{ email: staying.owner.email }]);
});
