import { addDays } from "@daybake/core/days";
import { Refusal } from "@daybake/core/refusal";
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { storesOf } from "../stores/user-stores.ts";
import { importMenu, type MenuImport } from "./import-menu.ts";
import { readMenu } from "./read-menu.ts";

const RECENT_DAYS = 28;

/** A product that has not sold here starts from what it sells there. */
export async function copyMenu(
  services: Services,
  store: Store,
  { userId, fromStoreId }: { userId: string; fromStoreId: string },
): Promise<MenuImport> {
  const source = (await storesOf(services, userId)).find(({ id }) => id === fromStoreId);
  if (!source || source.id === store.id) {
    throw new Refusal("invalid", "Choose another of your stores.", "fromStoreId");
  }
  const recent = await services.db
    .selectFrom("productDays")
    .select((eb) => ["productId", eb.fn.avg<number>("sold").as("sold")])
    .where("storeId", "=", source.id)
    .where("date", ">=", addDays(todayAt(source, services.clock), -RECENT_DAYS))
    .groupBy("productId")
    .execute();
  const usually = new Map(recent.map(({ productId, sold }) => [productId, Math.round(sold)]));
  const amount = (money: number | null): number | undefined =>
    source.currency === store.currency ? (money ?? undefined) : undefined;

  const products = (await readMenu(services, source.id)).filter(({ retired }) => !retired);
  const rows = products.map((product) => {
    const { name, section, unit, batchSize, batchName, minimum, shelfLifeDays } = product;
    const { weekdays, seasonFrom, seasonTo, stance } = product;
    return {
      name,
      section,
      unit,
      batchSize,
      batchName,
      minimum,
      shelfLifeDays,
      weekdays,
      seasonFrom,
      seasonTo,
      stance,
      price: amount(product.price),
      cost: amount(product.cost),
      startingQuantity: usually.get(product.id) ?? product.startingQuantity,
    };
  });
  return importMenu(services, store, rows);
}
