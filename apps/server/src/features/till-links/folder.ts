// A folder that a till drops its exports into. Daybake only ever reads it.
import { readdir, readFile, stat } from "node:fs/promises";
import { join } from "node:path";
import { Refusal } from "@daybake/core/refusal";
import {
  type FileAnswers,
  FileNeedsAnswer,
  MAX_TILL_FILE_BYTES,
  TILL_FILE_TOO_LARGE,
} from "@daybake/core/till-files";
import type { Selectable } from "kysely";
import { after, HOUR, SECOND } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { TillLinkTables } from "../../platform/database/tables/till-links.ts";
import { enqueue, EVERY_MINUTE, type Job } from "../../platform/jobs.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { importFile } from "../sales/import-file.ts";
import { findStore } from "../stores/find-store.ts";

/** Leaves out hidden files, and the lock files that Excel starts with `~`. */
const EXPORT_NAME = /^[^.~].*\.(csv|tsv|txt|xlsx?|zip)$/i;
/** A file is read once it has not changed from one look to the next. */
const SETTLES_IN = 45 * SECOND;
const RETRY_AFTER = HOUR;
const MAX_LISTED = 20;

type Folder = Selectable<TillLinkTables["watchedFolders"]>;

interface Dropped {
  name: string;
  size: number;
  mtimeMs: number;
}

export interface FolderState {
  path: string;
  problem: string | null;
  /** The files in it that could not be imported. */
  unread: { name: string; problem: string }[];
}

/** Takes the place of the store's earlier folder, and reads every file afresh. */
export async function watchFolder(
  outer: Services,
  store: Store,
  path: string,
  answers: FileAnswers,
): Promise<void> {
  await readdir(path).catch(() => {
    throw new Refusal("not_found", `"${path}" is not a folder that Daybake can read.`);
  });
  await atomically(outer, async (services) => {
    await unwatchFolder(services, store);
    await services.db
      .insertInto("watchedFolders")
      .values({ storeId: store.id, path, answers: JSON.stringify(answers) })
      .execute();
  });
}

export async function unwatchFolder({ db }: Services, store: Store): Promise<void> {
  await db.deleteFrom("watchedFolders").where("storeId", "=", store.id).execute();
}

export async function folderState({ db }: Services, store: Store): Promise<FolderState | null> {
  const folder = await db
    .selectFrom("watchedFolders")
    .select(["path", "problem"])
    .where("storeId", "=", store.id)
    .executeTakeFirst();
  if (!folder) return null;
  const unread = await db
    .selectFrom("watchedFiles")
    .select(["name", (eb) => eb.ref("problem").$notNull().as("problem")])
    .where("storeId", "=", store.id)
    .where("problem", "is not", null)
    .orderBy("name", "desc")
    .limit(MAX_LISTED)
    .execute();
  return { ...folder, unread };
}

export const findFolders: Job = {
  name: "find-folders",
  schedule: EVERY_MINUTE,
  async run(services) {
    const folders = await services.db.selectFrom("watchedFolders").select("storeId").execute();
    for (const folder of folders) await enqueue(services, scanFolder, folder);
  },
};

export const scanFolder: Job<{ storeId: string }> = {
  name: "scan-folder",
  key: ({ storeId }) => storeId,
  async run(services, { storeId }) {
    const { db } = services;
    const store = await findStore(services, storeId);
    const folder = await db
      .selectFrom("watchedFolders")
      .selectAll()
      .where("storeId", "=", storeId)
      .executeTakeFirst();
    if (!store || !folder) return;

    const files = await exportsIn(folder.path).catch(() => null);
    const problem = files ? null : "The folder is gone, or cannot be read.";
    if (problem !== folder.problem) {
      await db
        .updateTable("watchedFolders")
        .set({ problem })
        .where("storeId", "=", storeId)
        .execute();
    }
    if (files) await follow(services, store, folder, files);
  },
};

/** Oldest first, so that a later export corrects an earlier one. */
async function exportsIn(path: string): Promise<Dropped[]> {
  const files: Dropped[] = [];
  for (const entry of await readdir(path, { withFileTypes: true })) {
    // A link could lead to any file that the server can read.
    if (!entry.isFile() || !EXPORT_NAME.test(entry.name)) continue;
    const found = await stat(join(path, entry.name)).catch(() => null);
    if (found) files.push({ name: entry.name, size: found.size, mtimeMs: found.mtimeMs });
  }
  return files.toSorted((a, b) => a.mtimeMs - b.mtimeMs);
}

async function follow(
  services: Services,
  store: Store,
  folder: Folder,
  files: Dropped[],
): Promise<void> {
  const { db, clock } = services;
  const { storeId } = folder;
  const rows = await db
    .selectFrom("watchedFiles")
    .selectAll()
    .where("storeId", "=", storeId)
    .execute();
  const unseen = new Map(rows.map((row) => [row.name, row]));

  for (const file of files) {
    const version = `${file.size} ${file.mtimeMs}`;
    const known = unseen.get(file.name);
    unseen.delete(file.name);
    const isSame = known?.version === version;
    if (isSame && !(known.readAt && known.readAt <= clock.now())) continue;
    const state = isSame
      ? await importDropped(services, store, folder, file)
      : { readAt: after(clock.now(), SETTLES_IN), problem: null };
    await db
      .insertInto("watchedFiles")
      .values({ storeId, name: file.name, version, ...state })
      .onConflict((clash) => clash.columns(["storeId", "name"]).doUpdateSet({ version, ...state }))
      .execute();
  }
  for (const name of unseen.keys()) {
    await db
      .deleteFrom("watchedFiles")
      .where((eb) => eb.and({ storeId, name }))
      .execute();
  }
}

async function importDropped(
  services: Services,
  store: Store,
  { path, answers }: Folder,
  { name, size }: Dropped,
): Promise<{ readAt: Date | null; problem: string | null }> {
  try {
    if (size > MAX_TILL_FILE_BYTES) throw new Refusal("too_large", TILL_FILE_TOO_LARGE);
    const bytes = await readFile(join(path, name));
    await importFile(services, store, bytes, { name, source: "folder", answers });
    return { readAt: null, problem: null };
  } catch (err) {
    // A question carries rows of the file, which may name customers.
    const about = { storeId: store.id, file: name, cause: String(err) };
    services.log.warn(about, "A file in a watched folder was not imported");
    const readAt = after(services.clock.now(), RETRY_AFTER);
    if (err instanceof FileNeedsAnswer) {
      return { readAt, problem: `${err.message} Bring it in by hand once, and answer there.` };
    }
    if (err instanceof Refusal && err.code !== "conflict") {
      return { readAt: null, problem: err.message };
    }
    return { readAt, problem: "It could not be read, and will be tried again within the hour." };
  }
}
