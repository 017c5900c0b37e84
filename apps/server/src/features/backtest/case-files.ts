import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import { type Day, isDay } from "@daybake/core/days";
import { Refusal } from "@daybake/core/refusal";
import Papa from "papaparse";

/** About five million rows. */
const MOST_BYTES = 200 * 2 ** 20;

/** One row of a case's CSV file. A cell that does not hold what is asked of it is refused. */
export interface Row {
  text(column: string): string;
  day(column: string): Day;
  number(column: string): number;
  /** Undefined for an empty cell. */
  optionalNumber(column: string): number | undefined;
  refuse(problem: string): never;
}

export async function readCaseFile(path: string): Promise<string> {
  if ((await stat(path)).size > MOST_BYTES) {
    throw new Refusal("too_large", `${basename(path)} is larger than 200 MB.`);
  }
  return readFile(path, "utf8");
}

/** Calls `visit` for each row. Columns that are not `required` read as empty where missing. */
export async function eachRow(
  path: string,
  required: string[],
  visit: (row: Row) => void,
): Promise<void> {
  const { data, errors } = Papa.parse<string[]>(await readCaseFile(path), { delimiter: "," });
  const header = data[0] ?? [];
  const checkedDays = new Set<string>();
  let line = errors[0]?.row ?? 0;
  const row: Row = {
    text: (column) => data[line]?.[header.indexOf(column)] ?? "",
    day(column) {
      const day = row.text(column);
      if (!checkedDays.has(day) && !isDay(day)) row.refuse(`${column} must be like 2026-01-31`);
      checkedDays.add(day);
      return day;
    },
    number: (column) => row.optionalNumber(column) ?? row.refuse(`${column} is empty`),
    optionalNumber(column) {
      const text = row.text(column).trim();
      if (text === "") return undefined;
      return Math.abs(Number(text)) < 1e9
        ? Number(text)
        : row.refuse(`${column} must be a number under a billion`);
    },
    refuse(problem) {
      throw new Refusal("invalid", `${basename(path)}, row ${line + 1}: ${problem}.`);
    },
  };

  if (errors[0]) row.refuse(errors[0].message);
  const missing = required.find((column) => !header.includes(column));
  if (missing) row.refuse(`there is no column named "${missing}"`);
  for (line = 1; line < data.length; line++) {
    if (data[line]?.some((cell) => cell !== "")) visit(row);
  }
}
