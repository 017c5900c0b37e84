import { HOUR } from "../apps/server/src/platform/clock.ts";
import { expect, test } from "./harness/index.ts";
import { pairTablet } from "./harness/kitchen.ts";
import { readyForOffline } from "./harness/offline.ts";

test("the owner's web app starts offline after one visit", async ({
  page,
  context,
  daybake,
  signIn,
}) => {
  const store = await daybake.make.store({ name: "Corner Bakery" });
  await signIn(store.owner, { path: "/account" });
  await readyForOffline(page, "Corner Bakery");
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByRole("heading", { name: "Account" })).toBeVisible();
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
