import { onlineManager } from "@tanstack/react-query";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { PlainStack } from "@/features/frame/plain-stack";
import { CachedQueries } from "@/platform/query-cache";
import { useSignal } from "@/platform/signal";
import { useStayAwake } from "@/platform/stay-awake";
import { KitchenSize } from "@/ui/kitchen-size";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";
import { useKitchenView, useTradingDate } from "./kitchen-view";
import { KITCHEN_CACHE, pairing } from "./pairing";
import { PairingScreen } from "./pairing-screen";
import { openQueue, type Queue } from "./queue";
import { SyncStatus } from "./sync-status";
import { type Kitchen, KitchenContext } from "./use-kitchen";

const RETRY_MS = 10_000;

// A sent change is kept until a read that shows it has surely reached the device's storage.
const OVERLAP_MS = 30_000;

export function KitchenLayout(): ReactNode {
  const paired = useSignal(pairing);
  return (
    <KitchenSize>
      {paired ? (
        <CachedQueries key={paired.token} name={KITCHEN_CACHE}>
          <PairedKitchen storeId={paired.storeId} />
        </CachedQueries>
      ) : (
        <PairingScreen />
      )}
    </KitchenSize>
  );
}

function useQueue(storeId: string): Queue {
  const [queue] = useState(() => openQueue(storeId));
  useEffect(() => {
    void queue.restore().then(queue.send);
    const timer = setInterval(() => void queue.send(), RETRY_MS);
    const stopListening = onlineManager.subscribe((online) => online && void queue.send());
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [queue]);
  return queue;
}

function PairedKitchen({ storeId }: { storeId: string }): ReactNode {
  const query = useKitchenView();
  const queue = useQueue(storeId);
  useStayAwake();
  if (query.data) return <LoadedKitchen view={query.data} query={query} queue={queue} />;
  return (
    <Screen title="Kitchen" back={false} footer={<SyncStatus queue={queue} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function LoadedKitchen({ view, query, queue }: Omit<Kitchen, "today" | "products">): ReactNode {
  const today = useTradingDate(view);
  const products = useMemo(() => {
    return new Map(view.products.map((product) => [product.id, product]));
  }, [view.products]);
  useEffect(() => {
    queue.drop(({ receivedAt = Infinity }) => receivedAt + OVERLAP_MS < view.now);
  }, [queue, view.now]);

  if (today === null) {
    return (
      <Screen
        title={view.storeName}
        back={false}
        query={query}
        footer={<SyncStatus queue={queue} />}
      >
        <Empty
          icon={WifiOff}
          title="Today's sheet hasn't reached this tablet."
          message="It has been offline for more than a day. Check the wifi, and the sheet will appear."
        />
      </Screen>
    );
  }
  return (
    <KitchenContext value={{ view, query, queue, today, products }}>
      <PlainStack />
    </KitchenContext>
  );
}
