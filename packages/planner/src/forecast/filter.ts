import { gammaStep, type Step, studentFit } from "./count-step.ts";
import type { Occasion } from "./occasions.ts";

/** One coefficient of a model of log demand, and what is believed of it before any sales. */
export interface Term {
  spread: number;
  mean?: number;
  /** How far it wanders in a day. */
  drift?: number;
  /** The share of it that lasts to the next day, if not all. */
  kept?: number;
}

/** A day's count against the count expected, both scaled so that their noise is Poisson's. */
export interface Observation {
  seen: number;
  expected: number;
  /** The variance of the day's log rate that no term explains. */
  noise: number;
  /** Below 1 where part of `seen` is itself an estimate. */
  certainty: number;
  weekday: number;
}

/** Every model's terms begin with its level, then a fading run of luck, then seven weekdays. */
export const LEVEL = 0;
export const FIRST_WEEKDAY = 2;

/** A surprise counts for at most this many standard deviations. */
const LARGEST_SURPRISE = 2;

/** Beyond this many, the larger a surprise is, the less it counts. */
const FREAK = 5;

/**
 * Surprises are summed, each keeping this share of the sum before it: over all days, and over each
 * weekday. A sum beyond the limit is a change and not luck. One surprise alone cannot reach it.
 */
const RUN_KEPT = 0.75;
const RUN_LIMIT = 6.8;
const LARGEST_IN_RUN = 3;

/** Beyond this many on a major occasion, the occasion is the cause. */
const OCCASION_SURPRISE = 4;

/** The share of such a surprise's variance that its cause is then allowed. */
const CHANGE_ALLOWED = 0.3;

/** No gap in sales makes a term less known than this variance: about threefold either way. */
const MOST_VARIANCE = 1;

interface Belief {
  mean: number;
  variance: number;
}

/**
 * A Kalman filter for counts whose log rate is a sum of terms: a dynamic generalised linear model.
 * Terms share one covariance matrix. Occasions are many and rare, so each is kept on its own.
 */
export class Filter {
  readonly means: Float64Array;
  /** The lower triangle, row by row. */
  readonly #covariance: Float64Array;
  readonly #gain: Float64Array;
  readonly #moving: { index: number; drift: number; kept: number }[];
  readonly #occasions = new Map<Occasion["key"], Belief>();
  readonly #occasionShare: { spread: number; mean: number };
  /** The running sums of surprises: one for each weekday, then that of all days. */
  readonly #runs = new Float64Array(8);

  /** `occasionShare` scales what is first believed of each occasion. */
  constructor(terms: readonly Term[], occasionShare = { spread: 1, mean: 1 }) {
    this.means = Float64Array.from(terms, ({ mean = 0 }) => mean);
    this.#gain = new Float64Array(terms.length);
    this.#covariance = new Float64Array(rowStart(terms.length));
    terms.forEach(({ spread }, index) => this.widen(index, spread ** 2));
    this.#moving = terms
      .map(({ drift = 0, kept = 1 }, index) => ({ index, drift, kept }))
      .filter(({ drift }) => drift > 0);
    this.#occasionShare = occasionShare;
  }

  widen(index: number, variance: number): void {
    const diagonal = rowStart(index) + index;
    if (this.#covariance[diagonal]! < MOST_VARIANCE) this.#covariance[diagonal]! += variance;
  }

  passDay(): void {
    const covariance = this.#covariance;
    for (const { index, drift, kept } of this.#moving) {
      if (kept < 1) {
        this.means[index]! *= kept;
        for (let j = 0; j <= index; j++) covariance[rowStart(index) + j]! *= kept;
        for (let i = index; i < this.means.length; i++) covariance[rowStart(i) + index]! *= kept;
      }
      this.widen(index, drift * drift);
    }
  }

  logRate(values: Float64Array, occasions: readonly Occasion[]): number {
    let sum = 0;
    for (let i = 0; i < this.means.length; i++) sum += values[i]! * this.means[i]!;
    for (const occasion of occasions) sum += this.#beliefIn(occasion).mean;
    return sum;
  }

  /** The variance of `logRate`. It leaves each term's covariance with the log rate in `#gain`. */
  variance(values: Float64Array, occasions: readonly Occasion[]): number {
    const covariance = this.#covariance;
    const gain = this.#gain.fill(0);
    const size = gain.length;
    for (let i = 0; i < size; i++) {
      const value = values[i]!;
      if (value === 0) continue;
      let cell = rowStart(i);
      for (let j = 0; j < i; j++) gain[j]! += value * covariance[cell++]!;
      for (let j = i; j < size; cell += ++j) gain[j]! += value * covariance[cell]!;
    }
    let sum = 0;
    for (let i = 0; i < size; i++) sum += values[i]! * gain[i]!;
    for (const occasion of occasions) sum += this.#beliefIn(occasion).variance;
    return sum;
  }

  /** Takes in a day, and returns how well it was foreseen, as a log likelihood. */
  learn(values: Float64Array, occasions: readonly Occasion[], observation: Observation): number {
    let variance = this.variance(values, occasions) + observation.noise;
    let step = gammaStep(observation, variance);
    const fit = studentFit(step.surprise) - Math.log(variance / step.trust) / 2;
    if (this.#allowForChange(step, occasions, observation.weekday)) {
      variance = this.variance(values, occasions) + observation.noise;
      step = gammaStep(observation, variance);
    }

    const size = Math.abs(step.surprise);
    const weight = (Math.min(LARGEST_SURPRISE / size, 1) * Math.min(FREAK / size, 1)) / variance;
    const shift = weight * step.shift;
    const shrink = weight * step.trust * observation.certainty;
    const covariance = this.#covariance;
    const gain = this.#gain;
    for (let i = 0; i < gain.length; i++) {
      if (gain[i] === 0) continue;
      this.means[i]! += shift * gain[i]!;
      const row = shrink * gain[i]!;
      const start = rowStart(i);
      for (let j = 0; j <= i; j++) covariance[start + j]! -= row * gain[j]!;
    }
    for (const occasion of occasions) {
      const belief = this.#beliefIn(occasion);
      belief.mean += shift * belief.variance;
      belief.variance -= shrink * belief.variance ** 2;
    }
    return fit;
  }

  /** Loosens the one term that would explain a surprise too great, or too persistent, for chance. */
  #allowForChange(step: Step, occasions: readonly Occasion[], weekday: number): boolean {
    const allowance = () =>
      CHANGE_ALLOWED * Math.min((step.shift / step.trust) ** 2, MOST_VARIANCE);
    const occasion = occasions.find(({ major }) => major);
    if (occasion) {
      if (Math.abs(step.surprise) < OCCASION_SURPRISE) return false;
      this.#beliefIn(occasion).variance += allowance();
      return true;
    }

    const surprise = Math.min(Math.max(step.surprise, -LARGEST_IN_RUN), LARGEST_IN_RUN);
    const runs = this.#runs;
    runs[7] = RUN_KEPT * runs[7]! + surprise;
    runs[weekday] = RUN_KEPT * runs[weekday]! + surprise;
    const direction = Math.sign(surprise);
    if (direction * runs[7] > RUN_LIMIT) this.widen(LEVEL, allowance());
    else if (direction * runs[weekday] > RUN_LIMIT)
      this.widen(FIRST_WEEKDAY + weekday, allowance());
    else return false;
    return true;
  }

  #beliefIn(occasion: Occasion): Belief {
    let belief = this.#occasions.get(occasion.key);
    if (!belief) {
      const { key, spread, mean = 0 } = occasion;
      const share = this.#occasionShare;
      belief = { mean: mean * share.mean, variance: (spread * share.spread) ** 2 };
      this.#occasions.set(key, belief);
    }
    return belief;
  }
}

function rowStart(row: number): number {
  return (row * (row + 1)) >> 1;
}
