import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from "expo-local-authentication";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

export type Sensor = "ready" | "not-enrolled" | "missing" | "browser";

/** A Face ID that the user has denied to Daybake reads as `missing`. */
export async function readSensor(): Promise<Sensor> {
  if (!(await hasHardwareAsync())) return "missing";
  return (await isEnrolledAsync()) ? "ready" : "not-enrolled";
}

let prompt: Promise<boolean> | undefined;

/** Asks for a fingerprint or a face. A second prompt would leave the first stuck, so they share. */
export function recognizeUser(promptMessage: string): Promise<boolean> {
  // The phone's passcode is no way in: the crew may know it.
  prompt ??= authenticateAsync({
    promptMessage,
    disableDeviceFallback: true,
    cancelLabel: "Cancel",
  })
    .then(
      ({ success }) => success,
      () => false,
    )
    .finally(() => (prompt = undefined));
  return prompt;
}

/** Android takes the app switcher's picture before a cover can be drawn, so it is told to take none. */
export function blankInSwitcher(): (() => void) | undefined {
  if (Platform.OS !== "android") return undefined;
  void preventScreenCaptureAsync("lock");
  return () => void allowScreenCaptureAsync("lock");
}
