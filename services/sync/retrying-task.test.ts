import { delay, noop } from "es-toolkit";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createRetryingTask } from "./retrying-task";

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, "random").mockReturnValue(1);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function createFailingTask() {
  const startSeconds = [];
  const task = createRetryingTask(async () => {
    startSeconds.push(Date.now() / 1000);
    throw new Error("Unreachable");
  }, noop);
  void task.run();
  return { task, startSeconds };
}

test("doubles the retry delay up to five minutes", async () => {
  const { startSeconds } = createFailingTask();
  await vi.advanceTimersByTimeAsync(1_200_000);
  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test("schedule does not shorten a backoff", async () => {
  const { task, startSeconds } = createFailingTask();
  await vi.advanceTimersByTimeAsync(1000);
  task.schedule(0);
  await vi.advanceTimersByTimeAsync(1000);
  expect(startSeconds).toEqual([0, 2]);
});

test("stop cancels the retry", async () => {
  const { task, startSeconds } = createFailingTask();
  await vi.advanceTimersByTimeAsync(1000);
  await task.stop();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(startSeconds).toEqual([0]);
});

test("calls during a run share one later run", async () => {
  const startTimesMs = [];
  const task = createRetryingTask(async () => {
    startTimesMs.push(Date.now());
    await delay(100);
  }, noop);
  void task.run();
  await vi.advanceTimersByTimeAsync(50);
  void task.run();
  void task.run();
  await vi.runAllTimersAsync();
  expect(startTimesMs).toEqual([0, 100]);
});
