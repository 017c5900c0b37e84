import type { Demand } from "./demand.ts";
import { hintFactor } from "./hints.ts";
import { normalTail } from "./normal.ts";
import type { Cause } from "./reasons.ts";
import { looksSoldOut, missedUnits } from "./sell-outs.ts";
import { isOffered, openShareOn, type Store } from "./store.ts";

export interface Forecast {
  demand: Demand;
  causes: Cause[];
}

const LEVEL_RATE = 0.15;
const WEEKDAY_RATE = 0.1;
const EVENT_PRIOR = 0.1;

/** Exponential smoothing of each item's level and weekday factors. */
export class Forecaster {
  readonly #store: Store;
  readonly #states;

  constructor(store: Store) {
    this.#store = store;
    this.#states = store.items.map(({ start }) => ({
      level: start && "quantity" in start ? start.quantity : 0,
      weekdays: new Float64Array(7).fill(1),
      days: 0,
    }));
  }

  #causes(day: number): Cause[] {
    const { events = [], hints } = this.#store.calendar[day] ?? {};
    return [
      ...events.map(({ name, effect }): Cause => {
        return { kind: "event", name, factor: 1 + (effect === "busier" ? 1 : -1) * EVENT_PRIOR };
      }),
      { kind: "hint", factor: hintFactor(hints) },
      { kind: "partly-open", factor: openShareOn(this.#store, day) },
    ];
  }

  /** Takes in a day's sales, and returns each item's estimated demand, NaN where unknown. */
  learn(day: number): Float64Array {
    const { calendar, items } = this.#store;
    const today = calendar[day];
    const loneLow = today?.flaggedLow && !calendar[day - 1]?.flaggedLow;
    const factor = this.#causes(day).reduce((product, cause) => product * cause.factor, 1);
    return Float64Array.from(items, (item, index) => {
      const state = this.#states[index]!;
      const sold = Math.max(item.sold[day] ?? NaN, 0);
      if (Number.isNaN(sold) || today?.leftOut || loneLow) return NaN;
      if (!isOffered(this.#store, item, day)) return NaN;
      const lastSale = item.lastSale?.[day] ?? NaN;
      const inferred = looksSoldOut(sold, lastSale) ? lastSale : undefined;
      const tradePassed = item.soldOut?.has(day) ? item.soldOut.get(day) : inferred;
      const weekday = state.weekdays[day % 7]!;
      const expected = state.level * weekday * factor;
      const demand =
        tradePassed === undefined ? sold : sold + missedUnits({ sold, tradePassed, expected });
      state.level +=
        Math.max(LEVEL_RATE, 1 / ++state.days) * (demand / factor / weekday - state.level);
      const ratio = (demand / factor + 1) / (state.level + 1);
      state.weekdays[day % 7]! += Math.max(WEEKDAY_RATE, 3 / (state.days + 7)) * (ratio - weekday);
      return demand;
    });
  }

  /** Forecasts a day after the last one learned. Null for an item that is not offered. */
  forecast(day: number): (Forecast | null)[] {
    const { items } = this.#store;
    const causes = this.#causes(day);
    return items.map((item, index) => {
      if (!isOffered(this.#store, item, day)) return null;
      const like = item.start && "sellsLike" in item.start ? item.start.sellsLike : undefined;
      const own = this.#states[index]!;
      const state =
        (own.days === 0 && this.#states[items.findIndex(({ id }) => id === like)]) || own;
      const usual = state.level * state.weekdays[day % 7]!;
      const mean = causes.reduce((units, cause) => units * cause.factor, usual);
      const spread = Math.sqrt(mean + (0.2 * mean) ** 2) + 0.01;
      const chanceOfAtLeast = (units: number) => normalTail((units - 0.5 - mean) / spread);
      return {
        demand: { mean, chanceOfAtLeast },
        causes: [{ kind: "usual", factor: 1 }, ...causes],
      };
    });
  }
}
