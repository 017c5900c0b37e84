import { accountRoutes } from "./features/account/routes.ts";
import { alertRoutes } from "./features/alerts/routes.ts";
import { kitchenRoutes } from "./features/kitchen/routes.ts";
import { salesRoutes } from "./features/sales/routes.ts";
import { signInRoutes } from "./features/sign-in/routes.ts";
import { calendarRoutes } from "./features/calendar/routes.ts";
import { eventRoutes } from "./features/events/routes.ts";
import { gettingStartedRoutes } from "./features/getting-started/routes.ts";
import { menuRoutes } from "./features/menu/routes.ts";
import { orderRoutes } from "./features/orders/routes.ts";
import { scorecardRoutes } from "./features/scorecard/routes.ts";
import { insightRoutes } from "./features/insights/routes.ts";
import { photoRoutes } from "./features/photos/routes.ts";
import { sheetRoutes } from "./features/sheets/routes.ts";
import { staffRoutes } from "./features/staff/routes.ts";
import { supportRoutes } from "./features/support/routes.ts";
import { tillLinkRoutes } from "./features/till-links/routes.ts";
import { healthRoutes } from "./platform/http/health.ts";
import { router } from "./platform/http/router.ts";

export const api = router()
  .route("/", healthRoutes)
  .route("/", signInRoutes)
  .route("/", accountRoutes)
  .route("/", calendarRoutes)
  .route("/", eventRoutes)
  .route("/", gettingStartedRoutes)
  .route("/", menuRoutes)
  .route("/", orderRoutes)
  .route("/", insightRoutes)
  .route("/", scorecardRoutes)
  .route("/", kitchenRoutes)
  .route("/", alertRoutes)
  .route("/", sheetRoutes)
  .route("/", staffRoutes)
  .route("/", supportRoutes)
  .route("/", tillLinkRoutes)
  .route("/", photoRoutes)
  .route("/", salesRoutes);

/** All that the app takes from the server. */
export type Api = typeof api;
