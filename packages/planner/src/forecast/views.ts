import { baseEffects, CALENDAR_EFFECTS, type Effect, valuesOf, yearlyWaves } from "./effects.ts";
import type { Features } from "./features.ts";
import type { Term } from "./filter.ts";

/** An item as a share of the store's trade, on the log scale. */
const SHARE = {
  levelDrift: 0.005,
  luckDrift: 0.022,
  luckKept: 0.7,
  weekdaySpread: 0.18,
  weekdayDrift: 0.002,
  dailyNoise: 0.11,
};

/** An item on its own, for one that goes its own way or in a store of few items. */
const ALONE = {
  levelDrift: 0.012,
  luckDrift: 0.045,
  luckKept: 0.7,
  weekdaySpread: 0.21,
  weekdayDrift: 0.0023,
  waveSpread: 0.055,
  dailyNoise: 0.27,
};

/** How many times faster a share drifts when its item is in or out of fashion. */
const RESTLESS_SPEED = 5.3;

/** How an item's share differs by the kind of day. */
const SHARE_EFFECTS: Effect[] = [
  { spread: 0.15, of: (day) => day.dayOff },
  { spread: 0.1, of: (day) => day.holiday },
  { spread: 0.017, of: (day) => day.warmth },
];

/**
 * An item follows the store by more or less than one to one: visitors buy cakes, not sandwich
 * loaves. One term is for the store's trend, and one for that trend on days off.
 */
const FOLLOWING: Term[] = [{ spread: 0.45 }, { spread: 0.3 }];

/** Beyond this change in the store, about fourfold, every item follows one to one. */
const MOST_FOLLOWED = 1.4;

function followed(change: number): number {
  return Math.min(Math.max(change, -MOST_FOLLOWED), MOST_FOLLOWED);
}

/** One way to model an item's log demand. */
export interface View {
  terms: Term[];
  /** Whether it adds to the store's busyness, or stands alone. */
  ofStore: boolean;
  /** Its weight before any sales. */
  prior: number;
  speed: number;
  dailyNoise: number;
  /** How much of an occasion's spread and stated effect is left for this view to explain. */
  occasionShare: { spread: number; mean: number };
}

/** A new item's level is unknown; the model that holds a view says how much. */
const UNSET = { levelSpread: 0 };

function shareEffects(speed: number): Effect[] {
  const levelDrift = SHARE.levelDrift * speed;
  const luckDrift = SHARE.luckDrift * speed;
  const weekdayDrift = SHARE.weekdayDrift * speed;
  return [
    ...baseEffects({ ...SHARE, ...UNSET, levelDrift, luckDrift, weekdayDrift }),
    ...SHARE_EFFECTS,
  ];
}

function shareView(speed: number, prior: number): View {
  return {
    terms: [...shareEffects(speed), ...FOLLOWING],
    ofStore: true,
    prior,
    speed,
    dailyNoise: SHARE.dailyNoise,
    occasionShare: { spread: 0.6, mean: 0 },
  };
}

const STEADY_EFFECTS = shareEffects(1);
const ALONE_EFFECTS = [
  ...baseEffects({ ...ALONE, ...UNSET }),
  ...CALENDAR_EFFECTS,
  ...yearlyWaves(ALONE.waveSpread),
];

/** Most items keep their share, so that view starts with most of the weight. */
const PRIORS = { steady: 0.65, restless: 0.15, alone: 0.2 };

/** The first is the steady share, by which the store's takings are judged. */
export const VIEWS: View[] = [
  shareView(1, PRIORS.steady),
  shareView(RESTLESS_SPEED, PRIORS.restless),
  {
    terms: ALONE_EFFECTS,
    ofStore: false,
    prior: PRIORS.alone,
    speed: 1,
    dailyNoise: ALONE.dailyNoise,
    occasionShare: { spread: 0.8, mean: 1 },
  },
];

/** A day's values for the views' terms, worked out once for all items. */
export class ViewValues {
  readonly day: Features;
  readonly alone: Float64Array;
  readonly #share = new Float64Array(STEADY_EFFECTS.length + FOLLOWING.length);

  constructor(day: Features) {
    this.day = day;
    this.alone = valuesOf(ALONE_EFFECTS, day);
    this.#share.set(valuesOf(STEADY_EFFECTS, day));
  }

  /** The result is overwritten by the next call. */
  share(trend: number): Float64Array {
    const first = STEADY_EFFECTS.length;
    this.#share[first] = followed(trend);
    this.#share[first + 1] = followed(trend) * this.day.dayOff;
    return this.#share;
  }
}
