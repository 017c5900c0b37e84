import * as fc from "fast-check";
import {
  formatMoney,
  formatPercent,
  localDate,
  localDay,
  parseNumber,
  parseWhole,
  typedNumber,
} from "./format";

test.each([
  ["2,5", ",", 2.5],
  ["2,5", ".", 2.5],
  ["2.50", ",", 2.5],
  [",5", ",", 0.5],
  ["3,", ",", 3],
  ["1,250", ",", 1.25],
  ["1,250", ".", Number.NaN],
  ["1.250", ",", Number.NaN],
  ["1e3", ".", Number.NaN],
  ["1.2.3", ".", Number.NaN],
  ["-", ".", Number.NaN],
  ["  ", ".", null],
])('"%s", where the separator is "%s", reads as %s', (typed, separator, number) => {
  expect(parseNumber(typed, separator)).toBe(number);
});

test("a number that is shown for editing reads back the same", async () => {
  const roundTrip = fc.property(fc.integer({ min: -1e9, max: 1e9 }), (thousandths) => {
    expect(parseNumber(typedNumber(thousandths / 1000, 2))).toBe(thousandths / 1000);
  });
  await fc.assert(roundTrip, { seed: 1 });
});

test("money follows its currency's decimals, and an unknown figure is a dash", () => {
  expect(formatMoney(1250, "EUR")).toMatch(/12[.,]50/);
  expect(formatMoney(125, "JPY")).toMatch(/^\D*125\D*$/);
  expect(formatPercent(7)).toMatch(/^7[.,]0\s?%$/);
  expect([formatMoney(null, "EUR"), formatPercent(null)]).toEqual(["—", "—"]);
});

test("a day survives the device's own clock at either end", () => {
  expect(localDay(localDate("2027-03-28", "00:00"))).toBe("2027-03-28");
  expect(localDay(localDate("2027-10-31", "23:59"))).toBe("2027-10-31");
});

test("a whole number may be typed with its thousands grouped", () => {
  expect(["1,300", " 1.300", "12,345,678", "40"].map(parseWhole)).toEqual([
    1300, 1300, 12_345_678, 40,
  ]);
  expect(parseWhole("1,30")).toBe(1.3);
});
