import { sql } from "kysely";
import type { Database } from "./connection.ts";

/** Waits for other transactions that took the same name, and holds it until this one ends. */
export async function takeTurn(transaction: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
