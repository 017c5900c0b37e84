import { day } from "@daybake/core/fields";
import * as yup from "yup";
import { csvHeaders } from "../../platform/csv.ts";
import { allow } from "../../platform/http/gate.ts";
import { params } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { fresh } from "../changes/fresh.ts";
import { readInsights, readWeek } from "./insights.ts";
import { daysSpreadsheet, itemsSpreadsheet } from "./spreadsheets.ts";

const plus = allow.member({ plan: "plus" });
const dated = params(yup.object({ date: day().required() }));

export const insightRoutes = router()
  .get("/stores/:storeId/insights", plus, fresh, async (c) => {
    return c.json(await readInsights(c.var.services, c.var.store));
  })
  .get("/stores/:storeId/insights/days", plus, fresh, async (c) => {
    return c.body(await daysSpreadsheet(c.var.services, c.var.store), 200, csvHeaders("days"));
  })
  .get("/stores/:storeId/insights/items", plus, fresh, async (c) => {
    return c.body(await itemsSpreadsheet(c.var.services, c.var.store), 200, csvHeaders("items"));
  })
  .get("/stores/:storeId/weeks/:date", plus, dated, fresh, async (c) => {
    return c.json(await readWeek(c.var.services, c.var.store, c.req.valid("param").date));
  });
