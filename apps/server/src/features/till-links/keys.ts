import { type LocalMoment, localMoment } from "@daybake/core/zones";
import type { Store } from "../../platform/database/tables/stores.ts";
import { notFound } from "../../platform/http/errors.ts";
import { issueToken } from "../../platform/http/tokens.ts";
import type { Services } from "../../platform/services.ts";

export interface ListedKey {
  id: string;
  name: string;
  lastUsed: LocalMoment | null;
}

/** This is the only time that the key is shown. */
export async function createKey(
  { db, clock, secret }: Services,
  store: Store,
  name: string,
): Promise<{ id: string; key: string }> {
  const { id } = await db
    .insertInto("tillKeys")
    .values({ storeId: store.id, name, createdAt: clock.now() })
    .returning("id")
    .executeTakeFirstOrThrow();
  return { id, key: issueToken(secret, "till", id) };
}

export async function listKeys({ db }: Services, store: Store): Promise<ListedKey[]> {
  const keys = await db
    .selectFrom("tillKeys")
    .select(["id", "name", "usedAt"])
    .where("storeId", "=", store.id)
    .orderBy("createdAt")
    .execute();
  return keys.map(({ usedAt, ...key }) => {
    return { ...key, lastUsed: usedAt && localMoment(usedAt, store.timezone) };
  });
}

/** Gives the key's name. */
export async function noteUsed({ db, clock }: Services, keyId: string): Promise<string> {
  const { name } = await db
    .updateTable("tillKeys")
    .set({ usedAt: clock.now() })
    .where("id", "=", keyId)
    .returning("name")
    .executeTakeFirstOrThrow(notFound("Key"));
  return name;
}

export async function revokeKey({ db }: Services, store: Store, id: string): Promise<void> {
  await db
    .deleteFrom("tillKeys")
    .where((eb) => eb.and({ storeId: store.id, id }))
    .returning("id")
    .executeTakeFirstOrThrow(notFound("Key"));
}
