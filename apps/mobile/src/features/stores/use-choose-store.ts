import { useSavePrefs } from "@/features/account/profile";
import { updateSession } from "@/platform/session";

/** Switches this device to a store at once, offline too. */
export function useChooseStore(): (storeId: string) => void {
  const savePrefs = useSavePrefs();
  return (storeId) => {
    // The server's copy only marks the store as last used at the next sign-in.
    void Promise.allSettled([updateSession({ storeId }), savePrefs({ lastStoreId: storeId })]);
  };
}
