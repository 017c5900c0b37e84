import { id } from "@daybake/core/fields";
import { orderSchema } from "@daybake/core/orders";
import * as yup from "yup";
import { allow } from "../../platform/http/gate.ts";
import { body, params } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { addOrder, changeOrder, listOrders, removeOrder } from "./orders.ts";

const member = allow.member();
const order = params(yup.object({ orderId: id("Order").required() }));

export const orderRoutes = router()
  .get("/stores/:storeId/orders", member, async (c) => {
    return c.json({ orders: await listOrders(c.var.services, c.var.store) });
  })
  .post("/stores/:storeId/orders", member, body(orderSchema), async (c) => {
    await addOrder(c.var.services, c.var.store, c.req.valid("json"));
    return c.json({});
  })
  .put("/stores/:storeId/orders/:orderId", member, order, body(orderSchema), async (c) => {
    const { orderId } = c.req.valid("param");
    await changeOrder(c.var.services, c.var.store, orderId, c.req.valid("json"));
    return c.json({});
  })
  .delete("/stores/:storeId/orders/:orderId", member, order, async (c) => {
    await removeOrder(c.var.services, c.var.store, c.req.valid("param").orderId);
    return c.json({});
  });
