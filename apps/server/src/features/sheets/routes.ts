import { hash } from "node:crypto";
import { addDays, eachDay } from "@daybake/core/days";
import { day, id } from "@daybake/core/fields";
import { DAYS_AHEAD, progressOf, quantitySchema } from "@daybake/core/sheets";
import { etag } from "hono/etag";
import * as yup from "yup";
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import { allow } from "../../platform/http/gate.ts";
import { body, params, query } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import type { Services } from "../../platform/services.ts";
import { freshDrafts } from "../changes/fresh.ts";
import { changeQuantity } from "./change-quantity.ts";
import { paperHtml, paperOf } from "./paper.ts";
import { readSheet, readSheets, type Sheet } from "./read-sheet.ts";
import { combinedPaper, combinedSheet, todayInAllStores } from "./several-stores.ts";
import { acceptUpdate, declineUpdate } from "./update.ts";
import { explainLine } from "./why.ts";

const dated = yup.object({ date: day().required() });
const line = params(dated.shape({ productId: id("Item").required() }));

/** Today shows no draft, which someone might take for the sheet. */
async function readToday(services: Services, store: Store): Promise<Sheet & { sheetTime: string }> {
  const sheet = await readSheet(services, store, todayAt(store, services.clock));
  const unlessReady = sheet.status !== "ready" && { sections: [], progress: progressOf([]) };
  return { ...sheet, ...unlessReady, sheetTime: store.sheetTime };
}

export const sheetRoutes = router()
  .get("/stores/:storeId/today", allow.member(), etag(), async (c) => {
    const today = await readToday(c.var.services, c.var.store);
    // Left to the middleware, the digest would cost a copy of the response and its stream.
    c.header("ETag", `"${hash("sha1", JSON.stringify(today), "base64url")}"`);
    return c.json(today);
  })
  .post("/stores/:storeId/today/update", allow.member(), async (c) => {
    await acceptUpdate(c.var.services, c.var.store);
    return c.json({});
  })
  .delete("/stores/:storeId/today/update", allow.member(), async (c) => {
    await declineUpdate(c.var.services, c.var.store);
    return c.json({});
  })
  .get("/stores/:storeId/sheets", allow.member(), freshDrafts, async (c) => {
    const { services, store } = c.var;
    const today = todayAt(store, services.clock);
    const dates = eachDay({ from: addDays(today, 1), to: addDays(today, DAYS_AHEAD) });
    const sheets = await readSheets(
      services,
      dates.map((date) => ({ store, date })),
    );
    return c.json({ days: sheets.map(({ sheet }) => sheet) });
  })
  .get("/stores/:storeId/sheets/:date", allow.member(), params(dated), freshDrafts, async (c) => {
    return c.json(await readSheet(c.var.services, c.var.store, c.req.valid("param").date));
  })
  .get(
    "/stores/:storeId/sheets/:date/paper",
    allow.member(),
    params(dated),
    freshDrafts,
    async (c) => {
      const { services, store } = c.var;
      const sheet = await readSheet(services, store, c.req.valid("param").date);
      return c.json({ html: paperHtml(paperOf(store.name, sheet)) });
    },
  )
  .get(
    "/stores/:storeId/sheets/:date/lines/:productId",
    allow.member(),
    line,
    freshDrafts,
    async (c) => {
      return c.json(await explainLine(c.var.services, c.var.store, c.req.valid("param")));
    },
  )
  .put(
    "/stores/:storeId/sheets/:date/lines/:productId",
    allow.member(),
    line,
    body(quantitySchema),
    async (c) => {
      const { quantity } = c.req.valid("json");
      await changeQuantity(c.var.services, c.var.store, c.req.valid("param"), quantity);
      return c.json({});
    },
  )
  .get("/today", allow.user, async (c) => {
    return c.json({ stores: await todayInAllStores(c.var.services, c.var.user.id) });
  })
  .get("/combined-sheet", allow.user, query(dated), async (c) => {
    return c.json(await combinedSheet(c.var.services, c.var.user.id, c.req.valid("query").date));
  })
  .get("/combined-sheet/paper", allow.user, query(dated), async (c) => {
    const sheet = await combinedSheet(c.var.services, c.var.user.id, c.req.valid("query").date);
    return c.json({ html: paperHtml(combinedPaper(sheet)) });
  });
