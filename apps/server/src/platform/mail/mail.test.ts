import { pino } from "pino";
import { expect, test } from "vitest";
import { setup } from "../../testing/setup.ts";
import { smtpServer } from "../../testing/smtp.ts";
import { MINUTE } from "../clock.ts";
import { readConfig } from "../config.ts";
import { letter } from "./letter.ts";
import { createMailer } from "./mailer.ts";
import { sendMail } from "./outbox.ts";

async function withSmtp() {
  const smtp = await smtpServer();
  return { ...(await setup({ env: smtp.env })), smtp };
}

const hello = {
  to: "owner@example.com",
  ...letter("Café\r\nBcc: x@example.com", "<b>Bonjour</b> 🥐"),
};

test("mail goes out over SMTP in both forms, and a subject cannot add a header", async () => {
  const { services, runJobs, smtp } = await withSmtp();
  await sendMail(services, hello);
  await runJobs();
  const [mail] = smtp.received;
  expect(mail.to.text).toBe("owner@example.com");
  expect(mail.bcc).toBeUndefined();
  expect(mail.text).toContain("<b>Bonjour</b> 🥐");
  expect(mail.html).toContain("&lt;b&gt;Bonjour&lt;/b&gt; 🥐");
});

test("with SMTP set, a sign-in code is delivered and stays out of the log", async () => {
  const { make, request, runJobs, smtp, logged } = await withSmtp();
  const { owner } = await make.store();
  await request("POST", "/auth/request-code", undefined, { email: owner.email });
  await runJobs();
  expect(smtp.received[0].text).toMatch(/Sign-in code for .*: \d{6}/);
  expect(logged.join()).not.toContain("Sign-in code");
});

test("after SMTP was down for half an hour, mail arrives once and an expired code does not", async () => {
  const { services, make, request, runJobs, clock, smtp } = await withSmtp();
  const { owner } = await make.store();
  smtp.down = true;
  await sendMail(services, hello);
  await request("POST", "/auth/request-code", undefined, { email: owner.email });
  for (let minutes = 0; minutes < 30; minutes += 5) {
    await expect(runJobs()).rejects.toThrow("Down for now");
    clock.advance(5 * MINUTE);
  }
  smtp.down = false;
  await runJobs();
  expect(smtp.received.map(({ to }) => to.text)).toEqual(["owner@example.com"]);
});

test("retries stop after an hour, and the outbox keeps the cause", async () => {
  const { services, db, runJobs, clock, smtp } = await withSmtp();
  smtp.down = true;
  await sendMail(services, hello);
  await expect(runJobs()).rejects.toThrow("Down for now");
  clock.advance(60 * MINUTE);
  await runJobs();
  const rows = await db.selectFrom("outbox").select(["sentAt", "lastError"]).execute();
  expect(rows).toEqual([{ sentAt: null, lastError: expect.stringContaining("Down for now") }]);
});

test("the local mailer logs a message even where the log shows only errors", async () => {
  const lines = [];
  const log = pino({ level: "error" }, { write: (line) => lines.push(JSON.parse(line)) });
  await createMailer(readConfig({}), log).send("a@example.com", "Subject", "", "First line\nMore");
  expect(lines).toMatchObject([{ to: "a@example.com", msg: "First line", rest: "More" }]);
});
