import { readFileSync } from "node:fs";
import { DailyTotals } from "../daily-totals.ts";
import { type ReadOptions, readSales } from "../read-sales.ts";
import type { SaleLine } from "../sale-line.ts";

export function exported(name: string): Buffer {
  return readFileSync(new URL(`exports/${name}`, import.meta.url));
}

/** A file's reading, with its lines, and its totals as `date item: quantity for revenue`. */
export async function read(file: Uint8Array | string[], options: Partial<ReadOptions> = {}) {
  const sales: SaleLine[] = [];
  const bytes = Array.isArray(file) ? Buffer.from(file.join("\n")) : file;
  const reading = await readSales(bytes, { ...options, onLine: (line) => sales.push(line) });
  const sums = new DailyTotals();
  sales.forEach(sums.add);
  const totals = sums.list().map(({ date, item, quantity, revenue }) => {
    return `${date} ${item}: ${quantity}${revenue === null ? "" : ` for ${revenue}`}`;
  });
  return { ...reading, sales, totals };
}
