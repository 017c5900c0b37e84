import { planIncludes } from "@daybake/core/plans";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactNode } from "react";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";
import { useStore } from "./use-store";

export function useHasPlus(): boolean {
  return planIncludes(useStore().plan, "plus");
}

/** Nothing can be bought in the app, so it has no price and no link. */
export function UpgradeNote({ feature }: { feature: string }): ReactNode {
  return (
    <Empty
      icon={LockKeyhole}
      title={`${feature} is part of the Plus plan.`}
      message={`${useStore().name} is on Basic. Plus adds the 7-day summary, the 12-week trends and photos.`}
    />
  );
}

/** Goes around a whole screen, so that on the Basic plan none of its queries run. */
export function PlusGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  if (useHasPlus()) return children;
  return (
    <Screen title={title}>
      <UpgradeNote feature={title} />
    </Screen>
  );
}
