import type { Day } from "@daybake/core/days";
import type { TillItemMatch } from "@daybake/core/menu";
import type { Money } from "@daybake/core/money";
import { sql } from "kysely";
import type { Store } from "../../platform/database/tables/stores.ts";
import { notFound } from "../../platform/http/errors.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { ALL_HISTORY, storeChanged } from "../changes/refresh.ts";
import { guessSection, tidyName } from "../sales/proposals/sections.ts";
import { editMenu } from "./edit-menu.ts";

const RECENT_DAYS = 56;

export interface TillItem extends TillItemMatch {
  id: number;
  name: string;
  /** Nobody has looked at it yet. */
  isNew: boolean;
  /** In the last eight weeks that the till reported. */
  sold: number;
  price: Money | null;
  lastSold: Day | null;
}

/** Best sellers first. */
export async function tillItems({ db }: Services, storeId: string): Promise<TillItem[]> {
  const { rows } = await sql<TillItem>`
    select id, name, product_id, multiplier, not (reviewed or dormant) as is_new,
      coalesce(sold, 0) as sold, round(revenue / nullif(sold, 0))::bigint as price, last_sold
    from till_items left join (
      select till_item_id as id, sum(quantity) as sold, sum(revenue) as revenue, max(date) as last_sold
      from daily_sales
      where store_id = ${storeId}
        and date > (select max(date) from daily_sums where store_id = ${storeId}) - ${RECENT_DAYS}::int
      group by till_item_id
    ) recent using (id)
    where store_id = ${storeId}
    order by 6 desc, name`.execute(db);
  return rows;
}

/**
 * Moves the item's whole history to its product. A product that loses its last till item retires,
 * as it does when it was a second spelling or a coffee, and one that gains its first comes back.
 */
export function matchTillItem(
  outer: Services,
  store: Store,
  id: number,
  { productId, multiplier }: TillItemMatch,
): Promise<void> {
  return editMenu(outer, store, async (menu, services) => {
    const { db } = services;
    const items = db.selectFrom("tillItems").selectAll().where("storeId", "=", store.id);
    const isSold = async (product: string): Promise<boolean> =>
      Boolean(await items.where("productId", "=", product).limit(1).executeTakeFirst());
    const before = await items.where("id", "=", id).executeTakeFirstOrThrow(notFound("Till item"));
    if (productId && menu.get(productId).retired && !(await isSold(productId))) {
      await menu.change(productId, { retired: false });
    }
    await db
      .updateTable("tillItems")
      .set({ productId, multiplier, reviewed: true, dormant: false })
      .where("id", "=", id)
      .execute();
    if (before.productId && !(await isSold(before.productId))) {
      await menu.change(before.productId, { retired: true });
    }
    if (before.productId !== productId || before.multiplier !== multiplier) {
      await storeChanged(services, store.id, ALL_HISTORY);
    }
  });
}

/** Gives a till item a product of its own, at the price that it sells for. */
export function makeProductOf(outer: Services, store: Store, id: number): Promise<void> {
  return editMenu(outer, store, async (menu, services) => {
    const item = (await tillItems(services, store.id)).find((each) => each.id === id);
    if (!item) throw notFound("Till item")();
    const product =
      menu.named(item.name) ??
      (await menu.add({
        name: tidyName(item.name),
        section: guessSection(item.name, null) ?? undefined,
        price: item.price !== null && item.price >= 0 ? item.price : null,
      }));
    await matchTillItem(services, store, id, { productId: product.id, multiplier: 1 });
  });
}

/** The menu is right as it stands. From now on, a till item that appears is pointed out. */
export function confirmMenu(outer: Services, storeId: string): Promise<void> {
  return atomically(outer, async ({ db, clock }) => {
    await db
      .updateTable("stores")
      .set({ menuConfirmedAt: clock.now() })
      .where("id", "=", storeId)
      .execute();
    await db
      .updateTable("tillItems")
      .set({ reviewed: true })
      .where((eb) => eb.and({ storeId, dormant: false, reviewed: false }))
      .execute();
  });
}
