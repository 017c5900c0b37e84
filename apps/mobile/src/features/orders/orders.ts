import type { OrderValues } from "@daybake/core/orders";
import type { InferResponseType } from "hono/client";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";

const { orders } = api.stores[":storeId"];

export type Order = InferResponseType<typeof orders.$get>["orders"][number];

export function useOrders() {
  return useStoreQuery(["orders"], (storeId) => json(orders.$get({ param: { storeId } })), {
    kept: true,
    staleTime: 0,
  });
}

export function useSaveOrder(orderId?: string) {
  return useWrite(
    (order: OrderValues, storeId) =>
      json(
        orderId
          ? orders[":orderId"].$put({ param: { storeId, orderId }, json: order })
          : orders.$post({ param: { storeId }, json: order }),
      ),
    { done: "Order saved" },
  );
}

export function useRemoveOrder({ id: orderId, running }: Order) {
  return useWrite(
    (_: void, storeId) => json(orders[":orderId"].$delete({ param: { storeId, orderId } })),
    { done: running ? "Order ended" : "Order removed" },
  );
}
