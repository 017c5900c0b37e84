import * as yup from "yup";
import { addDays, type Day, type DayRange } from "./days.ts";
import { choice, day, lastDay, text, time } from "./fields.ts";

const DAYS_PLANNABLE = 365;
export const HINTS_A_DAY = 3;
/** The share by which a hint moves a day's demand. */
export const HINT_SIZES = { small: 0.1, medium: 0.2, large: 0.35 };
/** Users are asked "Were you closed?" about this many days. */
export const CLOSED_CHECK_DAYS = 14;

/** The days for which a closure or a hint can be set. */
export function plannableDays(today: Day): DayRange {
  return { from: today, to: addDays(today, DAYS_PLANNABLE) };
}

function plannable(label: string, today: Day): yup.StringSchema {
  const { from, to } = plannableDays(today);
  const message = `Choose a date from today to ${DAYS_PLANNABLE} days ahead.`;
  return day(label).test("plannable", message, (date) => !date || (date >= from && date <= to));
}

/** The hours that the store is open, which only a partial day has. */
function openHours(field: string) {
  const whenPartial = (label: string) =>
    time(label)
      .nullable()
      .when(field, ([kind], schema) =>
        kind === "partial" ? schema.required() : schema.transform(() => null),
      );
  return {
    opensAt: whenPartial("Opening time"),
    closesAt: whenPartial("Closing time").test(
      "order",
      "Closing time must be later than opening time.",
      (closesAt, { parent }) => {
        return !closesAt || !parent.opensAt || parent.opensAt < closesAt;
      },
    ),
  };
}

export function closureSchema(today: Day) {
  return yup.object({
    date: plannable("Date", today).required(),
    lastDate: lastDay(plannable("Last day", today), "date"),
    kind: choice("Kind", ["full", "partial"]).required(),
    ...openHours("kind"),
    reason: text("Reason", 200).default(""),
  });
}

export function hintSchema(today: Day) {
  return yup.object({
    date: plannable("Date", today).required(),
    direction: choice("Direction", ["busier", "slower"]).required(),
    size: choice("Size", ["small", "medium", "large"]).required(),
    note: text("Note", 200).default(""),
  });
}

export const closedCheckSchema = yup.object({
  answer: choice("Answer", ["closed", "partial", "open"]).required(),
  ...openHours("answer"),
});

export type NewClosure = yup.InferType<ReturnType<typeof closureSchema>>;
export type NewHint = yup.InferType<ReturnType<typeof hintSchema>>;
export type ClosedAnswer = yup.InferType<typeof closedCheckSchema>;
