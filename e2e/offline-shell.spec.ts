import { HOUR } from "../apps/server/src/platform/clock.ts";
import { daysOf, storeThatSold } from "../apps/server/src/testing/trade.ts";
import { expect, screenshots, test } from "./harness/index.ts";
import { pairTablet } from "./harness/kitchen.ts";
import { readyForOffline } from "./harness/offline.ts";

test("the sheet, insights and calendar open offline after a cold start", async ({
  page,
  context,
  daybake,
  signIn,
}) => {
  const store = await storeThatSold(daybake, daysOf(28, 1000), 70);
  const shown = {
    Today: page.getByText("Bun", { exact: true }),
    Insights: page.getByRole("img", { name: "Money lost by week" }).locator("path").first(),
    Calendar: page.getByRole("button", { name: /29.*Holiday/ }),
  };
  const visitEach = async () => {
    for (const [name, content] of Object.entries(shown)) {
      await page.getByRole("tab", { name }).click();
      await expect(content).toBeAttached();
    }
  };
  await daybake.runJobs();
  await signIn(store.owner);
  await visitEach();
  await readyForOffline(page, "Easter Monday");

  // Playwright's offline mode can let a request through after a reload.
  await daybake.stopListening();
  await context.setOffline(true);
  await page.reload();
  await visitEach();
  await expect(page.getByText(/Offline · updated \d\d:\d\d/).last()).toBeVisible();
  await screenshots(page, "offline");
});

test("a tablet that is left open takes a new build as the day turns, and keeps it offline", async ({
  page,
  context,
  daybake,
}) => {
  await page.clock.install();
  await pairTablet(page, daybake, await daybake.make.store());
  await readyForOffline(page, "lines");

  // The same build under another file name stands for a newer one.
  await context.route("**/app/", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace("/entry-", "/newer-") });
  });
  await context.route("**/newer-*.js", async (route) => {
    const url = route.request().url().replace("/newer-", "/entry-");
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  const script = page.locator("script[src]").first();
  daybake.clock.advance(19 * HOUR);
  await page.clock.fastForward(19 * HOUR);
  await expect(script).toHaveAttribute("src", /newer-/);

  await expect
    .poll(() => page.evaluate(() => caches.keys()))
    .toEqual([expect.stringContaining("newer-")]);
  await page.reload();
  await readyForOffline(page, "2027-03-12");
  await context.unrouteAll();
  await context.setOffline(true);
  await page.reload();
  await expect(script).toHaveAttribute("src", /newer-/);
  await expect(page.getByRole("heading", { name: /Thursday,? 11 March/ })).toBeVisible();
});
