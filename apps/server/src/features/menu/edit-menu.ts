// Every change to a product passes through here, whether typed, read from a file or copied.
import { addDays } from "@daybake/core/days";
import { MAX_PRODUCTS, type ProductValues } from "@daybake/core/menu";
import { Refusal } from "@daybake/core/refusal";
import { itemKey } from "@daybake/tills";
import { todayAt } from "../../platform/clock.ts";
import { takeTurn } from "../../platform/database/lock.ts";
import type { Product } from "../../platform/database/tables/menu.ts";
import type { Store } from "../../platform/database/tables/stores.ts";
import { notFound } from "../../platform/http/errors.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { ALL_HISTORY, storeChanged } from "../changes/refresh.ts";
import { readMenu } from "./read-menu.ts";

export type ProductChange = Partial<ProductValues>;
export type NewProduct = ProductChange & { name: string };

/** Runs `work` on the store's menu, all or nothing, and then has figures and drafts follow. */
export function editMenu<Result>(
  outer: Services,
  store: Store,
  work: (menu: MenuEdit, services: Services) => Promise<Result>,
): Promise<Result> {
  return atomically(outer, async (services) => {
    await takeTurn(services.db, `menu ${store.id}`);
    const unmatched = await services.db
      .selectFrom("tillItems")
      .select(["id", "name"])
      .where("storeId", "=", store.id)
      .where("productId", "is", null)
      .execute();
    const menu = new MenuEdit(services, store, await readMenu(services, store.id), unmatched);
    const result = await work(menu, services);
    await storeChanged(services, store.id, todayAt(store, services.clock));
    return result;
  });
}

export class MenuEdit {
  readonly #services: Services;
  readonly #store: Store;
  readonly #byId = new Map<string, Product>();
  readonly #byName = new Map<string, Product>();
  readonly #sections = new Map<string, string>();
  readonly #unmatched: Map<string, number>;
  #nextPosition = 0;

  constructor(
    services: Services,
    store: Store,
    products: Product[],
    unmatched: { id: number; name: string }[],
  ) {
    this.#services = services;
    this.#store = store;
    this.#unmatched = new Map(unmatched.map(({ id, name }) => [itemKey(name), id]));
    for (const product of products) this.#note(product);
  }

  get(id: string): Product {
    const product = this.#byId.get(id);
    if (!product) throw notFound("Product")();
    return product;
  }

  named(name: string): Product | undefined {
    return this.#byName.get(itemKey(name));
  }

  /** A till item of the same name that had no product brings it its history. */
  async add(values: NewProduct): Promise<Product> {
    const { db, clock } = this.#services;
    if (this.#byId.size >= MAX_PRODUCTS) {
      throw new Refusal("too_large", `A menu can have up to ${MAX_PRODUCTS} products.`);
    }
    const product = await db
      .insertInto("products")
      .values({
        ...this.#checked({ ...values, section: values.section ?? "Other" }),
        storeId: this.#store.id,
        position: this.#nextPosition,
        createdAt: clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    this.#note(product);

    const tillItemId = this.#unmatched.get(itemKey(product.name));
    if (tillItemId) {
      await db
        .updateTable("tillItems")
        .set({ productId: product.id, reviewed: true, dormant: false })
        .where("id", "=", tillItemId)
        .execute();
      await storeChanged(this.#services, this.#store.id, ALL_HISTORY);
    }
    return product;
  }

  /** What `values` leaves out stays as it is. */
  async change(id: string, values: ProductChange): Promise<void> {
    const before = this.get(id);
    // At the end of its new section, which must not jump to where the product stood.
    const moves = values.section !== undefined && values.section !== before.section;
    const after = await this.#services.db
      .updateTable("products")
      .set({
        ...this.#checked(values, id),
        untouched: false,
        position: moves ? this.#nextPosition : before.position,
      })
      .where("id", "=", id)
      .returningAll()
      .executeTakeFirstOrThrow();
    this.#byName.delete(itemKey(before.name));
    this.#note(after);
    if (after.price !== before.price || after.cost !== before.cost) {
      await this.#keepPastPrice(before, after);
    }
    if (after.shelfLifeDays !== before.shelfLifeDays) await this.#revalue(id, "leftovers");
  }

  #note(product: Product): void {
    this.#byId.set(product.id, product);
    this.#byName.set(itemKey(product.name), product);
    this.#sections.set(itemKey(product.section), product.section);
    this.#nextPosition = Math.max(this.#nextPosition, product.position + 1);
  }

  #checked<Values extends ProductChange>(values: Values, id?: string): Values {
    const { name, section, sellsLikeId, seasonFrom, seasonTo } = values;
    const namesake = name === undefined ? undefined : this.named(name);
    if (namesake && namesake.id !== id) {
      const where = namesake.retired ? "among the retired products" : "on the menu";
      throw new Refusal("conflict", `"${namesake.name}" is already ${where}.`, "name");
    }
    if (sellsLikeId && (sellsLikeId === id || !this.#byId.has(sellsLikeId))) {
      throw new Refusal("invalid", "Choose another product of this menu.", "sellsLikeId");
    }
    return {
      ...values,
      ...(section && { section: this.#sections.get(itemKey(section)) ?? section }),
      ...((seasonFrom === null || seasonTo === null) && { seasonFrom: null, seasonTo: null }),
    };
  }

  /** Past days keep what held until yesterday. One that was unknown takes its first value. */
  async #keepPastPrice({ id: productId, price, cost }: Product, after: Product): Promise<void> {
    const { db, clock } = this.#services;
    await db
      .insertInto("pastPrices")
      .values({ productId, until: addDays(todayAt(this.#store, clock), -1), price, cost })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    for (const column of ["price", "cost"] as const) {
      if (after[column] === null) continue;
      const { numUpdatedRows } = await db
        .updateTable("pastPrices")
        .set({ [column]: after[column] })
        .where("productId", "=", productId)
        .where(column, "is", null)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0)
        await this.#revalue(productId, column === "cost" ? "leftovers" : "sales");
    }
  }

  /** A new store knows its leftovers on few of its days, so those are quick to work out again. */
  async #revalue(productId: string, what: "sales" | "leftovers"): Promise<void> {
    const storeId = this.#store.id;
    const first = await this.#services.db
      .selectFrom("productDays")
      .select("date")
      .where((eb) => eb.and({ storeId, productId }))
      .$if(what === "leftovers", (query) => query.where("discarded", "is not", null))
      .orderBy("date")
      .limit(1)
      .executeTakeFirst();
    if (first) await storeChanged(this.#services, storeId, first.date);
  }
}
