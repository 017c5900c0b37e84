import { expect, test } from "vitest";
import { HOUR } from "../../platform/clock.ts";
import { setup } from "../../testing/setup.ts";

const OPERATOR = "ops@example.com";

async function support() {
  const daybake = await setup({ env: { OPERATOR_EMAIL: OPERATOR } });
  const { owner } = await daybake.make.store();
  const write = (body) => daybake.request("POST", "/support", owner.token, { body });
  return { ...daybake, owner, write };
}

test("a message gets its receipt at once, and reaches the operator as text", async () => {
  const { owner, write, runJobs, mailbox } = await support();
  const { receiptNo } = (await write('<b>"Help"</b> 🥐 مرحبا')).body;
  await runJobs();

  expect(mailbox.map(({ to }) => to).toSorted()).toEqual([OPERATOR, owner.email]);
  for (const { subject, html } of mailbox) {
    expect(subject).toContain(receiptNo);
    expect(html).toContain("&lt;b&gt;&quot;Help&quot;&lt;/b&gt; 🥐 مرحبا");
  }
});

test("the operator's reply reaches the user by mail and in the app, once", async () => {
  const { owner, write, cli, request, runJobs, mailbox } = await support();
  const { receiptNo } = (await write("How do I pair a tablet?")).body;
  expect((await cli("support", "list")).out).toContain(`${receiptNo}  due 2027-03-11T08:00`);

  await cli("support", "reply", receiptNo, "Under Account.");
  await runJobs();
  expect(mailbox.filter(({ text }) => text.startsWith("Under Account."))).toMatchObject([
    { to: owner.email },
  ]);
  expect((await request("GET", "/support", owner.token)).body.messages).toMatchObject([
    { reply: "Under Account." },
  ]);
  expect((await cli("support", "reply", receiptNo, "Again")).err).toMatch(/No open message/);
});

test("the operator is warned once, twelve hours before the deadline", async () => {
  const { write, clock, tick, mailbox } = await support();
  await write("Anyone there?");
  const warningsAfter = async (hours) => {
    clock.advance(hours * HOUR);
    await tick();
    return mailbox.filter(({ subject }) => subject.includes("is due")).length;
  };
  expect([await warningsAfter(11), await warningsAfter(1), await warningsAfter(1)]).toEqual([
    0, 1, 1,
  ]);
});

test("a user can send twenty messages a day", async () => {
  const { write } = await support();
  for (let count = 0; count < 20; count++) expect((await write("Hello")).status).toBe(200);
  expect((await write("Hello")).status).toBe(429);
});
