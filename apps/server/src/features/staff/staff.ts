import { Refusal } from "@daybake/core/refusal";
import {
  MAX_STAFF,
  refuseEdit,
  refuseGrant,
  refuseRemoval,
  type StaffDetails,
  type StaffEntry,
} from "@daybake/core/staff";
import { violates } from "../../platform/database/connection.ts";
import { takeTurn } from "../../platform/database/lock.ts";
import { notFound } from "../../platform/http/errors.ts";
import type { Member } from "../../platform/http/gate.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { userWithEmail } from "../sign-in/users.ts";

export interface StaffMember extends StaffEntry {
  name: string;
}

const COLUMNS = ["id", "name", "email", "role", "status"] as const;

/** Removed people who have no email cannot be added again, so they are left out. */
export function listStaff({ db }: Services, storeId: string): Promise<StaffMember[]> {
  return db
    .selectFrom("staffMembers")
    .select(COLUMNS)
    .where("storeId", "=", storeId)
    .where((eb) => eb("status", "=", "active").or("email", "is not", null))
    .orderBy((eb) => eb.fn("lower", ["name"]))
    .execute();
}

/** The list, which nobody else can change until the caller's transaction ends. */
export async function holdStaff(services: Services, storeId: string): Promise<StaffMember[]> {
  await takeTurn(services.db, `staff ${storeId}`);
  return listStaff(services, storeId);
}

/** Reads the actor again under the lock, since another owner may just have changed their row. */
function asMember<Result>(
  outer: Services,
  storeId: string,
  member: Member,
  change: (services: Services, actor: StaffEntry, staff: StaffMember[]) => Promise<Result>,
): Promise<Result> {
  return atomically(outer, async (services) => {
    const staff = await holdStaff(services, storeId);
    const actor = await services.db
      .selectFrom("staffMembers")
      .select(COLUMNS)
      .where("id", "=", member.id)
      .where("authUserId", "=", member.userId)
      .where("status", "=", "active")
      .where("role", "<>", "crew")
      .executeTakeFirstOrThrow(notFound("Store"));
    return change(services, actor, staff);
  });
}

function activeIn(staff: StaffMember[], id: string): StaffMember {
  const person = staff.find((entry) => entry.id === id && entry.status === "active");
  if (!person) throw notFound("Person")();
  return person;
}

function emailTaken(): Refusal {
  return new Refusal("conflict", "This email is already on the staff list.", "email");
}

/** Puts a person on the list, or back on it, with no regard to who asks. */
export function enrol(
  { db, clock }: Services,
  storeId: string,
  { email = null, ...details }: StaffDetails,
): Promise<StaffMember> {
  const row = {
    ...details,
    email,
    status: "active",
    authUserId: userWithEmail(db, email),
  } as const;
  return db
    .insertInto("staffMembers")
    .values({ ...row, storeId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.columns(["email", "storeId"]).doUpdateSet(row))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export function addStaff(
  outer: Services,
  storeId: string,
  member: Member,
  details: StaffDetails,
): Promise<StaffMember> {
  return asMember(outer, storeId, member, (services, actor, staff) => {
    const refusal = refuseGrant(actor, details.role);
    if (refusal) throw refusal;
    const active = staff.filter(({ status }) => status === "active");
    if (details.email && active.some(({ email }) => email === details.email)) throw emailTaken();
    if (active.length >= MAX_STAFF) {
      throw new Refusal("too_large", `A staff list can have up to ${MAX_STAFF} people.`);
    }
    return enrol(services, storeId, details);
  });
}

export function editStaff(
  outer: Services,
  storeId: string,
  member: Member,
  id: string,
  details: StaffDetails,
): Promise<StaffMember> {
  return asMember(outer, storeId, member, ({ db }, actor, staff) => {
    const refusal = refuseEdit(actor, activeIn(staff, id), details, staff);
    if (refusal) throw refusal;
    const email = details.email ?? null;
    return db
      .updateTable("staffMembers")
      .set({ ...details, email, authUserId: userWithEmail(db, email) })
      .where("id", "=", id)
      .returning(COLUMNS)
      .executeTakeFirstOrThrow()
      .catch((error: unknown) => {
        throw violates(error, "one_email_a_store") ? emailTaken() : error;
      });
  });
}

export function removeStaff(
  outer: Services,
  storeId: string,
  member: Member,
  id: string,
): Promise<void> {
  return asMember(outer, storeId, member, async ({ db }, actor, staff) => {
    const refusal = refuseRemoval(actor, activeIn(staff, id));
    if (refusal) throw refusal;
    await db.updateTable("staffMembers").set({ status: "removed" }).where("id", "=", id).execute();
  });
}
