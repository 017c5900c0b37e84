import { type Day, isDay } from "@daybake/core/days";
import { SECONDS_PER_DAY } from "@daybake/core/times";
import type { DateOrder } from "@daybake/core/till-files";
import { isWeekdayName, monthNamed } from "./month-names.ts";

export interface Clock {
  /** Since midnight. */
  seconds: number;
  /** As written: `Z`, `-0400`, `EDT`. */
  zone: string | null;
}

/** What a date's text means under each order. The two differ only for the like of 01/02/2027. */
export interface DateReadings extends Record<DateOrder, Day> {
  /** The order that this spelling proves its file to use. */
  proves?: DateOrder;
  /** No locale writes month.day.year, so from a till such a date is day first. A person may. */
  hasDots?: boolean;
  clock: Clock | null;
}

const MAX_LENGTH = 80;
const SERIAL_OF_1970 = 25_569;
const CLOCK =
  /^(\d{1,2})(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?|(?= ?[ap]))(?: ?([ap])\.? ?m\b\.?)?(?: ?(?:Uhr|hrs?|h)\b)? ?((?:GMT|UTC)?[+-]\d\d?:?(?:\d\d)?|Z|[A-Z]{3,4}|\w+\/[\w/]+)?(?: \(.*\)| [A-Z]{3,4})?$/i;
// Where the time starts in a cell that holds both.
const CLOCK_START =
  /(?:(?<=\d)T|,? (?:at |um |à |kl\.? |- )?)(?=\d{1,2}(?:[:h]\d\d|\.\d\d(?:\.\d\d)?$| ?[ap]m))/i;

/** A spreadsheet's count of days as ISO text: a date, a time, or both. */
export function serialAsText(serial: number): string | null {
  if (!(serial >= 0 && serial < 100_000)) return null;
  const seconds = Math.round((serial - SERIAL_OF_1970) * SECONDS_PER_DAY);
  const text = new Date(seconds * 1000).toISOString().slice(0, 19).replace("T", " ");
  if (serial < 1) return text.slice(11);
  return Number.isInteger(serial) ? text.slice(0, 10) : text;
}

function plain(cell: string): string {
  if (cell.length > MAX_LENGTH) return "";
  return cell.normalize("NFKC").replace(/\s+/g, " ").replace(/^ ?'/, "").trim();
}

function parseClock(text: string): Clock | null {
  const [, hour, minute = 0, second = 0, half, zone = null] = CLOCK.exec(text) ?? [];
  if (hour === undefined || Number(minute) > 59 || Number(second) > 59) return null;
  let hours = Number(hour);
  if (hours > (half ? 12 : 23)) return null;
  if (half) hours = (hours % 12) + (half.toLowerCase() === "p" ? 12 : 0);
  return { seconds: hours * 3600 + Number(minute) * 60 + Number(second), zone };
}

/** A time of day, also from a cell that holds a date too, or a spreadsheet's share of a day. */
export function parseTime(cell: string): Clock | null {
  const text = plain(cell);
  const isShare = /^0[.,](\d|\d{3,})$/.test(text);
  const clock = isShare ? serialAsText(Number(text.replace(",", "."))) : text;
  // Spreadsheets put a bare time on their first day.
  const bare = clock?.replace(/^(1899-12-3[01]|1900-01-0[01]|1970-01-01)[ T]/, "");
  return parseClock(bare ?? "") ?? parseDate(text)?.clock ?? null;
}

/** A date in figures, with a month's name, or as a serial number, with or without a time. */
export function parseDate(cell: string): DateReadings | null {
  const text = fromNumber(plain(cell));
  const split = CLOCK_START.exec(text);
  const clock = split && parseClock(text.slice(split.index + split[0].length));
  const parts = split && !clock ? null : dateParts(text.slice(0, split?.index));
  if (!parts) return null;

  const [year, first, second] = parts.numbers;
  const dayFirst = toDay(year, second, first);
  const monthFirst = parts.isFixed ? null : toDay(year, first, second);
  const either = dayFirst ?? monthFirst;
  if (!either) return null;
  const readings: DateReadings = {
    "day-first": either,
    "month-first": monthFirst ?? either,
    clock,
  };
  if (parts.isFixed) return readings;
  if (!dayFirst || !monthFirst) readings.proves = dayFirst ? "day-first" : "month-first";
  readings.hasDots = parts.hasDots;
  return readings;
}

/** Serial numbers, Unix times and 20270131, as ISO text. */
function fromNumber(text: string): string {
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text))
    return serialAsText(Number(text.replace(",", "."))) ?? "";
  if (/^[12]\d{9}(\d{3})?$/.test(text)) return new Date(Number(text.padEnd(13, "0"))).toISOString();
  return text.replace(/^(20\d\d)(\d\d)(\d\d)(?=$|[ T])/, "$1-$2-$3");
}

interface DateParts {
  /** The year, then the day and the month; where `isFixed` is false, those may be swapped. */
  numbers: [number, number, number];
  isFixed: boolean;
  hasDots?: boolean;
}

function dateParts(text: string): DateParts | null {
  const figures = text.match(/\d+/g) ?? [];
  const [a = 0, b = 0, c = 0] = figures.map(Number);
  const isYearFirst = figures[0]?.length === 4;
  if (figures.length < 2 || figures.length > 3 || /:/.test(text)) return null;
  if (!isYearFirst && !/^(\d\d){1,2}$/.test(figures.at(-1) ?? "")) return null;

  const words = (text.match(/\p{L}+/gu) ?? []).filter((word) => {
    return !/^(st|nd|rd|th|er|de|den|of|r|г|[年月日년월일火水木金土])$/i.test(word);
  });
  if (figures.length === 3) {
    if (!words.every(isWeekdayName)) return null;
    if (isYearFirst) return { numbers: [a, c, b], isFixed: true };
    return { numbers: [c, a, b], isFixed: false, hasDots: /\d\. ?\d/.test(text) };
  }
  // The last, since "mar." is a Tuesday too.
  const month = monthNamed(words.at(-1) ?? "");
  if (!month || !words.slice(0, -1).every(isWeekdayName)) return null;
  return { numbers: isYearFirst ? [a, b, month] : [b, a, month], isFixed: true };
}

function toDay(year: number, month: number, date: number): Day | null {
  const pad = (part: number): string => String(part).padStart(2, "0");
  const day = `${year < 100 ? 2000 + year : year}-${pad(month)}-${pad(date)}`;
  return isDay(day) && day > "1990" && day < "2100" ? day : null;
}
