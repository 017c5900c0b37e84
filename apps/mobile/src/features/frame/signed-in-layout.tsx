import type { ReactNode } from "react";
import { View } from "react-native";
import { LockGate } from "@/features/lock/lock-gate";
import { ResumePhoto } from "@/features/photos/photo-draft";
import { StoreGate } from "@/features/stores/store-gate";
import { CachedQueries } from "@/platform/query-cache";
import { USER_CACHE } from "@/platform/session";
import { useIsLaptop } from "@/ui/theme";
import { PlainStack } from "./plain-stack";
import { Sidebar } from "./sidebar";

export function SignedInLayout(): ReactNode {
  const isLaptop = useIsLaptop();
  return (
    <CachedQueries name={USER_CACHE}>
      <LockGate>
        <StoreGate>
          <View style={{ flex: 1, flexDirection: "row" }}>
            {isLaptop && <Sidebar />}
            <View style={{ flex: 1 }}>
              <PlainStack />
            </View>
          </View>
          <ResumePhoto />
        </StoreGate>
      </LockGate>
    </CachedQueries>
  );
}
