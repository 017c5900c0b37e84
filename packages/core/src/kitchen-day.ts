// From a day's events to its state. The server and every tablet fold them here, and the outcome
// depends only on which events there are: not on their order, nor on how often each is given.
import type { Count } from "./closing-count.ts";
import type { KitchenEvent, LineKind, Stamp } from "./kitchen-events.ts";

export interface Bake {
  bakeId: string;
  units: number;
  at: number;
}

export interface ProductRecord {
  checkedAt: Record<LineKind, number | null>;
  /** The first bake, where the crew entered it. */
  entered: number | null;
  /** What each line said as it was checked off. */
  checkedUnits: Record<LineKind, number | null>;
  /** The first bake for walk-in customers, by either. */
  made: number | null;
  bakes: Bake[];
  extraMade: number;
  soldOutAt: number | null;
  count: Count | null;
}

export interface KitchenDay {
  products: Map<string, ProductRecord>;
  /** By note id. One that was taken back has no text. */
  notes: Map<string, { text: string; at: number }>;
}

export const NOTHING_RECORDED: Readonly<ProductRecord> = {
  checkedAt: { walk_in: null, order: null },
  entered: null,
  checkedUnits: { walk_in: null, order: null },
  made: null,
  bakes: [],
  extraMade: 0,
  soldOutAt: null,
  count: null,
};

/** Events with one subject replace each other. */
function subjectOf(event: KitchenEvent): string {
  if (event.type === "note") return event.noteId;
  const subject = `${event.type} ${event.productId}`;
  if (event.type === "check") return `${subject} ${event.kind}`;
  return event.type === "bake" ? `${subject} ${event.bakeId}` : subject;
}

// Two tablets may each count half the shelves, so what a person entered outranks any prefill.
function rankOf(event: KitchenEvent): number {
  return event.type === "count" && event.prefilled ? 0 : 1;
}

function inOrder(a: KitchenEvent, b: KitchenEvent): number {
  const byId = Number(a.id > b.id) - Number(a.id < b.id);
  return rankOf(a) - rankOf(b) || a.at - b.at || a.turn - b.turn || byId;
}

/** The events of one day that nothing has replaced, in order. They fold to the same as all do. */
export function standingEvents(events: readonly KitchenEvent[]): KitchenEvent[] {
  const latest = new Map([...events].sort(inOrder).map((event) => [subjectOf(event), event]));
  return [...latest.values()].sort(inOrder);
}

function apply(record: ProductRecord, event: KitchenEvent): ProductRecord {
  switch (event.type) {
    case "check": {
      const { kind, on, at, units = null } = event;
      const checkedAt = { ...record.checkedAt, [kind]: on ? at : null };
      const checkedUnits = { ...record.checkedUnits, [kind]: on ? units : null };
      return { ...record, checkedAt, checkedUnits, made: record.entered ?? checkedUnits.walk_in };
    }
    case "made":
      return { ...record, entered: event.units, made: event.units ?? record.checkedUnits.walk_in };
    case "bake": {
      const { bakeId, units, at } = event;
      if (units === 0) return record;
      const bakes = [...record.bakes, { bakeId, units, at }];
      // A fresh bake puts what had sold out back on sale.
      return { ...record, bakes, extraMade: record.extraMade + units, soldOutAt: null };
    }
    case "sold_out":
      return { ...record, soldOutAt: event.on ? event.at : null };
    case "count":
      return { ...record, count: { discarded: event.discarded, kept: event.kept } };
    case "note":
      return record;
  }
}

export function foldDay(events: readonly KitchenEvent[]): KitchenDay {
  const { products, notes }: KitchenDay = { products: new Map(), notes: new Map() };
  for (const event of standingEvents(events)) {
    if (event.type === "note") {
      notes.set(event.noteId, { text: event.text, at: event.at });
    } else {
      const record = products.get(event.productId) ?? NOTHING_RECORDED;
      products.set(event.productId, apply(record, event));
    }
  }
  return { products, notes };
}

/** Places a new event after all that the tablet has seen, even if its clock has gone back. */
export function nextStamp(seen: readonly Stamp[], now: number): Stamp {
  return seen.reduce(
    (next, { at, turn }) => ({ at: Math.max(next.at, at), turn: Math.max(next.turn, turn + 1) }),
    { at: Math.round(now), turn: 0 },
  );
}
