import { type FileOptions, importFile } from "../features/sales/import-file.ts";
import type { Store } from "../platform/database/tables/stores.ts";
import { setup } from "./setup.ts";

const HEADER = "Date,Time,Item,Quantity,Unit price";

type Bringing = Partial<FileOptions> & { header?: string };

/** The server, with `bring` to import rows of CSV. */
export async function importer() {
  const daybake = await setup();
  function bring(store: Store, rows: string[], { header = HEADER, ...options }: Bringing = {}) {
    const bytes = Buffer.from([header, ...rows].join("\n"));
    return importFile(daybake.services, store, bytes, { name: "", source: "file", ...options });
  }
  return { ...daybake, bring };
}
