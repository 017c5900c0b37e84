import { Refusal } from "@daybake/core/refusal";
import {
  CODE_LIFETIME_MINUTES,
  LOCK_MINUTES,
  type verifySchema,
  WRONG_CODES_BEFORE_LOCK,
} from "@daybake/core/sign-in";
import type { InferType } from "yup";
import { after, DAY, MINUTE } from "../../platform/clock.ts";
import { isSigned, sign } from "../../platform/secret.ts";
import { atomically, type Services } from "../../platform/services.ts";
import {
  type AttemptChanges,
  type Attempts,
  holdAttempts,
  lockRefusal,
  saveAttempts,
} from "./attempts.ts";
import { startSession } from "./sessions.ts";
import { maySignIn } from "./users.ts";

// The 15-minute lock alone would give a patient guesser one chance in six a year.
const STRANGER_WRONG_CODES_A_DAY = 20;

const NO_CODE = { codeHash: null, codeSentAt: null, wrongCodes: 0 };

interface SignedIn {
  token: string;
  deviceProof: string;
}

export async function verifyCode(
  services: Services,
  guess: InferType<typeof verifySchema>,
): Promise<SignedIn> {
  // Thrown only after the commit, or the wrong try would be rolled back.
  const outcome = await atomically(services, (inside) => tryCode(inside, guess));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

async function tryCode(
  services: Services,
  { email, code, deviceProof = "" }: InferType<typeof verifySchema>,
): Promise<SignedIn | Refusal> {
  const { secret } = services;
  const now = services.clock.now();
  const attempts = await holdAttempts(services, email);
  const stranger = !isSigned(secret, "device", email, deviceProof);
  const refusal = lockRefusal(attempts.lockedUntil, now) ?? (stranger && capRefusal(attempts, now));
  if (refusal) return refusal;

  const { codeHash, codeSentAt } = attempts;
  const fresh = codeSentAt !== null && now < after(codeSentAt, CODE_LIFETIME_MINUTES * MINUTE);
  const right = fresh && isSigned(secret, `code for ${email}`, code, codeHash ?? "");
  if (right && (await maySignIn(services, email))) {
    await saveAttempts(services, email, NO_CODE);
    const token = await startSession(services, email);
    return { token, deviceProof: sign(secret, "device", email) };
  }

  const changes = {
    ...countWrongCode(attempts, now),
    ...(stranger && countStranger(attempts, now)),
  };
  await saveAttempts(services, email, changes);
  return (
    lockRefusal(changes.lockedUntil, now) ??
    new Refusal("wrong_code", "That code is wrong or has expired.", "code")
  );
}

function countWrongCode(attempts: Attempts, now: Date): AttemptChanges {
  const wrongCodes = attempts.wrongCodes + 1;
  if (wrongCodes < WRONG_CODES_BEFORE_LOCK) return { wrongCodes };
  return { ...NO_CODE, lockedUntil: after(now, LOCK_MINUTES * MINUTE) };
}

function strangerCount({ strangerWrongCodes, strangerCapEndsAt }: Attempts, now: Date): number {
  return strangerCapEndsAt && now < strangerCapEndsAt ? strangerWrongCodes : 0;
}

function countStranger(attempts: Attempts, now: Date): AttemptChanges {
  const count = strangerCount(attempts, now);
  return {
    strangerWrongCodes: count + 1,
    ...(count === 0 && { strangerCapEndsAt: after(now, DAY) }),
  };
}

function capRefusal(attempts: Attempts, now: Date): Refusal | undefined {
  if (strangerCount(attempts, now) < STRANGER_WRONG_CODES_A_DAY) return undefined;
  return new Refusal(
    "locked",
    "Too many wrong codes today. Use a device that you have signed in on before, or try again tomorrow.",
  );
}
