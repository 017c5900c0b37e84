import { button, expect, screenshots, test } from "./harness/index.ts";

const SALES = [
  "Date,Item,Quantity,Unit price",
  "08/03/2027,Croissant,40,1.50",
  "09/03/2027,Croissant,44,1.50",
];

test("a till's export becomes the first sheet, after a question and a preview", async ({
  page,
  daybake,
  signIn,
}) => {
  await signIn((await daybake.make.store()).owner, { path: "/account" });
  await button(page, "Bring in sales").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (
    await chooser
  ).setFiles({ name: "sales.csv", mimeType: "text/csv", buffer: Buffer.from(SALES.join("\n")) });
  await button(page, "Day first").click();
  await expect(page.getByText("€126.00")).toBeVisible();
  expect(await daybake.db.selectFrom("dailySales").selectAll().execute()).toEqual([]);
  await screenshots(page, "import");

  await button(page, "Import").click();
  await expect(page.getByText("Importing…")).toBeVisible();
  await daybake.runJobs();
  await expect(button(page, "Undo sales.csv")).toBeVisible();
  await page.goto("/app/");
  await expect(page.getByText("Croissant")).toBeVisible();
});

test("closing on Wednesdays makes Today say so", async ({ page, daybake, signIn }) => {
  await signIn((await daybake.make.store()).owner, { path: "/hours" });
  await page.getByRole("switch", { name: "Wednesday" }).click();
  await screenshots(page, "hours");
  await button(page, "Save").click();
  await page.getByRole("tab", { name: "Today" }).click();
  await expect(page.getByText("Closed today.")).toBeVisible();
});
