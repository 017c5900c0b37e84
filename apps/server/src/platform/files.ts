import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, stat, statfs, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

export const UNFINISHED = ".part";

/** More than the largest upload, so that none can leave the database without room for its log. */
export const RESERVED_BYTES = 256 * 1024 * 1024;

export async function freeBytes(path: string): Promise<number> {
  const { bavail, bsize } = await statfs(path);
  return bavail * bsize;
}

/** With the system's own code for it, so that a disk that is all but full counts as full. */
async function requireRoom(folder: string): Promise<void> {
  if ((await freeBytes(folder)) >= RESERVED_BYTES) return;
  throw Object.assign(new Error(`The disk that holds ${folder} is full.`), { code: "ENOSPC" });
}

export function isUnfinished(path: string): boolean {
  return path.endsWith(UNFINISHED);
}

export async function makePrivateFolder(path: string): Promise<void> {
  const first = await mkdir(path, { recursive: true, mode: 0o700 });
  for (let made = path; first && made.startsWith(first); made = dirname(made)) {
    await flush(dirname(made));
  }
}

/** Puts a file's content, or a folder's list of names, beyond the reach of a power cut. */
export async function flush(path: string): Promise<void> {
  await using file = await open(path);
  await file.sync();
}

/** A file, or a folder with all that is in it. */
export async function flushTree(path: string): Promise<void> {
  const names = (await stat(path)).isDirectory() ? await readdir(path, { recursive: true }) : [];
  for (const name of names) await flush(join(path, name));
  await flush(path);
}

/**
 * Leaves the whole file or nothing, whatever happens to the process or the disk.
 * Pass `link` as `place` to fail where the file exists.
 */
export async function writeWhole(
  path: string,
  content: Parameters<typeof writeFile>[1],
  place: (from: string, to: string) => Promise<void> = rename,
): Promise<void> {
  const unfinished = `${path}.${randomUUID()}${UNFINISHED}`;
  try {
    await requireRoom(dirname(path));
    await writeFile(unfinished, content, { mode: 0o600, flush: true });
    await requireRoom(dirname(path));
    await place(unfinished, path);
  } finally {
    await rm(unfinished, { force: true });
  }
  await flush(dirname(path));
}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && "code" in error && codes.includes(String(error.code));
}
