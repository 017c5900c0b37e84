import { router } from "expo-router";
import StoreIcon from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { Badge } from "@/ui/badge";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { describeStore } from "./describe-store";
import { useChooseStore } from "./use-choose-store";
import { type Store, useProfile, useStore } from "./use-store";

interface StoreListProps {
  stores: Store[];
  marked: string | null;
  mark: string;
  onChosen?: () => void;
}

export function StoreList({ stores, marked, mark, onChosen }: StoreListProps): ReactNode {
  const choose = useChooseStore();
  return (
    <Section title="Your stores">
      {stores.map((store) => (
        <Row
          key={store.id}
          icon={StoreIcon}
          title={store.name}
          detail={describeStore(store)}
          value={store.id === marked && <Badge label={mark} tone="accent" />}
          onPress={() => {
            choose(store.id);
            onChosen?.();
          }}
        />
      ))}
    </Section>
  );
}

export function SwitchStoreScreen(): ReactNode {
  return (
    <Screen title="Choose a store" back="/account">
      <StoreList
        stores={useProfile().stores}
        marked={useStore().id}
        mark="Current"
        onChosen={() => router.dismissTo("/")}
      />
    </Screen>
  );
}
