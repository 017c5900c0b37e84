#!/usr/bin/env node
import { installDependencies, isCheckout } from "./launcher/checkout.js";
import { launch } from "./launcher/node.js";

await launch(async () => {
  if (!isCheckout) return import(new URL("../dist/main.js", import.meta.url).href);
  installDependencies();
  if (["serve", "demo"].includes(process.argv[2] ?? "")) {
    const { buildWebApp } = await import("./launcher/web-build.js");
    buildWebApp();
  }
  return import(new URL("../apps/server/src/main.ts", import.meta.url).href);
});
