import { atomically, type Services } from "../../platform/services.ts";
import { enrol, holdStaff } from "./staff.ts";

/** For the operator, who needs nobody's permission. Someone already listed is promoted. */
export function addOwner(
  outer: Services,
  storeId: string,
  { email, name }: { email: string; name?: string },
): Promise<void> {
  return atomically(outer, async (services) => {
    const listed = (await holdStaff(services, storeId)).find((person) => person.email === email);
    const knownAs = name || listed?.name || email.slice(0, email.indexOf("@"));
    await enrol(services, storeId, { name: knownAs, email, role: "owner" });
  });
}
