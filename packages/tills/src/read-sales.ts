import type { Day } from "@daybake/core/days";
import { Refusal } from "@daybake/core/refusal";
import { type FileAnswers, type FileColumns, mergeAnswers } from "@daybake/core/till-files";
import { wordKey } from "./cells/names.ts";
import { fileColumns, type Layout } from "./layout/layout.ts";
import { isTotalsLabel, startsWithTotalsLabel } from "./layout/marks.ts";
import { type Asked, findTables, type SalesTable } from "./layout/tables.ts";
import { gridRows } from "./lines/grid-rows.ts";
import { Locations } from "./lines/locations.ts";
import { orderFiller, orderRows } from "./lines/order-rows.ts";
import { cellAt, type RowContext, type RowReader } from "./lines/row-parts.ts";
import { saleRows } from "./lines/sale-rows.ts";
import { Spelling, Unreadable, Unsettled } from "./lines/spelling.ts";
import { MAX_LINES, type SaleLine } from "./sale-line.ts";
import { openSheets } from "./table/open.ts";
import { isBlank, type Row } from "./table/sheet.ts";

const MAX_LISTED_ROWS = 1000;
const MAX_NOTES = 50;

export interface ReadOptions extends Asked {
  /** Gets each line in the file's order. A refusal can still follow, so save nothing yet. */
  onLine: (line: SaleLine) => void;
  /** Gets the share read so far, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** The store's zone, to which times that name their own are moved. */
  zone?: string;
  /** Rows with a later date are unread. */
  latest?: Day;
}

export interface UnreadRow {
  line: number;
  /** Only where several sheets were read. */
  sheet?: string;
  reason: string;
}

export function describeUnread({ line, sheet, reason }: UnreadRow): string {
  return `Line ${line}${sheet ? ` of "${sheet}"` : ""}: ${reason}`;
}

export interface Reading extends FileColumns {
  /** Square, Toast and so on, or null for any other file. */
  till: string | null;
  /** Remember `answers` under this, and pass them back as `remembered`. */
  layoutKey: string;
  answers: FileAnswers;
  lines: number;
  /** The first thousand. */
  unread: UnreadRow[];
  unreadCount: number;
  /** What was left out on purpose, such as a totals row, and what was assumed. */
  notes: string[];
}

/** Reads a till's export. Throws a `Refusal`, which is a `FileNeedsAnswer` where a person can help. */
export async function readSales(bytes: Uint8Array, options: ReadOptions): Promise<Reading> {
  const sheets = await openSheets(bytes);
  const tables = await findTables(sheets, options);
  const [{ layout, sample, layoutKey, answers }] = tables;
  const reading: Reading = {
    till: layout.till?.name ?? null,
    ...fileColumns(layout, sample),
    layoutKey,
    answers,
    lines: 0,
    unread: [],
    unreadCount: 0,
    notes: [],
  };
  const spelling = new Spelling(tables);
  const locations = new Locations(answers.location);

  function note(text: string): void {
    const { notes } = reading;
    if (notes.length < MAX_NOTES && !notes.includes(text)) notes.push(text);
  }

  function emit(line: SaleLine): void {
    if (++reading.lines > MAX_LINES) {
      throw new Refusal(
        "too_large",
        "This file has over ten million sales. Export a shorter period.",
      );
    }
    options.onLine(line);
  }

  function setAside({ line, cells }: Row, { reason }: Unreadable, table: SalesTable): void {
    const kind = kindOfOtherRow(cells, table.layout, spelling);
    const sheet = tables.length > 1 ? table.sheet.name : undefined;
    if (kind) note(`Line ${line}${sheet ? ` of "${sheet}"` : ""} was left out as ${kind}.`);
    else if (++reading.unreadCount <= MAX_LISTED_ROWS) reading.unread.push({ line, sheet, reason });
  }

  for (const [index, table] of tables.entries()) {
    const { zone, latest } = options;
    const reader = rowReader(
      { layout: table.layout, spelling, zone, latest, emit, note },
      locations,
      table,
    );
    for await (const { rows, progress } of table.sheet.batches()) {
      for (let at = 0, row = rows[0]; row; row = rows[++at]) {
        if (row.line <= table.layout.header.line || isBlank(row.cells)) continue;
        try {
          reader.read(row.cells);
        } catch (problem) {
          if (problem instanceof Unreadable) setAside(row, problem, table);
          else if (problem instanceof Unsettled)
            await spelling.settle(problem, rows[at--]?.line ?? 0, table);
          else throw problem;
        }
      }
      options.onProgress?.((index + progress) / tables.length);
    }
    reader.end?.();
  }

  locations.check();
  // A later file of a few days may have no date that settles it.
  reading.answers = mergeAnswers(answers, { dateOrder: spelling.dateOrder });
  if (reading.lines === 0) {
    const [first] = reading.unread;
    const cause = first ? ` Line ${first.line}: ${first.reason}` : "";
    throw new Refusal("invalid", `No sales could be read from this file.${cause}`);
  }
  if (locations.leftOut > 0) note(`Rows of other locations left out: ${locations.leftOut}.`);
  if (locations.addedTogether.length > 0) {
    note(`These locations were added together: ${locations.addedTogether.join(", ")}.`);
  }
  for (const sheet of sheets) {
    if (!tables.some((table) => table.sheet === sheet))
      note(`The sheet "${sheet.name}" was not read.`);
  }
  if (layout.shape === "item-columns") {
    const used = [...layout.grid, layout.columns.date, layout.columns.time];
    const others = layout.labels.filter((_, column) => !used.includes(column));
    if (others.length > 0) note(`These columns were not taken as items: ${others.join(", ")}.`);
  }
  return reading;
}

function rowReader(context: RowContext, locations: Locations, table: SalesTable): RowReader {
  const { layout } = context;
  const fillOrder = layout.till?.hasOrderRows && orderFiller(layout);
  const lineRows = fillOrder ? orderRows : saleRows;
  const reader = layout.shape === "lines" ? lineRows(context) : gridRows(context);
  const width = layout.header.cells.length;
  return {
    end: reader.end,
    read(cells) {
      // In a text file, a separator inside a cell has pushed the later cells along.
      if (cells.length > width && !table.sheet.isWorksheet && !isBlank(cells.slice(width))) {
        throw new Unreadable("It has more cells than the header.");
      }
      if (cells.length <= (layout.pricing?.column ?? -1) && !table.sheet.isWorksheet) {
        throw new Unreadable("It ends before its price.");
      }
      fillOrder?.(cells);
      const { location, date } = layout.columns;
      const isDated = date === undefined || context.spelling.date(cellAt(cells, date)) !== null;
      if (location === undefined || !isDated || locations.admits(cellAt(cells, location)))
        reader.read(cells);
    },
  };
}

/** What a row that holds no sale plainly is, if that is plain. */
function kindOfOtherRow(cells: string[], layout: Layout, spelling: Spelling): string | undefined {
  const { date, item } = layout.columns;
  const isDated = spelling.date(cellAt(cells, date)) !== null;
  if (isTotalsLabel(cellAt(cells, item))) return "a totals row";
  if (isDated) return undefined;
  if (layout.header.cells.every((name, at) => wordKey(name) === wordKey(cellAt(cells, at)))) {
    return "a repeated header";
  }
  if (layout.shape !== "date-columns" && cells.some(startsWithTotalsLabel)) return "a totals row";
  const hasNoItem = layout.shape === "item-columns" || !/\p{L}/u.test(cellAt(cells, item));
  return hasNoItem && !cells.some((cell) => /\d/.test(cell)) ? "a row without figures" : undefined;
}
