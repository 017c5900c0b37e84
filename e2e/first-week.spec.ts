import { addDays } from "@daybake/core/days";
import {
  askForCode,
  button,
  chooseFile,
  enterCode,
  expect,
  field,
  mailedCode,
  screenshots,
  select,
  SIZES,
  test,
} from "./harness/index.ts";
import { enterPairingCode, sheetLine } from "./harness/kitchen.ts";

const MONDAY = "2027-03-08";
const PRICE = { Croissant: 2, Baguette: 1.5, Espresso: 3 };
const COST = { Croissant: 0.6, Baguette: 0.4 };
const MADE_HERE = Object.keys(COST);
const ORDERED = 15;
const FORMS = /\/(menu\/edit|hours|orders\/new|closure|hint)\b/;

const euros = (amount) => `€${Math.round(amount).toLocaleString("en")}`;
const sum = (list, of) => list.reduce((total, each) => total + of(each), 0);
const tillFile = (days) =>
  [
    "Date,Item,Quantity,Unit price",
    ...days.flatMap(({ date, sold }) =>
      Object.entries(sold).map(([item, units]) => [date, item, units, PRICE[item]].join()),
    ),
  ].join("\n");

test.use({ server: { now: `${MONDAY}T04:00:00Z` } });

test("a new store lives its first week, and Insights adds up", async ({
  page,
  browser,
  daybake,
}) => {
  test.setTimeout(240_000);
  const { owner } = await daybake.make.store();
  await using device = await browser.newContext({ viewport: SIZES.tablet });
  const tablet = await device.newPage();
  const step = (name) => page.getByRole("button", { name }).click();
  const open = (path) => page.goto(`/app${path}`);
  const save = async (toast) => {
    await expect(page).toHaveURL(FORMS);
    await button(page, "Save").click();
    await expect(page.getByText(toast)).toBeVisible();
    // Its going back would otherwise overtake the next address that is opened.
    await expect(page).not.toHaveURL(FORMS);
  };

  async function bringIn(days) {
    await chooseFile(button(page, "Choose a file"), `${days.at(-1).date}.csv`, tillFile(days));
    await button(page, "Import").click();
    await expect(async () => {
      await daybake.runJobs();
      await expect(button(page, `Undo ${days.at(-1).date}.csv`)).toBeVisible({ timeout: 500 });
    }).toPass();
  }

  await test.step("the owner sets up from the checklist", async () => {
    await askForCode(page, owner.email);
    await enterCode(page, await mailedCode(daybake, owner.email));
    await expect(page.getByText("0/4")).toBeVisible();
    await screenshots(page, "getting-started");
    await step("Bring in sales");
    const sold = { Croissant: 40, Baguette: 60, Espresso: 20 };
    await bringIn(
      Array.from({ length: 28 }, (_, day) => ({ date: addDays(MONDAY, day - 28), sold })),
    );
    await button(page, "Back").click();

    await step("Confirm the menu");
    await button(page, "More").click();
    await step("Edit many");
    for (const name of MADE_HERE) await field(page, `Cost of ${name}`).fill(String(COST[name]));
    await save("Menu saved");
    await button(page, "The menu is right").click();

    await step("Confirm hours");
    await save("Hours saved");

    await step("Pair the tablet");
    await button(page, "Pair a tablet").click();
    await button(page, "Get a code").click();
    await tablet.goto("/app/kitchen");
    await enterPairingCode(tablet, await page.getByText(/^\d{4} \d{4} \d{4}$/).innerText());
    await expect(sheetLine(tablet, "Croissant")).toBeVisible();
    await open("/");
    await expect(page.getByText("Croissant")).toBeVisible();
    await expect(page.getByText("Getting started")).toBeHidden();
  });

  await test.step("she plans the week", async () => {
    await open(`/days/${addDays(MONDAY, 2)}`);
    await button(page, "Add an order").click();
    await field(page, "Customer").fill("Office");
    await select(page, "Product", "Baguette");
    await field(page, "Quantity").fill(String(ORDERED));
    await save("Order saved");

    await open(`/days/${addDays(MONDAY, 3)}`);
    await button(page, "Mark closed / partial").click();
    await save("Closure saved");

    await open(`/days/${addDays(MONDAY, 4)}`);
    await button(page, "Busier / slower").click();
    await save("Hint saved");

    await open(`/sheets/${addDays(MONDAY, 5)}`);
    await step("Croissant");
    await button(page, "Change the quantity").click();
    await field(page, "Quantity").fill("55");
    await button(page, "Save").click();
    await expect(page.getByText("set by hand").last()).toBeVisible();
  });

  const week = [];
  for (let day = 0; day < 7; day++) {
    const date = addDays(MONDAY, day);
    const at = async (time) => {
      daybake.clock.set(`${date}T${time}:00+01:00`);
      await daybake.tick();
      await tablet.goto("/app/kitchen");
      await expect(
        tablet
          .getByText(`${8 + day} March`)
          .or(tablet.getByText(`March ${8 + day}`))
          .first(),
      ).toBeVisible();
    };
    const sent = () => expect(tablet.getByText("All changes sent").last()).toBeVisible();

    await test.step(`the crew works on ${date}`, async () => {
      await at("05:30");
      if (day === 3) return expect(tablet.getByText("Closed today.")).toBeVisible();
      const made = {};
      for (const name of MADE_HERE) {
        const line = sheetLine(tablet, name);
        made[name] = Number((await line.getAttribute("aria-label")).match(/(\d+) pcs/)[1]);
        await line.click();
      }
      if (day === 2) await sheetLine(tablet, "Baguette for orders").click();
      await sent();
      await open("/");
      await expect(page.getByText("All done")).toBeVisible();

      const left = { Croissant: day === 1 ? 0 : 3, Baguette: day + 1 };
      if (day === 1) {
        await at("12:30");
        const sending = tablet.waitForResponse("**/kitchen");
        await tablet.reload();
        await sending;
        await tablet.getByRole("switch", { name: "Sold out: Croissant" }).click();
        await sent();
      }
      await at("18:10");
      await button(tablet, "Closing count").click();
      for (const name of MADE_HERE)
        await field(tablet, `Thrown away: ${name}`).fill(String(left[name]));
      await button(tablet, "Save count").click();
      await sent();
      const sold = {
        Croissant: made.Croissant - left.Croissant,
        Baguette: made.Baguette - left.Baguette + (day === 2 ? ORDERED : 0),
        Espresso: 20,
      };
      week.push({ date, made, left, sold });
    });
  }

  const [, tuesday, wednesday, friday, saturday] = week;
  expect(friday.made.Baguette).toBeGreaterThan(1.1 * wednesday.made.Baguette);
  expect(saturday.made.Croissant).toBe(55);

  daybake.clock.set(`${addDays(MONDAY, 7)}T04:00:00Z`);
  await open("/import");
  await bringIn(week);
  await open("/insights");

  const sales = sum(week, ({ sold }) =>
    sum(Object.keys(PRICE), (name) => sold[name] * PRICE[name]),
  );
  const leftAt = (each) =>
    sum(week, ({ left }) => sum(MADE_HERE, (name) => left[name] * each[name]));
  // Sold out halfway through 07:00 to 18:00. The sheet weighs as much as 32 units seen sold.
  const seen = tuesday.sold.Croissant;
  const missed = ((0.5 * (32 + seen)) / (32 / seen + 0.5)) * PRICE.Croissant;
  const stat = (name) => page.getByRole("group", { name, exact: true });
  await expect(stat("Waste")).toContainText(`${((100 * leftAt(PRICE)) / sales).toFixed(1)}%`);
  await expect(page.getByText(euros(sales)).first()).toBeVisible();
  await expect(page.getByText(euros(leftAt(COST)), { exact: true })).toBeVisible();
  await expect(page.getByText("12:30")).toBeVisible();
  await expect(stat("Left on the table")).toContainText(euros(leftAt(COST) + missed));
});
