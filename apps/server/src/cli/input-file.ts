import { readFile, stat } from "node:fs/promises";
import { resolve } from "node:path";
import { Refusal } from "@daybake/core/refusal";
import { MAX_TILL_FILE_BYTES, TILL_FILE_TOO_LARGE } from "@daybake/core/till-files";
import { hasCode } from "../platform/files.ts";
import type { Terminal } from "./terminal.ts";

/** The bytes of a table that the command line names. */
export async function readInputFile(terminal: Terminal, file: string): Promise<Buffer> {
  const path = resolve(terminal.cwd, file);
  const found = await stat(path).catch((error: unknown) => {
    throw hasCode(error, "ENOENT")
      ? new Refusal("not_found", `There is no file "${file}".`)
      : error;
  });
  // A pipe would be the server's own where the command runs inside it.
  if (!found.isFile()) throw new Refusal("invalid", `"${file}" is not a file.`);
  if (found.size > MAX_TILL_FILE_BYTES) throw new Refusal("too_large", TILL_FILE_TOO_LARGE);
  return readFile(path);
}
