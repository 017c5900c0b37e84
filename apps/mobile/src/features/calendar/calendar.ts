import type { ClosedAnswer, NewClosure, NewHint } from "@daybake/core/calendar";
import type { Day } from "@daybake/core/days";
import type { OpeningHours } from "@daybake/core/opening-hours";
import type { InferResponseType } from "hono/client";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";

const store = api.stores[":storeId"];
const kept = { kept: true };

export type CalendarDay = InferResponseType<
  (typeof store.calendar)[":date"]["$get"]
>["days"][number];
export type DayDetail = InferResponseType<(typeof store.days)[":date"]["$get"]>;
export type ClosedCheck = InferResponseType<
  (typeof store)["closed-checks"]["$get"]
>["days"][number];

/** Six weeks from `date`. */
export function useWeeks(date: Day) {
  return useStoreQuery(
    ["calendar", date],
    (storeId) => json(store.calendar[":date"].$get({ param: { storeId, date } })),
    kept,
  );
}

export function useDay(date: Day) {
  return useStoreQuery(
    ["day", date],
    (storeId) => json(store.days[":date"].$get({ param: { storeId, date } })),
    kept,
  );
}

export function useClosedChecks() {
  return useStoreQuery(
    ["closed-checks"],
    (storeId) => json(store["closed-checks"].$get({ param: { storeId } })),
    kept,
  );
}

export function useAnswerClosedCheck(date: Day) {
  return useWrite(
    (answer: ClosedAnswer, storeId) =>
      json(store["closed-checks"][":date"].$put({ param: { storeId, date }, json: answer })),
    { done: "Thanks. Later sheets take it into account." },
  );
}

export function useAddNote(date: Day) {
  return useWrite(
    (note: { text: string }, storeId) =>
      json(store.days[":date"].notes.$post({ param: { storeId, date }, json: note })),
    { done: "Note added" },
  );
}

export function useAddClosure(done: string) {
  return useWrite(
    (closure: NewClosure, storeId) =>
      json(store.closures.$post({ param: { storeId }, json: closure })),
    { done },
  );
}

export function useAddHint() {
  return useWrite(
    (hint: NewHint, storeId) => json(store.hints.$post({ param: { storeId }, json: hint })),
    { done: "Hint saved" },
  );
}

export function useRemove(entries: "closures" | "hints" | "notes") {
  return useWrite(
    (id: string, storeId) => json(store[entries][":id"].$delete({ param: { storeId, id } })),
    { done: "Removed" },
  );
}

export function useHours() {
  return useStoreQuery(["hours"], (storeId) => json(store.hours.$get({ param: { storeId } })), {
    staleTime: 0,
  });
}

export function useSaveHours() {
  return useWrite(
    (hours: OpeningHours, storeId) => json(store.hours.$put({ param: { storeId }, json: hours })),
    { done: "Hours saved" },
  );
}
