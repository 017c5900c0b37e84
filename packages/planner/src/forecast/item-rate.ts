import { Blend } from "./blend.ts";
import { studentFit } from "./count-step.ts";
import type { Evidence } from "./evidence.ts";
import type { Features } from "./features.ts";
import { Filter, FIRST_WEEKDAY, LEVEL } from "./filter.ts";
import type { Busyness, Footfall } from "./footfall.ts";
import { VIEWS, type ViewValues } from "./views.ts";

/** Views are judged on about the last hundred days. */
const BLEND = { memory: 0.99, sharpness: 0.6 };

/**
 * Slow sellers change more, in proportion, than fast ones. At one unit a day, these are the level's
 * and each weekday's further daily drift.
 */
const SLOW_SELLER = { levelDrift: 0.05, weekdayDrift: 0.012 };

/** Added to each day's units, so that a run of zeros leads to a small rate and not to none. */
const LEAST_UNITS = 0.06;

/** However wild the history, a rate stays between this and a multiple of the item's best sales. */
const LEAST_RATE = 0.001;
const MOST_OVER_BEST = 4;

/** The usual rate follows sales over about this many days. */
const DAYS_OF_USUAL_RATE = 20;

export interface RateLesson {
  units: number;
  /** How much busier than forecast the store was, for which a share is not to blame. */
  luck: number;
  /** How much one unit counts as evidence: below 1 as units come in clumps, or were not on sale. */
  weight: number;
  certainty: number;
}

/** The rate at which an item sells while it is on the shelf, as a blend of its views. */
export class ItemRate {
  readonly #filters = VIEWS.map(({ terms, occasionShare }) => new Filter(terms, occasionShare));
  readonly #blend = new Blend(
    VIEWS.map(({ prior }) => prior),
    BLEND,
  );
  /** Each view's log rate, as of the last call of `expect`. */
  readonly logRates = new Float64Array(VIEWS.length);
  #firstTrend: number;
  #usualRate: number;
  #bestDay: number;

  /** Starts from `usualRate` units on an average day, give or take `spread` on the log scale. */
  constructor(usualRate: number, spread: number, footfall: Footfall, trend: number) {
    this.#firstTrend = trend;
    this.#usualRate = this.#bestDay = usualRate;
    this.#filters.forEach((filter, view) => {
      filter.widen(LEVEL, spread ** 2);
      filter.means[LEVEL] = Math.log(usualRate) - (VIEWS[view]!.ofStore ? trend : 0);
      if (VIEWS[view]!.ofStore) return;
      for (let term = FIRST_WEEKDAY; term < FIRST_WEEKDAY + 7; term++) {
        filter.means[term] = footfall.meanOf(term);
      }
    });
  }

  /** Takes on what is believed of another item, but not its certainty. */
  imitate(other: ItemRate): void {
    this.#filters.forEach((filter, view) => filter.means.set(other.#filters[view]!.means));
    this.#firstTrend = other.#firstTrend;
    this.#usualRate = other.#usualRate;
    this.#bestDay = other.#bestDay;
  }

  passDay(): void {
    const slowness = 1 / (1 + this.#usualRate);
    for (let view = 0; view < VIEWS.length; view++) {
      const filter = this.#filters[view]!;
      const pace = slowness * VIEWS[view]!.speed ** 2;
      filter.passDay();
      filter.widen(LEVEL, pace * SLOW_SELLER.levelDrift ** 2);
      for (let term = FIRST_WEEKDAY; term < FIRST_WEEKDAY + 7; term++) {
        filter.widen(term, pace * SLOW_SELLER.weekdayDrift ** 2);
      }
    }
  }

  /** The blended log rate for a whole day without hints. Each view's own stays in `logRates`. */
  expect(values: ViewValues, busyness: Busyness): number {
    let blended = 0;
    for (let view = 0; view < VIEWS.length; view++) {
      this.logRates[view] = this.#logRate(view, values, busyness);
      blended += this.#blend.weights[view]! * this.logRates[view]!;
    }
    return Math.min(
      Math.max(blended, Math.log(LEAST_RATE)),
      Math.log(MOST_OVER_BEST * (this.#bestDay + 1)),
    );
  }

  /** The variance of the item's log share of the store's trade. */
  variance(values: ViewValues, busyness: Busyness): number {
    return this.#filters[0]!.variance(
      this.#valuesFor(0, values, busyness),
      values.day.itemOccasions,
    );
  }

  /** Scores what each view last expected against the units, given the variance of their log. */
  judge({ exposure }: Features, { sold, units }: Evidence, variance: number, weight: number): void {
    for (let view = 0; view < VIEWS.length; view++) {
      const expected = exposure * Math.exp(this.logRates[view]!);
      const surprise = Math.log((units + 1) / (expected + 1)) / Math.sqrt(variance);
      this.#blend.score(view, weight * studentFit(surprise));
    }
    this.#blend.reweigh();
    this.#bestDay = Math.max(this.#bestDay, sold / exposure);
    this.#usualRate += (weight * (units / exposure - this.#usualRate)) / DAYS_OF_USUAL_RATE;
  }

  /** Takes in the day that `expect` was last asked about. */
  learn(values: ViewValues, busyness: Busyness, lesson: RateLesson): void {
    const { units, luck, weight, certainty } = lesson;
    const { itemOccasions, exposure, doubt, weekday } = values.day;
    for (let view = 0; view < VIEWS.length; view++) {
      const { dailyNoise, ofStore } = VIEWS[view]!;
      const expected = exposure * Math.exp(this.logRates[view]! + (ofStore ? luck : 0));
      this.#filters[view]!.learn(this.#valuesFor(view, values, busyness), itemOccasions, {
        seen: weight * (units + LEAST_UNITS),
        expected: weight * expected,
        noise: dailyNoise ** 2 + (ofStore ? 0 : doubt),
        certainty,
        weekday,
      });
    }
  }

  #logRate(view: number, values: ViewValues, busyness: Busyness): number {
    const terms = this.#valuesFor(view, values, busyness);
    const own = this.#filters[view]!.logRate(terms, values.day.itemOccasions);
    return VIEWS[view]!.ofStore ? busyness.total + own : own;
  }

  #valuesFor(view: number, values: ViewValues, { trend }: Busyness): Float64Array {
    if (!VIEWS[view]!.ofStore) return values.alone;
    return values.share(trend - this.#firstTrend);
  }
}
