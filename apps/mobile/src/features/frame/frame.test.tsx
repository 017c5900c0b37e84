import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { fireEvent, screen } from "@testing-library/react-native";
import { globSync } from "node:fs";
import { SERVER_ADDRESS } from "@/platform/server-address";
import { leaveAppFor, openApp, pass, setConnected, signedIn } from "@/testing/app";
import { phone } from "@/testing/phone";
import { PROFILE, refusal, server } from "@/testing/server";

const emailToggle = () => screen.getByRole("switch", { name: "Email morning sheet" });
const banner = () => screen.queryByText(/^Offline/);
const storedCache = () => AsyncStorage.getItem("daybake.cache.user");

async function openAccount() {
  await signedIn();
  const app = await openApp("/account");
  await screen.findByText(PROFILE.name);
  await pass(1000);
  return app;
}

describe("signed out", () => {
  const paths = globSync("**/*.tsx", { cwd: "src/app" })
    .filter((file) => !/^kitchen\/|^\+|_layout/.test(file))
    .map(
      (file) => `/${file.replace(/\(.*?\)\/|\/?index\.tsx|\.tsx/g, "").replace(/\[.*?\]/g, "1")}`,
    );

  test("the routes are found", () => {
    expect(paths).toEqual(expect.arrayContaining(["/", "/account", "/stores", "/code"]));
  });

  test.each(paths)("%s leads to Sign-in and asks the server nothing", async (path) => {
    const app = await openApp(path);
    expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/sign-in");
    expect(server.requests).toEqual([]);
  });
});

describe("secure storage", () => {
  test("the token is in the keychain and nowhere else", async () => {
    await openAccount();
    expect(phone.keychain.get("session")).toContain("test-token");
    const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(plain)).toContain(PROFILE.name);
    expect(JSON.stringify(plain)).not.toContain("test-token");
  });

  test("a keychain that is locked at the start is read again in front, and signs nobody out", async () => {
    await signedIn();
    phone.keychainLocked = true;
    await openApp("/account");
    expect(screen.queryByRole("button", { name: "Send code" })).toBeNull();

    phone.keychainLocked = false;
    await leaveAppFor(1000);
    expect(await screen.findByText(PROFILE.name)).toBeOnTheScreen();
  });

  test("a token and its lock that outlived an uninstall are cleared at the first start", async () => {
    await signedIn({ lock: true });
    await AsyncStorage.clear();
    await openApp();
    expect(screen.getByRole("button", { name: "Send code" })).toBeOnTheScreen();
    expect(phone.keychain.has("session")).toBe(false);
  });
});

describe("the network", () => {
  test("netinfo pings no other server", async () => {
    await openApp();
    const [{ reachabilityUrl }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityUrl).toBe(`${SERVER_ADDRESS}/health`);
  });

  test("offline, a write is not sent and a toast says why", async () => {
    await openAccount();
    await setConnected(false);
    await fireEvent.press(emailToggle());
    expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
    expect(server.requests.map(({ route }) => route)).not.toContain("PATCH /me/prefs");
  });

  test("an unknown connection counts as online", async () => {
    await openAccount();
    await setConnected(false);
    expect(banner()).toBeOnTheScreen();
    await setConnected(null);
    expect(banner()).toBeNull();
  });

  test("a connection that returned in the background is noticed in front", async () => {
    await openAccount();
    server.reachable = false;
    await setConnected(false);
    phone.connected = true;
    await leaveAppFor(1000);
    expect(banner()).toBeNull();
  });

  test("any answer from the server clears the banner, whatever netinfo says", async () => {
    await openAccount();
    await setConnected(false);
    await leaveAppFor(60_000);
    await pass(0);
    expect(banner()).toBeNull();
  });
});

describe("the cache", () => {
  test("it opens the app without the server, start after start", async () => {
    await openAccount();
    server.reachable = false;
    for (let start = 0; start < 2; start++) {
      await openApp("/account");
      await pass(1000);
      expect(screen.getByText(PROFILE.name)).toBeOnTheScreen();
    }
  });

  test("it does not stand in after a 403", async () => {
    await openAccount();
    server.answers["GET /me"] = () => new Response("Forbidden", { status: 403 });
    await leaveAppFor(60_000);
    expect(await screen.findByText("Not available for your role.")).toBeOnTheScreen();
    await pass(1000);
    expect(await storedCache()).not.toContain(PROFILE.name);
  });

  test("a 401 signs out and wipes it", async () => {
    const app = await openAccount();
    server.answers["GET /me"] = refusal(401, "unauthenticated", "Please sign in again.");
    await leaveAppFor(60_000);
    await pass(1000);
    expect(app.getPathname()).toBe("/sign-in");
    expect(await storedCache()).toBeNull();
  });
});
