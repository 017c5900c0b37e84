import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";
import { Platform } from "react-native";

// The manifests as `expo prebuild` would write them.
function manifests() {
  const printed = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return JSON.parse(printed.toString())._internal.modResults;
}

function androidPermissions() {
  const own = manifests().android.manifest.manifest["uses-permission"].map(({ $ }) => $);
  const blocked = own
    .filter((each) => each["tools:node"] === "remove")
    .map((each) => each["android:name"]);
  // The build merges in each library's own manifest.
  const libraries = globSync(
    "../../node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml",
  ).flatMap((file) => {
    return readFileSync(file, "utf8").match(/android\.permission\.\w+/g) ?? [];
  });
  const all = new Set([...own.map((each) => each["android:name"]), ...libraries]);
  return [...all].filter((name) => !blocked.includes(name)).map((name) => name.split(".").at(-1));
}

function iosPermissions() {
  return Object.keys(manifests().ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
}

const NEEDED = {
  ios: ["NSCameraUsageDescription", "NSFaceIDUsageDescription", "NSPhotoLibraryUsageDescription"],
  android: [
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    // The module that hides a locked app in the switcher does not start without it.
    "DETECT_SCREEN_CAPTURE",
    "INTERNET",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    // The camera needs it before Android 10.
    "WRITE_EXTERNAL_STORAGE",
  ],
};

test("the app asks for no permission beyond those it needs", () => {
  const asked = Platform.OS === "ios" ? iosPermissions() : androidPermissions();
  expect(new Set(asked)).toEqual(new Set(NEEDED[Platform.OS]));
});
