import { CamelCasePlugin, type Dialect, Kysely } from "kysely";
import type { ConstructorOptions } from "pg-boss";
import type { Schema } from "./schema.ts";

export type Database = Kysely<Schema>;

export interface Connection {
  db: Database;
  /** How pg-boss reaches the same database. */
  jobOptions: ConstructorOptions;
}

const INT8 = 20;
const DATE = 1082;
const TIME = 1083;
const NUMERIC = 1700;

/** By type id. Both drivers take these, so that a column reads the same from either. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: (text) => text,
  [TIME]: (text) => text.slice(0, 5),
};

export function createDatabase(dialect: Dialect): Database {
  // Keys inside JSON values may be users' text, so they are left as they are.
  return new Kysely({
    dialect,
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && "constraint" in error && error.constraint === constraint;
}
