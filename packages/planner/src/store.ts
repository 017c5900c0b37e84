import type { Day } from "@daybake/core/days";
import type { Stance } from "@daybake/core/stances";

/**
 * All that the planner knows of one store. Arrays run by day index: `calendar[i]` and `sold[i]`
 * are about the day `i` days after `firstDay`. An index past an array's end counts as its default.
 */
export interface Store {
  firstDay: Day;
  /** Best given to a week past the last planned day, so that a holiday's eve is seen as one. */
  calendar: readonly CalendarDay[];
  items: readonly Item[];
}

/** An ordinary day is `{}`. */
export interface CalendarDay {
  /**
   * The share of this weekday's usual trade that falls in the day's open hours (see
   * `shareWithin`): 0 when closed, by a closure or by the regular hours, and 1 by default.
   */
  openShare?: number;
  /** Never learn from this day, as when the till reported nothing on a day meant to be open. */
  leftOut?: boolean;
  /**
   * Sales fell far below usual and nobody has said why. The caller marks every such unanswered
   * day, however old, and none that was answered. The planner does the rest: it leaves a lone one
   * out, and takes those that recur as the new level.
   */
  flaggedLow?: boolean;
  /** A public holiday's name, the same in every year. */
  holiday?: string;
  schoolHoliday?: boolean;
  events?: readonly LocalEvent[];
  /** The day's mean in °C, observed or forecast. Leave out climate normals. */
  temperature?: number;
  /** The day's total in mm, observed or forecast. Leave out climate normals. */
  rain?: number;
  /** Give past days' hints too, so that a hinted day is not mistaken for a new level. */
  hints?: readonly Hint[];
}

export type Direction = "busier" | "slower";

/** Events that share a name share an effect. `effect` is believed until sales say otherwise. */
export interface LocalEvent {
  name: string;
  effect: Direction;
}

export interface Hint {
  direction: Direction;
  size: "small" | "medium" | "large";
}

export interface Item {
  id: string;
  /**
   * Walk-in units sold, without orders. `NaN` is unknown: before the item's first sale, and on
   * days whose sales have not arrived. 0 says that it was on sale and nobody bought it.
   */
  sold: ArrayLike<number>;
  /** 1 on days, past or planned, when the item is off the menu by its weekdays or its season. */
  notOffered?: ArrayLike<number>;
  /**
   * Recorded sell-outs by day index. The value is the share of that day's trade that had passed
   * (see `tradePassed`), or null where the time is unknown. A day on which the item was on the
   * menu and none was made, as when its sheet said 0, is a sell-out too, with `sold` 0. Without
   * that, the planner takes the zero for a lack of customers and never tries the item again.
   */
  soldOut?: ReadonlyMap<number, number | null>;
  /**
   * The share of the day's trade that had passed at the item's last sale (see `tradePassed`), from
   * which the planner infers sell-outs. `NaN` where unknown, or where a count showed leftovers.
   */
  lastSale?: ArrayLike<number>;
  terms: Omit<Terms, "carriedIn">;
  /** The units kept from earlier days with which a planned day begins, by day index. */
  kept?: ReadonlyMap<number, number>;
  /** Stands in for a new item's history, and fades as its own sales arrive. */
  start?: { quantity: number } | { sellsLike: string };
}

/** What turns demand into a quantity. `{}` is a same-day item, made singly, of unknown cost. */
export interface Terms {
  /** Price and cost are in any one unit of money. Without both, cost is 30% of price. */
  price?: number | null;
  cost?: number | null;
  /** The quantity is a multiple of this. */
  batch?: number;
  /** The least to make on a day when the item is offered. */
  minimum?: number;
  /** The days on which a unit can be sold, counting the day it is made. 1 by default. */
  shelfLifeDays?: number;
  /** Units kept from earlier days. */
  carriedIn?: number;
  stance?: Stance;
}

export function openShareOn(store: Store, day: number): number {
  return store.calendar[day]?.openShare ?? 1;
}

export function isOffered(store: Store, item: Item, day: number): boolean {
  return openShareOn(store, day) > 0 && !item.notOffered?.[day];
}
