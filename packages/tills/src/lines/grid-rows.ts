// Reads an owner's own spreadsheet: days down and items across, or the other way round.
import { isTotalsLabel } from "../layout/marks.ts";
import type { SaleLine } from "../sale-line.ts";
import {
  cellAt,
  nameReader,
  readQuantity,
  type RowContext,
  type RowReader,
  whenReader,
} from "./row-parts.ts";
import { Unreadable } from "./spelling.ts";

export function gridRows(context: RowContext): RowReader {
  const { layout, spelling, emit } = context;
  const { columns, header, grid } = layout;
  const readWhen = whenReader(context);
  const readName = nameReader(context);
  const hasItemsAcross = layout.shape === "item-columns";

  function read(cells: string[]): void {
    const lines: SaleLine[] = [];
    for (const column of grid) {
      const cell = cellAt(cells, column);
      if (cell.trim() === "") continue;
      const heading = cellAt(header.cells, column);
      const when = readWhen(hasItemsAcross ? cellAt(cells, columns.date) : heading, cells);
      const item = readName(hasItemsAcross ? heading : cellAt(cells, columns.item));
      if (item === "" || isTotalsLabel(item)) throw new Unreadable("It has no item.");
      const quantity = CLOSED.test(cell) ? null : readQuantity(spelling, cell);
      const category = readName(cellAt(cells, columns.category)) || undefined;
      if (quantity !== null) lines.push({ ...when, item, quantity, revenue: null, category });
    }
    lines.forEach(emit);
  }
  return { read };
}

const CLOSED = /^\s*(closed|geschlossen|ruhetag|fermé|cerrado|chiuso|gesloten|lukket|stängt)\s*$/i;
