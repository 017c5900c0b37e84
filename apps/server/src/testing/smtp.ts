import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/** A mail server on loopback. It turns every caller away while `down` is set. */
export async function smtpServer() {
  const smtp = { down: false, received: [] as ParsedMail[], env: {} };
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(smtp.down ? new Error("Down for now") : null),
    onData: (stream, _session, done) => {
      simpleParser(stream).then((mail) => smtp.received.push(mail) && done(), done);
    },
  });
  // A sender that is killed drops its connection.
  server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close());
  const { port } = server.server.address() as AddressInfo;
  smtp.env = { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: "Daybake <sheets@example.com>" };
  return smtp;
}
