import { id, whole } from "@daybake/core/fields";
import {
  MAX_MENU_FILE_MEGABYTES,
  menuChangesSchema,
  menuCopySchema,
  menuOrderSchema,
  productSchema,
  tillItemSchema,
} from "@daybake/core/menu";
import * as yup from "yup";
import { csvHeaders } from "../../platform/csv.ts";
import { allow } from "../../platform/http/gate.ts";
import { body, params, upTo } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { arrangeMenu } from "./arrange-menu.ts";
import { copyMenu } from "./copy-menu.ts";
import { editMenu } from "./edit-menu.ts";
import { importMenu } from "./import-menu.ts";
import { readMenuFile, writeMenuFile } from "./menu-file.ts";
import { readMenu, unplannedIds } from "./read-menu.ts";
import { confirmMenu, makeProductOf, matchTillItem, tillItems } from "./till-items.ts";

const member = allow.member();
const product = params(yup.object({ productId: id("Product").required() }));
const tillItem = params(yup.object({ itemId: whole("Till item", 1, 2 ** 31 - 1).required() }));

export const menuRoutes = router()
  .basePath("/stores/:storeId")
  .get("/menu", member, async (c) => {
    const { services, store } = c.var;
    const products = await readMenu(services, store.id);
    const unplanned = await unplannedIds(services, store.id);
    return c.json({ products, unplanned, confirmed: store.menuConfirmedAt !== null });
  })
  .patch("/menu", member, body(menuChangesSchema), async (c) => {
    await editMenu(c.var.services, c.var.store, async (menu) => {
      for (const { id, ...values } of c.req.valid("json").products) await menu.change(id, values);
    });
    return c.json({});
  })
  .put("/menu/order", member, body(menuOrderSchema), async (c) => {
    await arrangeMenu(c.var.services, c.var.store, c.req.valid("json").productIds);
    return c.json({});
  })
  .post("/menu/confirm", member, async (c) => {
    await confirmMenu(c.var.services, c.var.store.id);
    return c.json({});
  })
  .post("/menu/copy", member, body(menuCopySchema), async (c) => {
    const from = { ...c.req.valid("json"), userId: c.var.member.userId };
    return c.json(await copyMenu(c.var.services, c.var.store, from));
  })
  .get("/menu/file", member, async (c) => {
    const { services, store } = c.var;
    const file = writeMenuFile(await readMenu(services, store.id), store.currency);
    return c.body(file, 200, csvHeaders("menu"));
  })
  .post("/menu/file", member, upTo(MAX_MENU_FILE_MEGABYTES), async (c) => {
    const { services, store } = c.var;
    const rows = await readMenuFile(await c.req.bytes(), store.currency);
    return c.json(await importMenu(services, store, rows));
  })
  .post("/products", member, body(productSchema), async (c) => {
    const values = c.req.valid("json");
    const added = await editMenu(c.var.services, c.var.store, (menu) => menu.add(values));
    return c.json({ id: added.id }, 201);
  })
  .put("/products/:productId", member, product, body(productSchema), async (c) => {
    await editMenu(c.var.services, c.var.store, (menu) => {
      return menu.change(c.req.valid("param").productId, c.req.valid("json"));
    });
    return c.json({});
  })
  .get("/till-items", member, async (c) => {
    return c.json({ items: await tillItems(c.var.services, c.var.store.id) });
  })
  .put("/till-items/:itemId", member, tillItem, body(tillItemSchema), async (c) => {
    const { itemId } = c.req.valid("param");
    await matchTillItem(c.var.services, c.var.store, itemId, c.req.valid("json"));
    return c.json({});
  })
  .post("/till-items/:itemId/product", member, tillItem, async (c) => {
    await makeProductOf(c.var.services, c.var.store, c.req.valid("param").itemId);
    return c.json({});
  });
