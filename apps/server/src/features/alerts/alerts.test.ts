import { expect, test } from "vitest";
import { putSales, putSheet } from "../../testing/kitchen.ts";
import { setup } from "../../testing/setup.ts";
import { mailAlerts } from "./alerts.ts";
import { lateSheets } from "./late-sheets.ts";

const LONG_AGO = new Date("2027-01-01");

async function setupStore() {
  const daybake = await setup();
  const { services, db, make, request, mailbox, runJobs } = daybake;
  const store = await make.store({ createdAt: LONG_AGO });
  const storeId = store.id;
  const bun = await make.product(store, { createdAt: LONG_AGO });
  return {
    ...daybake,
    daybake,
    store,
    storeId,
    bun,
    sell: (date) => putSales(daybake, bun, { date, quantity: 5 }),
    count: (date) =>
      db
        .insertInto("kitchenDays")
        .values({ storeId, date, productId: bun.id, discarded: 1, kept: 0 })
        .execute(),
    shows: async (kind) => {
      const { body } = await request("GET", `/stores/${storeId}/alerts`, store.owner.token);
      return body.alerts.some((alert) => alert.kind === kind);
    },
    mailedAbout: async (words) => {
      await mailAlerts.run(services, {});
      await runJobs();
      return mailbox.filter(({ subject }) => subject.includes(words)).map(({ to }) => to);
    },
  };
}

test("owners are mailed once for each time that sales stop for two open days", async () => {
  const { make, clock, store, sell, shows, mailedAbout } = await setupStore();
  await make.member(store, "manager");
  await make.member(store, "owner", { status: "removed" });
  await sell("2027-03-08");
  expect(await shows("sales_stopped")).toBe(false);

  for (const now of ["2027-03-11T08:00:00Z", "2027-03-12T08:00:00Z"]) {
    clock.set(now);
    expect(await shows("sales_stopped")).toBe(true);
    expect(await mailedAbout("Sales have stopped")).toEqual([store.owner.email]);
  }
  await sell("2027-03-11");
  expect(await shows("sales_stopped")).toBe(false);
  clock.set("2027-03-14T08:00:00Z");
  expect(await mailedAbout("Sales have stopped")).toHaveLength(2);
});

test("closed days are not missed sales", async () => {
  const { db, storeId, sell, shows } = await setupStore();
  await sell("2027-03-06");
  const hours = [0, 2, 3].map((weekday) => ({
    storeId,
    weekday,
    opensAt: "07:00",
    closesAt: "18:00",
  }));
  await db.insertInto("openingHours").values(hours).execute();
  expect(await shows("sales_stopped")).toBe(true);
  await db.insertInto("closures").values({ storeId, date: "2027-03-09", kind: "full" }).execute();
  expect(await shows("sales_stopped")).toBe(false);
});

test("a store that never had sales, or that plans from counts, is not told", async () => {
  const { sell, count, shows } = await setupStore();
  expect(await shows("sales_stopped")).toBe(false);
  await sell("2027-03-01");
  await count("2027-03-09");
  expect(await shows("sales_stopped")).toBe(false);
  // It counted while its till was reporting, so it does depend on the till.
  await count("2027-02-28");
  expect(await shows("sales_stopped")).toBe(true);
});

test("a new store is not told that its old export is old", async () => {
  const { db, clock, sell, shows } = await setupStore();
  await db.updateTable("stores").set({ createdAt: clock.now() }).execute();
  await sell("2022-09-30");
  expect(await shows("sales_stopped")).toBe(false);
});

test("a sheet is late half an hour after it was due, until it is ready", async () => {
  const { daybake, clock, store, storeId, bun, shows, mailedAbout } = await setupStore();
  clock.set("2027-03-10T02:29:00Z");
  expect(await shows("sheet_late")).toBe(false);
  clock.set("2027-03-10T02:30:00Z");
  expect(await shows("sheet_late")).toBe(true);
  await mailedAbout("late");
  expect(await mailedAbout("late")).toEqual([store.owner.email]);
  await putSheet(daybake, { storeId, date: "2027-03-10" }, [bun]);
  expect(await shows("sheet_late")).toBe(false);
});

test("no sheet is late at a store that is closed, has no menu, or is still before its time", async () => {
  const { services, db, make, storeId } = await setupStore();
  await make.store();
  const closed = await make.store();
  const pacific = await make.store({ timezone: "America/Los_Angeles" });
  for (const store of [closed, pacific]) await make.product(store, { createdAt: LONG_AGO });
  const closure = { storeId: closed.id, date: "2027-03-10", kind: "full" } as const;
  await db.insertInto("closures").values(closure).execute();
  expect(await lateSheets(services)).toMatchObject([
    { storeId, date: "2027-03-10", dueAt: new Date("2027-03-10T02:00:00Z") },
  ]);
});
