import type { Weekday } from "@daybake/core/days";
import { type Hours, MINUTES_PER_DAY, openMinutes } from "@daybake/core/times";
import type { Database } from "../../../platform/database/connection.ts";

export type WeekHours = (Hours & { weekday: Weekday })[];

/** By weekday, the second of the morning before which a sale belongs to the day before. */
export type NightEnds = number[];

const NO_NIGHTS: NightEnds = [0, 0, 0, 0, 0, 0, 0];

/** The last guests pay after closing time. */
const LATE_SALE_MINUTES = 120;

export function nightEnds(week: WeekHours): NightEnds {
  const on = (day: Weekday) => week.find(({ weekday }) => weekday === day);
  return NO_NIGHTS.map((_, weekday) => {
    const [eve, today] = [on((weekday + 6) % 7), on(weekday)];
    const closes = eve ? openMinutes(eve).closes - MINUTES_PER_DAY : -1;
    if (closes < 0) return 0;
    const halfway = today ? (closes + openMinutes(today).opens) / 2 : Infinity;
    return Math.round(Math.min(closes + LATE_SALE_MINUTES, halfway) * 60);
  });
}

export function regularHours(db: Database, storeId: string): Promise<WeekHours> {
  return db
    .selectFrom("openingHours")
    .select(["weekday", "opensAt", "closesAt"])
    .where("storeId", "=", storeId)
    .orderBy("weekday")
    .execute();
}

/** Whether the daily sums were made for other nights than these. */
export async function nightsDiffer(
  db: Database,
  storeId: string,
  ends: NightEnds,
): Promise<boolean> {
  const summed = await db
    .selectFrom("summedNights")
    .select("ends")
    .where("storeId", "=", storeId)
    .executeTakeFirst();
  return (summed?.ends ?? NO_NIGHTS).join() !== ends.join();
}

export async function saveNights(db: Database, storeId: string, ends: NightEnds): Promise<void> {
  await db.deleteFrom("summedNights").where("storeId", "=", storeId).execute();
  if (ends.some(Boolean)) await db.insertInto("summedNights").values({ storeId, ends }).execute();
}
