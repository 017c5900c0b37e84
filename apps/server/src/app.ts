import { DSN_HEADER, SAMPLE_RATE_HEADER } from "@daybake/core/monitoring";
import { Refusal } from "@daybake/core/refusal";
import type { Hono } from "hono";
import { routePath } from "hono/route";
import { api } from "./api.ts";
import { todayAt } from "./platform/clock.ts";
import { answerError } from "./platform/http/errors.ts";
import { assertGated } from "./platform/http/gate.ts";
import { type BaseEnv, router } from "./platform/http/router.ts";
import { securityHeaders } from "./platform/http/security-headers.ts";
import type { Services } from "./platform/services.ts";

export type OnAnswered = (request: {
  method: string;
  /** The route's pattern, which holds no ids. */
  route: string;
  status: number;
  ms: number;
}) => void;

export function createApp(services: Services, onAnswered?: OnAnswered): Hono<BaseEnv> {
  assertGated(api.routes);
  const { SENTRY_DSN: dsn, SENTRY_SAMPLE_RATE: sampleRate } = services.config;
  let document: Promise<object> | undefined;
  return router()
    .use(securityHeaders(dsn), async (c, next) => {
      const started = performance.now();
      c.set("services", services);
      c.header("Cache-Control", "no-store");
      if (dsn) {
        c.header(DSN_HEADER, dsn);
        c.header(SAMPLE_RATE_HEADER, String(sampleRate));
      }
      await next();
      const ms = performance.now() - started;
      const request = { method: c.req.method, route: routePath(c), status: c.res.status, ms };
      services.log.debug(request, "Request");
      services.monitor?.reportLatency(request);
      onAnswered?.(request);
    })
    .route("/", api)
    .get("/openapi.json", async (c) => {
      document ??= import("./platform/http/openapi.ts").then(({ openApiDocument }) => {
        return openApiDocument(api.routes, todayAt({ timezone: "UTC" }, services.clock));
      });
      return c.json(await document);
    })
    .onError(answerError)
    .notFound((c) => answerError(new Refusal("not_found", "There is no such address."), c));
}
