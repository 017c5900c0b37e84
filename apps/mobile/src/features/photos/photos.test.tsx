import { fireEvent, screen } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import * as picker from "expo-image-picker";
import { Platform } from "react-native";
import { openApp, pass, signedIn } from "@/testing/app";
import { server } from "@/testing/server";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));
// A file's bytes are its own address, so an upload shows which file it read.
jest.mock("expo-file-system", () => ({
  File: function (uri) {
    this.arrayBuffer = async () => Uint8Array.from(uri, (letter) => letter.charCodeAt(0)).buffer;
  },
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

const HEIC = {
  canceled: false,
  assets: [{ uri: "file:///photo.heic", width: 3024, height: 4032 }],
};
const resize = jest.fn();
const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const uploads = () => server.requests.filter(({ route }) => route === "POST /photos");

beforeEach(async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(HEIC);
  picker.launchImageLibraryAsync.mockResolvedValue(HEIC);
  picker.getPendingResultAsync.mockResolvedValue(null);
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize,
    renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }) }),
  }));
  await signedIn();
  await openApp("/photos/new");
  await screen.findByRole("button", { name: "Take a photo" });
});

test("a HEIC photo goes up as a JPEG's raw bytes, and a retry keeps its id", async () => {
  await press("Take a photo");
  await screen.findByLabelText("The new photo");
  expect(resize).toHaveBeenLastCalledWith({ height: 2048 });

  server.reachable = false;
  await press("Upload");
  await pass(0);
  expect(screen.getByText(/reach the server/)).toBeOnTheScreen();
  server.reachable = true;
  server.answers["POST /photos"] = {};
  await press("Upload");
  await pass(0);
  const [first, second] = uploads();
  expect(String.fromCharCode(...new Uint8Array(second.body))).toBe("file:///photo.heic.jpeg");
  expect(second.url).toMatch(/id=[\da-f-]{36}/);
  expect(second.url).toBe(first.url);
});

test("a denied camera is explained, and the library still works", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press("Take a photo");
  expect(await screen.findByText(/may not use the camera/)).toBeOnTheScreen();
  await press("Choose from library");
  expect(await screen.findByLabelText("The new photo")).toBeOnTheScreen();
});

test("an app that is ended behind the camera comes back to its draft on Android", async () => {
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await fireEvent.changeText(screen.getByLabelText("Caption"), "Front window");
  await press("Take a photo");
  await pass(0);

  picker.getPendingResultAsync.mockResolvedValue(HEIC);
  await openApp("/");
  await pass(1000);
  const resumed = Platform.OS === "android";
  expect(screen.queryByDisplayValue("Front window") !== null).toBe(resumed);
  expect(screen.queryByLabelText("The new photo") !== null).toBe(resumed);
});
