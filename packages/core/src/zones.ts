// For the server only: the app shows the local dates and times that the server sends.
import { Temporal } from "temporal-polyfill";
import type { Day } from "./days.ts";
import type { Time } from "./times.ts";

export interface LocalMoment {
  day: Day;
  time: Time;
}

// Building a formatter costs far more than using one, and every request asks what today is.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    // Swedish writes dates and times the ISO way.
    formatter = new Intl.DateTimeFormat("sv-SE", {
      timeZone,
      dateStyle: "short",
      timeStyle: "short",
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

export function isZone(name: string): boolean {
  try {
    return !/^[+-]/.test(
      new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions().timeZone,
    );
  } catch {
    return false;
  }
}

/** What the wall clock in `zone` shows at `instant`. */
export function localMoment(instant: Date, zone: string): LocalMoment {
  const text = formatterFor(zone).format(instant);
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

/** A time that a clock change skips moves later; one that it repeats means the first. */
export function instantOf({ day, time }: LocalMoment, zone: string): Date {
  const zoned = Temporal.PlainDateTime.from(`${day}T${time}`).toZonedDateTime(zone);
  return new Date(zoned.epochMilliseconds);
}
