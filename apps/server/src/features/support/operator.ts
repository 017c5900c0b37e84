import { Refusal } from "@daybake/core/refusal";
import { REPLY_WITHIN_HOURS } from "@daybake/core/support";
import { after, HOUR } from "../../platform/clock.ts";
import { HOURLY, type Job } from "../../platform/jobs.ts";
import { letter } from "../../platform/mail/letter.ts";
import { sendMail } from "../../platform/mail/outbox.ts";
import { atomically, type Services } from "../../platform/services.ts";

// Long enough before the deadline to outlast a night's sleep.
const WARN_HOURS_BEFORE = 12;

export interface OpenMessage {
  receiptNo: string;
  email: string;
  userId: string;
  body: string;
  dueAt: Date;
}

/** Earliest deadline first. */
export async function openMessages({ db }: Services): Promise<OpenMessage[]> {
  const messages = await db
    .selectFrom("supportMessages")
    .innerJoin("users", "users.id", "supportMessages.authUserId")
    .select(["receiptNo", "email", "users.id as userId", "body", "sentAt"])
    .where("reply", "is", null)
    .orderBy("sentAt")
    .execute();
  return messages.map(({ sentAt, ...message }) => ({
    ...message,
    dueAt: after(sentAt, REPLY_WITHIN_HOURS * HOUR),
  }));
}

/** Mails each subject once. With no operator's address, the log is the only place left. */
export async function tellOperator(
  services: Services,
  { receiptNo, email, userId, body }: Omit<OpenMessage, "dueAt">,
  subject: string,
): Promise<void> {
  const to = services.config.OPERATOR_EMAIL;
  if (!to)
    return services.log.warn(`${subject}. Run "daybake support list", or set OPERATOR_EMAIL.`);
  await sendMail(services, {
    to,
    onceKey: subject,
    aboutUserId: userId,
    ...letter(
      subject,
      `${email} wrote:`,
      body,
      `To answer: daybake support reply ${receiptNo} "…"`,
    ),
  });
}

export function replyTo(outer: Services, receiptNo: string, reply: string): Promise<void> {
  return atomically(outer, async (services) => {
    const message = await services.db
      .updateTable("supportMessages")
      .from("users")
      .set({ reply, repliedAt: services.clock.now() })
      .whereRef("users.id", "=", "supportMessages.authUserId")
      .where("receiptNo", "=", receiptNo)
      .where("reply", "is", null)
      .returning(["email", "body"])
      .executeTakeFirst();
    if (!message)
      throw new Refusal("not_found", `No open message has the receipt number ${receiptNo}.`);
    await sendMail(services, {
      to: message.email,
      ...letter(`Our reply to your message (${receiptNo})`, reply, `You wrote:\n${message.body}`),
    });
  });
}

export const warnOfSupportDeadlines: Job = {
  name: "warn-of-support-deadlines",
  schedule: HOURLY,
  async run(services) {
    const soon = after(services.clock.now(), WARN_HOURS_BEFORE * HOUR);
    for (const message of await openMessages(services)) {
      if (message.dueAt > soon) break;
      const subject = `Support message ${message.receiptNo} is due at ${message.dueAt.toISOString()}`;
      await tellOperator(services, message, subject);
    }
  },
};
