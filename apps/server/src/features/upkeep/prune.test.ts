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
