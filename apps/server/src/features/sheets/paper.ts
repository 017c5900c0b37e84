// One layout for the printer, the morning email and the terminal.
import { inBatches } from "@daybake/core/batches";
import type { Day } from "@daybake/core/days";
import { html } from "hono/html";
import { type Html, page } from "../../platform/mail/letter.ts";
import type { Sheet, SheetLine } from "./read-sheet.ts";

export interface PaperLine {
  name: string;
  note: string;
  quantity: number;
  unit: string;
}

export interface Paper {
  title: string;
  date: Day;
  facts: string[];
  sections: { name: string; lines: PaperLine[] }[];
}

interface Printable
  extends Pick<Sheet, "date" | "status" | "weather">, Partial<Pick<Sheet, "hours" | "readyAt">> {
  sections: { name: string; lines: PrintableLine[] }[];
}

type PrintableLine = Omit<SheetLine, "edited" | "checked" | "changed"> & { changed?: boolean };

const fullDate = new Intl.DateTimeFormat("en-GB", { dateStyle: "full", timeZone: "UTC" });

export function dateInWords(date: Day): string {
  return fullDate.format(new Date(date));
}

export function paperOf(storeName: string, sheet: Printable): Paper {
  const { date, status, hours, readyAt, weather } = sheet;
  const state = {
    closed: "Closed",
    none: "No sheet yet",
    draft: "Draft",
    ready: `Ready ${readyAt}`,
  };
  const facts = [state[status], hours && `Open ${hours.opensAt}–${hours.closesAt}`, weather];
  const sections = sheet.sections.map(({ name, lines }) => ({
    name,
    lines: lines
      .filter((line) => line.quantity > 0 || line.changed)
      .map((line) => {
        const notes = [
          line.kind === "order" && "for orders",
          inBatches(line.quantity, line),
          line.changed && "changed",
        ];
        return { ...line, note: notes.filter(Boolean).join(" · ") };
      }),
  }));
  return {
    title: storeName,
    date,
    facts: facts.filter((fact) => fact != null),
    sections: sections.filter((section) => section.lines.length > 0),
  };
}

// Mail programs drop style sheets, so all that matters on a screen is inline.
const MONO = "font-family:ui-monospace,Menlo,Consolas,monospace";
const CELL = "padding:2px 0;border-bottom:1px dashed #b9b0a1";
const SMALL = "font-size:13px;color:#5f574d";

function sectionTable({ name, lines }: Paper["sections"][number]): Html {
  // oxfmt-ignore
  const rows = lines.map((line) => html`<tr>
<td style="${CELL};width:28px;font-size:18px;color:#5f574d" aria-hidden="true">☐</td>
<td style="${CELL};overflow-wrap:anywhere"><bdi>${line.name}</bdi> <bdi style="${SMALL}">${line.note}</bdi></td>
<td style="${CELL};${MONO};width:72px;font-size:20px;font-weight:700;text-align:right">${line.quantity}</td>
<td style="${CELL};${SMALL};width:56px;padding-left:8px"><bdi>${line.unit}</bdi></td></tr>`);
  // oxfmt-ignore
  return html`<table style="width:100%;margin-top:20px;border-collapse:collapse"><thead><tr>
<th colspan="4" style="${MONO};padding:0 0 4px;border-bottom:2px solid #1d1a17;font-size:13px;letter-spacing:1px;text-align:left;text-transform:uppercase"><bdi>${name}</bdi></th>
</tr></thead><tbody>${rows}</tbody></table>`;
}

/** A whole page. It names no paper size, so it fits whichever the printer holds. */
export function paperHtml({ title, date, facts, sections }: Paper, footnote = ""): string {
  // oxfmt-ignore
  return page(`${title}, ${dateInWords(date)}`, html`
<style>@page { margin: 14mm; @bottom-right { content: "${date} · " counter(page) "/" counter(pages); font: 11px system-ui, sans-serif } } tr, thead { break-inside: avoid } thead { break-after: avoid } @media print { body > div { padding: 0 !important } }</style>
<h1 style="margin:0;font-size:24px;line-height:1.2"><bdi>${title}</bdi></h1>
<p style="margin:2px 0 0;font-size:18px">${dateInWords(date)}</p>
<p style="margin:2px 0 0;${SMALL}">${facts.join(" · ")}</p>
${sections.map(sectionTable)}
${footnote && html`<p style="margin-top:24px;${SMALL}">${footnote}</p>`}`);
}

export function paperText({ title, date, facts, sections }: Paper): string {
  const blocks = sections.map(({ name, lines }) => {
    const rows = lines.map(({ quantity, unit, name, note }) => {
      return `${String(quantity).padStart(6)} ${unit.padEnd(6)} ${name}${note && ` (${note})`}`;
    });
    return [name, ...rows].join("\n");
  });
  return [`${title}, ${dateInWords(date)}\n${facts.join(" · ")}`, ...blocks].join("\n\n");
}
