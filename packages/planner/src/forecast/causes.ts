import type { ReasonKind } from "../reasons.ts";
import { DAYS_PER_YEAR, type Situation } from "./situation.ts";

/** A usual day is one of about this many days ago; the year's change since then is the season. */
const DAYS_SINCE_USUAL = 14;

export interface Stage {
  kind: ReasonKind;
  name?: string;
  situation: Situation;
}

/**
 * Builds a day up from a usual one of its weekday, one cause at a time. What a cause is worth is
 * the difference that it makes to the forecast, so the reasons are the model's own.
 */
export function stagesOf(day: Situation): Stage[] {
  const { weekday, season, date, holiday, nearHolidays = [], events = [] } = day;
  const usual = { weekday, season: season - DAYS_SINCE_USUAL / DAYS_PER_YEAR };
  const stages: Stage[] = [{ kind: "usual", situation: usual }];
  const add = (kind: ReasonKind, change: Partial<Situation>, name?: string) =>
    stages.push({ kind, name, situation: { ...stages.at(-1)!.situation, ...change } });

  add("recent-sales", { recent: true });
  if (holiday) add("holiday", { holiday, date }, holiday.name);
  const [nearest] = nearHolidays;
  if (nearest) {
    const kind = nearest.offset > 0 ? "before-holiday" : "after-holiday";
    add(kind, { nearHolidays, date }, nearest.name);
  }
  add("season", { season, date });
  if (day.reopening) add("next-to-closure", { reopening: true });
  if (day.schoolHoliday) add("school-holiday", { schoolHoliday: true });
  events.forEach(({ name }, index) => add("event", { events: events.slice(0, index + 1) }, name));
  add("weather", { warmth: day.warmth, rain: day.rain });
  add("hint", { hintFactor: day.hintFactor });
  add("partly-open", { openShare: day.openShare });
  return stages;
}
