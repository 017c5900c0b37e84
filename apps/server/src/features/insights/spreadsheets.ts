import type { DayRange } from "@daybake/core/days";
import { moneyLeftOnTable, trendWeeks, wastePercent } from "@daybake/core/figures";
import { type Money, toMajorUnits } from "@daybake/core/money";
import { timeFromMinutes } from "@daybake/core/times";
import { todayAt } from "../../platform/clock.ts";
import { type Cell, toCsv } from "../../platform/csv.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import type { Services } from "../../platform/services.ts";
import { daysIn } from "./insights.ts";

const LOSSES = ["waste at price", "leftovers at cost", "missed sales", "left on the table"];

type Losses = Record<"wasteValue" | "leftoverCost" | "missedSalesEstimate", Money | null>;

/** The twelve weeks of Insights, and this week so far. */
function exported({ clock }: Services, store: Store): DayRange {
  const today = todayAt(store, clock);
  return { from: trendWeeks(today)[0]?.from ?? today, to: today };
}

function inMajorUnits({ currency }: Store, amounts: (Money | null)[]): Cell[] {
  return amounts.map((money) => (money === null ? null : toMajorUnits(money, currency)));
}

function lossesOf(store: Store, row: Losses): Cell[] {
  const { wasteValue, leftoverCost, missedSalesEstimate } = row;
  const total = moneyLeftOnTable([row]);
  return inMajorUnits(store, [wasteValue, leftoverCost, missedSalesEstimate, total]);
}

export async function daysSpreadsheet(services: Services, store: Store): Promise<string> {
  const days = await daysIn(services, store, exported(services, store));
  return toCsv(
    ["date", "sales", "waste %", ...LOSSES, "estimated", "sold out early"],
    days.map((day) => [
      day.date,
      ...inMajorUnits(store, [day.salesTotal]),
      wastePercent([day]),
      ...lossesOf(store, day),
      day.estimated ? "yes" : "no",
      day.soldOut.map(({ item, at }) => `${item} ${at}`).join(", "),
    ]),
  );
}

export async function itemsSpreadsheet(services: Services, store: Store): Promise<string> {
  const { from, to } = exported(services, store);
  const rows = await services.db
    .selectFrom("productDays")
    .innerJoin("products", "products.id", "productId")
    .selectAll("productDays")
    .select(["name", "section"])
    .where("productDays.storeId", "=", store.id)
    .where((eb) => eb.between("date", from, to))
    .where((eb) => eb.or([eb("sold", ">", 0), eb("made", ">", 0), eb("discarded", ">", 0)]))
    .orderBy("date")
    .orderBy("position")
    .execute();
  return toCsv(
    ["date", "item", "section", "made", "sold", "thrown away", "kept", "sold out at", ...LOSSES],
    rows.map((row) => {
      const { date, name, section, made, sold, discarded, kept, soldOutMinute } = row;
      const soldOutAt = soldOutMinute === null ? null : timeFromMinutes(soldOutMinute);
      return [date, name, section, made, sold, discarded, kept, soldOutAt, ...lossesOf(store, row)];
    }),
  );
}
