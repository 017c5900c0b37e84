import { meanBeyond } from "../normal.ts";
import { looksSoldOut, missedUnits } from "../sell-outs.ts";
import type { Item } from "../store.ts";
import type { Counts } from "./counts.ts";

/** A sell-out further than this many standard deviations from the forecast says no more. */
const SCORE_LIMITS = { least: -6, most: 3 };

/** Undefined unless the item sold out; then the share of trade passed, or null if unknown. */
export type SoldOutAt = number | null | undefined;

/** What a day's sales say of an item's demand. */
export interface Evidence {
  sold: number;
  /** The estimated demand. */
  units: number;
  /** The share of the forecast's variance that is left: 0 unless the item sold out. */
  doubt: number;
}

/** A recorded sell-out, or else one inferred from the time of the last sale. */
export function soldOutAt(item: Item, day: number, sold: number): SoldOutAt {
  const recorded = item.soldOut?.get(day);
  if (recorded !== undefined) return recorded;
  const lastSale = item.lastSale?.[day];
  return lastSale !== undefined && looksSoldOut(sold, lastSale) ? lastSale : undefined;
}

/** A sell-out at a known time is extended by the pace of trade. */
export function evidenceFrom(sold: number, tradePassed: SoldOutAt, forecast: Counts): Evidence {
  if (tradePassed === undefined) return { sold, units: sold, doubt: 0 };
  if (tradePassed === null) return beyond(sold, forecast);
  const missed = missedUnits({ sold, tradePassed, expected: forecast.rate });
  return { sold, units: sold + missed, doubt: Math.max(1 - tradePassed, 0) ** 2 };
}

/** With no time, demand is the mean of the forecast's tail, from the units sold upwards. */
function beyond(sold: number, forecast: Counts): Evidence {
  const reached = Math.min(
    Math.max(forecast.normalScore(sold), SCORE_LIMITS.least),
    SCORE_LIMITS.most,
  );
  const score = meanBeyond(reached);
  const doubt = 1 - score * (score - reached);
  // Units grow as the cube of the score, so their mean lies a little above the mean score's.
  const skew = (doubt * Math.sqrt(forecast.variance)) / forecast.rate / 3;
  return { sold, units: forecast.unitsAt(score + skew, sold), doubt };
}
