import { crashReceiver } from "../apps/server/src/testing/crash-receiver.ts";
import { expect, screenshots, test } from "./harness/index.ts";

test("the app reports a crash and its latency, without email or token", async ({
  browser,
  daybake,
}) => {
  using receiver = await crashReceiver();
  Object.assign(daybake.services.config, { SENTRY_DSN: receiver.dsn, SENTRY_SAMPLE_RATE: 1 });
  await daybake.stopListening();
  await daybake.listenAgain();
  const { id, owner } = await daybake.make.store();

  // A context of its own, since this one is meant to log errors.
  await using context = await browser.newContext({ serviceWorkers: "block" });
  const page = await context.newPage();
  const session = JSON.stringify({ token: owner.token, email: owner.email });
  await page.addInitScript((value) => localStorage.setItem("daybake.session", value), session);
  await page.goto(`${daybake.url}/app/`);
  await expect.poll(receiver.received).toContain('"transaction":"GET /stores/*/today"');

  await page.evaluate((message) => {
    setTimeout(() => {
      throw new Error(message);
    });
  }, `Failed for ${owner.email} with ${owner.token}`);
  await expect.poll(receiver.received).toContain("Failed for [removed] with");

  await page.route("**/orders", (route, request) =>
    request.isNavigationRequest() ? route.continue() : route.fulfill({ json: { orders: 1 } }),
  );
  await page.goto(`${daybake.url}/app/orders`);
  await expect(page.getByText("This screen could not be shown.")).toBeVisible();
  await screenshots(page, "crash");
  await expect.poll(receiver.received).toContain('"type":"TypeError"');
  for (const secret of [owner.email, owner.token.split(".").at(-1), id]) {
    expect(receiver.received()).not.toContain(secret);
  }
});
