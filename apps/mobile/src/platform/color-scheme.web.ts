import { useSyncExternalStore } from "react";

// Chromium drops a query's change event if `matches` is read before it fires, and React Native for
// Web reads it at every render. So it is read once here, and after that only from the events.
const query = matchMedia("(prefers-color-scheme: dark)");
let isDark = query.matches;
query.addEventListener("change", (event) => (isDark = event.matches));

function subscribe(notify: () => void): () => void {
  query.addEventListener("change", notify);
  return () => query.removeEventListener("change", notify);
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribe, () => isDark);
}
