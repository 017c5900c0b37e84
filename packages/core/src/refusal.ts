export type RefusalCode =
  | "invalid"
  | "unauthenticated"
  | "wrong_code"
  | "role"
  | "plan"
  | "not_found"
  | "conflict"
  | "too_large"
  | "locked"
  | "rate_limited"
  | "unavailable";

/** How a refusal travels over HTTP. `field` names the form field that it belongs beside. */
export interface RefusalBody {
  error: string;
  code: RefusalCode | "internal";
  field?: string;
}

/** A request that Daybake turns down, with a message written for the person who made it. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly field: string | undefined;

  constructor(code: RefusalCode, message: string, field?: string) {
    super(message);
    this.name = "Refusal";
    this.code = code;
    this.field = field;
  }
}
