import type { Day } from "@daybake/core/days";
import { Refusal } from "@daybake/core/refusal";
import { tidyText } from "@daybake/tills";
import type { Store } from "../../../platform/database/tables/stores.ts";
import { enqueue } from "../../../platform/jobs.ts";
import { seal } from "../../../platform/secret.ts";
import { atomically, type Services } from "../../../platform/services.ts";
import { squareClient, squareRefusal } from "./client.ts";
import { pullHistory } from "./pull.ts";

export interface SquareState {
  locationName: string;
  /** Null while its history is being read. */
  pulledThrough: Day | null;
  problem: string | null;
}

export interface SquareChoice {
  /** Empty once connected. Otherwise, connect again with the id of one of these. */
  locations: { id: string; name: string }[];
}

/** Checks the token with Square, and starts reading the location's history. */
export async function connectSquare(
  outer: Services,
  store: Store,
  { token, locationId }: { token: string; locationId?: string },
): Promise<SquareChoice> {
  const client = await squareClient(outer.config, token);
  const answer = await client.locations.list().catch((error: unknown) => {
    throw squareRefusal(error);
  });
  const locations = (answer.locations ?? []).flatMap(({ id, name, status, currency }) => {
    const isWanted = locationId ? id === locationId : status !== "INACTIVE";
    return id && isWanted ? { id, name: tidyText(name ?? id), currency } : [];
  });
  const [location] = locations;
  if (!location) throw new Refusal("invalid", "This Square account has no such location.");
  if (locations.length > 1) return { locations: locations.map(({ id, name }) => ({ id, name })) };
  if (location.currency !== store.currency) {
    const cause = `${location.name} sells in ${location.currency}`;
    throw new Refusal("invalid", `${cause}, and this store in ${store.currency}.`);
  }

  await atomically(outer, async (services) => {
    const link = {
      sealedToken: seal(services.secret, token),
      locationId: location.id,
      locationName: location.name,
      pulledThrough: null,
      retryAt: null,
      problem: null,
    };
    await services.db
      .insertInto("squareLinks")
      .values({ storeId: store.id, ...link })
      .onConflict((clash) => clash.column("storeId").doUpdateSet(link))
      .execute();
    await enqueue(services, pullHistory, { storeId: store.id });
  });
  return { locations: [] };
}

/** Erases the token. The sales that it brought stay. */
export async function disconnectSquare({ db }: Services, store: Store): Promise<void> {
  await db.deleteFrom("squareLinks").where("storeId", "=", store.id).execute();
}

export async function squareState({ db }: Services, store: Store): Promise<SquareState | null> {
  const link = await db
    .selectFrom("squareLinks")
    .select(["locationName", "pulledThrough", "problem"])
    .where("storeId", "=", store.id)
    .executeTakeFirst();
  return link ?? null;
}
