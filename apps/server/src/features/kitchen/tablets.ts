import { type LocalMoment, localMoment } from "@daybake/core/zones";
import { after, MINUTE } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import { notFound } from "../../platform/http/errors.ts";
import type { Services } from "../../platform/services.ts";

const SEEN_NOTED_EVERY = MINUTE;
const ONLINE_WITHIN = 3 * MINUTE;

export interface TabletEntry {
  id: string;
  name: string;
  lastSeen: LocalMoment;
  online: boolean;
}

export function pairedTablets({ db }: Services, storeId: string) {
  return db
    .selectFrom("tablets")
    .selectAll()
    .where("storeId", "=", storeId)
    .where("revokedAt", "is", null);
}

export async function listTablets(services: Services, store: Store): Promise<TabletEntry[]> {
  const tablets = await pairedTablets(services, store.id).orderBy("pairedAt").execute();
  const recently = after(services.clock.now(), -ONLINE_WITHIN);
  return tablets.map(({ id, name, pairedAt, lastSeenAt }) => {
    const seenAt = lastSeenAt ?? pairedAt;
    return { id, name, lastSeen: localMoment(seenAt, store.timezone), online: seenAt > recently };
  });
}

/** Returns the tablet's name. Most calls write nothing. */
export async function noteSeen({ db, clock }: Services, tabletId: string): Promise<string> {
  const now = clock.now();
  const { name, lastSeenAt } = await db
    .selectFrom("tablets")
    .select(["name", "lastSeenAt"])
    .where("id", "=", tabletId)
    .executeTakeFirstOrThrow();
  if (!lastSeenAt || lastSeenAt <= after(now, -SEEN_NOTED_EVERY)) {
    await db.updateTable("tablets").set({ lastSeenAt: now }).where("id", "=", tabletId).execute();
  }
  return name;
}

export async function revokeTablet(
  { db, clock }: Services,
  storeId: string,
  tabletId: string,
): Promise<void> {
  await db
    .updateTable("tablets")
    .set({ revokedAt: clock.now() })
    .where("storeId", "=", storeId)
    .where("id", "=", tabletId)
    .returning("id")
    .executeTakeFirstOrThrow(notFound("Tablet"));
}
