import { delay } from "es-toolkit";
import type { Response } from "express";
import { LONG_POLL_DURATION_MS } from "@/domain/api/push";
import type { ServerContext } from "../context";

const CHECK_INTERVAL_MS = 500;

interface Waiter {
  tokenHash: string;
  finishWaiting(): void;
}

interface InboxWatcher {
  /** Resolves when a message is pending, the long poll times out, the client disconnects or the server shuts down. */
  waitForMessage(tokenHash: string, response: Response): Promise<void>;
}

/** One query per interval serves every waiting request of this process, and sees the messages of every process. */
export function createInboxWatcher({ storage, logger, shutdownSignal }: ServerContext): InboxWatcher {
  const waiters = new Set<Waiter>();
  let isChecking = false;

  function releaseAllWaiters(): void {
    waiters.forEach((waiter) => waiter.finishWaiting());
  }

  async function releaseWaitersWithMessages(): Promise<void> {
    const checkedWaiters = [...waiters];
    const tokenHashes = checkedWaiters.map(({ tokenHash }) => tokenHash);
    const readyHashes = new Set(await storage.inbox.listTokensWithPending(tokenHashes));
    checkedWaiters.filter(({ tokenHash }) => readyHashes.has(tokenHash)).forEach((waiter) => waiter.finishWaiting());
  }

  async function checkWhileWaiting(): Promise<void> {
    isChecking = true;
    while (waiters.size > 0) {
      await releaseWaitersWithMessages().catch((error: unknown) => {
        logger.warn({ err: error }, "Checking the inboxes failed");
        releaseAllWaiters();
      });
      await delay(CHECK_INTERVAL_MS);
    }
    isChecking = false;
  }

  shutdownSignal.addEventListener("abort", releaseAllWaiters);

  return {
    async waitForMessage(tokenHash, response) {
      if (shutdownSignal.aborted) {
        return;
      }
      await new Promise<void>((resolve) => {
        const waiter = { tokenHash, finishWaiting };
        const timeout = setTimeout(finishWaiting, LONG_POLL_DURATION_MS);
        function finishWaiting(): void {
          clearTimeout(timeout);
          waiters.delete(waiter);
          resolve();
        }
        response.once("close", finishWaiting);
        waiters.add(waiter);
        if (!isChecking) {
          void checkWhileWaiting();
        }
      });
    },
  };
}
