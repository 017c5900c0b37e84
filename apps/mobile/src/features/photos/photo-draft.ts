// Android may end the app while the camera is open. The form then opens again as it was left.
import type { PhotoDetails } from "@daybake/core/photos";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";

const KEY = "daybake.photo-draft";

/** Keeps the draft on the device for as long as the user is away in `pick`. */
export async function withDraft<Picked>(
  draft: PhotoDetails,
  pick: () => Promise<Picked>,
): Promise<Picked> {
  if (Platform.OS !== "android") return pick();
  await AsyncStorage.setItem(KEY, JSON.stringify(draft));
  return pick().finally(() => AsyncStorage.removeItem(KEY));
}

async function reopenDraft(): Promise<void> {
  const draft = await AsyncStorage.getItem(KEY);
  if (!draft) return;
  await AsyncStorage.removeItem(KEY);
  router.push({ pathname: "/photos/new", params: JSON.parse(draft) });
}

/** Draws nothing. It belongs where the user and the store are known. */
export function ResumePhoto(): null {
  useEffect(() => void reopenDraft(), []);
  return null;
}
