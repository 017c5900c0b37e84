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
