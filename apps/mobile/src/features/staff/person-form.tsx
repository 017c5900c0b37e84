import { grantableRoles, staffSchema } from "@daybake/core/staff";
import type { ReactNode } from "react";
import { EditOne } from "@/features/frame/edit-one";
import { useStore } from "@/features/stores/use-store";
import { ChoiceField, TextField } from "@/ui/form/fields";
import { FormScreen } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { type Person, ROLE_NAMES, useSavePerson, useStaff } from "./staff";

const ROLE_DETAILS = {
  owner: "Does everything, and can make other owners.",
  manager: "Does everything except change an owner.",
  crew: "Works from the kitchen tablet and does not sign in.",
};

export function PersonForm({ person }: { person?: Person }): ReactNode {
  const { memberId, role } = useStore();
  const form = useForm(staffSchema, {
    name: person?.name ?? "",
    email: person?.email ?? "",
    role: person?.role ?? "crew",
  });
  const roles = grantableRoles({ id: memberId, role }).map((value) => ({
    value,
    label: ROLE_NAMES[value],
    detail: ROLE_DETAILS[value],
  }));
  return (
    <FormScreen
      title={person ? "Edit person" : "Add a person"}
      back="/staff"
      form={form}
      onSubmit={useSavePerson(person?.id).submit}
    >
      <TextField form={form} name="name" label="Name" />
      <TextField form={form} name="email" label="Email" email hint="Crew can do without one." />
      <ChoiceField form={form} name="role" label="Role" options={roles} />
    </FormScreen>
  );
}

export function EditPerson(): ReactNode {
  return (
    <EditOne title="Edit person" back="/staff" query={useStaff()} among={(staff) => staff}>
      {(person) => <PersonForm person={person} />}
    </EditOne>
  );
}
