import { id } from "@daybake/core/fields";
import { Refusal } from "@daybake/core/refusal";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";

/** For jobs, whose store may have been erased since. Routes get their store from the gate. */
export function findStore({ db }: Services, storeId: string): Promise<Store | undefined> {
  return db.selectFrom("stores").selectAll().where("id", "=", storeId).executeTakeFirst();
}

/** For commands, where the id is whatever the operator typed. */
export async function requireStore(services: Services, storeId: string): Promise<Store> {
  const store =
    id("Store").isValidSync(storeId, { strict: true }) && (await findStore(services, storeId));
  if (!store) throw new Refusal("not_found", `No store has the id "${storeId}".`);
  return store;
}
