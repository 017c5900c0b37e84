import { Refusal } from "@daybake/core/refusal";

/** The server gave no answer in time. What was sent may or may not have arrived. */
export class Unreachable extends Error {
  constructor(message = "Can't reach the server. Check your connection and try again.") {
    super(message);
    this.name = "Unreachable";
  }
}

export const SOMETHING_WENT_WRONG = "Something went wrong. Try again.";

/** What to tell the user. */
export function messageOf(error: unknown): string {
  const isForUsers = error instanceof Refusal || error instanceof Unreachable;
  return isForUsers ? error.message : SOMETHING_WENT_WRONG;
}

/** After such an answer, what was loaded earlier must not be shown. */
export function deniesAccess(error: unknown): boolean {
  return (
    error instanceof Refusal &&
    ["unauthenticated", "role", "plan", "not_found"].includes(error.code)
  );
}
