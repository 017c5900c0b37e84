/** A time on the store's wall clock, as `HH:MM`. Times compare and sort as strings. */
export type Time = string;

/** A closing time that is not after the opening time falls on the next day. */
export interface Hours {
  opensAt: Time;
  closesAt: Time;
}

export const MINUTES_PER_DAY = 1440;
export const SECONDS_PER_DAY = 60 * MINUTES_PER_DAY;

export function isTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function minutesOf(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Minutes past the next midnight wrap around. */
export function timeFromMinutes(minutes: number): Time {
  const wrapped = Math.floor(minutes) % MINUTES_PER_DAY;
  const pad = (part: number): string => String(part).padStart(2, "0");
  return `${pad(Math.floor(wrapped / 60))}:${pad(wrapped % 60)}`;
}

/** Minutes from the opening date's midnight, so `closes` may pass 1440. */
export function openMinutes({ opensAt, closesAt }: Hours): { opens: number; closes: number } {
  const opens = minutesOf(opensAt);
  const closes = minutesOf(closesAt);
  return { opens, closes: closes > opens ? closes : closes + MINUTES_PER_DAY };
}
