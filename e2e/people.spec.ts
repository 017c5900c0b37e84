import sharp from "sharp";
import { button, askForCode, enterCode, expect, screenshots, test } from "./harness/index.ts";

const AWKWARD = `<b>"Zoë"</b> 🥐 مرحبا`;

test("acceptance 9: a manager cannot remove the owner", async ({ page, daybake, signIn }) => {
  const store = await daybake.make.store();
  const manager = await daybake.make.member(store, "manager");
  await signIn(manager, { path: "/staff" });
  await button(page, `Remove ${store.owner.name}`).click();
  await expect(page.getByText("Only an owner can edit or remove an owner.")).toBeVisible();
  await expect(page.getByText(store.owner.email)).toBeVisible();
  const direct = await daybake.request(
    "DELETE",
    `/stores/${store.id}/staff/${store.owner.id}`,
    manager.token,
  );
  expect(direct.status).toBe(403);
});

test("a person is added and swiped away, and their name stays text", async ({
  page,
  daybake,
  signIn,
}) => {
  await signIn((await daybake.make.store()).owner, { path: "/staff" });
  await button(page, "Add a person").click();
  await page.getByRole("textbox", { name: "Name" }).fill(AWKWARD);
  await page.getByRole("textbox", { name: "Email" }).fill("crew@example.com");
  await screenshots(page, "person");
  await button(page, "Save").click();
  await expect(page.getByText(AWKWARD)).toBeVisible();
  await screenshots(page, "staff");
  await page.getByText("Active").dragTo(page.getByText(AWKWARD), { steps: 5 });
  await button(page, "Remove").click();
  await expect(button(page, `Remove ${AWKWARD}`)).toBeHidden();
  await expect(page.getByText("Removed").first()).toBeVisible();
});

test("acceptance 11: a display photo appears in the grid under Display", async ({
  page,
  daybake,
  signIn,
}) => {
  await signIn((await daybake.make.store()).owner, { path: "/photos" });
  await button(page, "Add a photo").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Take a photo").click();
  const buffer = await sharp({
    create: { width: 2400, height: 1600, channels: 3, background: "peru" },
  })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: "display.png", mimeType: "image/png", buffer });
  await expect(page.getByAltText("The new photo")).toBeVisible();
  await page.getByRole("textbox", { name: "Caption" }).fill(AWKWARD);

  await page.context().route(
    ({ pathname }) => pathname === "/photos",
    (route) => route.abort(),
    { times: 1 },
  );
  await button(page, "Upload").click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await screenshots(page, "add-photo");
  await button(page, "Upload").click();

  await expect(button(page, AWKWARD).locator("img")).toHaveJSProperty("naturalWidth", 480);
  await expect(page.getByRole("radio", { name: "Display" })).toBeChecked();
  await screenshots(page, "photos");
  await button(page, AWKWARD).click();
  await expect(page.getByRole("button", { name: /Delete/ })).toBeVisible();
  await screenshots(page, "photo");
  await button(page, "Back").click();
  await page.getByRole("radio", { name: "Uniform" }).click();
  await expect(page.getByText("No uniform photos yet.")).toBeVisible();
});

test("acceptance 12: one of two owners deletes their account and cannot sign in again", async ({
  page,
  daybake,
  signIn,
}) => {
  const leaver = await daybake.make.member(await daybake.make.store(), "owner");
  await signIn(leaver, { path: "/account" });
  await button(page, "Delete account").click();
  await button(page, "Delete my account").click();
  await expect(page.getByText("Type DELETE in capitals.")).toBeVisible();
  await screenshots(page, "delete-account");
  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
  await button(page, "Delete my account").click();
  await expect(button(page, "Send code")).toBeVisible();

  await askForCode(page, leaver.email);
  await daybake.runJobs();
  expect(daybake.mailbox).toEqual([]);
  await enterCode(page, "123456");
  await expect(page.getByText("That code is wrong or has expired.")).toBeVisible();
});

test("a support message gets its receipt, and then its reply", async ({
  page,
  daybake,
  signIn,
}) => {
  await signIn((await daybake.make.store()).owner, { path: "/support" });
  await page.getByRole("textbox", { name: "Message" }).fill(AWKWARD);
  await button(page, "Send").click();
  const [receipt] = /DB[-\d]+/.exec(await page.getByText("Your receipt number is").innerText());
  await daybake.cli("support", "reply", receipt, "Here is how.");
  await button(page, "Refresh").click();
  await expect(page.getByText("Here is how.")).toBeVisible();
  await screenshots(page, "support");
});
