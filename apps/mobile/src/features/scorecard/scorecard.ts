import type { Stance } from "@daybake/core/stances";
import type { InferResponseType } from "hono/client";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";

const store = api.stores[":storeId"];

export type Scorecard = NonNullable<InferResponseType<typeof store.scorecard.$get>["scorecard"]>;
export type Stances = InferResponseType<typeof store.stance.$get>;

export function useScorecard() {
  return useStoreQuery(
    ["scorecard"],
    (storeId) => json(store.scorecard.$get({ param: { storeId } })),
    { kept: true },
  );
}

export function useStances() {
  return useStoreQuery(["stance"], (storeId) => json(store.stance.$get({ param: { storeId } })));
}

export function useSetStance() {
  return useWrite(
    (stance: Stance, storeId) => json(store.stance.$put({ param: { storeId }, json: { stance } })),
    { done: "Saved. The days ahead follow it." },
  );
}
