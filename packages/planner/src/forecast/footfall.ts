import { Blend } from "./blend.ts";
import { baseEffects, CALENDAR_EFFECTS, type Effect, valuesOf, yearlyWaves } from "./effects.ts";
import type { Features } from "./features.ts";
import { Filter, gammaStep } from "./filter.ts";

/** The middle rival's terms, on the log scale. */
const STORE = {
  levelSpread: 0.14,
  levelDrift: 0.007,
  luckDrift: 0.022,
  luckKept: 0.82,
  weekdaySpread: 0.17,
  weekdayDrift: 0.002,
  weekendDrift: 0.02,
  weekendKept: 0.97,
  weekendInSeason: 0.22,
  waveSpread: 0.055,
  knotSpread: 0.077,
  dailyNoise: 0.045,
};

/** A seaside shop swings with the year and the week's weather; one in a suburb barely moves. */
const RIVALS = [
  { speed: 0.5, seasons: 0.45 },
  { speed: 1, seasons: 0.45 },
  { speed: 1, seasons: 2.2 },
  { speed: 2, seasons: 2.2 },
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
  readonly #blend = new Blend([1, 1, 1, 1], BLEND);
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
      ...yearlyWaves(STORE.waveSpread * seasons),
      ...yearlyKnots(STORE.knotSpread * seasons),
      {
        spread: 0.055,
        drift: STORE.weekendDrift * speed,
        kept: STORE.weekendKept,
        of: weekendLift,
      },
      // Holidaymakers come on every day of the week, which flattens it in the high season.
      {
        spread: STORE.weekendInSeason,
        of: (day) => weekendLift(day) * (this.#lastTrend - this.#usualTrend),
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
    const variance = this.#blended((filter) => filter.variance(values, day.storeOccasions));
    return {
      total,
      trend,
      variance: variance + noiseOf(day),
      aboveUsual: total - this.#recentTrend,
    };
  }

  /** Takes in a day, and returns how busy it turned out. */
  learn(day: Features, expected: BusynessForecast, takings: Takings): Busyness {
    const values = valuesOf(this.#effects, day);
    this.#filters.forEach((filter, rival) => {
      const ownView = Math.exp(filter.logRate(values, day.storeOccasions) - expected.total);
      const fit = filter.learn(values, day.storeOccasions, {
        seen: takings.seen,
        expected: takings.expected * ownView,
        certainty: takings.certainty,
        noise: noiseOf(day),
        weekday: day.weekday,
      });
      this.#blend.score(rival, fit);
    });
    this.#blend.reweigh();
    const { total, trend, variance } = expected;
    this.#lastTrend = trend;
    this.#recentTrend += (trend - this.#recentTrend) / DAYS_OF_RECENT_TREND;
    this.#usualTrend += (trend - this.#usualTrend) / Math.min(++this.#days, DAYS_OF_USUAL_TREND);
    return { total: total + gammaStep(takings, variance).shift, trend };
  }

  #blended(read: (filter: Filter) => number): number {
    const { weights } = this.#blend;
    return this.#filters.reduce((sum, filter, rival) => sum + weights[rival]! * read(filter), 0);
  }
}

function noiseOf(day: Features): number {
  return STORE.dailyNoise ** 2 + day.doubt;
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
