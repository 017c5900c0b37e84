import { addDays, type Day, type DayRange, daysBetween } from "@daybake/core/days";
import { sql } from "kysely";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { type LookBack, lookBack } from "./look-back.ts";
import { losingItems } from "./losing-items.ts";
import { type Outcome, outcomesOf, valueOf } from "./outcome.ts";

const ITEMS_SHOWN = 5;

interface Rivals {
  daybake: Outcome[];
  other: Outcome[];
}

function lossesOf(rivals: Rivals[], counts: (outcome: Outcome) => boolean = () => true) {
  const of = (side: keyof Rivals) => valueOf(rivals.flatMap((each) => each[side]).filter(counts));
  return { daybake: of("daybake"), other: of("other") };
}

function besideTheAverage(store: Store, { range, items }: LookBack) {
  const rivals = items.map(({ product, quantity, average, demand }) => ({
    product,
    daybake: outcomesOf(product, quantity[product.stance ?? store.stance], demand),
    other: outcomesOf(product, average, demand),
  }));
  const lost = (...what: Parameters<typeof lossesOf>) => {
    const { daybake, other } = lossesOf(...what);
    return { daybake: daybake.moneyLost, other: other.moneyLost };
  };
  const weekCount = Math.ceil((daysBetween(range.from, range.to) + 1) / 7);
  const weeks = Array.from({ length: weekCount }, (_, week) => ({
    from: addDays(range.from, 7 * week),
    ...lost(rivals, ({ day }) => Math.floor(day / 7) === week),
  }));
  const worse = rivals
    .map((each) => ({ id: each.product.id, name: each.product.name, ...lost([each]) }))
    .filter(({ daybake, other }) => daybake > other)
    .sort((a, b) => b.daybake - b.other - (a.daybake - a.other));
  return {
    ...lossesOf(rivals),
    weeks,
    worse: worse.slice(0, ITEMS_SHOWN),
    worseCount: worse.length,
  };
}

interface Change {
  date: Day;
  productId: string;
  planned: number;
  made: number;
}

/** The lines of which more or less was made than Daybake had planned, by an edit or in the kitchen. */
async function teamChanges({ db }: Services, storeId: string, { from, to }: DayRange) {
  const { rows } = await sql<Change>`
    select date, product_id, planned_quantity as planned, made
    from sheets join sheet_items on sheet_id = sheets.id
    join product_days using (store_id, date, product_id)
    where store_id = ${storeId} and date between ${from} and ${to}
      and status = 'ready' and kind = 'walk_in' and made <> planned_quantity`.execute(db);
  return rows;
}

/** Only of what keeps one day: a change to anything else also changes the days after it. */
function besideTheTeam({ range, items }: LookBack, changes: Change[]) {
  const itemOf = new Map(items.map((item) => [item.id, item]));
  const rivals = changes.flatMap(({ date, productId, planned, made }) => {
    const item = itemOf.get(productId);
    const demand = item?.demand[daysBetween(range.from, date)] ?? NaN;
    if (item?.product.shelfLifeDays !== 1 || Number.isNaN(demand)) return [];
    const outcome = (quantity: number): Outcome[] => outcomesOf(item.product, [quantity], [demand]);
    return { daybake: outcome(planned), other: outcome(made) };
  });
  const helped = rivals.filter(({ daybake, other }) => {
    return valueOf(other).moneyLost < valueOf(daybake).moneyLost;
  });
  return { ...lossesOf(rivals), changes: rivals.length, helped: helped.length };
}

/** Null until there is more than a week of sales with prices. */
export async function readScorecard(services: Services, store: Store) {
  const past = await lookBack(services, store);
  const average = past && besideTheAverage(store, past);
  if (!past || !average?.daybake.salesTotal) return null;
  const changes = await teamChanges(services, store.id, past.range);
  return {
    ...past.range,
    average,
    team: besideTheTeam(past, changes),
    losers: await losingItems(services, store, past, changes, ITEMS_SHOWN),
  };
}
