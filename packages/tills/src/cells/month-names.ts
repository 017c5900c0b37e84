import { wordKey } from "./names.ts";

const LANGUAGES = "en fr de es it pt nl da sv nb fi pl cs ro tr id ru el".split(" ");

let months: Map<string, number> | undefined;
let weekdays: Set<string> | undefined;

/** 1 to 12 for a month's name or its abbreviation, in any of the languages. */
export function monthNamed(word: string): number | undefined {
  if (!months) {
    months = new Map([
      ["sep", 9],
      ["mrz", 3],
    ]);
    for (const [name, month] of calendarNames("month", 12)) {
      if (!months.has(name)) months.set(name, month + 1);
    }
  }
  return months.get(wordKey(word));
}

export function isWeekdayName(word: string): boolean {
  weekdays ??= new Set([...calendarNames("weekday", 7)].map(([name]) => name));
  return weekdays.has(wordKey(word)) || /^(tues|weds|thur|thurs)$/i.test(word);
}

function* calendarNames(part: "month" | "weekday", count: number): Generator<[string, number]> {
  for (const language of LANGUAGES) {
    for (const length of ["long", "short"]) {
      // With a day beside it, a month takes the form that it has in a date.
      const format = new Intl.DateTimeFormat(language, { [part]: length, day: "numeric" });
      for (let index = 0; index < count; index++) {
        const date = part === "month" ? new Date(2024, index, 15) : new Date(2024, 0, 1 + index);
        const name = format.formatToParts(date).find(({ type }) => type === part)?.value ?? "";
        if (/\p{L}/u.test(name)) yield [wordKey(name), index];
      }
    }
  }
}
