import { eventKindSchema, eventSchema, MAX_CALENDAR_FILE_MEGABYTES } from "@daybake/core/events";
import { flag, id, parse } from "@daybake/core/fields";
import { Refusal } from "@daybake/core/refusal";
import * as yup from "yup";
import { todayAt } from "../../platform/clock.ts";
import { allow } from "../../platform/http/gate.ts";
import { body, params, query, upTo } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { readCalendarFile } from "./calendar-file.ts";
import { addEvents, changeEvent, listEvents, removeEvent } from "./events.ts";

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
    const today = todayAt(store, services.clock);
    const events = readCalendarFile(await c.req.text(), store.timezone, today).map((found) => {
      try {
        return parse(eventSchema, { ...found, ...c.req.valid("query") });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        throw new Refusal("invalid", `"${found.title}" on ${found.date}: ${error.message}`);
      }
    });
    await addEvents(services, store.id, events);
    return c.json({ count: events.length });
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
