function plural(noun: string): string {
  if (/(ch|sh|s|x|z)$/i.test(noun)) return `${noun}es`;
  return /[^aeiou]y$/i.test(noun) ? `${noun.slice(0, -1)}ies` : `${noun}s`;
}

/** "3 trays", or "3 trays + 4". Nothing for what is made singly, or for less than one batch. */
export function inBatches(
  quantity: number,
  { batchSize, batchName }: { batchSize: number; batchName: string },
): string | null {
  const whole = Math.floor(quantity / batchSize);
  if (batchSize === 1 || whole === 0) return null;
  const batches = `${whole} ${whole === 1 ? batchName : plural(batchName)}`;
  return quantity % batchSize === 0 ? batches : `${batches} + ${quantity % batchSize}`;
}
