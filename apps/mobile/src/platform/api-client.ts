import { Refusal, type RefusalBody } from "@daybake/core/refusal";
import { ROLE_REFUSAL } from "@daybake/core/roles";
import { RATE_LIMITED } from "@daybake/core/sign-in";
import type { Api } from "@daybake/server/api";
import { hc } from "hono/client";
import { SOMETHING_WENT_WRONG, Unreachable } from "./failure";
import { noteCall } from "./monitoring";
import { noteAnswer } from "./network";
import { SERVER_ADDRESS } from "./server-address";

const TIMEOUT_SECONDS = 8;

interface Bearer {
  token: () => string | undefined;
  /** The server no longer accepts the token. */
  onRejected: () => unknown;
}

/** The typed client. A call throws a `Refusal` unless it succeeded, or `Unreachable`. */
export function createApiClient({ token, onRejected }: Bearer) {
  async function send(url: RequestInfo | URL, init?: RequestInit): Promise<Response> {
    const sentToken = token();
    const headers = new Headers(init?.headers);
    if (sentToken) headers.set("Authorization", `Bearer ${sentToken}`);
    const signal = init?.signal ?? AbortSignal.timeout(TIMEOUT_SECONDS * 1000);

    const started = Date.now();
    const response = await fetch(url, { ...init, headers, signal }).catch(unreachable);
    noteAnswer();
    noteCall(init?.method ?? "GET", started, response);
    if (response.ok || response.status === 304) return response;

    const failure = await failureOf(response);
    const rejected = failure instanceof Refusal && failure.code === "unauthenticated";
    // A late answer to an earlier token must not end a newer session.
    if (rejected && sentToken === token()) onRejected();
    throw failure;
  }
  return hc<Api>(SERVER_ADDRESS, { fetch: send });
}

function unreachable(): never {
  throw new Unreachable();
}

async function failureOf(response: Response): Promise<Error> {
  const body: Partial<RefusalBody> | null = await response.json().catch(() => null);
  const { error = SOMETHING_WENT_WRONG, code, field } = body ?? {};
  if (code) return new Refusal(code === "internal" ? "unavailable" : code, error, field);
  // The rest come from a proxy in front of the server.
  if (response.status === 403) return new Refusal("role", ROLE_REFUSAL);
  if (response.status === 429) return new Refusal("rate_limited", RATE_LIMITED);
  if (response.status === 413) return new Refusal("too_large", "That is too large to send.");
  return new Unreachable();
}

/** The body of an answer: `json(api.me.$get())`. */
export async function json<Body>(call: Promise<{ json: () => Promise<Body> }>): Promise<Body> {
  return (await call).json().catch(unreachable);
}

/** Options for a call that sends raw bytes and may take longer than the usual 8 s. */
export function upload(body: BodyInit, timeoutSeconds: number): { init: RequestInit } {
  return { init: { body, signal: AbortSignal.timeout(timeoutSeconds * 1000) } };
}

/** Options for a call that may take longer than the usual 8 s. */
export function within(timeoutSeconds: number): { init: RequestInit } {
  return { init: { signal: AbortSignal.timeout(timeoutSeconds * 1000) } };
}
