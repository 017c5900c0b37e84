import { posix } from "node:path";
import type { Sheet } from "./sheet.ts";
import { type Workbook, worksheet } from "./worksheet.ts";
import { readXml } from "./xml.ts";
import { damaged, type Part } from "./zip.ts";

export const WORKBOOK_PATH = "xl/workbook.xml";

/** The visible worksheets of an xlsx file, in the order of their tabs. */
export async function worksheets(parts: Map<string, Part>): Promise<Sheet[]> {
  const tabs: { name: string; id: string | undefined }[] = [];
  let from1904 = false;
  await readXml(parts.get(WORKBOOK_PATH), {
    open(tag, attributes) {
      if (tag === "workbookPr") from1904 = /^(1|true)$/.test(attributes.date1904 ?? "");
      if (tag !== "sheet" || /hidden/i.test(attributes.state ?? "")) return;
      const id = Object.entries(attributes).find(([name]) => name.endsWith(":id"))?.[1];
      tabs.push({ name: attributes.name ?? "", id });
    },
  });

  const byId = new Map<string | undefined, Part | undefined>();
  const byType = new Map<string, Part | undefined>();
  await readXml(parts.get("xl/_rels/workbook.xml.rels"), {
    open(_, { Id, Type = "", Target = "" }) {
      const part = parts.get(posix.resolve("/xl", Target).slice(1));
      byId.set(Id, part);
      byType.set(posix.basename(Type), part);
    },
  });

  const workbook: Workbook = {
    from1904,
    strings: await sharedStrings(byType.get("sharedStrings")),
    dateStyles: await dateStyles(byType.get("styles")),
  };
  return tabs.map(({ name, id }) => {
    const part = byId.get(id);
    if (!part) throw damaged();
    return worksheet(name, part, workbook);
  });
}

async function sharedStrings(part: Part | undefined): Promise<string[]> {
  const strings: string[] = [];
  let current = "";
  let inText = false;
  let inPhonetics = false;
  await readXml(part, {
    open(tag) {
      if (tag === "rPh") inPhonetics = true;
      inText = tag === "t" && !inPhonetics;
    },
    text(text) {
      if (inText) current += text;
    },
    close(tag) {
      inText = false;
      if (tag === "rPh") inPhonetics = false;
      if (tag !== "si") return;
      strings.push(current);
      current = "";
    },
  });
  return strings;
}

/** For each cell style, whether it shows its number as a date or a time. */
async function dateStyles(part: Part | undefined): Promise<boolean[]> {
  const codes = new Map<number, string>();
  const formatIds: number[] = [];
  let inCellStyles = false;
  await readXml(part, {
    open(tag, { numFmtId, formatCode = "" }) {
      if (tag === "numFmt") codes.set(Number(numFmtId), formatCode);
      if (tag === "cellXfs") inCellStyles = true;
      if (tag === "xf" && inCellStyles) formatIds.push(Number(numFmtId));
    },
    close(tag) {
      if (tag === "cellXfs") inCellStyles = false;
    },
  });
  return formatIds.map((id) => {
    const code = codes.get(id)?.replace(/"[^"]*"|\[[^\][]*\]|\\./g, "");
    if (code !== undefined) return /[dmyhs]/i.test(code) && !/[#0]/.test(code.replace(/\.0+/, ""));
    // The built-in date and time formats, East Asian ones included.
    return (
      (id >= 14 && id <= 22) ||
      (id >= 27 && id <= 36) ||
      (id >= 45 && id <= 58 && id !== 48 && id !== 49)
    );
  });
}
