import { rm } from "node:fs/promises";
import { join } from "node:path";
import type { Plan } from "@daybake/core/plans";
import { sql } from "kysely";
import type { Store } from "../../platform/database/tables/stores.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { PHOTO_FOLDERS } from "../photos/files.ts";

type ListedStore = Pick<Store, "id" | "name" | "plan" | "timezone"> & { owners: string[] };

export function listStores({ db }: Services): Promise<ListedStore[]> {
  const owners = sql<string[]>`array(
    select email from staff_members
    where store_id = stores.id and role = 'owner' and status = 'active' order by email)`;
  return db
    .selectFrom("stores")
    .select(["id", "name", "plan", "timezone", owners.as("owners")])
    .orderBy("name")
    .execute();
}

export async function changePlan({ db }: Services, store: Store, plan: Plan): Promise<void> {
  await db.updateTable("stores").set({ plan }).where("id", "=", store.id).execute();
}

/** Its people can now delete their accounts. One with no other store goes with its last session. */
export function eraseStore(services: Services, store: Store): Promise<void> {
  return atomically(services, async ({ db, config }) => {
    await db.deleteFrom("stores").where("id", "=", store.id).execute();
    for (const folder of Object.values(PHOTO_FOLDERS)) {
      await rm(join(config.DAYBAKE_DATA, folder, store.id), { recursive: true, force: true });
    }
  });
}
