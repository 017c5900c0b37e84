import { type Day, type DayRange, weekdayOf } from "@daybake/core/days";
import { openMinutes } from "@daybake/core/times";
import { type CalendarDay, evenPace, type Hours, shareWithin, tradePassed } from "@daybake/planner";
import type { Store } from "../../../platform/database/tables/stores.ts";
import type { Services } from "../../../platform/services.ts";
import { readDays } from "../../calendar/read-days.ts";
import { readPaces } from "../../figures/paces.ts";

/** Assumed of a store that has neither hours nor times of sale. */
const USUAL_HOURS: Hours = { opens: 7 * 60, closes: 18 * 60 };

export interface PlannerCalendar {
  /** One for each day of the range. */
  days: CalendarDay[];
  /** The share of a day's trade that had passed at a minute of it, for a till that gives no times. */
  tradePassedAt(this: void, index: number, minute: number): number;
}

/** Each day of `range` as the planner takes it. The pace of trade is read up to `lastReported`. */
export async function plannerCalendar(
  services: Services,
  store: Store,
  range: DayRange,
  lastReported: Day,
): Promise<PlannerCalendar> {
  const { db } = services;
  const known = await readDays(services, store, range);
  const week = await db
    .selectFrom("openingHours")
    .selectAll()
    .where("storeId", "=", store.id)
    .execute();
  const oddDays = await db
    .selectFrom("dayStats")
    .select(["date", "salesTotal", "closedCheck"])
    .where("storeId", "=", store.id)
    .where((eb) => eb.between("date", range.from, lastReported))
    .where((eb) => eb.or([eb("salesTotal", "=", 0), eb("closedCheck", "=", "asked")]))
    .execute();

  const hoursOf = known.map(({ hours }) => (hours ? openMinutes(hours) : undefined));
  const regular = new Map(week.map((hours) => [hours.weekday, openMinutes(hours)]));
  const odd = new Map(oddDays.map((day) => [day.date, day]));

  function isIrregular(date: Day, hours: Hours | undefined): hours is Hours {
    const usual = regular.get(weekdayOf(date));
    return hours !== undefined && (hours.opens !== usual?.opens || hours.closes !== usual.closes);
  }
  // It is the dearest query here, and the figures have already put it to the sell-outs.
  const needsPace = known.some(({ date }, index) => isIrregular(date, hoursOf[index]));
  const pace = needsPace ? (await readPaces(services, store.id, lastReported)).ofStore : null;

  function openShare(date: Day, hours: Hours | undefined): number {
    if (!isIrregular(date, hours)) return 1;
    const usual = regular.get(weekdayOf(date));
    // Open hours in which nothing has ever sold are still not a closed day.
    return Math.max(shareWithin(pace ?? evenPace(usual ?? USUAL_HOURS), hours, usual), 0.01);
  }

  return {
    days: known.map(({ date, open, holiday, events, hints }, index) => ({
      openShare: open ? openShare(date, hoursOf[index]) : 0,
      holiday: holiday ?? undefined,
      schoolHoliday: events.some(({ kind }) => kind === "school_holiday"),
      events: events.flatMap(({ kind, title: name, effect }) => {
        return kind === "school_holiday" ? [] : { name, effect };
      }),
      hints: hints.map(({ direction, size }) => ({ direction, size })),
      leftOut: odd.get(date)?.salesTotal === 0,
      flaggedLow: odd.get(date)?.closedCheck === "asked",
    })),
    tradePassedAt(index, minute) {
      const hours = hoursOf[index];
      return tradePassed(evenPace(hours ?? USUAL_HOURS), minute, hours);
    },
  };
}
