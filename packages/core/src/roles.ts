export const ROLES = ["owner", "manager", "crew"] as const;
export type Role = (typeof ROLES)[number];

/** Crew are on the staff list, but work from the kitchen tablet. */
export const SIGN_IN_ROLES = ["owner", "manager"] as const;
export type SignInRole = (typeof SIGN_IN_ROLES)[number];

export const ROLE_REFUSAL = "Not available for your role.";
