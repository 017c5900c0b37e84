import { sql } from "kysely";
import type { Services } from "../../platform/services.ts";
import type { PlannedLine } from "./planning/plan-sheets.ts";

/**
 * Makes each sheet hold these lines and no others, in one statement. A quantity that someone set
 * stays, and so does a check-off. With `changedAt`, lines whose quantity moves are marked.
 */
export async function saveLines(
  { db }: Services,
  sheets: readonly { id: string; lines: PlannedLine[] }[],
  changedAt: Date | null = null,
): Promise<void> {
  const lines = sheets.flatMap(({ id, lines }) => lines.map((line) => ({ ...line, sheetId: id })));
  await sql`
    with planned as (
      select * from jsonb_to_recordset(${JSON.stringify(lines)}::text::jsonb) as line (
        "sheetId" uuid, "productId" uuid, kind text, position integer,
        section text, name text, unit text, quantity integer, why jsonb
      )
    ), dropped as (
      delete from sheet_items
      where sheet_id = any(${sheets.map((sheet) => sheet.id)}::uuid[])
        and (sheet_id, product_id, kind) not in (select "sheetId", "productId", kind from planned)
    )
    insert into sheet_items as old (
      sheet_id, product_id, kind, position, section, name, unit, quantity, why,
      planned_quantity, changed_at
    )
    select *, quantity, ${changedAt}::timestamptz from planned
    on conflict (sheet_id, product_id, kind) do update set
      position = excluded.position, section = excluded.section, name = excluded.name,
      unit = excluded.unit, why = excluded.why, planned_quantity = excluded.quantity,
      quantity = case when old.edited then old.quantity else excluded.quantity end,
      changed_at = case when old.edited or old.quantity = excluded.quantity
        then old.changed_at else excluded.changed_at end
    where (old.position, old.section, old.name, old.unit, old.why, old.planned_quantity)
      is distinct from
      (excluded.position, excluded.section, excluded.name, excluded.unit, excluded.why, excluded.quantity)
      or (not old.edited and old.quantity <> excluded.quantity)
  `.execute(db);
}
