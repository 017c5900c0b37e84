import { randomInt } from "node:crypto";
import { Refusal } from "@daybake/core/refusal";
import { RATE_LIMITED } from "@daybake/core/sign-in";
import { REPLY_WITHIN_HOURS } from "@daybake/core/support";
import { after, DAY } from "../../platform/clock.ts";
import { takeTurn } from "../../platform/database/lock.ts";
import type { User } from "../../platform/http/gate.ts";
import { letter } from "../../platform/mail/letter.ts";
import { sendMail } from "../../platform/mail/outbox.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { tellOperator } from "./operator.ts";

const MESSAGES_A_DAY = 20;
const MESSAGES_SHOWN = 50;

export interface SupportMessage {
  receiptNo: string;
  body: string;
  sentAt: Date;
  reply: string | null;
}

/** Digits only, so that it is easy to read out on the phone. */
function newReceiptNo(): string {
  const group = (): number => randomInt(1000, 10_000);
  return `DB-${group()}-${group()}-${group()}`;
}

export function listMessages({ db }: Services, user: User): Promise<SupportMessage[]> {
  return db
    .selectFrom("supportMessages")
    .select(["receiptNo", "body", "sentAt", "reply"])
    .where("authUserId", "=", user.id)
    .orderBy("sentAt", "desc")
    .limit(MESSAGES_SHOWN)
    .execute();
}

/** Gives the receipt number. */
export function sendMessage(outer: Services, user: User, body: string): Promise<string> {
  return atomically(outer, async (services) => {
    const { db, clock } = services;
    await takeTurn(db, `support ${user.id}`);
    const recent = (await listMessages(services, user)).filter(
      ({ sentAt }) => sentAt > after(clock.now(), -DAY),
    );
    if (recent.length >= MESSAGES_A_DAY) throw new Refusal("rate_limited", RATE_LIMITED);

    const receiptNo = newReceiptNo();
    await db
      .insertInto("supportMessages")
      .values({ authUserId: user.id, body, receiptNo, sentAt: clock.now() })
      .execute();
    await sendMail(services, {
      to: user.email,
      ...letter(
        `We have your message (${receiptNo})`,
        `Your receipt number is ${receiptNo}. We will reply within ${REPLY_WITHIN_HOURS} hours.`,
        `You wrote:\n${body}`,
      ),
    });
    await tellOperator(
      services,
      { receiptNo, body, email: user.email, userId: user.id },
      `Support message ${receiptNo}`,
    );
    return receiptNo;
  });
}
