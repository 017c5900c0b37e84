import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { MINUTE } from "../apps/server/src/platform/clock.ts";
import { salesIn } from "../apps/server/src/testing/sales.ts";
import { lineItem, openSquare, SQUARE_TOKEN } from "../apps/server/src/testing/square.ts";
import { expect, expectAccessible, screenshots, test } from "./harness/index.ts";

const button = (page, name) => page.getByRole("button", { name, exact: true });

async function chooseFile(page, name, lines) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  const buffer = Buffer.from(lines.join("\n"));
  await (await chooser).setFiles({ name, mimeType: "text/csv", buffer });
}

async function chooseColumn(page, role, name) {
  await page.getByRole("button", { name: new RegExp(`^${role}`) }).click();
  await page.getByRole("dialog").getByRole("radio", { name }).click();
}

async function finishImport(page, daybake, label = "Import") {
  await button(page, label).click();
  await expect(page.getByText("Importing…")).toBeVisible();
  await daybake.runJobs();
  await expect(button(page, "Choose a file")).toBeVisible();
}

test("unclear columns are asked about once, and an import can replace and be undone", async ({
  page,
  daybake,
  signIn,
}) => {
  const store = await daybake.make.store();
  await signIn(store.owner, { path: "/import" });
  const header = "When,What,How many,Paid,Served by";
  await chooseFile(page, "monday.csv", [
    header,
    "2027-03-08,Croissant,40,60.00,Counter",
    "2027-03-08,Pain au chocolat,12,21.60,Counter",
    "2027-03-08,Baguette,lots,9.00,Counter",
    "Total,,52,90.60,",
  ]);
  await expect(page.getByText("Pain au chocolat")).toBeVisible();
  await chooseColumn(page, "Item", /^What/);
  await chooseColumn(page, "Quantity", /^How many/);
  await screenshots(page, "import-columns");
  await expectAccessible(page);
  await button(page, "Continue").click();

  await button(page, "Change the columns").click();
  await chooseColumn(page, "Line total", /^Paid/);
  await button(page, "Continue").click();
  await expect(page.getByText("€81.60")).toBeVisible();
  await expect(page.getByText('The quantity "lots" is not a number.')).toBeVisible();
  await expect(page.getByText("Line 5 was left out as a totals row.")).toBeVisible();
  await screenshots(page, "import-preview");
  await finishImport(page, daybake, "Import the other rows");

  await chooseFile(page, "corrected.csv", [header, "2027-03-08,Croissant,30,45.00,Counter"]);
  await page.getByRole("switch", { name: "Replace what is here" }).click();
  await finishImport(page, daybake);
  expect(await salesIn(daybake.db, store)).toEqual(["2027-03-08 Croissant: 30 for 4500"]);

  await button(page, "Undo corrected.csv").click();
  await button(page, "Undo").click();
  await expect(page.getByText("Undone", { exact: true })).toBeVisible();
  expect(await salesIn(daybake.db, store)).toHaveLength(2);
  await screenshots(page, "import-list");
});

test("an owner says that each column of her spreadsheet is an item", async ({
  page,
  daybake,
  signIn,
}) => {
  await signIn((await daybake.make.store()).owner, { path: "/import" });
  await chooseFile(page, "book.csv", ["Date,Baker,Rye", "2027-03-08,early,4", "2027-03-09,late,5"]);
  await page.getByRole("radio", { name: /A column for each item/ }).click();
  await button(page, "Continue").click();
  await expect(page.getByText("These columns were not taken as items: Baker.")).toBeVisible();
  await button(page, "Cancel").click();
  await expect.poll(() => daybake.db.selectFrom("uploads").selectAll().execute()).toEqual([]);
});

test("Square is connected, a key is made and revoked, and a folder's problem shows", async ({
  page,
  daybake,
  signIn,
}) => {
  await using square = await openSquare();
  square.locations.push({ id: "L2", name: "Station kiosk", status: "ACTIVE", currency: "EUR" });
  square.order("2027-03-09T08:00:00Z", [lineItem("Croissant", 30, 4500)]);
  daybake.services.config.SQUARE_URL = square.url;
  const store = await daybake.make.store();
  await signIn(store.owner, { path: "/account" });
  await button(page, "Connect your till").click();
  await expect(button(page, "Connect Square")).toBeVisible();
  await screenshots(page, "till-empty");

  await button(page, "Connect Square").click();
  await page.getByRole("textbox", { name: "Access token" }).fill("wrong");
  await button(page, "Connect").click();
  await expect(page.getByText(/does not accept the access token/)).toBeVisible({ timeout: 30_000 });
  await page.getByRole("textbox", { name: "Access token" }).fill(SQUARE_TOKEN);
  await button(page, "Connect").click();
  await page.getByRole("radio", { name: "Market Hall" }).click();
  await screenshots(page, "till-square");
  await button(page, "Connect").click();
  await expect(page.getByText("Reading its history…")).toBeVisible();

  const inbox = join(daybake.folder, "inbox");
  await mkdir(inbox);
  await writeFile(join(inbox, "night.csv"), "Date,Item,Qty\n01/03/2027,Bun,4");
  await daybake.cli("till", "watch", inbox, "--store", store.id);
  await daybake.tick();
  daybake.clock.advance(MINUTE);
  await daybake.tick();

  await button(page, "Make a key").click();
  await button(page, "Show the key").click();
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await button(page, "Copy the key").click();
  await expect(button(page, "Copied")).toBeVisible();
  const key = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByText(key)).toBeVisible();
  await screenshots(page, "till-key");
  await button(page, "Done").click();
  await expect(page.getByText(/^Sales up to/)).toBeVisible();
  await expect(page.getByText("night.csv was not imported")).toBeVisible();
  await screenshots(page, "till");

  const send = async () =>
    (await daybake.request("POST", "/till/sales", key, { lines: [] })).status;
  expect(await send()).toBe(200);
  await button(page, "Revoke Counter till").click();
  await button(page, "Revoke").click();
  await expect.poll(send).toBe(401);
});
