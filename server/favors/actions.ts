import { randomUUID } from "node:crypto";
import { difference, uniq } from "es-toolkit";
import { type CreateFavorRequest, MAX_PROOF_PHOTOS, type SubmitProofRequest } from "@/domain/api/favors";
import {
  applyTimers,
  DEADLINE_MESSAGE,
  type FavorAction,
  type FavorStatus,
  getFavorRole,
  isAllowedForRole,
  isAllowedInStatus,
  isAtCemetery,
  isAwaitingProof,
  resolveDeadline,
} from "@/domain/favor";
import { HttpError } from "../http/http-error";
import type { EncodedImage } from "../photos/image-store";
import { assertGraveExists } from "../sync/read-records";
import type { StoredFavor } from "./repository";
import { type FavorTransaction, saveDueTimers, saveEvent } from "./transitions";
import { isVisibleToRole, throwFavorNotFound } from "./visibility";

const MAX_OPEN_FAVORS = 5;
/** Leaves room to replace every photo once. Beyond it the oldest upload is dropped. */
const MAX_UNSUBMITTED_PHOTOS = 2 * MAX_PROOF_PHOTOS;

const WRONG_ROLE_MESSAGES: Record<FavorAction, string> = {
  accept: "You cannot accept your own favor.",
  release: "Only the helper can hand a favor back.",
  submit: "Only the helper who has accepted this favor can send proof.",
  confirm: "Only the person who asked can confirm the proof.",
  report: "Only the person who asked can report the proof.",
  cancel: "Only the person who asked can cancel a favor.",
};

const WRONG_STATUS_MESSAGES: Record<FavorStatus, string> = {
  open: "This favor is waiting for someone to accept it.",
  accepted: "This favor has already been accepted, and is waiting for proof.",
  proof_submitted: "Proof of this favor has already been sent.",
  completed: "This favor is already complete.",
  disputed: "The proof of this favor has been reported.",
  cancelled: "This favor was cancelled.",
  expired: "The deadline of this favor has passed.",
};

/** Resolves to the favor's id. The caller holds the requester's lock, which makes the limit exact. */
export async function createFavor(
  transaction: FavorTransaction,
  requesterId: string,
  { graveId, type, message, deadlineDate, utcOffsetMinutes, idempotencyKey }: CreateFavorRequest,
): Promise<string> {
  const { favors, now } = transaction;
  const requests = (await favors.lockByParty(requesterId)).filter((favor) => favor.requesterId === requesterId);
  const repeatedRequest = requests.find((favor) => favor.idempotencyKey === idempotencyKey);
  if (repeatedRequest) {
    return repeatedRequest.id;
  }
  const deadline = resolveDeadline(deadlineDate, Date.parse(now), utcOffsetMinutes);
  if (!deadline) {
    throw new HttpError(422, "invalid_deadline", DEADLINE_MESSAGE);
  }
  await assertGraveExists(transaction, requesterId, graveId);
  if (requests.filter((favor) => isAwaitingProof(applyTimers(favor, now).status)).length >= MAX_OPEN_FAVORS) {
    const limitMessage = `You can have up to ${MAX_OPEN_FAVORS} favors open at once. Cancel one, or wait for its proof.`;
    throw new HttpError(422, "too_many_favors", limitMessage);
  }
  const id = randomUUID();
  await favors.save({
    id,
    requesterId,
    helperId: null,
    graveId,
    idempotencyKey: idempotencyKey ?? null,
    type,
    message,
    status: "open",
    statusChangedAt: now,
    deadline,
    proofPhotoIds: [],
    proofNote: "",
    createdAt: now,
  });
  return id;
}

/** Locks the favor, brings its timers up to date, and throws unless `userId` may perform `action` on it. */
async function lockFavorForAction(
  transaction: FavorTransaction,
  userId: string,
  favorId: string,
  action: FavorAction,
): Promise<StoredFavor> {
  const favor = await saveDueTimers(transaction, (await transaction.favors.lockById(favorId)) ?? throwFavorNotFound());
  const role = getFavorRole(favor, userId);
  if (!isVisibleToRole(favor.status, role)) {
    throwFavorNotFound();
  }
  if (!isAllowedInStatus(action, favor.status)) {
    throw new HttpError(422, "wrong_status", WRONG_STATUS_MESSAGES[favor.status]);
  }
  if (!isAllowedForRole(action, role)) {
    throw new HttpError(403, "wrong_role", WRONG_ROLE_MESSAGES[action]);
  }
  return favor;
}

export async function performAction(
  transaction: FavorTransaction,
  userId: string,
  favorId: string,
  action: Exclude<FavorAction, "submit">,
): Promise<void> {
  const favor = await lockFavorForAction(transaction, userId, favorId, action);
  await saveEvent(transaction, favor, action, { actorId: userId });
}

export async function saveProofPhoto(
  transaction: FavorTransaction,
  userId: string,
  favorId: string,
  { photoId, image }: { photoId: string; image: EncodedImage },
): Promise<void> {
  const { favors, images } = transaction;
  const favor = await lockFavorForAction(transaction, userId, favorId, "submit");
  const proofPhotoIds = uniq([...favor.proofPhotoIds, photoId]).slice(-MAX_UNSUBMITTED_PHOTOS);
  await images.save(favorId, photoId, image);
  await favors.save({ ...favor, proofPhotoIds });
  await images.remove(favorId, difference(favor.proofPhotoIds, proofPhotoIds));
}

/** The position is checked and not stored. */
export async function submitProof(
  transaction: FavorTransaction,
  userId: string,
  favorId: string,
  { photoIds, note, position }: SubmitProofRequest,
): Promise<void> {
  const { favors, images } = transaction;
  const favor = await lockFavorForAction(transaction, userId, favorId, "submit");
  const [{ grave }] = await favors.listDetails([favorId]);
  if (!grave || !isAtCemetery(position, grave)) {
    throw new HttpError(422, "not_at_cemetery", "You need to be at the cemetery");
  }
  if (difference(photoIds, favor.proofPhotoIds).length > 0) {
    throw new HttpError(422, "photo_missing", "A photo did not finish uploading. Please try again.");
  }
  await saveEvent(transaction, { ...favor, proofPhotoIds: uniq(photoIds), proofNote: note }, "submit");
  await images.remove(favorId, difference(favor.proofPhotoIds, photoIds));
}
