// Gives a till's items their products, so that the first sheet needs no typing.
import { setImmediate as nextTurn } from "node:timers/promises";
import { addDays, type Day } from "@daybake/core/days";
import type { Money } from "@daybake/core/money";
import { itemKey } from "@daybake/tills";
import type { Services } from "../../../platform/services.ts";
import { ALL_HISTORY, storeChanged } from "../../changes/refresh.ts";
import { inChunks } from "../history/accounts.ts";
import type { DigestedDay } from "../history/day-lines.ts";
import type { MatchedItem } from "../till-items.ts";
import { guessSection, SECTION_ORDER, tidyName } from "./sections.ts";

/** An item that has not sold in the last eight weeks of history is off the menu for now. */
const GONE_AFTER_DAYS = 56;
const PRICES_SEEN = 25;
const ROWS_AT_ONCE = 1000;

export interface Trade {
  units: number;
  /** The latest few. */
  unitPrices: Money[];
  lastSold: Day;
}

/** What sold, by till item. */
export async function tradeOf(days: DigestedDay[]): Promise<Map<number, Trade>> {
  const trades = new Map<number, Trade>();
  for (const day of days.toReversed()) {
    await nextTurn();
    const lines = day.lines();
    lines.tillItemIds.forEach((id, index) => {
      const quantity = lines.quantities[index] ?? 0;
      const revenue = lines.revenues[index] ?? 0;
      if (quantity <= 0) return;
      let trade = trades.get(id);
      if (!trade) trades.set(id, (trade = { units: 0, unitPrices: [], lastSold: day.date }));
      trade.units += quantity;
      if (revenue > 0 && trade.unitPrices.length < PRICES_SEEN) {
        trade.unitPrices.push(Math.round(revenue / quantity));
      }
    });
  }
  return trades;
}

/** The commonest, since discounts and extras move an average off the menu's price. */
function usualPrice(prices: Money[]): Money | null {
  const groups = [...Map.groupBy(prices, (price) => price).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0] ?? null;
}

/** Saves the new till items, and makes products for them. */
export async function proposeProducts(
  services: Services,
  storeId: string,
  { items, trades, latest }: { items: MatchedItem[]; trades: Map<number, Trade>; latest: Day },
): Promise<void> {
  const { db, clock } = services;
  const open = items.filter(({ isNew, isDormant }) => isNew || isDormant);
  if (open.length === 0) return;

  const menu = await db
    .selectFrom("products")
    .select(["id", "name", "section", "position"])
    .where("storeId", "=", storeId)
    .execute();
  const productIds = new Map(menu.map(({ id, name }) => [itemKey(name), id]));
  const sections = new Map(menu.map(({ section }) => [itemKey(section), section]));

  const goneBefore = addDays(latest, -GONE_AFTER_DAYS);
  const guesses = open.map((item) => {
    const trade = trades.get(item.id);
    const section = guessSection(item.name, item.category);
    const isCurrent = trade !== undefined && trade.lastSold > goneBefore;
    return { item, key: itemKey(item.name), section, trade, isCurrent };
  });
  const wanted = guesses.flatMap(({ item, key, section, trade, isCurrent }) => {
    return section && trade && isCurrent && !productIds.has(key) ? { item, section, trade } : [];
  });

  const firstPosition = menu.reduce((last, { position }) => Math.max(last, position + 1), 0);
  const products = wanted.sort(inSheetOrder).map(({ item, section, trade }, index) => ({
    storeId,
    name: tidyName(item.name),
    section: sections.get(itemKey(section)) ?? section,
    position: firstPosition + index,
    price: usualPrice(trade.unitPrices),
    untouched: true,
    createdAt: clock.now(),
  }));
  for (const chunk of inChunks(products, ROWS_AT_ONCE)) {
    const insert = db
      .insertInto("products")
      .values(chunk)
      .onConflict((clash) => clash.doNothing());
    for (const { id, name } of await insert.returning(["id", "name"]).execute()) {
      productIds.set(itemKey(name), id);
    }
  }

  const rows = guesses.flatMap(({ item: { id, name, code, isNew }, key, section }) => {
    const productId = productIds.get(key) ?? null;
    const dormant = productId === null && section !== null;
    return isNew || productId ? { id, storeId, name, code, productId, dormant } : [];
  });
  for (const chunk of inChunks(rows, ROWS_AT_ONCE)) {
    await db
      .insertInto("tillItems")
      .values(chunk)
      .onConflict((clash) =>
        clash
          .column("id")
          .doUpdateSet((eb) => ({ productId: eb.ref("excluded.productId"), dormant: false }))
          .where("tillItems.reviewed", "=", false),
      )
      .execute();
  }
  // An item that is back brings its earlier seasons to its product.
  const isBack = guesses.some(({ item, key }) => item.isDormant && productIds.has(key));
  if (isBack) await storeChanged(services, storeId, ALL_HISTORY);
}

type Wanted = { section: string; trade: Trade };

function inSheetOrder(a: Wanted, b: Wanted): number {
  const rank = ({ section }: Wanted): number => {
    const known = SECTION_ORDER.indexOf(section);
    return known === -1 ? SECTION_ORDER.length + Number(section === "Other") : known;
  };
  return rank(a) - rank(b) || a.section.localeCompare(b.section) || b.trade.units - a.trade.units;
}
