// Locationforecast 2.0: steps of an hour for the first days, then of six, all in UTC.
import { localMoment } from "@daybake/core/zones";
import * as yup from "yup";
import { after, HOUR } from "../clock.ts";
import { ask, coordinate, type DayWeather, type WeatherSource } from "./source.ts";

const ADDRESS = "https://api.met.no";
const LONG_STEP_HOURS = 6;

const period = yup.object({ details: yup.object({ precipitation_amount: yup.number() }) });
const step = yup.object({
  time: yup.date().required(),
  data: yup.object({
    instant: yup.object({ details: yup.object({ air_temperature: yup.number().required() }) }),
    next_1_hours: period,
    next_6_hours: period,
  }),
});
const answer = yup.object({
  properties: yup.object({ timeseries: yup.array(step).required() }),
});

type Step = yup.InferType<typeof step>;

/** Its terms ask that every request say who to write to. */
export function metNorway(contact: string, address = ADDRESS): WeatherSource {
  return {
    credit: "MET Norway, CC BY 4.0",
    async forecast({ lat, lon, timezone }, lastModified) {
      const response = await ask(
        `${address}/weatherapi/locationforecast/2.0/compact`,
        { lat: coordinate(lat), lon: coordinate(lon) },
        {
          "User-Agent": `Daybake ${contact}`,
          ...(lastModified && { "If-Modified-Since": lastModified }),
        },
      );
      const expires = new Date(response.headers.get("Expires") ?? 0);
      if (response.status === 304) return { days: [], lastModified, expires };
      const { timeseries } = answer.validateSync(await response.json()).properties;
      const days = wholeDays(hoursOf(timeseries, timezone));
      return { days, lastModified: response.headers.get("Last-Modified"), expires };
    },
  };
}

/** Each step's hours, under their local dates, up to the first step that gives no rain. */
function* hoursOf(steps: Step[], timezone: string): Generator<DayWeather> {
  for (const [index, { time, data }] of steps.entries()) {
    const next = steps[index + 1];
    const length = next ? (next.time.getTime() - time.getTime()) / HOUR : Infinity;
    const [ahead, spread] =
      length === 1 ? [data.next_1_hours, 1] : [data.next_6_hours, LONG_STEP_HOURS];
    const amount = ahead.details.precipitation_amount;
    if (!next || length > spread || amount === undefined) return;

    const from = data.instant.details.air_temperature;
    const to = next.data.instant.details.air_temperature;
    for (let hour = 0; hour < length; hour++) {
      yield {
        date: localMoment(after(time, hour * HOUR), timezone).day,
        temperature: from + ((to - from) * hour) / length,
        rain: amount / spread,
      };
    }
  }
}

/** The first and the last date are cut short. Today keeps what was forecast for it last night. */
function wholeDays(hours: Iterable<DayWeather>): DayWeather[] {
  return [...Map.groupBy(hours, ({ date }) => date)].slice(1, -1).map(([date, ofDay]) => ({
    date,
    temperature: ofDay.reduce((sum, { temperature }) => sum + temperature, 0) / ofDay.length,
    rain: ofDay.reduce((sum, { rain }) => sum + rain, 0),
  }));
}
