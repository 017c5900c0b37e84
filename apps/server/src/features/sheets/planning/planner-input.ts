import {
  addDays,
  type Day,
  type DayRange,
  daysBetween,
  eachDay,
  weekdayOf,
} from "@daybake/core/days";
import type { Item, Store as PlannerStore, Terms } from "@daybake/planner";
import { sql } from "kysely";
import { todayAt } from "../../../platform/clock.ts";
import type { Product } from "../../../platform/database/tables/menu.ts";
import type { Store } from "../../../platform/database/tables/stores.ts";
import type { Services } from "../../../platform/services.ts";
import { type KnownWeather, knownWeather } from "../../weather/known-weather.ts";
import { readMenu } from "../../menu/read-menu.ts";
import { plannerCalendar } from "./calendar.ts";

/** Older sales teach nothing, and one mistyped year must not make every plan slow. */
const HISTORY_DAYS = 3653;

/** The planner looks this far past a planned day, for holidays and closures. */
const LOOKAHEAD_DAYS = 7;

export interface PlannerInput extends PlannerStore {
  /** The whole menu, in a sheet's order. */
  products: Product[];
  /** The last day of the history, or null without one. */
  lastReported: Day | null;
  weather: KnownWeather;
}

/** Days are counted from the oldest day that is read. */
interface History {
  productId: string;
  first: number;
  last: number;
  days: number[];
  sold: number[];
  sellOuts: [day: number, minute: number | null, passed: number | null][] | null;
}

async function readHistory(services: Services, store: Store, { from, to }: DayRange) {
  // Today's sales are those of part of a day.
  const today = todayAt(store, services.clock);
  const { rows } = await sql<History>`
    select product_id, min(day) as first, max(day) as last,
      json_agg(day) as days, json_agg(sold) as sold,
      json_agg(json_build_array(day, sold_out_minute, trade_passed))
        filter (where sold_out or (made = 0 and sold = 0)) as sell_outs
    from (
      select *, date - ${from}::date as day from product_days
      where store_id = ${store.id} and date between ${from} and ${to} and date <> ${today}
    ) history
    group by product_id`.execute(services.db);
  return rows;
}

function isOnMenu({ weekdays, seasonFrom, seasonTo }: Product, weekday: number, monthDay: string) {
  if (!weekdays.includes(weekday)) return false;
  if (seasonFrom === null || seasonTo === null) return true;
  const [started, notOver] = [monthDay >= seasonFrom, monthDay <= seasonTo];
  return seasonFrom <= seasonTo ? started && notOver : started || notOver;
}

function termsOf(store: Store, product: Product): Terms {
  const { price, cost, batchSize: batch, minimum, shelfLifeDays } = product;
  return { price, cost, batch, minimum, shelfLifeDays, stance: product.stance ?? store.stance };
}

function startOf({ sellsLikeId, startingQuantity }: Product): Item["start"] {
  if (sellsLikeId !== null) return { sellsLike: sellsLikeId };
  return startingQuantity === null ? undefined : { quantity: startingQuantity };
}

/**
 * All that the planner needs to plan up to `range.to` from the sales before `range.from`. To replay
 * the past, give a range that starts today. Kept stock is the caller's to add to the terms.
 */
export async function plannerInput(
  services: Services,
  store: Store,
  range: DayRange,
): Promise<PlannerInput> {
  const products = await readMenu(services, store.id);
  const oldest = addDays(range.from, -HISTORY_DAYS);
  const histories = await readHistory(services, store, {
    from: oldest,
    to: addDays(range.from, -1),
  });
  const start = histories.reduce((day, { first }) => Math.min(day, first), HISTORY_DAYS);
  const end = histories.reduce((day, { last }) => Math.max(day, last), -1);
  const firstDay = addDays(oldest, start);
  const lastReported = end < 0 ? null : addDays(oldest, end);

  const span = { from: firstDay, to: addDays(range.to, LOOKAHEAD_DAYS) };
  const calendar = await plannerCalendar(
    services,
    store,
    span,
    lastReported ?? addDays(firstDay, -1),
  );
  const weather = await knownWeather(services, store.id, span);
  for (const { date, temperature, rain } of weather.values()) {
    Object.assign(calendar.days[daysBetween(firstDay, date)] ?? {}, { temperature, rain });
  }
  const dates = eachDay(span).map((date) => ({
    weekday: weekdayOf(date),
    monthDay: date.slice(5),
  }));
  const firstPlanned = daysBetween(firstDay, range.from);
  const historyOf = new Map(histories.map((history) => [history.productId, history]));

  function itemOf(product: Product): Item {
    const history = historyOf.get(product.id);
    const sold = new Float64Array(firstPlanned).fill(NaN);
    history?.days.forEach((day, index) => (sold[day - start] = history.sold[index] ?? NaN));
    // The menu's weekdays and season are those of now. A day on which it sold, it was offered.
    const notOffered = new Uint8Array(dates.length);
    dates.forEach(({ weekday, monthDay }, day) => {
      const offered = (sold[day] ?? 0) > 0 || isOnMenu(product, weekday, monthDay);
      notOffered[day] = Number(!offered);
    });
    if (product.retired) notOffered.fill(1, firstPlanned);
    const soldOut = new Map(
      history?.sellOuts?.map(([day, minute, passed]) => {
        if (minute === null) return [day - start, null];
        return [day - start, passed ?? calendar.tradePassedAt(day - start, minute)];
      }),
    );
    const terms = termsOf(store, product);
    return { id: product.id, sold, notOffered, soldOut, terms, start: startOf(product) };
  }

  const models = new Set(products.map((product) => product.sellsLikeId));
  const items = products.filter(({ id, retired }) => !retired || models.has(id)).map(itemOf);
  return { firstDay, calendar: calendar.days, items, products, lastReported, weather };
}
