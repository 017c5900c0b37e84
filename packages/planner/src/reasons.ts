import type { Quantity } from "./quantity.ts";

export type ReasonKind =
  // The first step is one of these.
  | "usual" // a usual day of this weekday
  | "starting-quantity" // a new item's typed quantity
  | "sells-like" // a new item's model; `name` is that item's id
  | "no-history" // nothing to go by
  | "closed"
  | "not-offered"
  // What moves demand.
  | "recent-sales"
  | "season" // what happened at this time last year
  | "holiday" // this and the next two carry the holiday's `name`
  | "before-holiday"
  | "after-holiday"
  | "next-to-closure"
  | "school-holiday"
  | "event" // with the event's `name`
  | "weather"
  | "hint"
  | "partly-open"
  // From demand to the quantity.
  | "margin" // weighs leftovers against sell-outs, and may be negative
  | "carried-in"
  | "batch"
  | "minimum"
  | "trial"; // none has been made for a week, so one batch tests whether it would sell

/** One step towards a quantity. The whole `amount`s of an item's steps add up to it. */
export interface Reason {
  kind: ReasonKind;
  name?: string;
  amount: number;
}

/** A cause that multiplies demand by `factor`. */
export interface Cause {
  kind: ReasonKind;
  name?: string;
  factor: number;
}

/**
 * Tells a quantity as steps. The first cause is the starting point, and takes whatever of the
 * expected demand the others leave unexplained. Later steps that round to nothing are dropped.
 */
export function reasonsFor(expected: number, causes: Cause[], quantity: Quantity): Reason[] {
  const reasons: Reason[] = [];
  let total = 0;
  const stepTo = (units: number, kind: ReasonKind, name?: string) => {
    const amount = Math.round(units) - total;
    total += amount;
    if (amount !== 0 || reasons.length === 0) reasons.push({ kind, ...(name && { name }), amount });
  };

  let units = causes.reduce((rest, cause) => rest / cause.factor, expected);
  for (const { kind, name, factor } of causes) {
    units *= factor;
    stepTo(units, kind, name);
  }
  stepTo(quantity.wanted, "margin");
  stepTo(quantity.afterStock, "carried-in");
  stepTo(quantity.inBatches, "batch");
  stepTo(quantity.atLeastMinimum, "minimum");
  stepTo(quantity.toMake, "trial");
  return reasons;
}
