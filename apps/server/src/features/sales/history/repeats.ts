// Which sales of one item in one minute are the same sale, told by two imports.
import type { Sale } from "./day-lines.ts";

/** Two sales agree on a trait where it is equal, or 0 in either: spreadsheets drop such details. */
type Trait = (sale: Sale) => number;

const second: Trait = ({ seconds }) => seconds % 60;
const receipt: Trait = (sale) => sale.receipt;
/** A sale may be corrected or voided, but a refund is a line of its own. */
const sign: Trait = ({ quantity }) => Math.sign(quantity);

/** One way for sales to agree: as keys that are then equal. A sale without a key takes no part. */
type Way = Record<"earlier" | "newer", (sale: Sale) => string | undefined>;

function waysToAgree(start: (sale: Sale) => string, traits: Trait[]): Way[] {
  const [trait, ...rest] = traits;
  if (!trait) return [{ earlier: start, newer: start }];
  return waysToAgree(start, rest).flatMap(({ earlier, newer }) => {
    const equal = (key: Way["newer"]) => (sale: Sale) => key(sale)?.concat(` ${trait(sale)}`);
    const blank = (key: Way["newer"]) => (sale: Sale) => (trait(sale) ? undefined : key(sale));
    return [
      { earlier: equal(earlier), newer: equal(newer) },
      { earlier: blank(earlier), newer },
      { earlier, newer: blank(newer) },
    ];
  });
}

/** The surest first. Looking up keys takes linear time, where comparing each pair would not. */
const WAYS = [
  ...waysToAgree(({ quantity }) => String(quantity), [second, receipt]),
  ...waysToAgree(() => "", [second, receipt, sign]),
];

/**
 * The earlier sales that the newer ones do not repeat or correct. Each newer sale stands for one
 * earlier sale at most, so equal rows within an import stay separate sales.
 */
export function withoutRepeats(earlier: Sale[], newer: Sale[]): Sale[] {
  for (const way of WAYS) {
    if (earlier.length === 0 || newer.length === 0) break;
    const waiting = Map.groupBy(earlier, way.earlier);
    const others = waiting.get(undefined) ?? [];
    waiting.delete(undefined);
    newer = newer.filter((sale) => !waiting.get(way.newer(sale))?.pop());
    earlier = others.concat([...waiting.values()].flat());
  }
  return earlier;
}
