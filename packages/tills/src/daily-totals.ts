import type { Day } from "@daybake/core/days";
import { Items, type SoldItem } from "./items.ts";
import type { SaleLine } from "./sale-line.ts";

export interface DailyTotal {
  date: Day;
  item: string;
  quantity: number;
  /** In major units. */
  revenue: number | null;
}

/** Sums are kept as whole ten-thousandths, finer than any currency, so that they are exact. */
const SCALE = 10_000;

export function exactSum(values: number[]): number {
  return values.reduce((sum, value) => sum + Math.round(value * SCALE), 0) / SCALE;
}

/** Adds lines up by date and item, knowing no store and so no currency. */
export class DailyTotals {
  private readonly items = new Items();
  private readonly days = new Map<Day, Map<SoldItem, Pick<DailyTotal, "quantity" | "revenue">>>();

  readonly add = (line: SaleLine): void => {
    if (line.quantity === 0 && !line.revenue) return;
    let day = this.days.get(line.date);
    if (!day) this.days.set(line.date, (day = new Map()));
    const item = this.items.of(line);
    let sum = day.get(item);
    if (!sum) day.set(item, (sum = { quantity: 0, revenue: null }));
    sum.quantity += Math.round(line.quantity * SCALE);
    if (line.revenue !== null) sum.revenue = (sum.revenue ?? 0) + Math.round(line.revenue * SCALE);
  };

  /** By date, then by item. */
  list(): DailyTotal[] {
    return [...this.days.keys()].sort().flatMap((date) => {
      const totals = [...(this.days.get(date) ?? [])].map(([{ name }, { quantity, revenue }]) => {
        return {
          date,
          item: name,
          quantity: quantity / SCALE,
          revenue: revenue && revenue / SCALE,
        };
      });
      return totals.sort((a, b) => (a.item < b.item ? -1 : 1));
    });
  }
}
