import type { Day, DayRange } from "@daybake/core/days";

const TIMEOUT_MS = 20_000;

export interface Place {
  lat: number;
  lon: number;
  timezone: string;
}

/** Of one whole day on the place's own clock. */
export interface DayWeather {
  date: Day;
  /** The mean, in °C. */
  temperature: number;
  /** Rain and melted snow, in mm. */
  rain: number;
}

export interface Forecast {
  /** Empty where nothing has changed since `lastModified`. */
  days: DayWeather[];
  lastModified?: string | null;
  /** The service must not be asked again before this. */
  expires?: Date;
}

export interface WeatherSource {
  /** Its licence asks for this wherever its figures are shown. */
  credit: string;
  forecast: (place: Place, lastModified: string | null) => Promise<Forecast>;
  history?: (place: Place, range: DayRange) => Promise<DayWeather[]>;
}

/** To about 100 m. MET Norway refuses more than four decimals. */
export function coordinate(degrees: number): string {
  return String(Number(degrees.toFixed(3)));
}

/** Its error names no address, since that may hold a key. */
export async function ask(
  address: string,
  query: Record<string, string>,
  headers?: Record<string, string>,
): Promise<Response> {
  const response = await fetch(`${address}?${new URLSearchParams(query).toString()}`, {
    headers,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.ok || response.status === 304) return response;
  await response.body?.cancel();
  throw new Error(`The weather service answered ${response.status}.`);
}
