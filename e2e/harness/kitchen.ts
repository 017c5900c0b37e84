import { expect, type Locator, type Page } from "@playwright/test";
import { issuePairingCode } from "../../apps/server/src/features/kitchen/pairing.ts";
import type { TestDaybake } from "../../apps/server/src/testing/daybake.ts";
import { SIZES } from "./screenshots.ts";

export async function enterPairingCode(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "Pairing code" }).fill(code);
  await page.getByRole("button", { name: "Pair tablet" }).click();
}

/** Makes the page a kitchen tablet of that store, as its crew would. */
export async function pairTablet(
  page: Page,
  { services }: TestDaybake,
  store: { id: string },
  name = "Kitchen",
): Promise<void> {
  const { code } = await issuePairingCode(services, store.id, { name });
  await page.setViewportSize(SIZES.tablet);
  await page.goto("/app/kitchen");
  await enterPairingCode(page, code);
  await expect(page.getByRole("button", { name: "Closing count" })).toBeVisible();
}

/** A line of the tablet's sheet, which a tap checks off. */
export function sheetLine(page: Page, name: string): Locator {
  return page.getByRole("checkbox", { name: `${name},` });
}
