/**
 * How trade builds up through a day. Times are minutes after the midnight that starts the trading
 * day, so 01:00 of a night that runs on is 1500.
 */
export interface Pace {
  /** The share of a usual day's units sold before the start of each quarter of an hour. */
  readonly before: Float64Array;
}

export interface Hours {
  opens: number;
  closes: number;
}

const SLOT_MINUTES = 15;
const SLOTS = (48 * 60) / SLOT_MINUTES;

/** An item's own sales outweigh the store's pace once it has sold this many units. */
const UNITS_TO_TRUST = 50;

/** An item that always sells out at noon has no afternoon on record; the store's lends it one. */
const LEAST_STORE_WEIGHT = 0.15;

/**
 * The pace of some weeks' sales, singly or summed by the quarter of an hour. For an item, pass the
 * store's pace too, which fills in where the item has sold little. Null if there is no sale.
 */
export function paceOf(
  sales: Iterable<{ minute: number; units: number }>,
  storePace: Pace | null = null,
): Pace | null {
  const before = new Float64Array(SLOTS + 1);
  for (const { minute, units } of sales) {
    const slot = Math.floor(minute / SLOT_MINUTES);
    if (units > 0 && slot >= 0 && slot < SLOTS) before[slot + 1]! += units;
  }
  for (let slot = 1; slot <= SLOTS; slot++) before[slot]! += before[slot - 1]!;
  const total = before[SLOTS]!;
  if (total === 0) return storePace;

  const lent = storePace
    ? Math.max(UNITS_TO_TRUST / (UNITS_TO_TRUST + total), LEAST_STORE_WEIGHT)
    : 0;
  return {
    before: before.map(
      (units, slot) => (1 - lent) * (units / total) + lent * (storePace?.before[slot] ?? 0),
    ),
  };
}

/** The pace to assume of a store whose sales carry no times. */
export function evenPace({ opens, closes }: Hours): Pace {
  const before = Float64Array.from({ length: SLOTS + 1 }, (_, slot) =>
    Math.min(Math.max((slot * SLOT_MINUTES - opens) / Math.max(closes - opens, 1), 0), 1),
  );
  return { before };
}

/** The share of a usual day's sales made before a time. */
export function shareBefore(pace: Pace, minute: number): number {
  const position = Math.min(Math.max(minute / SLOT_MINUTES, 0), SLOTS);
  const slot = Math.min(Math.floor(position), SLOTS - 1);
  const start = pace.before[slot]!;
  return start + (position - slot) * (pace.before[slot + 1]! - start);
}

/**
 * The share of a usual day's sales that falls within `hours`. Pass the weekday's regular hours if
 * they are shorter than those that the pace was drawn from, as on a Sunday.
 */
export function shareWithin(pace: Pace, hours: Hours, regular?: Hours): number {
  const between = ({ opens, closes }: Hours) =>
    Math.max(shareBefore(pace, closes) - shareBefore(pace, opens), 0);
  const whole = regular ? between(regular) : 1;
  return whole > 0 ? Math.min(between(hours) / whole, 1) : 1;
}

/** The share of one day's trade that had passed at a time, given that day's open hours. */
export function tradePassed(pace: Pace, minute: number, hours?: Hours): number {
  if (!hours) return shareBefore(pace, minute);
  return shareWithin(pace, { opens: hours.opens, closes: minute }, hours);
}
