// Figures and dates in the device's locale. Times stay `HH:MM`, as the server sends them.
import { type Day, type DayRange, type Weekday, WEEKDAYS } from "@daybake/core/days";
import { type Money, toMajorUnits } from "@daybake/core/money";
import { type Hours, type Time, timeFromMinutes } from "@daybake/core/times";

/** Stands for a figure that is not known, which is not the same as zero. */
const UNKNOWN = "—";

type Maybe<Value> = Value | null | undefined;

// Building a formatter costs far more than using one, and a list uses one for every row.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dayFormats = new Map<string, Intl.DateTimeFormat>();

function inLocale(value: Maybe<number>, options: Intl.NumberFormatOptions): string {
  if (value == null) return UNKNOWN;
  const key = JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(undefined, options);
  numberFormats.set(key, format);
  return format.format(value);
}

function places(count: number): Intl.NumberFormatOptions {
  return { minimumFractionDigits: count, maximumFractionDigits: count };
}

export function formatNumber(value: Maybe<number>, mostDecimals = 0): string {
  return inLocale(value, { maximumFractionDigits: mostDecimals });
}

/** 7 gives "7.0%". */
export function formatPercent(percent: Maybe<number>, decimals = 1): string {
  return inLocale(percent == null ? null : percent / 100, {
    style: "percent",
    ...places(decimals),
  });
}

/** From minor units. `whole` leaves out the cents. */
export function formatMoney(money: Maybe<Money>, currency: string, { whole = false } = {}): string {
  const amount = money == null ? null : toMajorUnits(money, currency);
  return inLocale(amount, {
    style: "currency",
    currency,
    currencyDisplay: "narrowSymbol",
    ...(whole && places(0)),
  });
}

/** A number as one would type it: the locale's decimal separator, and no grouping. */
export function typedNumber(value: Maybe<number>, leastDecimals = 0): string {
  if (value == null || Number.isNaN(value)) return "";
  return inLocale(value, {
    useGrouping: false,
    numberingSystem: "latn",
    minimumFractionDigits: leastDecimals,
    maximumFractionDigits: 6,
  });
}

/**
 * Reads a typed number: `null` for nothing, `NaN` for nonsense. Keypads differ, so both a point and
 * a comma are decimal separators, except where the foreign one could be grouping thousands.
 */
export function parseNumber(text: string, separator = typedNumber(0.5).charAt(1)): number | null {
  const typed = text.trim();
  if (typed === "") return null;
  const [, mark, fraction] = /^-?\d*(?:([.,])(\d*))?$/.exec(typed) ?? [null, null, null];
  if (mark === null || (mark !== separator && fraction?.length === 3)) return Number.NaN;
  return Number(typed.replace(",", "."));
}

/** As `parseNumber`, for a field without decimals: 1,300 and 1.300 can only be thousands. */
export function parseWhole(text: string): number | null {
  return parseNumber(
    /^\s*[1-9]\d{0,2}([.,]\d{3})+\s*$/.test(text) ? text.replace(/[.,]/g, "") : text,
  );
}

/** That day and time on the device's own clock, for `Intl` and pickers: no zone is involved. */
export function localDate(day: Day, time: Time = "12:00"): Date {
  return new Date(`${day}T${time}:00`);
}

export function localDay(date: Date): Day {
  const utc = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utc).toISOString().slice(0, 10);
}

const DAY_STYLES = {
  /** 6 Jan */
  short: { day: "numeric", month: "short" },
  /** 6 Jan 2027 */
  dated: { day: "numeric", month: "short", year: "numeric" },
  /** Wed 6 Jan */
  medium: { weekday: "short", day: "numeric", month: "short" },
  /** Wednesday 6 January */
  long: { weekday: "long", day: "numeric", month: "long" },
  /** Wed 6 Jan 2027 */
  full: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  /** January 2027 */
  month: { month: "long", year: "numeric" },
  /** Wednesday */
  weekday: { weekday: "long" },
  /** Wed */
  shortWeekday: { weekday: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDay(day: Day, style: keyof typeof DAY_STYLES = "medium"): string {
  const format = dayFormats.get(style) ?? new Intl.DateTimeFormat(undefined, DAY_STYLES[style]);
  dayFormats.set(style, format);
  return format.format(localDate(day));
}

export function formatDayRange({ from, to }: DayRange, { withYear = false } = {}): string {
  return `${formatDay(from, "short")} – ${formatDay(to, withYear ? "dated" : "short")}`;
}

export function formatWeekday(weekday: Weekday, length: "long" | "short" = "long"): string {
  // January 2001 had a Sunday on the 14th.
  return formatDay(`2001-01-${14 + weekday}`, length === "long" ? "weekday" : "shortWeekday");
}

export function formatWeekdays(weekdays: readonly Weekday[]): string {
  const chosen = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (chosen.length === WEEKDAYS.length) return "Every day";
  return chosen.map((weekday) => formatWeekday(weekday, "short")).join(", ");
}

export function formatHours({ opensAt, closesAt }: Hours): string {
  return `${opensAt}–${closesAt}`;
}

/** What the device's own clock showed at that instant. */
export function formatClock(instant: number | Date): Time {
  const date = new Date(instant);
  return timeFromMinutes(date.getHours() * 60 + date.getMinutes());
}

/** The parts that there are, on one line. */
export function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "1 item", "12 items". */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}
