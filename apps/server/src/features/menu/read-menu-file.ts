import { decimal, parse, text, whole } from "@daybake/core/fields";
import { Refusal } from "@daybake/core/refusal";
import { decimalMarkOf, itemKey, parseNumber, readTable } from "@daybake/tills";
import * as yup from "yup";

const MAX_PRODUCTS = 2000;
const MAX_PRICE = 10_000_000;

const COLUMNS = {
  name: ["name", "product", "item"],
  section: ["section", "category"],
  unit: ["unit"],
  price: ["price"],
  cost: ["cost"],
  batchSize: ["batch", "batch size"],
  minimum: ["minimum"],
  shelfLifeDays: ["shelf life", "shelf life days"],
};
const NUMBERS = ["price", "cost", "batchSize", "minimum", "shelfLifeDays"] as const;

const rowSchema = yup.object({
  name: text("The name", 200).required(),
  section: text("The section", 100),
  unit: text("The unit", 20),
  price: decimal("The price", 0, MAX_PRICE),
  cost: decimal("The cost", 0, MAX_PRICE),
  batchSize: whole("The batch", 1, 10_000),
  minimum: whole("The minimum", 0, 10_000),
  shelfLifeDays: whole("The shelf life", 1, 365),
});

/** Price and cost are in major units. What the file leaves empty is absent. */
export type MenuRow = yup.InferType<typeof rowSchema>;

export async function readMenuFile(bytes: Uint8Array): Promise<MenuRow[]> {
  const { rows } = await readTable(bytes, {
    names: COLUMNS,
    required: ["name"],
    maxRows: MAX_PRODUCTS,
  });
  const mark = decimalMarkOf(
    rows.flatMap(({ cells }) => NUMBERS.map((column) => cells[column] ?? "")),
  );
  const seen = new Set<string>();

  function readRow(cells: (typeof rows)[number]["cells"]): MenuRow {
    const values: Record<string, unknown> = Object.fromEntries(
      Object.entries(cells).filter(([, cell]) => cell !== ""),
    );
    for (const column of NUMBERS) {
      const cell = cells[column];
      if (!cell) continue;
      values[column] = parseNumber(cell, mark);
      if (values[column] === null)
        throw new Refusal(
          "invalid",
          `"${cell}" under ${COLUMNS[column][0]} is not a clear number.`,
        );
    }
    const row = parse(rowSchema, values);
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
