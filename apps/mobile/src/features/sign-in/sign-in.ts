import { RESEND_AFTER_SECONDS } from "@daybake/core/sign-in";
import { unlocked } from "@/features/lock/lock";
import { api, json } from "@/platform/api";
import { readSensor } from "@/platform/biometrics";
import { endSession, session, startSession } from "@/platform/session";
import { createSignal } from "@/platform/signal";
import { knownOnDevice, rememberOnDevice } from "./known-users";

export interface CodeRequest {
  email: string;
  resendAt: number;
}

/** Held here and not in the address, which ends up in a browser's history. */
export const codeRequest = createSignal<CodeRequest | null>(null);

export async function requestCode(email: string): Promise<void> {
  const earlier = codeRequest.get();
  if (earlier?.email === email && Date.now() < earlier.resendAt) return;
  await api.auth["request-code"].$post({ json: { email } });
  codeRequest.set({ email, resendAt: Date.now() + RESEND_AFTER_SECONDS * 1000 });
}

export async function verifyCode(email: string, code: string): Promise<void> {
  const known = await knownOnDevice(email);
  const { token, deviceProof } = await json(
    api.auth.verify.$post({ json: { email, code, deviceProof: known?.deviceProof } }),
  );
  await rememberOnDevice(email, { deviceProof });
  // One sign-in by email does not turn the lock off, unless the phone can no longer unlock it.
  const lock = known?.lock && (await readSensor()) === "ready";
  unlocked.set(true);
  await startSession({ token, email, lock });
  codeRequest.set(null);
}

/** Takes effect at once, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const token = session.get()?.token;
  await endSession();
  const headers = { Authorization: `Bearer ${token}` };
  await api.auth["sign-out"].$post({}, { headers }).catch(() => {});
}
