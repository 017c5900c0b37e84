import {
  MAX_MENU_FILE_MEGABYTES,
  type MenuChanges,
  type ProductValues,
  type TillItemMatch,
} from "@daybake/core/menu";
import type { InferResponseType } from "hono/client";
import { useSendDocument } from "@/features/stores/use-send-document";
import { useStoreQuery } from "@/features/stores/use-store-query";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";
import { saveSpreadsheet } from "@/platform/save-spreadsheet";
import type { Option } from "@/ui/choice";

const store = api.stores[":storeId"];
const tillItem = store["till-items"][":itemId"];

export type Product = InferResponseType<typeof store.menu.$get>["products"][number];
export type TillItem = InferResponseType<(typeof store)["till-items"]["$get"]>["items"][number];

export function useMenu() {
  return useStoreQuery(["menu"], (storeId) => json(store.menu.$get({ param: { storeId } })), {
    staleTime: 0,
  });
}

/** For a `Select`. A retired product is offered only where it is already `chosen`. */
export function productOptions(
  products: Product[],
  ...chosen: (string | null | undefined)[]
): Option<string>[] {
  return products.filter(({ id, retired }) => !retired || chosen.includes(id)).map(productOption);
}

export function productOption({ id, name, section, retired }: Product): Option<string> {
  return { value: id, label: name, detail: retired ? "Retired" : section };
}

export function sectionsOf(products: Product[]): string[] {
  return [...new Set(products.map(({ section }) => section))];
}

export function useSaveProduct(productId?: string) {
  return useWrite(
    (values: ProductValues, storeId): Promise<unknown> =>
      productId
        ? json(store.products[":productId"].$put({ param: { storeId, productId }, json: values }))
        : json(store.products.$post({ param: { storeId }, json: values })),
    { done: "Product saved" },
  );
}

export function useChangeMenu() {
  return useWrite(
    (changes: MenuChanges, storeId) =>
      json(store.menu.$patch({ param: { storeId }, json: changes })),
    { done: "Menu saved" },
  );
}

export function useArrangeMenu() {
  return useWrite(
    (productIds: string[], storeId) =>
      json(store.menu.order.$put({ param: { storeId }, json: { productIds } })),
    { done: "Order saved" },
  );
}

export function useConfirmMenu() {
  return useWrite((_: void, storeId) => json(store.menu.confirm.$post({ param: { storeId } })), {
    done: "Menu confirmed",
  });
}

export function useCopyMenu() {
  return useWrite(
    (from: { fromStoreId: string }, storeId) =>
      json(store.menu.copy.$post({ param: { storeId }, json: from })),
    { done: "Menu copied" },
  );
}

export function useImportMenu() {
  return useSendDocument<void, { added: number; changed: number }>(
    MAX_MENU_FILE_MEGABYTES,
    (file, storeId) => json(store.menu.file.$post({ param: { storeId } }, file)),
  );
}

export function useExportMenu() {
  return useWrite((name: string, storeId) =>
    saveSpreadsheet(name, store.menu.file.$get({ param: { storeId } })),
  );
}

export function useTillItems() {
  return useStoreQuery(["till-items"], (storeId) =>
    json(store["till-items"].$get({ param: { storeId } })),
  );
}

export function useMatchTillItem({ id }: TillItem) {
  return useWrite(
    (match: TillItemMatch, storeId) =>
      json(tillItem.$put({ param: { storeId, itemId: String(id) }, json: match })),
    { done: "Saved" },
  );
}

export function useMakeProductOf({ id }: TillItem) {
  return useWrite(
    (_: void, storeId) => json(tillItem.product.$post({ param: { storeId, itemId: String(id) } })),
    { done: "Added to the menu" },
  );
}
