/** Neither a standing order that never varies nor garbled data may set the spread beyond these. */
const LEAST_SCALE = 0.1;
const MOST_SCALE = 20;

/** A mean of squared errors, each as a multiple of its expected size, that forgets old days. */
export class Scatter {
  readonly #priorDays: number;
  readonly #forgetting: number;
  #sum = 0;
  #days = 0;

  constructor({ priorDays, forgetting }: { priorDays: number; forgetting: number }) {
    this.#priorDays = priorDays;
    this.#forgetting = forgetting;
  }

  /** The mean, drawn towards `prior` while there are few errors to go by. */
  scale(prior = 1): number {
    const mean = (this.#sum + this.#priorDays * prior) / (this.#days + this.#priorDays);
    return Math.min(Math.max(mean, LEAST_SCALE), MOST_SCALE);
  }

  add(squaredError: number, weight: number): void {
    const kept = 1 - this.#forgetting * weight;
    this.#sum = kept * this.#sum + weight * squaredError;
    this.#days = kept * this.#days + weight;
  }
}
