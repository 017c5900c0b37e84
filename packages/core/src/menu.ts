import * as yup from "yup";
import { isDay } from "./days.ts";
import { choice, decimal, flag, id, text, weekdays, whole } from "./fields.ts";
import { MAX_QUANTITY } from "./sheets.ts";
import { STANCES } from "./stances.ts";

export const MAX_PRODUCTS = 2000;
export const MAX_MENU_FILE_MEGABYTES = 5;
const MAX_PRICE = 10_000_000_000;

function amount(label: string) {
  return whole(label, 0, MAX_PRICE)
    .min(0, `${label} cannot be negative.`)
    .max(MAX_PRICE, `${label} is too large.`)
    .nullable();
}

function monthDay(label: string) {
  const message = `${label} must be a month and a day such as 12-31.`;
  return text(label, 5)
    .nullable()
    .test("month-day", message, (value) => value == null || isDay(`2000-${value}`));
}

/** What may be typed down a list or brought in from a file. Money is in minor units. */
export const productBasicsSchema = yup.object({
  section: text("Section", 100).min(1, "Section is required."),
  unit: text("Unit", 20).min(1, "Unit is required."),
  price: amount("Price"),
  cost: amount("Cost"),
  batchSize: whole("Batch size", 1, 10_000),
  minimum: whole("Minimum", 0, 10_000),
  shelfLifeDays: whole("Shelf life", 1, 365),
  retired: flag("Retired"),
});

export const productName = text("Name", 200).required();

export const productSchema = productBasicsSchema.shape({
  name: productName,
  section: text("Section", 100).required(),
  batchName: text("Batch name", 20).min(1, "Batch name is required."),
  weekdays: weekdays("Days made"),
  seasonFrom: monthDay("Season start"),
  seasonTo: monthDay("Season end").test(
    "both",
    "A season needs both a start and an end.",
    (to, { parent }) => (to == null) === (parent.seasonFrom == null),
  ),
  stance: choice("Waste or sell-outs", STANCES).nullable(),
  startingQuantity: whole("Starting quantity", 0, MAX_QUANTITY).nullable(),
  sellsLikeId: id("Sells like").nullable(),
});

function upToMenu<Item>(item: yup.ISchema<Item>) {
  return yup
    .array(item)
    .label("Products")
    .required()
    .max(MAX_PRODUCTS, `A menu can have up to ${MAX_PRODUCTS} products.`);
}

export const menuChangesSchema = yup.object({
  products: upToMenu(productBasicsSchema.shape({ id: id("Product").required() }).required()),
});

export const menuOrderSchema = yup.object({ productIds: upToMenu(id("Product").required()) });

export const menuCopySchema = yup.object({ fromStoreId: id("Store").required() });

export const tillItemSchema = yup.object({
  /** Null is "not made here". */
  productId: id("Product").nullable().defined(),
  multiplier: decimal("Units", 0.001, 1000).required(),
});

export type ProductBasics = yup.InferType<typeof productBasicsSchema>;
export type ProductValues = yup.InferType<typeof productSchema>;
export type MenuChanges = yup.InferType<typeof menuChangesSchema>;
export type TillItemMatch = yup.InferType<typeof tillItemSchema>;
