import { array, assert, boolean, integer, nat, property, record } from "fast-check";
import { expect, test } from "vitest";
import { addDays, daysBetween } from "./days.ts";
import { followStock, stockMemory, unitsSold } from "./stock.ts";

const FIRST = "2027-03-01";

function follow(shelfLife, closings, from = 0) {
  const range = { from: addDays(FIRST, from), to: addDays(FIRST, closings.length) };
  const openings = followStock(range, shelfLife, (day) => closings[daysBetween(FIRST, day)]);
  return (index) => openings.get(addDays(FIRST, index)) ?? { carriedIn: 0, expired: 0 };
}

test("the oldest units sell first, so what is kept is the newest", () => {
  const on = follow(2, [
    { made: 10, kept: 5 },
    { made: 3, kept: 6 },
  ]);
  expect(on(1)).toEqual({ carriedIn: 5, onLastDay: 5, expired: 0 });
  expect(on(2)).toEqual({ carriedIn: 3, onLastDay: 3, expired: 3 });
});

test("stock ages across closed days", () => {
  const closings = [{ made: 10, kept: 4 }, undefined, undefined];
  expect(follow(4, closings)(3).carriedIn).toBe(4);
  expect(follow(3, closings)(3)).toEqual({ carriedIn: 0, onLastDay: 0, expired: 4 });
});

test("a count above all that was recorded is believed, but keeping does not renew a unit", () => {
  const on = follow(2, [
    { made: 10, kept: 25 },
    { made: 0, kept: 25 },
    { made: 0, kept: 25 },
  ]);
  expect([1, 2, 3].map((day) => on(day).carriedIn)).toEqual([25, 0, 0]);
});

test("units are conserved from made to sold, kept and discarded", async () => {
  const trade = record({ open: boolean(), made: nat(30), demand: nat(30), spoilt: nat(4) });
  await assert(
    property(integer({ min: 1, max: 5 }), array(trade, { maxLength: 20 }), (life, days) => {
      // A shelf of single units, each known by the day on which it was made.
      let shelf: number[] = [];
      const truth = days.map(({ open, made, demand, spoilt }, today) => {
        shelf = shelf.filter((madeOn) => today - madeOn < life);
        const carriedIn = shelf.length;
        if (!open) return { carriedIn };
        shelf.push(...Array.from({ length: made }, () => today));
        const sold = shelf.splice(0, demand).length;
        const discarded = shelf.splice(0, spoilt).length;
        return { carriedIn, sold, discarded, closing: { made, kept: shelf.length } };
      });

      const on = follow(
        life,
        truth.map((day) => day.closing),
      );
      let unaccounted = 0;
      for (const [index, { carriedIn, sold, discarded, closing }] of truth.entries()) {
        expect(on(index).carriedIn).toBe(carriedIn);
        unaccounted -= on(index).expired;
        if (!closing) continue;
        expect(unitsSold({ ...closing, carriedIn, left: discarded + closing.kept })).toBe(sold);
        unaccounted += closing.made - sold - discarded;
      }
      expect(unaccounted).toBe(on(days.length).carriedIn + on(days.length).expired);
    }),
  );
});

test("a day's stock is the same however far back the reckoning starts", async () => {
  const day = record({ open: boolean(), made: nat(9), kept: nat(20) });
  await assert(
    property(integer({ min: 1, max: 4 }), array(day, { minLength: 12 }), (life, days) => {
      const closings = days.map((closing) => (closing.open ? closing : undefined));
      const last = days.length;
      expect(follow(life, closings, last - stockMemory(life))(last)).toEqual(
        follow(life, closings)(last),
      );
    }),
  );
});
