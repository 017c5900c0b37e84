import { choice, decimal, email, text } from "@daybake/core/fields";
import { PLANS } from "@daybake/core/plans";
import { Refusal } from "@daybake/core/refusal";
import { isZone } from "@daybake/core/zones";
import * as yup from "yup";
import type { Store } from "../../platform/database/tables/stores.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { addOwner } from "../staff/add-owner.ts";

export const newStoreSchema = yup.object({
  name: text("The name", 100).required(),
  owner: email().required(),
  ownerName: text("The owner's name", 100),
  timezone: text("The timezone", 100)
    .required()
    .test("zone", "The timezone must be an IANA name, such as Europe/Paris.", isZone),
  lat: decimal("The latitude (--lat)", -90, 90).required(),
  lon: decimal("The longitude (--lon)", -180, 180).required(),
  currency: text("The currency", 100)
    .uppercase()
    .required()
    .oneOf(Intl.supportedValuesOf("currency"), "The currency must be an ISO code, such as EUR."),
  country: text("The country", 100).uppercase().required(),
  region: text("The region", 100).uppercase(),
  plan: choice("The plan", PLANS).required(),
});

export type NewStore = yup.InferType<typeof newStoreSchema>;

export async function createStore(
  services: Services,
  { owner, ownerName, ...details }: NewStore,
): Promise<Store> {
  await assertKnownPlace(details);
  return atomically(services, async (inside) => {
    const store = await inside.db
      .insertInto("stores")
      .values({ ...details, createdAt: inside.clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await addOwner(inside, store.id, { email: owner, name: ownerName });
    return store;
  });
}

async function assertKnownPlace({
  country,
  region,
}: Pick<NewStore, "country" | "region">): Promise<void> {
  const { default: Holidays } = await import("date-holidays");
  const holidays = new Holidays();
  if (!Object.hasOwn(holidays.getCountries(), country)) {
    throw new Refusal(
      "invalid",
      `No public holidays are known for the country "${country}". Use a two-letter code, such as FR.`,
    );
  }
  const regions = Object.keys(holidays.getStates(country) ?? {});
  if (region && !regions.includes(region)) {
    const known = regions.length > 0 ? `Its regions are ${regions.join(", ")}.` : "Leave it out.";
    throw new Refusal("invalid", `${country} has no region "${region}". ${known}`);
  }
}
