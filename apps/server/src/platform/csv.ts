import Papa from "papaparse";

export type Cell = string | number | null;

/** A file that Excel opens as UTF-8, and in which a name such as `=1+1` stays text. */
export function toCsv(fields: string[], data: Cell[][]): string {
  return `\ufeff${Papa.unparse([fields, ...data], { escapeFormulae: true })}\r\n`;
}

/** A cell as it was before `toCsv` put a quote in front of it. */
export function unescapeFormula(cell: string): string {
  return cell.replace(/^'(?=[=+\-@])/, "");
}

export function csvHeaders(name: string): Record<string, string> {
  return {
    "Content-Type": "text/csv; charset=utf-8",
    "Content-Disposition": `attachment; filename="${name}.csv"`,
  };
}
