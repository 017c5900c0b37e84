import { addDays, type Day } from "@daybake/core/days";
import sharp from "sharp";

export function smallJpeg(): Promise<Buffer> {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: "tan" } })
    .jpeg()
    .toBuffer();
}

export const UNITS_A_DAY = 20;

/** A till's export: each item sold `UNITS_A_DAY` on each of the days up to `lastDay`. */
export function salesFile(items: string[], lastDay: Day, days: number): Buffer {
  const rows = Array.from({ length: days }, (_, back) => {
    return items.map((item) => `${addDays(lastDay, -back)},${item},${UNITS_A_DAY},30.00\n`);
  });
  return Buffer.from(`date,item,quantity,total\n${rows.flat().join("")}`);
}
