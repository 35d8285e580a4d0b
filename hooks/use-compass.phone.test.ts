import { act, renderHook } from "@testing-library/react-native";
import { useVisitStore } from "@/store/visit-store";
import { useDevices } from "./use-app-services";
import { useIsScreenVisible } from "./use-app-status";
import { useCompass } from "./use-compass";

jest.mock("./use-app-services", () => ({ useDevices: jest.fn() }));
jest.mock("./use-app-status", () => ({ useIsScreenVisible: jest.fn() }));

const POSITION = { fix: { lat: 48.86, lng: 2.39 }, status: "precise" };
const NORTHERN_TARGET = { lat: 48.87, lng: 2.39 };

async function renderCompass(position = POSITION) {
  const subscription = { remove: jest.fn() };
  const watchHeading = jest.fn().mockResolvedValue(subscription);
  useDevices.mockReturnValue({ compass: { watchHeading } });
  useIsScreenVisible.mockReturnValue(true);
  const onRender = jest.fn();
  const { rerender } = await renderHook(() => onRender(useCompass(NORTHERN_TARGET, position)));
  return { subscription, watchHeading, onRender, rerender };
}

test("a heading turns the arrow without rendering the screen", async () => {
  const { watchHeading, onRender } = await renderCompass();
  const [emitHeading] = watchHeading.mock.calls[0];
  for (const headingDegrees of [10, 50, 90]) {
    await act(() => emitHeading(headingDegrees));
  }
  expect(useVisitStore.getState().arrowDegrees).toBe(-90);
  expect(onRender).toHaveBeenCalledTimes(1);
});

test("the compass stops when the screen is hidden", async () => {
  const { subscription, rerender } = await renderCompass();
  useIsScreenVisible.mockReturnValue(false);
  await rerender();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test("the compass does not start before the location permission is known", async () => {
  const { watchHeading } = await renderCompass({ fix: null, status: "searching" });
  expect(watchHeading).not.toHaveBeenCalled();
});
