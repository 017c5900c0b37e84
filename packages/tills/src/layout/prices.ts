import { parseNumber } from "../cells/numbers.ts";
import type { Row } from "../table/sheet.ts";
import type { Columns } from "./layout.ts";

/** Where a line's revenue comes from. */
export interface Pricing {
  column: number;
  isPerUnit: boolean;
  /** The discount column, where it is still to come off. */
  discount?: number;
}

export function choosePricing(columns: Columns, sample: Row[]): Pricing | undefined {
  const { netTotal, total, gross, unitPrice, price, discount } = columns;
  if (netTotal !== undefined) return { column: netTotal, isPerUnit: false };

  const pricedByLine = price !== undefined && isPerLine(price, columns, sample);
  const unit = unitPrice ?? (pricedByLine ? undefined : price);
  if (total !== undefined && !(unit !== undefined && exceedsUnits(total, unit, columns, sample))) {
    return { column: total, isPerUnit: false };
  }
  if (gross !== undefined) return { column: gross, isPerUnit: false, discount };
  if (unit !== undefined) return { column: unit, isPerUnit: true, discount };
  return price === undefined ? undefined : { column: price, isPerUnit: false, discount };
}

function numberAt({ cells }: Row, column: number | undefined): number {
  return Math.abs(parseNumber(cells[column ?? -1] ?? "", "point") ?? NaN);
}

/** A total above price times quantity has tax added on top, or is the whole receipt's. */
function exceedsUnits(total: number, unit: number, columns: Columns, sample: Row[]): boolean {
  const above = sample.filter((row) => {
    const quantity = columns.quantity === undefined ? 1 : numberAt(row, columns.quantity);
    return numberAt(row, total) > numberAt(row, unit) * quantity * 1.02 + 0.01;
  });
  return above.length > sample.length / 2;
}

/** A price is per unit unless, among the sales of one item, it grows with the quantity. */
function isPerLine(price: number, columns: Columns, sample: Row[]): boolean {
  const previous = new Map<string | undefined, { quantity: number; price: number }>();
  let votes = 0;
  for (const row of sample) {
    const item = row.cells[columns.item ?? -1];
    const sale = { quantity: numberAt(row, columns.quantity), price: numberAt(row, price) };
    if (!(sale.quantity > 0 && sale.price > 0)) continue;
    const earlier = previous.get(item);
    previous.set(item, sale);
    if (!earlier || earlier.quantity === sale.quantity) continue;
    if (earlier.price === sale.price) votes--;
    if (Math.abs(earlier.price / earlier.quantity - sale.price / sale.quantity) < 0.006) votes++;
  }
  return votes > 0;
}
