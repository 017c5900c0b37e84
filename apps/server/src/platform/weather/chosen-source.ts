import type { Config } from "../config.ts";
import { metNorway } from "./met-norway.ts";
import { openMeteo } from "./open-meteo.ts";
import type { WeatherSource } from "./source.ts";

/** None for the bundled climate, which knows no single day. */
export function chosenSource(config: Config): WeatherSource | undefined {
  const address = config.WEATHER_URL?.replace(/\/+$/, "");
  if (config.WEATHER === "met-norway") return metNorway(config.OPERATOR_EMAIL ?? "", address);
  if (config.WEATHER === "open-meteo") return openMeteo({ key: config.WEATHER_KEY, address });
  return undefined;
}
