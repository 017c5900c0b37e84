import { after, HOUR } from "../clock.ts";
import { enqueue, type Job } from "../jobs.ts";
import { seal, unseal } from "../secret.ts";
import { atomically, type Services } from "../services.ts";

export interface Letter {
  subject: string;
  html: string;
  text: string;
}

export interface Mail extends Letter {
  to: string;
  /** A second mail with this key is dropped. */
  onceKey?: string;
  /** Erasing this user or store erases the mail. */
  aboutUserId?: string;
  storeId?: string;
  /** Keeps the body encrypted in the outbox. */
  sealed?: boolean;
  /** When to stop retrying: an hour from now unless set. */
  expiresAt?: Date;
}

export const deliverMail: Job<{ id: string }> = {
  name: "deliver-mail",
  // More than an hour's worth of tries, so the mail's own expiry is what ends them.
  options: { retryLimit: 40, retryDelay: 5, retryDelayMax: 240 },
  async run({ db, clock, mailer, secret }, { id }) {
    const mail = await db
      .selectFrom("outbox")
      .selectAll()
      .where("id", "=", id)
      .where("sentAt", "is", null)
      .where("expiresAt", ">", clock.now())
      .executeTakeFirst();
    if (!mail) return;

    const read = (body: string): string => (mail.sealed ? unseal(secret, body) : body);
    const update = db.updateTable("outbox").where("id", "=", id);
    try {
      await mailer.send(mail.recipient, mail.subject, read(mail.html), read(mail.text), id);
    } catch (error) {
      await update.set({ lastError: String(error) }).execute();
      throw error;
    }
    await update.set({ sentAt: clock.now(), lastError: null }).execute();
  },
};

/** Queues a mail, in the caller's transaction if there is one. */
export function sendMail(
  outer: Services,
  { to, html, text, sealed = false, expiresAt, ...mail }: Mail,
): Promise<void> {
  return atomically(outer, async (services) => {
    const now = services.clock.now();
    const write = (body: string): string => (sealed ? seal(services.secret, body) : body);
    const queued = await services.db
      .insertInto("outbox")
      .values({
        ...mail,
        recipient: to,
        html: write(html),
        text: write(text),
        sealed,
        createdAt: now,
        expiresAt: expiresAt ?? after(now, HOUR),
      })
      .onConflict((conflict) => conflict.column("onceKey").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (queued) await enqueue(services, deliverMail, queued);
  });
}
