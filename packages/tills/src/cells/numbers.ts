import type { DecimalMark } from "@daybake/core/till-files";

/** What a number's text means under each decimal mark. The two differ only for the like of 1,234. */
export interface NumberReadings {
  point: number;
  comma: number;
  /** The mark that this spelling proves its file to use. */
  proves?: DecimalMark;
}

const CURRENCY_CODES = Intl.supportedValuesOf("currency").join("|");
const UNIT = new RegExp(
  `(?:[A-Z]{1,2}(?=\\$))?\\p{Sc}|(?<!\\p{L})(?:${CURRENCY_CODES}|kr|Kr|Fr|zł|Kč|Ft|lei|Rp|Rs|RM|R|TL|` +
    "円|元|원|руб|Euro?|euros?|x|×|pcs?|ea|Stk|stk|St|st|szt|kg|個|点)(?!\\p{L})\\.?",
  "gu",
);
const POINT = /^(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d*)?(?:e[+-]?\d+)?$/i;
const COMMA = /^(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?(?:e[+-]?\d+)?$/i;
const MAX_LENGTH = 40;

/** Takes currency signs, grouped thousands, and a minus before, after or as brackets. */
export function numberReadings(cell: string): NumberReadings | null {
  if (cell.length > MAX_LENGTH) return null;
  let text = cell
    .normalize("NFKC")
    .replace(UNIT, "")
    .replace(/[−–—]/g, "-")
    .replace(/(?<=\d)[ '’](?=\d{3}(?!\d))/g, "")
    .replace(/^'|[.,]-\s*$/g, "")
    .trim();
  const negative = /^\((.*)\)$|^-(.*)$|^(.*)-$/.exec(text);
  text = (negative?.[1] ?? negative?.[2] ?? negative?.[3] ?? text.replace(/^\+/, "")).trim();
  if (!/^[.,]?\d/.test(text)) return null;

  const signed = (digits: string): number => (negative ? 0 - Number(digits) : Number(digits));
  const point = POINT.test(text) ? signed(text.replaceAll(",", "")) : NaN;
  const comma = COMMA.test(text) ? signed(text.replaceAll(".", "").replace(",", ".")) : NaN;
  if (Number.isFinite(point) && Number.isFinite(comma)) {
    // Wherever these signs are written, a comma groups thousands.
    return /[£¥￥₩円원₹฿]|^-?\$/.test(cell) && text.includes(",")
      ? { point, comma: point }
      : { point, comma };
  }
  if (Number.isFinite(point)) return { point, comma: point, proves: "point" };
  return Number.isFinite(comma) ? { point: comma, comma, proves: "comma" } : null;
}

/** The decimal mark that the first telling cell proves, if any does. */
export function decimalMarkOf(cells: Iterable<string>): DecimalMark | undefined {
  for (const cell of cells) {
    const proven = numberReadings(cell)?.proves;
    if (proven) return proven;
  }
  return undefined;
}

/** Null for what is no number, and for one such as 1,234 that needs a `mark` and has none. */
export function parseNumber(cell: string, mark?: DecimalMark): number | null {
  const readings = numberReadings(cell);
  if (!readings || (!mark && readings.point !== readings.comma)) return null;
  return readings[mark ?? "point"];
}
