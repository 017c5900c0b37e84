import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Daybake",
  slug: "daybake",
  scheme: "daybake",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
  plugins: [["expo-router", { sitemap: false, asyncRoutes: false }]],
};

export default config;
