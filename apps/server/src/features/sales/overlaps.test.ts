import { expect, test } from "vitest";
import { importer } from "../../testing/importer.ts";
import { salesIn } from "../../testing/sales.ts";

const DAY = "2027-03-01";
const TOTALS = { header: "Date,Item,Quantity" };
const TIMED = { header: "Date,Time,Item,Quantity" };

test.for([
  { sales: Array(5).fill(`${DAY},,Bun,1`), totals: [`${DAY},,Bun,5`], units: 5 },
  { sales: Array(2).fill(`${DAY},,Bun,1`), totals: [`${DAY},,Bun,5`], units: 5 },
  { sales: [`${DAY},08:00,Bun,3`], totals: [`${DAY},,Bun,3`, `${DAY},09:00,Tart,1`], units: 3 },
  {
    sales: [`${DAY},08:00,Bun,4`, `${DAY},09:00,Bun,6`],
    totals: [`${DAY},,Bun,8`, `${DAY},,Bun,2`],
    units: 10,
  },
  { sales: [`${DAY},08:00,Bun,4`, `${DAY},17:00,Bun,-1`], totals: [`${DAY},,Bun,4`], units: 3 },
])("a total and its single sales count once, in either order: $sales", async (each) => {
  const { make, db, bring } = await importer();
  for (const files of [
    [each.sales, each.totals],
    [each.totals, each.sales],
  ]) {
    const store = await make.store();
    for (const rows of files) await bring(store, rows, TIMED);
    expect((await salesIn(db, store))[0]).toBe(`${DAY} Bun: ${each.units}`);
  }
});

async function nightStore() {
  const daybake = await importer();
  const store = await daybake.make.store({ hoursConfirmedAt: daybake.clock.now() });
  const night = { storeId: store.id, opensAt: "18:00", closesAt: "02:00" };
  const week = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ ...night, weekday }));
  await daybake.db.insertInto("openingHours").values(week).execute();
  await daybake.bring(store, [`${DAY},20:00,Bun,6`, "2027-03-02,01:00,Bun,4"], TIMED);
  return { ...daybake, store };
}

test("a day's total holds its sales after midnight", async () => {
  const { db, bring, store } = await nightStore();
  await bring(store, [`${DAY},Bun,10`], TOTALS);
  expect(await salesIn(db, store)).toEqual([`${DAY} Bun: 10`]);
});

test("replacing a day leaves the night before it alone", async () => {
  const { db, bring, store } = await nightStore();
  await bring(store, ["2027-03-02,19:00,Bun,50"], TIMED);
  await bring(store, ["2027-03-02,20:00,Bun,2", "2027-03-03,01:00,Bun,1"], {
    ...TIMED,
    replace: true,
  });
  expect(await salesIn(db, store)).toEqual([`${DAY} Bun: 10`, "2027-03-02 Bun: 3"]);
});

test.for([
  ["20270309081500001", "20270309081500002", 2],
  ["1.1041", "1.1042", 2],
  ["0041", "41", 1],
  ["20270309081500001", "20270309081500000", 1],
  ["123456789012", "1.23457E+11", 1],
])("receipts %s and %s in one minute are %i sales", async ([first, second, units]) => {
  const { make, db, bring } = await importer();
  const store = await make.store();
  const header = "Date,Time,Item,Quantity,Receipt";
  await bring(store, [`${DAY},08:15:37,Bun,1,${first}`], { header });
  await bring(store, [`${DAY},08:15,Bun,1,${second}`], { header });
  expect(await salesIn(db, store)).toEqual([`${DAY} Bun: ${units}`]);
});

test.for([
  ["SİMİT", "Simit"],
  ["KAŞARLI", "Kaşarlı"],
  ["ΜΠΑΚΛΑΒΑΣ", "μπακλαβασ"],
  ["Nußecke", "NUSSECKE"],
])("%s and %s are one item", async ([first, second]) => {
  const { make, db, bring } = await importer();
  const store = await make.store();
  await bring(store, [`${DAY},${first},1`], TOTALS);
  await bring(store, [`2027-03-02,${second},2`], TOTALS);
  expect(await salesIn(db, store)).toEqual([`${DAY} ${first}: 1`, `2027-03-02 ${first}: 2`]);
});
