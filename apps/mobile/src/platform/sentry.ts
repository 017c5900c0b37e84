export { captureException, close, init, startInactiveSpan } from "@sentry/react-native";

/** Of the default integrations, those that catch a crash or make its stack readable. */
export const INTEGRATIONS = [
  "ReactNativeErrorHandlers",
  "NativeLinkedErrors",
  "Dedupe",
  "Release",
  "SdkInfo",
  "RewriteFrames",
  "ReactNativeInfo",
];
