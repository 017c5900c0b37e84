import { supportSchema } from "@daybake/core/support";
import { allow } from "../../platform/http/gate.ts";
import { body } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { listMessages, sendMessage } from "./messages.ts";

export const supportRoutes = router()
  .get("/support", allow.user, async (c) => {
    return c.json({ messages: await listMessages(c.var.services, c.var.user) });
  })
  .post("/support", allow.user, body(supportSchema), async (c) => {
    const receiptNo = await sendMessage(c.var.services, c.var.user, c.req.valid("json").body);
    return c.json({ receiptNo });
  });
