import type { Day } from "@daybake/core/days";
import { localMoment } from "@daybake/core/zones";

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A negative length goes back. */
export function after(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function todayAt(store: { timezone: string }, clock: Clock): Day {
  return localMoment(clock.now(), store.timezone).day;
}
