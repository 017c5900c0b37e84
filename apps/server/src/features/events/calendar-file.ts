import { hash } from "node:crypto";
import { runInNewContext } from "node:vm";
import { addDays, type Day, type DayRange } from "@daybake/core/days";
import { type EventValues, MAX_EVENT_TITLE, MAX_EVENTS } from "@daybake/core/events";
import { Refusal } from "@daybake/core/refusal";
import { instantOf, isZone, localMoment } from "@daybake/core/zones";
import ICAL from "ical.js";

/** Past events teach the planner their effect. Older or later ones than this tell it nothing. */
const DAYS_BACK = 3 * 365;
const DAYS_AHEAD = 2 * 365;

// ical.js searches forever for the next day of a rule that has none, such as every 31 February.
const TIME_LIMIT_MS = 3000;

/** A night out that ends before this hour does not make the next day an event too. */
const MORNING = "05:00";

type FileEvent = Pick<EventValues, "title" | "date" | "lastDate" | "yearly">;

interface CalendarFile {
  range: DayRange;
  events: (FileEvent & { uid: string | undefined })[];
  /** Of all that it names, cancelled events too. */
  uids: string[];
}

type Span = Pick<ICAL.Event, "startDate" | "endDate">;
/** What the store's clock shows at one of an event's times. */
type WallClock = (time: ICAL.Time) => { day: Day; time: string };

interface Setting {
  zone: string;
  range: DayRange;
}

/** The events of an iCalendar file around `today`, on the store's own days. */
export function readCalendarFile(text: string, zone: string, today: Day): CalendarFile {
  const range = { from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD) };
  const read = (): CalendarFile => eventsOf(text, { zone, range });
  let file: CalendarFile;
  try {
    file = runInNewContext("read()", { read }, { timeout: TIME_LIMIT_MS });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const timedOut = (error as NodeJS.ErrnoException).code === "ERR_SCRIPT_EXECUTION_TIMEOUT";
    throw timedOut
      ? new Refusal("too_large", "This calendar's repeating events take too long to work out.")
      : new Refusal(
          "invalid",
          "This is not a readable calendar file. Choose one that ends in .ics.",
        );
  }
  if (file.events.length > 0) return file;
  throw new Refusal("invalid", `This calendar has no event from ${range.from} to ${range.to}.`);
}

function eventsOf(text: string, setting: Setting): CalendarFile {
  const tidy = text
    .trim()
    // Editors leave spaces at the ends of lines. They mean something only where a line is folded.
    .replace(/[ \t]+(?=\r?\n(?![ \t]))/g, "")
    .replace(/^(DTSTART|DTEND|EXDATE|RDATE|RECURRENCE-ID):(?=\d{8}(,|$))/gm, "$1;VALUE=DATE:");
  const parsed = ICAL.parse(tidy);
  const calendars: unknown[][] = typeof parsed[0] === "string" ? [parsed] : parsed;
  const parts = calendars.flatMap((calendar) => {
    return new ICAL.Component(calendar).getAllSubcomponents("vevent");
  });
  const isException = (part: ICAL.Component): boolean => part.hasProperty("recurrence-id");
  const exceptions = Map.groupBy(parts.filter(isException), uidOf);

  const events: CalendarFile["events"] = [];
  for (const part of parts) {
    // A moved day is an event of its own, and its series leaves the day that it was moved from.
    const moved = isException(part) ? [] : (exceptions.get(uidOf(part)) ?? []);
    for (const event of occurrences(new ICAL.Event(part, { exceptions: moved }), setting)) {
      if (events.push({ ...event, uid: uidOf(part) }) > MAX_EVENTS) {
        throw new Refusal("too_large", `This calendar has more than ${MAX_EVENTS} events.`);
      }
    }
  }
  return { range: setting.range, events, uids: parts.flatMap((part) => uidOf(part) ?? []) };
}

function uidOf(part: ICAL.Component): string | undefined {
  const uid = part.getFirstPropertyValue("uid");
  return uid ? hash("sha1", String(uid), "base64url") : undefined;
}

function* occurrences(event: ICAL.Event, { zone, range }: Setting): Generator<FileEvent> {
  if (isCancelled(event)) return;
  const title = event.summary?.trim().slice(0, MAX_EVENT_TITLE).toWellFormed() || "Event";
  const clock = wallClockFor(event, zone);
  if (isPlainlyYearly(event)) {
    yield { title, yearly: true, ...daysOf(event, clock) };
    return;
  }
  for (const span of event.isRecurring() ? repeatsOf(event, clock) : [event]) {
    const days = daysOf(span, clock);
    if (days.date > range.to) return;
    if (days.lastDate >= range.from) yield { title, yearly: false, ...days };
  }
}

function isCancelled({ component }: ICAL.Event): boolean {
  return component.getFirstPropertyValue("status") === "CANCELLED";
}

function* repeatsOf(event: ICAL.Event, clock: WallClock): Generator<Span> {
  const { component, exceptions } = event;
  // Left out here, by day: ical.js loses its place after an excepted date that is not in the series.
  const excepted: ICAL.Time[] = component
    .getAllProperties("exdate")
    .flatMap((line) => line.getValues());
  component.removeAllProperties("exdate");
  const moved = Object.values<ICAL.Event>(exceptions).map(({ recurrenceId }) => recurrenceId);
  const skipped = new Set([...excepted, ...moved].map((time) => clock(time).day));
  // It also forgets the first date of a series that is only a list of dates.
  if (!component.hasProperty("rrule")) component.addPropertyWithValue("rdate", event.startDate);

  const starts = event.iterator();
  for (let start = starts.next(); start; start = starts.next()) {
    const { day } = clock(start);
    if (skipped.has(day)) continue;
    skipped.add(day);
    const repeat = event.getOccurrenceDetails(start);
    if (!isCancelled(repeat.item)) yield repeat;
  }
}

/** The same date every year, without end or exception. */
function isPlainlyYearly({ component, exceptions }: ICAL.Event): boolean {
  const hasExceptions =
    component.hasProperty("exdate") ||
    component.hasProperty("rdate") ||
    Object.keys(exceptions).length > 0;
  return !hasExceptions && String(component.getFirstPropertyValue("rrule")) === "FREQ=YEARLY";
}

function daysOf({ startDate, endDate }: Span, clock: WallClock): { date: Day; lastDate: Day } {
  const { day: date } = clock(startDate);
  // The end is exclusive: an all-day event ends at 00:00 on the day after its last.
  const { day, time } = clock(endDate);
  const last = time < MORNING ? addDays(day, -1) : day;
  return { date, lastDate: last > date ? last : date };
}

/** ical.js knows only the zones that a file spells out, and takes a time in any other as local. */
function wallClockFor({ component, startDate }: ICAL.Event, zone: string): WallClock {
  const named = component.getFirstProperty("dtstart")?.getFirstParameter("tzid");
  const own = named && isZone(named) ? named : undefined;
  return (time) => {
    const text = time.toString();
    const written = { day: text.slice(0, 10), time: text.slice(11, 16) };
    if (time.isDate || startDate.isDate) return written;
    if (time.zone !== ICAL.Timezone.localTimezone) return localMoment(time.toJSDate(), zone);
    return own ? localMoment(instantOf(written, own), zone) : written;
  };
}
