import * as yup from "yup";
import { daysBetween } from "./days.ts";
import { choice, day, flag, lastDay, text } from "./fields.ts";

export const MAX_EVENTS = 5000;
const MAX_EVENT_DAYS = 365;
export const MAX_EVENT_TITLE = 200;
export const MAX_CALENDAR_FILE_MEGABYTES = 2;

/** What a calendar file does not say of its events. */
export const eventKindSchema = yup.object({
  kind: choice("Kind", ["event", "holiday", "school_holiday"]).required(),
  effect: choice("Effect", ["busier", "slower"]).default("busier"),
});

export const eventSchema = eventKindSchema.shape({
  title: text("Name", MAX_EVENT_TITLE).required(),
  date: day().required(),
  lastDate: lastDay(day("Last day"), "date").test(
    "length",
    `An event can last up to ${MAX_EVENT_DAYS} days.`,
    (last, { parent }) => !last || !(daysBetween(parent.date, last) >= MAX_EVENT_DAYS),
  ),
  yearly: flag("Every year").default(false),
});

export type EventKind = yup.InferType<typeof eventKindSchema>;
export type EventValues = yup.InferType<typeof eventSchema>;
