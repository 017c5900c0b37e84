// For a till that writes an order's own details once, on the first of its rows.
import type { Layout } from "../layout/layout.ts";
import type { SaleLine } from "../sale-line.ts";
import { cellAt, type RowContext, type RowReader } from "./row-parts.ts";
import { saleRows } from "./sale-rows.ts";

/** Copies the order's status and location down to its other rows. */
export function orderFiller({ columns, statuses, undone }: Layout): (cells: string[]) => void {
  const shared = [...statuses, ...undone, columns.location ?? []].flat();
  let first: string[] = [];
  return (cells) => {
    if (cellAt(cells, columns.receipt) !== cellAt(first, columns.receipt)) first = cells;
    for (const column of shared)
      cells[column] = cellAt(cells, column).trim() || cellAt(first, column);
  };
}

/** Spreads what came off the whole order over its lines, by their value. */
export function orderRows(context: RowContext): RowReader {
  const { layout, spelling, emit } = context;
  const { receipt, discount, orderDiscount, orderRefund } = layout.columns;
  const fresh = (id: string) => ({ id, lines: [] as SaleLine[], discount: 0, refund: 0 });
  let order = fresh("");
  const rows = saleRows({ ...context, emit: (line) => order.lines.push(line) });

  function end(): void {
    const total = order.lines.reduce((sum, line) => sum + (line.revenue ?? 0), 0);
    const off = Math.min(Math.max(order.discount, 0) + order.refund, total);
    for (const line of order.lines) {
      if (line.revenue && off > 0) line.revenue -= (line.revenue * off) / total;
      emit(line);
    }
  }

  function read(cells: string[]): void {
    const amount = (column?: number) => spelling.number(cellAt(cells, column), "amount") ?? 0;
    // The order's discount includes those that its lines have already had.
    const moreDiscount = amount(orderDiscount) - amount(discount);
    const refund = amount(orderRefund);
    if (cellAt(cells, receipt) !== order.id) {
      end();
      order = fresh(cellAt(cells, receipt));
    }
    rows.read(cells);
    order.discount += moreDiscount;
    order.refund += refund;
  }
  return { read, end };
}
