import { noop } from "es-toolkit";

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Background work whose runs never overlap, and that retries a failed run with exponential backoff. */
export interface RetryingTask {
  /** Settles with a run that starts after this call. Callers that wait for the same run share it. */
  run(): Promise<void>;
  /** Starts a run after `delayMs`, unless one is already scheduled. It therefore never shortens a backoff. */
  schedule(delayMs: number): void;
  /** Waits for the current run, and starts no other. */
  stop(): Promise<void>;
}

export function createRetryingTask(operation: () => Promise<void>, onError: (error: unknown) => void): RetryingTask {
  let lastRun = Promise.resolve();
  let queuedRun: Promise<void> | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function cancelSchedule(): void {
    clearTimeout(timeout);
    timeout = undefined;
  }

  function schedule(delayMs: number): void {
    if (!isStopped) {
      timeout ??= setTimeout(run, delayMs);
    }
  }

  async function execute(): Promise<void> {
    queuedRun = undefined;
    cancelSchedule();
    if (isStopped) {
      return;
    }
    try {
      await operation();
      failureCount = 0;
    } catch (error) {
      // Jitter keeps devices from returning all at once after an outage.
      const jitter = 0.5 + Math.random() / 2;
      cancelSchedule();
      schedule(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * jitter);
      failureCount += 1;
      onError(error);
      throw error;
    }
  }

  function run(): Promise<void> {
    if (!queuedRun) {
      queuedRun = lastRun.then(execute);
      // This also marks the rejection as handled, so a caller may ignore the result.
      lastRun = queuedRun.catch(noop);
    }
    return queuedRun;
  }

  return {
    run,
    schedule,
    stop() {
      isStopped = true;
      cancelSchedule();
      return lastRun;
    },
  };
}
