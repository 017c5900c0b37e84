import { putOrder } from "../apps/server/src/testing/sheets.ts";
import { putSheet } from "../apps/server/src/testing/kitchen.ts";
import { button, expect, screenshots, test } from "./harness/index.ts";

test("acceptance 8: a partial closure that closes before it opens is not saved", async ({
  page,
  daybake,
  signIn,
}) => {
  await signIn((await daybake.make.store()).owner, { path: "/calendar" });
  await button(page, "Mark closed / partial").click();
  await page.getByRole("radio", { name: "Partly open" }).click();
  await page.getByLabel("Opening time").fill("14:00");
  await page.getByLabel("Closing time").fill("10:00");
  await button(page, "Save").click();
  await expect(page.getByText("Closing time must be later than opening time.")).toBeVisible();
  expect(await daybake.db.selectFrom("closures").selectAll().execute()).toEqual([]);
  await screenshots(page, "closure");

  await page.getByLabel("Closing time").fill("16:00");
  await button(page, "Save").click();
  await expect(page.getByRole("button", { name: /10.*, Partial$/ })).toBeVisible();
  await screenshots(page, "calendar");
});

test("acceptance 10: offline, Today shows the cached sheet and a closure cannot be saved", async ({
  page,
  context,
  daybake,
  signIn,
}) => {
  const store = await daybake.make.store();
  await putSheet(daybake, { storeId: store.id, date: "2027-03-10" }, [
    await daybake.make.product(store),
  ]);
  await signIn(store.owner);
  await expect(page.getByText("Croissant")).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/Offline · updated \d\d:\d\d/)).toBeVisible();
  await expect(page.getByText("Croissant")).toBeVisible();
  await page.getByRole("tab", { name: "Calendar" }).click();
  await button(page, "Mark closed / partial").click();
  await expect(button(page, "Save")).toBeDisabled();
});

test("a day takes a note as text, and a hint on a holiday says that it is counted", async ({
  page,
  daybake,
  signIn,
}) => {
  const note = `<b>"Queue"</b> 🥐 مرحبا`;
  await signIn((await daybake.make.store()).owner, { path: "/days/2027-03-29" });
  await page.getByRole("textbox", { name: "Note for the team" }).fill(note);
  await button(page, "Add note").click();
  await expect(page.getByRole("textbox", { name: "Note for the team" })).toBeEmpty();
  await expect(page.getByText(note)).toBeVisible();

  await button(page, "Busier / slower").click();
  await expect(page.getByText("The sheet already counts Easter Monday.")).toBeVisible();
  await screenshots(page, "hint");
  await button(page, "Save").click();
  await expect(page.getByText("Noticeably busier")).toBeVisible();
  await screenshots(page, "day");

  await page.getByRole("button", { name: "Remove the note" }).click();
  await button(page, "Remove").click();
  await expect(page.getByText(note)).toBeHidden();
});

test("a day shows its orders, and closing it says that they will not be made", async ({
  page,
  daybake,
  signIn,
}) => {
  const store = await daybake.make.store();
  await putOrder(daybake, await daybake.make.product(store), { date: "2027-03-12", quantity: 100 });
  await signIn(store.owner, { path: "/days/2027-03-12" });
  await expect(page.getByText(/100 Croissant/)).toBeVisible();
  await button(page, "Mark closed / partial").click();
  await expect(page.getByText(/nobody will make these orders/)).toBeVisible();
  await screenshots(page, "closure-orders");
  await button(page, "Save").click();
  await expect(page.getByText(/It is on no sheet/)).toBeVisible();
  await screenshots(page, "day-orders");
});
