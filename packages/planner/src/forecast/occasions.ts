import { SATURDAY, type Situation, SUNDAY } from "./situation.ts";

/** How large each kind of occasion's own effect is believed to be, on the log scale. */
const SPREADS = {
  holiday: 0.093,
  nextToHoliday: 0.08,
  inLongWeekend: 0.16,
  event: 0.24,
  christmasOrNewYearsEve: 0.17,
  turnOfYear: 0.08,
  date: 0.017,
  nthWeekendDay: 0.03,
  nthWorkingDay: 0.016,
  weekdayInMonth: 0.017,
  month: 0.06,
};

/** An event that has never been seen moves trade by about a tenth, in its stated direction. */
const UNSEEN_EVENT_EFFECT = 0.1;

/** Something that comes round again under the same key, and whose effect is remembered. */
export interface Occasion {
  /** A month's is its number, which is quick to look up for every item on every day. */
  key: string | number;
  spread: number;
  mean?: number;
  /** Its effect may be many times its spread, so a great surprise is put down to it. */
  major?: boolean;
  /** Too faint to tell apart in one item's sales, or already in the store's yearly curve. */
  only?: "store" | "items";
}

/** A day's occasions. */
export function occasionsOf(situation: Situation, inLongWeekend: boolean): Occasion[] {
  const { events = [], holiday, nearHolidays = [] } = situation;
  const occasions: Occasion[] = events.map(({ name, effect }) => ({
    key: `${effect} event ${name}`,
    spread: SPREADS.event,
    mean: effect === "busier" ? UNSEEN_EVENT_EFFECT : -UNSEEN_EVENT_EFFECT,
    major: true,
  }));
  if (holiday) {
    occasions.push({ key: `holiday ${holiday.name}`, spread: SPREADS.holiday, major: true });
  }
  for (const { name, offset } of nearHolidays) {
    const fading = SPREADS.nextToHoliday / Math.sqrt(Math.abs(offset));
    const spread = inLongWeekend ? SPREADS.inLongWeekend : fading;
    occasions.push({ key: `${offset} days to ${name}`, spread });
  }
  return [...occasions, ...datedOccasions(situation)];
}

/** Days that no calendar lists, such as Valentine's Day by its date and Mother's Day by its week. */
function datedOccasions({ date, weekday, holiday }: Situation): Occasion[] {
  if (!date) return [];
  const { month, dayOfMonth } = date;
  const weekend = weekday === SATURDAY || weekday === SUNDAY;
  const occasions: Occasion[] = [
    { key: `date ${month}-${dayOfMonth}`, spread: SPREADS.date, only: "store" },
    {
      key: `weekday ${weekday} number ${Math.ceil(dayOfMonth / 7)} of ${month}`,
      spread: weekend ? SPREADS.nthWeekendDay : SPREADS.nthWorkingDay,
      only: "store",
    },
    { key: `weekday ${weekday} of ${month}`, spread: SPREADS.weekdayInMonth, only: "store" },
    { key: month, spread: SPREADS.month, only: "items" },
  ];
  const turnOfYear = (month === 12 && dayOfMonth >= 22) || (month === 1 && dayOfMonth <= 2);
  if (turnOfYear && !holiday) {
    const major = dayOfMonth === 24 || dayOfMonth === 31;
    const spread = major ? SPREADS.christmasOrNewYearsEve : SPREADS.turnOfYear;
    occasions.push({ key: `turn of year ${dayOfMonth}`, spread, major });
  }
  return occasions;
}
