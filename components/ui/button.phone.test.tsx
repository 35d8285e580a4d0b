import "@/test/phone/native-module-mocks";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "./button";

jest.mock("expo-router", () => ({ useNavigation: () => ({ isFocused: () => true }) }));
jest.mock("@/hooks/use-app-services", () => ({ useDevices: () => ({ crashReporter: null }) }));
jest.useFakeTimers();

afterEach(() => act(() => jest.runOnlyPendingTimersAsync()));

test.each([
  [150, 0],
  [400, 1],
])("a tap on the next screen's button %d ms after a save runs it %d times", async (delayMs, expectedCount) => {
  const startVisit = jest.fn();
  await render(<Button key="form" label="Build route" onPress={() => Promise.resolve()} />);
  await fireEvent.press(screen.getByText("Build route"));
  await screen.rerender(<Button key="trip" label="Start" onPress={startVisit} />);
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await fireEvent.press(screen.getByText("Start"));
  expect(startVisit).toHaveBeenCalledTimes(expectedCount);
});
