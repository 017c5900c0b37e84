import { act, fireEvent, screen } from "@testing-library/react-native";
import { preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";
import { session } from "@/platform/session";
import { leaveAppFor, moveApp, openApp, pass, signedIn } from "@/testing/app";
import { phone } from "@/testing/phone";
import { PROFILE, server } from "@/testing/server";
import { confirm } from "@/ui/confirm";

const MINUTE = 60_000;

const profile = () => screen.queryByText(PROFILE.name);
const toggle = () => screen.getByRole("switch", { name: "Fingerprint lock" });
const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const answerPrompt = (result) => act(async () => phone.prompts.at(-1)(result));

// A prompt that is left open would be shared with the next test.
afterEach(() => phone.prompts.at(-1)?.({ success: false }));

async function openLocked() {
  await signedIn({ lock: true });
  return openApp("/account");
}

async function openUnlocked() {
  await openLocked();
  await answerPrompt({ success: true });
  await screen.findByText(PROFILE.name);
}

test("the app opens locked, and a fingerprint unlocks it", async () => {
  await openLocked();
  await pass(1000);
  expect(profile()).toBeNull();
  await answerPrompt({ success: true });
  expect(profile()).toBeOnTheScreen();
});

test("the lock holds and opens offline", async () => {
  await openUnlocked();
  await pass(1000);
  server.reachable = false;
  await openApp("/account");
  expect(profile()).toBeNull();
  await answerPrompt({ success: true });
  expect(await screen.findByText(PROFILE.name)).toBeOnTheScreen();
});

test("it locks after more than five minutes in the background, and not sooner", async () => {
  await openUnlocked();
  await leaveAppFor(5 * MINUTE);
  expect(profile()).toBeOnTheScreen();
  await leaveAppFor(5 * MINUTE + 1);
  expect(profile()).toBeNull();
  expect(phone.prompts).toHaveLength(2);
});

test("turning the clock back does not get past it", async () => {
  await openUnlocked();
  await leaveAppFor(-MINUTE);
  expect(profile()).toBeNull();
});

test("the app switcher shows nothing, and time there does not count as away", async () => {
  await openUnlocked();
  await act(async () => void confirm({ title: "Remove Ana?", message: "Sure?", action: "Remove" }));
  await moveApp("inactive");
  expect(profile()).toBeNull();
  expect(screen.queryByText("Remove Ana?")).toBeNull();
  expect(preventScreenCaptureAsync.mock.calls.length > 0).toBe(Platform.OS === "android");

  jest.setSystemTime(Date.now() + 10 * MINUTE);
  await moveApp("active");
  await press("Cancel");
  expect(profile()).toBeOnTheScreen();
});

test("it prompts only in front, one prompt at a time, and again only when asked", async () => {
  await moveApp("background");
  await openLocked();
  expect(phone.prompts).toHaveLength(0);

  await moveApp("active");
  await moveApp("inactive");
  await press("Unlock");
  await pass(0);
  expect(phone.prompts).toHaveLength(1);

  await answerPrompt({ success: false, error: "system_cancel" });
  await moveApp("active");
  expect(phone.prompts).toHaveLength(1);

  await press("Unlock");
  await pass(0);
  await answerPrompt({ success: true });
  expect(await screen.findByText(PROFILE.name)).toBeOnTheScreen();
});

test("with Face ID denied it stays locked, and Use email code signs out", async () => {
  phone.hasSensor = false;
  const app = await openLocked();
  await answerPrompt({ success: false, error: "not_available" });
  expect(profile()).toBeNull();

  await press("Use email code");
  expect(app.getPathname()).toBe("/sign-in");
  expect(phone.keychain.has("session")).toBe(false);
  const told = server.requests.find(({ route }) => route === "POST /auth/sign-out");
  expect(told.headers.get("Authorization")).toBe("Bearer test-token");
});

test("turning it on takes one success, and lasts through a sign-in by email", async () => {
  await signedIn();
  await openApp("/account");
  await screen.findByText(/after 5 minutes away/);
  for (const success of [false, true]) {
    await fireEvent.press(toggle());
    await pass(0);
    await answerPrompt({ success });
    expect(session.get().lock === true).toBe(success);
  }
  expect(toggle()).toBeChecked();

  server.answers["POST /auth/request-code"] = {};
  server.answers["POST /auth/verify"] = { token: "second-token", deviceProof: "proof" };
  await press("Sign out");
  await fireEvent.changeText(screen.getByLabelText("Email"), PROFILE.email);
  await press("Send code");
  await fireEvent.changeText(await screen.findByLabelText("6-digit code"), "123456");
  expect(await screen.findByRole("tab", { name: "Today" })).toBeOnTheScreen();
  expect(JSON.parse(phone.keychain.get("session"))).toMatchObject({
    token: "second-token",
    lock: true,
  });
});

test("without a fingerprint the toggle is disabled and says why, until one is added", async () => {
  phone.enrolled = false;
  await signedIn();
  await openApp("/account");
  expect(await screen.findByText(/No fingerprint or face is set up/)).toBeOnTheScreen();
  expect(toggle()).toBeDisabled();

  phone.enrolled = true;
  await leaveAppFor(MINUTE);
  await screen.findByText(/after 5 minutes away/);
  expect(toggle()).toBeEnabled();
});
