import type { Money } from "@daybake/core/money";
import { STANCE_NAMES, STANCES } from "@daybake/core/stances";
import { sql } from "kysely";
import type { Product } from "../../platform/database/tables/menu.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import type { LookBack, ReplayedItem } from "./look-back.ts";
import { outcomesOf, valueOf } from "./outcome.ts";

/** Straying from the sheet is the cause where it comes to this share of what an item sells. */
const STRAYING_SHARE = 0.05;
/** Another setting is advised only where the replay loses this much less with it. */
const WORTHWHILE_PERCENT = 5;

interface Losses {
  productId: string;
  leftoverCost: Money;
  missedSales: Money;
  sold: number;
  days: number;
  sellOuts: number;
  /** Whether what was left is known of any day. */
  counted: boolean;
}

interface Case extends Losses {
  product: Product;
  /** Units made beyond Daybake's plan, or short of it. */
  strayed: number;
}

/** Not for an item that loses most to leftovers: at full price, missed sales always ask for more. */
function adviceOnSetting(store: Store, { product, quantity, demand }: ReplayedItem) {
  const lost = STANCES.map(
    (stance) => valueOf(outcomesOf(product, quantity[stance], demand)).moneyLost,
  );
  const least = Math.min(...lost);
  const best = STANCES[lost.indexOf(least)];
  const now = lost[STANCES.indexOf(product.stance ?? store.stance)] ?? NaN;
  const percent = Math.round(100 * (1 - least / now));
  if (!best || !(percent >= WORTHWHILE_PERCENT)) return undefined;
  return `Set to “${STANCE_NAMES[best]}”, it would have lost ${percent}% less.`;
}

function adviceOnLeftovers({ product, sold, days, strayed }: Case): string {
  const { minimum, batchSize, cost } = product;
  const usually = Math.round(sold / days);
  if (strayed > STRAYING_SHARE * sold) return "More is made than Daybake plans. Keep to the sheet.";
  if (minimum > usually) return `It sells about ${usually} a day. Lower its minimum of ${minimum}.`;
  if (batchSize > 1 && 2 * batchSize > usually) {
    return `It sells about ${usually} a day in batches of ${batchSize}. Try a smaller batch.`;
  }
  if (cost === null) return "Enter its cost, so that Daybake can weigh its leftovers.";
  return "Sell what is left at a discount in the last hour.";
}

function adviceOnSellOuts(item: Case, otherSetting: string | undefined): string {
  const { sold, strayed, sellOuts, counted } = item;
  // Sell-outs show in the till's times, but leftovers do not, so this is half of the story.
  if (!counted)
    return `It sold out on ${sellOuts} of ${item.days} days. Follow the sheet, which allows for that.`;
  if (-strayed > STRAYING_SHARE * sold)
    return "Less is made than Daybake plans. Keep to the sheet.";
  return otherSetting ?? "Hold dough back for a second bake on busy days.";
}

/** What each item really lost, the worst first, with the one thing most likely to help. */
export async function losingItems(
  { db }: Services,
  store: Store,
  { range, items }: LookBack,
  changes: { productId: string; planned: number; made: number }[],
  most: number,
) {
  const { rows } = await sql<Losses>`
    select product_id, coalesce(sum(leftover_cost), 0) as leftover_cost,
      coalesce(sum(missed_sales_estimate), 0) as missed_sales, sum(sold) as sold,
      count(*) filter (where sold > 0 or made > 0) as days,
      count(*) filter (where sold_out) as sell_outs, count(discarded) > 0 as counted
    from product_days where store_id = ${store.id} and date between ${range.from} and ${range.to}
    group by product_id`.execute(db);
  const replayed = new Map(items.map((item) => [item.id, item]));
  const changesOf = Map.groupBy(changes, (change) => change.productId);

  const losers = rows.flatMap((losses) => {
    const item = replayed.get(losses.productId);
    const moneyLost = losses.leftoverCost + losses.missedSales;
    return item && moneyLost > 0 ? { item, losses, moneyLost } : [];
  });
  losers.sort((a, b) => b.moneyLost - a.moneyLost);
  return losers.slice(0, most).map(({ item, losses, moneyLost }) => {
    const { id, product } = item;
    const { leftoverCost, missedSales } = losses;
    const strayed = changesOf.get(id)?.reduce((sum, { made, planned }) => sum + made - planned, 0);
    const ofItem = { ...losses, product, strayed: strayed ?? 0 };
    const advice =
      leftoverCost > missedSales
        ? adviceOnLeftovers(ofItem)
        : adviceOnSellOuts(ofItem, adviceOnSetting(store, item));
    return { id, name: product.name, leftoverCost, missedSales, moneyLost, advice };
  });
}
