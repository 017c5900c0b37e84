import { wastePercent } from "@daybake/core/figures";
import { type Stance, STANCES } from "@daybake/core/stances";
import type { Store } from "../../platform/database/tables/stores.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { storeChanged } from "../changes/refresh.ts";
import { lookBack } from "./look-back.ts";
import { outcomesOf, valueOf } from "./outcome.ts";

/** What each setting would have meant. An item with a setting of its own keeps it under all three. */
export async function compareStances(services: Services, store: Store) {
  const past = await lookBack(services, store);
  if (!past) return null;
  const stances = STANCES.map((stance) => {
    const outcomes = past.items.flatMap(({ product, quantity, demand }) => {
      return outcomesOf(product, quantity[product.stance ?? stance], demand);
    });
    const value = valueOf(outcomes);
    const priced = value.salesTotal > 0;
    const days = new Set(outcomes.map(({ day }) => day)).size || 1;
    return {
      stance,
      wastePercent: wastePercent([value]),
      leftoverCost: priced ? value.leftoverCost : null,
      missedSales: priced ? value.missedSalesEstimate : null,
      discardedADay: outcomes.reduce((sum, { discarded }) => sum + discarded, 0) / days,
      missedADay: outcomes.reduce((sum, { missed }) => sum + missed, 0) / days,
    };
  });
  return { ...past.range, stances };
}

export function setStance(outer: Services, storeId: string, stance: Stance): Promise<void> {
  return atomically(outer, async (services) => {
    await services.db.updateTable("stores").set({ stance }).where("id", "=", storeId).execute();
    await storeChanged(services, storeId);
  });
}
