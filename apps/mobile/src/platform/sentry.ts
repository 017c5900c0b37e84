export type Sentry = typeof import("@sentry/react-native");

export function loadSentry(): Promise<Sentry> {
  return import("@sentry/react-native");
}

/** Of the default integrations, those that catch a crash or make its stack readable. */
export const INTEGRATIONS = [
  "ReactNativeErrorHandlers",
  "NativeLinkedErrors",
  "Dedupe",
  "DebugMeta",
  "Release",
  "RewriteFrames",
  "SdkInfo",
];
