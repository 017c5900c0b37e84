import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

/** A browser drops the lock whenever the page is hidden, and refuses it without HTTPS. */
export function useStayAwake(): void {
  useEffect(() => {
    const hold = (): void => {
      if (!document.hidden) activateKeepAwakeAsync().catch(() => {});
    };
    hold();
    document.addEventListener("visibilitychange", hold);
    return () => {
      document.removeEventListener("visibilitychange", hold);
      deactivateKeepAwake().catch(() => {});
    };
  }, []);
}
