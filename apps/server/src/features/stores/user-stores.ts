import { SIGN_IN_ROLES, type SignInRole } from "@daybake/core/roles";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";

export type UserStore = Store & { role: SignInRole; memberId: string; memberName: string };

/** The stores that a user may open, by name. */
export function storesOf({ db }: Services, userId: string): Promise<UserStore[]> {
  return db
    .selectFrom("staffMembers as staff")
    .innerJoin("stores", "stores.id", "staff.storeId")
    .selectAll("stores")
    .select(["staff.role", "staff.id as memberId", "staff.name as memberName"])
    .where("staff.authUserId", "=", userId)
    .where("staff.status", "=", "active")
    .where("staff.role", "in", SIGN_IN_ROLES)
    .$narrowType<{ role: SignInRole }>()
    .orderBy("stores.name")
    .execute();
}
