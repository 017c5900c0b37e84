import { HINTS_A_DAY, type NewClosure, type NewHint } from "@daybake/core/calendar";
import { eachDay } from "@daybake/core/days";
import { Refusal } from "@daybake/core/refusal";
import { violates } from "../../platform/database/connection.ts";
import { takeTurn } from "../../platform/database/lock.ts";
import { notFound } from "../../platform/http/errors.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { storeChanged } from "../changes/refresh.ts";

export interface Author {
  storeId: string;
  createdBy: string;
}

/** Closes every day of the range, or none. */
export function addClosure(
  outer: Services,
  author: Author,
  { lastDate, ...closure }: NewClosure,
): Promise<void> {
  return atomically(outer, async (services) => {
    const dates = eachDay({ from: closure.date, to: lastDate ?? closure.date });
    await services.db
      .insertInto("closures")
      .values(dates.map((date) => ({ ...closure, ...author, date })))
      .execute()
      .catch((error: unknown) => {
        if (!violates(error, "one_closure_a_day")) throw error;
        throw new Refusal(
          "conflict",
          "A day can have one closure. Remove the earlier one first.",
          "date",
        );
      });
    await storeChanged(services, author.storeId, closure.date);
  });
}

export function addHint(outer: Services, author: Author, hint: NewHint): Promise<void> {
  return atomically(outer, async (services) => {
    const { db } = services;
    const { storeId } = author;
    await takeTurn(db, `hints ${storeId}`);
    const taken = await db
      .selectFrom("demandHints")
      .select("slot")
      .where((eb) => eb.and({ storeId, date: hint.date }))
      .execute();
    const slots = Array.from({ length: HINTS_A_DAY }, (_, index) => index + 1);
    const slot = slots.find((free) => taken.every((row) => row.slot !== free));
    if (!slot) throw new Refusal("conflict", `A day can have up to ${HINTS_A_DAY} hints.`, "date");
    await db
      .insertInto("demandHints")
      .values({ ...hint, ...author, slot })
      .execute();
    await storeChanged(services, storeId);
  });
}

export function removeEntry(
  outer: Services,
  table: "closures" | "demandHints" | "dayNotes",
  storeId: string,
  id: string,
): Promise<void> {
  return atomically(outer, async (services) => {
    const { date } = await services.db
      .deleteFrom(table)
      .where("storeId", "=", storeId)
      .where("id", "=", id)
      .returning("date")
      .executeTakeFirstOrThrow(notFound("Entry"));
    if (table !== "dayNotes") await storeChanged(services, storeId, date);
  });
}
