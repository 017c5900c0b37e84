// The menu as a spreadsheet. What is written reads back the same.
import { parse } from "@daybake/core/fields";
import { MAX_PRODUCTS, productBasicsSchema, productName } from "@daybake/core/menu";
import { currencyDecimals, fromMajorUnits, toMajorUnits } from "@daybake/core/money";
import { Refusal } from "@daybake/core/refusal";
import type { DecimalMark } from "@daybake/core/till-files";
import { decimalMarkOf, itemKey, parseNumber, readTable } from "@daybake/tills";
import { type Cell, toCsv, unescapeFormula } from "../../platform/csv.ts";
import type { Product } from "../../platform/database/tables/menu.ts";
import type { NewProduct } from "./edit-menu.ts";

/** The first name of each is the one that is written. */
const COLUMNS = {
  name: ["name", "product", "item"],
  section: ["section", "category"],
  unit: ["unit"],
  price: ["price"],
  cost: ["cost"],
  batchSize: ["batch", "batch size"],
  minimum: ["minimum"],
  shelfLifeDays: ["shelf life", "shelf life days"],
} satisfies Record<string, [string, ...string[]]>;
type Column = keyof typeof COLUMNS;

const MONEY: Column[] = ["price", "cost"];
const NUMBERS: Column[] = [...MONEY, "batchSize", "minimum", "shelfLifeDays"];

const rowSchema = productBasicsSchema.shape({ name: productName });

export function writeMenuFile(menu: Product[], currency: string): string {
  const columns = Object.keys(COLUMNS) as Column[];
  const cell = (product: Product, column: Column): Cell => {
    const value = product[column];
    const isMoney = typeof value === "number" && MONEY.includes(column);
    return isMoney ? toMajorUnits(value, currency) : value;
  };
  return toCsv(
    columns.map((column) => COLUMNS[column][0]),
    menu.flatMap((product) => {
      return product.retired ? [] : [columns.map((column) => cell(product, column))];
    }),
  );
}

/** 1,250 and 1.250 are open to doubt, except in a currency that has three decimals or none. */
function markIn(cell: string, currency: string): DecimalMark | undefined {
  const decimals = currencyDecimals(currency);
  if (decimals !== 0 && decimals !== 3) return undefined;
  return cell.includes(",") === (decimals === 3) ? "comma" : "point";
}

/** What the file leaves empty is absent from a row. */
export async function readMenuFile(bytes: Uint8Array, currency: string): Promise<NewProduct[]> {
  const { rows } = await readTable<Column>(bytes, {
    names: COLUMNS,
    required: ["name"],
    maxRows: MAX_PRODUCTS,
  });
  const numbers = rows.flatMap(({ cells }) => NUMBERS.map((column) => cells[column] ?? ""));
  const mark = decimalMarkOf(numbers);
  const seen = new Set<string>();

  function readCell(column: Column, cell: string): Cell {
    if (!NUMBERS.includes(column)) return unescapeFormula(cell);
    const number = parseNumber(
      cell,
      mark ?? (MONEY.includes(column) ? markIn(cell, currency) : undefined),
    );
    if (number === null) {
      throw new Refusal("invalid", `"${cell}" under ${COLUMNS[column][0]} is not a clear number.`);
    }
    return MONEY.includes(column) ? fromMajorUnits(number, currency) : number;
  }

  function readRow(cells: Partial<Record<Column, string>>): NewProduct {
    const values = Object.entries(cells).flatMap(([column, cell]) => {
      return cell ? [[column, readCell(column as Column, cell)]] : [];
    });
    const row = parse(rowSchema, Object.fromEntries(values));
    if (seen.has(itemKey(row.name))) throw new Refusal("invalid", `"${row.name}" is listed twice.`);
    seen.add(itemKey(row.name));
    return row;
  }

  return rows.map(({ line, cells }) => {
    try {
      return readRow(cells);
    } catch (error) {
      throw error instanceof Refusal
        ? new Refusal("invalid", `Line ${line}: ${error.message}`)
        : error;
    }
  });
}
