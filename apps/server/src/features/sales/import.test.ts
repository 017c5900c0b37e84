import { truncate, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { MAX_TILL_FILE_BYTES } from "@daybake/core/till-files";
import { expect, test } from "vitest";
import { dumpTables } from "../../testing/dump.ts";
import { setup } from "../../testing/setup.ts";

const HEADER = "Date,Time,Item,Quantity,Unit price";
const MORNING = ["2027-03-08,08:00,Croissant,1,1.50", "2027-03-08,08:00,Croissant,1,1.50"];
const AFTERNOON = ["2027-03-08,15:00,Croissant,3,1.50"];
const NEXT_DAY = ["2027-03-09,09:00,Croissant,4,1.50"];

async function till() {
  const daybake = await setup();
  const store = await daybake.make.store();
  const importing = async (lines, flags = ["--store", store.id]) => {
    await writeFile(join(daybake.folder, "sales.csv"), lines.join("\n"));
    return daybake.cli("import", "sales.csv", "--json", ...flags);
  };
  const units = async () => {
    const days = await daybake.db
      .selectFrom("dailySales")
      .select("quantity")
      .orderBy("date")
      .execute();
    return days.map(({ quantity }) => quantity);
  };
  return { ...daybake, store, importing, units };
}

test("an import proposes its products, and the same file again changes nothing", async () => {
  const { importing, db, runJobs } = await till();
  await importing([HEADER, ...MORNING, ...NEXT_DAY]);
  await runJobs();
  const before = await dumpTables(db);
  expect(await db.selectFrom("products").select(["name", "price"]).execute()).toEqual([
    { name: "Croissant", price: 150 },
  ]);
  expect((await importing([HEADER, ...MORNING, ...NEXT_DAY])).exitCode).toBe(0);
  expect(await dumpTables(db)).toEqual(before);
});

test("overlapping exports count each sale once, and undoing one keeps the other", async () => {
  const { importing, units, cli, store } = await till();
  await importing([HEADER, ...MORNING, ...AFTERNOON]);
  const { importId } = JSON.parse((await importing([HEADER, ...AFTERNOON, ...NEXT_DAY])).out);
  expect(await units()).toEqual([5, 4]);
  await cli("imports", "undo", String(importId), "--store", store.id);
  expect(await units()).toEqual([5]);
});

test("a file as a spreadsheet saves it gives the totals of a clean one", async () => {
  const { importing } = await till();
  const totals = async (lines) => JSON.parse((await importing(lines, ["--dry-run"])).out).totals;
  const saved = [
    "\ufeffSales report",
    "",
    "DATE;TIME;ITEM;QUANTITY;UNIT PRICE",
    "18.03.2027;08:00;Croissant ;2;1,50",
  ];
  expect(await totals(saved)).toEqual([
    { date: "2027-03-18", item: "Croissant", quantity: 2, revenue: 3 },
  ]);
});

test("a bad file gets a message that names the cause, and changes nothing", async () => {
  const { importing, db } = await till();
  const before = await dumpTables(db);
  const cases = [
    [[HEADER, "01/02/2027,08:00,Croissant,1,1.50"], /day.*month|month.*day/is],
    [["Item,Quantity", "Croissant,1"], /date/i],
    [[], /empty|no rows/i],
  ];
  for (const [lines, cause] of cases) {
    expect(await importing(lines)).toMatchObject({
      exitCode: 1,
      err: expect.stringMatching(cause),
    });
  }
  expect(await dumpTables(db)).toEqual(before);
});

test("flags answer a file's questions, and a dry run without a store adds locations up", async () => {
  const { importing, store, units } = await till();
  const file = ["Date,What,Qty,Store", "2027-03-08,Bun,4,Quay", "2027-03-08,Bun,9,Hill"];
  expect((await importing(file)).err).toMatch(/Date, What, Qty, Store\. Pass --item-column NAME/);
  const item = ["--item-column", "what"];
  const dry = await importing(file, [...item, "--dry-run"]);
  expect([JSON.parse(dry.out).units, dry.err]).toEqual([13, expect.stringContaining("Quay, Hill")]);
  expect((await importing(file, [...item, "--store", store.id])).err).toMatch(/--location NAME/);
  await importing(file, [...item, "--store", store.id, "--location", "Quay"]);
  expect(await units()).toEqual([4]);
  await importing([file[0], "2027-03-08,Bun,2,Quay"], ["--store", store.id, "--replace"]);
  expect(await units()).toEqual([2]);
});

test("a file over the limit is refused unread", async () => {
  const { cli, folder } = await till();
  await writeFile(join(folder, "huge.csv"), HEADER);
  await truncate(join(folder, "huge.csv"), MAX_TILL_FILE_BYTES + 1);
  expect((await cli("import", "huge.csv", "--dry-run")).err).toMatch(/limit of 200 MB/);
});
