import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { SERVER_ADDRESS } from "./server-address";

export const OFFLINE_WRITE = "You're offline. Changes can be saved once you're back online.";

/** Tells queries when the connection returns and when the app comes to the front. */
export function watchNetwork(): () => void {
  // By default netinfo pings Google. Our own requests show whether our server can be reached.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_ADDRESS}/health`,
    reachabilityShouldRun: () => false,
  });
  // Unknown counts as online.
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    // netinfo misses changes that happen in the background.
    if (state === "active") void NetInfo.refresh();
  });
  return () => {
    stopListening();
    appState.remove();
  };
}

/** An answer from the server outweighs whatever netinfo believes. */
export function noteAnswer(): void {
  onlineManager.setOnline(true);
}

export function isOffline(): boolean {
  return !onlineManager.isOnline();
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribe, isOffline);
}
