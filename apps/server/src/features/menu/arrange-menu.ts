import { sql } from "kysely";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { editMenu } from "./edit-menu.ts";

/** Products that are not named keep their order, after the others. */
export function arrangeMenu(services: Services, store: Store, productIds: string[]): Promise<void> {
  return editMenu(services, store, async (_menu, { db }) => {
    await sql`
      update products set position = place from (
        select id, row_number() over (order by asked, position, name) as place
        from products
        left join unnest(${[...new Set(productIds)]}::uuid[]) with ordinality as ids (id, asked) using (id)
        where store_id = ${store.id}
      ) arranged where products.id = arranged.id`.execute(db);
  });
}
