/**
 * A till shows far more zeros than chance allows: days when an item was not made, and seasons when
 * nobody wants it. Such a day says nothing of the item's rate, so it is modelled apart, by a
 * logistic regression on the item's earlier absences that all of a store's items share.
 */

/** The regression's weights before any sales, in the order of `Absences.signs`. */
const PRIOR_WEIGHTS = {
  constant: -4.8,
  thisWeekday: 4.5,
  thisWeekdayAtAll: 0.67,
  anyDayAtAll: 1.5,
  yesterday: 1,
  lately: 1.5,
  sinceLastSale: 0.8,
  rate: -0.3,
  busyStore: -1,
};

/** How far a store's own weights may lie from those, and how far they may move in a day. */
const WEIGHT_VARIANCE = 0.33;
const LONGEST_STEP = 0.5;

/** The share of each new day in the memories of absence. */
const FORGETTING = { lately: 0.44, thisWeekday: 0.35, anyDay: 0.03 };

/** After this many days without a sale an item was away, not skipping days. */
const DAYS_AWAY = 7;

/** Back from being away, selling this many units undoes most of the memory of its absence. */
const UNITS_TO_BE_BACK = 3;

/** While none is made nothing is learned, and absence is slowly forgotten. */
const KEPT_UNTRIED = 0.85;

/** An item that nobody could buy for this many days is made again, to see whether it sells. */
const DAYS_BEFORE_TRIAL = 7;

/** Unexpected absences in a row tell more up to this many. */
const LONGEST_RUN = 5;

const SIGNS = Object.keys(PRIOR_WEIGHTS).length;
const ANY_DAY = 7;

/** One item's record of absence. */
export class Absences {
  /** How often it has been absent on each weekday, then how often unexpectedly on any day. */
  readonly #habit = new Float64Array(8);
  readonly #habitAtLastSale = new Float64Array(8);
  /** These three count absence beyond the weekday's habit. */
  #yesterday = 0;
  #lately = 0;
  #sinceLastSale = 0;
  #daysUnsold = 0;
  #daysUntried = 0;
  readonly #signs = new Float64Array(SIGNS);

  get dueForTrial(): boolean {
    return this.#daysUntried >= DAYS_BEFORE_TRIAL;
  }

  /** The result is overwritten by the next call. */
  signs(weekday: number, logRate: number, busyStore: number): Float64Array {
    const signs = this.#signs;
    signs[0] = 1;
    signs[1] = this.#habit[weekday]!;
    signs[2] = Math.sqrt(this.#habit[weekday]!);
    signs[3] = Math.sqrt(this.#habit[ANY_DAY]!);
    signs[4] = this.#yesterday;
    signs[5] = this.#lately;
    signs[6] = Math.min(this.#sinceLastSale, LONGEST_RUN);
    signs[7] = Math.min(Math.max(logRate, 0), 4.5) - 1.5;
    signs[8] = busyStore;
    return signs;
  }

  /** `absent` is the chance, given the day's sales, that the item was not to be had. */
  record(weekday: number, units: number, absent: number): void {
    const habit = this.#habit;
    if (units > 0 && this.#daysUnsold >= DAYS_AWAY) {
      const back = 1 - Math.exp(-units / UNITS_TO_BE_BACK);
      this.#habitAtLastSale.forEach((before, i) => (habit[i]! += back * (before - habit[i]!)));
    }
    const unexpected = absent - habit[weekday]!;
    this.#yesterday = unexpected;
    this.#lately += FORGETTING.lately * (unexpected - this.#lately);
    habit[weekday]! += FORGETTING.thisWeekday * unexpected;
    habit[ANY_DAY]! += FORGETTING.anyDay * (Math.max(unexpected, 0) - habit[ANY_DAY]!);
    this.#daysUntried = 0;
    if (units > 0) {
      this.#habitAtLastSale.set(habit);
      this.#daysUnsold = this.#sinceLastSale = 0;
    } else {
      this.#daysUnsold++;
      this.#sinceLastSale += Math.max(unexpected, 0);
    }
  }

  recordUntried(weekday: number): void {
    this.#habit[weekday]! *= KEPT_UNTRIED;
    this.#yesterday *= KEPT_UNTRIED;
    this.#lately *= KEPT_UNTRIED;
    this.#sinceLastSale *= KEPT_UNTRIED;
    this.#daysUntried++;
  }
}

/** The store's regression, fitted one day at a time by recursive Newton steps. */
export class AbsenceOdds {
  readonly #weights = Float64Array.from(Object.values(PRIOR_WEIGHTS));
  readonly #covariance = new Float64Array(SIGNS * SIGNS);
  readonly #gradient = new Float64Array(SIGNS);
  readonly #product = new Float64Array(SIGNS);

  constructor() {
    for (let i = 0; i < SIGNS; i++) this.#covariance[i * SIGNS + i] = WEIGHT_VARIANCE;
  }

  chance(signs: Float64Array): number {
    let logOdds = 0;
    for (let i = 0; i < SIGNS; i++) logOdds += signs[i]! * this.#weights[i]!;
    return 1 / (1 + Math.exp(-logOdds));
  }

  /** Notes one item's day. The weights wait for `endDay`, so the items' order does not matter. */
  learn(signs: Float64Array, absent: number): void {
    const chance = this.chance(signs);
    const gain = this.#covarianceTimes(signs);
    let variance = 0;
    for (let i = 0; i < SIGNS; i++) variance += gain[i]! * signs[i]!;
    const information = chance * (1 - chance);
    const shrink = information / (1 + information * variance);
    for (let i = 0; i < SIGNS; i++) {
      this.#gradient[i]! += signs[i]! * (absent - chance);
      const row = shrink * gain[i]!;
      for (let j = 0; j < SIGNS; j++) this.#covariance[i * SIGNS + j]! -= row * gain[j]!;
    }
  }

  /** A day on which many items vanish at once is one surprise, so the step is bounded. */
  endDay(): void {
    const step = this.#covarianceTimes(this.#gradient);
    const share = Math.min(LONGEST_STEP / Math.hypot(...step), 1);
    for (let i = 0; i < SIGNS; i++) this.#weights[i]! += share * step[i]!;
    this.#gradient.fill(0);
  }

  #covarianceTimes(vector: Float64Array): Float64Array {
    for (let i = 0; i < SIGNS; i++) {
      let sum = 0;
      for (let j = 0; j < SIGNS; j++) sum += this.#covariance[i * SIGNS + j]! * vector[j]!;
      this.#product[i] = sum;
    }
    return this.#product;
  }
}
