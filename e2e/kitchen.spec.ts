import { HOUR } from "../apps/server/src/platform/clock.ts";
import { putSales, putSheet } from "../apps/server/src/testing/kitchen.ts";
import { asOwner } from "../apps/server/src/testing/trade.ts";
import { button, expect, expectAccessible, screenshots, test } from "./harness/index.ts";
import { enterPairingCode, pairTablet, sheetLine } from "./harness/kitchen.ts";
import { allSent, bakery, recordOf, soldOut, TODAY } from "./kitchen-bakery.ts";

test("an owner pairs a tablet, which then opens in the kitchen until it is revoked", async ({
  page,
  browser,
  daybake,
  signIn,
}) => {
  const { store } = await bakery(daybake);
  await signIn(store.owner, { path: "/account" });
  await page.getByRole("button", { name: "Kitchen tablets" }).click();
  await button(page, "Pair a tablet").click();
  await button(page, "Get a code").click();
  const code = await page.getByText(/^\d{4} \d{4} \d{4}$/).innerText();
  await screenshots(page, "tablets-code");

  await using device = await browser.newContext();
  const tablet = await device.newPage();
  await tablet.goto("/app/");
  await tablet.getByRole("button", { name: "Set up a kitchen tablet" }).click();
  await enterPairingCode(tablet, "0000 0000 0000");
  await expect(tablet.getByRole("alert")).toContainText("That code is wrong, used or expired.");
  await expectAccessible(tablet);
  await screenshots(tablet, "kitchen-pairing");
  await enterPairingCode(tablet, code);
  await expect(sheetLine(tablet, "Croissant")).toBeVisible();
  await tablet.goto("/app/");
  await expect(sheetLine(tablet, "Croissant")).toBeVisible();

  await expect(page.getByText("“Kitchen” is paired.")).toBeVisible();
  await button(page, "Done").click();
  await screenshots(page, "tablets");
  await button(page, "Revoke Kitchen").click();
  await button(page, "Revoke").click();
  await expect(page.getByText("No tablet yet")).toBeVisible();

  // What it could not send is not lost: it goes out after the next pairing.
  await soldOut(tablet, "Croissant").click();
  await expect(tablet.getByRole("textbox", { name: "Pairing code" })).toBeVisible();
  await pairTablet(tablet, daybake, store);
  await expect(soldOut(tablet, "Croissant")).toBeChecked();
  await expect
    .poll(() => daybake.db.selectFrom("kitchenDays").selectAll().execute())
    .toHaveLength(1);
});

test("the crew works through a day, from the first bake to the closing count", async ({
  page,
  daybake,
}) => {
  const { store, croissant, baguette, sourdough } = await bakery(daybake);
  await putSales(daybake, baguette, { date: TODAY, quantity: 171, lastSaleMinute: 8 * 60 + 55 });
  await putSales(daybake, sourdough, { date: TODAY, quantity: 13 });
  await pairTablet(page, daybake, store);

  await expect(sheetLine(page, "Croissant")).toHaveAccessibleName("Croissant, 3 trays, 36 pcs");
  await expect(page.getByText("Changed", { exact: true })).toHaveCount(1);
  await sheetLine(page, "Baguette for orders").click();
  await expect(sheetLine(page, "Baguette")).not.toBeChecked();

  await button(page, "Made or baked again: Croissant").click();
  await button(page, "Less: Made").click();
  await button(page, "Made 24").click();
  await button(page, "Made or baked again: Croissant").click();
  await button(page, "Add 12 more").click();
  await soldOut(page, "Croissant").click();
  await expect(soldOut(page, "Croissant")).toContainText("09:00");
  await expect(page.getByText("2/5 done")).toBeVisible();
  await screenshots(page, "kitchen-sheet");
  await button(page, "Made or baked again: Croissant").click();
  await expectAccessible(page);
  await screenshots(page, "kitchen-bake");
  await button(page, "Close").click();

  await page.getByRole("radio", { name: "Bread" }).click();
  await expect(sheetLine(page, "Croissant")).toBeHidden();

  await button(page, "Notes").click();
  await page.getByRole("textbox", { name: "New note" }).fill("Road closed until noon");
  await button(page, "Save note").click();
  await button(page, "Notes (1)").click();
  await expect(page.getByText("Road closed until noon")).toBeVisible();
  await screenshots(page, "kitchen-note");
  await button(page, "Back").click();

  await button(page, "Closing count").click();
  const field = (name) => page.getByRole("textbox", { name });
  await expect(field("Thrown away: Baguette")).toHaveValue("9");
  await expect(field("Kept: Sourdough")).toHaveValue("5");
  await button(page, "Less: Kept: Sourdough").click();
  await button(page, "More: Thrown away: Sourdough").click();
  await page.reload();
  await expect(field("Kept: Sourdough")).toHaveValue("4");
  await expectAccessible(page);
  await screenshots(page, "kitchen-count");
  await button(page, "Save count").click();

  await expect.poll(() => recordOf(daybake, sourdough)).toMatchObject({ discarded: 1, kept: 4 });
  expect(await recordOf(daybake, baguette)).toMatchObject({ discarded: 9, kept: 0 });
  expect(await recordOf(daybake, croissant)).toMatchObject({ made: 24, extraMade: 12, kept: 0 });

  await button(page, "Tomorrow").click();
  await expect(page.getByText("4 trays,")).toBeVisible();
  await screenshots(page, "kitchen-tomorrow");
});

test("a line raised after its check-off says what is still to bake, and a count can be corrected", async ({
  page,
  daybake,
}) => {
  const { store, croissant } = await bakery(daybake);
  await pairTablet(page, daybake, store);
  await sheetLine(page, "Croissant").click();
  await sheetLine(page, "Baguette for orders").click();
  await allSent(page);
  const raised = { quantity: 20, changedAt: daybake.clock.now() };
  await daybake.db.updateTable("sheetItems").set(raised).where("kind", "=", "order").execute();
  await asOwner(daybake, store).call("PUT", `/sheets/${TODAY}/lines/${croissant.id}`, {
    quantity: 48,
  });
  await button(page, "Refresh").click();
  await expect(page.getByText("Made 36 · 12 still to bake")).toBeVisible();
  await expect(page.getByText("Made 15 · 5 still to bake")).toBeVisible();
  await screenshots(page, "kitchen-raised");

  const thrownAway = page.getByRole("textbox", { name: "Thrown away: Croissant" });
  await button(page, "Closing count").click();
  await thrownAway.fill("500");
  await button(page, "Save count").click();
  await button(page, "Save as it is").click();
  await expect.poll(() => recordOf(daybake, croissant)).toMatchObject({ made: 36, discarded: 500 });
  await expect(page).toHaveURL(/\/kitchen$/);

  daybake.clock.advance(24 * HOUR);
  await page.reload();
  await expect(page.getByRole("heading", { name: "Thursday 11 March" })).toBeVisible();
  await button(page, "Closing count").click();
  await button(page, "Open Wednesday's count").click();
  await expect(thrownAway).toHaveValue("500");
  await thrownAway.fill("5");
  await button(page, "Save count").click();
  await expect.poll(() => recordOf(daybake, croissant)).toMatchObject({ discarded: 5 });
});

test("a long sheet draws only the rows in view, also behind another screen", async ({
  page,
  daybake,
}) => {
  const store = await daybake.make.store();
  const products = [];
  for (let position = 0; position < 120; position++) {
    products.push(await daybake.make.product(store, { name: `Bun ${position}`, position }));
  }
  await putSheet(daybake, { storeId: store.id, date: TODAY }, products);
  await pairTablet(page, daybake, store);
  await sheetLine(page, "Bun 1").hover();
  await page.mouse.wheel(0, 4000);
  await expect(sheetLine(page, "Bun 50")).toBeInViewport();

  await button(page, "Notes").click();
  await expect(page.getByRole("textbox", { name: "New note" })).toBeVisible();
  await daybake.db.updateTable("sheetItems").set({ quantity: 7 }).execute();
  await page.waitForResponse("**/kitchen", { timeout: 30_000 });
  await expectAccessible(page);
  expect(await page.locator("[role=checkbox]").count()).toBeLessThan(40);
  await button(page, "Back").click();
  await expect(sheetLine(page, "Bun 50")).toBeInViewport();
  await expect(sheetLine(page, "Bun 50")).toHaveAccessibleName("Bun 50, 7 pcs");
  await page.mouse.move(600, 400);
  await page.mouse.wheel(0, 40_000);
  await expect(sheetLine(page, "Bun 119")).toBeInViewport();
});
