import { SIGN_IN_ROLES } from "@daybake/core/roles";
import type { Expression } from "kysely";
import type { Database } from "../../platform/database/connection.ts";
import type { Services } from "../../platform/services.ts";

/** The value for a staff row's `authUserId`: null until someone signs in with that email. */
export function userWithEmail(db: Database, email: string | null): Expression<string | null> {
  return db.selectFrom("users").select("id").where("email", "=", email).$asScalar();
}

export async function maySignIn({ db }: Services, email: string): Promise<boolean> {
  const member = await db
    .selectFrom("staffMembers")
    .select("id")
    .where("email", "=", email)
    .where("status", "=", "active")
    .where("role", "in", SIGN_IN_ROLES)
    .executeTakeFirst();
  return member !== undefined;
}

/** The id of the user with this email, made at the first sign-in and linked to its staff rows. */
export async function ensureUser({ db, clock }: Services, email: string): Promise<string> {
  const { id } = await db
    .insertInto("users")
    .values({ email, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  await db
    .insertInto("userPrefs")
    .values({ authUserId: id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db.updateTable("staffMembers").set({ authUserId: id }).where("email", "=", email).execute();
  return id;
}
