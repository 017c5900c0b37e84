import { createMiddleware } from "hono/factory";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { BaseEnv } from "../../platform/http/router.ts";
import { refreshStore } from "./refresh.ts";

/** Figures and drafts follow every change, so a route that shows them first catches up. */
export const fresh = createMiddleware<BaseEnv & { Variables: { store: Store } }>(
  async (c, next) => {
    await refreshStore(c.var.services, c.var.store.id);
    await next();
  },
);
