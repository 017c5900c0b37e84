// Runs on whichever Node the machine has, so it is plain JavaScript with no dependencies.
import { spawn, spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { constants, homedir } from "node:os";
import { delimiter, dirname, join } from "node:path";

const NODE_MAJOR = 24;
const RELAUNCHED = "DAYBAKE_RELAUNCHED";

/**
 * Calls `main` under a Node that is new enough, starting this script again if need be.
 * @param {() => unknown} main
 */
export async function launch(main) {
  try {
    if (Number.parseInt(process.versions.node) < NODE_MAJOR) return relaunch(cachedNode());
    // Tools started from here find `node` and `npm` by PATH.
    process.env.PATH = `${dirname(process.execPath)}${delimiter}${process.env.PATH}`;
    if (process.env[RELAUNCHED]) stopWithLauncher();
    const { enableCompileCache } = await import("node:module");
    enableCompileCache();
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(`daybake: ${error.message}`);
    process.exitCode = 1;
  }
}

/** A failure whose message is all that the person at the terminal needs. */
export class SetupError extends Error {}

function cachedNode() {
  const cache = process.env.XDG_CACHE_HOME || join(homedir(), ".cache");
  const prefix = join(cache, "daybake", `node-${NODE_MAJOR}`);
  const node = join(prefix, process.platform === "win32" ? "node.exe" : "bin/node");
  if (existsSync(node)) return node;

  console.error(`Node ${process.versions.node} is too old. Installing Node ${NODE_MAJOR}…`);
  const { status } = spawnSync(
    "micromamba",
    ["create", "-qy", "-p", prefix, "-c", "conda-forge", `nodejs=${NODE_MAJOR}`],
    { stdio: ["ignore", 2, 2] },
  );
  if (status === 0) return node;
  throw new SetupError(
    `Install Node ${NODE_MAJOR} or later (https://nodejs.org), or micromamba to have it fetched.`,
  );
}

/** @param {string} node */
function relaunch(node) {
  const child = spawn(node, process.argv.slice(1), {
    stdio: ["inherit", "inherit", "inherit", "ipc"],
    env: { ...process.env, [RELAUNCHED]: "1" },
  });
  process.on("SIGINT", () => child.kill("SIGINT"));
  process.on("SIGTERM", () => child.kill("SIGTERM"));
  child.on("exit", (code, signal) => {
    process.exitCode = signal ? 128 + constants.signals[signal] : (code ?? 1);
  });
}

/** A launcher that is killed outright must not leave a server holding the port. */
function stopWithLauncher() {
  delete process.env[RELAUNCHED];
  process.on("disconnect", () => process.kill(process.pid, "SIGTERM"));
  process.channel?.unref();
}
