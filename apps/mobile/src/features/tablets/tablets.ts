import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";

const tablets = api.stores[":storeId"].tablets;

// While a code is on screen, its owner is waiting to see the tablet arrive.
const POLL_MS = { pairing: 3000, idle: 60_000 };

export function useTablets(pairing: boolean) {
  return useStoreQuery(["tablets"], (storeId) => json(tablets.$get({ param: { storeId } })), {
    refetchInterval: pairing ? POLL_MS.pairing : POLL_MS.idle,
  });
}

export function useIssueCode() {
  return useWrite((tablet: { name: string }, storeId) =>
    json(tablets.code.$post({ param: { storeId }, json: tablet })),
  );
}

export function useRevokeTablet() {
  return useWrite(
    (tabletId: string, storeId) => tablets[":tabletId"].$delete({ param: { storeId, tabletId } }),
    { done: "Tablet revoked" },
  );
}
