import { isAllowedInStatus } from "@/domain/favor";
import type { StoredFavor } from "./repository";
import { type FavorTransaction, saveDueTimers, saveEvent } from "./transitions";

async function saveEventIfAllowed(
  transaction: FavorTransaction,
  storedFavor: StoredFavor,
  event: "graveDeleted" | "release",
): Promise<StoredFavor> {
  const favor = await saveDueTimers(transaction, storedFavor);
  return isAllowedInStatus(event, favor.status) ? saveEvent(transaction, favor, event) : favor;
}

export async function cancelFavorsOfGraves(
  transaction: FavorTransaction,
  ownerId: string,
  graveIds: readonly string[],
): Promise<void> {
  for (const favor of await transaction.favors.lockByParty(ownerId)) {
    if (favor.requesterId === ownerId && graveIds.includes(favor.graveId)) {
      await saveEventIfAllowed(transaction, favor, "graveDeleted");
    }
  }
}

/** Tells the other party of each unfinished favor, and removes the proof that the user sent or received. */
export async function withdrawUserFromFavors(transaction: FavorTransaction, userId: string): Promise<void> {
  const storedFavors = await transaction.favors.lockByParty(userId);
  for (const storedFavor of storedFavors) {
    const event = storedFavor.requesterId === userId ? "graveDeleted" : "release";
    const favor = await saveEventIfAllowed(transaction, storedFavor, event);
    await transaction.favors.save({ ...favor, proofPhotoIds: [], proofNote: "" });
  }
  for (const { id } of storedFavors) {
    await transaction.images.removeByOwner(id);
  }
}
