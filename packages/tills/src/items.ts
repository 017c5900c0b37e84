import { Refusal } from "@daybake/core/refusal";
import { memo } from "./cells/memo.ts";
import { itemKey, tidyText } from "./cells/names.ts";
import { isUnset } from "./layout/marks.ts";
import { MAX_ITEM_NAME, MAX_ITEMS, type SaleLine } from "./sale-line.ts";

/** An item's name as every source gives it, so that a till's export and its API agree. */
export function nameWithVariant(name: string, variant: string): string {
  const whole = isUnset(variant) || variant === name ? name : `${name} (${variant})`;
  return whole.slice(0, MAX_ITEM_NAME).toWellFormed();
}

export interface SoldItem {
  /** Its place in `Items.all`. */
  index: number;
  /** As on its latest sale. */
  name: string;
  category: string | null;
  code: string | null;
  lastSold: string;
}

/** The distinct items of some sales: one name in any spelling, or one till's code, is one item. */
export class Items {
  readonly all: SoldItem[] = [];
  private readonly byKey = new Map<string, SoldItem>();
  private readonly byCode = new Map<string, SoldItem>();
  private readonly keyOf = memo(itemKey);

  of(line: SaleLine): SoldItem {
    const key = this.keyOf(line.item);
    let item = this.byKey.get(key);
    if (!item) {
      item = (line.itemCode ? this.byCode.get(line.itemCode) : undefined) ?? this.add();
      this.byKey.set(key, item);
    }
    if (line.date > item.lastSold) {
      item.lastSold = line.date;
      if (item.name !== line.item) item.name = tidyText(line.item);
      item.category = line.category ?? item.category;
      item.code = line.itemCode ?? item.code;
    }
    if (line.itemCode && !this.byCode.has(line.itemCode)) this.byCode.set(line.itemCode, item);
    return item;
  }

  private add(): SoldItem {
    if (this.all.length >= MAX_ITEMS) {
      const advice = "Check that the item column holds the names of products.";
      throw new Refusal(
        "too_large",
        `These sales have over ${MAX_ITEMS} different items. ${advice}`,
      );
    }
    const item = { index: this.all.length, name: "", category: null, code: null, lastSold: "" };
    this.all.push(item);
    return item;
  }
}
