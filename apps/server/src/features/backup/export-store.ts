import { type RawBuilder, sql } from "kysely";
import type { Database } from "../../platform/database/connection.ts";
import { LATEST_MIGRATION } from "../../platform/database/migrate.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { PHOTO_FOLDERS } from "../photos/files.ts";
import { writeArchive } from "./archive.ts";
import { saveTable } from "./table-files.ts";

export function exportStore(services: Services, store: Store, path: string): Promise<void> {
  return writeArchive(services, path, {
    manifest: { kind: "store", migration: LATEST_MIGRATION },
    files: [`${PHOTO_FOLDERS.full}/${store.id}`],
    saveTables: async (db, folder) => {
      for (const [table, only] of await rowsOfStore(db, store.id))
        await saveTable(db, folder, table, only);
    },
  });
}

/** A store's data is whatever erasing it would cascade to, so a new table is never forgotten. */
async function rowsOfStore(
  db: Database,
  storeId: string,
): Promise<Map<string, RawBuilder<unknown>>> {
  const { rows: links } = await sql<{ child: string; parent: string; via: string; key: string }>`
    select conrelid::regclass::text as child, confrelid::regclass::text as parent,
      (select attname from pg_attribute where attrelid = conrelid and attnum = conkey[1]) as via,
      (select attname from pg_attribute where attrelid = confrelid and attnum = confkey[1]) as key
    from pg_constraint
    where contype = 'f' and confdeltype = 'c' and connamespace = current_schema()::regnamespace`.execute(
    db,
  );

  const filters = new Map<string, RawBuilder<unknown>>([["stores", sql`id = ${sql.lit(storeId)}`]]);
  // A map's iterator also visits what is added on the way.
  for (const [table, only] of filters) {
    for (const { child, parent, via, key } of links) {
      if (parent !== table || filters.has(child)) continue;
      filters.set(
        child,
        sql`${sql.id(via)} in (select ${sql.id(key)} from ${sql.id(parent)} where ${only})`,
      );
    }
  }
  return filters;
}
