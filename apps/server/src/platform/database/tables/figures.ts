import type { Day } from "@daybake/core/days";
import type { Money } from "@daybake/core/money";
import type { Time } from "@daybake/core/times";
import type { Generated } from "kysely";
import type { Json } from "./columns.ts";

/** Worked out from sales, sheets, orders and counts. Null is unknown, never zero. */
export interface FigureTables {
  dayStats: {
    storeId: string;
    date: Day;
    salesTotal: Money | null;
    usualSales: Money | null;
    wasteValue: Money | null;
    leftoverCost: Money | null;
    missedSalesEstimate: Money | null;
    /** Whether waste was inferred without a closing count, or valued at an assumed cost. */
    estimated: Generated<boolean>;
    soldOut: Json<{ item: string; at: Time }[]>;
    closedCheck: Generated<"none" | "asked" | "closed" | "partial" | "open">;
  };
  /** Each product's walk-in trade on each reported day: the history that the planner learns from. */
  productDays: {
    storeId: string;
    date: Day;
    productId: string;
    sold: number;
    /** Whether `sold` is the till's word, and not a closing count's. */
    byTill: Generated<boolean>;
    soldOut: Generated<boolean>;
    /** From the trading day's midnight. */
    soldOutMinute: number | null;
    made: number | null;
    discarded: number | null;
    kept: number | null;
    /** The share of the product's usual trade that had passed when it sold out. */
    tradePassed: number | null;
    wasteValue: Money | null;
    leftoverCost: Money | null;
    missedSalesEstimate: Money | null;
  };
}
