import { addDays, type Day, type DayRange, eachDay } from "@daybake/core/days";
import { minutesPastMidnight } from "@daybake/core/kitchen-clock";
import { foldDay, standingEvents } from "@daybake/core/kitchen-day";
import type { KitchenEvent } from "@daybake/core/kitchen-events";
import { type Time, timeFromMinutes } from "@daybake/core/times";
import { instantOf } from "@daybake/core/zones";
import { todayAt } from "../../platform/clock.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { type OpenDay, openDays } from "../stores/open-days.ts";
import { carriedStock } from "./carried-stock.ts";
import { restoreChecks } from "./record-events.ts";
import { noteSeen } from "./tablets.ts";
import { tillSales } from "./till-sales.ts";

const LONGEST_BREAK_DAYS = 7;

function instantAt(store: Store, day: Day, time: Time): number {
  return instantOf({ day, time }, store.timezone).getTime();
}

function endOf(store: Store, date: Day, open: OpenDay[]): number {
  const { opensAt, closesAt } = open.find((day) => day.date === date) ?? {};
  const hours = opensAt && closesAt ? { opensAt, closesAt } : null;
  const time = timeFromMinutes(minutesPastMidnight(store.sheetTime, hours));
  return instantAt(store, addDays(date, 1), time);
}

/**
 * The last day of trade, today and tomorrow as the kitchen has them: after midnight, today may still
 * run. The first is there so that its count can be made up for, or corrected.
 */
async function daysAround(services: Services, store: Store) {
  const date = todayAt(store, services.clock);
  const near = eachDay({ from: addDays(date, -LONGEST_BREAK_DAYS), to: addDays(date, 1) });
  const open = await openDays(
    services,
    near.map((day) => ({ storeId: store.id, date: day })),
  );
  const before = addDays(date, -1);
  const today = services.clock.now().getTime() < endOf(store, before, open) ? before : date;
  const from = near.findLast((day) => day < today && open.some((each) => each.date === day));
  const range = { from: from ?? addDays(today, -1), to: addDays(today, 1) };
  return { open, range, dates: [range.from, today, range.to] };
}

function readLines({ db }: Services, storeId: string, { from, to }: DayRange) {
  return db
    .selectFrom("sheets")
    .innerJoin("sheetItems", "sheetItems.sheetId", "sheets.id")
    .select(["date", "status", "productId", "kind", "section", "name", "unit", "quantity"])
    .select(["changedAt", "checkedAt"])
    .where("storeId", "=", storeId)
    .where((eb) => eb.between("date", from, to))
    .orderBy("position")
    .execute();
}

type Line = Awaited<ReturnType<typeof readLines>>[number];

function hasLostChecks(lines: Line[], events: KitchenEvent[]): boolean {
  const { products } = foldDay(events);
  return lines.some(
    (line) => !line.checkedAt && products.get(line.productId)?.checkedAt[line.kind],
  );
}

/** All that a tablet needs to work through today and, should the wifi fail, tomorrow. No money. */
export async function readKitchen(services: Services, store: Store, tabletId: string) {
  const { db, clock } = services;
  // Taken first: whatever was saved before this instant is in the answer.
  const now = clock.now().getTime();
  const tabletName = await noteSeen(services, tabletId);
  const { open, range, dates } = await daysAround(services, store);
  const lines = await readLines(services, store.id, range);
  const carried = await carriedStock(services, store.id, range);
  const sales = await tillSales(services, store.id, range);
  const products = await db
    .selectFrom("products")
    .select(["id", "name", "section", "batchSize", "batchName", "shelfLifeDays"])
    .where("storeId", "=", store.id)
    .where((eb) => {
      const ids = new Set([...lines.map((line) => line.productId), ...carried.keys()]);
      return eb("id", "=", eb.fn.any(eb.val([...ids])));
    })
    .orderBy("position")
    .orderBy("name")
    .execute();
  const events = await db
    .selectFrom("kitchenEvents")
    .select("event")
    .where("storeId", "=", store.id)
    .where((eb) => eb.between("date", range.from, range.to))
    .execute();
  const notes = await db
    .selectFrom("dayNotes")
    .selectAll()
    .where("storeId", "=", store.id)
    .where((eb) => eb.between("date", range.from, range.to))
    .orderBy("createdAt")
    .execute();

  async function readDay(date: Day) {
    const onDate = <Row extends { date: Day }>(rows: Row[]): Row[] => {
      return rows.filter((row) => row.date === date);
    };
    const isOpen = onDate(open).length > 0;
    const sheet = isOpen ? onDate(lines) : [];
    const standing = standingEvents(onDate(events.map((row) => row.event)));
    if (hasLostChecks(sheet, standing)) await restoreChecks(services, store.id, standing);
    const sold = new Map(onDate(sales).map((row) => [row.productId, row.sold]));
    const lastSale = onDate(sales)[0]?.lastSaleMinute ?? null;
    const stock = products.map(({ id }) => {
      const { carriedIn = 0, onLastDay = 0, expired = 0 } = carried.get(id)?.get(date) ?? {};
      return [id, { carriedIn, onLastDay, expired, sold: sold.get(id) ?? null }] as const;
    });
    const status = sheet[0]?.status === "ready" ? "ready" : "draft";
    return {
      date,
      status: isOpen ? status : "closed",
      noonAt: instantAt(store, date, "12:00"),
      endsAt: endOf(store, date, open),
      lines: sheet
        .filter((line) => line.quantity > 0 || line.changedAt !== null)
        .map(({ productId, kind, section, name, unit, quantity, changedAt }) => {
          return { productId, kind, section, name, unit, quantity, changed: changedAt !== null };
        }),
      stock: Object.fromEntries(
        stock.filter(([, each]) => each.carriedIn || each.expired || each.sold !== null),
      ),
      salesUntil: lastSale === null ? null : timeFromMinutes(lastSale),
      // Notes come from their own table, where a user may have deleted one.
      events: standing.filter((event) => event.type !== "note"),
      notes: onDate(notes).map(({ id, text, author, createdBy }) => {
        return { id, text, author, fromKitchen: createdBy === null };
      }),
    } as const;
  }

  const days = await Promise.all(dates.map(readDay));
  return { now, storeName: store.name, tabletName, products, days };
}
