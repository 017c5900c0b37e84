import type { Day } from "@daybake/core/days";
import type { Plan } from "@daybake/core/plans";
import type { Stance } from "@daybake/core/stances";
import type { Time } from "@daybake/core/times";
import type { Generated, Selectable } from "kysely";

export interface StoreTables {
  stores: {
    id: Generated<string>;
    name: string;
    timezone: string;
    lat: number;
    lon: number;
    plan: Plan;
    currency: string;
    country: string;
    region: string | null;
    sheetTime: Generated<Time>;
    stance: Generated<Stance>;
    /** Until then, imports may propose the hours. */
    hoursConfirmedAt: Date | null;
    menuConfirmedAt: Date | null;
    checklistHidden: Generated<boolean>;
    createdAt: Date;
  };
  /** Changes that the store's figures and drafts do not show yet. */
  storeChanges: {
    id: Generated<number>;
    storeId: string;
    /** The first day whose figures changed. Null where only drafts did. */
    since: Day | null;
  };
}

export type Store = Selectable<StoreTables["stores"]>;
