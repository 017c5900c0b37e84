// Builds `dist`, which the installed package runs: Node strips no types under node_modules.
import { cpSync, globSync, readFileSync, rmSync } from "node:fs";
import { basename, dirname, join, relative, resolve } from "node:path";
import { build } from "esbuild";
import { root } from "../bin/launcher/checkout.js";

const DIST = join(root, "dist");
const SOURCES = ["apps/server/src/**/*.ts", "packages/*/src/**/*.ts"];
const TESTS = ["**/*.test.ts", "**/testing/**", "apps/server/src/faults/**"];

/** How the sources name a file that they do not import: data, the web app or a thread's script. */
const NEIGHBOUR = /new URL\(\s*"([^"]+)",\s*import\.meta\.url,?\s*\)/g;

/** @param {string} path */
function builtName(path) {
  return relative(root, path).replaceAll(/[\\/]/g, "-").replace(/\.ts$/, ".js");
}

function neighbours() {
  const paths = globSync(SOURCES, { cwd: root, exclude: TESTS }).flatMap((file) => {
    const named = readFileSync(join(root, file), "utf8").matchAll(NEIGHBOUR);
    return Array.from(named, ([, path = ""]) => resolve(root, dirname(file), path));
  });
  return [...new Set(paths)];
}

/** @type {import("esbuild").Plugin} */
const ownCodeOnly = {
  name: "own-code-only",
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) => {
      return kind === "entry-point" || path.startsWith("@daybake/") ? null : { external: true };
    });
    bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => ({
      loader: "ts",
      contents: readFileSync(path, "utf8").replaceAll(NEIGHBOUR, (_, named) => {
        return `new URL("${builtName(resolve(dirname(path), named))}", import.meta.url)`;
      }),
    }));
  },
};

export async function buildPackage() {
  rmSync(DIST, { recursive: true, force: true });
  const { scripts = [], data = [] } = Object.groupBy(neighbours(), (path) => {
    return path.endsWith(".ts") ? "scripts" : "data";
  });
  await build({
    entryPoints: [
      { in: join(root, "apps/server/src/main.ts"), out: "main" },
      ...scripts.map((path) => ({ in: path, out: basename(builtName(path), ".js") })),
    ],
    absWorkingDir: root,
    outdir: DIST,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node24",
    plugins: [ownCodeOnly],
  });
  for (const path of data) cpSync(path, join(DIST, builtName(path)), { recursive: true });
}
