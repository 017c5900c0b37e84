import type { Selectable } from "kysely";
import type { LineChange, SheetTables } from "../../platform/database/tables/sheets.ts";
import type { Services } from "../../platform/services.ts";
import type { PlannedLine } from "./planning/plan-sheets.ts";

type StoredLine = Selectable<SheetTables["sheetItems"]>;

export function storedLines({ db }: Services, sheetId: string): Promise<StoredLine[]> {
  return db
    .selectFrom("sheetItems")
    .selectAll()
    .where("sheetId", "=", sheetId)
    .orderBy("position")
    .execute();
}

function keyOf({ productId, kind }: StoredLine | PlannedLine): string {
  return `${productId} ${kind}`;
}

/** The lines of a sheet that the new plan no longer has. */
export function droppedLines(stored: StoredLine[], planned: PlannedLine[]): StoredLine[] {
  const kept = new Set(planned.map(keyOf));
  return stored.filter((line) => !kept.has(keyOf(line)));
}

/** What the kitchen would see change if the sheet took the new plan. */
export function lineChanges(stored: StoredLine[], planned: PlannedLine[]): LineChange[] {
  const before = new Map(stored.map((line) => [keyOf(line), line]));
  const changes = planned.map((line): LineChange => {
    const { productId, kind, name, section, unit } = line;
    const old = before.get(keyOf(line));
    const relabelled = old && (old.name !== name || old.section !== section || old.unit !== unit);
    const to = old?.edited ? old.quantity : line.quantity;
    return {
      productId,
      kind,
      name,
      from: old?.quantity ?? 0,
      to,
      ...(relabelled && { formerName: old.name }),
    };
  });
  for (const { productId, kind, name, quantity } of droppedLines(stored, planned)) {
    changes.push({ productId, kind, name, from: quantity, to: 0 });
  }
  return changes.filter(({ from, to, formerName }) => from !== to || formerName !== undefined);
}
