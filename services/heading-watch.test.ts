import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { startHeadingWatch } from "./heading-watch";

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

function startWatch() {
  const subscription = { remove: vi.fn() };
  const watchHeading = vi.fn().mockResolvedValue(subscription);
  const headings = [];
  const stopWatch = startHeadingWatch({ watchHeading }, (heading) => headings.push(heading));
  return { subscription, headings, stopWatch, emitHeading: watchHeading.mock.calls[0][0] };
}

test("a compass that never reports is unavailable", async () => {
  const { headings } = startWatch();
  await vi.runAllTimersAsync();
  expect(headings).toEqual([null]);
});

test("silence after the first reading is not a failure", async () => {
  const { headings, emitHeading } = startWatch();
  emitHeading(90);
  await vi.runAllTimersAsync();
  expect(headings).toEqual([90]);
});

test("a reading after the timeout is still reported", async () => {
  const { headings, emitHeading } = startWatch();
  await vi.runAllTimersAsync();
  emitHeading(90);
  expect(headings).toEqual([null, 90]);
});

test("a rejected watch is reported as unavailable without waiting for the timeout", async () => {
  const onHeading = vi.fn();
  startHeadingWatch({ watchHeading: () => Promise.reject(new Error("No magnetometer")) }, onHeading);
  await vi.advanceTimersByTimeAsync(0);
  expect(onHeading.mock.calls).toEqual([[null]]);
});

test("stopping before the subscription resolves still removes it", async () => {
  const { subscription, headings, stopWatch, emitHeading } = startWatch();
  stopWatch();
  emitHeading(90);
  await vi.runAllTimersAsync();
  expect(subscription.remove).toHaveBeenCalledOnce();
  expect(headings).toEqual([]);
});
