export interface Row {
  /** The line of a text file, or the row of a worksheet, counted from 1. */
  line: number;
  cells: string[];
}

export interface Batch {
  rows: Row[];
  /** The share of the sheet read so far, from 0 to 1. */
  progress: number;
}

/** One grid of cells: a text file, or a worksheet. It can be read any number of times. */
export interface Sheet {
  /** Empty for a text file. */
  name: string;
  /** Cells of a worksheet stay in their columns, where a stray separator shifts those of a CSV. */
  isWorksheet: boolean;
  /** Other work gets its turn on the event loop between batches. */
  batches: () => AsyncGenerator<Batch>;
}

export function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === "");
}

/** The first rows that hold anything. */
export async function firstRows(sheet: Sheet, count: number): Promise<Row[]> {
  const found: Row[] = [];
  for await (const { rows } of sheet.batches()) {
    for (const row of rows) {
      if (!isBlank(row.cells)) found.push(row);
      if (found.length === count) return found;
    }
  }
  return found;
}
