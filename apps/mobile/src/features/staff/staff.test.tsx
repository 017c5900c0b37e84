import { act, fireEvent, screen } from "@testing-library/react-native";
import { createElement as mockElement } from "react";
import { openApp, pass, signedIn } from "@/testing/app";
import { server, STORE } from "@/testing/server";

// Gestures run on the native side, so the test opens a row as the library would.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => ({
  __esModule: true,
  default: ({ ref: _ref, ...props }) => mockElement("Swipeable", props),
}));

const person = (name) => ({ id: `id-${name}`, name, email: null, role: "crew", status: "active" });
const rows = () => screen.container.queryAll(({ type }) => type === "Swipeable");

test("a swipe removes its own person, and the next one does not inherit its row", async () => {
  let staff = [person("First"), person("Second")];
  server.answers[`GET /stores/${STORE.id}/staff`] = () => ({ staff });
  server.answers[`DELETE /stores/${STORE.id}/staff/id-First`] = () => {
    staff = staff.slice(1);
    return {};
  };
  await signedIn();
  await openApp("/staff");
  await screen.findByText("First");
  const [swiped] = rows();
  await act(async () => swiped.props.onSwipeableOpen());
  expect(screen.getByText("Remove First?")).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole("button", { name: "Remove" }));
  await pass(1000);

  expect(screen.queryByText("First")).toBeNull();
  expect(rows()).toHaveLength(1);
  expect(rows()[0]).not.toBe(swiped);
});
