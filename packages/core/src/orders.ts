import * as yup from "yup";
import { day, flag, id, lastDay, text, weekdays, whole } from "./fields.ts";
import { MAX_QUANTITY } from "./sheets.ts";

const MAX_LINES = 200;

const line = yup.object({
  productId: id("Product").required("Choose a product."),
  quantity: whole("Quantity", 1, MAX_QUANTITY).required(),
});

export const orderSchema = yup.object({
  customer: text("Customer", 100).required(),
  /** A standing order. A pre-order is for `firstDate` alone. */
  repeats: flag("Repeats").default(false),
  firstDate: day().required(),
  lastDate: lastDay(day("Last day"), "firstDate").when("repeats", ([repeats], schema) => {
    return repeats ? schema : schema.transform(() => null);
  }),
  weekdays: weekdays("Weekdays").when("repeats", ([repeats], schema) => {
    return repeats ? schema.required() : schema.min(0);
  }),
  throughTill: flag("Rung up on the till").required(),
  note: text("Note", 200).default(""),
  lines: yup
    .array(line.required())
    .label("Products")
    .required()
    .min(1, "Add at least one product.")
    .max(MAX_LINES, `An order can have up to ${MAX_LINES} products.`),
  /** A change to a running order holds from today, unless it puts a mistake right. */
  correctsPast: flag("Correct past days").default(false),
});

export type OrderValues = yup.InferType<typeof orderSchema>;
