import { itemKey, type SoldItem } from "@daybake/tills";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection.ts";

export interface MatchedItem extends SoldItem {
  /** A new item's is reserved. Its row is written when the import goes live. */
  id: number;
  isNew: boolean;
  isDormant: boolean;
}

/** Finds each sold item among the store's till items, by its name or else by the till's code. */
export async function matchItems(
  db: Database,
  storeId: string,
  sold: SoldItem[],
): Promise<MatchedItem[]> {
  const known = await db
    .selectFrom("tillItems")
    .selectAll()
    .where("storeId", "=", storeId)
    .execute();
  const byName = new Map(known.map((item) => [itemKey(item.name), item]));
  const byCode = new Map(known.map((item) => [item.code, item]));
  const found = sold.map(({ name, code }) => {
    return byName.get(itemKey(name)) ?? (code === null ? undefined : byCode.get(code));
  });

  const { rows: reserved } = await sql<{ id: number }>`
    select nextval(pg_get_serial_sequence('till_items', 'id')) as id
    from generate_series(1, ${found.filter((item) => !item).length}::int)
  `.execute(db);
  reserved.reverse();
  return sold.map((item, index) => {
    const match = found[index];
    const isDormant = match !== undefined && match.dormant && !match.reviewed && !match.productId;
    return { ...item, id: match?.id ?? reserved.pop()?.id ?? 0, isNew: !match, isDormant };
  });
}

/** After an undo: forgets the items that no live import has, and the untouched products made for them. */
export async function forgetUnsoldItems(db: Database, storeId: string): Promise<void> {
  const listed = (column: "till_item_ids" | "product_ids", status: "live" | "undone") => {
    return sql`select unnest(${sql.ref(column)}) from imports where store_id = ${storeId} and status = ${status}`;
  };
  await sql`
    delete from till_items
    where store_id = ${storeId} and not reviewed
      and id in (${listed("till_item_ids", "undone")})
      and id not in (${listed("till_item_ids", "live")})
  `.execute(db);
  await sql`
    delete from products
    where id in (${listed("product_ids", "undone")})
      and cost is null and batch_size = 1 and minimum = 0 and starting_quantity is null
      and not exists (select from till_items where product_id = products.id)
      and not exists (select from order_lines where product_id = products.id)
      and not exists (select from kitchen_days where product_id = products.id)
      and not exists (
        select from sheet_items join sheets on sheets.id = sheet_id
        where product_id = products.id and status = 'ready')
  `.execute(db);
}
