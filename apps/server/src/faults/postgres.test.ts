import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { MINUTE } from "../platform/clock.ts";
import { MIGRATIONS } from "../platform/database/migrate.ts";
import { emptyInstallation, serve, start } from "../testing/processes.ts";
import { smtpServer } from "../testing/smtp.ts";
import { look, openBakeries, skipTimeouts } from "./bakeries.ts";
import { emptyOn, ownPostgres, QUICK, randomShares } from "./machine.ts";
import { startTraffic } from "./traffic.ts";

const RESTARTS = QUICK ? 2 : 20;
const SHARED_WORK_MS = QUICK ? 3000 : MINUTE;
const timeout = 15 * MINUTE;

test("a server outlives restarts of Postgres under load", { timeout }, async ({ annotate }) => {
  const [postgres, smtp] = [await ownPostgres(), await smtpServer()];
  const env = { ...(await emptyInstallation(postgres.url)), ...smtp.env };
  const bakeries = await openBakeries(env, 2 * RESTARTS);
  const server = await serve(env);
  const traffic = startTraffic(bakeries, () => [server.url]);

  for (const [index, share] of (await randomShares(RESTARTS)).entries()) {
    await traffic.progress();
    await sleep(share * 1000);
    await postgres.stop(index % 2 === 0 ? "immediate" : "fast");
    const stopped = new Date();
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
    await postgres.start();
    if (QUICK) await skipTimeouts(env, stopped);
  }

  await traffic.progress();
  await annotate(await traffic.finish(smtp.received));
  expect((await server.stop()).exitCode).toBe(0);
  await using services = await look(env);
  await traffic.expectTotals(services.db);
});

test(
  "two servers and two workers start together and share the work",
  { timeout },
  async ({ annotate }) => {
    const smtp = await smtpServer();
    const env = { ...(await emptyOn("Postgres")), ...smtp.env };
    const workers = [1, 2].map(() => start({ ...env, METRICS_PORT: "0" }, "worker"));
    const servers = await Promise.all([serve(env), serve(env, "--no-jobs")]);
    for (const worker of workers) await worker.printedMatch(/Working/);

    const bakeries = await openBakeries(env, 40);
    // Its sheet would otherwise wait for the next minute's round.
    await using services = await look(env);
    await services.boss.send("find-due-sheets");
    const traffic = startTraffic(bakeries, () => servers.map(({ url }) => url));
    await traffic.progress();
    await sleep(SHARED_WORK_MS);
    await annotate(await traffic.finish(smtp.received));

    const metrics = await fetch(await workers[0].printedMatch(/Metrics at ([^"]+)/));
    expect(await metrics.text()).toContain("daybake_database_up 1");
    for (const each of [...servers, ...workers]) {
      expect(await each.stop()).toMatchObject({
        exitCode: 0,
        err: expect.not.stringMatching(/"level":[56]0/),
      });
    }
    await traffic.expectTotals(services.db);
    expect(new Set(smtp.received.map(({ messageId }) => messageId)).size).toBe(
      smtp.received.length,
    );
  },
);

test("processes that open an empty database at the same moment run each migration once", async () => {
  const { url } = await ownPostgres();
  for (let round = 0; round < (QUICK ? 1 : 10); round++) {
    const env = await emptyInstallation(url);
    await using opened = new AsyncDisposableStack();
    const all = await Promise.all([1, 2, 3, 4, 5, 6].map(async () => opened.use(await look(env))));
    const { rows } = await sql`select name from kysely_migration order by 1`.execute(all[0].db);
    expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS).toSorted());
    expect(new Set(all.map(({ secret }) => secret.toString("hex"))).size).toBe(1);
  }
});
