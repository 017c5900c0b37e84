import { crc32 } from "node:zlib";
import type { Day } from "@daybake/core/days";
import { currencyDecimals, roundMoney } from "@daybake/core/money";
import { Refusal } from "@daybake/core/refusal";
import { Items, type SaleLine } from "@daybake/tills";
import { type DayLines, NO_RECEIPT, NO_TIME } from "./history/day-lines.ts";

/** Fifty times a busy bakery's. Matching a day against earlier imports is done in one go. */
const MAX_LINES_A_DAY = 50_000;

/** An import's lines by date, packed so that millions fit in memory. */
export class Ledger {
  readonly items = new Items();
  /** Until the import numbers them, `tillItemIds` holds indexes into `items.all`. */
  readonly days = new Map<Day, DayLines>();
  private readonly minorUnits: number;

  constructor(currency: string) {
    this.minorUnits = 10 ** currencyDecimals(currency);
  }

  readonly add = (line: SaleLine): void => {
    let day = this.days.get(line.date);
    if (!day) {
      day = { seconds: [], tillItemIds: [], quantities: [], revenues: [], receipts: [] };
      this.days.set(line.date, day);
    }
    if (day.seconds.push(line.seconds ?? NO_TIME) > MAX_LINES_A_DAY) {
      throw new Refusal("too_large", `${line.date} has more than ${MAX_LINES_A_DAY} sale lines.`);
    }
    day.tillItemIds.push(this.items.of(line).index);
    day.quantities.push(line.quantity);
    day.revenues.push(line.revenue === null ? null : toMoney(line.revenue * this.minorUnits));
    day.receipts.push(receiptHash(line.receipt));
  };
}

function toMoney(amount: number): number {
  // Nearly every amount is whole already, and careful rounding is slow.
  const nearest = Math.round(amount);
  return (Math.abs(amount - nearest) < 0.25 ? nearest : roundMoney(amount)) || 0;
}

/** The same before and after a spreadsheet has had the number. */
function receiptHash(receipt = ""): number {
  const number = Number(receipt);
  if (Number.isSafeInteger(number)) return number % 2 ** 30;
  // A spreadsheet keeps 15 digits, which makes all long numbers alike.
  return Number.isFinite(number) ? NO_RECEIPT : crc32(receipt.trim()) >>> 2;
}
