import { sql } from "kysely";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";

export interface Checklist {
  /** What is done. Null once all of it is, or someone has hidden the list. */
  steps: Record<"sales" | "menu" | "hours" | "tablet", boolean> | null;
  /** Till items that have appeared since the menu was confirmed. */
  newTillItems: number;
}

export async function readChecklist({ db }: Services, store: Store): Promise<Checklist> {
  // Closing counts stand in for the sales of a store with no till.
  const { rows } = await sql<{ sales: boolean; tablet: boolean; unseen: number }>`
    select exists (select from imports where store_id = ${store.id} and status = 'live')
        or exists (select from kitchen_days where store_id = ${store.id} and kept is not null) as sales,
      exists (select from tablets where store_id = ${store.id}) as tablet,
      (select count(*) from till_items where store_id = ${store.id} and not (reviewed or dormant)) as unseen
  `.execute(db);
  const { sales = false, tablet = false, unseen = 0 } = rows[0] ?? {};
  const menu = store.menuConfirmedAt !== null;
  const steps = { sales, menu, hours: store.hoursConfirmedAt !== null, tablet };
  const finished = store.checklistHidden || Object.values(steps).every(Boolean);
  return { steps: finished ? null : steps, newTillItems: menu ? unseen : 0 };
}

export async function hideChecklist({ db }: Services, storeId: string): Promise<void> {
  await db.updateTable("stores").set({ checklistHidden: true }).where("id", "=", storeId).execute();
}
