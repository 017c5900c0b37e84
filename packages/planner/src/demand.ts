/** What may be asked for of one item on one day. */
export interface Demand {
  readonly mean: number;
  /** None has been made for so long that only making some can show whether it would sell. */
  readonly dueForTrial?: boolean;
  /** The chance that demand reaches a number of units. Between whole numbers it falls smoothly. */
  chanceOfAtLeast(units: number): number;
}

export const NO_DEMAND: Demand = { mean: 0, chanceOfAtLeast: (units) => Number(units <= 0) };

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

/** The whole numbers that come nearest to holding demand on four days in five, both counting. */
export function likelyRange(demand: Demand): { low: number; high: number } {
  const low = mostUnitsWhere((units) => demand.chanceOfAtLeast(units - 0.5) > 0.9);
  const high = mostUnitsWhere((units) => demand.chanceOfAtLeast(units + 0.5) > 0.1);
  return { low: Math.min(low, high), high: Math.max(high, Math.round(demand.mean)) };
}
