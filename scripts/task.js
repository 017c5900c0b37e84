// What each npm script does. All pass through the launcher, so they work on a fresh machine.
import { installDependencies, run } from "../bin/launcher/checkout.js";
import { launch } from "../bin/launcher/node.js";

/** @type {Record<string, (args: string[]) => unknown>} */
const tasks = {
  format: async (args) => {
    (await import("./package-dependencies.js")).copyDependencies();
    run("oxfmt", args);
  },
  lint: async (args) => {
    (await import("./package-dependencies.js")).checkDependencies();
    run("oxfmt", ["--check", ...args]);
    run("oxlint", ["--type-aware", "--deny-warnings", ...args]);
  },
  types: () => {
    run("tsc", ["-p", "tsconfig.json"]);
    run("tsc", ["-p", "apps/mobile/tsconfig.json"]);
  },
  "build:web": async () => (await import("../bin/launcher/web-build.js")).buildWebApp(),
  "build:native": () => {
    const output = ["--output-dir", ".expo/native"];
    run("expo", ["export", "--platform", "ios", "--platform", "android", ...output], {
      cwd: "apps/mobile",
    });
  },
  prepare: async () => {
    await perform("build:web");
    await (await import("./build-package.js")).buildPackage();
  },
  "test:unit": (args) => run("vitest", ["run", ...args]),
  "test:faults": (args) => run("vitest", ["run", "--mode", "faults", ...args]),
  "test:native": (args) => run("jest", args, { cwd: "apps/mobile" }),
  "test:acceptance": async (args) => {
    await perform("build:web");
    const { ensureChromium } = await import("./chromium.js");
    run("playwright", ["test", ...args], { env: { CHROMIUM: ensureChromium() } });
  },
  test: async () => {
    for (const name of ["lint", "types", "test:unit", "test:native", "test:acceptance"]) {
      await perform(name);
    }
  },
  "first-release": () => run("node", ["scripts/first-release.ts"]),
  bench: (args) => run("node", ["bench/main.ts", ...args]),
};

/**
 * @param {string} name
 * @param {string[]} args
 */
async function perform(name, args = []) {
  const task = tasks[name];
  if (!task) throw new Error(`There is no task named "${name}".`);
  await task(args);
}

await launch(async () => {
  installDependencies();
  const [name = "", ...args] = process.argv.slice(2);
  await perform(name, args);
});
