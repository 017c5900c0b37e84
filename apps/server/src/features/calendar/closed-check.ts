import { CLOSED_CHECK_DAYS, type ClosedAnswer } from "@daybake/core/calendar";
import type { Day } from "@daybake/core/days";
import { lastDays } from "@daybake/core/figures";
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import { notFound } from "../../platform/http/errors.ts";
import type { Services } from "../../platform/services.ts";
import { storeChanged } from "../changes/refresh.ts";
import { holdingSheets } from "../sheets/sheet-job.ts";
import { addClosure } from "./entries.ts";

/** The recent days that were flagged, answered or not, newest first. */
export function closedChecks({ db, clock }: Services, store: Store) {
  const { from, to } = lastDays(todayAt(store, clock), CLOSED_CHECK_DAYS);
  return db
    .selectFrom("dayStats")
    .select(["date", "salesTotal", "usualSales", "closedCheck"])
    .where("storeId", "=", store.id)
    .where((eb) => eb.between("date", from, to))
    .where("closedCheck", "<>", "none")
    .orderBy("date", "desc")
    .execute();
}

/** A later answer replaces an earlier one, and its closure. */
export function answerClosedCheck(
  outer: Services,
  store: Store,
  { date, createdBy, answer, ...hours }: ClosedAnswer & { date: Day; createdBy: string },
): Promise<void> {
  return holdingSheets(outer, store, async (services) => {
    const { db } = services;
    const onDay = { storeId: store.id, date };
    if (!(await closedChecks(services, store)).some((day) => day.date === date))
      throw notFound("Question")();
    await db
      .updateTable("dayStats")
      .set({ closedCheck: answer })
      .where((eb) => eb.and(onDay))
      .execute();
    await db
      .deleteFrom("closures")
      .where((eb) => eb.and(onDay))
      .execute();
    if (answer === "open") return storeChanged(services, store.id, date);
    const kind = answer === "closed" ? "full" : "partial";
    await addClosure(
      services,
      { storeId: store.id, createdBy },
      { ...hours, date, kind, reason: "" },
    );
  });
}
