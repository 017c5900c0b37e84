import { test as base, expect, type Page } from "@playwright/test";
import { listen, type Listening } from "../../apps/server/src/listen.ts";
import {
  openTestDaybake,
  type TestDaybake,
  type TestOptions,
} from "../../apps/server/src/testing/daybake.ts";
import { expectAccessible } from "./accessibility.ts";

export { expect } from "@playwright/test";
export { expectAccessible } from "./accessibility.ts";
export { button, chooseFile, field, select } from "./controls.ts";
export { screenshots, SIZES } from "./screenshots.ts";

interface Fixtures {
  /** The server's starting time and settings: `test.use({ server: { now } })`. */
  server: TestOptions;
  /** The real server, as in its own tests: `make`, `db`, `clock`, `mailbox`, `request`, `tick`. */
  daybake: TestDaybake & {
    url: string;
    stopListening: () => Promise<void>;
    listenAgain: () => Promise<void>;
  };
  /** Opens a path of the app as that person, skipping the code. With a store, skips the picker. */
  signIn: (
    person: { token: string; email: string },
    options?: { path?: string; store?: { id: string } },
  ) => Promise<void>;
}

// The browser logs every refused or failed call to the API. The app's own errors are the faults.
function isFailedApiCall(text: string, url: string): boolean {
  return (
    /^Failed to load resource: (net::|.* status of 4\d\d)/.test(text) && !url.includes("/app/")
  );
}

function errorsOf(page: Page, errors: string[]): void {
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    const { url } = message.location();
    if (message.type() !== "error" || isFailedApiCall(message.text(), url)) return;
    errors.push(`${message.text()} (${url})`);
  });
}

/** Every test has its own server, fails on a console error, and ends with an accessibility check. */
export const test = base.extend<Fixtures>({
  server: [{}, { option: true }],

  daybake: async ({ server }, use) => {
    await using daybake = await openTestDaybake(server);
    let listening: Listening | undefined = await listen(daybake.services);
    const { url } = listening;
    daybake.services.config.PORT = Number(new URL(url).port);
    const stopListening = async (): Promise<void> => {
      await listening?.[Symbol.asyncDispose]();
      listening = undefined;
    };
    const listenAgain = async (): Promise<void> => {
      listening = await listen(daybake.services);
    };
    await use({ ...daybake, url, stopListening, listenAgain });
    await stopListening();
  },

  baseURL: ({ daybake }, use) => use(daybake.url),

  context: async ({ context }, use, testInfo) => {
    const errors: string[] = [];
    context.on("page", (page) => errorsOf(page, errors));
    await use(context);
    const open = context.pages().filter((page) => page.url().includes("/app"));
    expect(errors, "console errors").toEqual([]);
    if (testInfo.status === "passed") for (const page of open) await expectAccessible(page);
  },

  signIn: ({ page }, use) =>
    use(async ({ token, email }, { path = "/", store } = {}) => {
      const session = JSON.stringify({ token, email, storeId: store?.id });
      await page.goto("/health");
      await page.evaluate((value) => {
        localStorage.clear();
        localStorage.setItem("daybake.session", value);
      }, session);
      await page.goto(`/app${path}`);
    }),
});

/** Runs the server's jobs, and reads the code from the newest mail to that address. */
export async function mailedCode(daybake: TestDaybake, email: string): Promise<string> {
  await daybake.runJobs();
  const code = daybake.mailbox.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No code was mailed to ${email}.`);
  return code;
}

/** Goes from Sign-in to the code screen, as a user does. */
export async function askForCode(page: Page, email: string): Promise<void> {
  await page.goto("/app/sign-in");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("heading", { name: "Enter your code" })).toBeVisible();
}

export function enterCode(page: Page, code: string): Promise<void> {
  return page.getByRole("textbox", { name: "6-digit code" }).fill(code);
}
