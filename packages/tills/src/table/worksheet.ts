import { serialAsText } from "../cells/moments.ts";
import { mergedDownTo } from "./merges.ts";
import type { Batch, Row, Sheet } from "./sheet.ts";
import { streamXml } from "./xml.ts";
import { damaged, type Part } from "./zip.ts";

export interface Workbook {
  strings: string[];
  dateStyles: boolean[];
  from1904: boolean;
}

const MAX_COLUMNS = 16_384;
/** A program wrote it, and no spreadsheet has opened the file since. It must not pass as empty. */
const NOT_CALCULATED = "a formula without its result";
const DAYS_FROM_1900_TO_1904 = 1462;

/** Cells come as the text that a CSV file would hold, with dates in ISO form. */
export function worksheet(name: string, part: Part, workbook: Workbook): Sheet {
  let merges: Map<string, number> | undefined;

  async function* batches(): AsyncGenerator<Batch> {
    const lastRows = (merges ??= await mergedDownTo(part));
    /** By column, the cells that are merged down from rows above. */
    const merged = new Map<number, { text: string; lastRow: number }>();
    let rows: Row[] = [];
    let row: Row = { line: 0, cells: [] };
    let cell: Record<string, string> = {};
    let column = -1;
    let value = "";
    let hasFormula = false;
    let inValue = false;
    let inPhonetics = false;

    function endRow(): void {
      for (const [at, { text, lastRow }] of merged) {
        if (row.line > lastRow) merged.delete(at);
        else put(row, at, text);
      }
      rows.push(row);
    }

    function endCell(): void {
      const text = cellText(value, cell, workbook);
      put(row, column, text);
      const lastRow = lastRows.get(cell.r ?? "");
      // A date or a name holds for each of its rows, but an amount must count once.
      if (lastRow && Number.isNaN(Number(text))) merged.set(column, { text, lastRow });
    }

    const reading = streamXml(part, {
      open(tag, attributes) {
        if (tag === "rPh") inPhonetics = true;
        inValue = (tag === "v" || tag === "t") && !inPhonetics;
        if (tag === "row") {
          row = { line: Number(attributes.r) || row.line + 1, cells: [] };
          column = -1;
        } else if (tag === "c") {
          cell = attributes;
          hasFormula = false;
          column = attributes.r ? columnOf(attributes.r) : column + 1;
          value = "";
        } else if (tag === "f" && cell.t !== "str") hasFormula = true;
      },
      text(text) {
        if (inValue) value += text;
      },
      close(tag) {
        inValue = false;
        if (tag === "rPh") inPhonetics = false;
        if (tag === "row") endRow();
        if (tag === "c" && value !== "") endCell();
        else if (tag === "c" && hasFormula) put(row, column, NOT_CALCULATED);
      },
    });
    for await (const progress of reading) {
      yield { rows, progress };
      rows = [];
    }
  }
  return { name, isWorksheet: true, batches };
}

function put({ cells }: Row, column: number, text: string): void {
  if (column < 0 || column >= MAX_COLUMNS) throw damaged();
  while (cells.length < column) cells.push("");
  cells[column] = text;
}

/** `AB12` is column 27, counted from 0. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) {
    column = column * 26 + reference.charCodeAt(at) - 64;
  }
  return column - 1;
}

function cellText(value: string, cell: Record<string, string>, workbook: Workbook): string {
  const { t: type = "n", s: style = "0" } = cell;
  if (type === "b") return value === "1" ? "TRUE" : "FALSE";
  if (type !== "n") {
    const text = type === "s" ? (workbook.strings[Number(value)] ?? "") : value;
    // Control characters are stored escaped, as `_x000D_`.
    return text.includes("_x00") ? text.replace(/_x00[01][\dA-F]_/g, " ") : text;
  }
  const number = Number(value);
  if (workbook.dateStyles[Number(style)]) {
    const shift = workbook.from1904 && number >= 1 ? DAYS_FROM_1900_TO_1904 : 0;
    return serialAsText(number + shift) ?? value;
  }
  // A fourth decimal keeps 1.234 from being taken for a number with a thousands point.
  return /\.\d{3}$/.test(String(number)) ? `${number}0` : String(number);
}
