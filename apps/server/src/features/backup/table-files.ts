// Tables as files of JSON lines: one form for backups and exports, which any Postgres reads back.
import { createReadStream, createWriteStream } from "node:fs";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { type RawBuilder, sql } from "kysely";
import type { Database } from "../../platform/database/connection.ts";
import { jsonLine } from "../../platform/json-lines.ts";

const ROWS_AT_ONCE = 5000;
const EXTENSION = ".jsonl";
const COUNTERS = "counters.json";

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

/** A table's highest id is not enough: the ids of deleted rows live on in others, as in `added_in`. */
export async function saveCounters(db: Database, folder: string): Promise<void> {
  const { rows } = await sql`
    select sequencename as name, last_value as value from pg_sequences
    where schemaname = current_schema()`.execute(db);
  await writeFile(join(folder, COUNTERS), JSON.stringify(rows));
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
  for (const file of await readdir(folder)) {
    if (file.endsWith(EXTENSION)) await loadTable(db, join(folder, file));
  }
  for (const { add } of keys) await sql.raw(add).execute(db);

  const counters = await readFile(join(folder, COUNTERS), "utf8");
  await sql`
    select setval(name, value)
    from json_to_recordset(${counters}::text::json) as counters (name text, value bigint)`.execute(
    db,
  );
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
