// A stand-in for Square, written from its SDK's types and notes. It cannot show that they are right.
import { hash } from "node:crypto";
import { Hono } from "hono";
import { onLoopback } from "./loopback.ts";

export const SQUARE_TOKEN = "EAAA-test-token";

/** Square may send fewer than were asked for. */
const PAGE_SIZE = 3;

interface Order extends Record<string, unknown> {
  location_id: string;
  created_at: string;
}

interface Search {
  location_ids: string[];
  limit: number;
  cursor?: string;
  query: {
    filter: { date_time_filter: Record<string, { start_at: string; end_at: string }> };
    sort: { sort_field: string };
  };
}

function failure(status: number, category: string, code: string): Response {
  return Response.json({ errors: [{ category, code }] }, { status });
}

export function euros(amount: number): { amount: number; currency: string } {
  return { amount, currency: "EUR" };
}

export function lineItem(name: string, quantity: number, cents: number, more?: object): object {
  const money = { total_money: euros(cents), total_tax_money: euros(0) };
  return { name, variation_name: "Regular", quantity: String(quantity), ...money, ...more };
}

export async function openSquare() {
  const account = {
    token: SQUARE_TOKEN,
    locations: [{ id: "L1", name: "Market Hall", status: "ACTIVE", currency: "EUR" }],
    orders: [] as Order[],
    searches: [] as Search[],
    /** The status with which to turn down a search, by its number from 1. */
    refuses: new Map<number, number>(),
  };

  function search({ cursor, ...asked }: Search): Response {
    const refusal = account.refuses.get(account.searches.push({ cursor, ...asked }));
    if (refusal === 429) return failure(429, "RATE_LIMIT_ERROR", "RATE_LIMITED");
    const { location_ids, limit, query } = asked;
    const range = query.filter.date_time_filter[query.sort.sort_field.toLowerCase()];
    if (refusal || !range || limit > 1000 || location_ids.length > 10) {
      return failure(400, "INVALID_REQUEST_ERROR", "BAD_REQUEST");
    }
    const digest = hash("sha1", JSON.stringify(asked));
    const [ofQuery = digest, start = 0] = cursor?.split(" ") ?? [];
    if (ofQuery !== digest) return failure(400, "INVALID_REQUEST_ERROR", "INVALID_CURSOR");

    const made = (order: Order): number => Date.parse(order.created_at);
    const found = account.orders
      .filter((order) => location_ids.includes(order.location_id))
      .filter((order) => made(order) >= Date.parse(range.start_at))
      .filter((order) => made(order) <= Date.parse(range.end_at))
      .toSorted((a, b) => made(a) - made(b));
    const end = Number(start) + Math.min(limit, PAGE_SIZE);
    return Response.json({
      ...(found.length > 0 && { orders: found.slice(Number(start), end) }),
      ...(end < found.length && { cursor: `${digest} ${end}` }),
    });
  }

  const app = new Hono()
    .use(async (c, next) => {
      const isKnown = c.req.header("Authorization") === `Bearer ${account.token}`;
      return isKnown ? next() : failure(401, "AUTHENTICATION_ERROR", "UNAUTHORIZED");
    })
    .get("/v2/locations", (c) => c.json({ locations: account.locations }))
    .post("/v2/orders/search", async (c) => search(await c.req.json()));

  /** A completed order at the first location, unless `more` says otherwise. */
  function order(createdAt: string, lineItems: object[] | undefined, more?: object): void {
    account.orders.push({
      id: `order-${account.orders.length}`,
      location_id: "L1",
      created_at: createdAt,
      state: "COMPLETED",
      line_items: lineItems,
      ...more,
    });
  }
  return Object.assign(account, await onLoopback(app.fetch), { order });
}
