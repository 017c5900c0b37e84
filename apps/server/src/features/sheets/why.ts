import { addDays, type Day } from "@daybake/core/days";
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { findLine, type LineAddress, notOnSheet } from "./change-quantity.ts";
import { ordersDue } from "./planning/orders.ts";
import { reasonInWords } from "./reason-words.ts";

const RECENT_WEEKS = 6;

/** Null is unknown. */
interface PastDay {
  date: Day;
  made: number | null;
  sold: number;
  left: number | null;
  soldOut: boolean;
}

async function recentSameWeekdays(
  { db, clock }: Services,
  store: Store,
  { date, productId }: LineAddress,
): Promise<PastDay[]> {
  const dates = Array.from({ length: RECENT_WEEKS }, (_, weeks) => addDays(date, -7 * (weeks + 1)));
  const days = await db
    .selectFrom("productDays")
    .select(["date", "made", "sold", "discarded", "kept", "soldOut"])
    .where((eb) => eb.and({ storeId: store.id, productId }))
    .where("date", "in", dates)
    .where("date", "<", todayAt(store, clock))
    .orderBy("date", "desc")
    .execute();
  return days.map(({ discarded, kept, ...day }) => {
    return { ...day, left: discarded === null ? null : discarded + (kept ?? 0) };
  });
}

/** All that "Why this number" shows. `line` is null for a product that is only made to order. */
export async function explainLine(services: Services, store: Store, address: LineAddress) {
  const { date, productId } = address;
  const product = await services.db
    .selectFrom("products")
    .select(["name", "unit", "batchSize", "batchName"])
    .where((eb) => eb.and({ storeId: store.id, id: productId }))
    .executeTakeFirstOrThrow(notOnSheet);
  const line = await findLine(services, store, address);
  const due = await ordersDue(services, store.id, { from: date, to: date });
  const orders = due.flatMap((order) => {
    return order.productId === productId
      ? { customer: order.customer, quantity: order.quantity }
      : [];
  });

  const why = line?.why;
  return {
    date,
    product,
    canChange: date >= todayAt(store, services.clock),
    line: line
      ? {
          quantity: line.quantity,
          plannedQuantity: line.plannedQuantity,
          edited: line.edited,
          ready: line.status === "ready",
          range: why && why.high > 0 ? { low: why.low, high: why.high } : null,
          reasons: (why?.reasons ?? []).map((reason) => {
            return { text: reasonInWords(reason, date, product), amount: reason.amount };
          }),
        }
      : null,
    orders,
    recent: await recentSameWeekdays(services, store, address),
  };
}
