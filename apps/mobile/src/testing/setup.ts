import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { newPhone, phone as mockPhone } from "./phone";
import { fetchFromServer, newServer, server } from "./server";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-secure-store", () => {
  const keychain = () => {
    if (mockPhone.keychainLocked) throw new Error("User interaction is not allowed.");
    return mockPhone.keychain;
  };
  return {
    getItemAsync: async (key) => keychain().get(key) ?? null,
    setItemAsync: async (key, value) => void keychain().set(key, value),
    deleteItemAsync: async (key) => void keychain().delete(key),
  };
});

jest.mock("expo-local-authentication", () => ({
  hasHardwareAsync: async () => mockPhone.hasSensor,
  isEnrolledAsync: async () => mockPhone.hasSensor && mockPhone.enrolled,
  authenticateAsync: () => new Promise((answer) => mockPhone.prompts.push(answer)),
}));

jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    mockPhone.networkListeners.add(listener);
    listener({ isConnected: mockPhone.connected });
    return () => mockPhone.networkListeners.delete(listener);
  },
  async refresh() {
    for (const listener of mockPhone.networkListeners)
      listener({ isConnected: mockPhone.connected });
  },
}));

beforeEach(async () => {
  Object.assign(mockPhone, newPhone());
  Object.assign(server, newServer());
  globalThis.fetch = fetchFromServer;
  onlineManager.setOnline(true);
  AppState.currentState = "active";
  AppState.addEventListener = (_event, listener) => {
    mockPhone.appStateListeners.add(listener);
    return { remove: () => mockPhone.appStateListeners.delete(listener) };
  };
  await AsyncStorage.clear();
});

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
