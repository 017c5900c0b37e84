import { day } from "@daybake/core/fields";
import * as yup from "yup";
import { ask, coordinate, type DayWeather, type Place, type WeatherSource } from "./source.ts";

// The free servers are not for commercial use, so only the paid ones are named here.
const FORECAST_ADDRESS = "https://customer-api.open-meteo.com";
const ARCHIVE_ADDRESS = "https://customer-archive-api.open-meteo.com";

/** The archive lags by about five days, so the forecast brings the week gone by. */
export const RECENT_DAYS = 7;
const FORECAST_DAYS = 9;

const figures = yup.array(yup.number().nullable()).required();
const answer = yup.object({
  daily: yup.object({
    time: yup.array(day().required()).required(),
    temperature_2m_mean: figures,
    precipitation_sum: figures,
  }),
});

/** With a subscription's `key`, or the `address` of one's own server. */
export function openMeteo({ key, address }: { key?: string; address?: string }): WeatherSource {
  async function daily(url: string, place: Place, span: object): Promise<DayWeather[]> {
    const response = await ask(url, {
      latitude: coordinate(place.lat),
      longitude: coordinate(place.lon),
      // Days would otherwise be those of GMT.
      timezone: place.timezone,
      daily: "temperature_2m_mean,precipitation_sum",
      ...span,
      ...(key && { apikey: key }),
    });
    const days = answer.validateSync(await response.json()).daily;
    return days.time.flatMap((date, index) => {
      const [temperature, rain] = [days.temperature_2m_mean[index], days.precipitation_sum[index]];
      return temperature == null || rain == null ? [] : { date, temperature, rain };
    });
  }

  return {
    credit: "Open-Meteo.com, CC BY 4.0",
    async forecast(place) {
      const span = { past_days: RECENT_DAYS, forecast_days: FORECAST_DAYS };
      return { days: await daily(`${address ?? FORECAST_ADDRESS}/v1/forecast`, place, span) };
    },
    history(place, { from, to }) {
      const span = { start_date: from, end_date: to };
      return daily(`${address ?? ARCHIVE_ADDRESS}/v1/archive`, place, span);
    },
  };
}
