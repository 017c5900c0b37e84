import { buffer } from "node:stream/consumers";
import { Refusal } from "@daybake/core/refusal";
import { MAX_TILL_FILE_BYTES, TILL_FILE_TOO_LARGE } from "@daybake/core/till-files";
import { csvSheet } from "./csv.ts";
import type { Sheet } from "./sheet.ts";
import { WORKBOOK_PATH, worksheets } from "./workbook.ts";
import { openZip } from "./zip.ts";

const ZIP = "504b0304";
const OLD_OR_LOCKED_EXCEL = "d0cf11e0";

/** The sheets of a CSV, TSV or xlsx file, or of a zip of CSV files. Its bytes say which it is. */
export async function openSheets(bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length === 0) throw new Refusal("invalid", "This file is empty. Export it again.");
  if (bytes.length > MAX_TILL_FILE_BYTES) throw new Refusal("too_large", TILL_FILE_TOO_LARGE);

  const signature = Buffer.from(bytes.subarray(0, 4)).toString("hex");
  if (signature === OLD_OR_LOCKED_EXCEL) {
    const cause = "This is an old Excel file (.xls), or one with a password.";
    throw new Refusal("invalid", `${cause} Save it as .xlsx or CSV, without a password.`);
  }
  if (signature !== ZIP) return [csvSheet(bytes)];

  const parts = await openZip(bytes);
  if (parts.has(WORKBOOK_PATH)) return worksheets(parts);
  const sheets: Sheet[] = [];
  for (const [path, part] of parts) {
    if (!/\.[ct]sv$/i.test(path) || path.startsWith("__MACOSX/")) continue;
    sheets.push(csvSheet(await buffer(part.chunks()), path));
  }
  if (sheets.length > 0) return sheets;
  throw new Refusal("invalid", "This kind of file cannot be read. Save it as .xlsx or CSV.");
}
