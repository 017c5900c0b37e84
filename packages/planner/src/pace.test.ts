import { expect, test } from "vitest";
import { evenPace, paceOf, shareBefore, shareWithin, tradePassed } from "./index.ts";

const hours = (opens, closes) => ({ opens: opens * 60, closes: closes * 60 });
const sale = (hour, units) => ({ minute: hour * 60, units });
const busyMornings = paceOf([sale(7, 500), sale(10, 300), sale(16, 200)]);

test("open hours count by the trade that falls in them, not by their length", () => {
  expect(shareWithin(busyMornings, hours(7, 12))).toBeCloseTo(0.8);
  expect(shareWithin(busyMornings, hours(12, 19))).toBeCloseTo(0.2);
  expect(shareWithin(evenPace(hours(7, 19)), hours(7, 10))).toBeCloseTo(0.25);
});

test("on a short day, the trade passed is a share of that day's own", () => {
  expect(tradePassed(busyMornings, 9 * 60)).toBeCloseTo(0.5);
  expect(tradePassed(busyMornings, 9 * 60, hours(7, 13))).toBeCloseTo(0.625);
  expect(tradePassed(busyMornings, 14 * 60, hours(7, 13))).toBe(1);
});

test("sales after midnight belong to the end of the day, and refunds to no time", () => {
  const pace = paceOf([sale(22, 30), sale(25, 10), sale(23, -5)]);
  expect(shareBefore(pace, 24 * 60)).toBeCloseTo(0.75);
});

test("an item with few sales, or none in the afternoon, borrows the store's pace", () => {
  expect(paceOf([])).toBeNull();
  expect(paceOf([], busyMornings)).toBe(busyMornings);
  expect(shareBefore(paceOf([sale(16, 2)], busyMornings), 12 * 60)).toBeGreaterThan(0.7);
  expect(shareBefore(paceOf([sale(7, 9000)], busyMornings), 12 * 60)).toBeLessThan(0.99);
});
