import type { DayWeather } from "../../weather/source.ts";

export interface WeatherTables {
  /** The latest word on each day: observed where the source has history, else its last forecast. */
  weatherDays: DayWeather & { storeId: string; credit: string };
  /** When to ask the source again, and the `Last-Modified` of its last answer. */
  weatherChecks: { storeId: string; nextAt: Date; lastModified: string | null };
}
