import type { Day } from "@daybake/core/days";
import type { LineKind } from "@daybake/core/kitchen-events";
import { type Progress, progressOf } from "@daybake/core/sheets";
import type { Hours, Time } from "@daybake/core/times";
import { localMoment } from "@daybake/core/zones";
import { sql } from "kysely";
import type { LineChange } from "../../platform/database/tables/sheets.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { askedDays, HOURS_IF_OPEN } from "../stores/open-days.ts";

export interface SheetLine {
  productId: string;
  kind: LineKind;
  name: string;
  quantity: number;
  unit: string;
  batchSize: number;
  batchName: string;
  /** Someone set the quantity. */
  edited: boolean;
  /** It changed after the sheet was ready. */
  changed: boolean;
  checked: boolean;
}

export interface Sheet {
  date: Day;
  /** A closed day has no lines, whatever was planned for it. */
  status: "closed" | "none" | "draft" | "ready";
  /** Null when closed, and for a store that has not set its hours. */
  hours: Hours | null;
  readyAt: Time | null;
  weather: string | null;
  progress: Progress;
  sections: { name: string; lines: SheetLine[] }[];
  /** What updating a ready sheet would change. Empty when there is nothing to offer. */
  update: LineChange[];
  /** The store has changes that are still being planned, so it is worth asking again soon. */
  catchingUp: boolean;
}

interface Row {
  storeId: string;
  date: Day;
  open: boolean | null;
  opensAt: Time | null;
  closesAt: Time | null;
  readyAt: Date | null;
  weatherSummary: string | null;
  changes: LineChange[] | null;
  catchingUp: boolean;
  lines: (SheetLine & { section: string })[] | null;
}

/** Lines by section, in the order in which each section first appears. */
export function inSections<Line extends { section: string }>(
  lines: readonly Line[],
): { name: string; lines: Line[] }[] {
  return Array.from(
    Map.groupBy(lines, (line) => line.section),
    ([name, lines]) => ({ name, lines }),
  );
}

function statusOf({ open, readyAt, lines }: Row): Sheet["status"] {
  if (!open) return "closed";
  if (readyAt) return "ready";
  return lines ? "draft" : "none";
}

function sheetOf(row: Row, zone: string): Sheet {
  const { date, opensAt, closesAt, readyAt } = row;
  const lines = row.lines ?? [];
  return {
    date,
    status: statusOf(row),
    hours: opensAt && closesAt ? { opensAt, closesAt } : null,
    readyAt: readyAt && localMoment(readyAt, zone).time,
    weather: row.weatherSummary || null,
    progress: progressOf(lines),
    sections: inSections(lines),
    update: row.changes ?? [],
    catchingUp: row.catchingUp,
  };
}

/** Any number of stores' days in one query, each given back beside what asked for it. */
export async function readSheets<Asked extends { store: Store; date: Day }>(
  { db }: Services,
  asked: readonly Asked[],
): Promise<(Asked & { sheet: Sheet })[]> {
  const { rows } = await sql<Row>`
    select asked.*, hours.*, ready_at, weather_summary, offer -> 'changes' as changes, (
      select json_agg(line) from (
        select product_id as "productId", kind, items.section, items.name, quantity, items.unit,
          batch_size as "batchSize", batch_name as "batchName", edited,
          changed_at is not null as changed, checked_at is not null as checked
        from sheet_items items join products on products.id = product_id
        where sheet_id = sheets.id and products.store_id = sheets.store_id
        order by items.position
      ) line
    ) as lines, exists (select from store_changes where store_id = asked.store_id) as catching_up
    from ${askedDays(asked.map(({ store, date }) => ({ storeId: store.id, date })))}
    left join lateral (select true as open, * from (${HOURS_IF_OPEN}) open_hours) hours on true
    left join sheets on sheets.store_id = asked.store_id and sheets.date = asked.date and open
  `.execute(db);
  const found = new Map(rows.map((row) => [row.storeId + row.date, row]));
  return asked.flatMap((each) => {
    const row = found.get(each.store.id + each.date);
    return row ? { ...each, sheet: sheetOf(row, each.store.timezone) } : [];
  });
}

export async function readSheet(services: Services, store: Store, date: Day): Promise<Sheet> {
  const [read] = await readSheets(services, [{ store, date }]);
  if (!read) throw new Error(`The query gave no row for ${date}.`);
  return read.sheet;
}
