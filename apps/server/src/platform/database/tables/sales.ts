import type { Day } from "@daybake/core/days";
import type { Money } from "@daybake/core/money";
import type { Generated } from "kysely";

export interface SalesTables {
  imports: {
    id: Generated<number>;
    storeId: string;
    name: string;
    status: "loading" | "live" | "undone";
    createdAt: Date;
  };
  saleLines: {
    importId: number;
    date: Day;
    minute: number | null;
    tillItemId: number;
    quantity: number;
    revenue: Money | null;
  };
  /** The live sales by trading day, for reading. Minutes and hours count from that day's midnight. */
  dailySales: {
    storeId: string;
    date: Day;
    tillItemId: number;
    quantity: number;
    revenue: Money | null;
    lastSaleMinute: number | null;
    /** Units sold in each hour. Null where the till gave no times. */
    byHour: number[] | null;
  };
}
