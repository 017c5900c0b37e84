import { HOUR, MINUTE } from "../apps/server/src/platform/clock.ts";
import { button, expect, screenshots, test } from "./harness/index.ts";
import { pairTablet, sheetLine } from "./harness/kitchen.ts";
import { readyForOffline } from "./harness/offline.ts";
import { allSent, bakery, recordOf, soldOut } from "./kitchen-bakery.ts";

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
