import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { MINUTE } from "../platform/clock.ts";
import { emptyInstallation, NEW_STORE, run, serve, start } from "../testing/processes.ts";
import { smtpServer } from "../testing/smtp.ts";
import { look, openBakeries, skipTimeouts } from "./bakeries.ts";
import { DATABASES, emptyOn, ownPostgres, QUICK, randomShares } from "./machine.ts";
import { startTraffic } from "./traffic.ts";

const KILLS = QUICK ? 2 : 50;
const FIRST_STARTS = QUICK ? 1 : 10;
const LONGEST_RUN_MS = 2500;
const timeout = 30 * MINUTE;

test.for(DATABASES)(
  `${KILLS} kills among check-offs, uploads, imports and sheets lose nothing on %s`,
  { timeout },
  async (database, { annotate }) => {
    const smtp = await smtpServer();
    const env = { ...(await emptyOn(database)), ...smtp.env };
    const bakeries = await openBakeries(env, 2 * KILLS);
    let server = await serve(env);
    const traffic = startTraffic(bakeries, () => [server.url]);
    await traffic.progress();

    for (const [index, share] of (await randomShares(KILLS)).entries()) {
      await sleep(share * LONGEST_RUN_MS);
      expect((await server.stop("SIGKILL")).exitCode).toBeNull();
      if (QUICK && index === KILLS - 1) await skipTimeouts(env, new Date());
      server = await serve(env);
    }

    await annotate(await traffic.finish(smtp.received));
    await server.stop();
    await using services = await look(env);
    await traffic.expectTotals(services.db);
  },
);

test.for(DATABASES)(
  "a kill during the very first start leaves an installation that works on %s",
  { timeout },
  async (database) => {
    const postgres = database === "Postgres" ? (await ownPostgres()).url : "";
    const timed = await emptyInstallation(postgres);
    const began = performance.now();
    const untouched = await serve(timed);
    const startMs = performance.now() - began;
    await untouched.stop();

    for (const [index, share] of (await randomShares(FIRST_STARTS)).entries()) {
      const env = await emptyInstallation(postgres);
      const first = start(env, "serve");
      // One kill in each slice of the start.
      await sleep(((index + share) / FIRST_STARTS) * startMs);
      expect((await first.stop("SIGKILL")).exitCode).toBeNull();

      const server = await serve(env);
      expect(await run(env, ...NEW_STORE)).toMatchObject({ exitCode: 0, err: "" });
      expect(await server.signIn()).toMatch(/^session\./);
      expect((await server.stop()).exitCode).toBe(0);
    }
  },
);
