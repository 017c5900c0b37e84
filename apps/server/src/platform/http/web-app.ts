import { fileURLToPath } from "node:url";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { compress } from "hono/compress";

const WEB_BUILD = fileURLToPath(new URL("../../../../mobile/dist", import.meta.url));

// Expo puts a hash of the content into these files' names.
const NEVER_CHANGES = /^\/app\/(_expo\/static|assets)\//;

/** The Expo app's web build: a single page under `/app/`. */
export function webApp(): Hono {
  const index = serveStatic({ root: WEB_BUILD, path: "index.html" });
  return new Hono()
    .get("/", (c) => c.redirect("/app/"))
    .get(
      "/app/*",
      compress(),
      async (c, next) => {
        await next();
        const immutable = c.res.ok && NEVER_CHANGES.test(c.req.path);
        c.header("Cache-Control", immutable ? "public, max-age=31536000, immutable" : "no-cache");
      },
      serveStatic({ root: WEB_BUILD, rewriteRequestPath: (path) => path.slice("/app".length) }),
      (c, next) => (NEVER_CHANGES.test(c.req.path) ? next() : index(c, next)),
    );
}
