import { prefsSchema } from "@daybake/core/account";
import { allow } from "../../platform/http/gate.ts";
import { body } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { deleteAccount, soleOwnerOf } from "./delete-account.ts";
import { changePrefs, readProfile } from "./profile.ts";

export const accountRoutes = router()
  .get("/me", allow.user, async (c) => c.json(await readProfile(c.var.services, c.var.user)))
  .patch("/me/prefs", allow.user, body(prefsSchema), async (c) => {
    await changePrefs(c.var.services, c.var.user, c.req.valid("json"));
    return c.json(await readProfile(c.var.services, c.var.user));
  })
  .get("/account/delete", allow.user, async (c) => {
    return c.json({ soleOwnerOf: await soleOwnerOf(c.var.services, c.var.user) });
  })
  .post("/account/delete", allow.user, async (c) => {
    await deleteAccount(c.var.services, c.var.user);
    return c.json({});
  });
