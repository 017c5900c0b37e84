import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { PROFILE_KEY } from "@/features/account/profile";
import { deniesAccess } from "@/platform/failure";
import { KEPT } from "@/platform/query-cache";
import { useStore } from "./use-store";

interface StoreQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  "enabled" | "refetchInterval" | "staleTime" | "placeholderData"
> {
  /** Keeps the answer on the device, to be shown offline. */
  kept?: boolean;
}

/** The key under which a query of that store is cached. */
export function storeKey(storeId: string, key: readonly unknown[]): readonly unknown[] {
  return ["store", storeId, ...key];
}

/** Reads from the current store. It is refreshed after any write and when its screen returns. */
export function useStoreQuery<Data>(
  key: readonly unknown[],
  read: (storeId: string) => Promise<Data>,
  { kept, ...options }: StoreQueryOptions<Data> = {},
): UseQueryResult<Data> {
  const { id } = useStore();
  const client = useQueryClient();
  return useQuery({
    queryKey: storeKey(id, key),
    queryFn: () =>
      read(id).catch((error: unknown) => {
        // The user's role or the store's plan may have changed.
        if (deniesAccess(error)) void client.invalidateQueries({ queryKey: PROFILE_KEY });
        throw error;
      }),
    // Screens stay mounted behind the one in front, where they should not poll.
    subscribed: useIsFocused(),
    ...(kept && KEPT),
    ...options,
  });
}
