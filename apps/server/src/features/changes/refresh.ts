// A store's figures and drafts are derived. Whatever changes their inputs says so here.
import type { Day } from "@daybake/core/days";
import { takeTurn } from "../../platform/database/lock.ts";
import { enqueue, EVERY_MINUTE, type Job } from "../../platform/jobs.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { refreshFigures } from "../figures/refresh-figures.ts";
import { refreshDrafts } from "../sheets/drafts.ts";
import { findStore } from "../stores/find-store.ts";

/** As `since`, for a change that reaches all of history, such as a till item's new product. */
export const ALL_HISTORY: Day = "1000-01-01";

/**
 * Call it in the transaction that makes the change. `since` is the first day whose figures it
 * touches. Leave it out where only drafts are affected.
 */
export async function storeChanged(
  services: Services,
  storeId: string,
  since?: Day,
): Promise<void> {
  await services.db.insertInto("storeChanges").values({ storeId, since }).execute();
  await enqueue(services, refreshJob, { storeId });
}

/**
 * Brings figures and drafts up to date. With nothing to do it costs one query, so reads call it.
 * A caller that must store no sheet leaves the drafts for `"later"`, to the job.
 */
export async function refreshStore(
  outer: Services,
  storeId: string,
  { drafts = "now" }: { drafts?: "now" | "later" } = {},
): Promise<void> {
  const pending = outer.db.selectFrom("storeChanges").select("id").where("storeId", "=", storeId);
  if (!(await pending.limit(1).executeTakeFirst())) return;

  await atomically(outer, async (services) => {
    await takeTurn(services.db, `store ${storeId}`);
    const changes = await services.db
      .deleteFrom("storeChanges")
      .where("storeId", "=", storeId)
      .returning("since")
      .execute();
    const store = await findStore(services, storeId);
    if (!store || changes.length === 0) return;

    const [since] = changes.flatMap((change) => change.since ?? []).toSorted();
    if (since) await refreshFigures(services, store, since);
    if (drafts === "now") await refreshDrafts(services, store);
    else await storeChanged(services, storeId);
  });
}

export const refreshJob: Job<{ storeId: string }> = {
  name: "refresh-store",
  key: ({ storeId }) => storeId,
  run: (services, { storeId }) => refreshStore(services, storeId),
};

/** A change can merge into a job that starts before the change commits. This picks it up. */
export const refreshLeftBehind: Job = {
  name: "refresh-left-behind",
  schedule: EVERY_MINUTE,
  async run(services) {
    const stores = await services.db
      .selectFrom("storeChanges")
      .select("storeId")
      .distinct()
      .execute();
    for (const store of stores) await enqueue(services, refreshJob, store);
  },
};
