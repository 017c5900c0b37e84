import type { Day, Weekday } from "@daybake/core/days";
import type { Generated } from "kysely";

export interface SheetTables {
  /** A pending sheet is a draft. */
  sheets: {
    id: Generated<string>;
    storeId: string;
    date: Day;
    status: "pending" | "ready";
    readyAt: Date | null;
    weatherSummary: string;
  };
  sheetItems: {
    id: Generated<string>;
    sheetId: string;
    productId: string;
    kind: Generated<"walk_in" | "order">;
    position: number;
    section: string;
    name: string;
    unit: string;
    quantity: number;
    /** The planner's own, which stays on record when someone changes `quantity`. */
    plannedQuantity: number;
    /** When the line last changed after the sheet was ready. */
    changedAt: Date | null;
    checkedAt: Date | null;
  };
  /** A pre-order starts and ends on one day. A standing order may have no end. */
  orders: {
    id: Generated<string>;
    storeId: string;
    customer: string;
    firstDate: Day;
    lastDate: Day | null;
    weekdays: Weekday[];
    throughTill: boolean;
    note: Generated<string>;
  };
  orderLines: { orderId: string; productId: string; quantity: number };
}
