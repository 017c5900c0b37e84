import type { Href } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Ban from "lucide-react-native/icons/ban";
import Clock from "lucide-react-native/icons/clock";
import Flag from "lucide-react-native/icons/flag";
import Star from "lucide-react-native/icons/star";
import { formatHours } from "@/ui/format";
import type { Glyph } from "@/ui/icon";
import type { CalendarDay } from "./calendar";

export const MARKERS = {
  Event: Flag,
  Holiday: Star,
  Closed: Ban,
  Partial: Clock,
  Hint: ArrowUpDown,
} satisfies Record<string, Glyph>;

export interface Happening {
  marker: keyof typeof MARKERS;
  title: string;
  detail: string;
  /** Set for what a user can take back. */
  entry?: { list: "closures" | "hints"; id: string };
  href?: Href;
}

const HINT_SIZES = { small: "A little", medium: "Noticeably", large: "Much" };

export function happeningsOn({ holiday, events, closure, hints, hours }: CalendarDay): Happening[] {
  const all: Happening[] = [];
  if (closure) {
    const partly = closure.kind === "partial" && hours;
    all.push({
      marker: partly ? "Partial" : "Closed",
      title: partly ? `Open only ${formatHours(hours)}` : "Closed all day",
      detail: closure.reason,
      entry: { list: "closures", id: closure.id },
    });
  }
  if (holiday) all.push({ marker: "Holiday", title: holiday, detail: "Already in the sheet" });
  for (const { id, title, kind, effect } of events) {
    all.push({
      marker: kind === "event" ? "Event" : "Holiday",
      title,
      detail:
        kind === "school_holiday"
          ? "School holiday, already in the sheet"
          : `Already in the sheet as ${effect}`,
      href: `/events/${id}`,
    });
  }
  for (const { id, size, direction, note } of hints) {
    all.push({
      marker: "Hint",
      title: `${HINT_SIZES[size]} ${direction}`,
      detail: note,
      entry: { list: "hints", id },
    });
  }
  return all;
}

export function describeHours({ open, hours }: CalendarDay): string {
  if (!open) return "Closed";
  return hours ? `Open ${formatHours(hours)}` : "Open";
}

/** Leaves out what merely goes on from the day before, such as a school holiday's second day. */
export function startingOn(day: CalendarDay, dayBefore?: CalendarDay): Happening[] {
  const goingOn = new Set(dayBefore?.events.map(({ id }) => id));
  return happeningsOn({ ...day, events: day.events.filter(({ id }) => !goingOn.has(id)) });
}
