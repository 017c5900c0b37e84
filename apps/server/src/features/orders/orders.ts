import { addDays, type Day, type Weekday, weekdayOf } from "@daybake/core/days";
import type { OrderValues } from "@daybake/core/orders";
import { Refusal } from "@daybake/core/refusal";
import { sql } from "kysely";
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import { notFound } from "../../platform/http/errors.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { storeChanged } from "../changes/refresh.ts";
import { openDays } from "../stores/open-days.ts";

/** An order that has ended stays in the list this long, so that a mistake can be put right. */
const LISTED_DAYS = 60;

type Span = { firstDate: Day; lastDate: Day | null };

function isRunning({ firstDate, lastDate }: Span, today: Day): boolean {
  return firstDate < today && (lastDate ?? today) >= today;
}

export async function listOrders(services: Services, store: Store) {
  const { db, clock } = services;
  const today = todayAt(store, clock);
  const listed = db
    .selectFrom("orders")
    .where("storeId", "=", store.id)
    .where((eb) => eb("lastDate", "is", null).or("lastDate", ">=", addDays(today, -LISTED_DAYS)));
  const orders = await listed.selectAll().orderBy("firstDate").orderBy("customer").execute();
  const lines = await db
    .selectFrom("orderLines")
    .innerJoin("products", "products.id", "productId")
    .select(["orderId", "productId", "name", "quantity"])
    .where("orderId", "in", listed.select("id"))
    .orderBy("position")
    .execute();
  const linesOf = Map.groupBy(lines, (line) => line.orderId);
  const coming = orders.filter(
    ({ firstDate, lastDate }) => firstDate === lastDate && firstDate >= today,
  );
  const open = await openDays(
    services,
    coming.map(({ storeId, firstDate }) => ({ storeId, date: firstDate })),
  );
  const stranded = new Set(coming.map((order) => order.firstDate));
  for (const { date } of open) stranded.delete(date);
  return orders.map((order) => ({
    ...order,
    repeats: order.lastDate !== order.firstDate,
    /** A pre-order whose day has since been closed. */
    isStranded: order.lastDate === order.firstDate && stranded.has(order.firstDate),
    running: isRunning(order, today),
    lines: linesOf.get(order.id) ?? [],
  }));
}

/** A change splits a standing order in two, and the second part must not reach back over the first. */
async function refuseOverlap(
  { db }: Services,
  storeId: string,
  order: OrderValues & { weekdays: Weekday[] },
): Promise<void> {
  const { customer, firstDate, lastDate, weekdays, lines } = order;
  const other = await db
    .selectFrom("orders")
    .innerJoin("orderLines", "orderId", "orders.id")
    .innerJoin("products", "products.id", "productId")
    .select("name")
    .where("orders.storeId", "=", storeId)
    .where(
      sql<boolean>`lower(customer) = lower(${customer}) and orders.weekdays && ${weekdays}::smallint[]`,
    )
    .where(sql<boolean>`last_date is distinct from first_date`)
    .where(
      sql<boolean>`daterange(first_date, last_date, '[]') && daterange(${firstDate}, ${lastDate}, '[]')`,
    )
    .where(
      "productId",
      "in",
      lines.map(({ productId }) => productId),
    )
    .executeTakeFirst();
  if (!other) return;
  const cause = `${customer} has another standing order for ${other.name} on some of those days.`;
  throw new Refusal("conflict", `${cause} Change or remove that one first.`, "firstDate");
}

export function addOrder(outer: Services, store: Store, order: OrderValues): Promise<void> {
  return atomically(outer, async (services) => {
    const { db } = services;
    const { customer, repeats, firstDate, throughTill, note } = order;
    const storeId = store.id;
    const byProduct = Map.groupBy(order.lines, (line) => line.productId);
    const known = await db
      .selectFrom("products")
      .select("id")
      .where("storeId", "=", storeId)
      .where("id", "in", [...byProduct.keys()])
      .execute();
    if (known.length < byProduct.size) throw notFound("Product")();
    // A closed day has no sheet, so nobody would make it.
    if (!repeats && (await openDays(services, [{ storeId, date: firstDate }])).length === 0) {
      const message = "The store is closed that day. Open it in Calendar, or choose another.";
      throw new Refusal("invalid", message, "firstDate");
    }

    const lastDate = repeats ? order.lastDate : firstDate;
    const weekdays = (repeats && order.weekdays) || [weekdayOf(firstDate)];
    if (repeats) await refuseOverlap(services, storeId, { ...order, weekdays });
    const { id: orderId } = await db
      .insertInto("orders")
      .values({ storeId, customer, firstDate, lastDate, weekdays, throughTill, note })
      .returning("id")
      .executeTakeFirstOrThrow();
    const lines = Array.from(byProduct, ([productId, same]) => {
      return { orderId, productId, quantity: same.reduce((sum, line) => sum + line.quantity, 0) };
    });
    await db.insertInto("orderLines").values(lines).execute();
    await storeChanged(services, storeId, firstDate);
  });
}

/**
 * A running order ends yesterday, because past days' walk-in sales were worked out with it, or on
 * the eve of a later `firstDate`. Any other is removed. Says which of the two happened.
 */
export function removeOrder(
  outer: Services,
  store: Store,
  id: string,
  { correctsPast, repeats, firstDate }: Partial<OrderValues> = {},
): Promise<"ended" | "removed"> {
  return atomically(outer, async (services) => {
    const { db, clock } = services;
    const today = todayAt(store, clock);
    const order = await db
      .selectFrom("orders")
      .selectAll()
      .where((eb) => eb.and({ id, storeId: store.id }))
      .forUpdate()
      .executeTakeFirstOrThrow(notFound("Order"));
    const ends = isRunning(order, today) && !correctsPast;
    const eve = addDays(repeats && firstDate && firstDate > today ? firstDate : today, -1);
    const lastDate = order.lastDate && order.lastDate < eve ? order.lastDate : eve;
    const change = ends
      ? db.updateTable("orders").set({ lastDate }).where("id", "=", id)
      : db.deleteFrom("orders").where("id", "=", id);
    await change.execute();
    await storeChanged(services, store.id, ends ? today : order.firstDate);
    return ends ? "ended" : "removed";
  });
}

export function changeOrder(
  outer: Services,
  store: Store,
  id: string,
  order: OrderValues,
): Promise<void> {
  return atomically(outer, async (services) => {
    const today = todayAt(store, services.clock);
    if ((await removeOrder(services, store, id, order)) === "removed" || order.firstDate >= today) {
      return addOrder(services, store, order);
    }
    if (!order.repeats || (order.lastDate ?? today) < today) {
      const message = "That changes past days. Switch on “Correct past days too” if you mean it.";
      throw new Refusal("invalid", message, order.repeats ? "lastDate" : "firstDate");
    }
    return addOrder(services, store, { ...order, firstDate: today });
  });
}
