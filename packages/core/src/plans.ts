export const PLANS = ["basic", "plus"] as const;
export type Plan = (typeof PLANS)[number];

export function planIncludes(plan: Plan, needed: Plan): boolean {
  return PLANS.indexOf(plan) >= PLANS.indexOf(needed);
}
