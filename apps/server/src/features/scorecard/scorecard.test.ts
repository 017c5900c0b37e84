import * as fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { putSheet } from "../../testing/kitchen.ts";
import { setup } from "../../testing/setup.ts";
import { asOwner, daysOf, storeThatSold } from "../../testing/trade.ts";
import { ALL_HISTORY, storeChanged } from "../changes/refresh.ts";
import { outcomesOf } from "./outcome.ts";

const SWINGING = daysOf(120, 0).map((_, day) => 80 + ((day * 37) % 41));
const total = (outcomes, key) => outcomes.reduce((sum, outcome) => sum + outcome[key], 0);

async function bakery(units, discarded) {
  const daybake = await setup();
  const store = await storeThatSold(daybake, units, discarded);
  return { daybake, store, ...asOwner(daybake, store) };
}

test("every customer is served or missed, and keeping longer never wastes more", async () => {
  const days = fc.array(fc.tuple(fc.nat(30), fc.nat(30)), { maxLength: 30 });
  await fc.assert(
    fc.property(days, fc.integer({ min: 2, max: 5 }), (pairs, shelfLifeDays) => {
      const [made, wanted] = [0, 1].map((side) => pairs.map((pair) => pair[side]));
      const over = (life) => outcomesOf({ batchSize: 1, shelfLifeDays: life }, made, wanted);
      const [fresh, keeping] = [over(1), over(shelfLifeDays)];
      expect(keeping.map(({ sold, missed }) => sold + missed)).toEqual(wanted);
      expect(fresh.map(({ sold, discarded }) => sold + discarded)).toEqual(made);
      expect(total(keeping, "discarded")).toBeLessThanOrEqual(total(fresh, "discarded"));
    }),
  );
});

test("what keeps two days is thrown away on its second evening", () => {
  const outcomes = outcomesOf({ batchSize: 1, shelfLifeDays: 2 }, [10, 10, 10], [2, 3, 20]);
  expect(outcomes.map(({ discarded, missed }) => [discarded, missed])).toEqual([
    [0, 0],
    [5, 0],
    [0, 10],
  ]);
});

test("the three settings trade waste for sell-outs, and the chosen one moves the sheet", async () => {
  const { call, sheet, store } = await bakery(SWINGING);
  const { past } = (await call("GET", "/stance")).body;
  const [lean, balanced, full] = past.stances;
  expect(past).toMatchObject({ from: "2026-12-16", to: "2027-03-09" });
  expect(lean.wastePercent).toBeLessThan(balanced.wastePercent);
  expect(balanced.wastePercent).toBeLessThan(full.wastePercent);
  expect(full.missedSales).toBeLessThan(lean.missedSales);

  const before = await sheet("2027-03-11");
  await call("PUT", "/stance", { stance: "less-waste" });
  expect((await sheet("2027-03-11")).Bun).toBeLessThan(before.Bun);
  await call("PUT", `/products/${store.bun.id}`, {
    name: "Bun",
    section: "Bread",
    stance: "balanced",
  });
  expect(await sheet("2027-03-11")).toEqual(before);
});

test("the four-week average is scored by plain arithmetic", async () => {
  const { call } = await bakery(SWINGING);
  const expected = { leftoverCost: 0, missedSalesEstimate: 0 };
  for (let day = 120 - 84; day < 120; day++) {
    const made = Math.round(
      [7, 14, 21, 28].reduce((sum, back) => sum + SWINGING[day - back], 0) / 4,
    );
    expected.leftoverCost += 30 * Math.max(made - SWINGING[day], 0);
    expected.missedSalesEstimate += 100 * Math.max(SWINGING[day] - made, 0);
  }
  const { average } = (await call("GET", "/scorecard")).body.scorecard;
  expect(average.other).toMatchObject(expected);
  expect(total(average.weeks, "daybake")).toBe(average.daybake.moneyLost);
});

test("a change that beat Daybake is shown as such, and the worst item gets advice", async () => {
  const { call, daybake, store } = await bakery(daysOf(28, 100), 10);
  const edited = { quantity: 110, plannedQuantity: 80, edited: true };
  await putSheet(daybake, { storeId: store.id, date: "2027-03-08" }, [[store.bun, edited]]);
  await storeChanged(daybake.services, store.id, ALL_HISTORY);
  await call("PATCH", "/menu", { products: [{ id: store.bun.id, minimum: 120 }] });

  const { team, losers, average } = (await call("GET", "/scorecard")).body.scorecard;
  expect(team).toMatchObject({
    changes: 1,
    helped: 1,
    daybake: { moneyLost: 20 * 100 },
    other: { moneyLost: 10 * 30 },
  });
  expect(losers).toMatchObject([
    { moneyLost: 21 * 10 * 30, advice: "It sells about 100 a day. Lower its minimum of 120." },
  ]);
  expect(average.weeks).toHaveLength(3);
});

test("a store with under a week of sales has no scorecard", async () => {
  const { call } = await bakery(daysOf(5, 100));
  expect((await call("GET", "/scorecard")).body).toEqual({ scorecard: null });
  expect((await call("GET", "/stance")).body).toEqual({ stance: "balanced", past: null });
});

test("more is advised only for what sells out, and where the replay loses less with it", async () => {
  const { call, store, daybake } = await bakery(SWINGING, 10);
  const scorecard = async () => (await call("GET", "/scorecard")).body.scorecard;
  expect((await scorecard()).losers[0].advice).toMatch(/^Sell what is left/);

  const soldOutAt = sql`(date + time '11:00') at time zone 'Europe/Paris'`;
  await daybake.db
    .updateTable("kitchenDays")
    .set({ soldOutAt })
    .where("date", ">", "2027-03-01")
    .execute();
  await daybake.db.updateTable("kitchenDays").set({ discarded: 0 }).execute();
  await storeChanged(daybake.services, store.id, ALL_HISTORY);
  const before = await scorecard();
  const [, percent] = /“Fewer sell-outs”, it would have lost (\d+)% less/.exec(
    before.losers[0].advice,
  );
  await call("PUT", `/products/${store.bun.id}`, {
    name: "Bun",
    section: "Bread",
    stance: "fewer-sell-outs",
  });
  const after = await scorecard();
  const share = after.average.daybake.moneyLost / before.average.daybake.moneyLost;
  expect(Math.round(100 * (1 - share))).toBe(Number(percent));
  expect(after.losers[0].advice).toMatch(/^Hold dough back/);
});
