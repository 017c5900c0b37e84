import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { termsForServiceLevel } from "@daybake/planner";
import { dateOf, madeUpStore, planOn } from "@daybake/planner/testing";
import { expect, onTestFinished, test } from "vitest";
import { runCli } from "../../cli/program.ts";

const TEST_FROM = 60;

/** A store's sales as a case's files. Day 65 is closed, and day 69 a holiday. */
function caseFiles({ items }) {
  const days = [...items[0].sold.keys()];
  const sales = days
    .filter((day) => day !== 65)
    .flatMap((day) => items.map(({ id, sold }) => `${dateOf(day)},A,${id},${sold[day]},1`));
  const calendar = days.map((day) => `${dateOf(day)},A,9,,${day === 69 ? '"Day, the"' : ""},0,`);
  return {
    "case.json": JSON.stringify({ testFrom: dateOf(TEST_FROM) }),
    "sales.csv": ["date,store,item,quantity,price", ...sales, ""].join("\n"),
    "days.csv": ["date,store,temp_c,rain_mm,holiday,school_holiday,event", ...calendar].join(
      "\r\n",
    ),
  };
}

async function run(files, ...flags) {
  const cwd = await mkdtemp(join(tmpdir(), "daybake-case-"));
  onTestFinished(() => rm(cwd, { recursive: true }));
  for (const [name, text] of Object.entries(files)) await writeFile(join(cwd, name), text);
  let err = "";
  const terminal = { cwd, out: () => {}, err: (text) => (err += text) };
  const exitCode = await runCli(["backtest", ".", "--out", "plan.csv", ...flags], terminal);
  const plan = await readFile(join(cwd, "plan.csv"), "utf8").catch(() => undefined);
  return { exitCode, err, lines: plan?.trim().split("\n") };
}

test("every sales row from the first test day on is planned at every level", async () => {
  const { lines } = await run(caseFiles(madeUpStore({ days: 70 })), "--levels", "0.5,0.9");
  expect(lines[0]).toBe("date,store,item,service_level,quantity");
  expect(lines).toHaveLength(1 + 9 * 4 * 2);
  const [median, high] = lines.slice(1, 3).map((line) => line.split(","));
  expect(median.slice(0, 4)).toEqual([dateOf(TEST_FROM), "A", "item 0", "0.5"]);
  expect(Number(median[4])).toSatisfy((units) => Math.abs(units - 100) < 10);
  expect(Number(high[4])).toBeGreaterThan(Number(median[4]) + 8);
});

test("a backtest plans each day as a sheet for that day would", async () => {
  const store = madeUpStore({ days: 70, calendar: () => ({ temperature: 9 }) });
  const { lines } = await run(caseFiles(store), "--levels", "0.7");
  store.calendar[65].openShare = 0;
  store.calendar[69].holiday = "Day, the";
  for (const item of store.items) item.terms = termsForServiceLevel(0.7);
  const sheets = [60, 61, 62, 63, 64, 66, 67, 68, 69].flatMap((day) =>
    store.items.map(
      ({ id }, item) => `${dateOf(day)},A,${id},0.7,${planOn(store, day, item).quantity}`,
    ),
  );
  expect(lines.slice(1)).toEqual(sheets);
});

test("changing a day's and later sales changes no plan up to that day", async () => {
  const store = madeUpStore({ days: 70 });
  const before = await run(caseFiles(store));
  for (const { sold } of store.items) sold.fill(7, 64);
  const after = await run(caseFiles(store));
  const upTo = (day, { lines }) => lines.filter((line) => line < dateOf(day + 1));
  expect(upTo(64, after)).toEqual(upTo(64, before));
  expect(upTo(66, after)).not.toEqual(upTo(66, before));
});

test("blind, demand beyond a sell-out changes no plan", async () => {
  const store = madeUpStore({ days: 70 });
  store.items[0].sold[62] = 300;
  const flags = ["--blind", "--levels", "0.5,0.7"];
  const [blind, seeing] = [await run(caseFiles(store), ...flags), await run(caseFiles(store))];
  store.items[0].sold[62] = 3000;
  expect(blind.lines).toHaveLength(1 + 9 * 4 * 2);
  expect(await run(caseFiles(store), ...flags)).toEqual(blind);
  expect(await run(caseFiles(store))).not.toEqual(seeing);
});

test("a bad file or flag gets a message that names it, and no plan", async () => {
  const files = caseFiles(madeUpStore({ days: 3, rates: [5] }));
  const withSale = (line) => ({ ...files, "sales.csv": files["sales.csv"] + line });
  const cases = [
    [withSale("2023-02-30,A,bun,1,1"), /sales.csv, row 5: date must be/],
    [withSale("2023-02-01,A,bun,many,1"), /row 5: quantity must be a number/],
    [withSale("2023-01-02,A,item 0,1,1"), /row 5: this store, item and date came before/],
    [withSale("2093-01-02,A,item 0,1,1"), /more than 30 years/],
    [withSale('2023-02-01,A,"bun,1,1'), /row 5: Quoted field unterminated/],
    [{ ...files, "days.csv": "day,store" }, /days.csv, row 1: there is no column named "date"/],
    [{ ...files, "case.json": "{" }, /case.json must be JSON/],
    [{}, /no such file.*case.json/],
    [files, /--levels takes/, "--levels", "50,70"],
  ];
  for (const [given, message, ...flags] of cases) {
    const err = expect.stringMatching(message);
    expect(await run(given, ...flags)).toEqual({ exitCode: 1, err, lines: undefined });
  }
});
