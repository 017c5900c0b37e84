import type { Day } from "@daybake/core/days";
import type { Generated } from "kysely";

export interface KitchenTables {
  tablets: {
    id: Generated<string>;
    storeId: string;
    name: string;
    pairedAt: Date;
    revokedAt: Date | null;
  };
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
