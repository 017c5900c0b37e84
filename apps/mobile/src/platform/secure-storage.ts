import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { Secret } from "./secret";

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function secret<Value>(key: string): Secret<Value> {
  // The iOS keychain outlives an uninstall and ordinary storage does not, so a secret counts
  // only while its mark in ordinary storage is there.
  const mark = `kept.${key}`;
  return {
    async read() {
      if (!(await AsyncStorage.getItem(mark))) {
        await SecureStore.deleteItemAsync(key, OPTIONS);
        return null;
      }
      return JSON.parse((await SecureStore.getItemAsync(key, OPTIONS)) ?? "null");
    },
    async write(value) {
      await SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS);
      await AsyncStorage.setItem(mark, "yes");
    },
    async erase() {
      await AsyncStorage.removeItem(mark);
      await SecureStore.deleteItemAsync(key, OPTIONS);
    },
  };
}
