import { sql } from "kysely";
import { expect, test } from "vitest";
import { DAY, MINUTE } from "../../platform/clock.ts";
import { setup } from "../../testing/setup.ts";

async function signingIn(options) {
  const daybake = await setup(options);
  const store = await daybake.make.store();
  const ask = (email = store.owner.email, headers = {}) =>
    daybake.request("POST", "/auth/request-code", undefined, { email }, headers);
  const verify = (code, more = {}) =>
    daybake.request("POST", "/auth/verify", undefined, { email: store.owner.email, code, ...more });
  const newCode = async () => {
    expect((await ask()).status).toBe(200);
    await daybake.runJobs();
    return /: (\d{6})/.exec(daybake.mailbox.at(-1).text)[1];
  };
  return { ...daybake, store, ask, verify, newCode };
}

const otherThan = (code) => (code === "000000" ? "000001" : "000000");

test("a listed email, however it is typed, gets a code that opens its stores", async () => {
  const { store, ask, verify, runJobs, mailbox, request } = await signingIn();
  await ask(`  ${store.owner.email.toUpperCase()} `);
  await runJobs();
  const [, code] = new RegExp(`^Sign-in code for ${store.owner.email}: (\\d{6})`).exec(
    mailbox[0].text,
  );

  const { body } = await verify(code);
  const me = await request("GET", "/me", body.token);
  expect(me.body.stores).toMatchObject([
    { id: store.id, role: "owner", plan: "plus", today: "2027-03-10" },
  ]);
});

test("unlisted, crew and removed emails get the same answers as a listed one, and no code", async () => {
  const { store, make, ask, verify, runJobs, mailbox } = await signingIn();
  const crew = await make.member(store, "crew");
  const removed = await make.member(store, "manager", { status: "removed" });
  const answers = async (email) => {
    const seen = [await ask(email), await ask(email)];
    for (let tries = 0; tries < 6; tries++) seen.push(await verify("000000", { email }));
    return seen.map(({ status, body }) => ({ status, body }));
  };

  const listed = await answers(store.owner.email);
  expect(listed.map(({ status }) => status)).toEqual([200, 429, 401, 401, 401, 401, 429, 429]);
  for (const email of ["nobody@example.com", crew.email, removed.email]) {
    expect(await answers(email)).toEqual(listed);
  }
  await runJobs();
  expect(mailbox.map(({ to }) => to)).toEqual([store.owner.email]);
});

test("only the newest code works, for ten minutes", async () => {
  const { newCode, verify, clock } = await signingIn();
  const first = await newCode();
  clock.advance(MINUTE);
  const second = await newCode();
  expect((await verify(first)).status).toBe(401);
  clock.advance(10 * MINUTE);
  expect((await verify(second)).status).toBe(401);
});

test("five wrong codes lock for 15 minutes across a resend, and end no session", async () => {
  const { store, newCode, verify, clock, ask, request } = await signingIn();
  const first = await newCode();
  for (let tries = 0; tries < 4; tries++) await verify(otherThan(first));
  clock.advance(MINUTE);
  const code = await newCode();

  const fifth = await verify(otherThan(code));
  expect(fifth.body).toEqual({
    code: "locked",
    error: "Too many wrong codes. Try again in 15 minutes.",
  });
  expect((await verify(code)).body.code).toBe("locked");
  expect((await ask()).body.code).toBe("locked");
  expect((await request("GET", "/me", store.owner.token)).status).toBe(200);

  clock.advance(15 * MINUTE);
  expect((await verify(await newCode())).status).toBe(200);
});

test("fifty wrong codes sent at once count as five tries", async () => {
  const { newCode, verify, db } = await signingIn();
  const wrong = otherThan(await newCode());
  const answers = await Promise.all(Array.from({ length: 50 }, () => verify(wrong)));
  expect(answers.filter(({ body }) => body.code === "wrong_code")).toHaveLength(4);
  const counted = await db.selectFrom("signInAttempts").select("strangerWrongCodes").execute();
  expect(counted).toEqual([{ strangerWrongCodes: 5 }]);
});

test("one right code sent twice at once gives one session", async () => {
  const { newCode, verify } = await signingIn();
  const code = await newCode();
  const answers = await Promise.all([verify(code), verify(code)]);
  expect(answers.filter(({ body }) => body.token)).toHaveLength(1);
});

test("after twenty wrong codes in a day, only a known device or the operator gets through", async () => {
  const { store, newCode, verify, clock, cli } = await signingIn();
  const { deviceProof } = (await verify(await newCode())).body;
  for (let tries = 1; tries <= 20; tries++) {
    await verify("000000");
    if (tries % 5 === 0) clock.advance(15 * MINUTE);
  }

  const code = await newCode();
  expect((await verify(code)).body.error).toMatch(/Too many wrong codes today/);
  expect((await verify(code, { deviceProof })).status).toBe(200);

  await cli("unlock", store.owner.email);
  expect((await verify(await newCode())).status).toBe(200);
});

test("no code lies readable in the database", async () => {
  const { newCode, db } = await signingIn();
  const code = await newCode();
  const { rows } = await sql`
    select html || text || subject as row from outbox
    union all select code_hash from sign_in_attempts
    union all select data::text from pgboss.job where name = 'mail-code'`.execute(db);
  expect(rows).toHaveLength(3);
  expect(JSON.stringify(rows)).not.toContain(code);
});

test("a session ends at sign-out, and by itself after 90 days", async () => {
  const { store, newCode, verify, request, clock } = await signingIn();
  const { token } = (await verify(await newCode())).body;
  await request("POST", "/auth/sign-out", token);
  expect((await request("GET", "/me", token)).status).toBe(401);
  expect((await request("GET", "/me", store.owner.token)).status).toBe(200);
  clock.advance(90 * DAY);
  expect((await request("GET", "/me", store.owner.token)).status).toBe(401);
});

test.for([
  { proxies: "0", status: 429 },
  { proxies: "1", status: 200 },
])(
  "with $proxies trusted proxies, a 61st address in the header gets $status",
  async ({ proxies, status }) => {
    const { ask } = await signingIn({ env: { TRUSTED_PROXIES: proxies } });
    const from = (n) => ask(`guess${n}@example.com`, { "X-Forwarded-For": `forged, 192.0.2.${n}` });
    for (let n = 0; n < 60; n++) expect((await from(n)).status).toBe(200);
    expect((await from(60)).status).toBe(status);
  },
);
