import { type Count, expectedCount, type Shelf } from "@daybake/core/closing-count";
import type { Day } from "@daybake/core/days";
import { unitsMade } from "@daybake/core/stock";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import type { Product } from "./kitchen-view";
import type { WorkDay } from "./use-kitchen";

export interface CountLine extends Product {
  shelf: Shelf;
  /** As it was saved, or else as it is expected. */
  count: Count;
  saved: boolean;
}

/** Everything that was on sale that day: made for it, or kept from before. */
export function countLines(day: WorkDay, products: Product[]): CountLine[] {
  const walkIn = day.lines.filter((line) => line.kind === "walk_in");
  const onSheet = new Map(walkIn.map((line) => [line.productId, line.quantity]));
  return products.flatMap((product) => {
    const record = day.recordOf(product.id);
    const { carriedIn = 0, onLastDay = 0, sold = null } = day.stock[product.id] ?? {};
    const made = unitsMade(onSheet.get(product.id) ?? null, record);
    if (made + carriedIn === 0 && !record.count) return [];
    const soldOut = record.soldOutAt !== null;
    const shelf = {
      made,
      carriedIn,
      onLastDay,
      sold,
      soldOut,
      shelfLifeDays: product.shelfLifeDays,
    };
    const count = record.count ?? expectedCount(shelf);
    return [{ ...product, shelf, count, saved: record.count !== null }];
  });
}

/** The units that were there, where a count says that more than that are left. */
export function exceeded({ made, carriedIn }: Shelf, { discarded, kept }: Count): number | null {
  return discarded + kept > made + carriedIn ? made + carriedIn : null;
}

/** By product id. */
type Entered = Record<string, Count>;

/** What has been entered and not saved yet. It outlasts leaving the screen, and a reload. */
export function useEnteredCounts(date: Day): [Entered, (entered: Entered) => void] {
  const [entered, setEntered] = useState<Entered>({});
  const key = `daybake.kitchen-count.${date}`;
  useEffect(() => {
    void AsyncStorage.getItem(key).then((text) => text && setEntered(JSON.parse(text)));
  }, [key]);

  function change(next: Entered): void {
    setEntered(next);
    const isEmpty = Object.keys(next).length === 0;
    (isEmpty
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, JSON.stringify(next))
    ).catch(() => {});
  }
  return [entered, change];
}
