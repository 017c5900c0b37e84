import { Refusal } from "@daybake/core/refusal";
import { tidyText } from "../cells/names.ts";
import { isTotalsLabel } from "../layout/marks.ts";
import { type ColumnNames, columnsNamed, findHeader, HEADER_ROWS } from "./header.ts";
import { openSheets } from "./open.ts";
import { firstRows, isBlank } from "./sheet.ts";

export interface Table<Role extends string> {
  header: string[];
  /** The roles that have a column. */
  found: Role[];
  /** The rows under the header, without totals and rules. A role without a column has no cell. */
  rows: { line: number; cells: Partial<Record<Role, string>> }[];
}

function isEntry(cells: string[]): boolean {
  const first = cells.find((cell) => /[\p{L}\p{N}\p{So}]/u.test(cell));
  return first !== undefined && !isTotalsLabel(first);
}

/**
 * A small table, such as a menu, from any file that the sales reader takes. It is the first sheet
 * that has every `required` column. Cells are trimmed.
 */
export async function readTable<Role extends string>(
  bytes: Uint8Array,
  options: { names: ColumnNames<Role>; required: NoInfer<Role>[]; maxRows: number },
): Promise<Table<Role>> {
  const { names, required, maxRows } = options;
  const roles = Object.keys(names) as Role[];
  for (const sheet of await openSheets(bytes)) {
    const rows = await firstRows(sheet, HEADER_ROWS + maxRows + 1);
    const header = findHeader(
      rows,
      roles.flatMap((role) => names[role]),
    );
    if (!header) continue;
    const columns = roles.flatMap((role) => {
      const [column] = columnsNamed(header.cells, names[role]);
      return column === undefined ? [] : [{ role, column }];
    });
    const found = columns.map(({ role }) => role);
    if (!required.every((role) => found.includes(role))) continue;

    const body = rows.filter(({ line, cells }) => line > header.line && isEntry(cells));
    if (body.length > maxRows) {
      throw new Refusal("too_large", `This file has more than ${maxRows} rows.`);
    }
    return {
      header: header.cells.map(tidyText),
      found,
      rows: body.map(({ line, cells }) => {
        if (!isBlank(cells.slice(header.cells.length)) && !sheet.isWorksheet) {
          throw new Refusal("invalid", `Line ${line} has more cells than the header.`);
        }
        const named: Partial<Record<Role, string>> = {};
        for (const { role, column } of columns) named[role] = tidyText(cells[column] ?? "");
        return { line, cells: named };
      }),
    };
  }
  const wanted = required.map((role) => `"${names[role][0]}"`).join(" and ");
  throw new Refusal("invalid", `This file needs a header row with a column named ${wanted}.`);
}
