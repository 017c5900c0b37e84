import { Refusal } from "@daybake/core/refusal";
import { isLastOwner } from "@daybake/core/staff";
import type { User } from "../../platform/http/gate.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { forgetAttempts } from "../sign-in/attempts.ts";
import { holdStaff } from "../staff/staff.ts";
import { storesOf } from "../stores/user-stores.ts";

const NAMELESS = "Former staff";

/** The stores that would be left with no owner. Inside a transaction, the answer holds to its end. */
export async function soleOwnerOf(
  services: Services,
  user: User,
): Promise<{ id: string; name: string }[]> {
  const stores = await storesOf(services, user.id);
  const blocking = [];
  // In one order for everyone, so that two deletions cannot wait for each other.
  for (const { id, name } of stores.toSorted((a, b) => a.id.localeCompare(b.id))) {
    const staff = await holdStaff(services, id);
    if (staff.some((person) => person.email === user.email && isLastOwner(person, staff))) {
      blocking.push({ id, name });
    }
  }
  return blocking;
}

/** Erases the person. What they recorded stays with the store, without their name. */
export function deleteAccount(outer: Services, user: User): Promise<void> {
  return atomically(outer, async (services) => {
    const blocking = await soleOwnerOf(services, user);
    if (blocking.length > 0) {
      const names = new Intl.ListFormat("en").format(blocking.map(({ name }) => name));
      throw new Refusal(
        "conflict",
        `You are the only owner of ${names}. Make someone else an owner, or ask support to close the store.`,
      );
    }

    const { db } = services;
    await db
      .updateTable("staffMembers")
      .set({ name: NAMELESS, email: null, authUserId: null, status: "removed" })
      .where("email", "=", user.email)
      .execute();
    await db
      .updateTable("dayNotes")
      .set({ author: NAMELESS })
      .where("createdBy", "=", user.id)
      .execute();
    await db.deleteFrom("outbox").where("recipient", "=", user.email).execute();
    await forgetAttempts(services, user.email);
    // Sessions, preferences and support messages go with it.
    await db.deleteFrom("users").where("id", "=", user.id).execute();
  });
}
