import { accountRoutes } from "./features/account/routes.ts";
import { signInRoutes } from "./features/sign-in/routes.ts";
import { healthRoutes } from "./platform/http/health.ts";
import { router } from "./platform/http/router.ts";

export const api = router()
  .route("/", healthRoutes)
  .route("/", signInRoutes)
  .route("/", accountRoutes);

/** All that the app takes from the server. */
export type Api = typeof api;
