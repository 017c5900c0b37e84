function normalDensity(z: number): number {
  return Math.exp(-0.5 * z * z) / Math.sqrt(2 * Math.PI);
}

/** The chance that a standard normal exceeds `z`, to 1e-7, by Hastings' polynomial. */
export function normalTail(z: number): number {
  if (z < 0) return 1 - normalTail(-z);
  const t = 1 / (1 + 0.2316419 * z);
  const series =
    t *
    (0.31938153 + t * (-0.356563782 + t * (1.781477937 + t * (-1.821255978 + t * 1.330274429))));
  return normalDensity(z) * series;
}

/** The mean of a standard normal, given that it exceeds `z`. */
export function meanBeyond(z: number): number {
  return z > 4 ? z + 1 / z : normalDensity(z) / normalTail(z);
}
