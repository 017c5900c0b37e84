import { addDays } from "@daybake/core/days";
import { sql } from "kysely";
import { followChanges, putHint, putHistory, putOrder } from "../apps/server/src/testing/sheets.ts";
import { expect, expectAccessible, screenshots, test } from "./harness/index.ts";
import { pairTablet, sheetLine } from "./harness/kitchen.ts";

const TODAY = "2027-03-10";
const TOMORROW = addDays(TODAY, 1);
const MENU = {
  Viennoiserie: ["Croissant", "Pain au chocolat", "Almond croissant", "Cinnamon bun", "Brioche"],
  Bread: ["Baguette", "Country sourdough", "Seeded rye with a very long name indeed", "Focaccia"],
  Sandwiches: ["Ham and butter", `<b>"Falafel" 🥙 فلافل`],
};

test.use({ server: { now: `${TODAY}T03:12:00Z` } });

/** A store with eight weeks of steady sales, and today's sheet from the real job. */
async function bakery(daybake, { name = "Corner Bakery", items = 11 } = {}) {
  const store = await daybake.make.store({ name });
  const named = Object.entries(MENU).flatMap(([section, names]) =>
    names.map((each) => [section, each]),
  );
  const products = [];
  for (let position = 0; position < items; position++) {
    const [section, title] = named[position] ?? ["Cakes", `Cake ${position}`];
    const batch = position < 2 && { batchSize: 12, batchName: "tray" };
    const product = await daybake.make.product(store, { section, name: title, position, ...batch });
    await putHistory(
      daybake,
      product,
      addDays(TODAY, -1),
      Array(56).fill(Math.ceil(100 / (1 + position / 2))),
    );
    products.push(product);
  }
  const hours = [0, 2, 3, 4, 5, 6].map((weekday) => ({
    storeId: store.id,
    weekday,
    opensAt: "07:00",
    closesAt: "19:00",
  }));
  await daybake.db.insertInto("openingHours").values(hours).execute();
  await daybake.tick();
  return { store, products };
}

const line = (page, name) => page.getByRole("button", { name: new RegExp(`^${name},`) });

test("acceptance 4: a check-off on the tablet shows on Today within 60 s", async ({
  page,
  browser,
  daybake,
  signIn,
}) => {
  const { store } = await bakery(daybake, { items: 40 });
  await sql`update sheet_items set checked_at = now()
    where position between 2 and 21 and sheet_id in (select id from sheets where date = ${TODAY})`.execute(
    daybake.db,
  );
  await page.clock.install();
  await signIn(store.owner);
  await expect(page.getByText("10/40")).toBeVisible();
  await expect(page.getByText("Ready 04:12")).toBeVisible();
  await expect(page.getByText("Open 07:00–19:00")).toBeVisible();
  await screenshots(page, "today");

  const tablet = await browser.newPage({ baseURL: daybake.url });
  await pairTablet(tablet, daybake, store);
  const sent = tablet.waitForResponse("**/kitchen/events");
  await sheetLine(tablet, "Croissant").first().click();
  await sent;
  await tablet.close();

  await page.clock.fastForward(52_000);
  await expect(page.getByText("11/40")).toBeVisible();
  await expect(line(page, "Croissant")).toHaveAccessibleName(/checked off/);
  await page.getByRole("radio", { name: "Remaining" }).click();
  await expect(line(page, "Croissant")).toBeHidden();
  await expect(page.getByText("29 to go")).toBeVisible();
});

test("acceptance 5: without a sheet, Today says that it isn't ready yet", async ({
  page,
  daybake,
  signIn,
}) => {
  await signIn((await daybake.make.store()).owner);
  await expect(page.getByText("Today's sheet isn't ready yet.")).toBeVisible();
  await screenshots(page, "not-ready");
});

test("an unchanged sheet stays on screen, and a closure replaces it", async ({
  page,
  daybake,
  signIn,
}) => {
  const { store } = await bakery(daybake);
  await signIn(store.owner);
  await expect(line(page, "Croissant")).toBeVisible();
  const unchanged = page.waitForResponse(
    (response) => response.status() === 304 && response.url().endsWith("/today"),
  );
  await page.getByRole("button", { name: "Refresh" }).click();
  await unchanged;
  await expect(page.getByText(`<b>"Falafel" 🥙 فلافل`)).toBeAttached();

  await daybake.db
    .insertInto("closures")
    .values({ storeId: store.id, date: TODAY, kind: "full" })
    .execute();
  await page.getByRole("button", { name: "Refresh" }).click();
  await expect(page.getByText("Closed today.")).toBeVisible();
});

test("with no server a day later, the kept sheet says which day it is for", async ({
  page,
  daybake,
  signIn,
}) => {
  const { store } = await bakery(daybake);
  await page.clock.install({ time: `${TODAY}T12:00:00+01:00` });
  await signIn(store.owner);
  await expect(line(page, "Croissant")).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).join().includes("Croissant"));

  await page.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await page.clock.setSystemTime(`${TOMORROW}T05:00:00+01:00`);
  await page.reload();
  await expect(page.getByText(/^This is the sheet for Wednesday/)).toBeVisible();
  await expect(page.getByText("Offline · updated 12:00")).toBeVisible();
  await expect(line(page, "Croissant")).toBeVisible();
  await screenshots(page, "stale");
});

test("an owner reviews and takes an update after a same-day hint", async ({
  page,
  daybake,
  signIn,
}) => {
  const { store, products } = await bakery(daybake);
  await putHint(daybake, store.id, TODAY);
  await putOrder(daybake, products[0], { date: TODAY, quantity: 24 });
  await followChanges(daybake, store.id);
  await daybake.db
    .updateTable("sheetItems")
    .set({ checkedAt: new Date() })
    .where("position", "=", 2)
    .execute();
  await signIn(store.owner);
  await expect(line(page, "Croissant")).toHaveAccessibleName(/96 pcs/);
  await screenshots(page, "offer");
  await page.getByRole("button", { name: "Review the update" }).click();
  await expect(page.getByText("96 → 132")).toBeVisible();
  await screenshots(page, "review");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Update the sheet" }).click();
  await expect(line(page, "Croissant").first()).toHaveAccessibleName(/changed, 132 pcs/);
  await expect(page.getByRole("button", { name: "Review the update" })).toBeHidden();
  await screenshots(page, "updated");
});

test("an owner sees why tomorrow's number is what it is, changes it and goes back", async ({
  page,
  daybake,
  signIn,
}) => {
  const { store } = await bakery(daybake);
  await putHint(daybake, store.id, TOMORROW);
  await followChanges(daybake, store.id);
  await signIn(store.owner);
  await page.getByRole("button", { name: "The days ahead" }).click();
  await expect(page.getByText("Closed", { exact: true })).toBeVisible();
  await screenshots(page, "ahead");
  await expectAccessible(page);
  await page.getByRole("button", { name: /^Tomorrow, / }).click();
  await expect(page.getByText("Draft", { exact: true })).toBeVisible();
  await screenshots(page, "draft");
  await page.getByRole("button", { name: /^Croissant, 11 trays, 132/ }).click();
  await expect(page.getByText("Your hint: busier")).toBeVisible();

  await page.getByRole("button", { name: "Change the quantity" }).click();
  await page.getByRole("button", { name: "Less: Quantity" }).click();
  await screenshots(page, "change");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("group", { name: "Make" })).toContainText("120");
  await screenshots(page, "why");
  await expectAccessible(page);
  await page.getByRole("button", { name: "Back", exact: true }).last().click();
  await page.getByRole("button", { name: /^Croissant, 10 trays, Set by hand, 120/ }).click();
  await page.getByRole("button", { name: "Back to 132" }).click();
  await expect(page.getByRole("group", { name: "Make" })).toContainText("132");
});

test("a sheet of 40 items prints on two pages of A4 or Letter", async ({
  page,
  browser,
  daybake,
  signIn,
}) => {
  const { store } = await bakery(daybake, { items: 40 });
  await signIn(store.owner);
  await page.getByRole("button", { name: "Print" }).click();
  const html = await page.getByTitle("Printed page").getAttribute("srcdoc");

  const paper = await browser.newPage();
  await paper.setContent(html);
  await expect(paper.getByRole("row", { name: /^Croissant 8 trays 96 pcs/ })).toBeVisible();
  for (const format of ["A4", "Letter"]) {
    const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/sheet-${format}.pdf`;
    const pdf = (await paper.pdf({ format, path })).toString("latin1");
    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(2);
  }
  await paper.close();
  await page.getByTitle("Printed page").evaluate((frame) => frame.remove());
});

test("an owner of two stores sees both, adds them up and opens the other", async ({
  page,
  daybake,
  signIn,
}) => {
  const { store } = await bakery(daybake);
  const { store: station } = await bakery(daybake, { name: "Station Kiosk", items: 3 });
  await daybake.make.member(station, "owner", { email: store.owner.email });
  await signIn(store.owner, { store });
  await page.getByRole("button", { name: "All stores" }).click();
  await expect(page.getByText("Corner Bakery 96 · Station Kiosk 96")).toBeVisible();
  await expect(page.getByText("192", { exact: true })).toBeVisible();
  await screenshots(page, "all-stores");
  await expectAccessible(page);
  await page.getByRole("button", { name: /^Station Kiosk/ }).click();
  await expect(page.getByRole("heading", { name: "Station Kiosk" })).toBeVisible();
});
