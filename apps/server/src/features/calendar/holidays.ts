import type { Day, DayRange } from "@daybake/core/days";
import type { Store } from "../../platform/database/tables/stores.ts";

// Working a year out takes milliseconds, and every store of a region asks for the same ones.
const years = new Map<string, [Day, string][]>();

/** The names of a store's public holidays by day, for the whole years that `range` touches. */
export async function publicHolidays(
  { country, region }: Pick<Store, "country" | "region">,
  range: DayRange,
): Promise<Map<Day, string>> {
  // It holds every country's rules, so it is loaded only by what plans.
  const { default: Holidays } = await import("date-holidays");
  const days: [Day, string][] = [];
  for (let year = Number(range.from.slice(0, 4)); year <= Number(range.to.slice(0, 4)); year++) {
    const key = `${country} ${region} ${year}`;
    const holidays =
      years.get(key) ??
      new Holidays({ country, state: region ?? undefined }, { types: ["public"] })
        .getHolidays(year, "en")
        .map(({ date, name }): [Day, string] => [date.slice(0, 10), name]);
    years.set(key, holidays);
    days.push(...holidays);
  }
  return new Map(days);
}
