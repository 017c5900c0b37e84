import type { Day, DayRange } from "@daybake/core/days";
import type { EventKind } from "@daybake/core/events";
import { sql } from "kysely";
import type { Services } from "../../platform/services.ts";

export interface EventDay extends EventKind {
  id: string;
  date: Day;
  title: string;
}

/** A row for each day of `range` that an event covers. A yearly one also covers earlier years. */
export async function eventDays(
  { db }: Services,
  storeId: string,
  { from, to }: DayRange,
): Promise<EventDay[]> {
  const { rows } = await sql<EventDay>`
    select id, day::date as date, title, kind, effect
    from local_events,
      generate_series(
        case when yearly then extract(year from ${from}::date) - extract(year from last_date) else 0 end::int,
        case when yearly then extract(year from ${to}::date) - extract(year from date) else 0 end::int
      ) as shift,
      generate_series(
        greatest(date + make_interval(shift), ${from}::date),
        least(last_date + make_interval(shift), ${to}::date),
        '1 day'
      ) as day
    where store_id = ${storeId}
    order by title`.execute(db);
  return rows;
}
