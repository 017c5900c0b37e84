import { serialAsText } from "../cells/moments.ts";
import type { Batch, Row, Sheet } from "./sheet.ts";
import { streamXml } from "./xml.ts";
import { damaged, type Part } from "./zip.ts";

export interface Workbook {
  strings: string[];
  dateStyles: boolean[];
  from1904: boolean;
}

const MAX_COLUMNS = 16_384;
const DAYS_FROM_1900_TO_1904 = 1462;

/** Cells come as the text that a CSV file would hold, with dates in ISO form. */
export function worksheet(name: string, part: Part, workbook: Workbook): Sheet {
  async function* batches(): AsyncGenerator<Batch> {
    let rows: Row[] = [];
    let row: Row = { line: 0, cells: [] };
    let cell: Record<string, string> = {};
    let column = -1;
    let value = "";
    let inValue = false;
    let inPhonetics = false;

    const reading = streamXml(part, {
      open(tag, attributes) {
        if (tag === "rPh") inPhonetics = true;
        inValue = (tag === "v" || tag === "t") && !inPhonetics;
        if (tag === "row") {
          row = { line: Number(attributes.r) || row.line + 1, cells: [] };
          column = -1;
        } else if (tag === "c") {
          cell = attributes;
          column = attributes.r ? columnOf(attributes.r) : column + 1;
          value = "";
        }
      },
      text(text) {
        if (inValue) value += text;
      },
      close(tag) {
        inValue = false;
        if (tag === "rPh") inPhonetics = false;
        if (tag === "row") rows.push(row);
        if (tag !== "c" || value === "") return;
        if (column < 0 || column >= MAX_COLUMNS) throw damaged();
        while (row.cells.length < column) row.cells.push("");
        row.cells[column] = cellText(value, cell, workbook);
      },
    });
    for await (const progress of reading) {
      yield { rows, progress };
      rows = [];
    }
  }
  return { name, isWorksheet: true, batches };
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
