import { type Day, type DayRange, daysBetween, eachDay, weekdayOf } from "@daybake/core/days";
import { openMinutes } from "@daybake/core/times";
import { type CalendarDay, evenPace, type Hours, shareWithin, tradePassed } from "@daybake/planner";
import { sql } from "kysely";
import type { Store } from "../../../platform/database/tables/stores.ts";
import type { Services } from "../../../platform/services.ts";
import { readPaces } from "../../figures/paces.ts";
import { openDays } from "../../stores/open-days.ts";
import { publicHolidays } from "./holidays.ts";

/** Assumed of a store that has neither hours nor times of sale. */
const USUAL_HOURS: Hours = { opens: 7 * 60, closes: 18 * 60 };

export interface PlannerCalendar {
  /** One for each day of the range. */
  days: CalendarDay[];
  /** The share of a day's trade that had passed at a minute of it. */
  tradePassedAt(this: void, index: number, minute: number): number;
}

export function eventsIn({ db }: Services, storeId: string, { from, to }: DayRange) {
  return sql<{ date: Day; title: string; kind: string; effect: "busier" | "slower" }>`
    select day::date as date, title, kind, effect
    from local_events,
      generate_series(
        case when yearly then extract(year from ${from}::date) - extract(year from last_date) else 0 end::int,
        case when yearly then extract(year from ${to}::date) - extract(year from date) else 0 end::int
      ) as shift,
      generate_series(
        greatest(date + make_interval(shift), ${from}::date),
        least(last_date + make_interval(shift), ${to}::date),
        '1 day'
      ) as day
    where store_id = ${storeId}
    order by title`.execute(db);
}

/** Each day of `range` as the planner takes it. The pace of trade is read up to `lastReported`. */
export async function plannerCalendar(
  services: Services,
  store: Store,
  range: DayRange,
  lastReported: Day,
): Promise<PlannerCalendar> {
  const { db } = services;
  const storeId = store.id;
  const dates = eachDay(range);
  const open = await openDays(
    services,
    dates.map((date) => ({ storeId, date })),
  );
  const week = await db
    .selectFrom("openingHours")
    .selectAll()
    .where("storeId", "=", storeId)
    .execute();
  const hints = await db
    .selectFrom("demandHints")
    .select(["date", "direction", "size"])
    .where("storeId", "=", storeId)
    .where((eb) => eb.between("date", range.from, range.to))
    .orderBy("slot")
    .execute();
  const oddDays = await db
    .selectFrom("dayStats")
    .select(["date", "salesTotal", "closedCheck"])
    .where("storeId", "=", storeId)
    .where((eb) => eb.between("date", range.from, lastReported))
    .where((eb) => eb.or([eb("salesTotal", "=", 0), eb("closedCheck", "=", "asked")]))
    .execute();
  const { rows: events } = await eventsIn(services, storeId, range);
  const holidays = await publicHolidays(store, range);
  const { ofStore: pace } = await readPaces(services, storeId, lastReported);

  const hoursOn = new Map(
    open.map(({ date, opensAt, closesAt }) => {
      return [date, opensAt && closesAt ? openMinutes({ opensAt, closesAt }) : undefined];
    }),
  );
  const regular = new Map(week.map((hours) => [hours.weekday, openMinutes(hours)]));

  function openShare(date: Day): number {
    if (!hoursOn.has(date)) return 0;
    const hours = hoursOn.get(date);
    const usual = regular.get(weekdayOf(date));
    if (!hours || (hours.opens === usual?.opens && hours.closes === usual.closes)) return 1;
    // Open hours in which nothing has ever sold are still not a closed day.
    return Math.max(shareWithin(pace ?? evenPace(usual ?? USUAL_HOURS), hours, usual), 0.01);
  }

  const days = dates.map((date): CalendarDay => {
    return { openShare: openShare(date), holiday: holidays.get(date) };
  });
  const on = (date: Day): CalendarDay => days[daysBetween(range.from, date)] ?? {};
  for (const { date, ...hint } of hints) on(date).hints = [...(on(date).hints ?? []), hint];
  for (const { date, title, kind, effect } of events) {
    const day = on(date);
    if (kind === "school_holiday") day.schoolHoliday = true;
    else day.events = [...(day.events ?? []), { name: title, effect }];
  }
  for (const { date, salesTotal, closedCheck } of oddDays) {
    Object.assign(on(date), { leftOut: salesTotal === 0, flaggedLow: closedCheck === "asked" });
  }

  return {
    days,
    tradePassedAt(index, minute) {
      const hours = hoursOn.get(dates[index] ?? "");
      return tradePassed(pace ?? evenPace(hours ?? USUAL_HOURS), minute, hours);
    },
  };
}
