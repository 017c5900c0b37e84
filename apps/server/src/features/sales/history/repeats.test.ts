import * as fc from "fast-check";
import { expect, test } from "vitest";
import { withoutRepeats } from "./repeats.ts";

const sale = fc.record({
  seconds: fc.constantFrom(0, 7, 37),
  receipt: fc.nat(2),
  quantity: fc.constantFrom(-1, 0, 1, 2),
});
const agree = (a, b) => a === b || a === 0 || b === 0;
const mayRepeat = (a, b) => {
  return agree(a.seconds, b.seconds) && agree(a.receipt, b.receipt) && a.quantity * b.quantity >= 0;
};

test("a newer sale takes the place of one earlier sale, if any agrees with it", async () => {
  await fc.assert(
    fc.property(fc.array(sale), sale, (earlier, newer) => {
      const left = withoutRepeats(earlier, [newer]);
      const taken = earlier.filter((old) => !left.includes(old));
      expect(taken.map((old) => mayRepeat(old, newer))).toEqual(
        earlier.some((old) => mayRepeat(old, newer)) ? [true] : [],
      );
      expect(withoutRepeats(earlier, earlier.toReversed())).toEqual([]);
    }),
  );
});

test("twice the sales take about twice the looks at them", () => {
  const looksAt = (count) => {
    let looks = 0;
    const sales = (first) =>
      Array.from({ length: count }, (_, index) => ({
        seconds: -1,
        quantity: 1,
        get receipt() {
          looks++;
          return first + index;
        },
      }));
    expect(withoutRepeats(sales(1), sales(1 + count))).toHaveLength(count);
    return looks;
  };
  expect(looksAt(2000) / looksAt(1000)).toBeLessThan(2.1);
});
