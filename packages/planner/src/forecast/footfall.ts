import { Blend } from "./blend.ts";
import { gammaStep } from "./count-step.ts";
import { baseEffects, CALENDAR_EFFECTS, type Effect, FAINT_EFFECTS } from "./effects.ts";
import { valuesOf, yearlyWaves } from "./effects.ts";
import type { Features } from "./features.ts";
import { Filter } from "./filter.ts";

/** On the log scale. A spread is the doubt before any sales, and a drift the change in a day. */
const STORE = {
  levelSpread: 0.14,
  levelDrift: 0.007,
  luckDrift: 0.033,
  luckKept: 0.89,
  weekdaySpread: 0.17,
  weekdayDrift: 0.002,
  weekendSpread: 0.055,
  weekendDrift: 0.02,
  weekendKept: 0.97,
  weekendInSeason: 0.22,
  holidaySpread: 0.08,
  holidayDrift: 0.05,
  holidayKept: 0.8,
  waveSpread: 0.055,
  knotSpread: 0.077,
  dailyNoise: 0.03,
};

/**
 * Stores differ in how fast they change, how much the year moves them and how erratic one day is:
 * a seaside shop and one in a suburb. Each rival is a filter with those settings multiplied.
 */
const RIVALS = [
  { speed: 0.5, seasons: 0.45, noise: 1 },
  { speed: 0.5, seasons: 0.45, noise: 3 },
  { speed: 1, seasons: 0.45, noise: 1 },
  { speed: 0.5, seasons: 2.2, noise: 3 },
  { speed: 1, seasons: 2.2, noise: 1 },
  { speed: 2, seasons: 2.2, noise: 1 },
];
const BLEND = { memory: 0.99, sharpness: 0.6 };

/** The yearly curve can bend once a fortnight, enough for the start and end of a summer. */
const KNOTS = 26;

/** The recent and the usual trend are its means over about this many trading days. */
const DAYS_OF_RECENT_TREND = 20;
const DAYS_OF_USUAL_TREND = 250;

/** How busy the store is on a day, on the log scale, from an arbitrary zero. */
export interface Busyness {
  total: number;
  /** The slow part: without weekday, holidays, events and weather. */
  trend: number;
}

export interface BusynessForecast extends Busyness {
  /** Of the total. */
  variance: number;
  /** The total against the last weeks' trend. */
  aboveUsual: number;
}

/** The store's items taken together, weighted so that their noise is Poisson's. */
export interface Takings {
  seen: number;
  expected: number;
  certainty: number;
}

/** Learns what moves all of a store's items together, from far more sales than any one has. */
export class Footfall {
  readonly #effects: Effect[];
  readonly #filters: Filter[];
  readonly #blend = new Blend(
    RIVALS.map(() => 1),
    BLEND,
  );
  #days = 0;
  #lastTrend = 0;
  #recentTrend = 0;
  #usualTrend = 0;

  constructor() {
    const rivals = RIVALS.map((rival) => this.#effectsOf(rival));
    this.#effects = rivals[0]!;
    this.#filters = rivals.map((effects) => new Filter(effects));
  }

  #effectsOf({ speed, seasons }: (typeof RIVALS)[number]): Effect[] {
    const weekendLift = (day: Features) => day.dayOff - 2 / 7;
    return [
      ...baseEffects({
        ...STORE,
        levelDrift: STORE.levelDrift * speed,
        luckDrift: STORE.luckDrift * speed,
      }),
      ...CALENDAR_EFFECTS,
      ...FAINT_EFFECTS,
      ...yearlyWaves(STORE.waveSpread * seasons),
      ...yearlyKnots(STORE.knotSpread * seasons),
      {
        spread: STORE.weekendSpread,
        drift: STORE.weekendDrift * speed,
        kept: STORE.weekendKept,
        of: weekendLift,
      },
      // Holidaymakers come on every day of the week, which flattens it in the high season.
      {
        spread: STORE.weekendInSeason,
        of: (day) => weekendLift(day) * (this.#lastTrend - this.#usualTrend),
      },
      // The days around a holiday have their luck together.
      {
        spread: STORE.holidaySpread,
        drift: STORE.holidayDrift,
        kept: STORE.holidayKept,
        of: (day) => Math.min(day.holiday + day.eve + day.bridge + day.longWeekend, 1),
      },
    ];
  }

  passDay(): void {
    for (const filter of this.#filters) filter.passDay();
  }

  /** The blended belief in one term. The first terms are those of an item's own view too. */
  meanOf(term: number): number {
    return this.#blended((filter) => filter.means[term]!);
  }

  expect(day: Features): Busyness {
    const values = valuesOf(this.#effects, day);
    const slow = values.map((value, index) => (this.#effects[index]!.slow ? value : 0));
    return {
      total: this.#blended((filter) => filter.logRate(values, day.storeOccasions)),
      trend: this.#blended((filter) => filter.logRate(slow, [])),
    };
  }

  forecast(day: Features): BusynessForecast {
    const values = valuesOf(this.#effects, day);
    const { total, trend } = this.expect(day);
    const variance = this.#blended(
      (filter, rival) => filter.variance(values, day.storeOccasions) + noiseOf(day, rival),
    );
    return { total, trend, variance, aboveUsual: total - this.#recentTrend };
  }

  /** Takes in a day, and returns its luck: how much busier it was than expected. */
  learn(day: Features, expected: BusynessForecast, takings: Takings): number {
    const values = valuesOf(this.#effects, day);
    this.#filters.forEach((filter, rival) => {
      const ownView = Math.exp(filter.logRate(values, day.storeOccasions) - expected.total);
      const fit = filter.learn(values, day.storeOccasions, {
        seen: takings.seen,
        expected: takings.expected * ownView,
        certainty: takings.certainty,
        noise: noiseOf(day, rival),
        weekday: day.weekday,
      });
      this.#blend.score(rival, fit);
    });
    this.#blend.reweigh();
    const { trend, variance } = expected;
    this.#lastTrend = trend;
    this.#recentTrend += (trend - this.#recentTrend) / DAYS_OF_RECENT_TREND;
    this.#usualTrend += (trend - this.#usualTrend) / Math.min(++this.#days, DAYS_OF_USUAL_TREND);
    return gammaStep(takings, variance).shift;
  }

  #blended(read: (filter: Filter, rival: number) => number): number {
    const { weights } = this.#blend;
    return this.#filters.reduce(
      (sum, filter, rival) => sum + weights[rival]! * read(filter, rival),
      0,
    );
  }
}

function noiseOf(day: Features, rival: number): number {
  return (STORE.dailyNoise * RIVALS[rival]!.noise) ** 2 + day.doubt;
}

function yearlyKnots(spread: number): Effect[] {
  return Array.from({ length: KNOTS }, (_, knot) => ({
    spread,
    slow: true,
    of: (day) => {
      const distance = Math.abs(day.season * KNOTS - knot);
      return Math.max(1 - Math.min(distance, KNOTS - distance), 0);
    },
  }));
}
