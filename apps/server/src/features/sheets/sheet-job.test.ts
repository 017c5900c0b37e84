import { sql } from "kysely";
import { expect, test } from "vitest";
import { MINUTE } from "../../platform/clock.ts";
import { enqueue } from "../../platform/jobs.ts";
import { setup } from "../../testing/setup.ts";
import { followChanges, linesOf } from "../../testing/sheets.ts";
import { findDueSheets, makeSheetReady, sheetJob } from "./sheet-job.ts";

const TODAY = "2027-03-10";

async function setupStore(now, values = {}) {
  const daybake = await setup({ now });
  const store = await daybake.make.store(values);
  const today = async (of = store) => {
    return (await daybake.request("GET", `/stores/${of.id}/today`, of.owner.token)).body;
  };
  const addBun = (to = store, fields = {}) => {
    return daybake.make.product(to, { name: "Bun", startingQuantity: 20, ...fields });
  };
  const askForMail = (person) =>
    daybake.request("PATCH", "/me/prefs", person.token, { emailSheet: true });
  const sheetMail = () => daybake.mailbox.filter((mail) => mail.subject.includes("the sheet for"));
  return { ...daybake, daybake, store, today, addBun, askForMail, sheetMail };
}

test("each store's sheet becomes ready at its own time, with seven drafts after it", async () => {
  const { db, make, clock, tick, store, today, addBun } = await setupStore("2027-03-10T01:59:00Z");
  const newYork = await make.store({ timezone: "America/New_York", sheetTime: "04:12" });
  await addBun();
  await addBun(newYork);
  await tick();
  expect((await today()).status).toBe("none");

  clock.advance(MINUTE);
  await tick();
  expect(await today()).toMatchObject({ date: TODAY, status: "ready", readyAt: "03:00" });
  const drafts = db.selectFrom("sheets").selectAll().where("status", "=", "pending");
  expect(await drafts.where("storeId", "=", store.id).execute()).toHaveLength(7);

  clock.set("2027-03-10T09:11:00Z");
  await tick();
  expect(await today(newYork)).toMatchObject({ date: TODAY, status: "draft", sections: [] });
  clock.advance(MINUTE);
  await tick();
  expect(await today(newYork)).toMatchObject({ status: "ready", readyAt: "04:12" });
});

test("last night's kept stock lowers today's sheet, and not tomorrow's draft as well", async () => {
  const { db, tick, store, addBun } = await setupStore();
  const bun = await addBun(store, { shelfLifeDays: 3 });
  const count = { storeId: store.id, date: "2027-03-09", productId: bun.id };
  await db
    .insertInto("kitchenDays")
    .values({ ...count, made: 30, discarded: 0, kept: 9 })
    .execute();
  await tick();
  const lines = await db
    .selectFrom("sheets")
    .innerJoin("sheetItems", "sheetId", "sheets.id")
    .select(["date", "why"])
    .execute();
  const lowered = lines.filter(({ why }) => why.reasons.some(({ kind }) => kind === "carried-in"));
  expect(lowered.map(({ date }) => date)).toEqual([TODAY]);
});

test("after days of downtime, today's sheet comes at once and no past day's does", async () => {
  const { db, clock, tick, today, addBun } = await setupStore();
  await addBun();
  await tick();
  clock.set("2027-03-13T10:30:00Z");
  await tick();
  expect(await today()).toMatchObject({ status: "ready", readyAt: "11:30" });
  const ready = db.selectFrom("sheets").select("date").where("status", "=", "ready");
  expect(await ready.orderBy("date").execute()).toEqual([{ date: TODAY }, { date: "2027-03-13" }]);
});

test.each([
  ["skips", "2027-03-28T00:00:00Z", "2027-03-28T01:30:00.000Z"],
  ["repeats", "2027-10-31T00:00:00Z", "2027-10-31T00:30:00.000Z"],
])("a sheet time that a clock change %s gives one sheet and one mail", async (_, now, readyAt) => {
  const { db, clock, tick, store, addBun, askForMail, sheetMail } = await setupStore(now, {
    sheetTime: "02:30",
  });
  await addBun();
  await askForMail(store.owner);
  for (let step = 0; step < 6; step++) {
    await tick();
    clock.advance(30 * MINUTE);
  }
  const ready = await db.selectFrom("sheets").selectAll().where("status", "=", "ready").execute();
  expect(ready.map((sheet) => sheet.readyAt.toISOString())).toEqual([readyAt]);
  expect(sheetMail()).toHaveLength(1);
});

test("workers that make the same sheet at once make one, and mail it once", async () => {
  const { services, runJobs, store, today, addBun, askForMail, sheetMail } = await setupStore();
  await addBun();
  await askForMail(store.owner);
  await Promise.all([1, 2, 3].map(() => makeSheetReady(services, store, TODAY)));
  await runJobs();
  expect(linesOf(await today())).toHaveLength(1);
  expect(sheetMail()).toHaveLength(1);
});

test("one store whose job throws does not keep the others from their sheets", async () => {
  const { db, services, make, runJobs, store, today, addBun } = await setupStore();
  const other = await make.store();
  await addBun();
  await addBun(other);
  await sql`
    create function refuse() returns trigger language plpgsql as $$ begin raise 'broken'; end $$`.execute(
    db,
  );
  await sql`
    create trigger refuse before insert on sheets for each row
    when (new.store_id = ${sql.lit(store.id)}) execute function refuse()`.execute(db);

  await enqueue(services, findDueSheets, {});
  // A test's runner stops at each failure, and the failed job is tried again until it gives up.
  let failures = 0;
  while (
    await runJobs().then(
      () => false,
      () => true,
    )
  )
    failures++;
  expect(failures).toBeGreaterThan(0);
  expect((await today()).status).toBe("none");
  expect((await today(other)).status).toBe("ready");
});

test("a store with nothing to plan gets no sheet, and today's as soon as it has a menu", async () => {
  const { daybake, tick, store, today, addBun } = await setupStore();
  await tick();
  await followChanges(daybake, store.id);
  expect((await today()).status).toBe("none");

  await addBun();
  await followChanges(daybake, store.id);
  expect(await today()).toMatchObject({ status: "ready", progress: { done: 0, total: 1 } });
});

test("a closed day gets no sheet or mail, drafts the week once, and gets its sheet on opening", async () => {
  const { daybake, db, services, tick, store, today, addBun, askForMail, sheetMail } =
    await setupStore();
  await addBun();
  await askForMail(store.owner);
  await db
    .insertInto("closures")
    .values({ storeId: store.id, date: TODAY, kind: "full" })
    .execute();
  await tick();
  expect((await today()).status).toBe("closed");
  expect(sheetMail()).toEqual([]);
  expect(await db.selectFrom("sheetItems").select("id").execute()).toHaveLength(7);
  await findDueSheets.run(services, {});
  expect(await services.boss.fetch(sheetJob.name)).toEqual([]);

  await db.deleteFrom("closures").execute();
  await followChanges(daybake, store.id);
  expect((await today()).status).toBe("ready");
});

test("the morning email reaches only that store's active owners and managers who asked", async () => {
  const { db, make, tick, store, addBun, askForMail, sheetMail } = await setupStore(undefined, {
    name: `<b>"Bäck" 🥐`,
  });
  await addBun(store, {
    name: "<script>خبز</script>",
    section: "<i>Bread",
    batchSize: 6,
    batchName: "tray",
  });
  const [manager, removed, crew] = [
    await make.member(store, "manager"),
    await make.member(store, "manager"),
    await make.member(store, "crew"),
  ];
  for (const person of [manager, removed, crew, (await make.store()).owner])
    await askForMail(person);
  await db
    .updateTable("staffMembers")
    .set({ status: "removed" })
    .where("id", "=", removed.id)
    .execute();
  await tick();

  expect(sheetMail().map((mail) => mail.to)).toEqual([manager.email]);
  const [{ html, text }] = sheetMail();
  expect(html).toMatch(/<table[^]*&lt;i&gt;Bread[^]*&lt;script&gt;خبز[^]*3 trays[^]*>18</);
  expect(html).not.toMatch(/<script|<b>|<i>/);
  expect(text).toMatch(/18 pcs +<script>خبز<\/script> \(3 trays\)/);
});
