import { stanceSchema } from "@daybake/core/stances";
import { allow } from "../../platform/http/gate.ts";
import { body } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { fresh } from "../changes/fresh.ts";
import { readScorecard } from "./scorecard.ts";
import { compareStances, setStance } from "./stances.ts";

export const scorecardRoutes = router()
  .get("/stores/:storeId/scorecard", allow.member({ plan: "plus" }), fresh, async (c) => {
    return c.json({ scorecard: await readScorecard(c.var.services, c.var.store) });
  })
  .get("/stores/:storeId/stance", allow.member(), fresh, async (c) => {
    const { services, store } = c.var;
    return c.json({ stance: store.stance, past: await compareStances(services, store) });
  })
  .put("/stores/:storeId/stance", allow.member(), body(stanceSchema), async (c) => {
    await setStance(c.var.services, c.var.store.id, c.req.valid("json").stance);
    return c.json({});
  });
