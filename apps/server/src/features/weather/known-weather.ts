import type { Day, DayRange } from "@daybake/core/days";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { climateSummary } from "../../platform/weather/climate.ts";
import type { DayWeather } from "../../platform/weather/source.ts";

/** Less than this is a trace, and nobody stays in for it. */
const WET_FROM_MM = 0.5;

export type KnownWeather = Map<Day, DayWeather & { credit: string }>;

/** Reads only what has been stored, so a sheet never waits for the weather service. */
export async function knownWeather(
  { db, config }: Services,
  storeId: string,
  { from, to }: DayRange,
): Promise<KnownWeather> {
  if (config.WEATHER === "climate") return new Map();
  const days = await db
    .selectFrom("weatherDays")
    .select(["date", "temperature", "rain", "credit"])
    .where("storeId", "=", storeId)
    .where((eb) => eb.between("date", from, to))
    .execute();
  return new Map(days.map((day) => [day.date, day]));
}

/** A sheet's weather line. */
export function weatherSummary(store: Store, date: Day, known: KnownWeather): string {
  const day = known.get(date);
  if (!day) return climateSummary(store, date);
  const rain = day.rain < WET_FROM_MM ? "dry" : `${Math.round(day.rain)} mm of rain or snow`;
  return `${Math.round(day.temperature)} °C on average, ${rain} (${day.credit})`;
}
