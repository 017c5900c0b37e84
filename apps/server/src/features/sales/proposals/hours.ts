// Opening hours as the times of sale suggest them, until the owner confirms her own.
import { addDays, type Day, daysBetween, eachDay, weekdayOf } from "@daybake/core/days";
import { MINUTES_PER_DAY, timeFromMinutes } from "@daybake/core/times";
import type { Database } from "../../../platform/database/connection.ts";
import { accountsOn, type History, importDaysOf, inChunks } from "../history/accounts.ts";
import { NO_TIME } from "../history/day-lines.ts";
import type { WeekHours } from "../history/nights.ts";
import { mergeDay } from "../history/overlap.ts";

const DAYS_SEEN = 56;
/** A weekday counts as closed once it has been empty in this many weeks running. */
const EMPTY_WEEKS = 3;
/** The door is open a little longer than sales show, but one odd day should not set the hours. */
const WIDER_THAN = 0.75;
const STEP_MINUTES = 15;

/** No hours at all where the sales have no times. */
export async function proposeHours(history: History): Promise<WeekHours> {
  const latest = await importDaysOf(history)
    .select("date")
    .orderBy("date", "desc")
    .limit(1)
    .executeTakeFirst();
  if (!latest) return [];

  const minutes = new Map<Day, number[]>();
  const dates = eachDay({ from: addDays(latest.date, 1 - DAYS_SEEN), to: latest.date });
  for (const chunk of inChunks(dates)) {
    for (const [date, accounts] of await accountsOn(history, chunk)) {
      const sold = mergeDay(accounts).filter(({ quantity }) => quantity > 0);
      if (sold.length === 0) continue;
      const timed = sold.filter(({ seconds }) => seconds !== NO_TIME);
      minutes.set(
        date,
        timed.map(({ seconds }) => Math.floor(seconds / 60)),
      );
    }
  }
  return hoursFromSales(minutes);
}

/** From the minutes of sale of each calendar date that had sales. */
function hoursFromSales(minutesByDate: Map<Day, number[]>): WeekHours {
  const spans = tradingSpans(minutesByDate);
  const timed = [...spans].filter(([, { first, last }]) => first <= last);
  if (timed.length === 0) return [];

  const dates = [...spans.keys()].sort();
  return [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => {
    if (isClosed(weekday, dates)) return [];
    const own = timed.filter(([date]) => weekdayOf(date) === weekday);
    const seen = (own.length > 1 ? own : timed).map(([, span]) => span);
    const first = -quantile(
      seen.map((span) => -span.first),
      WIDER_THAN,
    );
    const last = quantile(
      seen.map((span) => span.last),
      WIDER_THAN,
    );
    const opens = Math.floor(first / STEP_MINUTES) * STEP_MINUTES;
    const closes = (Math.floor(last / STEP_MINUTES) + 1) * STEP_MINUTES;
    const closesAt = timeFromMinutes(Math.min(closes, opens + MINUTES_PER_DAY));
    return [{ weekday, opensAt: timeFromMinutes(opens), closesAt }];
  });
}

function tradingSpans(
  minutesByDate: Map<Day, number[]>,
): Map<Day, { first: number; last: number }> {
  const nightEnd = nightEndOf([...minutesByDate.values()].flat());
  const spans = new Map<Day, { first: number; last: number }>();
  const spanOn = (date: Day) => {
    const span = spans.get(date) ?? { first: Infinity, last: -Infinity };
    spans.set(date, span);
    return span;
  };
  for (const [date, minutes] of minutesByDate) {
    if (minutes.length === 0) spanOn(date);
    for (const minute of minutes) {
      const span = spanOn(minute < nightEnd ? addDays(date, -1) : date);
      const since = minute < nightEnd ? minute + MINUTES_PER_DAY : minute;
      span.first = Math.min(span.first, since);
      span.last = Math.max(span.last, since);
    }
  }
  return spans;
}

/** Where trade runs through midnight, the night ends in the morning's quietest hour. */
function nightEndOf(minutes: number[]): number {
  const byHour = Map.groupBy(minutes, (minute) => Math.floor(minute / 60));
  const inHour = (hour: number): number => byHour.get(hour)?.length ?? 0;
  if (Math.min(inHour(23), inHour(0)) <= minutes.length / 200) return 0;
  const [quietest = 0] = [5, 4, 6, 3, 7, 2, 8].sort((a, b) => inHour(a) - inHour(b));
  return quietest * 60;
}

/** Weeks without any sale, such as a holiday, say nothing about a weekday. */
function isClosed(weekday: number, dates: Day[]): boolean {
  const chances = eachDay({ from: dates[0] ?? "", to: dates.at(-1) ?? "" }).filter((day) => {
    const isNear = (date: Day): boolean => Math.abs(daysBetween(day, date)) <= 3;
    return weekdayOf(day) === weekday && dates.some(isNear);
  });
  const latest = chances.slice(-EMPTY_WEEKS);
  return latest.length === EMPTY_WEEKS && !latest.some((day) => dates.includes(day));
}

function quantile(values: number[], share: number): number {
  return values.sort((a, b) => a - b)[Math.round((values.length - 1) * share)] ?? 0;
}

export async function saveProposedHours(
  db: Database,
  storeId: string,
  hours: WeekHours,
): Promise<void> {
  // The owner may have confirmed hers while the import ran.
  const unconfirmed = await db
    .selectFrom("stores")
    .select("id")
    .where("id", "=", storeId)
    .where("hoursConfirmedAt", "is", null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!unconfirmed) return;
  await db.deleteFrom("openingHours").where("storeId", "=", storeId).execute();
  if (hours.length === 0) return;
  await db
    .insertInto("openingHours")
    .values(hours.map((day) => ({ ...day, storeId })))
    .execute();
}
