import { expect, test } from "vitest";
import { DAY } from "../../platform/clock.ts";
import { setup } from "../../testing/setup.ts";
import { readSheet } from "../sheets/read-sheet.ts";
import { catchUp } from "./catch-up.ts";

test("the demo has today's sheet, and catches up when started on a later day", async () => {
  const { services, db, clock } = await setup();
  const [store] = await catchUp(services);
  expect((await readSheet(services, store, "2027-03-10")).progress).toEqual({
    done: 12,
    total: 40,
  });

  clock.advance(3 * DAY);
  expect(await catchUp(services)).toHaveLength(2);
  const days = await db
    .selectFrom("dayStats")
    .select("date")
    .where("storeId", "=", store.id)
    .orderBy("date")
    .execute();
  expect([days.length, days.at(-1).date]).toEqual([430, "2027-03-12"]);
  expect((await readSheet(services, store, "2027-03-13")).status).toBe("ready");
}, 240_000);
