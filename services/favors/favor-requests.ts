import { Buffer } from "buffer";
import { difference } from "es-toolkit";
import { okResponseSchema } from "@/domain/api/common";
import { type Favor, type FavorFormValues, favorResponseSchema, type SubmitProofRequest } from "@/domain/api/favors";
import type { FavorAction } from "@/domain/favor";
import type { OpenAccount } from "@/services/accounts/account-manager";
import { getPhotoFileName, type PhotoSize } from "@/services/photos/photo-file-name";

export function getUtcOffsetMinutes(): number {
  return -new Date().getTimezoneOffset();
}

export async function fetchFavor({ api }: OpenAccount, favorId: string): Promise<Favor> {
  return (await api.request("GET", `/favors/${encodeURIComponent(favorId)}`, favorResponseSchema)).favor;
}

/** Syncs the grave and its photos first, because the helper reads them from the server. */
export async function requestFavor(
  { api, sync }: OpenAccount,
  values: FavorFormValues,
  idempotencyKey: string,
): Promise<Favor> {
  await sync.ensureGraveOnServer(values.graveId);
  const body = { ...values, idempotencyKey, utcOffsetMinutes: getUtcOffsetMinutes() };
  return (await api.request("POST", "/favors", favorResponseSchema, { body })).favor;
}

export async function sendFavorAction(
  { api }: OpenAccount,
  favorId: string,
  action: FavorAction,
  body?: SubmitProofRequest,
): Promise<Favor> {
  return (await api.request("POST", `/favors/${favorId}/${action}`, favorResponseSchema, { body })).favor;
}

/** Safe to repeat: it uploads only the photos that the server lacks, and succeeds if an earlier reply was lost. */
export async function sendProof(account: OpenAccount, favorId: string, proof: SubmitProofRequest): Promise<Favor> {
  const favor = await fetchFavor(account, favorId);
  if (favor.proof && favor.status !== "accepted") {
    return favor;
  }
  for (const photoId of difference(proof.photoIds, favor.proof?.photoIds ?? [])) {
    const fileName = getPhotoFileName(account.key, photoId, "full");
    await account.api.uploadImage(`/favors/${favorId}/photos/${photoId}`, fileName, okResponseSchema);
  }
  return sendFavorAction(account, favorId, "submit", proof);
}

/** Resolves to a data URI, so that another user's photo is never written to this phone's storage. */
export async function fetchFavorPhotoUri(
  { api }: OpenAccount,
  favorId: string,
  photoId: string,
  size: PhotoSize,
): Promise<string> {
  const bytes = await api.downloadImage(`/favors/${favorId}/photos/${photoId}?size=${size}`);
  return `data:image/jpeg;base64,${Buffer.from(bytes.buffer).toString("base64")}`;
}
