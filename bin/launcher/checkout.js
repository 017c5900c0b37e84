import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";
import { SetupError } from "./node.js";

export const root = fileURLToPath(new URL("../..", import.meta.url));

/** The installed package ships a build in place of the sources. */
export const isCheckout = existsSync(join(root, "apps/server/src"));

/**
 * Runs one of the project's tools to its end.
 * @param {string} command
 * @param {string[]} args
 * @param {{ cwd?: string, env?: Record<string, string>, quiet?: boolean }} [options]
 * `quiet` sends its output to standard error, which leaves standard output to a command's result.
 */
export function run(command, args, { cwd = ".", env, quiet = false } = {}) {
  const PATH = `${join(root, "node_modules/.bin")}${delimiter}${process.env.PATH}`;
  const { status, error } = spawnSync(command, args, {
    cwd: join(root, cwd),
    env: { ...process.env, PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    stdio: quiet ? ["ignore", 2, 2] : "inherit",
  });
  if (status !== 0) {
    throw new SetupError(`${[command, ...args].join(" ")} failed. ${error?.message ?? ""}`);
  }
}

/**
 * Does `work` unless it was last done for the same content of `inputs`.
 * @param {string} stamp
 * @param {string[]} inputs
 * @param {() => void} work
 */
export function unlessFresh(stamp, inputs, work) {
  const hash = createHash("sha256");
  for (const input of inputs) hash.update(input).update(readFileSync(join(root, input)));
  const digest = hash.digest("hex");
  const path = join(root, stamp);
  if (existsSync(path) && readFileSync(path, "utf8") === digest) return;
  work();
  writeFileSync(path, digest);
}

export function installDependencies() {
  unlessFresh("node_modules/.daybake-installed", ["package-lock.json"], () => {
    console.error("Installing dependencies…");
    const verb = existsSync(join(root, "node_modules")) ? ["install", "--no-save"] : ["ci"];
    // As `prepare`, this inherits the flags of the npm command that is packing or installing us.
    const here = ["--prefix", root, "--no-global", "--no-dry-run", "--include=dev"];
    run("npm", [...verb, ...here, "--ignore-scripts"], { quiet: true });
  });
}
