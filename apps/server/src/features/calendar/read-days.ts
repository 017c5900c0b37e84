import { addDays, type Day, type DayRange, eachDay } from "@daybake/core/days";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { eventDays } from "../events/event-days.ts";
import { ordersDue } from "../sheets/planning/orders.ts";
import { openDays } from "../stores/open-days.ts";
import { publicHolidays } from "./holidays.ts";

/** The same weekday, a year earlier. */
const YEAR_OF_WEEKS = 364;
/** Easter moves by up to five weeks. */
const HOLIDAY_DRIFT_DAYS = 40;

function byDay<Row extends { date: Day }>(rows: Row[]): (date: Day) => Row[] {
  const groups = Map.groupBy(rows, (row) => row.date);
  return (date) => groups.get(date) ?? [];
}

/** Each day of `range`, as the calendar shows it and the planner learns of it. */
export async function readDays(services: Services, store: Store, range: DayRange) {
  const { db } = services;
  const storeId = store.id;
  const dates = eachDay(range);
  const open = await openDays(
    services,
    dates.map((date) => ({ storeId, date })),
  );
  const closures = await db
    .selectFrom("closures")
    .select(["id", "date", "kind", "reason"])
    .where("storeId", "=", storeId)
    .where((eb) => eb.between("date", range.from, range.to))
    .execute();
  const hints = await db
    .selectFrom("demandHints")
    .select(["id", "date", "direction", "size", "note"])
    .where("storeId", "=", storeId)
    .where((eb) => eb.between("date", range.from, range.to))
    .orderBy("slot")
    .execute();
  const events = await eventDays(services, storeId, range);
  const holidays = await publicHolidays(store, range);

  const [openOn, closuresOn] = [byDay(open), byDay(closures)];
  const [eventsOn, hintsOn] = [byDay(events), byDay(hints)];
  return dates.map((date) => {
    const [opening] = openOn(date);
    const { opensAt, closesAt } = opening ?? {};
    return {
      date,
      open: opening !== undefined,
      hours: opensAt && closesAt ? { opensAt, closesAt } : null,
      holiday: holidays.get(date) ?? null,
      events: eventsOn(date),
      closure: closuresOn(date)[0] ?? null,
      hints: hintsOn(date),
    };
  });
}

async function record({ db }: Services, storeId: string, date: Day) {
  const onDay = { storeId, date };
  const notes = await db
    .selectFrom("dayNotes")
    .select(["id", "text", "author"])
    .where((eb) => eb.and(onDay))
    .orderBy("createdAt")
    .execute();
  const stats = await db
    .selectFrom("dayStats")
    .select(["salesTotal", "closedCheck"])
    .where((eb) => eb.and(onDay))
    .executeTakeFirst();
  return {
    date,
    notes,
    salesTotal: stats?.salesTotal ?? null,
    closedCheck: stats?.closedCheck ?? "none",
  };
}

/** One day, beside the same weekday a year earlier and, on a holiday, last year's same holiday. */
export async function readDay(services: Services, store: Store, date: Day) {
  const [day] = await readDays(services, store, { from: date, to: date });
  if (!day) throw new Error(`${date} is not a day.`);
  const yearEarlier = addDays(date, -YEAR_OF_WEEKS);
  const around = {
    from: addDays(yearEarlier, -HOLIDAY_DRIFT_DAYS),
    to: addDays(yearEarlier, HOLIDAY_DRIFT_DAYS),
  };
  const [sameHoliday] =
    [...(await publicHolidays(store, around))].find(
      ([then, name]) => name === day.holiday && then >= around.from && then <= around.to,
    ) ?? [];
  const due = await ordersDue(services, store.id, { from: date, to: date });
  return {
    ...day,
    orderIds: [...new Set(due.map(({ orderId }) => orderId))],
    ...(await record(services, store.id, date)),
    yearEarlier: await record(services, store.id, yearEarlier),
    sameHoliday:
      sameHoliday && sameHoliday !== yearEarlier
        ? await record(services, store.id, sameHoliday)
        : null,
  };
}
