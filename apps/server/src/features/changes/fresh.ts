import { createMiddleware } from "hono/factory";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { BaseEnv } from "../../platform/http/router.ts";
import type { Services } from "../../platform/services.ts";
import { catchUpFigures, refreshStore } from "./refresh.ts";

function after(catchUp: (services: Services, storeId: string) => Promise<void>) {
  return createMiddleware<BaseEnv & { Variables: { store: Store } }>(async (c, next) => {
    await catchUp(c.var.services, c.var.store.id);
    await next();
  });
}

/** Figures follow every change, so a route that shows them first catches up. */
export const fresh = after(catchUpFigures);

/** The same for a route that shows drafts, which may have to wait for the planner. */
export const freshDrafts = after(refreshStore);
