import { Refusal } from "@daybake/core/refusal";
import type { Selectable, Updateable } from "kysely";
import { MINUTE } from "../../platform/clock.ts";
import type { Schema } from "../../platform/database/schema.ts";
import type { Services } from "../../platform/services.ts";

export type Attempts = Selectable<Schema["signInAttempts"]>;
export type AttemptChanges = Updateable<Schema["signInAttempts"]>;

/** The email's row, locked until the transaction ends, so that tries are counted one by one. */
export function holdAttempts({ db, clock }: Services, email: string): Promise<Attempts> {
  const touchedAt = clock.now();
  return db
    .insertInto("signInAttempts")
    .values({ email, touchedAt })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ touchedAt }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function saveAttempts(
  { db }: Services,
  email: string,
  changes: AttemptChanges,
): Promise<void> {
  await db.updateTable("signInAttempts").set(changes).where("email", "=", email).execute();
}

export async function forgetAttempts({ db }: Services, email: string): Promise<void> {
  await db.deleteFrom("signInAttempts").where("email", "=", email).execute();
}

export function lockRefusal(lockedUntil: Date | null | undefined, now: Date): Refusal | undefined {
  if (!lockedUntil || lockedUntil <= now) return undefined;
  const minutes = Math.ceil((lockedUntil.getTime() - now.getTime()) / MINUTE);
  const wait = minutes === 1 ? "a minute" : `${minutes} minutes`;
  return new Refusal("locked", `Too many wrong codes. Try again in ${wait}.`);
}
