// How several imports' accounts of one date become one, in which each sale counts once.
import {
  type DayLines,
  NO_RECEIPT,
  NO_TIME,
  type Sale,
  salesOf,
  type Teller,
} from "./day-lines.ts";
import { withoutRepeats } from "./repeats.ts";

/** What one import says of one date. */
export interface Account extends Teller {
  isWhole: boolean;
  lines: DayLines;
}

const MINUTES_AND_UNTIMED = 1441;

/**
 * Oldest account first. `part` picks the sales of one trading day from a date that has two: an
 * account says nothing of a part in which it has no sales. Pass the result to `withoutDoubles`.
 */
export function mergeDay(accounts: Account[], part: (sale: Sale) => boolean = () => true): Sale[] {
  const told = accounts.flatMap((account) => {
    const sales = salesOf(account.lines, account).filter(part);
    return sales.length > 0 ? { ...account, sales } : [];
  });
  const [oldest = [], ...later] = standing(told).map(({ sales }) => markDetail(sales));
  if (later.length === 0) return oldest;

  const byMoment = Map.groupBy(oldest, momentKey);
  for (const sales of later) {
    for (const [key, newer] of Map.groupBy(sales, momentKey)) {
      const { same = [], other = [] } = Object.groupBy(byMoment.get(key) ?? [], (old) => {
        return newer[0] && mayBeOneTill(old.teller, newer[0].teller) ? "same" : "other";
      });
      byMoment.set(key, other.concat(withoutRepeats(same, newer), newer));
    }
  }
  return [...byMoment.values()].flat();
}

/** Where imports tell of one item in different detail, their sales cannot be matched: the fuller counts. */
export function withoutDoubles(sales: Sale[]): Sale[] {
  if (sales.every(({ detail }) => detail === "timed")) return sales;
  // Before refunds, which may have come after a total was taken.
  const sold = (some: Sale[]) => some.reduce((sum, { quantity }) => sum + Math.max(quantity, 0), 0);
  const byTill = (some: Sale[]) =>
    Map.groupBy(some, ({ teller }) => `${teller.till} ${teller.keyName}`).values();

  return [...Map.groupBy(sales, (sale) => sale.tillItemId).values()].flatMap((ofItem) => {
    const { timed = [], untimed = [], total = [] } = Object.groupBy(ofItem, (sale) => sale.detail);
    let kept = timed;
    for (const coarser of [...byTill(untimed), ...byTill(total)]) {
      const { rivals = [], others = [] } = Object.groupBy(kept, (sale) => {
        return coarser[0] && mayDouble(coarser[0], sale) ? "rivals" : "others";
      });
      if (rivals.length === 0 || sold(coarser) > sold(rivals)) kept = others.concat(coarser);
    }
    return kept;
  });
}

function mayDouble(a: Sale, b: Sale): boolean {
  return a.detail !== b.detail && mayBeOneTill(a.teller, b.teller);
}

/** An item's only line is its total for the day if it has neither a time nor a receipt. */
function markDetail(sales: Sale[]): Sale[] {
  if (sales.every(({ seconds }) => seconds !== NO_TIME)) return sales;
  for (const ofItem of Map.groupBy(sales, ({ tillItemId }) => tillItemId).values()) {
    if (ofItem.some(({ seconds }) => seconds !== NO_TIME)) continue;
    for (const sale of ofItem) {
      const isTotal = ofItem.length === 1 && sale.receipt === NO_RECEIPT && sale.quantity >= 0;
      sale.detail = isTotal ? "total" : "untimed";
    }
  }
  return sales;
}

/** Two tills' sales add up, as do two keys'. Sales from an unknown till may be those of any. */
function mayBeOneTill(a: Teller, b: Teller): boolean {
  const agree = (one: string | null, other: string | null) => !one || !other || one === other;
  return agree(a.till, b.till) && agree(a.keyName, b.keyName);
}

/** Nobody asked for a nightly pull to replace anything, so it leaves an unknown till's sales be. */
function replaces(whole: Account, earlier: Account): boolean {
  return whole.source === "square" ? earlier.till === whole.till : mayBeOneTill(earlier, whole);
}

function standing<Told extends Account>(accounts: Told[]): Told[] {
  let kept: Told[] = [];
  for (const account of accounts) {
    if (account.isWhole) kept = kept.filter((earlier) => !replaces(account, earlier));
    // Square's connection and its export time a sale differently, and the connection has them all.
    const isKnown = kept.some(({ source, till }) => source === "square" && till === account.till);
    if (!isKnown) kept.push(account);
  }
  return kept;
}

/** A total has a key of its own, since only another total can correct it. */
function momentKey({ tillItemId, seconds, detail }: Sale): number {
  return detail === "total"
    ? -tillItemId
    : tillItemId * MINUTES_AND_UNTIMED + Math.floor(seconds / 60) + 1;
}
