import { Refusal, type RefusalBody, type RefusalCode } from "@daybake/core/refusal";
import type { Context } from "hono";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { outageOf } from "../outages.ts";
import type { BaseEnv } from "./router.ts";

const STATUS: Record<RefusalCode, ContentfulStatusCode> = {
  invalid: 400,
  unauthenticated: 401,
  wrong_code: 401,
  role: 403,
  plan: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  locked: 429,
  rate_limited: 429,
  unavailable: 503,
};

export function answerError(error: Error, c: Context<BaseEnv>): Response {
  if (error instanceof Refusal) {
    const body: RefusalBody = { error: error.message, code: error.code, field: error.field };
    return c.json(body, STATUS[error.code]);
  }
  c.var.services.log.error({ err: error }, "A request failed");
  c.var.services.monitor?.reportError(error);
  const outage = outageOf(error);
  if (outage) return answerError(outage, c);
  const body: RefusalBody = { error: "Something went wrong on our side.", code: "internal" };
  return c.json(body, 500);
}

/** For `executeTakeFirstOrThrow`. */
export function notFound(what: string): () => Refusal {
  return () => new Refusal("not_found", `${what} not found.`);
}
