import type { Day, Weekday } from "@daybake/core/days";
import type { LineKind } from "@daybake/core/kitchen-events";
import type { ItemPlan } from "@daybake/planner";
import type { Generated } from "kysely";
import type { Json } from "./columns.ts";

/** How the planner came to a line's quantity. */
export type Why = Pick<ItemPlan, "expected" | "low" | "high" | "reasons">;

/** What updating a ready sheet would do to one line. */
export interface LineChange {
  productId: string;
  kind: LineKind;
  name: string;
  from: number;
  to: number;
  /** Set where the line's name, section or unit changes: the name that it has now. */
  formerName?: string;
}

/** An update that waits for a yes or a no. */
export interface Offer {
  basis: string;
  changes: LineChange[];
}

export interface SheetTables {
  /** A pending sheet is a draft. */
  sheets: {
    id: Generated<string>;
    storeId: string;
    date: Day;
    status: "pending" | "ready";
    readyAt: Date | null;
    weatherSummary: string;
    /** A digest of what people had told the planner. An update is offered only once it differs. */
    basis: Generated<string>;
    offer: Json<Offer> | null;
  };
  sheetItems: {
    id: Generated<string>;
    sheetId: string;
    productId: string;
    kind: Generated<LineKind>;
    position: number;
    section: string;
    name: string;
    unit: string;
    quantity: number;
    /** The planner's own, which stays on record when someone changes `quantity`. */
    plannedQuantity: number;
    /** Someone set `quantity`, so it no longer follows the plan. */
    edited: Generated<boolean>;
    why: Json<Why> | null;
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
