import { type Occasion, occasionsOf } from "./occasions.ts";
import { SATURDAY, type Situation, SUNDAY } from "./situation.ts";

/** Until sales show otherwise, a day off trades this much like a Sunday, and so on. */
const HOLIDAY_AS_SUNDAY = 0.7;
const EVE_AS_SATURDAY = 0.27;
const BRIDGE_AS_SATURDAY = 0.83;

/** Warmth counts in steps of this many °C, and no more than three of them. */
const WARMTH_STEP = 4;

/** The log of one plus an average day's millimetres, so that no reading is an average day. */
const USUAL_WETNESS = 0.6;

/** Holidays and the days around them differ from year to year by this much more than others. */
const SPECIAL_DAY_SPREAD = 0.067;

/** A hint, or the share of a partly open day, may be off by this share of its own effect. */
const DOUBT_IN_STATED_EFFECTS = 0.5;

/** Keeps the log of a day that is open for a moment finite. */
const LEAST_OPEN_SHARE = 0.01;

/** A situation as numbers. Flags are 0 or 1. */
export interface Features {
  weekday: number;
  /** How much the day counts as each weekday; the seven add up to one. */
  weekdays: number[];
  saturday: number;
  sunday: number;
  weekend: number;
  dayOff: number;
  holiday: number;
  eve: number;
  twoDaysBefore: number;
  dayAfter: number;
  /** A working day between a holiday and a weekend. */
  bridge: number;
  longWeekend: number;
  school: number;
  reopening: number;
  warmth: number;
  wetness: number;
  recent: number;
  /** The share of the year gone by, and the sine and cosine of it and of its double. */
  season: number;
  waves: [number, number, number, number];
  storeOccasions: Occasion[];
  itemOccasions: Occasion[];
  special: boolean;
  /** What hints and short hours multiply demand by. It is given, not learned. */
  exposure: number;
  /** The variance of log demand that the day has beyond an ordinary day's. */
  doubt: number;
}

export function featuresOf(situation: Situation): Features {
  const { weekday, holiday, nearHolidays = [], hintFactor = 1, openShare = 1 } = situation;
  const holidayIn = (...offsets: number[]) =>
    nearHolidays.some(({ offset }) => offsets.includes(offset));
  const weekend = weekday === SATURDAY || weekday === SUNDAY;
  const eve = !weekend && holidayIn(1);
  const bridge = (weekday === 1 && holidayIn(1)) || (weekday === 5 && holidayIn(-1));
  const longWeekend =
    (weekday === SATURDAY && holidayIn(-2, -1, 2, 3)) ||
    (weekday === SUNDAY && holidayIn(-3, -2, 1, 2));

  const weekdays = [0, 0, 0, 0, 0, 0, 0];
  if (holiday?.likeSunday) weekdays[SUNDAY] = HOLIDAY_AS_SUNDAY;
  if (eve) weekdays[SATURDAY] = EVE_AS_SATURDAY;
  if (bridge) weekdays[SATURDAY] = BRIDGE_AS_SATURDAY;
  weekdays[weekday]! += 1 - weekdays[SUNDAY]! - weekdays[SATURDAY]!;

  const occasions = occasionsOf(situation, bridge || longWeekend);
  const special = eve || bridge || longWeekend || occasions.some(({ major }) => major);
  const season = situation.season - Math.floor(situation.season);
  const angle = 2 * Math.PI * season;
  const exposure = hintFactor * Math.max(openShare, LEAST_OPEN_SHARE);
  const statedDoubt = DOUBT_IN_STATED_EFFECTS * Math.min(Math.abs(Math.log(exposure)), 0.5);
  return {
    weekday,
    weekdays,
    saturday: weekdays[SATURDAY]!,
    sunday: weekdays[SUNDAY]!,
    weekend: Number(weekend),
    dayOff: Number(weekend || holiday !== undefined),
    holiday: Number(holiday !== undefined),
    eve: Number(eve),
    twoDaysBefore: Number(!weekend && !eve && holidayIn(2)),
    dayAfter: Number(!weekend && holidayIn(-1)),
    bridge: Number(bridge),
    longWeekend: Number(longWeekend),
    school: Number(situation.schoolHoliday ?? false),
    reopening: Number(situation.reopening ?? false),
    warmth: Math.min(Math.max((situation.warmth ?? 0) / WARMTH_STEP, -3), 3),
    wetness:
      situation.rain === undefined ? 0 : Math.log1p(Math.max(situation.rain, 0)) - USUAL_WETNESS,
    recent: Number(situation.recent ?? false),
    season,
    waves: [Math.sin(angle), Math.cos(angle), Math.sin(2 * angle), Math.cos(2 * angle)],
    storeOccasions: occasions.filter(({ only }) => only !== "items"),
    itemOccasions: occasions.filter(({ only }) => only !== "store"),
    special,
    exposure,
    doubt: Number(special) * SPECIAL_DAY_SPREAD ** 2 + statedDoubt ** 2,
  };
}
