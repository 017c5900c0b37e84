import * as fc from "fast-check";
import type { Day } from "../days.ts";
import { type KitchenEvent, LINE_KINDS } from "../kitchen-events.ts";

const OWN_IDS = ["00000000-0000-4000-8000-00000000000a", "00000000-0000-4000-8000-00000000000b"];

/** A day's events, with so few subjects and instants that they often collide. */
export function anyEvents(
  date: Day,
  from: number,
  productIds: string[],
): fc.Arbitrary<KitchenEvent[]> {
  const productId = fc.constantFrom(...productIds);
  const ownId = fc.constantFrom(...OWN_IDS);
  const units = fc.nat(3);
  const on = fc.boolean();
  const action = fc.oneof(
    fc.record({
      type: fc.constant("check"),
      productId,
      kind: fc.constantFrom(...LINE_KINDS),
      on,
      units,
    }),
    fc.record({ type: fc.constant("made"), productId, units: fc.option(units) }),
    fc.record({ type: fc.constant("bake"), productId, bakeId: ownId, units }),
    fc.record({ type: fc.constant("sold_out"), productId, on }),
    fc.record({
      type: fc.constant("count"),
      productId,
      discarded: units,
      kept: units,
      prefilled: on,
    }),
    fc.record({
      type: fc.constant("note"),
      noteId: ownId,
      text: fc.constantFrom("", "Rain", "Fair"),
    }),
  );
  const event = fc
    .tuple(action, fc.uuid(), fc.nat(3), fc.nat(2))
    .map(([done, id, seconds, turn]) => ({ ...done, id, date, at: from + seconds * 1000, turn }));
  return fc.uniqueArray(event, { selector: ({ id }) => id, maxLength: 30, size: "max" });
}
