import { MAX_TILL_FILE_BYTES } from "@daybake/core/till-files";
import { keyParams, newKeySchema, squareSchema } from "@daybake/core/till-links";
import { allow } from "../../platform/http/gate.ts";
import { body, MEGABYTE, params, query, upTo } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { importFile } from "../sales/import-file.ts";
import { createKey, noteUsed, revokeKey } from "./keys.ts";
import { receiveSales, sentFile, sentSales } from "./sent-sales.ts";
import { connectSquare, disconnectSquare } from "./square/link.ts";
import { tillLinks } from "./till-links.ts";

export const tillLinkRoutes = router()
  .get("/stores/:storeId/till-links", allow.member(), async (c) => {
    return c.json(await tillLinks(c.var.services, c.var.store));
  })
  .post("/stores/:storeId/till-keys", allow.member(), body(newKeySchema), async (c) => {
    return c.json(await createKey(c.var.services, c.var.store, c.req.valid("json").name), 201);
  })
  .delete("/stores/:storeId/till-keys/:keyId", allow.member(), params(keyParams), async (c) => {
    await revokeKey(c.var.services, c.var.store, c.req.valid("param").keyId);
    return c.json({});
  })
  .put("/stores/:storeId/square", allow.member(), body(squareSchema), async (c) => {
    return c.json(await connectSquare(c.var.services, c.var.store, c.req.valid("json")));
  })
  .delete("/stores/:storeId/square", allow.member(), async (c) => {
    await disconnectSquare(c.var.services, c.var.store);
    return c.json({});
  })
  .post("/till/sales", allow.till, body(sentSales), async (c) => {
    const { services, store, keyId } = c.var;
    const name = await noteUsed(services, keyId);
    return c.json(await receiveSales(services, store, name, c.req.valid("json")));
  })
  .post(
    "/till/file",
    allow.till,
    query(sentFile),
    upTo(MAX_TILL_FILE_BYTES / MEGABYTE),
    async (c) => {
      const { services, store, keyId } = c.var;
      const { replace, skipUnread, ...answers } = c.req.valid("query");
      const name = await noteUsed(services, keyId);
      const bytes = new Uint8Array(await c.req.arrayBuffer());
      const options = { name, keyName: name, source: "api", answers, replace, skipUnread } as const;
      return c.json(await importFile(services, store, bytes, options));
    },
  );
