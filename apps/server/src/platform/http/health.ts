import { Refusal } from "@daybake/core/refusal";
import { sql } from "kysely";
import { allow } from "./gate.ts";
import { router } from "./router.ts";

export const healthRoutes = router().get("/health", allow.anyone, async (c) => {
  await sql`select 1`.execute(c.var.services.db).catch(() => {
    throw new Refusal("unavailable", "The database does not answer.");
  });
  return c.json({ status: "ok" });
});
