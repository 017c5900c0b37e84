import { AppState } from "react-native";
import { createSignal } from "@/platform/signal";

const LOCK_AFTER_MS = 5 * 60 * 1000;

/** Whether the user has shown who they are since the app opened or was last away for long. */
export const unlocked = createSignal(false);

export function lockAfterAbsence(): () => void {
  let leftAt: number | undefined;
  const subscription = AppState.addEventListener("change", (state) => {
    // Not from `inactive`, which the biometric prompt itself causes.
    if (state === "background") leftAt ??= Date.now();
    if (state !== "active" || leftAt === undefined) return;
    const away = Date.now() - leftAt;
    leftAt = undefined;
    // A clock that was turned back hides how long it has been.
    if (away > LOCK_AFTER_MS || away < 0) unlocked.set(false);
  });
  return () => subscription.remove();
}
