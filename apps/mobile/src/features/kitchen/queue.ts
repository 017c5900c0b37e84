import type { KitchenEvent } from "@daybake/core/kitchen-events";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { json } from "@/platform/api-client";
import { createSignal, type Signal } from "@/platform/signal";
import { toast } from "@/ui/toast";
import { kitchenApi, pairing } from "./pairing";

// Small enough to arrive within the timeout on poor wifi.
const BATCH_SIZE = 100;

export interface Entry {
  event: KitchenEvent;
  /** When the server took it, by the server's clock. */
  receivedAt?: number;
  /** Why the server will not take it. */
  refusal?: string;
}

export interface Queue {
  entries: Signal<Entry[]>;
  restore: () => Promise<void>;
  add: (events: KitchenEvent[]) => void;
  /** Never rejects: what does not get through waits for the next call. */
  send: () => Promise<void>;
  drop: (unwanted: (entry: Entry) => boolean) => void;
}

export function isWaiting({ receivedAt, refusal }: Entry): boolean {
  return receivedAt === undefined && refusal === undefined;
}

function warnOfStorage(): void {
  toast.error("This tablet's storage is full. Keep Daybake open until its changes are sent.");
}

/** A store's changes on this device. Each has its own key, so two open tabs lose none. */
export function openQueue(storeId: string): Queue {
  const prefix = `daybake.kitchen-queue.${storeId}.`;
  const keyOf = (entry: Entry): string => prefix + entry.event.id;
  const entries = createSignal<Entry[]>([]);
  let sending: Promise<void> | undefined;

  function put(changed: Entry[]): void {
    const all = new Map([...entries.get(), ...changed].map((entry) => [entry.event.id, entry]));
    entries.set([...all.values()]);
    const pairs = changed.map((entry): [string, string] => [keyOf(entry), JSON.stringify(entry)]);
    if (pairs.length > 0) AsyncStorage.multiSet(pairs).catch(warnOfStorage);
  }

  async function sendAll(): Promise<void> {
    while (pairing.get()?.storeId === storeId) {
      const batch = entries.get().filter(isWaiting).slice(0, BATCH_SIZE);
      if (batch.length === 0) return;
      const events = batch.map((entry) => entry.event);
      const { receivedAt, refused } = await json(kitchenApi.events.$post({ json: { events } }));
      const refusals = new Map(refused.map(({ index, error }) => [index, error]));
      put(
        events.map((event, index) => {
          const refusal = refusals.get(index);
          return refusal === undefined ? { event, receivedAt } : { event, refusal };
        }),
      );
    }
  }

  function send(): Promise<void> {
    sending ??= sendAll()
      .catch(() => {})
      .finally(() => (sending = undefined));
    return sending;
  }

  return {
    entries,
    send,
    async restore() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const stored = await AsyncStorage.multiGet(keys);
      put(stored.flatMap(([, value]) => (value ? [JSON.parse(value)] : [])));
    },
    add(events) {
      put(events.map((event) => ({ event })));
      void send();
    },
    drop(unwanted) {
      const keys = entries.get().filter(unwanted).map(keyOf);
      if (keys.length === 0) return;
      entries.set(entries.get().filter((entry) => !unwanted(entry)));
      AsyncStorage.multiRemove(keys).catch(() => {});
    },
  };
}
