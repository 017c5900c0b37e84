// Reads a file that has a row per sale line, or per item and day.
import { memo } from "../cells/memo.ts";
import { zoneLabelled } from "../cells/zone-labels.ts";
import { isTotalsLabel, isUnset, type Mark, markOf, saysYes } from "../layout/marks.ts";
import { nameWithVariant } from "../items.ts";
import { MAX_REVENUE, type SaleLine } from "../sale-line.ts";
import {
  cellAt,
  nameReader,
  readQuantity,
  type RowContext,
  type RowReader,
  whenReader,
} from "./row-parts.ts";
import { quoted, Unreadable } from "./spelling.ts";

/** For an amount keyed in without an item. */
const UNNAMED = "Unnamed item";
/** What a spreadsheet leaves of a long number, 15 digits or an exponent, tells no receipt from the next. */
const CUT_SHORT = /^\s*(\d{15}0+|[\d.,]+e\+\d+)\s*$/i;
const FORMULA_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|NUM|NULL|DIV\/0)!)$/;

export function saleRows(context: RowContext): RowReader {
  const { layout, spelling, emit } = context;
  const { columns, till } = layout;
  const readWhen = whenReader(context);
  const readItem = itemReader(context);
  const readMark = markReader(context);
  const readRevenue = revenueReader(context);
  const readName = nameReader(context);
  const readLabel = memo((cell) => (isUnset(readName(cell)) ? undefined : readName(cell)));

  function read(cells: string[]): void {
    const { date, seconds } = readWhen(cellAt(cells, columns.date), cells);
    const receiptCell = cellAt(cells, columns.receipt);
    const receipt = CUT_SHORT.test(receiptCell) ? "" : receiptCell;
    const item = readItem(cells, seconds !== null || receiptCell !== "");
    const mark = readMark(cells);

    let quantity = readQuantity(spelling, cellAt(cells, columns.quantity));
    const isCounted = quantity !== null;
    const isStruck = mark === "void" || mark === "taken-back";
    const mayOmit = columns.quantity === undefined || till?.omitsQuantity || isStruck;
    if (!isCounted && !mayOmit) throw new Unreadable("It has no quantity.");
    const refunded = readQuantity(spelling, cellAt(cells, columns.refunded));
    quantity = (quantity ?? 1) - Math.abs(refunded ?? 0);
    let revenue = readRevenue(cells, quantity);

    // Tills disagree on which of a refund's figures carries the minus.
    const isNegative = quantity < 0 || (!isCounted && revenue !== null && revenue < 0);
    if (mark === "void" || (mark === "taken-back" && !isNegative)) {
      quantity = 0;
      revenue &&= 0;
    } else if (mark === "refund" || isNegative) {
      quantity = 0 - Math.abs(quantity);
      revenue &&= -Math.abs(revenue);
    }

    const category = readLabel(cellAt(cells, columns.category));
    const code = readLabel(cellAt(cells, columns.code));
    // One code can serve all of an item's variants.
    const itemCode = code && code + (readLabel(cellAt(cells, columns.variant)) ?? "");
    const line: SaleLine = { date, seconds, item, quantity, revenue, category, itemCode, receipt };
    emit(line);
  }
  return { read };
}

function itemReader(context: RowContext): (cells: string[], isOneSale: boolean) => string {
  const { layout } = context;
  const readName = nameReader(context);
  const isTotals = memo(isTotalsLabel);
  const readVariant = memo((cell) => (isUnset(readName(cell)) ? "" : readName(cell)));
  const withVariant = memo((name) => memo((variant) => nameWithVariant(name, variant)));
  return (cells, isOneSale) => {
    const name = readName(cellAt(cells, layout.columns.item));
    const variant = readVariant(cellAt(cells, layout.columns.variant));
    if (FORMULA_ERROR.test(name)) throw new Unreadable(`Its item is the error ${name}.`);
    if (name && variant) return withVariant(name)(variant);
    // Without a time or a receipt, such a row is as likely a day's subtotal as a sale.
    if (!isOneSale && (isTotals(name) || !(name || variant)))
      throw new Unreadable("It has no item.");
    return name || variant || UNNAMED;
  };
}

function markReader({ layout }: RowContext): (cells: string[]) => Mark {
  const status = memo(markOf);
  const isUndone = memo(saysYes);
  return (cells) => {
    let found: Mark = "sale";
    for (const column of layout.statuses) {
      const mark = status(cellAt(cells, column));
      if (mark === "void") return mark;
      if (found === "sale") found = mark;
    }
    for (const column of layout.undone) {
      if (!isUndone(cellAt(cells, column))) continue;
      return /refund/i.test(layout.labels[column] ?? "") ? "taken-back" : "void";
    }
    return found;
  };
}

function revenueReader(context: RowContext): (cells: string[], quantity: number) => number | null {
  const { layout, spelling, note } = context;
  const { pricing, columns, till } = layout;
  const includesTax = memo((label) => {
    const zone = zoneLabelled(label);
    return typeof zone === "string" && /^(Europe|Australia|Asia|Atlantic)\//i.test(zone);
  });

  return (cells, quantity) => {
    if (!pricing) return null;
    const cell = cellAt(cells, pricing.column);
    const price = spelling.number(cell, "price");
    if (price === null) return null;
    let revenue = pricing.isPerUnit ? price * quantity : price;

    const discountCell = cellAt(cells, pricing.discount);
    if (discountCell !== "" && saysYes(discountCell)) {
      const discount = Math.abs(spelling.number(discountCell.replace("%", ""), "discount") ?? 0);
      revenue -= discountCell.includes("%")
        ? (revenue * discount) / 100
        : Math.sign(revenue) * discount;
    }
    if (till?.takesTaxOut && includesTax(cellAt(cells, columns.zone))) {
      const tax = spelling.number(cellAt(cells, columns.tax), "tax") ?? 0;
      if (tax !== 0) note("Tax is counted as part of the price, as it is on the menu.");
      revenue += tax;
    }
    if (Math.abs(revenue) <= MAX_REVENUE) return revenue;
    throw new Unreadable(`The price ${quoted(cell)} is too large to be a sale.`);
  };
}
