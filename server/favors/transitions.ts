import { applyEvent, type FavorEvent, getNextTimer } from "@/domain/favor";
import type { ServerContext } from "../context";
import type { ImageStore } from "../photos/image-store";
import type { Repositories } from "../storage";
import { notifyParties } from "./notifications";
import type { StoredFavor } from "./repository";

/** One database transaction, with a single reading of the clock. */
export interface FavorTransaction extends Repositories {
  images: ImageStore;
  now: string;
}

export function createFavorTransaction({ images, clock }: ServerContext, repositories: Repositories): FavorTransaction {
  return { ...repositories, images, now: clock.getNow().toISOString() };
}

/** Writes the status and its inbox messages together. The caller holds the favor's lock. */
export async function saveEvent(
  { favors, inbox, images, now }: FavorTransaction,
  favor: StoredFavor,
  event: FavorEvent,
  { actorId, occurredAt = now }: { actorId?: string; occurredAt?: string } = {},
): Promise<StoredFavor> {
  const hasAbandonedUploads = favor.status === "accepted" && event !== "submit";
  const nextFavor = {
    ...applyEvent(favor, event, occurredAt, actorId),
    proofPhotoIds: hasAbandonedUploads ? [] : favor.proofPhotoIds,
  };
  await favors.save(nextFavor);
  await notifyParties(inbox, favor, event, now);
  if (hasAbandonedUploads) {
    await images.removeByOwner(favor.id);
  }
  return nextFavor;
}

/** Stores what `applyTimers` computes. */
export async function saveDueTimers(transaction: FavorTransaction, favor: StoredFavor): Promise<StoredFavor> {
  const timer = getNextTimer(favor);
  if (!timer || timer.dueAt > transaction.now) {
    return favor;
  }
  return saveDueTimers(transaction, await saveEvent(transaction, favor, timer.event, { occurredAt: timer.dueAt }));
}

/** Each favor has its own transaction, so several processes share the work and none repeats a message. */
export async function saveAllDueTimers(context: ServerContext): Promise<void> {
  let hasMore = true;
  while (hasMore && !context.shutdownSignal.aborted) {
    hasMore = await context.storage.runTransaction(async (repositories) => {
      const transaction = createFavorTransaction(context, repositories);
      const favor = await transaction.favors.lockNextDue(transaction.now);
      if (favor) {
        await saveDueTimers(transaction, favor);
      }
      return favor !== undefined;
    });
  }
}
