import type { Day, Weekday } from "@daybake/core/days";
import type { Money } from "@daybake/core/money";
import type { Stance } from "@daybake/core/stances";
import type { Generated, Selectable } from "kysely";

export interface MenuTables {
  products: {
    id: Generated<string>;
    storeId: string;
    name: string;
    section: string;
    /** The order on a sheet. A section stands where its first product does. */
    position: Generated<number>;
    unit: Generated<string>;
    price: Money | null;
    cost: Money | null;
    batchSize: Generated<number>;
    /** What the kitchen calls one batch, such as "tray". */
    batchName: Generated<string>;
    minimum: Generated<number>;
    /** 1 means that it is sold only on the day it is made. */
    shelfLifeDays: Generated<number>;
    weekdays: Generated<Weekday[]>;
    /** `MM-DD`. A season may run over New Year. */
    seasonFrom: string | null;
    seasonTo: string | null;
    retired: Generated<boolean>;
    /** An import proposed it, and nobody has changed it since. */
    untouched: Generated<boolean>;
    /** Null follows the store. */
    stance: Stance | null;
    startingQuantity: number | null;
    sellsLikeId: string | null;
    createdAt: Date;
  };
  /** What a product's price and cost were up to and including `until`. */
  pastPrices: { productId: string; until: Day; price: Money | null; cost: Money | null };
  tillItems: {
    id: Generated<number>;
    storeId: string;
    name: string;
    /** Null means not made here: it counts in sales and stays off the sheet. */
    productId: string | null;
    /** Units of the product in one of this item: 6 for a six-pack, 0.125 for a slice. */
    multiplier: Generated<number>;
    reviewed: Generated<boolean>;
    /** The till's own id of the item, which outlasts a change of its name. */
    code: string | null;
    /** Long unsold when it arrived. While unreviewed, it gets a product if it sells again. */
    dormant: Generated<boolean>;
  };
}

export type Product = Selectable<MenuTables["products"]>;
