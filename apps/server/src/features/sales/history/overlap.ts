// How several imports' accounts of one date become one, in which each sale counts once.
import type { ImportSource } from "@daybake/core/imports";
import { type DayLines, NO_RECEIPT, NO_TIME, type Sale, salesOf } from "./day-lines.ts";

/** What one import says of one date. */
export interface Account {
  source: ImportSource;
  till: string | null;
  isWhole: boolean;
  lines: DayLines | null;
}

const MINUTES_AND_UNTIMED = 1441;

/** Oldest account first. */
export function mergeDay(accounts: Account[]): Sale[] {
  const [oldest, ...later] = standing(accounts).map(({ lines, till }) => {
    return lines ? salesOf(lines, till) : [];
  });
  if (!oldest || later.length === 0) return oldest ?? [];

  const byMoment = Map.groupBy(oldest, momentKey);
  for (const sales of later) {
    for (const [key, newer] of Map.groupBy(sales, momentKey)) {
      byMoment.set(key, [...withoutRepeats(byMoment.get(key) ?? [], newer), ...newer]);
    }
  }
  const merged = [...byMoment.values()].flat();
  // A file with a few empty times is not a file of totals.
  const hasTotals = [oldest, ...later].some((sales) => {
    return sales.length > 0 && sales.every(({ seconds }) => seconds === NO_TIME);
  });
  return hasTotals ? withoutDoubledTotals(merged) : merged;
}

/** Two tills' sales add up. Sales from an unknown till may be those of any. */
function mayBeOneTill(a: { till: string | null }, b: { till: string | null }): boolean {
  return a.till === b.till || a.till === null || b.till === null;
}

/** Nobody asked for a nightly pull to replace anything, so it leaves an unknown till's sales be. */
function replaces(whole: Account, earlier: Account): boolean {
  return whole.source === "square" ? earlier.till === whole.till : mayBeOneTill(earlier, whole);
}

function standing(accounts: Account[]): Account[] {
  let kept: Account[] = [];
  for (const account of accounts) {
    if (account.isWhole) kept = kept.filter((earlier) => !replaces(account, earlier));
    // Square's connection and its export time a sale differently, and the connection has them all.
    const isKnown = kept.some(({ source, isWhole, lines, till }) => {
      return source === "square" && isWhole && lines && till === account.till;
    });
    if (!isKnown) kept.push(account);
  }
  return kept;
}

function momentKey({ tillItemId, seconds }: Sale): number {
  return tillItemId * MINUTES_AND_UNTIMED + Math.floor(seconds / 60) + 1;
}

/**
 * Of one item in one minute: the earlier sales that the newer ones do not repeat. Each newer sale
 * stands for one earlier sale at most, so equal rows within an import stay separate sales.
 */
function withoutRepeats(earlier: Sale[], newer: Sale[]): Sale[] {
  const left = [...earlier];
  function takeMatch(sale: Sale, agrees: (old: Sale) => boolean): boolean {
    const index = left.findIndex((old) => agrees(old) && mayBeOneSale(old, sale));
    if (index !== -1) left.splice(index, 1);
    return index !== -1;
  }
  const changed = newer.filter((sale) => !takeMatch(sale, (old) => old.quantity === sale.quantity));
  // What is left may be a correction or a void, but a refund is a line of its own.
  for (const sale of changed) takeMatch(sale, (old) => old.quantity * sale.quantity >= 0);
  return left;
}

/** Seconds and receipts tell sales apart only where both have them: spreadsheets drop either. */
function mayBeOneSale(a: Sale, b: Sale): boolean {
  const sameTime = a.seconds === b.seconds || a.seconds % 60 === 0 || b.seconds % 60 === 0;
  const sameReceipt =
    a.receipt === b.receipt || a.receipt === NO_RECEIPT || b.receipt === NO_RECEIPT;
  return sameTime && sameReceipt && mayBeOneTill(a, b);
}

/** Where one import gives an item's total and another its single sales, the fuller one counts. */
function withoutDoubledTotals(sales: Sale[]): Sale[] {
  const units = (some: Sale[]): number => some.reduce((sum, { quantity }) => sum + quantity, 0);
  return [...Map.groupBy(sales, (sale) => sale.tillItemId).values()].flatMap((ofItem) => {
    const { timed = [], untimed = [] } = Object.groupBy(ofItem, ({ seconds }) => {
      return seconds === NO_TIME ? "untimed" : "timed";
    });
    if (!timed[0] || !untimed[0] || !mayBeOneTill(timed[0], untimed[0])) return ofItem;
    return units(untimed) > units(timed) ? untimed : timed;
  });
}
