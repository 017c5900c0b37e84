// What a kitchen tablet tells the server. Each event sets one thing outright, so none depends on
// another having arrived, and an undo is one more event.
import * as yup from "yup";
import type { Day } from "./days.ts";
import { choice, day, flag, id, parse, text, whole } from "./fields.ts";

export const MAX_UNITS = 99_999;
const MAX_EVENTS_PER_REQUEST = 500;
export const MAX_EVENTS_PER_DAY = 20_000;
/** How long a tablet may stay offline and still be heard. */
export const MAX_EVENT_AGE_DAYS = 30;

export const LINE_KINDS = ["walk_in", "order"] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export type KitchenAction =
  /** `units` is what the line said, so that a later change to it does not rewrite what was made. */
  | { type: "check"; productId: string; kind: LineKind; on: boolean; units?: number }
  /** `null` goes back to what was checked off, or else to what the sheet says. */
  | { type: "made"; productId: string; units: number | null }
  /** A bake after the first. 0 units takes it back. */
  | { type: "bake"; productId: string; bakeId: string; units: number }
  | { type: "sold_out"; productId: string; on: boolean }
  /** `prefilled` where the crew left the line as the tablet had filled it in. */
  | { type: "count"; productId: string; discarded: number; kept: number; prefilled: boolean }
  /** No text takes the note back. */
  | { type: "note"; noteId: string; text: string };

export interface Stamp {
  /** When it happened, in milliseconds since 1970. */
  at: number;
  /** Above that of every event of the day that the tablet knew. It orders events of one instant. */
  turn: number;
}

/** `date` is the trading day, whatever the time was. */
export type KitchenEvent = KitchenAction & Stamp & { id: string; date: Day };

const MAX_NOTE_LENGTH = 500;
const noteText = text("Note", MAX_NOTE_LENGTH);

export const kitchenNoteSchema = yup.object({ text: noteText.required("Write the note first.") });

/** Its events are read one by one, so that a bad one does not hold up the rest. */
export const queueSchema = yup.object({
  events: yup
    .array()
    .label("Events")
    .required()
    .max(MAX_EVENTS_PER_REQUEST, `Send up to ${MAX_EVENTS_PER_REQUEST} events at a time.`),
});

const units = (label: string): yup.NumberSchema => whole(label, 0, MAX_UNITS);
const productId = id("Product").required();
const on = flag("On").required();

function eventOf<Type extends string, Shape extends yup.ObjectShape>(type: Type, shape: Shape) {
  return yup.object({
    id: id("Id").required(),
    date: day().required(),
    at: whole("Time", Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER).required(),
    turn: whole("Turn", 0, Number.MAX_SAFE_INTEGER).required(),
    type: choice("Type", [type]).required(),
    ...shape,
  });
}

const SCHEMAS = {
  check: eventOf("check", {
    productId,
    kind: choice("Kind", LINE_KINDS).required(),
    on,
    units: units("Checked off"),
  }),
  made: eventOf("made", { productId, units: units("Made").nullable().defined() }),
  bake: eventOf("bake", {
    productId,
    bakeId: id("Bake").required(),
    units: units("Baked").required(),
  }),
  sold_out: eventOf("sold_out", { productId, on }),
  count: eventOf("count", {
    productId,
    discarded: units("Thrown away").required(),
    kept: units("Kept").required(),
    prefilled: flag("Prefilled").default(false),
  }),
  note: eventOf("note", { noteId: id("Note").required(), text: noteText.defined() }),
};

const typed = yup
  .object({
    type: choice("Type", ["check", "made", "bake", "sold_out", "count", "note"]).required(),
  })
  .label("An event");

export function parseEvent(value: unknown): KitchenEvent {
  return parse(SCHEMAS[parse(typed, value).type], value);
}
