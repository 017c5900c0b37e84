import { globSync } from "node:fs";
import { root, run, unlessFresh } from "./checkout.js";

const SOURCES = [
  "package-lock.json",
  "packages/core/src/**/*.ts",
  "apps/mobile/*.{ts,js,json}",
  "apps/mobile/{src,assets,public}/**/*.*",
];

/** Exports the app for the web to `apps/mobile/dist`, unless that is up to date. */
export function buildWebApp() {
  const sources = globSync(SOURCES, { cwd: root, exclude: ["**/*.test.*"] }).toSorted();
  unlessFresh("apps/mobile/dist/.built", sources, () => {
    console.error("Building the web app…");
    run("expo", ["export", "--platform", "web"], { cwd: "apps/mobile", quiet: true });
  });
}
