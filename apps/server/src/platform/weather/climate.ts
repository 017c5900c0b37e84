import { readFileSync } from "node:fs";
import type { Day } from "@daybake/core/days";

const OFTEN = 0.33;
const SOMETIMES = 0.15;

interface Place {
  lat: number;
  lon: number;
}

export interface Climate {
  month: number;
  temp: number;
  main: "Rain" | "Clouds" | "Clear";
  /** The chance of a day with at least 1 mm of rain. */
  pop: number;
}

const RAIN_WORDS = { Rain: "often rainy", Clouds: "some rain", Clear: "mostly dry" };
const monthName = new Intl.DateTimeFormat("en", { month: "long", timeZone: "UTC" });

/** By "lat,lon" in whole degrees: twelve months' tenths of °C, then their percent chance of rain. */
let cells: Record<string, string> | undefined;

export function climateAt({ lat, lon }: Place, month: number): Climate | undefined {
  cells ??= JSON.parse(readFileSync(new URL("climate.json", import.meta.url), "utf8"));
  const values = cells?.[`${Math.round(lat)},${Math.round(lon)}`]?.split(" ").map(Number);
  const [tenths, percent] = [values?.[month - 1], values?.[month + 11]];
  if (tenths === undefined || percent === undefined) return undefined;
  const pop = percent / 100;
  const drier = pop >= SOMETIMES ? "Clouds" : "Clear";
  return { month, temp: tenths / 10, main: pop >= OFTEN ? "Rain" : drier, pop };
}

/** Says that it is typical, since it is no forecast. */
export function climateSummary(place: Place, date: Day): string {
  const climate = climateAt(place, Number(date.slice(5, 7)));
  if (!climate) return "Weather unavailable.";
  return `Typical for ${monthName.format(new Date(date))}: ${Math.round(climate.temp)} °C, ${RAIN_WORDS[climate.main]}`;
}
