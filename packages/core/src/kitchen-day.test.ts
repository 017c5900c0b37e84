import * as fc from "fast-check";
import { expect, test } from "vitest";
import { inBatches } from "./batches.ts";
import { expectedCount } from "./closing-count.ts";
import { foldDay, nextStamp, standingEvents } from "./kitchen-day.ts";
import { parseEvent } from "./kitchen-events.ts";
import { Refusal } from "./refusal.ts";
import { anyEvents } from "./testing/kitchen-events.ts";

const BUN = "00000000-0000-4000-8000-000000000001";
const LOAF = "00000000-0000-4000-8000-000000000002";
const DATE = "2027-03-10";

function bunAfter(...actions) {
  const events = actions.map((action, turn) => {
    return { id: String(turn), date: DATE, productId: BUN, at: turn, turn, ...action };
  });
  return foldDay(events).products.get(BUN);
}

test("a queue folds to the same day in any order and however often it is given", async () => {
  const replays = anyEvents(DATE, 0, [BUN, LOAF]).chain((events) => {
    const thrice = [...events, ...events, ...events];
    const shuffled = fc.shuffledSubarray(thrice, { minLength: thrice.length });
    return fc.tuple(fc.constant(events), shuffled, fc.nat(thrice.length));
  });
  await fc.assert(
    fc.property(replays, ([events, replayed, cut]) => {
      expect(foldDay(replayed)).toEqual(foldDay(events));
      // As on a tablet, which has the server's standing events and its own queue.
      const onTablet = [...standingEvents(replayed.slice(0, cut)), ...replayed.slice(cut)];
      expect(foldDay(onTablet)).toEqual(foldDay(events));
    }),
  );
});

test("every sound event is read as it was sent, and anything else is refused", async () => {
  // The reader of requests has refused keys such as `__proto__` before any event is read.
  const anyJson = fc
    .jsonValue()
    .filter((value) => Object.keys(value ?? {}).every((key) => !(key in Object.prototype)));
  await fc.assert(
    fc.property(anyEvents(DATE, 0, [BUN]), anyJson, (events, junk) => {
      expect(events.map(parseEvent)).toEqual(events);
      expect(() => parseEvent(junk)).toThrow(Refusal);
    }),
  );
});

test("a fresh bake ends a sell-out, and taking the bake back restores it", () => {
  const soldOut = { type: "sold_out", on: true, at: -5 };
  const bake = { type: "bake", bakeId: "b", units: 12 };
  expect(bunAfter(soldOut, bake)).toMatchObject({ soldOutAt: null, extraMade: 12 });
  expect(bunAfter(soldOut, bake, { ...bake, units: 0 })).toMatchObject({
    soldOutAt: -5,
    extraMade: 0,
  });
});

test("a count that someone entered outranks a later prefill from another tablet", () => {
  const entered = { type: "count", discarded: 4, kept: 1, prefilled: false };
  const prefill = { type: "count", discarded: 0, kept: 0, prefilled: true };
  expect(bunAfter(entered, prefill)?.count).toEqual({ discarded: 4, kept: 1 });
});

test("an undo wins even after the tablet's clock has gone back", () => {
  const check = { type: "check", kind: "walk_in", on: true, at: 9000, turn: 7 };
  const undo = { ...check, on: false, ...nextStamp([check], 10) };
  expect(bunAfter(undo, check)?.checkedAt.walk_in).toBeNull();
});

test("the prefill keeps only what will still be good tomorrow", () => {
  const shelf = { made: 4, carriedIn: 6, onLastDay: 6, sold: 3, soldOut: false, shelfLifeDays: 2 };
  expect(expectedCount(shelf)).toEqual({ discarded: 3, kept: 4 });
  expect(expectedCount({ ...shelf, shelfLifeDays: 1 })).toEqual({ discarded: 7, kept: 0 });
  for (const none of [{ soldOut: true }, { sold: null }, { sold: 30 }]) {
    expect(expectedCount({ ...shelf, ...none })).toEqual({ discarded: 0, kept: 0 });
  }
});

test("a quantity reads in the kitchen's own batches", () => {
  const tray = { batchSize: 12, batchName: "tray" };
  const read = [36, 12, 40, 5].map((quantity) => inBatches(quantity, tray));
  expect(read).toEqual(["3 trays", "1 tray", "3 trays + 4", null]);
  expect(inBatches(20, { batchSize: 10, batchName: "batch" })).toBe("2 batches");
  expect(inBatches(20, { batchSize: 1, batchName: "batch" })).toBeNull();
});
