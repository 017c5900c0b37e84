import { crc32 } from "node:zlib";
import type { Day } from "@daybake/core/days";
import { currencyDecimals, roundMoney } from "@daybake/core/money";
import { Refusal } from "@daybake/core/refusal";
import { Items, type SaleLine } from "@daybake/tills";
import { type DayLines, NO_TIME } from "./history/day-lines.ts";

/** Fifty times a busy bakery's. Matching a day against earlier imports is done in one go. */
const MAX_LINES_A_DAY = 50_000;

/** The numbers that make a line. */
const WIDTH = 5;
const FIRST_LINES = 16;
const GROWTH = 1.5;

/** An import's lines by date. They lie outside the heap, which takes several times what it holds. */
export class Ledger {
  readonly items = new Items();
  private readonly days = new Map<Day, { cells: Float64Array<ArrayBuffer>; lines: number }>();
  private readonly minorUnits: number;

  constructor(currency: string) {
    this.minorUnits = 10 ** currencyDecimals(currency);
  }

  readonly add = (line: SaleLine): void => {
    let day = this.days.get(line.date);
    if (!day) {
      day = { cells: new Float64Array(FIRST_LINES * WIDTH), lines: 0 };
      this.days.set(line.date, day);
    }
    if (day.lines === MAX_LINES_A_DAY) {
      throw new Refusal("too_large", `${line.date} has more than ${MAX_LINES_A_DAY} sale lines.`);
    }
    const at = WIDTH * day.lines++;
    if (at === day.cells.length) {
      const bytes = Math.ceil(day.lines * GROWTH) * WIDTH * Float64Array.BYTES_PER_ELEMENT;
      day.cells = new Float64Array(day.cells.buffer.transferToFixedLength(bytes));
    }
    const { cells } = day;
    cells[at] = line.seconds ?? NO_TIME;
    cells[at + 1] = this.items.of(line).index;
    cells[at + 2] = line.quantity;
    cells[at + 3] = line.revenue === null ? NaN : toMoney(line.revenue * this.minorUnits);
    cells[at + 4] = receiptHash(line.receipt);
  };

  dates(): Day[] {
    return [...this.days.keys()].sort();
  }

  /** `ids` has the till item of each of `items.all`. */
  linesOn(date: Day, ids: number[]): DayLines {
    const { cells = [], lines = 0 } = this.days.get(date) ?? {};
    function column(offset: number): number[] {
      const values: number[] = [];
      for (let line = 0; line < lines; line++) values.push(cells[line * WIDTH + offset] ?? NaN);
      return values;
    }
    return {
      seconds: column(0),
      tillItemIds: column(1).map((index) => ids[index] ?? 0),
      quantities: column(2),
      revenues: column(3).map((revenue) => (Number.isNaN(revenue) ? null : revenue)),
      receipts: column(4),
    };
  }
}

function toMoney(amount: number): number {
  // Nearly every amount is whole already, and careful rounding is slow.
  const nearest = Math.round(amount);
  return (Math.abs(amount - nearest) < 0.25 ? nearest : roundMoney(amount)) || 0;
}

/** The same with and without the leading zeros that a spreadsheet drops. */
function receiptHash(receipt = ""): number {
  const number = Number(receipt);
  const isWhole = Number.isInteger(number) && number < 1e15;
  return isWhole ? number % 2 ** 30 : crc32(receipt.trim()) >>> 2;
}
