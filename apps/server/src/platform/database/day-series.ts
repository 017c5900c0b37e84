import type { DayRange } from "@daybake/core/days";
import { type RawBuilder, sql } from "kysely";

/** The query `(date)`, with a row for each day of the range. */
export function daySeries({ from, to }: DayRange): RawBuilder<unknown> {
  return sql`select ${from}::date + n as date from generate_series(0, ${to}::date - ${from}::date) n`;
}
