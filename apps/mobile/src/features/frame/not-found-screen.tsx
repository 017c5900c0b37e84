import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { Button } from "@/ui/button";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found" back={false}>
      <Empty icon={SearchX} title="There is no page at this address.">
        <Button label="Go to the start" onPress={() => router.replace("/")} />
      </Empty>
    </Screen>
  );
}
