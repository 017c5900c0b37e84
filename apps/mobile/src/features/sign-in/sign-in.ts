import { RESEND_AFTER_SECONDS } from "@daybake/core/sign-in";
import { api, json } from "@/platform/api";
import { secret } from "@/platform/secure-storage";
import { endSession, session, startSession } from "@/platform/session";
import { createSignal } from "@/platform/signal";

export interface CodeRequest {
  email: string;
  resendAt: number;
}

/** Held here and not in the address, which ends up in a browser's history. */
export const codeRequest = createSignal<CodeRequest | null>(null);

// They outlive a sign-out. Secure storage takes only small values, so the oldest give way.
const deviceProofs = secret<{ email: string; proof: string }[]>("device-proofs");
const PROOFS_KEPT = 5;

export async function requestCode(email: string): Promise<void> {
  const earlier = codeRequest.get();
  if (earlier?.email === email && Date.now() < earlier.resendAt) return;
  await api.auth["request-code"].$post({ json: { email } });
  codeRequest.set({ email, resendAt: Date.now() + RESEND_AFTER_SECONDS * 1000 });
}

export async function verifyCode(email: string, code: string): Promise<void> {
  const proofs = (await deviceProofs.read()) ?? [];
  const known = proofs.find((each) => each.email === email);
  const { token, deviceProof } = await json(
    api.auth.verify.$post({ json: { email, code, deviceProof: known?.proof } }),
  );
  const others = proofs.filter((each) => each !== known);
  await deviceProofs.write([{ email, proof: deviceProof }, ...others].slice(0, PROOFS_KEPT));
  await startSession({ token, email });
  codeRequest.set(null);
}

/** Takes effect at once, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const token = session.get()?.token;
  await endSession();
  const headers = { Authorization: `Bearer ${token}` };
  await api.auth["sign-out"].$post({}, { headers }).catch(() => {});
}
