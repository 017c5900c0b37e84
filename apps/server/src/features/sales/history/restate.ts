import { addDays, type Day } from "@daybake/core/days";
import type { Services } from "../../../platform/services.ts";
import { storeChanged } from "../../changes/refresh.ts";
import { proposeHours, saveProposedHours } from "../proposals/hours.ts";
import { type History, importDaysOf, inChunks } from "./accounts.ts";
import { stageSums, sumDay, tradingDays } from "./daily-sums.ts";
import type { Edit } from "./edit.ts";
import { nightEnds, nightsDiffer, regularHours, saveNights } from "./nights.ts";

export interface Restatement {
  /** The calendar dates whose lines changed. */
  dates: Day[];
  onProgress?: (share: number) => void;
  /** Runs in the transaction that makes it all live. */
  finish?: (services: Services) => Promise<void>;
}

/** Works out the daily sums and the proposed hours that `history` gives, and publishes the edit. */
export async function restate(
  edit: Edit,
  history: History,
  { dates, onProgress, finish }: Restatement,
): Promise<void> {
  const { db, storeId } = history;
  const { hoursConfirmedAt } = await db
    .selectFrom("stores")
    .select("hoursConfirmedAt")
    .where("id", "=", storeId)
    .executeTakeFirstOrThrow();
  const hours = hoursConfirmedAt ? await regularHours(db, storeId) : await proposeHours(history);
  const ends = nightEnds(hours);

  // New hours can move any night's sales to another day.
  const isNewNight = await nightsDiffer(db, storeId, ends);
  const everyDate = isNewNight
    ? await importDaysOf(history).select("date").distinct().execute()
    : [];
  const touched = [...dates, ...everyDate.map(({ date }) => date)];
  const eves = isNewNight || ends.some(Boolean) ? touched.map((date) => addDays(date, -1)) : [];
  const days = [...new Set([...touched, ...eves])].sort();

  const chunks = inChunks(days);
  for (const [index, chunk] of chunks.entries()) {
    const sales = await tradingDays(history, chunk, ends);
    const sums = [...sales].flatMap(([date, ofDay]) => sumDay(date, ofDay));
    await edit.step((step) => stageSums(step, { storeId, editId: edit.id, dates: chunk }, sums));
    onProgress?.((index + 1) / chunks.length);
  }

  await edit.publish(async (services) => {
    if (isNewNight) await saveNights(services.db, storeId, ends);
    if (!hoursConfirmedAt) await saveProposedHours(services.db, storeId, hours);
    await finish?.(services);
    await storeChanged(services, storeId, days[0]);
  });
}
