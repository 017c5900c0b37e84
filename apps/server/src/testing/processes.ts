// For tests that need the `daybake` command as a process of its own.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";
import { createPostgresDatabase, TEST_POSTGRES } from "./database.ts";

const MAIN = fileURLToPath(new URL("../main.ts", import.meta.url));

export type Env = Record<string, string | undefined>;

export const NEW_STORE = `store create --name Bakery --owner owner@example.com --plan plus --json
  --timezone Europe/Paris --lat 48.86 --lon 2.35 --currency EUR --country FR`.split(/\s+/);

/** The settings of an empty installation, on Postgres where the tests have one. */
export async function emptyInstallation(
  postgres = TEST_POSTGRES,
): Promise<Env & { DAYBAKE_DATA: string }> {
  const folder = await mkdtemp(join(tmpdir(), "daybake-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  const database = postgres ? await createPostgresDatabase(postgres) : undefined;
  if (database) onTestFinished(() => database[Symbol.asyncDispose]());
  return { DAYBAKE_DATA: folder, DATABASE_URL: database?.url, PORT: "0" };
}

/** Starts the command, and kills it at the test's end if it still runs. `RUN_UNDER` wraps it. */
export function start(env: Env, ...args: string[]) {
  const [command, ...rest] = [...(env.RUN_UNDER?.split(" ") ?? []), process.execPath, MAIN];
  const child = spawn(command, [...rest, ...args], { env: { ...process.env, ...env } });
  const printed = { out: "", err: "" };
  child.stdout.setEncoding("utf8").on("data", (text: string) => (printed.out += text));
  child.stderr.setEncoding("utf8").on("data", (text: string) => (printed.err += text));
  const ended = once(child, "close").then(() => ({ exitCode: child.exitCode, ...printed }));

  function stop(signal: NodeJS.Signals = "SIGTERM"): typeof ended {
    child.kill(signal);
    return ended;
  }
  onTestFinished(async () => {
    await stop("SIGKILL");
  });

  /** The pattern's first group, once the command has printed it. */
  async function printedMatch(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = pattern.exec(printed.out + printed.err);
      if (match) return match[1] ?? match[0];
      const more = [once(child.stdout, "data"), once(child.stderr, "data")];
      if ("exitCode" in (await Promise.race([ended, ...more]))) {
        throw new Error(`The command ended without printing ${pattern}:\n${printed.err}`);
      }
    }
  }

  return { ended, stop, printedMatch };
}

export function run(env: Env, ...args: string[]) {
  return start(env, ...args).ended;
}

export async function serve(env: Env, ...args: string[]) {
  const server = start(env, "serve", ...args);
  const url = await server.printedMatch(/Listening on (http:[^"\s]+)/);

  async function post(path: string, body: object): Promise<Response> {
    return fetch(url + path, { method: "POST", body: JSON.stringify(body) });
  }

  /** Signs in as an operator would on a new installation: with the code from the log. */
  async function signIn(email = "owner@example.com"): Promise<string> {
    await post("/auth/request-code", { email });
    const code = await server.printedMatch(new RegExp(`Sign-in code for ${email}: (\\d{6})`));
    const { token }: { token: string } = JSON.parse(
      await (await post("/auth/verify", { email, code })).text(),
    );
    return token;
  }

  return { ...server, url, signIn };
}
