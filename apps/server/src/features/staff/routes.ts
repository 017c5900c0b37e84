import { id } from "@daybake/core/fields";
import { newStaffSchema, staffSchema } from "@daybake/core/staff";
import * as yup from "yup";
import { allow } from "../../platform/http/gate.ts";
import { body, params } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { addStaff, editStaff, listStaff, removeStaff } from "./staff.ts";

const person = params(yup.object({ staffId: id("Person").required() }));

export const staffRoutes = router()
  .get("/stores/:storeId/staff", allow.member(), async (c) => {
    return c.json({ staff: await listStaff(c.var.services, c.var.store.id) });
  })
  .post("/staff", allow.member({ storeIdIn: "body" }), body(newStaffSchema), async (c) => {
    const { storeId, ...details } = c.req.valid("json");
    return c.json(await addStaff(c.var.services, storeId, c.var.member, details));
  })
  .put("/stores/:storeId/staff/:staffId", allow.member(), person, body(staffSchema), async (c) => {
    const { services, store, member } = c.var;
    const { staffId } = c.req.valid("param");
    return c.json(await editStaff(services, store.id, member, staffId, c.req.valid("json")));
  })
  .delete("/stores/:storeId/staff/:staffId", allow.member(), person, async (c) => {
    await removeStaff(c.var.services, c.var.store.id, c.var.member, c.req.valid("param").staffId);
    return c.json({});
  });
