import { daysOf, storeThatSold } from "../apps/server/src/testing/trade.ts";
import { expect, screenshots, SIZES, test } from "./harness/index.ts";

test("acceptance 6: seven days of 1,000 in sales and 70 in waste show 7.0%", async ({
  page,
  daybake,
  signIn,
}) => {
  const earlier = Array.from({ length: 80 }, (_, day) => 800 + 5 * day);
  const store = await storeThatSold(daybake, [...earlier, ...daysOf(7, 1000)], 70);
  await signIn(store.owner, { path: "/insights" });
  await expect(page.getByRole("group", { name: "Waste", exact: true })).toContainText("7.0%");
  await expect(
    page.getByRole("img", { name: "Money lost by week" }).locator("path").first(),
  ).toHaveAttribute("d", /^M/);
  await screenshots(page, "insights");

  await page.getByRole("group", { name: "Figures by week" }).getByRole("button").first().click();
  await expect(page.getByRole("row", { name: "Bun 490" })).toBeVisible();
  await screenshots(page, "week");
});

test("acceptance 7: answering the closed check closes the day and clears the banner", async ({
  page,
  daybake,
  signIn,
}) => {
  const store = await storeThatSold(daybake, [...daysOf(28, 1000), 200]);
  await signIn(store.owner, { path: "/insights" });
  await page.getByRole("button", { name: "Answer" }).click();
  await expect(page.getByRole("group", { name: "Usual sales" })).toContainText("1,000");
  await screenshots(page, "closed-check");
  await page.getByRole("button", { name: "Yes, closed all day" }).click();

  await expect(page.getByRole("heading", { name: "7 days" })).toBeVisible();
  await expect(page.getByText("Were you closed?")).toHaveCount(0);
  const closures = await daybake.db.selectFrom("closures").select(["date", "kind"]).execute();
  expect(closures).toEqual([{ date: "2027-03-09", kind: "full" }]);
});

test("on Basic, Insights and Photos show an upgrade note", async ({ page, daybake, signIn }) => {
  const { owner } = await daybake.make.store({ plan: "basic" });
  for (const feature of ["Insights", "Photos"]) {
    await signIn(owner, { path: `/${feature.toLowerCase()}` });
    await expect(page.getByText(`${feature} is part of the Plus plan.`)).toBeVisible();
  }
});

test("large amounts keep to one line on a small phone", async ({ page, daybake, signIn }) => {
  const store = await storeThatSold(daybake, daysOf(21, 90_000), 9000);
  await page.setViewportSize(SIZES.small);
  await signIn(store.owner, { path: "/insights" });
  for (const amount of ["€18,900", "€630,000"]) {
    await expect(page.getByText(amount, { exact: true }).first()).toBeVisible();
    const lineCounts = () => {
      return page.getByText(amount, { exact: true }).evaluateAll((texts) => {
        return texts.map((text) =>
          Math.round(text.clientHeight / Number.parseFloat(getComputedStyle(text).lineHeight)),
        );
      });
    };
    await expect.poll(async () => new Set(await lineCounts())).toEqual(new Set([1]));
  }
  await screenshots(page, "insights-large");
});
