import * as yup from "yup";
import { choice, email, id, text } from "./fields.ts";
import { Refusal } from "./refusal.ts";
import { type Role, ROLES } from "./roles.ts";

export const MAX_STAFF = 500;

export const staffSchema = yup.object({
  name: text("Name", 100).required(),
  email: email()
    .nullable()
    .transform((value: unknown) => (value === "" ? null : value))
    .when("role", ([role], field) => {
      return role === "crew"
        ? field
        : field.required("Owners and managers need an email to sign in.");
    }),
  role: choice("Role", ROLES).required(),
});

export const newStaffSchema = staffSchema.shape({ storeId: id("Store").required() });

export type StaffDetails = yup.InferType<typeof staffSchema>;

export interface StaffEntry {
  id: string;
  email: string | null;
  role: Role;
  status: "active" | "removed";
}

type Actor = Pick<StaffEntry, "id" | "role">;

export function isLastOwner(person: StaffEntry, staff: readonly StaffEntry[]): boolean {
  const owners = staff.filter(({ role, status }) => role === "owner" && status === "active");
  return owners.length === 1 && owners[0]?.id === person.id;
}

export function grantableRoles(actor: Actor): Role[] {
  return ROLES.filter((role) => role !== "owner" || actor.role === "owner");
}

// Each rule gives its refusal, or nothing where the change is allowed. The app shows the same words.

export function refuseGrant(actor: Actor, role: Role): Refusal | undefined {
  if (grantableRoles(actor).includes(role)) return undefined;
  return new Refusal("role", "Only an owner can make someone an owner.", "role");
}

export function refuseTouching(actor: Actor, person: StaffEntry): Refusal | undefined {
  if (person.role !== "owner" || actor.role === "owner") return undefined;
  return new Refusal("role", "Only an owner can edit or remove an owner.");
}

export function refuseEdit(
  actor: Actor,
  person: StaffEntry,
  details: StaffDetails,
  staff: readonly StaffEntry[],
): Refusal | undefined {
  const refusal = refuseTouching(actor, person) ?? refuseGrant(actor, details.role);
  if (refusal || !isLastOwner(person, staff)) return refusal;
  const message = "This is the store's only owner. Make someone else an owner first.";
  if (details.role !== "owner") return new Refusal("conflict", message, "role");
  if (details.email !== person.email) return new Refusal("conflict", message, "email");
  return undefined;
}

/** The last owner is safe too: only an owner may remove one, and never themself. */
export function refuseRemoval(actor: Actor, person: StaffEntry): Refusal | undefined {
  if (person.id !== actor.id) return refuseTouching(actor, person);
  return new Refusal("conflict", "You can't remove yourself from the staff list.");
}
