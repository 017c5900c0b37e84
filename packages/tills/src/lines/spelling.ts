// Reads dates and numbers the way their file spells them.
import type { Day } from "@daybake/core/days";
import { type DateOrder, type DecimalMark, FileNeedsAnswer } from "@daybake/core/till-files";
import { memo } from "../cells/memo.ts";
import { type DateReadings, parseDate, parseTime } from "../cells/moments.ts";
import { numberReadings } from "../cells/numbers.ts";
import type { SalesTable } from "../layout/tables.ts";

/** Why one row cannot be read. It is no Error, since a file may have millions and needs no stack. */
export class Unreadable {
  readonly reason: string;

  constructor(reason: string) {
    this.reason = reason;
  }
}

/** A cell that has two meanings. The row is read again once the rest of the file has settled it. */
export class Unsettled {
  readonly kind: "dateOrder" | "decimalMark";
  readonly value: string;

  constructor(kind: Unsettled["kind"], value: string) {
    this.kind = kind;
    this.value = value.trim();
  }
}

export function quoted(cell: string): string {
  return JSON.stringify(cell.trim().slice(0, 40).toWellFormed());
}

export class Spelling {
  readonly date = memo(parseDate);
  readonly time = memo(parseTime);
  private readonly readings = memo(numberReadings);
  private readonly tables: SalesTable[];
  dateOrder: DateOrder | undefined;
  private decimalMark: DecimalMark | undefined;

  constructor(tables: SalesTable[]) {
    this.tables = tables;
  }

  day(readings: DateReadings, cell: string): Day {
    if (readings.proves) {
      this.dateOrder ??= readings.proves;
      if (readings.proves !== this.dateOrder) {
        throw new Unreadable(
          `The date ${quoted(cell)} is not ${this.dateOrder}, as the others are.`,
        );
      }
    }
    if (readings["day-first"] === readings["month-first"]) return readings["day-first"];
    if (!this.dateOrder) throw new Unsettled("dateOrder", cell);
    return readings[this.dateOrder];
  }

  /** Null for an empty cell or a dash. */
  number(cell: string, what: string): number | null {
    const readings = this.readings(cell);
    if (!readings) {
      if (/^[\s\p{Sc}–—-]*$/u.test(cell)) return null;
      throw new Unreadable(`The ${what} ${quoted(cell)} is not a number.`);
    }
    if (readings.point === readings.comma) return readings.point;
    if (!this.decimalMark) throw new Unsettled("decimalMark", cell);
    return readings[this.decimalMark];
  }

  /** What the file itself proves comes before any answer, which may be from another day's file. */
  async settle({ kind, value }: Unsettled, line: number, table: SalesTable): Promise<void> {
    const { answers, layout } = table;
    if (kind === "dateOrder") {
      this.dateOrder =
        (await this.proof(dateCells, (cell) => this.date(cell)?.proves)) ??
        answers.dateOrder ??
        (layout.till && this.date(value)?.hasDots ? "day-first" : layout.till?.dateOrder);
      if (this.dateOrder) return;
      const cause = "could be day first or month first, and no date in the file settles it";
      const message = `The date ${quoted(value)} on line ${line} ${cause}.`;
      throw new FileNeedsAnswer({ kind, message, line, value });
    }
    this.decimalMark =
      (await this.proof(numberCells, (cell) => this.readings(cell)?.proves)) ?? answers.decimalMark;
    if (this.decimalMark) return;
    const cause = "could have a decimal mark or a thousands mark, and no other number settles it";
    const message = `The number ${quoted(value)} on line ${line} ${cause}.`;
    throw new FileNeedsAnswer({ kind, message, line, value });
  }

  private async proof<Proven>(
    cellsOf: (table: SalesTable, cells: string[]) => (string | undefined)[],
    proves: (cell: string) => Proven | undefined,
  ): Promise<Proven | undefined> {
    for (const table of this.tables) {
      for await (const { rows } of table.sheet.batches()) {
        for (const { line, cells } of rows) {
          if (line < table.layout.header.line) continue;
          for (const cell of cellsOf(table, cells)) {
            const proven = proves(cell ?? "");
            if (proven) return proven;
          }
        }
      }
    }
    return undefined;
  }
}

function dateCells({ layout }: SalesTable, cells: string[]): (string | undefined)[] {
  return layout.shape === "date-columns" ? cells : [cells[layout.columns.date ?? -1]];
}

function numberCells({ layout }: SalesTable, cells: string[]): (string | undefined)[] {
  const { quantity, netTotal, total, gross, unitPrice, price, discount, tax } = layout.columns;
  const columns = [quantity, netTotal, total, gross, unitPrice, price, discount, tax];
  return [...columns, ...layout.grid].map((column) => cells[column ?? -1]);
}
