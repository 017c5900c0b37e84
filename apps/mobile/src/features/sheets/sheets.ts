import type { Day } from "@daybake/core/days";
import { useQueryClient } from "@tanstack/react-query";
import type { InferResponseType } from "hono/client";
import { useStore } from "@/features/stores/use-store";
import { storeKey, useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";
import { printHtml } from "@/platform/print";

const { today, sheets } = api.stores[":storeId"];
const oneDay = sheets[":date"];
const oneLine = oneDay.lines[":productId"];
const combined = api["combined-sheet"];

export type Sheet = InferResponseType<typeof oneDay.$get>;
export type SheetLine = Sheet["sections"][number]["lines"][number];
export type Today = InferResponseType<typeof today.$get> & { etag: string | null };
export type Explanation = InferResponseType<typeof oneLine.$get>;
export type CombinedSheet = InferResponseType<typeof combined.$get>;

export interface LineAddress {
  date: Day;
  productId: string;
}

// With the 8 s that an answer may take, a check-off shows within a minute.
const POLL_MS = 50_000;
const CATCH_UP_MS = 3000;
const TODAY = ["today"];

export function useToday() {
  const client = useQueryClient();
  const { id } = useStore();
  const cached = () => client.getQueryData<Today>(storeKey(id, TODAY));

  async function read(storeId: string): Promise<Today> {
    const known = cached();
    const headers = known?.etag ? { "If-None-Match": known.etag } : undefined;
    const answer = today.$get({ param: { storeId } }, { headers });
    const response = await answer;
    if (known && !response.ok) return known;
    return { ...(await json(answer)), etag: response.headers.get("ETag") };
  }

  return useStoreQuery(TODAY, read, {
    kept: true,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.catchingUp && !state.error ? CATCH_UP_MS : POLL_MS,
  });
}

export function useAcceptUpdate() {
  return useWrite((_, storeId) => json(today.update.$post({ param: { storeId } })), {
    done: "Sheet updated",
  });
}

export function useDeclineUpdate() {
  return useWrite((_, storeId) => json(today.update.$delete({ param: { storeId } })));
}

export function useDaysAhead() {
  return useStoreQuery(["sheets"], (storeId) => json(sheets.$get({ param: { storeId } })), {
    kept: true,
  });
}

export function useSheet(date: Day) {
  return useStoreQuery(["sheets", date], (storeId) =>
    json(oneDay.$get({ param: { storeId, date } })),
  );
}

export function useExplanation(address: LineAddress) {
  return useStoreQuery(["sheets", address], (storeId) => {
    return json(oneLine.$get({ param: { storeId, ...address } }));
  });
}

/** `null` goes back to the planner's own quantity. */
export function useChangeQuantity(address: LineAddress) {
  return useWrite(
    (quantity: number | null, storeId) =>
      json(oneLine.$put({ param: { storeId, ...address }, json: { quantity } })),
    { done: "Quantity saved" },
  );
}

export function usePrintSheet() {
  return useWrite(async (date: Day, storeId) => {
    await printHtml((await json(oneDay.paper.$get({ param: { storeId, date } }))).html);
  });
}

export function useAllStoresToday() {
  return useStoreQuery(["all-stores"], () => json(api.today.$get()), {
    kept: true,
    refetchInterval: POLL_MS,
  });
}

export function useCombinedSheet(date: Day) {
  return useStoreQuery(["all-stores", date], () => json(combined.$get({ query: { date } })));
}

export function usePrintCombinedSheet() {
  return useWrite(async (date: Day) => {
    await printHtml((await json(combined.paper.$get({ query: { date } }))).html);
  });
}
