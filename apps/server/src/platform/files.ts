import { randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

const UNFINISHED = ".part";

export function isUnfinished(path: string): boolean {
  return path.endsWith(UNFINISHED);
}

export async function makePrivateFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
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
    await writeFile(unfinished, content, { mode: 0o600, flush: true });
    await place(unfinished, path);
  } finally {
    await rm(unfinished, { force: true });
  }
  await using folder = await open(dirname(path));
  await folder.sync();
}

export function hasCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && "code" in error && codes.includes(String(error.code));
}
