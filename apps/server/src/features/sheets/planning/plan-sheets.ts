import { hash } from "node:crypto";
import { type Day, type DayRange, daysBetween, eachDay } from "@daybake/core/days";
import type { LineKind } from "@daybake/core/kitchen-events";
import type { Opening } from "@daybake/core/stock";
import type { DayPlan } from "@daybake/planner";
import type { Product } from "../../../platform/database/tables/menu.ts";
import type { Why } from "../../../platform/database/tables/sheets.ts";
import type { Store } from "../../../platform/database/tables/stores.ts";
import type { Services } from "../../../platform/services.ts";
import { carriedStock } from "../../kitchen/carried-stock.ts";
import { weatherSummary } from "../../weather/known-weather.ts";
import { type OrderDue, ordersDue } from "./orders.ts";
import { type PlannerInput, plannerInput } from "./planner-input.ts";
import { planDays } from "./planner-thread.ts";

export interface PlannedLine {
  productId: string;
  kind: LineKind;
  position: number;
  section: string;
  name: string;
  unit: string;
  quantity: number;
  why: Why | null;
}

type MenuLine = PlannedLine & Pick<Product, "batchSize" | "batchName">;

export interface PlannedSheet {
  date: Day;
  closed: boolean;
  /** False for a store that has nothing to plan yet. */
  hasMenu: boolean;
  weatherSummary: string;
  /** Changes with the day's hints, hours, events, orders, menu, stock and sales; not its weather. */
  basis: string;
  lines: MenuLine[];
}

type Stock = Map<string, Map<Day, Opening>>;

function planWithStock(input: PlannerInput, range: DayRange, stock: Stock): Promise<DayPlan[]> {
  const items = input.items.map((item) => {
    const kept = Array.from(stock.get(item.id) ?? [], ([date, { carriedIn }]) => {
      return [daysBetween(input.firstDay, date), carriedIn] as const;
    });
    return { ...item, kept: new Map(kept) };
  });
  return planDays({ ...input, items }, range);
}

function linesOf({ products }: PlannerInput, plan: DayPlan, orders: OrderDue[]): MenuLine[] {
  const plans = new Map(plan.items.map((item) => [item.id, item]));
  const ordered = Map.groupBy(orders, (order) => order.productId);
  const names = new Map(products.map(({ id, name }) => [id, name]));

  return products.flatMap(({ id: productId, section, name, unit, batchSize, batchName }, index) => {
    const lines: MenuLine[] = [];
    const line = { productId, section, name, unit, batchSize, batchName };
    const item = plans.get(productId);
    if (item?.offered) {
      const reasons = item.reasons.map((reason) => {
        return reason.kind === "sells-like"
          ? { ...reason, name: names.get(reason.name ?? "") }
          : reason;
      });
      const why = {
        expected: Number(item.expected.toFixed(2)),
        low: item.low,
        high: item.high,
        reasons,
      };
      lines.push({ ...line, kind: "walk_in", position: 2 * index, quantity: item.quantity, why });
    }
    const quantity = ordered.get(productId)?.reduce((sum, order) => sum + order.quantity, 0);
    if (quantity)
      lines.push({ ...line, kind: "order", position: 2 * index + 1, quantity, why: null });
    return lines;
  });
}

/** The sheet for each day of `range`, from the sales before it. It writes nothing. */
export async function planSheets(
  services: Services,
  store: Store,
  range: DayRange,
): Promise<PlannedSheet[]> {
  const input = await plannerInput(services, store, range);
  const willOpen = eachDay(range).filter((date) => {
    return input.calendar[daysBetween(input.firstDay, date)]?.openShare !== 0;
  });
  const stock = await carriedStock(services, store.id, range, willOpen);
  const orders = Map.groupBy(await ordersDue(services, store.id, range), (order) => order.date);

  // A closing count reports a day before its till does.
  const lastTillDay = await services.db
    .selectFrom("dailySales")
    .select("date")
    .where("storeId", "=", store.id)
    .where("date", "<", range.from)
    .orderBy("date", "desc")
    .limit(1)
    .executeTakeFirst();

  const plans = await planWithStock(input, range, stock);
  return plans.map((plan) => {
    const date = plan.day;
    const { openShare, hints, events, schoolHoliday } =
      input.calendar[daysBetween(input.firstDay, date)] ?? {};
    const closed = openShare === 0;
    const due = orders.get(date) ?? [];
    const told = [
      { openShare, hints, events, schoolHoliday, due, stance: store.stance },
      [input.lastReported, lastTillDay],
      input.products.map((product) => [product, stock.get(product.id)?.get(date)?.carriedIn]),
    ];
    return {
      date,
      closed,
      hasMenu: input.products.some((product) => !product.retired),
      weatherSummary: weatherSummary(store, date, input.weather),
      basis: hash("sha1", JSON.stringify(told), "base64url"),
      lines: closed ? [] : linesOf(input, plan, due),
    };
  });
}
