import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, daysBetween, weekdayOf } from "./days.ts";
import { isLowDay, moneyLeftOnTable, trendWeeks, usualSales, wastePercent } from "./figures.ts";
import { instantOf, localMoment } from "./zones.ts";

const money = fc.integer({ min: 1, max: 10_000_000 });
const days = fc.array(
  fc.record({
    salesTotal: money,
    wasteValue: money,
    leftoverCost: money,
    missedSalesEstimate: money,
  }),
  { minLength: 1 },
);
const sum = (rows, name) => rows.reduce((total, row) => total + row[name], 0);

test("the formulas are sums over days, which a day of unknown waste does not move", async () => {
  await fc.assert(
    fc.property(days, money, (known, salesTotal) => {
      const all = [
        ...known,
        { salesTotal, wasteValue: null, leftoverCost: null, missedSalesEstimate: null },
      ];
      const exact = (100 * sum(known, "wasteValue")) / sum(known, "salesTotal");
      expect(Math.abs(wastePercent(all) - exact)).toBeLessThan(0.0501);
      expect(moneyLeftOnTable(all)).toBe(
        sum(known, "leftoverCost") + sum(known, "missedSalesEstimate"),
      );
    }),
  );
  expect([wastePercent([]), moneyLeftOnTable([])]).toEqual([null, null]);
  const uncounted = (missedSalesEstimate) => [{ leftoverCost: null, missedSalesEstimate }];
  expect([0, 500].map(uncounted).map(moneyLeftOnTable)).toEqual([null, 500]);
});

test("usual sales are the median of the last eight, and a day under 40% of them is low", () => {
  expect(usualSales([5, 7])).toBeNull();
  expect(usualSales([900, 900, 1, 2, 3, 10, 20, 30, 40, 50])).toBe(15);
  expect([isLowDay(399, 1000), isLowDay(400, 1000), isLowDay(0, null)]).toEqual([
    true,
    false,
    false,
  ]);
});

test("twelve weeks run Monday to Sunday and end before now, in any zone at any instant", async () => {
  const zone = fc.constantFrom(
    "Europe/Paris",
    "America/Santiago",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
  );
  const instant = fc
    .integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) })
    .map((ms) => new Date(ms));
  await fc.assert(
    fc.property(zone, instant, (name, now) => {
      const today = localMoment(now, name).day;
      const weeks = trendWeeks(today);
      const next = addDays(weeks[11].to, 1);
      expect(weeks.map(({ from, to }) => [weekdayOf(from), daysBetween(from, to)])).toEqual(
        Array.from(weeks, () => [1, 6]),
      );
      expect(daysBetween(weeks[0].from, next)).toBe(84);
      expect(instantOf({ day: next, time: "00:00" }, name) <= now).toBe(true);
      expect(daysBetween(next, today)).toBeLessThan(7);
    }),
  );
});
