import type { Store } from "./use-store";

const ROLE_NAMES = { owner: "Owner", manager: "Manager" };
const PLAN_NAMES = { basic: "Basic", plus: "Plus" };

export function describeStore({ role, plan }: Store): string {
  return `${ROLE_NAMES[role]} · ${PLAN_NAMES[plan]} plan`;
}
