import { Refusal } from "@daybake/core/refusal";
import type { Hono } from "hono";
import { routePath } from "hono/route";
import { api } from "./api.ts";
import { answerError } from "./platform/http/errors.ts";
import { assertGated } from "./platform/http/gate.ts";
import { type BaseEnv, router } from "./platform/http/router.ts";
import { securityHeaders } from "./platform/http/security-headers.ts";
import type { Services } from "./platform/services.ts";

export function createApp(services: Services): Hono<BaseEnv> {
  assertGated(api.routes);
  return router()
    .use(securityHeaders, async (c, next) => {
      const started = performance.now();
      c.set("services", services);
      c.header("Cache-Control", "no-store");
      await next();
      const ms = Math.round(performance.now() - started);
      const request = { method: c.req.method, route: routePath(c), status: c.res.status, ms };
      services.log.debug(request, "Request");
    })
    .route("/", api)
    .onError(answerError)
    .notFound((c) => answerError(new Refusal("not_found", "There is no such address."), c));
}
