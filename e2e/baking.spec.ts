import { readFile } from "node:fs/promises";
import { catchUp } from "../apps/server/src/features/demo/catch-up.ts";
import { DEMO_MANAGER } from "../apps/server/src/features/demo/stores.ts";
import { importSales } from "../apps/server/src/features/sales/import-sales.ts";
import { startSession } from "../apps/server/src/features/sign-in/sessions.ts";
import { daysOf, storeThatSold } from "../apps/server/src/testing/trade.ts";
import {
  button,
  chooseFile,
  expect,
  expectAccessible,
  field,
  screenshots,
  select,
  test,
} from "./harness/index.ts";

const NAME = `<b>"Tart"</b> 🥐 مرحبا`;
const row = (page, name) => page.getByRole("button", { name });

async function look(page, name) {
  await expectAccessible(page);
  await screenshots(page, name);
}

async function downloaded(control) {
  const download = control.page().waitForEvent("download");
  await control.click();
  return readFile(await (await download).path(), "utf8");
}

test("an owner adds a product, edits several, and arranges the sheet", async ({
  page,
  daybake,
  signIn,
}) => {
  const store = await storeThatSold(daybake, daysOf(14, 30));
  await signIn(store.owner, { path: "/menu" });
  await button(page, "More").click();
  await button(page, "Add a product").click();
  await field(page, "Name").fill("bun");
  await field(page, "Section").fill("Cakes");
  await field(page, "Price (EUR)").fill("4,50");
  await field(page, "Starting quantity").fill("20");
  await field(page, "Batch size").fill("8");
  await page.getByLabel("Season start").fill("2027-03-01");
  await page.getByLabel("Season end").fill("2027-04-30");
  await button(page, "Save").click();
  await expect(page.getByText('"Bun" is already on the menu.')).toBeVisible();
  await look(page, "product");
  await field(page, "Name").fill(NAME);
  await button(page, "Save").click();
  await expect(row(page, NAME)).toContainText("8 per batch · seasonal€4.50");

  await button(page, "More").click();
  await look(page, "menu-tools");
  await row(page, "Edit many").click();
  await field(page, "Cost of Bun").fill("lots");
  await select(page, "Edit", "Price");
  await button(page, "Save").click();
  await expect(page.getByText("Cost must be a number.")).toBeVisible();
  await look(page, "edit-many");
  await field(page, "Cost of Bun").clear();
  await page.keyboard.type("0.35", { delay: 50 });
  await button(page, "Save").click();

  await button(page, "More").click();
  await row(page, "Arrange the sheet").click();
  await button(page, "Move Cakes up").click();
  await look(page, "arrange");
  await button(page, "Save").click();

  await button(page, "More").click();
  await chooseFile(row(page, "Import a spreadsheet"), "menu.csv", "name,batch\nRoll,many\n");
  await expect(page.getByText(/Line 2: "many" under batch/)).toBeVisible();
  const lines = (await downloaded(row(page, "Export a spreadsheet"))).split("\r\n");
  expect(lines[2]).toBe("Bun,Viennoiserie,pcs,1,0.35,1,0,1");

  await button(page, "Select several").click();
  await page.getByRole("checkbox", { name: "Bun" }).click();
  await look(page, "menu-select");
  await button(page, "Retire 1").click();
  await expect(page.getByRole("heading", { name: "Retired" })).toBeVisible();
  await page.goto("/app/sheets/2027-03-11");
  await expect(row(page, NAME)).toContainText(/16|24/);
  await expect(row(page, "Bun")).toBeHidden();
});

test("Today points out a new till item, which becomes a six-pack", async ({
  page,
  daybake,
  signIn,
}) => {
  const store = await storeThatSold(daybake, daysOf(14, 30));
  await daybake.request("POST", `/stores/${store.id}/menu/confirm`, store.owner.token);
  const lines = [{ date: "2027-03-09", seconds: 60, item: "Buns x6", quantity: 2, revenue: 10 }];
  await importSales(daybake.services, store, lines, { name: "more.csv", source: "file" });
  await daybake.runJobs();
  await signIn(store.owner);
  await expect(page.getByText("1 new item on the till")).toBeVisible();
  await look(page, "today-new-item");
  await button(page, "Review new till items").click();
  await row(page, "Buns x6").click();
  await page.getByRole("button", { name: "Counts as:" }).click();
  await page.getByRole("radio", { name: /^Bun Vien/ }).click();
  await field(page, "Units in one sale").fill("6");
  await look(page, "till-item");
  await button(page, "Save").click();
  await expect(row(page, "Buns x6")).toContainText("Counts as 6 × Bun");
  await look(page, "till-items");
  await button(page, "Back").click();
  await expect(page.getByText("1 new item on the till")).toBeHidden();
});

test("a standing order is added, changed and ended", async ({ page, daybake, signIn }) => {
  const store = await storeThatSold(daybake, daysOf(14, 30));
  await signIn(store.owner, { path: "/orders" });
  await expect(page.getByText("No orders.")).toBeVisible();
  await button(page, "Add an order").click();
  await field(page, "Customer").fill(NAME);
  await page.getByRole("radio", { name: "Standing order" }).click();
  await page.getByRole("checkbox", { name: "Sun" }).click();
  await page.getByLabel("First day").fill("2027-03-01");
  await button(page, "Save").click();
  await expect(page.getByText("Choose a product.")).toBeVisible();
  await select(page, "Product", "Bun");
  await field(page, "Quantity").fill("12");
  await look(page, "order");
  await button(page, "Save").click();

  await row(page, "12 Bun").click();
  await field(page, "Quantity").fill("20");
  await button(page, "Save").click();
  await expect(row(page, "20 Bun")).toBeVisible();
  await expect(row(page, "12 Bun")).toContainText("until");
  await look(page, "orders");
  await button(row(page, "20 Bun").locator(".."), `Remove the order of ${NAME}`).click();
  await button(page, "Remove").click();
  await expect(row(page, "20 Bun")).toBeHidden();
});

test("events come from a form and a file, and a closed day can be opened", async ({
  page,
  daybake,
  signIn,
}) => {
  const store = await daybake.make.store();
  const hours = { storeId: store.id, weekday: 3, opensAt: "07:00", closesAt: "18:00" };
  await daybake.db.insertInto("openingHours").values(hours).execute();
  await signIn(store.owner, { path: "/days/2027-03-14" });
  await button(page, "Add an event").click();
  await field(page, "Name").fill("Half marathon");
  await page.getByRole("switch", { name: "Every year" }).click();
  await look(page, "event");
  await button(page, "Save").click();
  await expect(row(page, "Half marathon")).toContainText("Already in the sheet as busier");
  await button(page, "Open this day").click();
  await page.getByLabel("Opening time").fill("08:00");
  await page.getByLabel("Closing time").fill("13:00");
  await button(page, "Save").click();
  await expect(page.getByText("Open 08:00–13:00")).toBeVisible();
  await expect(page).toHaveURL(/\/days\//);

  await page.goto("/app/events");
  await button(page, "Import a calendar file").click();
  await chooseFile(button(page, "Choose the file"), "notes.txt", "Not a calendar");
  await expect(page.getByText(/not a readable calendar file/)).toBeVisible();
  await look(page, "events-import");
  const holiday =
    "BEGIN:VEVENT\nSUMMARY:Spring break\nDTSTART;VALUE=DATE:20270410\nDURATION:P2W\nEND:VEVENT";
  await chooseFile(
    button(page, "Choose the file"),
    "school.ics",
    `BEGIN:VCALENDAR\n${holiday}\nEND:VCALENDAR`,
  );
  await expect(page.getByText(/23.*School holiday/)).toBeVisible();
  await screenshots(page, "events");
});

test("the demo's manager reads the scorecard, exports, and chooses less waste", async ({
  page,
  daybake,
  signIn,
}) => {
  test.slow();
  await catchUp(daybake.services);
  const token = await startSession(daybake.services, DEMO_MANAGER);
  await signIn({ token, email: DEMO_MANAGER }, { path: "/insights" });
  expect(await downloaded(row(page, "Export by item"))).toMatch(/^\ufeffdate,item,section,made/);
  await row(page, "Scorecard").click();
  await expect(
    page.getByText(/^Daybake's plan loses £[\d,]+ (less|more)\.$/).first(),
  ).toBeVisible();
  await look(page, "scorecard");

  await page.goto("/app/stance");
  await page.getByRole("radio", { name: "Less waste" }).click();
  await expect(page.getByRole("radio", { name: "Less waste" })).toBeChecked();
  await expect(page.getByRole("row", { name: /Fewer sell-outs.*%/ })).toBeVisible();
  await screenshots(page, "stance");
});
