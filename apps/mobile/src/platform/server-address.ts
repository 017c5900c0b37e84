import Constants from "expo-constants";
import { Platform } from "react-native";

const DEFAULT_PORT = 4000;

function defaultAddress(): string {
  if (Platform.OS === "web") return location.origin;
  // Under `expo start`, the server is taken to run on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  return `http://${host}:${DEFAULT_PORT}`;
}

export const SERVER_ADDRESS = (process.env.EXPO_PUBLIC_SERVER_URL || defaultAddress()).replace(
  /\/$/,
  "",
);
