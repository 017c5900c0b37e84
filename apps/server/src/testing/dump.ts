import { sql } from "kysely";
import { tableNames } from "../features/backup/table-files.ts";
import type { Database } from "../platform/database/connection.ts";

/** Every row of Daybake's own tables as sorted JSON lines, by table. Empty tables are left out. */
export async function dumpTables(outer: Database): Promise<Record<string, string[]>> {
  const db = outer.withoutPlugins();
  const dump: Record<string, string[]> = {};
  for (const name of await tableNames(db)) {
    const { rows } = await sql<{
      row: string;
    }>`select to_jsonb(t)::text as row from ${sql.id(name)} t`.execute(db);
    if (rows.length > 0) dump[name] = rows.map(({ row }) => row).toSorted();
  }
  return dump;
}
