// Tables as files of JSON lines: one form for backups and exports, which any Postgres reads back.
import { createReadStream, createWriteStream } from "node:fs";
import { readdir } from "node:fs/promises";
import { basename, join } from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { type RawBuilder, sql } from "kysely";
import type { Database } from "../../platform/database/connection.ts";
import { jsonLine } from "../../platform/json-lines.ts";

const ROWS_AT_ONCE = 5000;
const EXTENSION = ".jsonl";

export async function tableNames(db: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = current_schema() and tablename not like 'kysely%' order by 1`.execute(db);
  return rows.map(({ name }) => name);
}

export async function hasRows(db: Database): Promise<boolean> {
  for (const table of await tableNames(db)) {
    const { rows } = await sql`select from ${sql.id(table)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Needs a transaction, for its cursor. */
export async function saveTable(
  db: Database,
  folder: string,
  table: string,
  only: RawBuilder<unknown> = sql`true`,
): Promise<void> {
  await sql`declare saving cursor for
    select to_jsonb(saved)::text as line from ${sql.id(table)} saved where ${only}`.execute(db);
  async function* chunks(): AsyncGenerator<string> {
    for (;;) {
      const { rows } = await sql<{
        line: string;
      }>`fetch ${sql.lit(ROWS_AT_ONCE)} from saving`.execute(db);
      if (rows.length === 0) return;
      yield rows.map(({ line }) => jsonLine(line)).join("");
    }
  }
  await pipeline(chunks, createWriteStream(join(folder, table + EXTENSION)));
  await sql`close saving`.execute(db);
}

/** Fills empty tables from a folder of saved ones. Needs a transaction. */
export async function loadTables(db: Database, folder: string): Promise<void> {
  // As in pg_restore, foreign keys come back last, so the order of rows does not matter.
  const { rows: keys } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(
    db,
  );
  for (const { drop } of keys) await sql.raw(drop).execute(db);
  for (const file of await readdir(folder)) await loadTable(db, join(folder, file));
  for (const { add } of keys) await sql.raw(add).execute(db);

  const { rows: counters } = await sql<{ reset: string }>`
    select format('select setval(pg_get_serial_sequence(%L, %L), max(%2$I)) from %1$I', table_name, column_name) as reset
    from information_schema.columns where table_schema = current_schema() and is_identity = 'YES'`.execute(
    db,
  );
  for (const { reset } of counters) await sql.raw(reset).execute(db);
}

async function loadTable(db: Database, path: string): Promise<void> {
  const table = sql.id(basename(path, EXTENSION));
  const waiting: string[] = [];
  const insert = () =>
    sql`
    insert into ${table} overriding system value
    select * from jsonb_populate_recordset(null::${table}, ${`[${waiting.splice(0).join()}]`}::text::jsonb)`.execute(
      db,
    );
  for await (const line of createInterface({ input: createReadStream(path) })) {
    if (waiting.push(line) === ROWS_AT_ONCE) await insert();
  }
  await insert();
}
