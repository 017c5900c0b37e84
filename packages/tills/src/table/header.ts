import { parseDate } from "../cells/moments.ts";
import { wordKey } from "../cells/names.ts";
import type { Row } from "./sheet.ts";

/** How far down a header may stand, in rows that hold anything. */
export const HEADER_ROWS = 60;

/** For each role, the names that its column goes by, the surest first. */
export type ColumnNames<Role extends string> = Record<Role, readonly string[]>;

/** A header cell's keys: as it stands, and without a unit in brackets, as in `Price (EUR)`. */
function headerKeys(cell: string): string[] {
  const text = cell.slice(0, 200).normalize("NFKC");
  // `Discount (%)` is not the discount.
  if (text.includes("%")) return [wordKey(text.replace("%", "percent"))];
  const bare = text.replace(/[([][^()[\]]*[)\]]|\b(in )?(EUR|USD|GBP|CHF|[DNS][KOE]K)\b/gi, "");
  return [wordKey(text), wordKey(bare)];
}

/** The columns that go by any of the names, in the order of the names. */
export function columnsNamed(header: string[], names: readonly string[]): number[] {
  const keys = header.map(headerKeys);
  const found = new Set<number>();
  for (const name of names.map(wordKey)) {
    for (const form of [0, 1]) {
      keys.forEach((key, column) => key[form] === name && found.add(column));
    }
  }
  return [...found];
}

/**
 * The row that names the most columns, whatever titles stand above it. Where no name is known,
 * it is the row with the most words.
 */
export function findHeader(rows: Row[], names: readonly string[]): Row | undefined {
  const known = new Set(names.map(wordKey));
  let best: { row: Row; score: number } | undefined;
  for (const row of rows.slice(0, HEADER_ROWS)) {
    const words = row.cells.filter((cell) => /\p{L}/u.test(cell) && !parseDate(cell));
    const dates = row.cells.filter((cell) => !/^[\d.,]*$/.test(cell) && parseDate(cell));
    const named = words.filter((cell) => headerKeys(cell).some((key) => known.has(key)));
    // A row with a date is a sale or a title, unless the dates themselves head the columns.
    const isDateHeader = dates.length > 2 && dates.length > words.length;
    if (dates.length > 0 && !isDateHeader) continue;
    const score = named.length * 3 + words.length + dates.length;
    if (!best || score > best.score) best = { row, score };
    if (isDateHeader) break;
  }
  return best?.row;
}
