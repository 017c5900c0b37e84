import { HOUR, MINUTE } from "../apps/server/src/platform/clock.ts";
import { putSales, putSheet } from "../apps/server/src/testing/kitchen.ts";
import { asOwner } from "../apps/server/src/testing/trade.ts";
import { button, expect, expectAccessible, screenshots, test } from "./harness/index.ts";
import { enterPairingCode, pairTablet, sheetLine } from "./harness/kitchen.ts";
import { readyForOffline } from "./harness/offline.ts";

const TODAY = "2027-03-10";
const TOMORROW = "2027-03-11";

async function bakery(daybake) {
  const { make, clock } = daybake;
  const store = await make.store({ name: "Corner Bakery" });
  const menu = [
    { name: "Croissant", batchSize: 12, batchName: "tray" },
    { name: "Pain au chocolat with toasted almonds", batchSize: 10, batchName: "tray" },
    { name: "Baguette", section: "Bread" },
    { name: "Sourdough", section: "Bread", shelfLifeDays: 2, batchSize: 6 },
  ];
  const products = [];
  for (const [position, values] of menu.entries()) {
    products.push(await make.product(store, { position, ...values }));
  }
  const [croissant, pain, baguette, sourdough] = products;
  await putSheet(daybake, { storeId: store.id, date: TODAY }, [
    croissant,
    [pain, { quantity: 20, changedAt: clock.now() }],
    [baguette, { quantity: 180 }],
    [baguette, { quantity: 15, kind: "order" }],
    [sourdough, { quantity: 18 }],
  ]);
  await putSheet(daybake, { storeId: store.id, date: TOMORROW, status: "pending" }, [
    [croissant, { quantity: 48 }],
  ]);
  return { store, croissant, baguette, sourdough };
}

const soldOut = (page, name) => page.getByRole("switch", { name: `Sold out: ${name}` });
const allSent = (page) => expect(page.getByText("All changes sent").last()).toBeVisible();

function recordOf({ db }, product, date = TODAY) {
  return db
    .selectFrom("kitchenDays")
    .selectAll()
    .where((eb) => eb.and({ productId: product.id, date }))
    .executeTakeFirst();
}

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

test("offline changes outlast a reload, and arrive once with their own times", async ({
  page,
  context,
  daybake,
}) => {
  const { store, croissant } = await bakery(daybake);
  await page.clock.install({ time: "2001-01-01T00:00:00Z" });
  await pairTablet(page, daybake, store);
  await readyForOffline(page, "lines");

  await context.setOffline(true);
  // Offline emulation can let a request through just after a reload, so the outage is real too.
  await daybake.stopListening();
  await page.clock.fastForward(HOUR);
  await sheetLine(page, "Croissant").click();
  await soldOut(page, "Croissant").click();
  await page.reload();
  await expect(page.getByText("2 changes waiting")).toBeVisible();
  await expect(sheetLine(page, "Croissant")).toBeChecked();
  await screenshots(page, "kitchen-offline");
  expect(await recordOf(daybake, croissant)).toBeUndefined();

  // The first answer is lost on its way back, so the tablet sends the same queue again.
  daybake.clock.advance(5 * HOUR);
  await page.route("**/kitchen/events", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await daybake.listenAgain();
  await context.setOffline(false);
  await allSent(page);
  expect(await daybake.db.selectFrom("kitchenEvents").select("id").execute()).toHaveLength(2);
  const { soldOutAt } = await recordOf(daybake, croissant);
  expect(soldOutAt.toISOString()).toMatch(/^2027-03-10T09:0/);
});

test("two tablets agree once both are back online", async ({ page, context, browser, daybake }) => {
  const { store } = await bakery(daybake);
  await using device = await browser.newContext();
  const other = await device.newPage();
  for (const tablet of [page, other]) {
    await tablet.clock.install();
    await pairTablet(tablet, daybake, store);
  }
  await context.setOffline(true);
  await sheetLine(page, "Croissant").click();
  await sheetLine(page, "Sourdough").click();

  daybake.clock.advance(10 * MINUTE);
  await other.clock.fastForward(10 * MINUTE);
  await soldOut(other, "Baguette").click();
  await sheetLine(other, "Croissant").click();
  await sheetLine(other, "Croissant").click();
  await allSent(other);
  await context.setOffline(false);
  await allSent(page);

  for (const tablet of [page, other]) {
    await tablet.clock.fastForward(20_000);
    await expect(soldOut(tablet, "Baguette")).toBeChecked();
    await expect(sheetLine(tablet, "Sourdough")).toBeChecked();
    await expect(sheetLine(tablet, "Croissant")).not.toBeChecked();
  }
});

test("an offline tablet moves to the new day, and a late count stays with its own", async ({
  page,
  context,
  daybake,
}) => {
  const { store, baguette } = await bakery(daybake);
  await page.clock.install();
  await pairTablet(page, daybake, store);
  await context.setOffline(true);

  await page.clock.fastForward(16 * HOUR);
  await button(page, "Closing count").click();
  await page.getByRole("textbox", { name: "Thrown away: Baguette" }).fill("7");
  await page.clock.fastForward(3 * HOUR);
  await button(page, "Save count").click();
  await expect(page.getByRole("heading", { name: /Thursday,? 11 March/ })).toBeVisible();
  await expect(page.getByText("This is the draft")).toBeVisible();
  await expect(sheetLine(page, "Croissant")).toHaveAccessibleName("Croissant, 4 trays, 48 pcs");

  daybake.clock.advance(19 * HOUR);
  await context.setOffline(false);
  await expect.poll(() => recordOf(daybake, baguette)).toMatchObject({ discarded: 7 });
});

test("a change that the server refuses is shown, and holds up no other", async ({
  page,
  daybake,
}) => {
  const { store, croissant, baguette } = await bakery(daybake);
  await page.clock.install();
  await pairTablet(page, daybake, store);
  await page.clock.pauseAt(Date.now() + 10_000);
  await daybake.db.deleteFrom("products").where("id", "=", croissant.id).execute();
  await soldOut(page, "Croissant").click();
  await soldOut(page, "Baguette").click();
  await page.clock.resume();
  await expect(page.getByRole("alert")).toContainText("1 change could not be saved");
  await expect.poll(() => recordOf(daybake, baguette)).toBeDefined();
  await button(page, "Dismiss").click();
  await expect(page.getByRole("alert")).toBeHidden();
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
