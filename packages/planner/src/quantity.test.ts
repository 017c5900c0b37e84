import * as fc from "fast-check";
import { expect, test } from "vitest";
import { Counts } from "./forecast/counts.ts";
import { chooseQuantity, termsForServiceLevel } from "./index.ts";

/** Every number from 1 to 100 is as likely, so a quantity reads as a service level. */
const even = {
  mean: 50.5,
  chanceOfAtLeast: (units) => Math.min(Math.max((101 - units) / 100, 0), 1),
};
const toMake = (terms) => chooseQuantity(even, terms).toMake;

test("by default demand is covered on 54% of days, and the stance moves that", () => {
  expect(toMake({})).toBe(54);
  expect(toMake({ stance: "less-waste" })).toBe(37);
  expect(toMake({ stance: "fewer-sell-outs" })).toBeOneOf([70, 71]);
  expect(toMake(termsForServiceLevel(0.895))).toBe(90);
});

test("a cheap item is made more freely than a dear one, and absurd costs stay finite", () => {
  expect(toMake({ price: 300, cost: 30 })).toBe(82);
  expect(toMake({ price: 300, cost: 180 })).toBeOneOf([25, 26]);
  expect(toMake({ price: 300, cost: 0 })).toBeLessThanOrEqual(100);
  expect(toMake({ price: 300, cost: 900 })).toBe(1);
  expect(toMake({ price: 0, cost: 50 })).toBe(54);
});

test("what keeps is made more freely, and what was kept is not made again", () => {
  expect(toMake({ shelfLifeDays: 2 })).toBeGreaterThan(60);
  expect(toMake({ shelfLifeDays: 5 })).toBeGreaterThan(toMake({ shelfLifeDays: 2 }));
  expect(toMake({ carriedIn: 20 })).toBe(34);
  expect(toMake({ carriedIn: 80 })).toBe(0);
});

test("no other whole number of batches, at or above the minimum, earns more", async () => {
  const terms = fc.record({
    price: fc.constant(100),
    cost: fc.integer({ min: 5, max: 90 }),
    batch: fc.integer({ min: 1, max: 40 }),
    minimum: fc.nat(60),
    carriedIn: fc.nat(40),
  });
  await fc.assert(
    fc.property(terms, ({ price, cost, batch, minimum, carriedIn }) => {
      const loss = (made) => {
        let sum = 0;
        for (let demand = 1; demand <= 100; demand++) {
          const spare = made + carriedIn - demand;
          sum += spare > 0 ? spare * cost : (-spare * (price - cost)) / 2;
        }
        return sum;
      };
      const chosen = toMake({ price, cost, batch, minimum, carriedIn });
      expect(chosen % batch).toBe(0);
      expect(chosen).toBeGreaterThanOrEqual(minimum);
      for (let other = Math.ceil(minimum / batch) * batch; other < 150; other += batch) {
        expect(loss(chosen)).toBeLessThanOrEqual(loss(other) + 1e-6);
      }
    }),
  );
});

test.each([
  [1, 1.5],
  [6, 12],
  [200, 1000],
])("chances at mean %d and variance %d match the exact negative binomial", (mean, variance) => {
  const counts = new Counts(mean, variance, 0, false);
  const success = mean / variance;
  const size = mean ** 2 / (variance - mean);
  let exactly = success ** size;
  let atLeast = 1;
  for (let units = 0; units < 3 * mean + 5; units++) {
    expect(Math.abs(counts.chanceOfAtLeast(units) - atLeast)).toBeLessThan(0.01);
    atLeast -= exactly;
    exactly *= ((units + size) / (units + 1)) * (1 - success);
  }
});
