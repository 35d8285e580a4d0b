import "@/test/phone/native-module-mocks";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { FieldError, Notice, OverlayHost, Sheet, SwitchRow } from ".";

jest.mock("expo-router", () => ({ useIsFocused: () => true, useNavigation: jest.fn() }));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@/hooks/use-app-services", () => ({ useDevices: () => ({ crashReporter: null }) }));

test.each([
  ["a field error", <FieldError key="field" message="Enter a name" />],
  ["a failure notice", <Notice key="notice" tone="danger" title="Enter a name" />],
])("announces %s explicitly on iOS only, because Android has live regions", async (_name, element) => {
  await render(element);
  const messages = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.OS === "ios" ? ["Enter a name"] : []);
});

test("moves the screen reader's focus to a sheet's title", async () => {
  await render(<Sheet title="Add relative" onClose={jest.fn()} />, { wrapper: OverlayHost });
  const currentTarget = { nativeTag: 1 };
  await fireEvent(screen.getByText("Add relative"), "layout", { currentTarget });
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(currentTarget, "focus");
});

test("passes a switch's label in the prop that the native view reads", async () => {
  await render(<SwitchRow title="Public cemetery" value onChange={jest.fn()} />);
  expect(screen.getByLabelText("Public cemetery")).toHaveProp("accessibilityLabel", "Public cemetery");
});
