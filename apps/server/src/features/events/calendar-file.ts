import { runInNewContext } from "node:vm";
import { addDays, type Day, type DayRange } from "@daybake/core/days";
import { type EventValues, MAX_EVENT_TITLE, MAX_EVENTS } from "@daybake/core/events";
import { Refusal } from "@daybake/core/refusal";
import { localMoment } from "@daybake/core/zones";
import ICAL from "ical.js";

/** Past events teach the planner their effect. Older or later ones than this tell it nothing. */
const DAYS_BACK = 3 * 365;
const DAYS_AHEAD = 2 * 365;

// ical.js searches forever for the next day of a rule that has none, such as every 31 February.
const TIME_LIMIT_MS = 3000;

/** A night out that ends before this hour does not make the next day an event too. */
const MORNING = "05:00";

export type FileEvent = Pick<EventValues, "title" | "date" | "lastDate" | "yearly">;

interface Setting {
  zone: string;
  range: DayRange;
}

/** The events of an iCalendar file around `today`, on the store's own days. */
export function readCalendarFile(text: string, zone: string, today: Day): FileEvent[] {
  const range = { from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD) };
  const read = (): FileEvent[] => eventsOf(text, { zone, range });
  let events: FileEvent[];
  try {
    events = runInNewContext("read()", { read }, { timeout: TIME_LIMIT_MS });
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
  if (events.length > 0) return events;
  throw new Refusal("invalid", `This calendar has no event from ${range.from} to ${range.to}.`);
}

function eventsOf(text: string, setting: Setting): FileEvent[] {
  // Editors leave spaces at the ends of lines. They mean something only where a line is folded.
  const parsed = ICAL.parse(text.trim().replace(/[ \t]+(?=\r?\n(?![ \t]))/g, ""));
  const calendars: unknown[][] = typeof parsed[0] === "string" ? [parsed] : parsed;
  const parts = calendars.flatMap((calendar) => {
    return new ICAL.Component(calendar).getAllSubcomponents("vevent");
  });
  const isException = (part: ICAL.Component): boolean => part.hasProperty("recurrence-id");
  const uidOf = (part: ICAL.Component): unknown => part.getFirstPropertyValue("uid");
  const exceptions = Map.groupBy(parts.filter(isException), uidOf);

  const events: FileEvent[] = [];
  for (const part of parts) {
    // A moved day is an event of its own, and its series leaves the day that it was moved from.
    const moved = isException(part) ? [] : (exceptions.get(uidOf(part)) ?? []);
    for (const event of occurrences(new ICAL.Event(part, { exceptions: moved }), setting)) {
      if (events.push(event) > MAX_EVENTS) {
        throw new Refusal("too_large", `This calendar has more than ${MAX_EVENTS} events.`);
      }
    }
  }
  return events;
}

function* occurrences(event: ICAL.Event, { zone, range }: Setting): Generator<FileEvent> {
  if (event.component.getFirstPropertyValue("status") === "CANCELLED") return;
  const title = event.summary?.trim().slice(0, MAX_EVENT_TITLE).toWellFormed() || "Event";
  if (isPlainlyYearly(event)) {
    yield { title, yearly: true, ...daysOf(event.startDate, event.endDate, zone) };
    return;
  }
  for (const { startDate, endDate } of event.isRecurring() ? repeatsOf(event) : [event]) {
    const days = daysOf(startDate, endDate, zone);
    if (days.date > range.to) return;
    if (days.lastDate >= range.from) yield { title, yearly: false, ...days };
  }
}

function* repeatsOf(event: ICAL.Event): Generator<Pick<ICAL.Event, "startDate" | "endDate">> {
  const starts = event.iterator();
  for (let start = starts.next(); start; start = starts.next()) {
    const repeat = event.getOccurrenceDetails(start);
    if (repeat.item === event) yield repeat;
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

function daysOf(start: ICAL.Time, end: ICAL.Time, zone: string): { date: Day; lastDate: Day } {
  const { day: date } = onWallClock(start, zone);
  // The end is exclusive: an all-day event ends at 00:00 on the day after its last.
  const { day, time } = onWallClock(end, zone);
  const last = time < MORNING ? addDays(day, -1) : day;
  return { date, lastDate: last > date ? last : date };
}

function onWallClock(time: ICAL.Time, zone: string): { day: Day; time: string } {
  const isFloating = time.isDate || time.zone === ICAL.Timezone.localTimezone;
  if (!isFloating) return localMoment(time.toJSDate(), zone);
  const written = time.toString();
  return { day: written.slice(0, 10), time: written.slice(11, 16) };
}
