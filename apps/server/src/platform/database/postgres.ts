import { PostgresDialect } from "kysely";
import pg from "pg";
import type { Log } from "../log.ts";
import { type Connection, createDatabase, PARSERS } from "./connection.ts";

const CONNECT_TIMEOUT_MS = 10_000;

export function connectPostgres(connectionString: string, log: Log): Connection {
  const types = new pg.TypeOverrides();
  for (const [id, parser] of Object.entries(PARSERS)) types.setTypeParser(Number(id), parser);

  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // Unheard, the error of a dropped connection would end the process. The query that held it fails.
  pool.on("connect", (client) => client.on("error", () => {}));
  pool.on("error", (error) => log.warn({ err: error }, "Lost an idle database connection"));

  return {
    db: createDatabase(new PostgresDialect({ pool })),
    jobOptions: { connectionString, max: 3 },
  };
}
