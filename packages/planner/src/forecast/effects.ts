import type { Features } from "./features.ts";
import type { Term } from "./filter.ts";

/** A term of a model, with how to read its value from a day. */
export interface Effect extends Term {
  of(day: Features): number;
  /** Part of the trend, as opposed to what sets one day apart from the next. */
  slow?: boolean;
}

export function valuesOf(effects: readonly Effect[], day: Features): Float64Array {
  const values = new Float64Array(effects.length);
  for (let index = 0; index < effects.length; index++) values[index] = effects[index]!.of(day);
  return values;
}

/** On the log scale. A spread is the doubt before any sales, and a drift the change in a day. */
export interface BaseSettings {
  levelSpread: number;
  levelDrift: number;
  luckDrift: number;
  luckKept: number;
  weekdaySpread: number;
  weekdayDrift: number;
}

/** A drifting level, a run of luck that fades within days, and seven drifting weekdays. */
export function baseEffects(settings: BaseSettings): Effect[] {
  const { levelSpread, levelDrift, luckDrift, luckKept, weekdaySpread, weekdayDrift } = settings;
  const luckSpread = luckDrift / Math.sqrt(1 - luckKept ** 2);
  return [
    { spread: levelSpread, drift: levelDrift, slow: true, of: () => 1 },
    { spread: luckSpread, drift: luckDrift, kept: luckKept, slow: true, of: (day) => day.recent },
    ...Array.from({ length: 7 }, (_, weekday) => ({
      spread: weekdaySpread,
      drift: weekdayDrift,
      of: (day: Features) => day.weekdays[weekday]!,
    })),
  ];
}

/**
 * What the calendar and the weather may do to trade. `spread` is how large each effect is believed
 * to be before any sales are seen, on the log scale: 0.1 is about ±10%.
 */
export const CALENDAR_EFFECTS: Effect[] = [
  { spread: 0.17, of: (day) => day.holiday * (1 - day.weekend) },
  { spread: 0.1, of: (day) => day.eve },
  { spread: 0.2, of: (day) => day.bridge },
  { spread: 0.06, of: (day) => day.school },
  { spread: 0.055, of: (day) => day.school * day.weekend },
  { spread: 0.02, of: (day) => day.warmth },
  { spread: 0.025, of: (day) => day.warmth * day.sunday },
  { spread: 0.015, mean: -0.01, of: (day) => day.wetness },
  // Weekends have seasons of their own.
  { spread: 0.03, of: (day) => day.waves[0] * day.sunday },
  { spread: 0.03, of: (day) => day.waves[1] * day.sunday },
  { spread: 0.03, of: (day) => day.waves[0] * day.saturday },
  { spread: 0.03, of: (day) => day.waves[1] * day.saturday },
];

/** Effects too rare or too small to make out in one item's sales. */
export const FAINT_EFFECTS: Effect[] = [
  { spread: 0.17, of: (day) => day.holiday * day.weekend },
  { spread: 0.055, of: (day) => day.twoDaysBefore },
  { spread: 0.055, of: (day) => day.dayAfter },
  { spread: 0.14, of: (day) => day.longWeekend * day.saturday },
  { spread: 0.14, of: (day) => day.longWeekend * day.sunday },
  { spread: 0.05, of: (day) => day.reopening },
  { spread: 0.015, of: (day) => day.warmth * day.saturday },
  { spread: 0.012, of: (day) => day.wetness * day.sunday },
  { spread: 0.02, of: (day) => day.waves[2] * day.sunday },
  { spread: 0.02, of: (day) => day.waves[3] * day.sunday },
];

/** A smooth yearly curve, whose half-yearly waves are believed smaller than its yearly ones. */
export function yearlyWaves(spread: number): Effect[] {
  return [0, 1, 2, 3].map((wave) => ({
    spread: wave < 2 ? spread : spread * Math.SQRT1_2,
    slow: true,
    of: (day) => day.waves[wave]!,
  }));
}
