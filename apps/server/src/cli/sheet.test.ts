import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { dateOf, madeUpStore } from "@daybake/planner/testing";
import { expect, test } from "vitest";
import { storeChanged } from "../features/changes/refresh.ts";
import { publicHolidays } from "../features/calendar/holidays.ts";
import { readSheet } from "../features/sheets/read-sheet.ts";
import { setup } from "../testing/setup.ts";
import { linesOf, putHistory } from "../testing/sheets.ts";

test("a sheet comes from the sales before its day, in batches, and is not stored", async () => {
  const daybake = await setup();
  const { db, services, make, cli } = daybake;
  const store = await make.store();
  const bun = await make.product(store, {
    name: "Bun",
    batchSize: 12,
    batchName: "tray",
    minimum: 24,
  });
  const loaf = await make.product(store, { name: "Loaf" });
  await putHistory(daybake, bun, "2022-10-31", Array(90).fill(5));
  await putHistory(daybake, loaf, "2022-10-31", [...Array(59).fill(50), ...Array(31).fill(500)]);
  await storeChanged(services, store.id);

  const args = ["sheet", "--store", store.id, "--date", "2022-10-01"];
  const { items } = JSON.parse((await cli(...args, "--json")).out);
  expect(items[0]).toMatchObject({
    section: "Viennoiserie",
    name: "Bun",
    quantity: 24,
    unit: "pcs",
  });
  expect(items[1].quantity).toBeCloseTo(50, -1);
  expect((await cli(...args)).out).toMatch(/Saturday,? 1 October 2022[^]*24 pcs +Bun \(2 trays\)/);
  expect(await db.selectFrom("sheets").select("id").execute()).toEqual([]);
});

test("a bad date or store is refused by name", async () => {
  const { cli } = await setup();
  expect(await cli("sheet", "--store", "x", "--date", "2022-02-30")).toMatchObject({
    exitCode: 1,
    err: expect.stringContaining("--date must be a date"),
  });
  expect((await cli("sheet", "--store", "x", "--date", "2022-02-28")).err).toContain('"x"');
});

test("the sheet job and the backtest plan the same history alike", async () => {
  const daybake = await setup();
  const { services, folder, make, clock, tick, cli } = daybake;
  const store = await make.store();
  const [first, end] = [96, 110];
  const { items } = madeUpStore({ days: end });
  for (const { id, sold } of items) {
    // A cost of a third of the price is a service level of 0.5.
    const product = await make.product(store, { name: id, price: 300, cost: 100 });
    await putHistory(daybake, product, dateOf(end - 1), sold);
  }

  const holidays = await publicHolidays(store, { from: dateOf(0), to: dateOf(end) });
  const sales = items.flatMap(({ id, sold }) =>
    sold.map((units, day) => `${dateOf(day)},A,${id},${units}`),
  );
  const days = [...holidays].map(([date, name]) => `${date},A,${name}`);
  await writeFile(join(folder, "case.json"), JSON.stringify({ testFrom: dateOf(first) }));
  await writeFile(join(folder, "sales.csv"), ["date,store,item,quantity", ...sales].join("\n"));
  await writeFile(join(folder, "days.csv"), ["date,store,holiday", ...days].join("\n"));
  await cli("backtest", ".", "--levels", "0.5", "--out", "plan.csv");
  const backtest = (await readFile(join(folder, "plan.csv"), "utf8")).trim().split("\n").slice(1);

  // A case is closed after its last row, so its last days stand next to a closure.
  const compared = [];
  for (let day = first; day < end - 7; day++) {
    clock.set(`${dateOf(day)}T05:00:00Z`);
    await tick();
    for (const { name, quantity } of linesOf(await readSheet(services, store, dateOf(day)))) {
      compared.push(`${dateOf(day)},A,${name},0.5,${quantity}`);
    }
  }
  expect(holidays.get(dateOf(98))).toBe("Easter Monday");
  expect(compared).toEqual(backtest.slice(0, 7 * items.length));
});
