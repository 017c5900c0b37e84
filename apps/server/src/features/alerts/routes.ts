import { allow } from "../../platform/http/gate.ts";
import { router } from "../../platform/http/router.ts";
import { currentAlerts } from "./alerts.ts";

export const alertRoutes = router().get("/stores/:storeId/alerts", allow.member(), async (c) => {
  return c.json({ alerts: await currentAlerts(c.var.services, c.var.store.id) });
});
