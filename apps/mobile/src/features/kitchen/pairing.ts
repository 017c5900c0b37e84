import { createApiClient, json } from "@/platform/api-client";
import { wipeCache } from "@/platform/query-cache";
import { secret } from "@/platform/secure-storage";
import { createSignal } from "@/platform/signal";

export interface Pairing {
  token: string;
  storeId: string;
}

export const KITCHEN_CACHE = "kitchen";

const saved = secret<Pairing>("tablet");
let restored = false;

/** `undefined` until secure storage has been read, and `null` on a device that is not paired. */
export const pairing = createSignal<Pairing | null | undefined>(undefined);

/** The server, as this tablet. */
export const kitchenApi = createApiClient({
  token: () => pairing.get()?.token,
  onRejected: forgetPairing,
}).kitchen;

export async function restorePairing(): Promise<void> {
  if (restored) return;
  try {
    pairing.set(await saved.read());
    restored = true;
  } catch {
    // The owner's app must still start on a device whose pairing cannot be read.
    pairing.set(pairing.get() ?? null);
  }
}

export async function pair({ code }: { code: string }): Promise<void> {
  const paired = await json(kitchenApi.pair.$post({ json: { code } }));
  await wipeCache(KITCHEN_CACHE);
  await saved.write(paired);
  pairing.set(paired);
}

/** Unsent changes stay on the device, and go out if it is paired with the same store again. */
async function forgetPairing(): Promise<void> {
  pairing.set(null);
  await Promise.all([saved.erase(), wipeCache(KITCHEN_CACHE)]);
}

export async function unpair(): Promise<void> {
  await kitchenApi.unpair.$post();
  await forgetPairing();
}
