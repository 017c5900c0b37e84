import type { Day } from "@daybake/core/days";
import { Refusal } from "@daybake/core/refusal";
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { storeChanged } from "../changes/refresh.ts";
import { holdingSheets } from "./sheet-job.ts";

export interface LineAddress {
  date: Day;
  productId: string;
}

/** A product's line for walk-in customers, if that day's sheet has one. */
export function findLine({ db }: Services, store: Store, { date, productId }: LineAddress) {
  return db
    .selectFrom("sheets")
    .innerJoin("sheetItems", "sheetItems.sheetId", "sheets.id")
    .selectAll("sheetItems")
    .select("sheets.status")
    .where((eb) => eb.and({ storeId: store.id, date, productId, kind: "walk_in" }))
    .executeTakeFirst();
}

export function notOnSheet(): Refusal {
  return new Refusal("not_found", "That item is not on this day's sheet.");
}

/** Sets a line's quantity, or with `null` gives it back to the planner, whose own stays on record. */
export function changeQuantity(
  outer: Services,
  store: Store,
  address: LineAddress,
  wanted: number | null,
): Promise<void> {
  return holdingSheets(outer, store, async (services) => {
    const { db, clock } = services;
    if (address.date < todayAt(store, clock)) {
      throw new Refusal("conflict", "That day is over, so its sheet can no longer be changed.");
    }
    const line = await findLine(services, store, address);
    if (!line) throw notOnSheet();

    const quantity = wanted ?? line.plannedQuantity;
    const isReady = line.status === "ready";
    const changedAt = isReady && quantity !== line.quantity ? clock.now() : line.changedAt;
    await db
      .updateTable("sheetItems")
      .set({ quantity, edited: wanted !== null, changedAt })
      .where("id", "=", line.id)
      .execute();
    if (isReady) await storeChanged(services, store.id, address.date);
  });
}
