/** A rival this far behind in log likelihood falls no further, so that it can come back. */
const MOST_BEHIND = 12;

/** Weighs rival models by how well each has foreseen recent days. */
export class Blend {
  /** They add up to one. */
  readonly weights: Float64Array;
  readonly #priors: readonly number[];
  readonly #fits: Float64Array;
  readonly #memory: number;
  readonly #sharpness: number;

  /**
   * `memory` is the share of a day's evidence that lasts to the next. A `sharpness` of 1 is Bayes'
   * rule; less hedges, as no rival is the truth.
   */
  constructor(priors: readonly number[], options: { memory: number; sharpness: number }) {
    this.#priors = priors;
    this.#memory = options.memory;
    this.#sharpness = options.sharpness;
    this.#fits = new Float64Array(priors.length);
    this.weights = new Float64Array(priors.length);
    this.reweigh();
  }

  score(rival: number, logLikelihood: number): void {
    this.#fits[rival] = this.#memory * this.#fits[rival]! + logLikelihood;
  }

  reweigh(): void {
    const fits = this.#fits;
    let best = -Infinity;
    for (const fit of fits) best = Math.max(best, fit);
    let total = 0;
    for (let rival = 0; rival < fits.length; rival++) {
      fits[rival] = Math.max(fits[rival]! - best, -MOST_BEHIND);
      total += this.weights[rival] =
        this.#priors[rival]! * Math.exp(this.#sharpness * fits[rival]!);
    }
    for (let rival = 0; rival < fits.length; rival++) this.weights[rival]! /= total;
  }
}
