import { setImmediate as nextTurn } from "node:timers/promises";
import { Refusal } from "@daybake/core/refusal";
import Papa from "papaparse";
import type { Batch, Row, Sheet } from "./sheet.ts";
import { encodingOf, textChunks } from "./text.ts";

// On a tie the earlier wins: commas also turn up inside numbers and names.
const SEPARATORS = ["\t", ";", "|", ","];
const MAX_ROW_LENGTH = 1_000_000;

export function csvSheet(bytes: Uint8Array, name = ""): Sheet {
  const encoding = encodingOf(bytes);
  const [start] = textChunks(bytes, encoding);
  const delimiter = separatorOf(start?.text ?? "");

  async function* batches(): AsyncGenerator<Batch> {
    const parser = new Papa.Parser({ delimiter, newline: "\n" });
    let rest = "";
    let line = 1;
    for (const { text, progress } of textChunks(bytes, encoding)) {
      const input = rest + text;
      const parsed: Papa.ParseResult<string[]> = parser.parse(input, 0, progress < 1);
      rest = input.slice(parsed.meta.cursor);
      const hasBreaksInCells = countBreaks(input) > parsed.data.length - (progress < 1 ? 0 : 1);
      const rows: Row[] = [];
      for (const cells of parsed.data) {
        rows.push({ line, cells });
        line += hasBreaksInCells ? 1 + countBreaks(cells.join()) : 1;
      }
      // A stray quotation mark swallows the rows after it, which must not pass unnoticed.
      const broken = parsed.errors.map(({ row }) => rows[row ?? 0]).find(swallowsRows);
      if (broken) throw unclosedQuote(broken.line);
      if (rest.length > MAX_ROW_LENGTH) throw unclosedQuote(line);
      yield { rows, progress };
      await nextTurn();
    }
  }
  return { name, isWorksheet: false, batches };
}

function swallowsRows(row: Row | undefined): boolean {
  return row !== undefined && row.cells.some((cell) => cell.includes("\n"));
}

function unclosedQuote(line: number): Refusal {
  const cause = "has a quotation mark that is never closed, or has no end";
  return new Refusal("invalid", `Line ${line} ${cause}. Correct it, or export the file again.`);
}

function countBreaks(text: string): number {
  let count = 0;
  for (let at = text.indexOf("\n"); at !== -1; at = text.indexOf("\n", at + 1)) count++;
  return count;
}

/** The separator that gives the largest block of equally wide rows, whatever stands above it. */
function separatorOf(start: string): string {
  const blocks = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(start, { delimiter, newline: "\n", preview: 200 });
    const byWidth = Map.groupBy(data, (cells) => cells.length);
    return Math.max(0, ...[...byWidth].map(([width, rows]) => (width - 1) * rows.length));
  });
  return SEPARATORS[blocks.indexOf(Math.max(...blocks))] ?? ",";
}
