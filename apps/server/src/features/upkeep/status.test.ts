import { sql } from "kysely";
import { expect, test } from "vitest";
import { createApp } from "../../app.ts";
import { HOUR } from "../../platform/clock.ts";
import { enqueue } from "../../platform/jobs.ts";
import { letter } from "../../platform/mail/letter.ts";
import { sendMail } from "../../platform/mail/outbox.ts";
import { setup } from "../../testing/setup.ts";
import { createMetrics } from "./metrics.ts";
import { prune } from "./prune.ts";

/** A day on which no worker ran, after one job had failed for good. */
async function neglected() {
  const daybake = await setup();
  const { services, db, make, request, clock } = daybake;
  const store = await make.store({ name: "Late Bakery" });
  await make.product(store);
  const { body } = await request("POST", "/support", store.owner.token, { body: "Help" });
  clock.advance(24 * HOUR);
  await sendMail(services, { to: "baker@example.com", ...letter("Hello", "Text") });
  clock.advance(HOUR);

  const id = await services.boss.send(prune.name, {}, { retryLimit: 0 });
  await services.boss.fetch(prune.name);
  await services.boss.fail(prune.name, id, { message: "Broken" });
  await enqueue(services, prune, {});
  await sql`update pgboss.job set start_after = now() - interval '20 minutes'`.execute(db);
  return { ...daybake, store, receiptNo: body.receiptNo };
}

test("a store that has its sheet and its mail leaves nothing to report", async () => {
  const { make, request, clock, tick, cli } = await setup();
  const store = await make.store();
  await make.product(store, { startingQuantity: 20 });
  await request("POST", "/support", store.owner.token, { body: "Help" });
  await tick();
  clock.advance(HOUR);
  const { exitCode, out } = await cli("status");
  expect(out.match(/: none$/gm)).toHaveLength(4);
  expect(out).toContain("Open support messages: 1");
  expect(exitCode).toBe(0);
});

test("status names late sheets, failed jobs, undelivered mail and deadlines, and exits with 2", async () => {
  const { cli, store, receiptNo } = await neglected();
  const { exitCode, out } = await cli("status");
  expect(exitCode).toBe(2);
  expect(out).toContain(`${store.id}  Late Bakery, due 2027-03-11 at 03:00`);
  expect(out).toContain("prune  1 failed, the last with: Broken");
  expect(out).toContain("prune  1 waiting, the oldest for 20 minutes");
  expect(out).toContain('baker@example.com  "Hello", given up');
  expect(out).toContain(`${receiptNo}  overdue since 2027-03-11T08:00:00.000Z`);
  expect(JSON.parse((await cli("status", "--json")).out)).toMatchObject({ ok: false });
});

test("the metrics give request time by route, job lag and lateness, and not on the public port", async () => {
  const { services, store } = await neglected();
  const metrics = createMetrics(services);
  const app = createApp(services, metrics.onAnswered);
  await app.request(`/stores/${store.id}/today`);
  expect((await app.request("/metrics")).status).toBe(404);

  const text = await (await metrics.app.request("/metrics")).text();
  expect(text).toContain('_count{method="GET",route="/stores/:storeId/today",status="401"} 1');
  expect(text).toMatch(/^daybake_job_lag_seconds{queue="prune"} 12\d\d\b/m);
  expect(text).toContain(`\ndaybake_sheet_lateness_seconds ${7 * 3600}\n`);
  expect(text).not.toContain(store.id);
});
