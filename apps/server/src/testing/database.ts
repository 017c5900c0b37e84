// Each test gets a database of its own, copied from one that was migrated once.
import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { pino } from "pino";
import { JOBS } from "../jobs.ts";
import { openServices } from "../open.ts";
import { systemClock } from "../platform/clock.ts";
import { readConfig } from "../platform/config.ts";
import type { Connection } from "../platform/database/connection.ts";
import { MIGRATIONS } from "../platform/database/migrate.ts";
import { connectPglite } from "../platform/database/pglite.ts";
import { connectPostgres } from "../platform/database/postgres.ts";
import { writeWhole } from "../platform/files.ts";

/** A Postgres in which tests may create databases. Without it they run on PGlite. */
export const TEST_POSTGRES = process.env.TEST_DATABASE_URL;

export interface TestDatabase extends AsyncDisposable {
  connection: Connection;
  url?: string;
}

const log = pino({ level: "silent" });
const shape = createHash("sha256")
  .update(JSON.stringify([MIGRATIONS, JOBS]))
  .digest("hex");
const TEMPLATE = `daybake_template_${shape.slice(0, 16)}`;

export function createTestDatabase(): Promise<TestDatabase> {
  return TEST_POSTGRES ? copyPostgres(TEST_POSTGRES) : copyPglite();
}

async function prepare(connection: Connection, whileOpen?: () => Promise<void>): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), "daybake-"));
  const config = readConfig({ DAYBAKE_DATA: folder });
  await using _services = await openServices({
    config,
    clock: systemClock,
    log,
    working: false,
    connection,
  });
  await whileOpen?.();
  await rm(folder, { recursive: true });
}

async function copyPglite(): Promise<TestDatabase> {
  const path = join(tmpdir(), `${TEMPLATE}.tar`);
  if (!existsSync(path)) {
    const template = await connectPglite({});
    await prepare(template, async () => {
      await template.pglite.exec("checkpoint");
      await writeWhole(path, await (await template.pglite.dumpDataDir("none")).bytes());
    });
  }
  const connection = await connectPglite({ loadDataDir: new Blob([await readFile(path)]) });
  return { connection, [Symbol.asyncDispose]: async () => {} };
}

function urlOf(server: string, database: string): string {
  return Object.assign(new URL(server), { pathname: database }).href;
}

/** An empty database unless a template is named. */
export async function createPostgresDatabase(
  server: string,
  template = "template1",
): Promise<AsyncDisposable & { url: string }> {
  const { db } = connectPostgres(server, log);
  const name = `daybake_test_${randomUUID().replaceAll("-", "")}`;
  await sql`create database ${sql.id(name)} template ${sql.id(template)}`.execute(
    db.withoutPlugins(),
  );
  return {
    url: urlOf(server, name),
    async [Symbol.asyncDispose]() {
      await sql`drop database ${sql.id(name)} with (force)`.execute(db.withoutPlugins());
      await db.destroy();
    },
  };
}

let templateMade: Promise<void> | undefined;

async function makePostgresTemplate(server: string): Promise<void> {
  await using db = connectPostgres(server, log).db.withoutPlugins();
  await db.connection().execute(async (admin) => {
    await sql`select pg_advisory_lock(hashtext(${TEMPLATE}))`.execute(admin);
    const { rows } = await sql`select from pg_database where datname = ${TEMPLATE}`.execute(admin);
    if (rows.length > 0) return;
    await sql`create database ${sql.id(TEMPLATE)}`.execute(admin);
    await prepare(connectPostgres(urlOf(server, TEMPLATE), log));
  });
}

async function copyPostgres(server: string): Promise<TestDatabase> {
  await (templateMade ??= makePostgresTemplate(server));
  const database = await createPostgresDatabase(server, TEMPLATE);
  return { ...database, connection: connectPostgres(database.url, log) };
}
