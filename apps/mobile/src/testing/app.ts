import { act, cleanup } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState, type AppStateStatus } from "react-native";
import { unlocked } from "@/features/lock/lock";
import { secret } from "@/platform/secure-storage";
import { type Session, session } from "@/platform/session";
import { phone } from "./phone";
import { PROFILE } from "./server";

/** Leaves the phone as a sign-in on an earlier day would have. */
export function signedIn(values: Partial<Session> = {}): Promise<void> {
  return secret("session").write({ token: "test-token", email: PROFILE.email, ...values });
}

/** A cold start of the whole app, at that path. Timers are fake from here on. */
export async function openApp(path = "/") {
  await cleanup();
  session.set(undefined);
  unlocked.set(false);
  const app = await renderRouter("src/app", { initialUrl: path });
  await pass(0);
  return app;
}

export async function pass(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function moveApp(state: AppStateStatus): Promise<void> {
  await act(async () => {
    AppState.currentState = state;
    for (const listener of phone.appStateListeners) listener(state);
  });
}

/** Timers stand still in the background, but the clock does not. */
export async function leaveAppFor(milliseconds: number): Promise<void> {
  await moveApp("background");
  jest.setSystemTime(Date.now() + milliseconds);
  await moveApp("active");
}

export async function setConnected(connected: boolean | null): Promise<void> {
  phone.connected = connected;
  await act(async () => {
    for (const listener of phone.networkListeners) listener({ isConnected: connected });
  });
}
