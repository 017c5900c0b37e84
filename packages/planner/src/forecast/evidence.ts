import { meanBeyond, normalTail } from "../normal.ts";
import { looksSoldOut, missedUnits } from "../sell-outs.ts";
import type { Item } from "../store.ts";
import type { Counts } from "./counts.ts";
import type { Evidence } from "./item-model.ts";

/** However alike a store's items move, each keeps some of its variance to itself. */
const MOST_SHARED = 0.85;

/** The store's part in an item's errors, as a multiple of what its variance alone implies. */
const SHARED_ERROR = 1;

/** The day's luck is weighed at these standard deviations. */
const LUCK_GRID = Array.from({ length: 21 }, (_, step) => (step - 10) * 0.4);

/** One item's sales on a day, beside its forecast. */
export interface Sales {
  counts: Counts;
  sold: number;
  /** Undefined unless it sold out; then the share of trade passed, or null if unknown. */
  soldOutAt: number | null | undefined;
}

/** A recorded sell-out, or else one inferred from the time of the last sale. */
export function soldOutAt(item: Item, day: number, sold: number): Sales["soldOutAt"] {
  const recorded = item.soldOut?.get(day);
  if (recorded !== undefined) return recorded;
  const lastSale = item.lastSale?.[day];
  return lastSale !== undefined && looksSoldOut(sold, lastSale) ? lastSale : undefined;
}

/**
 * Turns a day's sales into demand. A sell-out at a known time is extended by the pace of trade.
 * One at an unknown time gets the demand expected beyond it, given how the other items did: when
 * everything sells out, far more was wanted than when one item does.
 */
export function evidenceFrom(day: readonly Sales[], storeVariance: number): Evidence[] {
  const evidence = day.map(({ counts, sold, soldOutAt: tradePassed }) => {
    if (tradePassed == null) return { units: sold, doubt: 0 };
    const missed = missedUnits({ sold, tradePassed, expected: counts.rate });
    return { units: sold + missed, doubt: Math.max(1 - tradePassed, 0) ** 2 };
  });
  if (day.every((sales) => sales.soldOutAt !== null)) return evidence;

  const scores = day.map((sales, index) => scoreOf(sales, evidence[index]!.units, storeVariance));
  const luck = luckOfTheDay(scores.filter((_, index) => day[index]!.sold > 0));
  return day.map((sales, index) =>
    sales.soldOutAt === null ? beyond(sales, scores[index]!, luck) : evidence[index]!,
  );
}

/** An item's normal score is `shared` × the day's luck + `own` × its own. */
interface Score {
  value: number;
  atLeast: boolean;
  shared: number;
  own: number;
}

function scoreOf({ counts, soldOutAt }: Sales, units: number, storeVariance: number): Score {
  const atLeast = soldOutAt === null;
  const score = counts.normalScore(atLeast ? units : units + 0.5);
  const implied = (storeVariance * counts.rate ** 2) / counts.variance;
  const share = Math.min(SHARED_ERROR * implied, MOST_SHARED);
  const value = Math.min(Math.max(score, atLeast ? -6 : -3), 3);
  return { value, atLeast, shared: Math.sqrt(share), own: Math.sqrt(1 - share) };
}

/** The chance of each point of the grid, given all items' scores. */
function luckOfTheDay(scores: readonly Score[]): number[] {
  const logChances = LUCK_GRID.map((luck) => {
    let sum = -(luck ** 2) / 2;
    for (const { value, atLeast, shared, own } of scores) {
      const z = (value - shared * luck) / own;
      sum += atLeast ? Math.log(normalTail(z)) : -(z ** 2) / 2;
    }
    return sum;
  });
  const best = Math.max(...logChances);
  const chances = logChances.map((logChance) => Math.exp(logChance - best));
  const total = chances.reduce((sum, chance) => sum + chance);
  return chances.map((chance) => chance / total);
}

function beyond({ counts, sold }: Sales, score: Score, luck: readonly number[]): Evidence {
  const { value, shared, own } = score;
  let mean = 0;
  let meanSquare = 0;
  luck.forEach((chance, point) => {
    if (chance < 1e-4) return;
    const centre = shared * LUCK_GRID[point]!;
    const z = (value - centre) / own;
    const excess = meanBeyond(z);
    const expected = centre + own * excess;
    mean += chance * expected;
    meanSquare += chance * (expected ** 2 + own ** 2 * (1 - excess * (excess - z)));
  });
  const doubt = Math.min(Math.max(meanSquare - mean ** 2, 0), 1);
  return { units: counts.unitsAt(mean, sold), doubt };
}
