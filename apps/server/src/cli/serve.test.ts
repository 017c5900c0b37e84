import { join } from "node:path";
import { expect, test } from "vitest";
import { emptyInstallation, NEW_STORE, run, serve } from "../testing/processes.ts";

const onPglite = () => emptyInstallation("");

test("a store made while the server runs can be signed in to, and outlives a restart", async () => {
  const env = await emptyInstallation();
  // Longer than a socket's path may be.
  env.DAYBAKE_DATA = join(env.DAYBAKE_DATA, "deep".repeat(30));
  const server = await serve(env);
  const { id } = JSON.parse((await run(env, ...NEW_STORE)).out);
  const headers = { Authorization: `Bearer ${await server.signIn()}` };
  expect((await server.stop()).exitCode).toBe(0);

  const { url } = await serve(env);
  expect((await (await fetch(`${url}/me`, { headers })).json()).stores).toMatchObject([{ id }]);
  const refused = await run(env, "store", "plan", "no-such-store", "plus");
  expect(refused).toEqual({
    exitCode: 1,
    out: "",
    err: 'daybake: No store has the id "no-such-store".\n',
  });
});

test("commands that start together on an empty installation all take effect", async () => {
  const env = await emptyInstallation();
  const made = await Promise.all([1, 2, 3].map(() => run(env, ...NEW_STORE)));
  expect(made.map(({ err }) => err)).toEqual(["", "", ""]);
  expect(JSON.parse((await run(env, "store", "list", "--json")).out).stores).toHaveLength(3);
});

test("a second server on one PGlite folder is refused, and a killed one leaves no lock", async () => {
  const env = await onPglite();
  const first = await serve(env);
  expect((await run(env, "serve")).err).toMatch(/server is using this data folder/);
  await first.stop("SIGKILL");
  const { url } = await serve(env);
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

test.for([["worker"], ["serve", "--no-jobs"]])(
  "running the jobs apart is refused on PGlite: %s",
  async (args) => {
    const { exitCode, err } = await run(await onPglite(), ...args);
    expect([exitCode, err]).toEqual([1, expect.stringContaining("need DATABASE_URL")]);
  },
);

test("a bad setting is named", async () => {
  const { exitCode, err } = await run({ ...(await onPglite()), PORT: "eighty" }, "serve");
  expect({ exitCode, err }).toEqual({ exitCode: 1, err: "daybake: PORT must be a number.\n" });
});
