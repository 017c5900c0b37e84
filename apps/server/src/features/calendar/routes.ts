import { closedCheckSchema, closureSchema, hintSchema } from "@daybake/core/calendar";
import { addDays } from "@daybake/core/days";
import { day, id } from "@daybake/core/fields";
import { kitchenNoteSchema } from "@daybake/core/kitchen-events";
import { openingHoursSchema } from "@daybake/core/opening-hours";
import * as yup from "yup";
import { allow } from "../../platform/http/gate.ts";
import { body, datedBody, params } from "../../platform/http/input.ts";
import { router } from "../../platform/http/router.ts";
import { fresh } from "../changes/fresh.ts";
import { answerClosedCheck, closedChecks } from "./closed-check.ts";
import { addClosure, addHint, removeEntry } from "./entries.ts";
import { readHours, saveHours } from "./opening-hours.ts";
import { readDay, readDays } from "./read-days.ts";

/** Six weeks: the most that a month's grid needs. */
const GRID_DAYS = 42;

const member = allow.member();
const dated = params(yup.object({ date: day().required() }));
const entry = params(yup.object({ id: id("Entry").required() }));

export const calendarRoutes = router()
  .get("/stores/:storeId/calendar/:date", member, dated, async (c) => {
    const from = c.req.valid("param").date;
    return c.json({
      days: await readDays(c.var.services, c.var.store, { from, to: addDays(from, GRID_DAYS - 1) }),
    });
  })
  .get("/stores/:storeId/days/:date", member, dated, fresh, async (c) => {
    return c.json(await readDay(c.var.services, c.var.store, c.req.valid("param").date));
  })
  .post("/stores/:storeId/days/:date/notes", member, dated, body(kitchenNoteSchema), async (c) => {
    const {
      services,
      store,
      member: { name, userId },
    } = c.var;
    const note = {
      ...c.req.valid("json"),
      date: c.req.valid("param").date,
      author: name,
      createdBy: userId,
    };
    await services.db
      .insertInto("dayNotes")
      .values({ ...note, storeId: store.id, createdAt: services.clock.now() })
      .execute();
    return c.json({});
  })
  .delete("/stores/:storeId/notes/:id", member, entry, async (c) => {
    await removeEntry(c.var.services, "dayNotes", c.var.store.id, c.req.valid("param").id);
    return c.json({});
  })
  .post("/stores/:storeId/closures", member, datedBody(closureSchema), async (c) => {
    await addClosure(
      c.var.services,
      { storeId: c.var.store.id, createdBy: c.var.member.userId },
      c.req.valid("json"),
    );
    return c.json({});
  })
  .delete("/stores/:storeId/closures/:id", member, entry, async (c) => {
    await removeEntry(c.var.services, "closures", c.var.store.id, c.req.valid("param").id);
    return c.json({});
  })
  .post("/stores/:storeId/hints", member, datedBody(hintSchema), async (c) => {
    await addHint(
      c.var.services,
      { storeId: c.var.store.id, createdBy: c.var.member.userId },
      c.req.valid("json"),
    );
    return c.json({});
  })
  .delete("/stores/:storeId/hints/:id", member, entry, async (c) => {
    await removeEntry(c.var.services, "demandHints", c.var.store.id, c.req.valid("param").id);
    return c.json({});
  })
  .get("/stores/:storeId/hours", member, async (c) =>
    c.json(await readHours(c.var.services, c.var.store)),
  )
  .put("/stores/:storeId/hours", member, body(openingHoursSchema), async (c) => {
    await saveHours(c.var.services, c.var.store.id, c.req.valid("json"));
    return c.json({});
  })
  .get("/stores/:storeId/closed-checks", member, fresh, async (c) => {
    return c.json({ days: await closedChecks(c.var.services, c.var.store) });
  })
  .put(
    "/stores/:storeId/closed-checks/:date",
    member,
    dated,
    body(closedCheckSchema),
    async (c) => {
      const answer = {
        ...c.req.valid("json"),
        date: c.req.valid("param").date,
        createdBy: c.var.member.userId,
      };
      await answerClosedCheck(c.var.services, c.var.store, answer);
      return c.json({});
    },
  );
