import type { Role } from "@daybake/core/roles";
import type { Insertable } from "kysely";
import { startSession } from "../features/sign-in/sessions.ts";
import { userWithEmail } from "../features/sign-in/users.ts";
import type { Schema } from "../platform/database/schema.ts";
import type { Product } from "../platform/database/tables/menu.ts";
import type { Store } from "../platform/database/tables/stores.ts";
import { issueToken } from "../platform/http/tokens.ts";
import type { Services } from "../platform/services.ts";

type Values<Table extends keyof Schema> = Partial<Insertable<Schema[Table]>>;

export interface Person {
  id: string;
  name: string;
  email: string;
  token: string;
}

export type TestStore = Store & { owner: Person };

/** Row factories: each writes a plausible row, with `values` laid over it. */
export function rowFactories(services: Services) {
  const { db, clock, secret } = services;
  let people = 0;

  /** A person on the staff list, signed in. */
  async function member(
    store: Store,
    role: Role,
    values: Values<"staffMembers"> = {},
  ): Promise<Person> {
    const email = values.email ?? `${role}${++people}@example.com`;
    const { id, name } = await db
      .insertInto("staffMembers")
      .values({
        storeId: store.id,
        name: `Test ${role} ${people}`,
        email,
        role,
        authUserId: userWithEmail(db, email),
        createdAt: clock.now(),
        ...values,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { id, name, email, token: await startSession(services, email) };
  }

  /** A Plus store in Paris, open every day, with its owner. */
  async function store(values: Values<"stores"> = {}): Promise<TestStore> {
    const row = await db
      .insertInto("stores")
      .values({
        name: "Test Bakery",
        timezone: "Europe/Paris",
        lat: 48.86,
        lon: 2.35,
        plan: "plus",
        currency: "EUR",
        country: "FR",
        createdAt: clock.now(),
        ...values,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...row, owner: await member(row, "owner") };
  }

  function product(store: Store, values: Values<"products"> = {}): Promise<Product> {
    return db
      .insertInto("products")
      .values({
        storeId: store.id,
        name: "Croissant",
        section: "Viennoiserie",
        price: 200,
        createdAt: clock.now(),
        ...values,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async function tablet(store: Store): Promise<{ id: string; token: string }> {
    const { id } = await db
      .insertInto("tablets")
      .values({ storeId: store.id, name: "Kitchen", pairedAt: clock.now() })
      .returning("id")
      .executeTakeFirstOrThrow();
    return { id, token: issueToken(secret, "tablet", id) };
  }

  async function till(store: Store): Promise<{ id: string; token: string }> {
    const { id } = await db
      .insertInto("tillKeys")
      .values({ storeId: store.id, name: "Till", createdAt: clock.now() })
      .returning("id")
      .executeTakeFirstOrThrow();
    return { id, token: issueToken(secret, "till", id) };
  }

  return { member, store, product, tablet, till };
}
