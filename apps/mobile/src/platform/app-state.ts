import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** False in the background, in the app switcher and under a system prompt. */
export function useIsActive(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState === "active");
}
