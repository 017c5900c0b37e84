import { Refusal } from "@daybake/core/refusal";
import { RATE_LIMITED } from "@daybake/core/sign-in";
import type { Context, MiddlewareHandler } from "hono";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { BaseEnv } from "./router.ts";

const GUESSES_PER_MINUTE = 60;

const limiters = new WeakMap<object, RateLimiterMemory>();

/** Each trusted proxy appends the address that called it. Anything before those can be forged. */
function addressOf(c: Context<BaseEnv>): string {
  const proxies = c.var.services.config.TRUSTED_PROXIES;
  const forwarded = proxies > 0 && c.req.header("X-Forwarded-For")?.split(",").at(-proxies)?.trim();
  return forwarded || (c.env.incoming?.socket.remoteAddress ?? "");
}

/** For routes where a secret could be guessed. They share one allowance for each address. */
export const limitGuesses: MiddlewareHandler<BaseEnv> = async (c, next) => {
  const { services } = c.var;
  const limiter =
    limiters.get(services) ?? new RateLimiterMemory({ points: GUESSES_PER_MINUTE, duration: 60 });
  limiters.set(services, limiter);
  await limiter.consume(addressOf(c)).catch(() => {
    c.header("Retry-After", "60");
    throw new Refusal("rate_limited", RATE_LIMITED);
  });
  await next();
};
