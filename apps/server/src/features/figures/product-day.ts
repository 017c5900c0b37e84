import { daysBetween } from "@daybake/core/days";
import { type Money, roundMoney } from "@daybake/core/money";
import { type Opening, unitsLeft, unitsMade, unitsSold } from "@daybake/core/stock";
import { MINUTES_PER_DAY, minutesOf } from "@daybake/core/times";
import { localMoment } from "@daybake/core/zones";
import {
  ASSUMED_COST_SHARE,
  type Hours,
  looksSoldOut,
  missedUnits,
  type Pace,
  tradePassed,
} from "@daybake/planner";
import type { Selectable } from "kysely";
import type { Schema } from "../../platform/database/schema.ts";
import type { ProductFacts, TillDay } from "./facts.ts";

export interface ProductDay extends Omit<Selectable<Schema["productDays"]>, "storeId"> {
  name: string;
  /** At menu prices, what the till's revenue leaves out: all sales, on a day without the till. */
  salesValue: Money | null;
  estimated: boolean;
}

interface Setting {
  zone: string;
  till: TillDay | undefined;
  hours: Hours | undefined;
  pace: Pace | null;
  stock: Opening | undefined;
}

function worth(units: number | null, each: number | null): Money | null {
  return units === null || each === null ? null : roundMoney(units * each);
}

/** The crew's word counts first. Without it, a last sale too early to be chance says the same. */
function sellOutOf(
  facts: ProductFacts,
  sold: number,
  { zone, till, hours, pace }: Setting,
): { minute: number; passed: number | null } | undefined {
  if (facts.soldOutAt) {
    const { day, time } = localMoment(facts.soldOutAt, zone);
    const minute = daysBetween(facts.date, day) * MINUTES_PER_DAY + minutesOf(time);
    const inDay = Math.min(Math.max(minute, 0), 2 * MINUTES_PER_DAY);
    return { minute: inDay, passed: pace && tradePassed(pace, inDay, hours) };
  }
  const minute = facts.lastSaleMinute;
  if (facts.discarded || facts.kept || minute === null || !pace || !till?.lastSaleMinute)
    return undefined;
  // Up to the store's own last sale, so that closing early is not taken for selling out.
  const passed = tradePassed(pace, minute, { opens: 0, closes: till.lastSaleMinute });
  return looksSoldOut(sold, passed) ? { minute, passed } : undefined;
}

/** Nothing where neither the till nor a closing count says what was sold. */
export function productDay(facts: ProductFacts, setting: Setting): ProductDay | undefined {
  const { date, productId, name, price, kept } = facts;
  const counted = facts.discarded !== null;
  const tillSold = setting.till ? facts.tillSold : null;
  if (tillSold === null && !counted) return undefined;

  const { carriedIn = 0, expired = 0 } = setting.stock ?? {};
  const made = (facts.made ?? facts.onSheet) === null ? null : unitsMade(facts.onSheet, facts);
  const shelf = { made: made ?? facts.extraMade, carriedIn };
  const sold = tillSold ?? unitsSold({ ...shelf, left: (facts.discarded ?? 0) + (kept ?? 0) });
  const sellOut = sellOutOf(facts, sold, setting);

  const perishes = facts.shelfLifeDays === 1 && !sellOut;
  const inferred = made === null ? null : Number(perishes) * unitsLeft({ ...shelf, sold });
  const discarded = facts.discarded ?? inferred;
  const wasted = discarded === null ? null : discarded + expired;
  const missed = sellOut
    ? missedUnits({ sold, tradePassed: sellOut.passed, expected: facts.onSheet })
    : 0;
  const cost = facts.cost ?? (price === null ? null : price * ASSUMED_COST_SHARE);

  return {
    date,
    productId,
    name,
    sold,
    byTill: tillSold !== null,
    made,
    discarded: wasted,
    kept,
    soldOut: sellOut !== undefined,
    soldOutMinute: sellOut?.minute ?? null,
    tradePassed: sellOut?.passed ?? null,
    salesValue: worth(setting.till ? facts.unpriced : sold, price),
    wasteValue: worth(wasted, price),
    leftoverCost: worth(wasted, cost),
    missedSalesEstimate: worth(missed, price),
    estimated: wasted !== null && (!counted || (wasted > 0 && facts.cost === null)),
  };
}
