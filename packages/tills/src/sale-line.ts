import type { Day } from "@daybake/core/days";

/** One line of a receipt, or one item's total for a day. It holds nothing about any person. */
export interface SaleLine {
  /** The calendar date on the store's wall clock. */
  date: Day;
  /** Since that date's midnight, or null where the till gives no time. */
  seconds: number | null;
  item: string;
  /** Negative for a refund. Zero for a voided sale, which corrects an earlier import of it. */
  quantity: number;
  /** The whole line's, in major units, after discounts. Null where the till gives no price. */
  revenue: number | null;
  category?: string;
  /** The till's own id of the item, which outlasts a change of its name. */
  itemCode?: string;
  /** Tells apart equal sales of the same moment that arrive in different imports. */
  receipt?: string;
}

export const MAX_ITEM_NAME = 200;
export const MAX_QUANTITY = 1_000_000;
export const MAX_REVENUE = 10_000_000_000;
export const MAX_ITEMS = 20_000;
export const MAX_LINES = 10_000_000;
