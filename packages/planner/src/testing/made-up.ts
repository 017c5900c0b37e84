import { addDays, type Day } from "@daybake/core/days";
import { type CalendarDay, type Item, type ItemPlan, planDays, type Store } from "../index.ts";

/** A Monday, so a day index modulo 7 is 0 on Mondays and 6 on Sundays. */
export const FIRST_DAY = "2023-01-02";

/** From Monday to Sunday. */
const WEEK = [0.8, 0.8, 0.85, 0.9, 1, 1.4, 1.25];

export function dateOf(day: number): Day {
  return addDays(FIRST_DAY, day);
}

export interface Chance {
  uniform(): number;
  normal(): number;
  poisson(mean: number): number;
}

export function seeded(seed: number): Chance {
  let state = seed * 7919 + 1;
  const uniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const normal = () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  const poisson = (mean: number) => {
    if (mean > 50) return Math.round(mean + Math.sqrt(mean) * normal());
    let count = 0;
    for (let time = -Math.log(uniform()); time < mean; time -= Math.log(uniform())) count++;
    return count;
  };
  return { uniform, normal, poisson };
}

export interface Recipe {
  days: number;
  /** Each item's units on an average day. */
  rates?: number[];
  /** What multiplies an item's true mean on a day, beside the weekday. NaN for no record. */
  effect?: (day: number, item: number) => number;
  calendar?: (day: number) => CalendarDay;
  seed?: number;
}

export interface MadeUpStore extends Store {
  calendar: CalendarDay[];
  items: (Item & { sold: number[] })[];
  /** The true mean of demand. */
  truth(day: number, item?: number): number;
}

/** A bakery whose demand is Poisson around a known mean, with 5% of luck shared by its items. */
export function madeUpStore(recipe: Recipe): MadeUpStore {
  const { days, rates = [100, 60, 30, 15], effect = () => 1, calendar, seed = 1 } = recipe;
  const chance = seeded(seed);
  const truth = (day: number, item = 0) => rates[item]! * WEEK[day % 7]! * effect(day, item);
  const luck = Array.from({ length: days }, () => Math.exp(0.05 * chance.normal()));
  const items = rates.map((_, item) => ({
    id: `item ${item}`,
    sold: luck.map((factor, day) => {
      const mean = truth(day, item) * factor;
      return Number.isNaN(mean) ? NaN : chance.poisson(mean);
    }),
    terms: {},
  }));
  const calendarDays = Array.from({ length: days + 30 }, (_, day) => calendar?.(day) ?? {});
  return { firstDay: FIRST_DAY, calendar: calendarDays, items, truth };
}

/** One item's line on the sheet for a day. */
export function planOn(store: Store, day: number, item = 0): ItemPlan {
  return planDays(store, { from: dateOf(day), to: dateOf(day) })[0]!.items[item]!;
}

/** How far the expected demand is from the truth, as a share of it. */
export function errorOn(store: MadeUpStore, day: number, item = 0): number {
  return Math.abs(planOn(store, day, item).expected / store.truth(day, item) - 1);
}

export function reasonOf({ reasons }: ItemPlan, kind: string): { name?: string; amount: number } {
  return reasons.find((reason) => reason.kind === kind) ?? { amount: 0 };
}
