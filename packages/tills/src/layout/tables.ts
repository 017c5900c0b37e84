// Finds the sales among a file's sheets.
import { createHash } from "node:crypto";
import { Refusal } from "@daybake/core/refusal";
import { type FileAnswers, FileNeedsAnswer, mergeAnswers } from "@daybake/core/till-files";
import { itemKey, wordKey } from "../cells/names.ts";
import { findHeader } from "../table/header.ts";
import { firstRows, type Row, type Sheet } from "../table/sheet.ts";
import { COLUMN_NAMES } from "./column-names.ts";
import { findLayout, type Layout } from "./layout.ts";
import { TILLS } from "./tills.ts";

const SAMPLE_ROWS = 300;
const MAX_COLUMNS = 2000;
const MAX_SHEETS = 400;
const KNOWN_NAMES = [COLUMN_NAMES, ...TILLS.map(({ columns }) => columns ?? {})].flatMap(
  (names) => {
    return Object.values<string[]>(names).flat();
  },
);

export interface SalesTable {
  sheet: Sheet;
  layout: Layout;
  sample: Row[];
  /** The same for every file with these column names. Answers are remembered under it. */
  layoutKey: string;
  answers: FileAnswers;
}

export interface Asked {
  answers?: FileAnswers;
  /** Earlier answers by `layoutKey`. */
  remembered?: ReadonlyMap<string, FileAnswers>;
}

/** The fullest table of sales, and every other sheet that continues it, such as a month a sheet. */
export async function findTables(
  sheets: Sheet[],
  asked: Asked,
): Promise<[SalesTable, ...SalesTable[]]> {
  const wanted = asked.answers?.sheet;
  const chosen = sheets.filter(({ name }) => !wanted || itemKey(name) === itemKey(wanted));
  if (chosen.length === 0)
    throw new Refusal("invalid", `This file has no sheet "${wanted ?? ""}".`);
  if (chosen.length > MAX_SHEETS) {
    throw new Refusal("too_large", `This file has more than ${MAX_SHEETS} sheets.`);
  }

  const tables: SalesTable[] = [];
  const refusals: Refusal[] = [];
  for (const sheet of chosen) {
    const rows = await firstRows(sheet, SAMPLE_ROWS);
    try {
      tables.push(tableIn(sheet, rows, asked));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.push(error);
    }
  }

  const [lead] = tables.toSorted((a, b) => roleCount(b) - roleCount(a));
  if (!lead) throw refusals.toSorted((a, b) => rowsShown(b) - rowsShown(a))[0];
  const start = ({ sample }: SalesTable): string =>
    JSON.stringify(sample.slice(0, 5).map(({ cells }) => cells));
  const starts = new Set([start(lead)]);
  const more = tables.filter((table) => {
    const isCopy = starts.has(start(table));
    starts.add(start(table));
    const isGrid = lead.layout.shape !== "lines" && table.layout.shape === lead.layout.shape;
    return !isCopy && (isGrid || table.layoutKey === lead.layoutKey);
  });
  return [lead, ...more];
}

function tableIn(sheet: Sheet, rows: Row[], { answers, remembered }: Asked): SalesTable {
  if (rows.some(({ cells }) => cells.length > MAX_COLUMNS)) {
    throw new Refusal("too_large", `This file has more than ${MAX_COLUMNS} columns.`);
  }
  const header = findHeader(rows, KNOWN_NAMES);
  if (!header) {
    throw new Refusal("invalid", "This file has no header row. Add one that names its columns.");
  }
  const sample = rows.filter(({ line }) => line > header.line);
  if (sample.length === 0) throw new Refusal("invalid", "This file has no rows under its header.");

  const names = header.cells.map(wordKey).filter((name) => /\p{L}/u.test(name));
  const layoutKey = createHash("sha256").update(names.sort().join()).digest("hex").slice(0, 32);
  const merged = mergeAnswers(remembered?.get(layoutKey), answers);
  return { sheet, sample, layoutKey, answers: merged, layout: findLayout(header, sample, merged) };
}

function roleCount({ layout }: SalesTable): number {
  return Object.values(layout.columns).filter((column) => column !== undefined).length;
}

/** Of several sheets that could not be read, the one to ask about is the one most like a table. */
function rowsShown(refusal: Refusal): number {
  const isAboutColumns = refusal instanceof FileNeedsAnswer && refusal.question.kind === "columns";
  return isAboutColumns ? refusal.question.firstRows.rows.flat().length : 0;
}
