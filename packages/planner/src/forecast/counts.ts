import type { Demand } from "../demand.ts";
import { normalTail } from "../normal.ts";

/** Past this excess variance, as a share of the squared mean, the cube-root rule fails. */
const MOST_DISPERSION = 2.5;

/** However steady an item has been, it keeps this share of Poisson's variance. */
const LEAST_POISSON_SHARE = 0.3;

/**
 * A day's demand: none with the chance `absent`, and otherwise negative binomial. Reaching k units
 * means that one gamma variable exceeds another, and the cube roots of both are close to normal,
 * so every chance has a closed form, at any volume.
 */
export class Counts implements Demand {
  /** The mean and variance when the item is not absent. */
  readonly rate: number;
  readonly variance: number;
  readonly absent: number;
  readonly dueForTrial: boolean;
  readonly #dispersion: number;
  readonly #root: number;

  constructor(rate: number, variance: number, absent: number, dueForTrial: boolean) {
    this.rate = rate;
    this.variance = variance;
    this.absent = absent;
    this.dueForTrial = dueForTrial;
    this.#dispersion = Math.min(Math.max((variance - rate) / rate ** 2, -1), MOST_DISPERSION);
    this.#root = Math.cbrt(rate);
  }

  get mean(): number {
    return this.rate * (1 - this.absent);
  }

  chanceOfAtLeast(units: number): number {
    return units <= 0 ? 1 : (1 - this.absent) * normalTail(this.normalScore(units));
  }

  /** The standard normal value that is as hard to exceed as `units` is to reach. */
  normalScore(units: number): number {
    const root = Math.cbrt(units);
    const gap = root * (1 - 1 / (9 * units)) - this.#root * (1 - this.#dispersion / 9);
    const variance = 1 / root + this.#dispersion * this.#root ** 2;
    return gap / Math.sqrt(Math.max(variance, LEAST_POISSON_SHARE / root) / 9);
  }

  /** The demand, not rounded and no less than `least`, that has a given normal score. */
  unitsAt(score: number, least: number): number {
    let low = least + 0.5;
    let high = low + this.rate + 8 * Math.sqrt(this.variance);
    for (let halving = 0; halving < 12; halving++) {
      const middle = (low + high) / 2;
      if (this.normalScore(middle) < score) low = middle;
      else high = middle;
    }
    return low - 0.5;
  }
}
