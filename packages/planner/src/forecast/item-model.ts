import { type AbsenceOdds, Absences } from "./absence.ts";
import { Counts } from "./counts.ts";
import type { Evidence } from "./evidence.ts";
import type { BusynessForecast } from "./footfall.ts";
import type { ItemRate } from "./item-rate.ts";
import { Scatter } from "./scatter.ts";
import type { ViewValues } from "./views.ts";

/** Before an item's own errors are known: variance = clumping × mean + (noise × mean)² + doubt. */
const CLUMPING = 1.6;
const DAILY_NOISE = 0.065;

/** How many units count as one purchase when learning, for an item of ordinary scatter. */
const UNITS_PER_PURCHASE = 1.5;

/** A log rate's variance raises the mean and the spread only this far. */
const MOST_VARIANCE = 0.5;

/** The share of the log-normal's excess of mean over median that is added. */
const MEAN_OVER_MEDIAN = 0.6;

/** One squared error counts for at most this many usual ones. */
const LARGEST_SQUARED_ERROR = 7;

/** Zeros by chance are judged with this much more dispersion, so that few are called absences. */
const BENEFIT_OF_DOUBT = 0.1;

/** An item's scatter starts at the store's, and follows its own last 200 days or so. */
const ITEM_SCATTER = { priorDays: 10, forgetting: 0.005 };
export const STORE_SCATTER = { priorDays: 10, forgetting: 0 };
export const WEEKDAY_SCATTER = { priorDays: 40, forgetting: 0 };

/** Below this rate, counting noise hides how erratic a kind of day is. */
const TELLING_RATE = 10;

/** What all of a store's items share on one day. */
export interface Morning {
  values: ViewValues;
  busyness: BusynessForecast;
  absenceOdds: AbsenceOdds;
  storeScatter: Scatter;
  /** For this weekday, or for special days. */
  dayScatter: Scatter;
}

/** One item's rate, absences and scatter, which together make its distribution of demand. */
export class ItemModel {
  readonly rate: ItemRate;
  readonly absences = new Absences();
  readonly #scatter = new Scatter(ITEM_SCATTER);
  #signs: Float64Array = new Float64Array();
  /** These describe the day last forecast. */
  counts = new Counts(1, 1, 0, false);
  shareVariance = 0;
  unitsPerPurchase = UNITS_PER_PURCHASE;
  #ownScale = 1;
  #dayScale = 1;

  constructor(rate: ItemRate) {
    this.rate = rate;
  }

  forecast({ values, busyness, absenceOdds, storeScatter, dayScatter }: Morning): Counts {
    const logRate = this.rate.expect(values, busyness);
    this.shareVariance = this.rate.variance(values, busyness);
    const doubt = Math.min(busyness.variance + this.shareVariance, MOST_VARIANCE);
    const rate = values.day.exposure * Math.exp(logRate + (MEAN_OVER_MEDIAN * doubt) / 2);
    const variance = CLUMPING * rate + (DAILY_NOISE ** 2 + doubt) * rate ** 2;

    this.#ownScale = this.#scatter.scale(storeScatter.scale());
    this.#dayScale = dayScatter.scale();
    this.unitsPerPurchase = UNITS_PER_PURCHASE * this.#ownScale;
    this.#signs = this.absences.signs(values.day.weekday, logRate, busyness.aboveUsual);
    this.counts = new Counts(
      rate,
      variance * this.#ownScale * this.#dayScale,
      absenceOdds.chance(this.#signs),
      this.absences.dueForTrial,
    );
    return this.counts;
  }

  /** The chance that the item was to be had on the day last forecast, given what it sold. */
  presence(units: number): number {
    if (units > 0) return 1;
    const { rate, variance, absent } = this.counts;
    const dispersion = Math.max((variance - rate) / rate ** 2, 0) + BENEFIT_OF_DOUBT;
    const byChance = (1 - absent) * (1 + dispersion * rate) ** (-1 / dispersion);
    return byChance / (byChance + absent);
  }

  /** `luck` is how much busier than forecast the store turned out, on the log scale. */
  learn(morning: Morning, luck: number, evidence: Evidence): void {
    const { units, doubt } = evidence;
    const { values, busyness, absenceOdds } = morning;
    const { rate, variance } = this.counts;
    const present = this.presence(units);
    absenceOdds.learn(this.#signs, 1 - present);
    this.absences.record(values.day.weekday, units, 1 - present);
    this.#learnScatter(morning, evidence, present);
    this.rate.judge(values.day, evidence, variance / (rate + 1) ** 2, present);
    const weight = Math.max(present, Number.EPSILON) / this.unitsPerPurchase;
    this.rate.learn(values, busyness, { units, luck, weight, certainty: 1 - doubt });
  }

  #learnScatter(morning: Morning, { units, doubt }: Evidence, present: number): void {
    const { rate, variance } = this.counts;
    const error = Math.min((units - rate) ** 2 / variance + doubt, LARGEST_SQUARED_ERROR);
    const weight = present * Math.min(rate, 1);
    this.#scatter.add(error * this.#ownScale, weight);
    morning.storeScatter.add(error * this.#ownScale, weight);
    morning.dayScatter.add(error * this.#dayScale, (weight * rate) / (rate + TELLING_RATE));
  }
}
