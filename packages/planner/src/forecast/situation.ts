import { dayFromNumber, dayNumber, type Weekday, weekdayOf } from "@daybake/core/days";
import { hintFactor } from "../hints.ts";
import { type CalendarDay, type LocalEvent, openShareOn, type Store } from "../store.ts";

export const SUNDAY = 0;
export const SATURDAY = 6;

/** Shoppers stock up, travel and return within this many days of a holiday. */
const HOLIDAY_REACH = 3;

/** Warm means warmer than these last days; the yearly curve has the rest. */
const DAYS_OF_USUAL_WEATHER = 28;

/** What is known of a day beforehand. With the weekday and the season alone, it is a usual day. */
export interface Situation {
  weekday: Weekday;
  /** The share of the year gone by. */
  season: number;
  /** Whether the last few days' run of good or bad trade counts. */
  recent?: boolean;
  date?: { month: number; dayOfMonth: number };
  holiday?: { name: string; likeSunday: boolean };
  /** `offset` is the days from today to the holiday. */
  nearHolidays?: { name: string; offset: number }[];
  schoolHoliday?: boolean;
  /** The store was shut yesterday, which it usually is not. */
  reopening?: boolean;
  events?: readonly LocalEvent[];
  /** In °C above the usual. */
  warmth?: number;
  rain?: number;
  hintFactor?: number;
  openShare?: number;
}

export const DAYS_PER_YEAR = 365.2425;

/** Of later days, this reads only public and school holidays. */
export function situationOn(store: Store, day: number): Situation {
  const number = dayNumber(store.firstDay) + day;
  const date = dayFromNumber(number);
  const weekday = weekdayOf(date);
  const at = (offset: number): CalendarDay => store.calendar[day + offset] ?? {};
  const wasOpen = (offset: number) => openShareOn(store, day + offset) > 0;
  const { holiday, events, rain, hints } = at(0);
  const opensSundays = wasOpen(-weekday) || wasOpen(-weekday - 7);
  return {
    weekday,
    season: number / DAYS_PER_YEAR,
    recent: true,
    date: { month: Number(date.slice(5, 7)), dayOfMonth: Number(date.slice(8)) },
    holiday: holiday ? { name: holiday, likeSunday: opensSundays } : undefined,
    nearHolidays: holiday ? [] : holidaysNear(at),
    schoolHoliday: inSchoolHolidays(at, weekday),
    reopening: !wasOpen(-1) && wasOpen(-8),
    events,
    warmth: warmthOf(at),
    rain,
    hintFactor: hintFactor(hints),
    openShare: openShareOn(store, day),
  };
}

type Around = (offset: number) => CalendarDay;

function holidaysNear(at: Around): Situation["nearHolidays"] {
  const near = [];
  for (let distance = 1; distance <= HOLIDAY_REACH; distance++) {
    for (const offset of [distance, -distance]) {
      const name = at(offset).holiday;
      if (name) near.push({ name, offset });
    }
  }
  return near;
}

/** Calendars list school holidays from Monday to Friday, but families leave a weekend earlier. */
function inSchoolHolidays(at: Around, weekday: Weekday): boolean {
  const offsets = [0];
  if (weekday === SATURDAY) offsets.push(-1, 2);
  if (weekday === SUNDAY) offsets.push(-2, 1);
  return offsets.some((offset) => at(offset).schoolHoliday);
}

function warmthOf(at: Around): number {
  const today = at(0).temperature;
  if (today === undefined) return 0;
  let sum = 0;
  let days = 0;
  for (let offset = -DAYS_OF_USUAL_WEATHER; offset <= 0; offset++) {
    const { temperature } = at(offset);
    if (temperature === undefined) continue;
    sum += temperature;
    days++;
  }
  return today - sum / days;
}
