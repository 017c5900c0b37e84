import { expect, test } from "vitest";
import { chooseQuantity, looksSoldOut, missedUnits, replay, walkForward } from "./index.ts";
import { dateOf, errorOn, madeUpStore, planOn, reasonOf, seeded } from "./testing/made-up.ts";

/** Caps an item's sales at `stock(day)`. Customers come evenly, so the time is stock ÷ demand. */
function capSales(item, stock, record) {
  item.sold.forEach((demand, day) => {
    item.sold[day] = Math.min(demand, stock(day));
    record(day, demand >= stock(day) ? stock(day) / demand : undefined);
  });
}

/** From `from` on, the store makes what the plan says and learns only that it sold out. */
function followThePlan(store, from) {
  const made = store.items.map(() => []);
  for (const item of store.items) item.soldOut = new Map();
  const range = { from: dateOf(from), to: dateOf(store.items[0].sold.length - 1) };
  walkForward(store, range, {
    morning(day, demands) {
      store.items.forEach(({ sold, soldOut, terms }, index) => {
        const { toMake } = chooseQuantity(demands[index], terms);
        made[index][day] = toMake;
        if (sold[day] >= toMake) soldOut.set(day, null);
        sold[day] = Math.min(sold[day], toMake);
      });
    },
  });
  return made;
}

const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

test("a sell-out's time gives the missed units by the pace of trade", () => {
  expect(missedUnits({ sold: 60, tradePassed: 0.6 })).toBeCloseTo(40);
  expect(missedUnits({ sold: 60, tradePassed: 0.6, expected: 100 })).toBeCloseTo(40);
  expect(missedUnits({ sold: 60, tradePassed: 1, expected: 100 })).toBe(0);
  expect(missedUnits({ sold: 2, tradePassed: 0 })).toBeLessThan(10);
});

test("without a time, more is missed the earlier the stock fell short of the expected", () => {
  const missed = (sold) => missedUnits({ sold, tradePassed: null, expected: 100 });
  expect(missed(20)).toBeCloseTo(80, -1);
  expect(missed(100)).toSatisfy((units) => units > 10 && units < 30);
  expect(missed(400)).toSatisfy((units) => units >= 0 && units < 5);
});

test("an early last sale means a sell-out for a fast seller, and chance for a slow one", () => {
  expect(looksSoldOut(60, 0.7)).toBe(true);
  expect(looksSoldOut(3, 0.7)).toBe(false);
  expect(looksSoldOut(500, 0.98)).toBe(false);
  expect(looksSoldOut(60, NaN)).toBe(false);
});

test("last sales on a well-stocked shelf are seldom mistaken for sell-outs", () => {
  const chance = seeded(1);
  const mistaken = Array.from({ length: 2000 }, () => {
    const sold = 1 + chance.poisson(20);
    return Number(looksSoldOut(sold, chance.uniform() ** (1 / sold)));
  });
  expect(mean(mistaken)).toBeLessThan(0.01);
});

test("an item that always sold out is planned at its demand, given the times", () => {
  const store = madeUpStore({ days: 100 });
  const item = store.items[1];
  const demands = item.sold.slice(72);
  item.soldOut = new Map();
  capSales(
    item,
    () => 35,
    (day, at) => at && item.soldOut.set(day, at),
  );
  expect(errorOn(store, 100, 1)).toBeLessThan(0.12);
  const { demand } = replay(store, { from: dateOf(72), to: dateOf(99) })[1];
  expect(mean(demand) / mean(demands)).toBeCloseTo(1, 1);
});

test("in imported history the same is worked out from the times of the last sales", () => {
  const store = madeUpStore({ days: 100 });
  const item = store.items[1];
  const lastSale = [];
  capSales(
    item,
    () => 35,
    (day, at) => (lastSale[day] = at ?? 0.98),
  );
  expect(errorOn(store, 96, 1)).toBeGreaterThan(0.4);
  item.lastSale = lastSale;
  expect(errorOn(store, 96, 1)).toBeLessThan(0.15);
});

test.each(["less-waste", "balanced", "fewer-sell-outs"])(
  "a store that follows the %s plan for a year neither spirals down nor climbs",
  (stance) => {
    const store = madeUpStore({ days: 420, rates: [100, 30, 8, 3] });
    for (const item of store.items) item.terms = { stance };
    followThePlan(store, 56);
    for (const item of [0, 1, 2]) expect(errorOn(store, 420, item)).toBeLessThan(0.25);
    expect(planOn(store, 418, 3).quantity).toSatisfy((units) => units >= 2 && units <= 7);
  },
);

test("bare sell-outs alone lift the plan to a doubled demand within four weeks", () => {
  const store = madeUpStore({ days: 130, effect: (day) => (day >= 100 ? 2 : 1) });
  followThePlan(store, 60);
  expect(errorOn(store, 128)).toBeLessThan(0.2);
});

test("an item that fell to nothing is tried again, and found when its customers are back", () => {
  const effect = (day, item) => Number(item !== 3 || day < 60 || day >= 150);
  const store = madeUpStore({ days: 200, effect });
  const made = followThePlan(store, 40)[3];
  expect(mean(made.slice(100, 150))).toBeLessThan(2);
  expect(mean(made.slice(186, 200))).toBeGreaterThan(10);
});

test("a slow seller that has not been made for a week gets a trial", () => {
  const store = madeUpStore({ days: 107, rates: [100, 0.2] });
  expect(planOn(store, 100, 1).quantity).toBe(0);
  store.items[1].sold.fill(0, 100);
  store.items[1].soldOut = new Map([100, 101, 102, 103, 104, 105, 106].map((day) => [day, null]));
  expect(reasonOf(planOn(store, 107, 1), "trial").amount).toBe(1);
});

test("an item with no history and no typed quantity finds its level by selling out", () => {
  const store = madeUpStore({ days: 100 });
  store.items[3].sold.fill(NaN, 0, 60);
  expect(mean(followThePlan(store, 60)[3].slice(86))).toBeGreaterThan(11);
});

test.each([null, 0.01])("a sell-out at %s every day for years lifts the plan only so far", (at) => {
  const store = madeUpStore({ days: 1000 });
  store.items[3].sold.fill(20);
  store.items[3].soldOut = new Map(store.items[3].sold.map((_, day) => [day, at]));
  const [earlier, later] = [494, 998].map((day) => planOn(store, day, 3).quantity);
  expect(later).toSatisfy((units) => units > 20 && units < 140);
  expect(later / earlier).toBeLessThan(1.1);
  expect(errorOn(store, 998, 0)).toBeLessThan(0.12);
});
