import { sql } from "kysely";
import type { Product } from "../../platform/database/tables/menu.ts";
import type { Services } from "../../platform/services.ts";

/** In a sheet's order: a section stands where its first product does. */
export async function readMenu({ db }: Services, storeId: string): Promise<Product[]> {
  const products = await db
    .selectFrom("products")
    .selectAll()
    .where("storeId", "=", storeId)
    .orderBy("position")
    .orderBy("name")
    .execute();
  return [...Map.groupBy(products, (product) => product.section).values()].flat();
}

/** The products of which the planner knows nothing, so that their sheets say 0. */
export async function unplannedIds({ db }: Services, storeId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from products
    where store_id = ${storeId} and not retired
      and starting_quantity is null and sells_like_id is null and minimum = 0
      and not exists (select from till_items where product_id = products.id)
      and not exists (select from order_lines where product_id = products.id)
      and not exists (select from sheet_items where product_id = products.id and quantity > 0)`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}
