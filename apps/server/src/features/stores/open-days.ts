import type { Day } from "@daybake/core/days";
import type { Time } from "@daybake/core/times";
import { type RawBuilder, sql } from "kysely";
import type { Services } from "../../platform/services.ts";

export interface StoreDay {
  storeId: string;
  date: Day;
}

/** The times are null for a store that has not set its hours. */
export interface OpenDay extends StoreDay {
  opensAt: Time | null;
  closesAt: Time | null;
}

/** The hours of each `asked (store_id, date)` on which the store opens, to join laterally. */
export const HOURS_IF_OPEN = sql`
  select
    coalesce(closures.opens_at, hours.opens_at) as opens_at,
    coalesce(closures.closes_at, hours.closes_at) as closes_at
  from (select) as day
  left join closures on closures.store_id = asked.store_id and closures.date = asked.date
  left join opening_hours hours
    on hours.store_id = asked.store_id and hours.weekday = extract(dow from asked.date)
  where coalesce(
    closures.kind = 'partial',
    hours.weekday is not null
      or not exists (select from opening_hours where store_id = asked.store_id)
  )`;

/** `days` as the table `asked (store_id, date)`. */
export function askedDays(days: readonly StoreDay[]): RawBuilder<unknown> {
  return sql`unnest(${days.map((day) => day.storeId)}::uuid[], ${days.map((day) => day.date)}::date[])
    as asked (store_id, date)`;
}

/** Those of `days` on which their store opens, for any number of stores in one query. */
export async function openDays({ db }: Services, days: readonly StoreDay[]): Promise<OpenDay[]> {
  const { rows } = await sql<OpenDay>`
    select asked.*, hours.* from ${askedDays(days)}, lateral (${HOURS_IF_OPEN}) hours`.execute(db);
  return rows;
}
