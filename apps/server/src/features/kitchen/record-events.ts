import type { Day } from "@daybake/core/days";
import { foldDay, type KitchenDay } from "@daybake/core/kitchen-day";
import { type KitchenEvent, LINE_KINDS } from "@daybake/core/kitchen-events";
import { sql } from "kysely";
import { takeTurn } from "../../platform/database/lock.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { storeChanged } from "../changes/refresh.ts";

type Days = Map<Day, KitchenDay>;

function subjectId(event: KitchenEvent): string {
  return event.type === "note" ? event.noteId : event.productId;
}

function dateOf(at: number | null): Date | null {
  return at === null ? null : new Date(at);
}

/** Returns those that were new. */
async function saveEvents({ db }: Services, storeId: string, events: readonly KitchenEvent[]) {
  const rows = events.map((event) => ({ ...event, event, subject: subjectId(event) }));
  const saved = await sql<{ event: KitchenEvent }>`
    insert into kitchen_events (store_id, date, id, subject_id, event)
    select ${storeId}, date, id, subject, event
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
      as sent (date date, id uuid, subject uuid, event jsonb)
    on conflict do nothing returning event`.execute(db);
  return saved.rows.map((row) => row.event);
}

/** The state of just those products and notes that `events` are about. */
async function foldSubjects(
  { db }: Services,
  storeId: string,
  events: readonly KitchenEvent[],
): Promise<Days> {
  const dates = events.map((event) => event.date);
  const { rows } = await sql<{ event: KitchenEvent }>`
    select event from kitchen_events
    where store_id = ${storeId} and date = any(${[...new Set(dates)]}::date[])
      and (date, subject_id) in (
        select * from unnest(${dates}::date[], ${events.map(subjectId)}::uuid[])
      )`.execute(db);
  const byDay = Map.groupBy(
    rows.map((row) => row.event),
    (event) => event.date,
  );
  return new Map([...byDay].map(([date, ofDay]) => [date, foldDay(ofDay)]));
}

function recordsOf(days: Days) {
  return [...days].flatMap(([date, { products }]) => {
    return [...products].map(([product, record]) => ({ date, product, ...record }));
  });
}

type Records = ReturnType<typeof recordsOf>;

async function writeChecks({ db }: Services, storeId: string, records: Records): Promise<void> {
  const rows = records.flatMap(({ date, product, checkedAt }) => {
    return LINE_KINDS.map((kind) => ({ date, product, kind, at: dateOf(checkedAt[kind]) }));
  });
  await sql`
    update sheet_items set checked_at = checks.at
    from sheets, jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
      as checks (date date, product uuid, kind text, at timestamptz)
    where sheets.store_id = ${storeId} and sheets.date = checks.date and sheet_id = sheets.id
      and product_id = checks.product and sheet_items.kind = checks.kind
      and checked_at is distinct from checks.at`.execute(db);
}

async function writeStock({ db }: Services, storeId: string, records: Records): Promise<void> {
  const rows = records.map(({ date, product, made, extraMade, soldOutAt, count }) => {
    return { date, product, made, extra: extraMade, at: dateOf(soldOutAt), ...count };
  });
  await sql`
    insert into kitchen_days (store_id, date, product_id, made, extra_made, sold_out_at, discarded, kept)
    select ${storeId}, date, product, made, extra, at, discarded, kept
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as records (
      date date, product uuid, made int, extra int, at timestamptz, discarded int, kept int
    )
    on conflict (store_id, date, product_id) do update set
      made = excluded.made, extra_made = excluded.extra_made, sold_out_at = excluded.sold_out_at,
      discarded = excluded.discarded, kept = excluded.kept`.execute(db);
}

/** Nearly every check-off only confirms the sheet, and then nothing need be planned again. */
async function firstDayOffSheet({ db }: Services, storeId: string, records: Records) {
  const rows = records.map(({ date, product, made }) => ({ date, product, made }));
  const { rows: found } = await sql<{ date: Day | null }>`
    select min(date) as date
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
      as checks (date date, product uuid, made int)
    where not exists (
      select from sheets join sheet_items on sheet_id = sheets.id
      where store_id = ${storeId} and date = checks.date and product_id = product
        and kind = 'walk_in' and changed_at is null and quantity = coalesce(made, quantity)
    )`.execute(db);
  return found[0]?.date;
}

/** A walk-in line's check-off also says what was made. */
async function recordChecks(
  services: Services,
  storeId: string,
  checks: KitchenEvent[],
): Promise<void> {
  const records = recordsOf(await foldSubjects(services, storeId, checks));
  await writeChecks(services, storeId, records);

  const walkIn = checks.filter((event) => event.type === "check" && event.kind === "walk_in");
  if (walkIn.length === 0) return;
  const subjects = new Set(walkIn.map((event) => `${event.date} ${subjectId(event)}`));
  const baked = records.filter(({ date, product }) => subjects.has(`${date} ${product}`));
  await writeStock(services, storeId, baked);
  const since = await firstDayOffSheet(services, storeId, baked);
  if (since) await storeChanged(services, storeId, since);
}

async function writeNotes(
  { db }: Services,
  storeId: string,
  days: Days,
  author: string,
): Promise<void> {
  for (const [date, { notes }] of days) {
    for (const [id, { text, at }] of notes) {
      // The tablet chooses the id, so it must not reach a user's note or another store's.
      await db
        .deleteFrom("dayNotes")
        .where((eb) => eb.and({ id, storeId, date }))
        .where("createdBy", "is", null)
        .execute();
      if (text === "") continue;
      await db
        .insertInto("dayNotes")
        .values({ id, storeId, date, text, author, createdAt: new Date(at) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}

/**
 * Records events of any days and writes what follows from them. One that is known already changes
 * nothing. It takes them as they are: a tablet's own go through `receiveQueue`. `author` signs notes.
 */
export function recordEvents(
  outer: Services,
  storeId: string,
  events: readonly KitchenEvent[],
  author: string,
): Promise<void> {
  return atomically(outer, async (services) => {
    await takeTurn(services.db, `kitchen ${storeId}`);
    const fresh = await saveEvents(services, storeId, events);
    const { check, note, stock } = Object.groupBy(fresh, ({ type }) => {
      return type === "check" || type === "note" ? type : "stock";
    });
    const fold = (some: KitchenEvent[]): Promise<Days> => foldSubjects(services, storeId, some);

    if (check) await recordChecks(services, storeId, check);
    if (note) await writeNotes(services, storeId, await fold(note), author);
    if (stock) {
      const days = await fold(stock);
      await writeStock(services, storeId, recordsOf(days));
      await storeChanged(services, storeId, [...days.keys()].toSorted()[0]);
    }
  });
}

/** Writes check-offs again, for lines that were replaced since, as when a draft became the sheet. */
export function restoreChecks(
  outer: Services,
  storeId: string,
  events: readonly KitchenEvent[],
): Promise<void> {
  return atomically(outer, async (services) => {
    await takeTurn(services.db, `kitchen ${storeId}`);
    await writeChecks(services, storeId, recordsOf(await foldSubjects(services, storeId, events)));
  });
}
