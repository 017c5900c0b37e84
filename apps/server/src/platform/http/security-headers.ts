import type { MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";

/** The web build keeps its token in local storage, so no script but our own may run. */
export function securityHeaders(crashReportsTo?: string): MiddlewareHandler {
  const outside = crashReportsTo ? [new URL(crashReportsTo).origin] : [];
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      // React Native for Web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "blob:", "data:"],
      connectSrc: ["'self'", "blob:", "data:", ...outside],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
    xFrameOptions: "DENY",
  });
}
