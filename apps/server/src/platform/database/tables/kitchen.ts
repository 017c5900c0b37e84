import type { Day } from "@daybake/core/days";
import type { KitchenEvent } from "@daybake/core/kitchen-events";
import type { Generated } from "kysely";
import type { Json } from "./columns.ts";

export interface KitchenTables {
  tablets: {
    id: Generated<string>;
    storeId: string;
    name: string;
    pairedAt: Date;
    lastSeenAt: Date | null;
    revokedAt: Date | null;
  };
  /** A store has one at a time. */
  pairingCodes: { storeId: string; codeHash: string; tabletName: string; expiresAt: Date };
  /** What tablets sent, for as long as one could send it again. `kitchenDays` is its lasting sum. */
  kitchenEvents: {
    storeId: string;
    date: Day;
    id: string;
    /** The product or the note. */
    subjectId: string;
    event: Json<KitchenEvent>;
  };
  /** The episodes that owners have been mailed about. */
  mailedAlerts: { storeId: string; kind: "sales_stopped" | "sheet_late"; since: Day };
  /** What the crew has recorded of a product's walk-in stock on a day. Orders are not in it. */
  kitchenDays: {
    storeId: string;
    date: Day;
    productId: string;
    /** The first bake, where it differed from the sheet. */
    made: number | null;
    /** The sum of later bakes. */
    extraMade: Generated<number>;
    soldOutAt: Date | null;
    /** With `kept`, the closing count. Both are null until it is taken. */
    discarded: number | null;
    kept: number | null;
  };
}
