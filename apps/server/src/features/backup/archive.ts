import { existsSync, statSync } from "node:fs";
import { mkdir, mkdtempDisposable, readdir, symlink, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { Refusal } from "@daybake/core/refusal";
import { create } from "tar";
import type { Database } from "../../platform/database/connection.ts";
import { isUnfinished, writeWhole } from "../../platform/files.ts";
import type { Services } from "../../platform/services.ts";

export const MANIFEST = "daybake.json";
export const TABLES = "tables";
/** How the name of a backup's working folder starts. */
export const STAGING = "staging-";

interface Contents {
  manifest: object;
  /** Paths inside the data folder. Those that do not exist are passed over. */
  files: string[];
  /** Runs on one snapshot of the database. */
  saveTables: (db: Database, folder: string) => Promise<void>;
}

/** Writes a .tar.gz that only its owner can read. */
export async function writeArchive(
  { db, config }: Services,
  path: string,
  { manifest, files, saveTables }: Contents,
): Promise<void> {
  if (!existsSync(dirname(path)))
    throw new Refusal("invalid", `There is no folder ${dirname(path)}.`);
  if (statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Refusal("invalid", `${path} is a folder. Name a file in it.`);
  }
  await using staging = await mkdtempDisposable(join(config.DAYBAKE_DATA, STAGING));
  await mkdir(join(staging.path, TABLES));
  await db
    .withoutPlugins()
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute((snapshot) => saveTables(snapshot, join(staging.path, TABLES)));

  await writeFile(join(staging.path, MANIFEST), JSON.stringify(manifest));
  for (const file of files.filter((name) => existsSync(join(config.DAYBAKE_DATA, name)))) {
    await mkdir(dirname(join(staging.path, file)), { recursive: true });
    await symlink(join(config.DAYBAKE_DATA, file), join(staging.path, file));
  }
  const options = { cwd: staging.path, gzip: true, follow: true, portable: true, strict: true };
  const archive = create(
    { ...options, filter: (name) => !isUnfinished(name) },
    await readdir(staging.path),
  );
  await writeWhole(path, archive);
}
