import type { PrefChanges } from "@daybake/core/account";
import type { Day } from "@daybake/core/days";
import { Refusal } from "@daybake/core/refusal";
import { todayAt } from "../../platform/clock.ts";
import type { User } from "../../platform/http/gate.ts";
import type { Services } from "../../platform/services.ts";
import { storesOf, type UserStore } from "../stores/user-stores.ts";

export interface Prefs {
  emailSheet: boolean;
  biometricLock: boolean;
  lastStoreId: string | null;
}

export interface Profile {
  id: string;
  email: string;
  name: string;
  prefs: Prefs;
  stores: (Pick<UserStore, "id" | "name" | "role" | "plan" | "currency" | "memberId"> & {
    today: Day;
  })[];
}

export async function readProfile(services: Services, user: User): Promise<Profile> {
  const [stores, prefs] = await Promise.all([
    storesOf(services, user.id),
    services.db
      .selectFrom("userPrefs")
      .select(["emailSheet", "biometricLock", "lastStoreId"])
      .where("authUserId", "=", user.id)
      .executeTakeFirstOrThrow(),
  ]);
  const current = stores.find((store) => store.id === prefs.lastStoreId);
  return {
    id: user.id,
    email: user.email,
    name: (current ?? stores[0])?.memberName ?? user.email,
    prefs: { ...prefs, lastStoreId: current?.id ?? null },
    stores: stores.map((store) => {
      const { id, name, role, plan, currency, memberId } = store;
      return { id, name, role, plan, currency, memberId, today: todayAt(store, services.clock) };
    }),
  };
}

export async function changePrefs(
  services: Services,
  user: User,
  changes: PrefChanges,
): Promise<void> {
  if (changes.lastStoreId) {
    const stores = await storesOf(services, user.id);
    if (!stores.some((store) => store.id === changes.lastStoreId)) {
      throw new Refusal("not_found", "Store not found.");
    }
  }
  await services.db
    .updateTable("userPrefs")
    .set({ ...changes, authUserId: user.id })
    .where("authUserId", "=", user.id)
    .execute();
}
