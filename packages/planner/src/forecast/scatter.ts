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
    return (this.#sum + this.#priorDays * prior) / (this.#days + this.#priorDays);
  }

  add(squaredError: number, weight: number): void {
    const kept = 1 - this.#forgetting * weight;
    this.#sum = kept * this.#sum + weight * squaredError;
    this.#days = kept * this.#days + weight;
  }
}
