import { addDays, dayNumber, eachDay } from "@daybake/core/days";
import { expect, onTestFinished, test } from "vitest";
import { HOUR, MINUTE } from "../../platform/clock.ts";
import { readConfig } from "../../platform/config.ts";
import { onLoopback } from "../../testing/loopback.ts";
import { setup } from "../../testing/setup.ts";
import { daysOf, storeThatSold } from "../../testing/trade.ts";
import { makeSheetReady } from "../sheets/sheet-job.ts";

const TODAY = "2027-03-10";
const TOMORROW = "2027-03-11";
const MODIFIED = "Wed, 10 Mar 2027 07:41:00 GMT";

async function served(source, answer, env = {}) {
  const asked = [];
  const service = await onLoopback((request) => {
    const { pathname, searchParams } = new URL(request.url);
    asked.push({ pathname, query: Object.fromEntries(searchParams), headers: request.headers });
    return answer(asked.at(-1));
  });
  onTestFinished(() => service[Symbol.asyncDispose]());
  const daybake = await setup({
    env: { WEATHER: source, WEATHER_URL: service.url, OPERATOR_EMAIL: "ops@example.com", ...env },
  });
  const sheet = async ({ id }, date) => {
    return JSON.parse((await daybake.cli("sheet", "--store", id, "--date", date, "--json")).out);
  };
  const stored = () => {
    return daybake.db
      .selectFrom("weatherDays")
      .select(["date", "temperature", "rain"])
      .orderBy("date")
      .execute();
  };
  return { ...daybake, asked, sheet, stored };
}

/** 10 °C throughout. Hourly steps with 0.1 mm each up to the 12th at noon, then 3 mm in six hours. */
function metForecast({ headers }) {
  const caching = { "Last-Modified": MODIFIED, Expires: "Wed, 10 Mar 2027 12:00:00 GMT" };
  if (headers.get("If-Modified-Since") === MODIFIED) {
    return new Response(null, { status: 304, headers: caching });
  }
  const timeseries = [];
  const rain = (precipitation_amount) => ({ summary: {}, details: { precipitation_amount } });
  for (let hour = 8; hour <= 102; hour += hour < 60 ? 1 : 6) {
    timeseries.push({
      time: new Date(Date.parse(TODAY) + hour * HOUR).toISOString().replace(".000", ""),
      data: {
        instant: { details: { air_temperature: 10, wind_speed: 3 } },
        ...(hour < 60 && { next_1_hours: rain(0.1) }),
        ...(hour < 102 && { next_6_hours: rain(3) }),
      },
    });
  }
  return Response.json({ type: "Feature", properties: { timeseries } }, { headers: caching });
}

const isWet = (date) => dayNumber(date) % 5 === dayNumber(TOMORROW) % 5;

function openMeteo({ query }) {
  const time = eachDay({
    from: query.start_date ?? addDays(TODAY, -query.past_days),
    to: query.end_date ?? addDays(TODAY, query.forecast_days - 1),
  });
  return Response.json({
    daily: {
      time,
      temperature_2m_mean: time.map((date) => (date === "2027-03-18" ? null : 7.6)),
      precipitation_sum: time.map((date) => (isWet(date) ? 12 : 0)),
    },
  });
}

test("MET Norway's steps add up to the store's whole days, and the sheet credits it", async () => {
  const daybake = await served("met-norway", metForecast);
  const store = await storeThatSold(daybake, daysOf(7, 20));
  await daybake.tick();
  expect(await daybake.stored()).toEqual([
    { date: TOMORROW, temperature: 10, rain: 2.4 },
    // In Paris the day starts at 23:00 UTC: 13 hourly steps, and 11 hours of the long ones.
    { date: "2027-03-12", temperature: 10, rain: 6.8 },
    { date: "2027-03-13", temperature: 10, rain: 12 },
  ]);
  const path = `/stores/${store.id}/sheets/${TOMORROW}`;
  expect((await daybake.request("GET", path, store.owner.token)).body.weather).toBe(
    "10 °C on average, 2 mm of rain or snow (MET Norway, CC BY 4.0)",
  );
  expect((await daybake.sheet(store, "2027-03-14")).weather).toMatch(/^Typical for March/);
});

test("MET Norway is asked within its terms", async () => {
  const { make, tick, clock, asked, stored } = await served("met-norway", metForecast);
  await make.store({ lat: 48.856614, lon: 2.3522219 });
  await tick();
  expect(asked[0].query).toEqual({ lat: "48.857", lon: "2.352" });
  expect(asked[0].headers.get("User-Agent")).toBe("Daybake ops@example.com");

  clock.set("2027-03-10T11:59:00Z");
  await tick();
  expect(asked).toHaveLength(1);
  clock.advance(MINUTE);
  await tick();
  expect(asked[1].headers.get("If-Modified-Since")).toBe(MODIFIED);
  expect(await stored()).toHaveLength(3);
});

test("Open-Meteo's history teaches the planner that rain keeps people away", async () => {
  const daybake = await served("open-meteo", openMeteo, { WEATHER_KEY: "paid" });
  const past = eachDay({ from: addDays(TODAY, -300), to: addDays(TODAY, -1) });
  const store = await storeThatSold(
    daybake,
    past.map((date) => (isWet(date) ? 60 : 100)),
  );
  await daybake.runJobs();
  const [unaware] = (await daybake.sheet(store, TOMORROW)).items;
  await daybake.tick();

  expect(daybake.asked.map(({ pathname }) => pathname)).toEqual(["/v1/forecast", "/v1/archive"]);
  expect(daybake.asked[1].query).toMatchObject({
    start_date: past[0],
    end_date: addDays(TODAY, -8),
    timezone: "Europe/Paris",
    apikey: "paid",
  });
  expect((await daybake.stored()).at(-1).date).toBe("2027-03-17");
  const wet = await daybake.sheet(store, TOMORROW);
  expect(wet.weather).toBe("8 °C on average, 12 mm of rain or snow (Open-Meteo.com, CC BY 4.0)");
  expect(wet.items[0].quantity).toBeLessThan(0.8 * unaware.quantity);

  daybake.clock.advance(3 * HOUR);
  await daybake.tick();
  expect(daybake.asked.slice(2).map(({ pathname }) => pathname)).toEqual(["/v1/forecast"]);
});

test.each([
  ["is down", () => new Response("", { status: 503 })],
  ["answers nonsense", () => Response.json({ daily: { time: ["soon"] } })],
])("a sheet is made from the climate while the service %s", async (_, answer) => {
  const daybake = await served("open-meteo", answer, { WEATHER_KEY: "a-secret-key" });
  const store = await storeThatSold(daybake, daysOf(7, 20));
  await daybake.tick();
  await daybake.tick();
  const { body } = await daybake.request("GET", `/stores/${store.id}/today`, store.owner.token);
  expect(JSON.stringify(body)).toMatch(/"status":"ready".*Typical for March/);
  expect(daybake.asked).toHaveLength(1);
  expect(daybake.logged.join()).toContain("Could not fetch the weather");
  expect(daybake.logged.join()).not.toContain("a-secret-key");

  daybake.clock.advance(30 * MINUTE);
  await daybake.tick();
  expect(daybake.asked).toHaveLength(2);
});

test("making a sheet never calls the service", async () => {
  const daybake = await served("met-norway", metForecast);
  const store = await storeThatSold(daybake, daysOf(7, 20));
  await makeSheetReady(daybake.services, store, TODAY);
  expect(daybake.asked).toEqual([]);
});

test("settings that would break a service's terms are refused at start", () => {
  expect(() => readConfig({ WEATHER: "met-norway" })).toThrow(/OPERATOR_EMAIL/);
  expect(() => readConfig({ WEATHER: "open-meteo" })).toThrow(/commercial use/);
});
