import { sql } from "kysely";
import { expect, test } from "vitest";
import { crashReceiver } from "../testing/crash-receiver.ts";
import { setup } from "../testing/setup.ts";

test("a failed request and its latency are reported, without email, code or token", async () => {
  using receiver = await crashReceiver();
  const { make, request, db } = await setup({
    env: { SENTRY_DSN: receiver.dsn, SENTRY_SAMPLE_RATE: "1" },
  });
  const { id, owner } = await make.store();
  const secrets = [owner.email, "493 817", owner.token.split(".").at(-1), id];
  await sql`create function fail() returns trigger language plpgsql
    as $$ begin raise exception 'Broken for %', new.text; end $$`.execute(db);
  await sql`create trigger fail before insert on day_notes for each row execute function fail()`.execute(
    db,
  );

  const note = { text: secrets.join(" and ") };
  const { status } = await request(
    "POST",
    `/stores/${id}/days/2027-03-10/notes`,
    owner.token,
    note,
  );
  expect(status).toBe(500);
  await expect.poll(receiver.received).toContain("Broken for [removed] and [removed]");
  await expect
    .poll(receiver.received)
    .toContain('"transaction":"POST /stores/:storeId/days/:date/notes"');
  for (const secret of secrets) expect(receiver.received()).not.toContain(secret);
});

test("requests are answered while the service hangs, and after it is gone", async () => {
  const receiver = await crashReceiver({ answers: false });
  const { request, logged } = await setup({
    env: { SENTRY_DSN: receiver.dsn, SENTRY_SAMPLE_RATE: "1" },
  });
  expect((await request("GET", "/health")).status).toBe(200);
  await expect.poll(receiver.received).toContain("GET /health");
  expect((await request("GET", "/health")).status).toBe(200);
  receiver[Symbol.dispose]();
  expect((await request("GET", "/health")).status).toBe(200);
  expect(logged).toEqual([]);
});
