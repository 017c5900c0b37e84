import { addDays, type Day, daysBetween, eachDay } from "@daybake/core/days";
import { localMoment } from "@daybake/core/zones";
import { todayAt } from "../../platform/clock.ts";
import type { Services } from "../../platform/services.ts";
import { openDays } from "../stores/open-days.ts";

/** One is not enough: a day's sales often arrive the morning after. */
const MISSED_OPEN_DAYS = 2;

/** A store that has gone this long on closing counts alone has left its till. */
const SETTLED_AFTER_DAYS = 14;

/** How far back open days are looked for, which outlasts a long summer closure. */
const LOOK_BACK_DAYS = 90;

export interface StoppedSales {
  storeId: string;
  lastSales: Day;
}

function readStores({ db }: Services, storeId: string | undefined) {
  const count = (order: "asc" | "desc") =>
    db
      .selectFrom("kitchenDays")
      .select("date")
      .whereRef("storeId", "=", db.dynamic.ref("stores.id"))
      .where("kept", "is not", null)
      .orderBy("date", order)
      .limit(1);
  return db
    .selectFrom("stores")
    .select(["id", "timezone", "createdAt"])
    .select([count("asc").as("firstCount"), count("desc").as("lastCount")])
    .select((eb) =>
      eb
        .selectFrom("dailySales")
        .select((sales) => sales.fn.max<Day | null>("date").as("date"))
        .whereRef("storeId", "=", "stores.id")
        .as("lastSales"),
    )
    .$if(storeId !== undefined, (query) => query.where("id", "=", storeId ?? null))
    .execute();
}

function plansFromCounts(lastSales: Day, firstCount: Day | null, lastCount: Day | null): boolean {
  if (firstCount === null || lastCount === null) return false;
  // Sales that all come before the counting began were its history, not a link to a till.
  return firstCount >= lastSales || daysBetween(lastSales, lastCount) >= SETTLED_AFTER_DAYS;
}

/** Stores whose till has fallen silent: all of them, or the one named. */
export async function stoppedSales(services: Services, storeId?: string): Promise<StoppedSales[]> {
  const quiet = (await readStores(services, storeId)).flatMap((store) => {
    const { lastSales, firstCount, lastCount } = store;
    if (lastSales === null || plansFromCounts(lastSales, firstCount, lastCount)) return [];
    const today = todayAt(store, services.clock);
    const joined = localMoment(store.createdAt, store.timezone).day;
    const starts = [addDays(lastSales, 1), joined, addDays(today, -LOOK_BACK_DAYS)];
    const from = starts.reduce((latest, day) => (day > latest ? day : latest));
    const silent = eachDay({ from, to: addDays(today, -1) });
    return silent.length >= MISSED_OPEN_DAYS ? { storeId: store.id, lastSales, silent } : [];
  });

  const days = quiet.flatMap((store) => store.silent.map((date) => ({ ...store, date })));
  const missed = Map.groupBy(await openDays(services, days), (day) => day.storeId);
  return quiet
    .filter((store) => (missed.get(store.storeId)?.length ?? 0) >= MISSED_OPEN_DAYS)
    .map((store) => ({ storeId: store.storeId, lastSales: store.lastSales }));
}
