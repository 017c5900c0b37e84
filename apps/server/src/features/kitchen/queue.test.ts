import { randomUUID } from "node:crypto";
import { foldDay } from "@daybake/core/kitchen-day";
import { MAX_EVENTS_PER_DAY } from "@daybake/core/kitchen-events";
import { anyEvents } from "@daybake/core/testing/kitchen-events";
import * as fc from "fast-check";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "../../platform/clock.ts";
import { kitchenEvent, putSheet } from "../../testing/kitchen.ts";
import { setup } from "../../testing/setup.ts";
import { asOwner } from "../../testing/trade.ts";
import { forgetOldEvents } from "./receive-queue.ts";

const TODAY = "2027-03-10";

async function setupKitchen() {
  const daybake = await setup();
  const { db, make, request } = daybake;
  const store = await make.store();
  const bun = await make.product(store, { name: "Bun" });
  const loaf = await make.product(store, { name: "Loaf", shelfLifeDays: 2 });
  await putSheet(daybake, { storeId: store.id, date: TODAY }, [
    bun,
    [bun, { kind: "order" }],
    loaf,
  ]);
  const { token } = await make.tablet(store);
  const event = (fields) => kitchenEvent(daybake, { productId: bun.id, ...fields });
  return {
    ...daybake,
    daybake,
    store,
    bun,
    loaf,
    event,
    check: (fields = {}) => event({ type: "check", kind: "walk_in", on: true, ...fields }),
    send: (events, as = token) => request("POST", "/kitchen/events", as, { events }),
    today: async () => (await request("GET", "/kitchen", token)).body.days[1],
    checks: async () => {
      const lines = await db.selectFrom("sheetItems").selectAll().orderBy("position").execute();
      return lines.map((line) => line.checkedAt?.toISOString() ?? null);
    },
    records: () => db.selectFrom("kitchenDays").selectAll().orderBy("productId").execute(),
    notes: () => db.selectFrom("dayNotes").selectAll().orderBy("id").execute(),
    changes: () => db.selectFrom("storeChanges").select("since").execute(),
  };
}

test("a check-off keeps its own time, can be undone, and asks for no new figures", async () => {
  const { check, send, checks, changes } = await setupKitchen();
  await send([check({ at: Date.parse("2027-03-10T04:15:00Z") })]);
  expect(await checks()).toEqual(["2027-03-10T04:15:00.000Z", null, null]);
  await send([check({ on: false }), check({ kind: "order" })]);
  expect(await checks()).toEqual([null, "2027-03-10T08:00:00.000Z", null]);
  expect(await changes()).toEqual([]);
});

test("a user's token cannot check off", async () => {
  const { store, check, send, checks } = await setupKitchen();
  expect((await send([check()], store.owner.token)).status).toBe(403);
  expect(await checks()).toEqual([null, null, null]);
});

test("bakes, a sell-out and a count become the day's record, once", async () => {
  const { clock, event, send, records, changes } = await setupKitchen();
  const queue = [
    event({ type: "made", units: 30 }),
    event({ type: "bake", bakeId: randomUUID(), units: 12 }),
    event({ type: "bake", bakeId: randomUUID(), units: 6 }),
    event({ type: "sold_out", on: true, turn: 1 }),
    event({ type: "count", discarded: 2, kept: 0 }),
  ];
  await send(queue);
  await send(queue);
  expect(await records()).toMatchObject([
    { made: 30, extraMade: 18, soldOutAt: clock.now(), discarded: 2, kept: 0 },
  ]);
  expect(await changes()).toEqual([{ since: TODAY }]);
});

test("two tablets replaying a queue in any order, any number of times, end the same", async () => {
  const kitchen = await setupKitchen();
  const { db, make, clock, store, bun, loaf, send, today, checks, records, notes } = kitchen;
  const other = await make.tablet(store);
  async function outcomeOf(work) {
    for (const table of ["kitchenEvents", "kitchenDays", "dayNotes"] as const) {
      await db.deleteFrom(table).execute();
    }
    await db.updateTable("sheetItems").set({ checkedAt: null }).execute();
    await work();
    return [await checks(), await records(), await notes()];
  }
  const replays = anyEvents(TODAY, clock.now().getTime() - HOUR, [bun.id, loaf.id]).chain((all) => {
    const twice = fc.shuffledSubarray([...all, ...all], { minLength: 2 * all.length });
    return fc.tuple(fc.constant(all), twice);
  });
  await fc.assert(
    fc.asyncProperty(replays, async ([events, replayed]) => {
      const once = await outcomeOf(() => send(events));
      const scattered = await outcomeOf(async () => {
        while (replayed.length > 0) {
          await Promise.all([
            send(replayed.splice(0, 7)),
            send(replayed.splice(0, 7), other.token),
          ]);
        }
      });
      expect(scattered).toEqual(once);
      expect(foldDay((await today()).events).products).toEqual(foldDay(events).products);
    }),
    { numRuns: 12 },
  );
});

test("a time from a wrong clock is brought into the day, and blocks no correction", async () => {
  const { clock, loaf, check, send, checks } = await setupKitchen();
  const nextYear = check({ at: clock.now().getTime() + 365 * DAY });
  await send([nextYear, check({ productId: loaf.id, at: 0 })]);
  expect(await checks()).toEqual(["2027-03-10T08:00:00.000Z", null, "2027-03-09T23:00:00.000Z"]);
  clock.advance(MINUTE);
  await send([check({ on: false })]);
  clock.advance(MINUTE);
  await send([nextYear]);
  expect((await checks())[0]).toBeNull();
});

test("bad events are named, and the rest of the queue is saved", async () => {
  const { make, event, check, send, checks, records } = await setupKitchen();
  const foreign = await make.product(await make.store());
  const { body } = await send([
    null,
    event({ type: "count", discarded: -1, kept: 0 }),
    event({ type: "made", productId: foreign.id, units: 1 }),
    check({ date: "2027-03-11" }),
    check({ date: "2027-02-07" }),
    event({ type: "note", noteId: randomUUID(), text: "a\0b" }),
    check(),
  ]);
  expect(body.refused).toEqual([
    { index: 0, error: "An event cannot be empty." },
    { index: 1, error: "Thrown away must be between 0 and 99999." },
    { index: 2, error: "Its product is not on this store's menu." },
    { index: 3, error: "Its day, 2027-03-11, has not begun." },
    { index: 4, error: "Its day, 2027-02-07, is over 30 days ago." },
    { index: 5, error: "Note has a character that cannot be saved." },
  ]);
  expect((await checks())[0]).not.toBeNull();
  expect(await records()).toMatchObject([
    { made: null, extraMade: 0, soldOutAt: null, kept: null },
  ]);
});

test("a request and a day each take a limited number of events", async () => {
  const { db, store, check, send } = await setupKitchen();
  const { body } = await send(Array.from({ length: 501 }, () => check()));
  expect(body.error).toBe("Send up to 500 events at a time.");
  await sql`insert into kitchen_events
    select ${store.id}, ${TODAY}, gen_random_uuid(), gen_random_uuid(), '{}'
    from generate_series(1, ${MAX_EVENTS_PER_DAY}::int)`.execute(db);
  expect((await send([check()])).body.refused).toEqual([
    { index: 0, error: "A day takes up to 20000 changes." },
  ]);
});

test("a tablet takes back its own note but not a user's, and a deleted note stays deleted", async () => {
  const { db, clock, store, event, send, today } = await setupKitchen();
  const user = await db.selectFrom("users").select("id").executeTakeFirstOrThrow();
  const [theirs, first, second] = [randomUUID(), randomUUID(), randomUUID()];
  const byUser = { text: "Fair", author: "Owner", createdBy: user.id, createdAt: clock.now() };
  await db
    .insertInto("dayNotes")
    .values({ id: theirs, storeId: store.id, date: TODAY, ...byUser })
    .execute();
  clock.advance(MINUTE);
  const note = (noteId, text, turn = 0) => event({ type: "note", noteId, text, turn });
  const written = [note(first, "Oven down"), note(second, "Typo")];
  await send([...written, note(second, "", 1), note(theirs, "")]);
  expect((await today()).notes).toMatchObject([
    { text: "Fair", fromKitchen: false },
    { text: "Oven down", author: "Kitchen", fromKitchen: true },
  ]);

  await db.deleteFrom("dayNotes").where("id", "=", first).execute();
  await send(written);
  expect((await today()).notes).toMatchObject([{ text: "Fair" }]);
});

test("a check-off made on the draft carries over to the sheet that replaces it", async () => {
  const { daybake, store, bun, check, send, today, checks } = await setupKitchen();
  await putSheet(daybake, { storeId: store.id, date: TODAY, status: "pending" }, [bun]);
  await send([check()]);
  await putSheet(daybake, { storeId: store.id, date: TODAY }, [bun]);
  await today();
  expect(await checks()).toEqual(["2027-03-10T08:00:00.000Z"]);
});

test("events are forgotten once their day is closed to tablets, and their record stays", async () => {
  const { services, db, clock, event, send, records } = await setupKitchen();
  await send([event({ type: "made", units: 30 })]);
  const keptAfter = async (days) => {
    clock.advance(days * DAY);
    await forgetOldEvents.run(services, {});
    return (await db.selectFrom("kitchenEvents").select("id").execute()).length;
  };
  expect([await keptAfter(31), await keptAfter(2)]).toEqual([1, 0]);
  expect(await records()).toMatchObject([{ made: 30 }]);
});

test("what was checked off stays what was made when its line changes", async () => {
  const { check, event, send, records, changes, daybake, store, bun } = await setupKitchen();
  await send([check({ units: 36 })]);
  expect(await changes()).toEqual([]);
  await asOwner(daybake, store).call("PUT", `/sheets/${TODAY}/lines/${bun.id}`, { quantity: 10 });
  await send([event({ type: "count", discarded: 15, kept: 0 })]);
  await daybake.runJobs();
  expect(await daybake.db.selectFrom("productDays").select(["made", "sold"]).execute()).toEqual([
    { made: 36, sold: 21 },
  ]);

  await send([check({ on: false, turn: 1 })]);
  expect([await records(), await changes()]).toMatchObject([[{ made: null }], [{ since: TODAY }]]);
});

test("a day that was baked for and not counted has unknown sales", async () => {
  const { check, event, send, daybake } = await setupKitchen();
  const count = (date) => event({ type: "count", date, discarded: 1, kept: 0 });
  await send([count("2027-03-06"), check({ date: "2027-03-07", units: 36 }), count("2027-03-09")]);
  await daybake.runJobs();
  const days = daybake.db.selectFrom("dayStats").select("salesTotal").orderBy("date");
  expect((await days.execute()).slice(1, 3)).toEqual([{ salesTotal: null }, { salesTotal: 0 }]);
});
