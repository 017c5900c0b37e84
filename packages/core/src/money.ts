/** A whole number of a currency's smallest unit: cents, yen, fils. */
export type Money = number;

const decimalsByCurrency = new Map<string, number>();

export function currencyDecimals(currency: string): number {
  let decimals = decimalsByCurrency.get(currency);
  if (decimals === undefined) {
    const format = new Intl.NumberFormat("en", { style: "currency", currency });
    decimals = format.resolvedOptions().maximumFractionDigits ?? 2;
    decimalsByCurrency.set(currency, decimals);
  }
  return decimals;
}

/** Rounds halves away from zero, so that a refund cancels its sale exactly. */
export function roundMoney(amount: number): Money {
  // Fifteen digits first, since 1.005 * 100 is 100.49999999999999 in binary.
  const rounded = Math.round(Number(Math.abs(amount).toPrecision(15)));
  return amount < 0 && rounded > 0 ? -rounded : rounded;
}

export function fromMajorUnits(amount: number, currency: string): Money {
  return roundMoney(amount * 10 ** currencyDecimals(currency));
}

/** For showing and exporting, never for sums. */
export function toMajorUnits(money: Money, currency: string): number {
  return money / 10 ** currencyDecimals(currency);
}
