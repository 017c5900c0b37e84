import {
  askForCode,
  enterCode,
  expect,
  expectAccessible,
  mailedCode,
  screenshots,
  test,
} from "./harness/index.ts";

const NEUTRAL = "If this email is on a staff list, a code is on its way.";

test("acceptance 1: a manager signs in with the mailed code and lands on Today", async ({
  page,
  daybake,
}) => {
  const manager = await daybake.make.member(await daybake.make.store(), "manager");
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, "sign-in");

  await askForCode(page, manager.email.toUpperCase());
  await enterCode(page, await mailedCode(daybake, manager.email));

  await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test("acceptance 2: an unlisted email gets the neutral message and no code", async ({
  page,
  daybake,
}) => {
  await daybake.make.store();
  await askForCode(page, "stranger@example.com");

  await expect(page.getByText(NEUTRAL)).toBeVisible();
  await daybake.runJobs();
  expect(daybake.mailbox).toEqual([]);
  await screenshots(page, "code");
});

test("acceptance 3: five wrong codes lock the email for 15 minutes", async ({ page, daybake }) => {
  const { owner } = await daybake.make.store();
  await askForCode(page, owner.email);
  const right = await mailedCode(daybake, owner.email);
  const wrong = right === "000000" ? "111111" : "000000";
  const boxes = page.getByRole("textbox", { name: "6-digit code" });

  for (let tries = 1; tries < 5; tries++) {
    await enterCode(page, wrong);
    await expect(boxes).toHaveValue("");
    await expect(page.getByRole("alert")).toHaveText("That code is wrong or has expired.");
  }
  await enterCode(page, wrong);
  await expect(page.getByRole("alert")).toHaveText(
    "Too many wrong codes. Try again in 15 minutes.",
  );

  await enterCode(page, right);
  await expect(boxes).toHaveValue("");
  await expect(page.getByRole("alert")).toContainText("15 minutes");
});

test("a user with several stores picks one, can switch, and signs out", async ({
  page,
  daybake,
  signIn,
}) => {
  const { owner } = await daybake.make.store({ name: "Canal Street" });
  const second = await daybake.make.store({ name: "Market <b>Hall</b> 🥐", plan: "basic" });
  await daybake.make.member(second, "manager", { email: owner.email });
  await signIn(owner);

  await expect(page.getByRole("heading", { name: "Choose a store" })).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, "store-picker");
  await page.getByRole("button", { name: "Canal Street" }).click();
  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("button", { name: "Switch" }).click();
  await page.getByRole("button", { name: "Market <b>Hall</b> 🥐" }).click();
  await expect(page.getByRole("tab", { name: "Today", selected: true })).toBeVisible();

  await page.reload();
  await page.getByRole("tab", { name: "Account" }).click();
  await expect(page.getByText("Manager · Basic plan")).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, "account");

  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await expect
    .poll(async () => (await daybake.request("GET", "/me", owner.token)).status)
    .toBe(401);
});
