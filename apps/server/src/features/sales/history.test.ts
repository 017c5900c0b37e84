import { addDays, eachDay } from "@daybake/core/days";
import { timeFromMinutes } from "@daybake/core/times";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { dumpTables } from "../../testing/dump.ts";
import { importer } from "../../testing/importer.ts";
import { salesIn } from "../../testing/sales.ts";
import { asOwner, daysOf, storeThatSold } from "../../testing/trade.ts";
import { undoImport } from "./imports.ts";

const FIRST = "2027-03-01";
const DAYS = 5;

// Few moments and items, so that equal rows and shared minutes are common.
const sale = fc.record({
  day: fc.nat(DAYS - 1),
  time: fc.constantFrom("08:00", "08:01", "15:30"),
  item: fc.constantFrom("Bun", "Tart"),
  quantity: fc.constantFrom(1, 1, 2, -1),
});
const range = fc
  .tuple(fc.nat(DAYS - 1), fc.nat(DAYS - 1))
  .map((ends) => ends.toSorted((a, b) => a - b));

test("any split of a file into overlapping date ranges, in any order, gives the same history", async () => {
  const { make, db, bring, services } = await importer();
  const history = (store) => {
    return db
      .selectFrom("dailySales")
      .innerJoin("tillItems", "tillItems.id", "tillItemId")
      .select(["date", "name", "quantity", "revenue", "lastSaleMinute", "byHour"])
      .where("dailySales.storeId", "=", store.id)
      .orderBy("date")
      .orderBy("name")
      .execute();
  };
  const sales = fc.array(sale, { minLength: 5, maxLength: 40, size: "max" });
  const ranges = fc.array(range, { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(sales, ranges, fc.nat(DAYS - 1), async (sold, some, cut) => {
      const rowsOf = ([from, to]) => {
        return sold
          .filter(({ day }) => day >= from && day <= to)
          .map(({ day, time, item, quantity }) =>
            [addDays(FIRST, day), time, item, quantity, 1.5].join(),
          );
      };
      const [whole, split] = [await make.store(), await make.store()];
      await bring(whole, rowsOf([0, DAYS]));
      const stray = await bring(split, [`${FIRST},08:00,Bun,9,1.50`, `${FIRST},09:00,Pie,1,2.00`]);
      for (const rows of [[cut, DAYS], ...some, [0, cut]].map(rowsOf)) {
        if (rows.length > 0) await bring(split, rows);
      }
      await undoImport(services, split, stray.importId);
      expect(await history(split)).toEqual(await history(whole));
    }),
    { numRuns: 12 },
  );
});

test("part of a day adds to it, and only replacing takes the rest away, until it is undone", async () => {
  const { make, db, bring, services } = await importer();
  const store = await make.store();
  await bring(store, [`${FIRST},08:00,Bun,2,1.00`, "2027-03-02,08:00,Bun,7,1.00"]);
  const afternoon = [`${FIRST},15:00,Bun,3,1.00`];
  await bring(store, afternoon);
  const added = ["2027-03-01 Bun: 5 for 500", "2027-03-02 Bun: 7 for 700"];
  expect(await salesIn(db, store)).toEqual(added);

  const { importId } = await bring(store, afternoon, { replace: true });
  expect(await salesIn(db, store)).toEqual(["2027-03-01 Bun: 3 for 300", added[1]]);
  await undoImport(services, store, importId);
  expect(await salesIn(db, store)).toEqual(added);
});

test("a day's totals and its single sales count once", async () => {
  const { make, db, bring } = await importer();
  const store = await make.store();
  await bring(store, [`${FIRST},08:00,Bun,2,1.00`, `${FIRST},09:00,Bun,3,1.00`]);
  await bring(store, [`${FIRST},5,4`], { header: "Date,Bun,Tart" });
  expect(await salesIn(db, store)).toEqual(["2027-03-01 Bun: 5 for 500", "2027-03-01 Tart: 4"]);
});

test("an import that fails at its last step leaves nothing, and nobody saw any of it", async () => {
  const { make, db, bring } = await importer();
  const store = await make.store();
  await bring(store, [`${FIRST},08:00,Bun,2,1.00`]);
  const before = await dumpTables(db);
  const looks = [];
  const rows = eachDay({ from: "2026-09-01", to: FIRST }).map((date) => `${date},09:00,Pie,1,2.00`);
  const failing = bring(store, rows, {
    onProgress: () => looks.push(salesIn(db, store)),
    onLive: () => Promise.reject(new Error("The disk is full.")),
  });
  await expect(failing).rejects.toThrow("The disk is full.");
  expect(looks.length).toBeGreaterThan(5);
  expect(new Set((await Promise.all(looks)).flat())).toEqual(
    new Set(["2027-03-01 Bun: 2 for 200"]),
  );
  expect(await dumpTables(db)).toEqual(before);
});

/** Four weeks to yesterday. Each item sells every ten minutes, from 07:00 to 17:00 or until told. */
function steadyTrade(until = () => 17 * 60) {
  return eachDay({ from: "2027-02-10", to: "2027-03-09" }).flatMap((date) => {
    return ["Baguette", "Croissant", "Brownie"].flatMap((item) => {
      const length = (until(date, item) - 7 * 60) / 10 + 1;
      return Array.from(
        { length },
        (_, at) => `${date},${timeFromMinutes(420 + 10 * at)},${item},1`,
      );
    });
  });
}

test("an item whose sales stop early is taken to have sold out, with or without prices", async () => {
  const { make, db, bring, runJobs, cli } = await importer();
  const store = await make.store();
  const rows = steadyTrade((date, item) =>
    date === "2027-03-08" && item === "Croissant" ? 660 : 1020,
  );
  await bring(store, rows, { header: "Date,Time,Item,Quantity" });
  await runJobs();
  const days = await db.selectFrom("dayStats").select(["date", "soldOut", "salesTotal"]).execute();
  expect(days.filter(({ soldOut }) => soldOut.length > 0)).toEqual([
    { date: "2027-03-08", soldOut: [{ item: "Croissant", at: "11:00" }], salesTotal: null },
  ]);
  const { out } = await cli("sheet", "--store", store.id, "--date", "2027-03-10", "--json");
  for (const { quantity } of JSON.parse(out).items) expect(quantity / 61).toBeCloseTo(1, 0);
  expect(JSON.parse(out).items).toHaveLength(3);
});

test("late sales correct the figures and the drafts, and leave the ready sheet as it is", async () => {
  const { make, db, bring, tick, request } = await importer();
  const store = await make.store();
  const daily = (from, time) => {
    return eachDay({ from, to: "2027-03-09" }).map((date) => `${date},${time},Bun,40,1.00`);
  };
  const quantityOn = async (date) => {
    const { body } = await request("GET", `/stores/${store.id}/sheets/${date}`, store.owner.token);
    return Number(/"quantity":(\d+)/.exec(JSON.stringify(body))[1]);
  };
  await bring(store, daily("2027-02-10", "08:00"));
  await tick();
  const [ready, draft] = [await quantityOn("2027-03-10"), await quantityOn("2027-03-11")];

  await bring(store, daily("2027-03-01", "15:00"));
  expect(await quantityOn("2027-03-11")).toBeGreaterThan(1.3 * draft);
  expect(await quantityOn("2027-03-10")).toBe(ready);
  const yesterday = db.selectFrom("dayStats").select("salesTotal").where("date", "=", "2027-03-09");
  expect(await yesterday.execute()).toEqual([{ salesTotal: 8000 }]);
});

test("undoing a wrong first file takes its products and its sheet, and spares an edited one", async () => {
  const { bring, services, tick, ...daybake } = await importer();
  const store = await daybake.make.store();
  const { call, sheet } = asOwner(daybake, store);
  const wrong = await bring(store, steadyTrade(), { header: "Date,Time,Item,Quantity" });
  await tick();
  await undoImport(services, store, wrong.importId);
  const right = await bring(store, ["2027-03-09,08:00,Rye,9,3.00", "2027-03-09,08:00,Pie,9,3.00"]);
  await tick();
  expect(Object.keys(await sheet("2027-03-10")).toSorted()).toEqual(["Pie", "Rye"]);

  const names = () => daybake.db.selectFrom("products").select(["id", "name"]).execute();
  const [{ id }] = await names();
  await call("PUT", `/products/${id}`, { name: "Renamed", section: "Bread" });
  await undoImport(services, store, right.importId);
  expect(await names()).toEqual([{ id, name: "Renamed" }]);
});

test("sales without a price are valued like the item's others, or else at its menu price", async () => {
  const { make, db, bring, runJobs } = await importer();
  const store = await make.store();
  await make.product(store, { name: "Tart", price: 300 });
  await bring(store, [
    `${FIRST},08:00,Bun,19,`,
    `${FIRST},09:00,Bun,1,2.00`,
    `${FIRST},09:00,Tart,2,`,
  ]);
  await runJobs();
  expect(await db.selectFrom("dayStats").select("salesTotal").execute()).toEqual([
    { salesTotal: 4600 },
  ]);
});

test("sales that arrive after their day was counted offer the ready sheet an update", async () => {
  const daybake = await importer();
  const store = await storeThatSold(daybake, [...daysOf(14, 30), null], 0);
  const count = { storeId: store.id, date: "2027-03-09", productId: store.bun.id };
  await daybake.db
    .insertInto("kitchenDays")
    .values({ ...count, made: 30, discarded: 0, kept: 0 })
    .execute();
  await daybake.tick();
  await daybake.bring(store, ["2027-03-09,08:00,Bun,90,1.00"]);
  await daybake.runJobs();
  expect((await asOwner(daybake, store).call("GET", "/today")).body.update).toHaveLength(1);
});
