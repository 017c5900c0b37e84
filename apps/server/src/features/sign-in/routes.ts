import { CODE_SENT, codeRequestSchema, verifySchema } from "@daybake/core/sign-in";
import { allow } from "../../platform/http/gate.ts";
import { body } from "../../platform/http/input.ts";
import { limitGuesses } from "../../platform/http/rate-limit.ts";
import { router } from "../../platform/http/router.ts";
import { requestCode } from "./request-code.ts";
import { endSession } from "./sessions.ts";
import { verifyCode } from "./verify-code.ts";

export const signInRoutes = router()
  .post("/auth/request-code", allow.anyone, limitGuesses, body(codeRequestSchema), async (c) => {
    await requestCode(c.var.services, c.req.valid("json").email);
    return c.json({ message: CODE_SENT });
  })
  .post("/auth/verify", allow.anyone, limitGuesses, body(verifySchema), async (c) => {
    return c.json(await verifyCode(c.var.services, c.req.valid("json")));
  })
  .post("/auth/sign-out", allow.user, async (c) => {
    await endSession(c.var.services, c.var.user.sessionId);
    return c.json({});
  });
