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
  const listed = (status: "live" | "undone") => {
    return sql`select unnest(till_item_ids) from imports where store_id = ${storeId} and status = ${status}`;
  };
  await sql`
    delete from till_items
    where store_id = ${storeId} and not reviewed
      and id in (${listed("undone")}) and id not in (${listed("live")})
  `.execute(db);
  const { numAffectedRows } = await sql`
    delete from products
    where store_id = ${storeId} and untouched
      and not exists (select from till_items where product_id = products.id)
      and not exists (select from order_lines where product_id = products.id)
      and not exists (select from kitchen_days where product_id = products.id)
      and not exists (
        select from sheet_items
        where product_id = products.id and (edited or checked_at is not null))
  `.execute(db);
  if (!numAffectedRows) return;
  // A sheet that had nothing else is made again from the next import.
  await sql`
    delete from sheets
    where store_id = ${storeId} and not exists (select from sheet_items where sheet_id = sheets.id)
  `.execute(db);
}
