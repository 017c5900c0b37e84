import { secret } from "@/platform/secure-storage";

/** What this device keeps about a user across sign-outs. */
interface KnownUser {
  email: string;
  /** Exempts the device from the cap on wrong codes that strangers share. */
  deviceProof?: string;
  lock?: boolean;
}

// Secure storage takes only small values, so the oldest give way.
const USERS_KEPT = 5;

const knownUsers = secret<KnownUser[]>("known-users");

export async function knownOnDevice(email: string): Promise<KnownUser | undefined> {
  return (await knownUsers.read())?.find((user) => user.email === email);
}

export async function rememberOnDevice(
  email: string,
  facts: Omit<KnownUser, "email">,
): Promise<void> {
  const users = (await knownUsers.read()) ?? [];
  const known = users.find((user) => user.email === email);
  const others = users.filter((user) => user !== known);
  await knownUsers.write([{ ...known, ...facts, email }, ...others].slice(0, USERS_KEPT));
}

/** For a deleted account. */
export async function forgetOnDevice(email: string): Promise<void> {
  const users = (await knownUsers.read()) ?? [];
  await knownUsers.write(users.filter((user) => user.email !== email));
}
