import { randomInt } from "node:crypto";
import { Refusal } from "@daybake/core/refusal";
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  RATE_LIMITED,
  RESEND_AFTER_SECONDS,
} from "@daybake/core/sign-in";
import { after, MINUTE, SECOND } from "../../platform/clock.ts";
import { enqueue, type Job } from "../../platform/jobs.ts";
import { letter } from "../../platform/mail/letter.ts";
import { sendMail } from "../../platform/mail/outbox.ts";
import { seal, sign, unseal } from "../../platform/secret.ts";
import { atomically, type Services } from "../../platform/services.ts";
import { holdAttempts, lockRefusal, saveAttempts } from "./attempts.ts";
import { maySignIn } from "./users.ts";

/** Does the same work for any email. Only the job looks at staff lists, where no caller can time it. */
export function requestCode(outer: Services, email: string): Promise<void> {
  return atomically(outer, async (services) => {
    const now = services.clock.now();
    const { lockedUntil, codeSentAt } = await holdAttempts(services, email);
    const locked = lockRefusal(lockedUntil, now);
    if (locked) throw locked;
    if (codeSentAt && now < after(codeSentAt, RESEND_AFTER_SECONDS * SECOND)) {
      throw new Refusal("rate_limited", RATE_LIMITED);
    }

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
    const codeHash = sign(services.secret, `code for ${email}`, code);
    await saveAttempts(services, email, { codeHash, codeSentAt: now });
    const request: CodeRequest = { email, code, at: now.getTime() };
    await enqueue(services, mailCode, { sealed: seal(services.secret, JSON.stringify(request)) });
  });
}

interface CodeRequest {
  email: string;
  code: string;
  at: number;
}

export const mailCode: Job<{ sealed: string }> = {
  name: "mail-code",
  async run(services, { sealed }) {
    const { email, code, at }: CodeRequest = JSON.parse(unseal(services.secret, sealed));
    if (!(await maySignIn(services, email))) return;
    await sendMail(services, {
      ...letter(
        "Your Daybake sign-in code",
        `Sign-in code for ${email}: ${code}`,
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this email.`,
      ),
      to: email,
      onceKey: sealed,
      sealed: true,
      expiresAt: after(new Date(at), CODE_LIFETIME_MINUTES * MINUTE),
    });
  },
};
