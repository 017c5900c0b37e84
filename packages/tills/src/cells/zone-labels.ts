import { addDays, type Day, dayNumber } from "@daybake/core/days";
import { minutesOf, timeFromMinutes, SECONDS_PER_DAY } from "@daybake/core/times";
import { instantOf, isZone, localMoment } from "@daybake/core/zones";
import railsZones from "rails-timezone";
import type { SaleLine } from "../sale-line.ts";
import { memo } from "./memo.ts";
import { parseDate } from "./moments.ts";
import { nameList, wordKey } from "./names.ts";

// Hours from UTC, for the abbreviations that tills print. IST has three meanings and is left out.
const ABBREVIATIONS = new Map(
  nameList(`Z 0, UTC 0, GMT 0, WET 0, WEST 1, BST 1, CET 1, CEST 2, EET 2, EEST 3, EST -5, EDT -4,
    CST -6, CDT -5, MST -7, MDT -6, PST -8, PDT -7, HST -10, AKST -9, AKDT -8, ADT -3, NST -3.5,
    NDT -2.5, JST 9, KST 9, NZST 12, NZDT 13, AWST 8, ACST 9.5, ACDT 10.5, AEST 10, AEDT 11`)
    .map((entry) => entry.split(" "))
    .map(([name, hours]) => [name, Number(hours)]),
);

/** Minutes from UTC or an IANA name, for an offset, an abbreviation or a label such as Square's. */
export const zoneLabelled = memo((cell): number | string | null => {
  const label = cell.trim();
  const offset = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/i.exec(label);
  if (offset) return Number(`${offset[1]}1`) * (Number(offset[2]) * 60 + Number(offset[3] ?? 0));
  const hours = ABBREVIATIONS.get(label.toUpperCase());
  if (hours !== undefined) return hours * 60;
  if (label.includes("/") && isZone(label)) return label;
  const name = railsZones.list().find((known) => wordKey(known) === wordKey(label));
  return name === undefined ? null : railsZones.from(name);
});

export interface Moment {
  date: Day;
  seconds: number;
}

const ISO_MOMENT = /^\d{4}-\d\d-\d\d([T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?)?$/;

/** Clocks change on the quarter hour at the finest, so one look-up serves a quarter's sales. */
const QUARTER = 900;

/** Moves moments from the zones that a file names to `zone`. */
export function zoneMover(zone: string): (moment: Moment, from: number | string) => Moment {
  const shiftAt = memo((key) => {
    const [day = "", quarter, from = ""] = key.split(" ");
    const minutes = (Number(quarter) * QUARTER) / 60;
    const wall = dayNumber(day) * SECONDS_PER_DAY + minutes * 60;
    const instant = Number.isNaN(Number(from))
      ? instantOf({ day, time: timeFromMinutes(minutes) }, from)
      : new Date((wall - Number(from) * 60) * 1000);
    const local = localMoment(instant, zone);
    return dayNumber(local.day) * SECONDS_PER_DAY + minutesOf(local.time) * 60 - wall;
  });
  return (moment, from) => {
    if (from === zone) return moment;
    const { date, seconds } = moment;
    const moved = seconds + shiftAt(`${date} ${Math.floor(seconds / QUARTER)} ${from}`);
    const days = Math.floor(moved / SECONDS_PER_DAY);
    return { date: days ? addDays(date, days) : date, seconds: moved - days * SECONDS_PER_DAY };
  };
}

/** Reads ISO 8601: a date alone, a time on `zone`'s clock, or one with an offset, which is moved. */
export function isoMomentReader(
  zone: string,
): (text: string) => Pick<SaleLine, "date" | "seconds"> | null {
  const move = zoneMover(zone);
  return (text) => {
    const readings = ISO_MOMENT.test(text) ? parseDate(text) : null;
    if (!readings) return null;
    const { clock, "day-first": date } = readings;
    if (!clock) return { date, seconds: null };
    return move({ date, seconds: clock.seconds }, zoneLabelled(clock.zone ?? "") ?? zone);
  };
}
