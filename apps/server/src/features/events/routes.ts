import { eventKindSchema, eventSchema, MAX_CALENDAR_FILE_MEGABYTES } from "@daybake/core/events";
import { flag, id } from "@daybake/core/fields";
import * as yup from "yup";
import { allow } from "../../platform/http/gate.ts";
import { body, params, query, upTo } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { addEvents, changeEvent, listEvents, removeEvent } from "./events.ts";
import { importCalendar } from "./import-calendar.ts";

const member = allow.member();
const event = params(yup.object({ eventId: id("Event").required() }));
const removal = query(yup.object({ namesakes: flag("namesakes") }));
const calendarFile = upTo(MAX_CALENDAR_FILE_MEGABYTES);

export const eventRoutes = router()
  .get("/stores/:storeId/events", member, async (c) => {
    return c.json({ events: await listEvents(c.var.services, c.var.store.id) });
  })
  .post("/stores/:storeId/events", member, body(eventSchema), async (c) => {
    await addEvents(c.var.services, c.var.store.id, [c.req.valid("json")]);
    return c.json({});
  })
  .post("/stores/:storeId/events/file", member, query(eventKindSchema), calendarFile, async (c) => {
    const { services, store } = c.var;
    return c.json({
      count: await importCalendar(services, store, await c.req.text(), c.req.valid("query")),
    });
  })
  .put("/stores/:storeId/events/:eventId", member, event, body(eventSchema), async (c) => {
    const { eventId } = c.req.valid("param");
    await changeEvent(c.var.services, c.var.store.id, eventId, c.req.valid("json"));
    return c.json({});
  })
  .delete("/stores/:storeId/events/:eventId", member, event, removal, async (c) => {
    const { eventId } = c.req.valid("param");
    await removeEvent(c.var.services, c.var.store.id, eventId, c.req.valid("query"));
    return c.json({});
  });
