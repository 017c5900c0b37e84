import { expect, test } from "vitest";
import { setup } from "../../testing/setup.ts";
import { daysOf, storeThatSold } from "../../testing/trade.ts";

test("a read of figures works them out, and leaves the planning to the job", async () => {
  const daybake = await setup();
  const { id, owner } = await storeThatSold(daybake, daysOf(14, 10));
  const sheets = daybake.db.selectFrom("sheets").select("date");

  const { body } = await daybake.request("GET", `/stores/${id}/insights`, owner.token);
  expect(body.sevenDays.sales).toBe(7000);
  expect(await sheets.execute()).toEqual([]);
  await daybake.runJobs();
  expect(await sheets.execute()).toHaveLength(8);
});
