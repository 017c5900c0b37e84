import { addDays, type DayRange, daysBetween } from "@daybake/core/days";
import type { ItemReplay } from "@daybake/planner";
import { todayAt } from "../../platform/clock.ts";
import type { Product } from "../../platform/database/tables/menu.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { plannerInput } from "../sheets/planning/planner-input.ts";
import { replay } from "../sheets/planning/planner-thread.ts";

const DAYS_REPLAYED = 12 * 7;
const AVERAGED_WEEKS = 4;

/** Index 0 of each array is the range's first day. */
export interface ReplayedItem extends ItemReplay {
  product: Product;
  /** The mean sales of the last four same weekdays, in whole batches. */
  average: Float64Array;
}

export interface LookBack {
  range: DayRange;
  items: ReplayedItem[];
}

function fourWeekAverage(sold: ArrayLike<number>, day: number, product: Product): number {
  const earlier = Array.from({ length: AVERAGED_WEEKS }, (_, weeks) => sold[day - 7 * (weeks + 1)]);
  const known = earlier.filter((units) => units !== undefined).filter(Number.isFinite);
  const mean = known.reduce((sum, units) => sum + units, 0) / known.length;
  const { batchSize, minimum } = product;
  return Math.max(Math.round(mean / batchSize), Math.ceil(minimum / batchSize)) * batchSize;
}

/**
 * The last twelve weeks that the store reported, planned again with only what was known on each
 * morning. A day on which an item has no earlier same weekday is left out for every plan alike.
 */
export async function lookBack(services: Services, store: Store): Promise<LookBack | null> {
  const today = todayAt(store, services.clock);
  const input = await plannerInput(services, store, { from: today, to: today });
  const { firstDay, lastReported: to } = input;
  if (!to) return null;
  const first = Math.max(daysBetween(firstDay, to) - DAYS_REPLAYED + 1, 7);
  const range = { from: addDays(firstDay, first), to };
  if (range.from > to) return null;

  const products = new Map(input.products.map((product) => [product.id, product]));
  const items = (await replay(input, range)).flatMap((item, index) => {
    const product = products.get(item.id);
    const sold = input.items[index]?.sold;
    if (!product || !sold || product.retired) return [];
    const average = item.demand.map((_, day) => fourWeekAverage(sold, first + day, product));
    const demand = item.demand.map((units, day) => (Number.isNaN(average[day]) ? NaN : units));
    return { ...item, product, average, demand };
  });
  return { range, items };
}
