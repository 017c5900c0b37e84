import { randomUUID } from "node:crypto";
import { globSync } from "node:fs";
import { expect, expectAccessible, screenshots, test } from "./harness/index.ts";

const PATHS = globSync("**/*.tsx", { cwd: "apps/mobile/src/app/(signed-in)" })
  .filter((file) => !file.endsWith("_layout.tsx"))
  .map((file) => `/${file.replace(/\(.*?\)\/|\/?index\.tsx|\.tsx/g, "")}`)
  .sort();

const isData = ({ pathname }) => !/^\/(app|me|health)\b/.test(pathname);

test.use({ serviceWorkers: "block" });

for (const state of ["empty", "unreachable"]) {
  test(`every screen stands when its data is ${state}`, async ({ page, daybake, signIn }) => {
    test.setTimeout(300_000);
    const { owner } = await daybake.make.store();
    if (state === "unreachable") await page.route(isData, (route) => route.abort());
    await signIn(owner);
    expect(PATHS).toContain("/menu/[id]");
    for (const path of PATHS) {
      await test.step(path, async () => {
        const address = path.replace(/\[da\w+\]/, "2027-03-11").replace(/\[\w+\]/, randomUUID());
        await page.goto(`/app${address}`);
        await expect(page).toHaveTitle(/^(?!Daybake).+ · Daybake$/);
        await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
        if (state === "empty") await expectAccessible(page);
        await screenshots(page, `${state}${path.replaceAll("/", "-")}`);
      });
    }
  });
}
