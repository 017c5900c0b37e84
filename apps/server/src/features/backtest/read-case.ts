import { join } from "node:path";
import { type Day, dayFromNumber, dayNumber, daysBetween, isDay } from "@daybake/core/days";
import { Refusal } from "@daybake/core/refusal";
import type { CalendarDay } from "@daybake/planner";
import { eachRow, readCaseFile, type Row } from "./case-files.ts";

/** Thirty years. */
const MOST_DAYS = 10_958;

/** The planner looks a few days past a planned day, for holidays. */
const DAYS_OF_LOOKAHEAD = 7;

/** A folder of real sales to replay: `sales.csv`, `days.csv` and `case.json`. */
export interface Case {
  testFrom: Day;
  stores: CaseStore[];
}

export interface CaseStore {
  name: string;
  firstDay: Day;
  lastDay: Day;
  calendar: CalendarDay[];
  /** Each item's units by day index, NaN where it has no row. */
  demand: Map<string, Float64Array>;
}

/** Units by store, item and day number. */
type Sales = Map<string, Map<string, Map<number, number>>>;

export async function readCase(folder: string): Promise<Case> {
  const testFrom = await readTestFrom(join(folder, "case.json"));
  const sales = await readSales(join(folder, "sales.csv"));
  const stores = new Map([...sales].map(([name, items]) => [name, layOut(name, items)]));
  await eachRow(join(folder, "days.csv"), ["date", "store"], (row) => {
    const store = stores.get(row.text("store"));
    const day = store?.calendar[daysBetween(store.firstDay, row.day("date"))];
    if (day) Object.assign(day, calendarDayOf(row));
  });
  return { testFrom, stores: [...stores.values()] };
}

async function readTestFrom(path: string): Promise<Day> {
  const text = await readCaseFile(path);
  try {
    const { testFrom } = JSON.parse(text);
    if (typeof testFrom === "string" && isDay(testFrom)) return testFrom;
  } catch {
    // Refused below, like a missing date.
  }
  throw new Refusal("invalid", 'case.json must be JSON like {"testFrom": "2026-01-31"}.');
}

async function readSales(path: string): Promise<Sales> {
  const sales: Sales = new Map();
  await eachRow(path, ["date", "store", "item", "quantity"], (row) => {
    const items = sales.get(row.text("store")) ?? new Map<string, Map<number, number>>();
    const days = items.get(row.text("item")) ?? new Map<number, number>();
    const day = dayNumber(row.day("date"));
    if (days.has(day)) row.refuse("this store, item and date came before");
    days.set(day, row.number("quantity"));
    items.set(row.text("item"), days);
    sales.set(row.text("store"), items);
  });
  return sales;
}

/** Lays a store's sales out by day index. A day without rows was closed. */
function layOut(name: string, items: Map<string, Map<number, number>>): CaseStore {
  const open = new Set([...items.values()].flatMap((days) => [...days.keys()]));
  const first = open.values().reduce((a, b) => Math.min(a, b));
  const last = open.values().reduce((a, b) => Math.max(a, b));
  const length = last - first + 1;
  if (length > MOST_DAYS) {
    throw new Refusal("too_large", `The sales of store ${name} span more than 30 years.`);
  }
  const demand = new Map<string, Float64Array>();
  for (const [item, days] of items) {
    demand.set(
      item,
      Float64Array.from({ length }, (_, day) => days.get(first + day) ?? NaN),
    );
  }
  const calendar = Array.from({ length: length + DAYS_OF_LOOKAHEAD }, (_, day) => ({
    openShare: Number(open.has(first + day)),
  }));
  return { name, firstDay: dayFromNumber(first), lastDay: dayFromNumber(last), calendar, demand };
}

/** A case does not say which way an event goes, and most bring people in. */
function calendarDayOf(row: Row): CalendarDay {
  const event = row.text("event");
  return {
    temperature: row.optionalNumber("temp_c"),
    rain: row.optionalNumber("rain_mm"),
    holiday: row.text("holiday") || undefined,
    schoolHoliday: !["", "0"].includes(row.text("school_holiday")),
    events: event ? [{ name: event, effect: "busier" }] : [],
  };
}
