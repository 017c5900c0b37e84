import { allow } from "../../platform/http/gate.ts";
import { router } from "../../platform/http/router.ts";
import { hideChecklist, readChecklist } from "./checklist.ts";

export const gettingStartedRoutes = router()
  .get("/stores/:storeId/checklist", allow.member(), async (c) => {
    return c.json(await readChecklist(c.var.services, c.var.store));
  })
  .delete("/stores/:storeId/checklist", allow.member(), async (c) => {
    await hideChecklist(c.var.services, c.var.store.id);
    return c.json({});
  });
