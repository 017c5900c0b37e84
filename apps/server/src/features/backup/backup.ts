import { existsSync } from "node:fs";
import { cp, mkdtempDisposable, readFile } from "node:fs/promises";
import { join } from "node:path";
import { Refusal } from "@daybake/core/refusal";
import { extract } from "tar";
import type { Database } from "../../platform/database/connection.ts";
import { LATEST_MIGRATION, migrate, MIGRATIONS } from "../../platform/database/migrate.ts";
import { flush, flushTree, makePrivateFolder } from "../../platform/files.ts";
import { SECRET_FILE } from "../../platform/secret.ts";
import type { Services } from "../../platform/services.ts";
import { PHOTO_FOLDERS } from "../photos/files.ts";
import { MANIFEST, STAGING, TABLES, writeArchive } from "./archive.ts";
import { hasRows, loadTables, saveCounters, saveTable, tableNames } from "./table-files.ts";

const FILES = [SECRET_FILE, ...Object.values(PHOTO_FOLDERS)];

export function backUp(services: Services, path: string): Promise<void> {
  return writeArchive(services, path, {
    manifest: { kind: "backup", migration: LATEST_MIGRATION },
    files: FILES,
    saveTables: async (db, folder) => {
      for (const table of await tableNames(db)) await saveTable(db, folder, table);
      await saveCounters(db, folder);
    },
  });
}

/** The rows go into the schema that they came from, and the migrations take it from there. */
export async function restore(db: Database, dataFolder: string, path: string): Promise<void> {
  if (await hasRows(db.withoutPlugins())) {
    throw new Refusal("conflict", "This database already holds data. Restore into an empty one.");
  }
  await makePrivateFolder(dataFolder);
  await using staging = await mkdtempDisposable(join(dataFolder, STAGING));
  await migrate(db, await unpack(path, staging.path));

  await db
    .withoutPlugins()
    .transaction()
    .execute(async (transaction) => {
      await loadTables(transaction, join(staging.path, TABLES));
      for (const file of FILES.filter((name) => existsSync(join(staging.path, name)))) {
        await cp(join(staging.path, file), join(dataFolder, file), { recursive: true });
        await flushTree(join(dataFolder, file));
      }
      await flush(dataFolder);
    });
  await migrate(db);
}

/** Gives the name of the backup's last migration. */
async function unpack(path: string, folder: string): Promise<string> {
  if (!existsSync(path)) throw new Refusal("not_found", `There is no file ${path}.`);
  const manifest: { kind?: string; migration?: string } = await extract({
    file: path,
    cwd: folder,
    strict: true,
  })
    .then(async () => JSON.parse(await readFile(join(folder, MANIFEST), "utf8")))
    .catch((error: unknown) => {
      throw new Refusal("invalid", `${path} is not a whole Daybake backup (${String(error)}).`);
    });
  if (manifest.kind !== "backup") throw new Refusal("invalid", `${path} is not a Daybake backup.`);
  if (!manifest.migration || !Object.hasOwn(MIGRATIONS, manifest.migration)) {
    throw new Refusal("conflict", "This backup was made by a newer Daybake. Upgrade first.");
  }
  return manifest.migration;
}
