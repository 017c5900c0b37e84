import { expect, test } from "vitest";
import { setup } from "../../testing/setup.ts";
import { daysOf, storeThatSold } from "../../testing/trade.ts";
import { ALL_HISTORY, catchUpFigures, storeChanged } from "./refresh.ts";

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

test("a long history's figures are the same whichever day they are worked out from", async () => {
  const daybake = await setup();
  const { services, db } = daybake;
  const units = daysOf(200, 0).map((_, day) =>
    day % 9 === 4 || (day > 60 && day < 120) ? null : day % 50,
  );
  const { id } = await storeThatSold(daybake, units, 2);
  const figures = async () => {
    await catchUpFigures(services, id);
    return [
      await db.selectFrom("productDays").selectAll().orderBy("date").execute(),
      await db.selectFrom("dayStats").selectAll().orderBy("date").execute(),
    ];
  };
  const [products, days] = await figures();
  expect([products.length, days.length]).toEqual([
    units.filter((sold) => sold !== null).length,
    200,
  ]);
  for (const since of [ALL_HISTORY, "2026-09-03", "2026-11-20", "2027-03-09"]) {
    await storeChanged(services, id, since);
    expect(await figures()).toEqual([products, days]);
  }
});
