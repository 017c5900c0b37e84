import Store from "lucide-react-native/icons/store";
import { type ReactNode, useMemo } from "react";
import { useProfileQuery } from "@/features/account/profile";
import { SignOutButton } from "@/features/sign-in/sign-out-button";
import { useSession } from "@/platform/session";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Empty } from "@/ui/states";
import { StoreList } from "./store-picker";
import { SignedInContext } from "./use-store";

/** Shows its children once the user and their store are known, from the cache if need be. */
export function StoreGate({ children }: { children: ReactNode }): ReactNode {
  const query = useProfileQuery();
  const profile = query.data;
  const storeId = useSession()?.storeId;
  const signedIn = useMemo(() => {
    const stores = profile?.stores ?? [];
    const store = stores.length === 1 ? stores[0] : stores.find(({ id }) => id === storeId);
    return profile && store && { profile, store };
  }, [profile, storeId]);

  if (signedIn) return <SignedInContext value={signedIn}>{children}</SignedInContext>;
  return (
    <Screen
      title={profile?.stores.length ? "Choose a store" : "Daybake"}
      back={false}
      width="narrow"
    >
      <QueryView query={query}>
        {({ stores, prefs }) =>
          stores.length > 0 ? (
            <StoreList stores={stores} marked={prefs.lastStoreId} mark="Last used" />
          ) : (
            <Empty
              icon={Store}
              title="You are no longer on a store's staff list."
              message="Ask the owner to add you as a manager."
            />
          )
        }
      </QueryView>
      {!query.isPending && <SignOutButton />}
    </Screen>
  );
}
