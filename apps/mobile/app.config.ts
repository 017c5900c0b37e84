import type { ExpoConfig } from "expo/config";

const APP_ID = process.env.DAYBAKE_APP_ID ?? "com.example.daybake";
const STAMP = "#B01E2D";

const config: ExpoConfig = {
  name: "Daybake",
  slug: "daybake",
  scheme: "daybake",
  version: "0.1.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // All that the phone holds is a cache of the server.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: STAMP },
    // Libraries ask for these, and Daybake has no use for them.
    blockedPermissions: [
      "SYSTEM_ALERT_WINDOW",
      "VIBRATE",
      "READ_MEDIA_IMAGES",
      "READ_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
  plugins: [
    ["expo-router", { sitemap: false, asyncRoutes: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: STAMP }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Daybake uses the camera for photos of your display and uniforms.",
        photosPermission: "Daybake adds the display and uniform photos that you choose.",
        microphonePermission: false,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: "Daybake uses Face ID to unlock the app." }],
  ],
};

export default config;
