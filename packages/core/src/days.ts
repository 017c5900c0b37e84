/** A calendar date as `YYYY-MM-DD`, in the store's own zone. Days compare and sort as strings. */
export type Day = string;

/** 0 is Sunday and 6 is Saturday, as in JavaScript and Postgres. */
export type Weekday = number;

/** Both ends count. */
export interface DayRange {
  from: Day;
  to: Day;
}

const MS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function dayFromNumber(number: number): Day {
  return new Date(number * MS_PER_DAY).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  if (!/^[12]\d{3}-\d\d-\d\d$/.test(text)) return false;
  const number = dayNumber(text);
  return Number.isInteger(number) && dayFromNumber(number) === text;
}

export function addDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

export function eachDay({ from, to }: DayRange): Day[] {
  const first = dayNumber(from);
  const length = Math.max(dayNumber(to) - first + 1, 0);
  return Array.from({ length }, (_, offset) => dayFromNumber(first + offset));
}

export function weekdayOf(day: Day): Weekday {
  return new Date(day).getUTCDay();
}

/** Monday to Sunday. */
export function weekOf(day: Day): DayRange {
  const from = addDays(day, -((weekdayOf(day) + 6) % 7));
  return { from, to: addDays(from, 6) };
}

/** In the order that a week is shown. */
export const WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5, 6, 0];
