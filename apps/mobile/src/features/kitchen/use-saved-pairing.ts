import { useEffect } from "react";
import { AppState } from "react-native";
import { useSignal } from "@/platform/signal";
import { type Pairing, pairing, restorePairing } from "./pairing";

/** `undefined` while it is read. A locked device refuses, so it is tried again on each return. */
export function useSavedPairing(): Pairing | null | undefined {
  useEffect(() => {
    void restorePairing();
    const listener = AppState.addEventListener("change", () => void restorePairing());
    return () => listener.remove();
  }, []);
  return useSignal(pairing);
}
