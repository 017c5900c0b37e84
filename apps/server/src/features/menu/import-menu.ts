import { isDeepStrictEqual } from "node:util";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { editMenu, type NewProduct } from "./edit-menu.ts";

export interface MenuImport {
  added: number;
  changed: number;
}

/** Each row changes the product of its name, or adds one. */
export function importMenu(
  services: Services,
  store: Store,
  rows: NewProduct[],
): Promise<MenuImport> {
  return editMenu(services, store, async (menu) => {
    const counts = { added: 0, changed: 0 };
    for (const row of rows) {
      const known = menu.named(row.name);
      if (known && isDeepStrictEqual(known, { ...known, ...row })) continue;
      await (known ? menu.change(known.id, row) : menu.add(row));
      counts[known ? "changed" : "added"]++;
    }
    return counts;
  });
}
