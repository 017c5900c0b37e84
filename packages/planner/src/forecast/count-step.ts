export interface Step {
  /** How far the day's log rate moves. */
  shift: number;
  /** The share of its variance that the count removes: near 1 for hundreds, near 0 for ones. */
  trust: number;
  /** The shift in standard deviations. */
  surprise: number;
}

/** Updates a log rate of known variance with a Poisson count, by way of the conjugate gamma. */
export function gammaStep(
  { seen, expected }: { seen: number; expected: number },
  variance: number,
): Step {
  const priorCount = 1 / variance;
  const shift = Math.log((priorCount + seen) / (priorCount + expected));
  const count = (seen + expected) / 2;
  const trust = count / (priorCount + count);
  return { shift, trust, surprise: shift / Math.sqrt(variance * trust) };
}

/** The degrees of freedom of the Student's t by which forecasts are scored: one bad day is forgiven. */
const TAIL_WEIGHT = 5;

/** The log likelihood of an error in standard deviations, apart from a constant. */
export function studentFit(surprise: number): number {
  return (-(TAIL_WEIGHT + 1) / 2) * Math.log1p(surprise ** 2 / TAIL_WEIGHT);
}
