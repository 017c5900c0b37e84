import type { Money } from "@daybake/core/money";
import { STANCE_NAMES } from "@daybake/core/stances";
import { sql } from "kysely";
import type { Product } from "../../platform/database/tables/menu.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import type { LookBack } from "./look-back.ts";

/** Straying from the sheet is the cause where it comes to this share of what an item sells. */
const STRAYING_SHARE = 0.05;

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

function adviceOnLeftovers(store: Store, { product, sold, days, strayed }: Case): string {
  const { minimum, batchSize, cost, stance } = product;
  const usually = Math.round(sold / days);
  if (strayed > STRAYING_SHARE * sold) return "More is made than Daybake plans. Keep to the sheet.";
  if (minimum > usually) return `It sells about ${usually} a day. Lower its minimum of ${minimum}.`;
  if (batchSize > 1 && 2 * batchSize > usually) {
    return `It sells about ${usually} a day in batches of ${batchSize}. Try a smaller batch.`;
  }
  if (cost === null) return "Enter its cost, so that Daybake can weigh its leftovers.";
  return (stance ?? store.stance) === "less-waste"
    ? "Its sales swing widely. Make it on its best weekdays only."
    : `Much of it is thrown away. Set it to “${STANCE_NAMES["less-waste"]}”.`;
}

function adviceOnSellOuts(store: Store, item: Case): string {
  const { product, sold, strayed, sellOuts, counted } = item;
  // Sell-outs show in the till's times, but leftovers do not, so this is half of the story.
  if (!counted)
    return `It sold out on ${sellOuts} of ${item.days} days. Follow the sheet, which allows for that.`;
  if (-strayed > STRAYING_SHARE * sold)
    return "Less is made than Daybake plans. Keep to the sheet.";
  return (product.stance ?? store.stance) === "fewer-sell-outs"
    ? "It still runs out on busy days. Hold dough back for a second bake."
    : `It often sells out. Set it to “${STANCE_NAMES["fewer-sell-outs"]}”.`;
}

/** What each item really lost, the worst first, with the one thing most likely to help. */
export async function losingItems(
  { db }: Services,
  store: Store,
  { range, items }: LookBack,
  changes: { productId: string; planned: number; made: number }[],
) {
  const { rows } = await sql<Losses>`
    select product_id, coalesce(sum(leftover_cost), 0) as leftover_cost,
      coalesce(sum(missed_sales_estimate), 0) as missed_sales, sum(sold) as sold,
      count(*) filter (where sold > 0 or made > 0) as days,
      count(*) filter (where sold_out) as sell_outs, count(discarded) > 0 as counted
    from product_days where store_id = ${store.id} and date between ${range.from} and ${range.to}
    group by product_id`.execute(db);
  const products = new Map(items.map(({ id, product }) => [id, product]));
  const changesOf = Map.groupBy(changes, (change) => change.productId);

  const losers = rows.flatMap((losses) => {
    const { productId: id, leftoverCost, missedSales } = losses;
    const product = products.get(id);
    const moneyLost = leftoverCost + missedSales;
    if (!product || moneyLost <= 0) return [];
    const strayed = changesOf.get(id)?.reduce((sum, { made, planned }) => sum + made - planned, 0);
    const advise = leftoverCost > missedSales ? adviceOnLeftovers : adviceOnSellOuts;
    const advice = advise(store, { ...losses, product, strayed: strayed ?? 0 });
    return { id, name: product.name, leftoverCost, missedSales, moneyLost, advice };
  });
  return losers.sort((a, b) => b.moneyLost - a.moneyLost);
}
