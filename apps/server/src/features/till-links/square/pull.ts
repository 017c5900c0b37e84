import { addDays, type Day, weekdayOf } from "@daybake/core/days";
import { Refusal } from "@daybake/core/refusal";
import { instantOf } from "@daybake/core/zones";
import type { SaleLine } from "@daybake/tills";
import type { Selectable } from "kysely";
import { after, type Clock, MINUTE, SECOND, todayAt } from "../../../platform/clock.ts";
import type { Store } from "../../../platform/database/tables/stores.ts";
import type { TillLinkTables } from "../../../platform/database/tables/till-links.ts";
import { enqueue, EVERY_MINUTE, type Job } from "../../../platform/jobs.ts";
import { unseal } from "../../../platform/secret.ts";
import type { Services } from "../../../platform/services.ts";
import { nightEnds, regularHours } from "../../sales/history/nights.ts";
import { importSales } from "../../sales/import-sales.ts";
import { findStore } from "../../stores/find-store.ts";
import { ordersMade, type Span, squareClient, squareRefusal } from "./client.ts";
import { orderReader } from "./order-lines.ts";

const HISTORY_DAYS = 1096;
/** A till that was offline sends its orders up to 72 hours late. */
const DAYS_READ_AGAIN = 3;
const BEFORE_THE_SHEET = 30 * MINUTE;
const RETRY_AFTER = 10 * MINUTE;

type Link = Selectable<TillLinkTables["squareLinks"]>;
type Timing = Pick<Store, "timezone" | "sheetTime">;

function isDue({ pulledThrough, retryAt }: Link, store: Timing, clock: Clock): boolean {
  if (retryAt && retryAt > clock.now()) return false;
  const today = todayAt(store, clock);
  const sheet = instantOf({ day: today, time: store.sheetTime }, store.timezone);
  const isTonightDue = after(sheet, -BEFORE_THE_SHEET) <= clock.now();
  return !pulledThrough || pulledThrough < addDays(today, isTonightDue ? -1 : -2);
}

export const findDuePulls: Job = {
  name: "find-due-square-pulls",
  schedule: EVERY_MINUTE,
  async run(services) {
    if (!services.config.SQUARE_URL) return;
    const links = await services.db
      .selectFrom("squareLinks")
      .innerJoin("stores", "stores.id", "squareLinks.storeId")
      .selectAll("squareLinks")
      .select(["timezone", "sheetTime"])
      .execute();
    for (const link of links.filter((one) => isDue(one, one, services.clock))) {
      await enqueue(services, link.pulledThrough ? pullNight : pullHistory, {
        storeId: link.storeId,
      });
    }
  },
};

export const pullNight: Job<{ storeId: string }> = {
  name: "pull-square-night",
  key: ({ storeId }) => storeId,
  run: (services, { storeId }) => pull(services, storeId),
};

/** A queue of its own, so that one store's years never hold up another's night. */
export const pullHistory: Job<{ storeId: string }> = {
  ...pullNight,
  name: "pull-square-history",
  options: { expireInSeconds: 3 * 60 * 60 },
};

async function pull(services: Services, storeId: string): Promise<void> {
  const { db, clock, log } = services;
  const store = await findStore(services, storeId);
  const link = await db
    .selectFrom("squareLinks")
    .selectAll()
    .where("storeId", "=", storeId)
    .executeTakeFirst();
  if (!store || !link || !isDue(link, store, clock)) return;

  // Connecting again seals the token anew, so this names the link that the pull began with.
  const { sealedToken } = link;
  const update = (on: Services, values: Partial<Link>) => {
    return on.db
      .updateTable("squareLinks")
      .set(values)
      .where((eb) => eb.and({ storeId, sealedToken }))
      .returning("storeId");
  };
  await update(services, { retryAt: after(clock.now(), RETRY_AFTER) }).execute();

  const today = todayAt(store, clock);
  const done = { pulledThrough: addDays(today, -1), retryAt: null, problem: null };
  try {
    const span = await spanToPull(services, store, link.pulledThrough, today);
    await importSales(services, store, salesAt(services, store, link, span), {
      name: `Square, ${link.locationName}`,
      source: "square",
      till: "Square",
      replace: true,
      async onLive(live) {
        await update(live, done).executeTakeFirstOrThrow(() => {
          return new Refusal("conflict", "Square was disconnected during a pull.");
        });
      },
    });
    await update(services, done).execute();
  } catch (error) {
    log.warn({ storeId, cause: String(error) }, "Could not pull sales from Square");
    await update(services, { problem: squareRefusal(error).message }).execute();
  }
}

/** Whole days up to yesterday, with yesterday's trade after midnight where the store has any. */
async function spanToPull(
  { db }: Services,
  store: Store,
  pulledThrough: Day | null,
  today: Day,
): Promise<Span> {
  const midnight = (day: Day): Date => instantOf({ day, time: "00:00" }, store.timezone);
  const first = pulledThrough
    ? addDays(pulledThrough, 1 - DAYS_READ_AGAIN)
    : addDays(today, -HISTORY_DAYS);
  const night = nightEnds(await regularHours(db, store.id))[weekdayOf(today)] ?? 0;
  return { from: midnight(first), until: after(midnight(today), night * SECOND) };
}

async function* salesAt(
  { config, secret }: Services,
  store: Store,
  link: Link,
  span: Span,
): AsyncGenerator<SaleLine> {
  const client = await squareClient(config, unseal(secret, link.sealedToken));
  const linesOf = orderReader(store);
  for await (const order of ordersMade(client, link.locationId, span)) yield* linesOf(order);
}
