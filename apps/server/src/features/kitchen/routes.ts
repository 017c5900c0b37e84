import { id } from "@daybake/core/fields";
import { queueSchema } from "@daybake/core/kitchen-events";
import { newTabletSchema, pairingSchema } from "@daybake/core/tablets";
import * as yup from "yup";
import { allow } from "../../platform/http/gate.ts";
import { body, params } from "../../platform/http/input.ts";
import { limitGuesses } from "../../platform/http/rate-limit.ts";
import { router } from "../../platform/http/router.ts";
import { issuePairingCode, pairTablet } from "./pairing.ts";
import { readKitchen } from "./read-kitchen.ts";
import { receiveQueue } from "./receive-queue.ts";
import { listTablets, revokeTablet } from "./tablets.ts";

const tablet = params(yup.object({ tabletId: id("Tablet").required() }));

export const kitchenRoutes = router()
  .get("/stores/:storeId/tablets", allow.member(), async (c) => {
    return c.json({ tablets: await listTablets(c.var.services, c.var.store) });
  })
  .post("/stores/:storeId/tablets/code", allow.member(), body(newTabletSchema), async (c) => {
    return c.json(await issuePairingCode(c.var.services, c.var.store.id, c.req.valid("json")));
  })
  .delete("/stores/:storeId/tablets/:tabletId", allow.member(), tablet, async (c) => {
    await revokeTablet(c.var.services, c.var.store.id, c.req.valid("param").tabletId);
    return c.json({});
  })
  .post("/kitchen/pair", allow.anyone, limitGuesses, body(pairingSchema), async (c) => {
    return c.json(await pairTablet(c.var.services, c.req.valid("json").code));
  })
  .get("/kitchen", allow.tablet, async (c) => {
    return c.json(await readKitchen(c.var.services, c.var.store, c.var.tabletId));
  })
  .post("/kitchen/events", allow.tablet, body(queueSchema), async (c) => {
    const { services, store, tabletId } = c.var;
    return c.json(await receiveQueue(services, store, tabletId, c.req.valid("json").events));
  })
  .post("/kitchen/unpair", allow.tablet, async (c) => {
    await revokeTablet(c.var.services, c.var.store.id, c.var.tabletId);
    return c.json({});
  });
