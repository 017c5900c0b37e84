import type { StaffDetails } from "@daybake/core/staff";
import type { InferResponseType } from "hono/client";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";

const staff = api.stores[":storeId"].staff;

export type Person = InferResponseType<typeof staff.$get>["staff"][number];

export const ROLE_NAMES = { owner: "Owner", manager: "Manager", crew: "Crew" };

export function useStaff() {
  return useStoreQuery(
    ["staff"],
    async (storeId) => (await json(staff.$get({ param: { storeId } }))).staff,
  );
}

/** Adds a person, or with an id edits one. */
export function useSavePerson(staffId?: string) {
  return useWrite(
    (details: StaffDetails, storeId) =>
      staffId
        ? json(staff[":staffId"].$put({ param: { storeId, staffId }, json: details }))
        : json(api.staff.$post({ json: { ...details, storeId } })),
    { done: "Saved" },
  );
}

export function useRemovePerson() {
  return useWrite(
    (staffId: string, storeId) => json(staff[":staffId"].$delete({ param: { storeId, staffId } })),
    { done: "Removed" },
  );
}
