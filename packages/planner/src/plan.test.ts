import { STANCES } from "@daybake/core/stances";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { likelyRange, planDays, replay, walkForward } from "./index.ts";
import { dateOf, FIRST_DAY, madeUpStore, planOn } from "./testing/made-up.ts";

const range = (from, to) => ({ from: dateOf(from), to: dateOf(to) });

test("a quantity is told as a usual day and named steps", () => {
  const store = madeUpStore({ days: 96 });
  store.calendar[96] = { hints: [{ direction: "busier", size: "medium" }] };
  store.items[2].terms = { batch: 12, minimum: 72 };
  store.items[2].kept = new Map([[96, 5]]);
  const { reasons, quantity } = planOn(store, 96, 2);
  const amounts = Object.fromEntries(reasons.map(({ kind, amount }) => [kind, amount]));
  expect(reasons[0].kind).toBe("usual");
  expect(amounts.usual).toBeCloseTo(42, -1);
  expect(amounts.hint).toBeOneOf([8, 9]);
  expect(amounts["carried-in"]).toBe(-5);
  expect(amounts.minimum).toBeGreaterThan(0);
  expect(quantity).toBe(72);
});

test("kept stock lowers the day that begins with it, and no other", () => {
  const store = madeUpStore({ days: 60, calendar: (day) => (day === 60 ? { openShare: 0 } : {}) });
  const quantities = () => planDays(store, range(60, 62)).map(({ items }) => items[0].quantity);
  const [, first, second] = quantities();
  store.items[0].kept = new Map([[61, 30]]);
  expect(quantities()).toEqual([0, first - 30, second]);
});

test("ranges widen further ahead, and when the last days' sales have not arrived", () => {
  const store = madeUpStore({ days: 208, rates: [1000, 600] });
  const width = ({ low, high, expected }) => (high - low) / expected;
  const eveBefore = width(planOn(store, 207));
  expect(width(planDays(store, range(200, 207))[7].items[0])).toBeGreaterThan(eveBefore * 1.02);
  for (const item of store.items) item.sold.fill(NaN, 203);
  expect(width(planOn(store, 207))).toBeGreaterThan(eveBefore * 1.02);
});

test("the likely range holds demand on about four days in five", () => {
  const store = madeUpStore({ days: 600, rates: [300, 100, 40, 20, 12] });
  const held = [];
  walkForward(store, range(100, 599), {
    morning(day, demands) {
      store.items.forEach(({ sold }, index) => {
        const { low, high } = likelyRange(demands[index]);
        held.push(sold[day] >= low && sold[day] <= high);
      });
    },
  });
  const share = held.filter(Boolean).length / held.length;
  expect(share).toBeGreaterThan(0.77);
  expect(share).toBeLessThan(0.83);
});

test("a day's or later sales, sell-outs and later weather change no plan", () => {
  const calendar = (day) => ({ temperature: day % 11, rain: day % 3 });
  const store = madeUpStore({ days: 90, calendar });
  const before = planOn(store, 70);
  store.items.push({ id: "later", sold: Array(90).fill(500).fill(NaN, 0, 70), terms: {} });
  store.items[0].sold.fill(999, 70);
  store.items[0].soldOut = new Map([[70, 0.2]]);
  store.calendar.fill({ temperature: 35, rain: 40, openShare: 0, flaggedLow: true }, 71);
  expect(planOn(store, 70)).toEqual(before);
});

test("the order of the menu changes no quantity", () => {
  const store = madeUpStore({ days: 200, rates: [50, 8, 2, 1, 0.5] });
  const quantities = (items) =>
    replay({ ...store, items }, range(100, 199)).map(({ quantity }) => quantity);
  expect(quantities(store.items.toReversed()).toReversed()).toEqual(quantities(store.items));
});

test("a replay gives each day the sheet that it would have had, under each stance", () => {
  const store = madeUpStore({ days: 70, calendar: (day) => (day === 66 ? { openShare: 0 } : {}) });
  const [replayed] = replay(store, range(63, 69));
  for (const stance of STANCES) {
    store.items[0].terms = { stance };
    const sheets = Array.from({ length: 7 }, (_, day) => planOn(store, 63 + day).quantity);
    expect([...replayed.quantity[stance]]).toEqual(sheets);
  }
  expect([...replayed.demand]).toEqual(store.items[0].sold.slice(63).with(3, NaN));
});

test("whatever the history, figures are finite and whole, and the reasons add up", async () => {
  const often = (value, arbitrary) =>
    fc.oneof({ arbitrary: fc.constant(value), weight: 3 }, arbitrary);
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const direction = fc.constantFrom("busier", "slower");
  const day = fc.record({
    openShare: often(1, share),
    flaggedLow: often(false, fc.boolean()),
    holiday: often(undefined, fc.constantFrom("A", "B")),
    events: fc.array(fc.record({ name: fc.constant("Fair"), effect: direction }), { maxLength: 2 }),
    hints: fc.array(fc.record({ direction, size: fc.constant("large") }), { maxLength: 3 }),
    temperature: often(undefined, fc.integer({ min: -40, max: 50 })),
  });
  const units = fc.oneof(fc.nat(5), fc.nat(100_000), fc.constantFrom(0, NaN, -3, 0.25));
  const item = fc.record({
    id: fc.constant("item"),
    sold: fc.array(units, { maxLength: 60, size: "max" }),
    soldOut: fc.array(fc.tuple(fc.nat(60), fc.option(share))).map((days) => new Map(days)),
    start: often(undefined, fc.record({ quantity: fc.nat(50) })),
    terms: fc.record({ batch: fc.integer({ min: 1, max: 24 }) }),
    kept: fc.array(fc.tuple(fc.nat(70), fc.nat(9))).map((days) => new Map(days)),
  });
  const store = fc.record({
    firstDay: fc.constant(FIRST_DAY),
    calendar: fc.array(day, { maxLength: 70, size: "max" }),
    items: fc.array(item, { maxLength: 4 }),
  });
  await fc.assert(
    fc.property(store, (store) => {
      for (const plan of planDays(store, range(60, 62)).flatMap(({ items }) => items)) {
        const amounts = plan.reasons.map(({ amount }) => amount);
        expect([plan.quantity, plan.low, plan.high, ...amounts].every(Number.isInteger)).toBe(true);
        expect(amounts.reduce((sum, amount) => sum + amount)).toBe(plan.quantity);
        expect(plan.low).toSatisfy((low) => low >= 0 && low <= plan.high);
        expect(plan.expected).toSatisfy((units) => units >= 0 && units < 1e7);
      }
    }),
  );
});
