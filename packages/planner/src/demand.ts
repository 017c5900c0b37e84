/** What may be asked for of one item on one day. */
export interface Demand {
  readonly mean: number;
  /** The chance that demand reaches a whole number of units. */
  chanceOfAtLeast(units: number): number;
}

/** The most units for which `holds` is true, given that it turns false once and stays so. */
export function mostUnitsWhere(holds: (units: number) => boolean): number {
  let low = 0;
  let high = 1;
  while (holds(high)) [low, high] = [high, high * 2];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (holds(middle)) low = middle;
    else high = middle;
  }
  return low;
}

/** The whole numbers that hold demand on four days in five, both ends counting. */
export function likelyRange(demand: Demand): { low: number; high: number } {
  return {
    low: mostUnitsWhere((units) => demand.chanceOfAtLeast(units) > 0.9),
    high: mostUnitsWhere((units) => demand.chanceOfAtLeast(units) > 0.1),
  };
}
