import type { ColumnType } from "kysely";

/** Read as a value, written as `JSON.stringify` of it. */
export type Json<Value> = ColumnType<Value, string, string>;
