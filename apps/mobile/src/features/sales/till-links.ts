import type { InferResponseType } from "hono/client";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json, within } from "@/platform/api";

/** The server asks Square before it answers. */
const CONNECT_SECONDS = 45;
const WHILE_READING_MS = 3000;

const { square, "till-links": links, "till-keys": keys } = api.stores[":storeId"];

export type TillLinks = InferResponseType<typeof links.$get>;

export function useTillLinks() {
  return useStoreQuery(["till-links"], (storeId) => json(links.$get({ param: { storeId } })), {
    refetchInterval: ({ state }) => state.data?.square?.pulledThrough === null && WHILE_READING_MS,
  });
}

export function useConnectSquare() {
  return useWrite((details: { token: string; locationId?: string }, storeId) =>
    json(square.$put({ param: { storeId }, json: details }, within(CONNECT_SECONDS))),
  );
}

export function useDisconnectSquare() {
  return useWrite((_: void, storeId) => json(square.$delete({ param: { storeId } })), {
    done: "Square disconnected",
  });
}

export function useAddKey() {
  return useWrite((key: { name: string }, storeId) =>
    json(keys.$post({ param: { storeId }, json: key })),
  );
}

export function useRevokeKey() {
  return useWrite(
    (keyId: string, storeId) => json(keys[":keyId"].$delete({ param: { storeId, keyId } })),
    { done: "Key revoked" },
  );
}
