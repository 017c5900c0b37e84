import * as yup from "yup";
import { whole } from "./fields.ts";

/** How many days after today have a draft. */
export const DAYS_AHEAD = 7;

export const MAX_QUANTITY = 99_999;

/** `null` goes back to the planner's own quantity. */
export const quantitySchema = yup.object({
  quantity: whole("Quantity", 0, MAX_QUANTITY).nullable().defined(),
});

export interface Progress {
  done: number;
  total: number;
}

/** A line with nothing to make is no work, so it counts neither way. */
export function progressOf(lines: readonly { quantity: number; checked: boolean }[]): Progress {
  const work = lines.filter((line) => line.quantity > 0);
  return { done: work.filter((line) => line.checked).length, total: work.length };
}
