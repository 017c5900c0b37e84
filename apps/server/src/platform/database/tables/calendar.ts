import type { Day, Weekday } from "@daybake/core/days";
import type { Time } from "@daybake/core/times";
import type { Generated } from "kysely";

export interface CalendarTables {
  /** A weekday with no row is closed. A store with no rows is open every day. */
  openingHours: { storeId: string; weekday: Weekday; opensAt: Time; closesAt: Time };
  closures: {
    id: Generated<string>;
    storeId: string;
    date: Day;
    kind: "full" | "partial";
    opensAt: Time | null;
    closesAt: Time | null;
    reason: Generated<string>;
    createdBy: string | null;
  };
  demandHints: {
    id: Generated<string>;
    storeId: string;
    date: Day;
    /** 1 to 3, which makes the daily limit a constraint. */
    slot: number;
    direction: "busier" | "slower";
    size: "small" | "medium" | "large";
    note: Generated<string>;
    createdBy: string | null;
  };
  localEvents: {
    id: Generated<string>;
    storeId: string;
    date: Day;
    lastDate: Day;
    yearly: Generated<boolean>;
    title: string;
    kind: "event" | "holiday" | "school_holiday";
    effect: "busier" | "slower";
    /** A digest of its id in the calendar file that it came from. */
    uid: string | null;
  };
  dayNotes: {
    id: Generated<string>;
    storeId: string;
    date: Day;
    text: string;
    author: string;
    createdBy: string | null;
    createdAt: Date;
  };
}
