import { Refusal } from "@daybake/core/refusal";
import type { Square, SquareClient } from "square";
import type { Config } from "../../../platform/config.ts";

/** The SDK reads a page in one go, and other requests wait for it. Square allows up to 1,000. */
const PAGE_SIZE = 200;
/** After a 429 or a 5xx, the SDK waits twice as long each time, starting from a second. */
const PATIENT = { maxRetries: 6, timeoutInSeconds: 60 };

export interface Span {
  from: Date;
  /** The first instant that is left out. */
  until: Date;
}

export async function squareClient({ SQUARE_URL }: Config, token: string): Promise<SquareClient> {
  if (!SQUARE_URL) {
    throw new Refusal("conflict", "Square is switched off on this server. Ask its operator.");
  }
  // The SDK takes a second and 80 MB to load, which a server without Square is spared.
  const { SquareClient: Client } = await import("square");
  return new Client({ token, baseUrl: SQUARE_URL, maxRetries: 1, timeoutInSeconds: 15 });
}

/** By when they were made, since a paid order may never be closed. */
export async function* ordersMade(
  client: SquareClient,
  locationId: string,
  { from, until }: Span,
): AsyncGenerator<Square.Order> {
  // Square's range includes its end.
  const endAt = new Date(until.getTime() - 1).toISOString();
  const query: Square.SearchOrdersQuery = {
    filter: { dateTimeFilter: { createdAt: { startAt: from.toISOString(), endAt } } },
    sort: { sortField: "CREATED_AT", sortOrder: "ASC" },
  };
  let cursor: string | undefined;
  do {
    const request = { locationIds: [locationId], query, limit: PAGE_SIZE, cursor };
    const page = await client.orders.search(request, PATIENT);
    // Taken for a day without sales, this would be a wrong figure.
    if (page.errors?.length) throw new Error(`Square answered ${page.errors[0]?.code}.`);
    yield* page.orders ?? [];
    cursor = page.cursor;
  } while (cursor);
}

/** What to tell the store about a failed call. */
export function squareRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const status = error instanceof Error && "statusCode" in error ? error.statusCode : undefined;
  if (status !== 401 && status !== 403) {
    return new Refusal("unavailable", "Square could not be read just now.");
  }
  const advice = "It needs to be current, and to read orders and the merchant's profile.";
  return new Refusal("invalid", `Square does not accept the access token. ${advice}`, "token");
}
