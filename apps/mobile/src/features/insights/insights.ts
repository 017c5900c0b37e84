import type { Day } from "@daybake/core/days";
import type { InferResponseType } from "hono/client";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";
import { saveSpreadsheet } from "@/platform/save-spreadsheet";

const store = api.stores[":storeId"];

export type Insights = InferResponseType<typeof store.insights.$get>;
export type Period = Insights["weeks"][number];

export function useInsights() {
  return useStoreQuery(
    ["insights"],
    (storeId) => json(store.insights.$get({ param: { storeId } })),
    { kept: true },
  );
}

export function useWeek(date: Day) {
  return useStoreQuery(
    ["week", date],
    (storeId) => json(store.weeks[":date"].$get({ param: { storeId, date } })),
    { kept: true },
  );
}

export function useExport(rows: "days" | "items") {
  return useWrite((name: string, storeId) =>
    saveSpreadsheet(name, store.insights[rows].$get({ param: { storeId } })),
  );
}
