import { randomUUID } from "node:crypto";
import type { Day } from "@daybake/core/days";
import type { Insertable } from "kysely";
import type { Schema } from "../platform/database/schema.ts";
import type { Product } from "../platform/database/tables/menu.ts";
import type { TestDaybake } from "./daybake.ts";

type LineValues = Partial<Insertable<Schema["sheetItems"]>>;

/** Puts a sheet in place of that day's: 36 of each product, unless its line says otherwise. */
export async function putSheet(
  { db, clock }: TestDaybake,
  sheet: { storeId: string; date: Day; status?: "pending" | "ready" },
  lines: (Product | [Product, LineValues])[],
): Promise<void> {
  const { storeId, date, status = "ready" } = sheet;
  await db
    .deleteFrom("sheets")
    .where((eb) => eb.and({ storeId, date }))
    .execute();
  const readyAt = status === "ready" ? clock.now() : null;
  const { id: sheetId } = await db
    .insertInto("sheets")
    .values({ storeId, date, status, readyAt, weatherSummary: "" })
    .returning("id")
    .executeTakeFirstOrThrow();
  const rows = lines.map((line, position) => {
    const [{ id: productId, section, name, unit }, values] = Array.isArray(line)
      ? line
      : [line, {}];
    const quantities = { quantity: 36, plannedQuantity: 36 };
    return { sheetId, productId, position, section, name, unit, ...quantities, ...values };
  });
  await db.insertInto("sheetItems").values(rows).execute();
}

/** An event of the test clock's UTC date and time, unless `fields` says otherwise. */
export function kitchenEvent<Fields extends object>({ clock }: TestDaybake, fields: Fields) {
  const now = clock.now();
  const date = now.toISOString().slice(0, 10);
  return { id: randomUUID(), date, at: now.getTime(), turn: 0, ...fields };
}

/** The till's sales of a product on a day. */
export async function putSales(
  { db }: TestDaybake,
  product: Product,
  sales: { date: Day; quantity: number; lastSaleMinute?: number; multiplier?: number },
): Promise<void> {
  const { multiplier, ...day } = sales;
  const { id: tillItemId } = await db
    .insertInto("tillItems")
    .values({ storeId: product.storeId, name: randomUUID(), productId: product.id, multiplier })
    .returning("id")
    .executeTakeFirstOrThrow();
  await db
    .insertInto("dailySales")
    .values({ storeId: product.storeId, tillItemId, ...day })
    .execute();
}
