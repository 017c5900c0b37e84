import { wipeCache } from "./query-cache";
import { secret } from "./secure-storage";
import { createSignal, useSignal } from "./signal";

export interface Session {
  token: string;
  email: string;
  /** The store that this device shows. */
  storeId?: string;
  /** Kept with the token, so that neither can outlive the other. */
  lock?: boolean;
}

export const USER_CACHE = "user";

const saved = secret<Session>("session");

/** `undefined` until secure storage has been read, and `null` when signed out. */
export const session = createSignal<Session | null | undefined>(undefined);

export function useSession(): Session | null | undefined {
  return useSignal(session);
}

export async function restoreSession(): Promise<void> {
  if (session.get() === undefined) session.set(await saved.read());
}

export async function startSession(started: Session): Promise<void> {
  await wipeCache(USER_CACHE);
  await saved.write(started);
  session.set(started);
}

export async function updateSession(change: Pick<Session, "storeId" | "lock">): Promise<void> {
  const current = session.get();
  if (!current) return;
  const updated = { ...current, ...change };
  session.set(updated);
  await saved.write(updated);
}

/** Forgets the user on this device. `signOut` also tells the server. */
export async function endSession(): Promise<void> {
  session.set(null);
  await Promise.all([saved.erase(), wipeCache(USER_CACHE)]);
}
