import * as yup from "yup";
import { flag, time } from "./fields.ts";
import { minutesOf, openMinutes } from "./times.ts";

const weekday = yup.object({
  open: flag("Open").required(),
  opensAt: time("Opening time").required(),
  closesAt: time("Closing time").required(),
});

export const openingHoursSchema = yup.object({
  /** From Sunday to Saturday. */
  week: yup
    .array(weekday.required())
    .label("The week")
    .required()
    .length(7, "The week must have seven days.")
    .test("open", "Open on at least one day.", (week) => week.some((day) => day?.open)),
  sheetTime: time("Sheet time")
    .required()
    .test(
      "early",
      "A sheet is made on its own day, so choose a time before you close. The evening before, use the draft.",
      (sheetTime, { parent }) => {
        const days: unknown[] = Array.isArray(parent.week) ? parent.week : [];
        return !days.some(
          (day) =>
            weekday.isValidSync(day) && day.open && minutesOf(sheetTime) >= openMinutes(day).closes,
        );
      },
    ),
});

export type OpeningHours = yup.InferType<typeof openingHoursSchema>;
