import { setTimeout as sleep } from "node:timers/promises";
import { addDays } from "@daybake/core/days";
import { sql } from "kysely";
import { after, HOUR, MINUTE, todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Job } from "../../platform/jobs.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { chosenSource } from "../../platform/weather/chosen-source.ts";
import { RECENT_DAYS } from "../../platform/weather/open-meteo.ts";
import type { DayWeather, WeatherSource } from "../../platform/weather/source.ts";
import { storeChanged } from "../changes/refresh.ts";

const FRESH_FOR = 3 * HOUR;
const RETRY_AFTER = 30 * MINUTE;
/** MET Norway allows 20 requests a second. */
const PAUSE_MS = 200;
/** With the pause, a run ends long before the next one starts. */
const STORES_A_RUN = 200;
const HISTORY_DAYS = 3653;

export const fetchWeather: Job = {
  name: "fetch-weather",
  schedule: "*/5 * * * *",
  async run(services) {
    const { db, clock, config, log } = services;
    const source = chosenSource(config);
    if (!source) return;
    const due = await db
      .selectFrom("stores")
      .leftJoin("weatherChecks", "weatherChecks.storeId", "stores.id")
      .selectAll("stores")
      .select("lastModified")
      .where((eb) => eb("nextAt", "is", null).or("nextAt", "<=", clock.now()))
      .orderBy("nextAt", (order) => order.asc().nullsFirst())
      .limit(STORES_A_RUN)
      .execute();

    for (const [index, { lastModified, ...store }] of due.entries()) {
      if (index > 0) await sleep(PAUSE_MS);
      try {
        await updateForecast(services, source, store, lastModified);
      } catch (err) {
        // A service that is down or busy is left alone until the next run.
        return log.warn({ err, storeId: store.id }, "Could not fetch the weather");
      }
      await fillHistory(services, source, store).catch((err: unknown) => {
        log.warn({ err, storeId: store.id }, "Could not fetch past weather");
      });
    }
  },
};

async function updateForecast(
  services: Services,
  source: WeatherSource,
  store: Store,
  known: string | null,
): Promise<void> {
  const { db, clock } = services;
  async function plan(nextAt: Date, lastModified: string | null): Promise<void> {
    await db
      .insertInto("weatherChecks")
      .values({ storeId: store.id, nextAt, lastModified })
      .onConflict((clash) => clash.column("storeId").doUpdateSet({ nextAt, lastModified }))
      .execute();
  }

  await plan(after(clock.now(), RETRY_AFTER), known);
  const { days, lastModified = null, expires } = await source.forecast(store, known);
  await saveDays(services, source, store, days);
  const stale = after(clock.now(), FRESH_FOR);
  await plan(expires && expires > stale ? expires : stale, lastModified);
}

/** Fetches the weather of past days that have sales and none. */
async function fillHistory(services: Services, source: WeatherSource, store: Store): Promise<void> {
  if (!source.history) return;
  const today = todayAt(store, services.clock);
  const { from, to } = await services.db
    .selectFrom("dayStats")
    .select((eb) => [eb.fn.min("date").as("from"), eb.fn.max("date").as("to")])
    .where("storeId", "=", store.id)
    .where((eb) => eb.between("date", addDays(today, -HISTORY_DAYS), addDays(today, -RECENT_DAYS)))
    .where("date", "not in", (eb) =>
      eb.selectFrom("weatherDays").select("date").where("storeId", "=", store.id),
    )
    .executeTakeFirstOrThrow();
  if (from) await saveDays(services, source, store, await source.history(store, { from, to }));
}

async function saveDays(
  outer: Services,
  { credit }: WeatherSource,
  { id: storeId }: Store,
  days: DayWeather[],
): Promise<void> {
  const tenths = (value: number): number => Math.round(value * 10) / 10;
  const rows = days.map(({ date, temperature, rain }) => {
    return { date, temperature: tenths(temperature), rain: tenths(rain) };
  });
  await atomically(outer, async (services) => {
    const { numAffectedRows } = await sql`
      insert into weather_days as kept (store_id, date, temperature, rain, credit)
      select ${storeId}::uuid, date, temperature, rain, ${credit}
      from json_to_recordset(${JSON.stringify(rows)}::text::json)
        as days (date date, temperature float8, rain float8)
      on conflict (store_id, date) do update
      set temperature = excluded.temperature, rain = excluded.rain, credit = excluded.credit
      where kept is distinct from excluded`.execute(services.db);
    if (numAffectedRows) await storeChanged(services, storeId);
  });
}
