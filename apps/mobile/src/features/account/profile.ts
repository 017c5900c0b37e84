import type { PrefChanges } from "@daybake/core/account";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import type { InferResponseType } from "hono/client";
import { api, json } from "@/platform/api";
import { KEPT } from "@/platform/query-cache";

export type Profile = InferResponseType<typeof api.me.$get>;

export const PROFILE_KEY = ["me"];

// It carries each store's plan and date, which change while the app stays open.
const REFRESH_EVERY_MS = 5 * 60 * 1000;

export function useProfileQuery(): UseQueryResult<Profile> {
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => json(api.me.$get()),
    refetchInterval: REFRESH_EVERY_MS,
    ...KEPT,
  });
}

export function useSavePrefs(): (changes: PrefChanges) => Promise<void> {
  const client = useQueryClient();
  return async (changes) => {
    client.setQueryData(PROFILE_KEY, await json(api.me.prefs.$patch({ json: changes })));
  };
}
