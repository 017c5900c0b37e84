import { expect, test } from "vitest";
import { errorOn, FIRST_DAY, madeUpStore, planOn } from "../testing/made-up.ts";

test("after six weeks without sales the plan is as before, with a wider range", () => {
  const store = madeUpStore({ days: 140 });
  const [before, after] = [planOn(store, 140), planOn(store, 182)];
  expect(errorOn(store, 182)).toBeLessThan(0.12);
  expect(after.high - after.low).toBeGreaterThan(before.high - before.low);
});

test("one freak order barely moves its item or the others, the next day or the next week", () => {
  const store = madeUpStore({ days: 100 });
  const plans = () => [100, 106].flatMap((day) => [0, 2].map((item) => planOn(store, day, item)));
  const usual = plans();
  store.items[2].sold[99] = 900;
  plans().forEach(({ expected }, index) => {
    expect(expected / usual[index].expected).toBeLessThan(1.15);
  });
});

test("a lone low day, and a day left out, count as if they had never been reported", () => {
  const unreported = madeUpStore({ days: 60, effect: (day) => (day === 59 ? 0.1 : 1) });
  const marked = (mark) => ({ ...unreported, calendar: unreported.calendar.with(59, mark) });
  const plans = [{ flaggedLow: true }, { leftOut: true }].map((mark) => planOn(marked(mark), 60));
  for (const item of unreported.items) item.sold[59] = NaN;
  for (const plan of plans) expect(plan).toEqual(planOn(unreported, 60));
});

test("low days that recur are followed down within a week, though nobody answers for them", () => {
  const store = madeUpStore({
    days: 130,
    calendar: (day) => ({ flaggedLow: day >= 120 }),
    effect: (day) => (day >= 120 ? 0.3 : 1),
  });
  expect(errorOn(store, 126)).toBeLessThan(0.25);
  expect(errorOn(store, 130)).toBeLessThan(0.15);
});

test("one weekday that turns low for good is followed down, and the others are not", () => {
  const low = (day) => day >= 140 && day % 7 === 0;
  const store = madeUpStore({
    days: 176,
    calendar: (day) => ({ flaggedLow: low(day) }),
    effect: (day) => (low(day) ? 0.3 : 1),
  });
  expect(errorOn(store, 175)).toBeLessThan(0.3);
  expect(errorOn(store, 176)).toBeLessThan(0.12);
});

test("an item that suddenly sells three times as much is caught up with in a week", () => {
  const effect = (day, item) => (item === 2 && day >= 120 ? 3 : 1);
  const store = madeUpStore({ days: 127, effect });
  expect(errorOn(store, 127, 2)).toBeLessThan(0.2);
  expect(errorOn(store, 127, 0)).toBeLessThan(0.15);
});

test("a new item takes on the store's weekdays from its first days, and disturbs no other", () => {
  const store = madeUpStore({
    days: 96,
    effect: (day, item) => (item === 1 && day < 92 ? NaN : 1),
  });
  expect(errorOn(store, 96, 1)).toBeLessThan(0.2);
  expect(errorOn(store, 96, 0)).toBeLessThan(0.1);
});

test("a new item starts from its typed quantity, and its own sales soon take over", () => {
  const store = madeUpStore({
    days: 102,
    effect: (day, item) => (item === 1 && day < 95 ? NaN : 1),
  });
  store.items[1].start = { quantity: 24 };
  const first = planOn(store, 95, 1);
  expect(first.reasons[0].kind).toBe("starting-quantity");
  expect(first.quantity).toSatisfy((units) => units >= 22 && units <= 28);
  expect(errorOn(store, 102, 1)).toBeLessThan(0.2);
});

test("a new item that sells like another gets that item's demand, less surely", () => {
  const store = madeUpStore({ days: 96 });
  store.items.push({ id: "new", sold: [], terms: {}, start: { sellsLike: "item 1" } });
  const [model, copy] = [planOn(store, 96, 1), planOn(store, 96, 4)];
  expect(copy.reasons[0]).toMatchObject({ kind: "sells-like", name: "item 1" });
  expect(copy.expected / model.expected).toBeCloseTo(1, 1);
  expect(copy.high - copy.low).toBeGreaterThan(model.high - model.low);
});

test("an item that stops selling is dropped within days, and is back soon after it returns", () => {
  const effect = (day, item) => Number(item !== 2 || day < 100 || day >= 300);
  const store = madeUpStore({ days: 303, effect });
  expect(planOn(store, 104, 2).quantity).toBe(0);
  expect(planOn(store, 299, 2).quantity).toBe(0);
  expect(errorOn(store, 302, 2)).toBeLessThan(0.25);
  expect(errorOn(store, 104, 0)).toBeLessThan(0.1);
});

test("a seasonal item is ready at its old level on the first day of its season", () => {
  const away = (day) => day >= 100 && day < 365;
  const store = madeUpStore({ days: 365, effect: (day, item) => Number(item !== 2 || !away(day)) });
  store.items[2].notOffered = Array.from({ length: 400 }, (_, day) => Number(away(day)));
  expect(planOn(store, 200, 2)).toMatchObject({ offered: false, quantity: 0 });
  expect(errorOn(store, 365, 2)).toBeLessThan(0.2);
});

test("an item that was only ever made at weekends is planned for weekends alone", () => {
  const store = madeUpStore({
    days: 90,
    effect: (day, item) => Number(item !== 3 || day % 7 >= 5),
  });
  expect(planOn(store, 86, 3).quantity).toBe(0);
  expect(errorOn(store, 89, 3)).toBeLessThan(0.25);
});

test("an item that sells one a day is made one a day", () => {
  const store = madeUpStore({ days: 200, rates: [100, 1] });
  const plans = Array.from({ length: 28 }, (_, day) => planOn(store, 60 + 5 * day, 1).quantity);
  expect(plans.filter((units) => units === 1).length).toBeGreaterThan(18);
  expect(Math.max(...plans)).toBeLessThanOrEqual(2);
});

test("three days of history give a plan near them, with a range that admits the weekend", () => {
  const store = madeUpStore({ days: 3 });
  expect(errorOn(store, 3)).toBeLessThan(0.2);
  const { low, high } = planOn(store, 5);
  expect(high / low).toBeGreaterThan(1.7);
});

test("with no history an item gets its typed quantity, its minimum, or an honest nothing", () => {
  const items = [
    { id: "typed", sold: [], terms: {}, start: { quantity: 40 } },
    { id: "minimum", sold: [], terms: { minimum: 6 } },
    { id: "unknown", sold: [], terms: {}, start: { sellsLike: "minimum" } },
  ];
  const store = { firstDay: FIRST_DAY, calendar: [], items };
  for (const day of [-5, 0, 30]) {
    expect(planOn(store, day, 0).quantity).toSatisfy((units) => units >= 38 && units <= 43);
    expect(planOn(store, day, 1).quantity).toBe(6);
    expect(planOn(store, day, 2).reasons).toEqual([{ kind: "no-history", amount: 0 }]);
  }
});
