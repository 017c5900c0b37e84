import { setTimeout as sleep } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { MINUTE } from "../platform/clock.ts";
import { run, serve } from "../testing/processes.ts";
import { smtpServer } from "../testing/smtp.ts";
import { call, openBakeries } from "./bakeries.ts";
import { DATABASES, emptyOn, QUICK } from "./machine.ts";

// On the real clock, because the job queue times the retries. mail.test.ts moves a clock instead.
const OUTAGE_MS = QUICK ? 0 : 30 * MINUTE;

async function sitOutAnOutage(database) {
  const smtp = Object.assign(await smtpServer(), { down: true });
  const env = { ...(await emptyOn(database)), ...smtp.env };
  const { kitchen } = await openBakeries(env);
  const server = await serve(env);
  await server.printedMatch(/Down for now/);
  await sleep(OUTAGE_MS);

  const today = await call(`${server.url}/stores/${kitchen.id}/today`, kitchen.owner.token);
  expect(JSON.parse(today.text).status).toBe("ready");
  expect((await run(env, "status")).out).toMatch(/still trying: .*Down for now/);

  smtp.down = false;
  await vi.waitUntil(() => smtp.received.length > 0, 10 * MINUTE);
  await vi.waitUntil(async () => (await run(env, "status")).exitCode === 0, MINUTE);
  expect(smtp.received.map(({ to }) => to.text)).toEqual([kitchen.owner.email]);
}

test(
  "a sheet that fell due while the server was off is mailed once when SMTP is back, on both databases",
  () => Promise.all(DATABASES.map(sitOutAnOutage)),
  45 * MINUTE,
);
