import { sortBy } from "es-toolkit";
import type { Favor } from "@/domain/api/favors";
import { applyTimers, type FavorRole, type FavorStatus, getFavorRole, getNextTimer } from "@/domain/favor";
import { formatGraveTitle } from "@/domain/person-name";
import { HttpError } from "../http/http-error";
import type { FavorDetails, FavorGrave, StoredFavor } from "./repository";

const STATUSES_WITH_PROOF: readonly FavorStatus[] = ["proof_submitted", "completed", "disputed"];

/** A favor that the caller may not see gets the same answer as an unknown id. */
export function throwFavorNotFound(): never {
  throw new HttpError(404, "not_found", "This favor is no longer available.");
}

export function isVisibleToRole(status: FavorStatus, role: FavorRole): boolean {
  return role !== "visitor" || status === "open";
}

function selectGrave({ people, cemeteryName }: FavorGrave): Favor["grave"] {
  return { title: formatGraveTitle(sortBy(people, ["familyName", "givenName"])), cemeteryName };
}

function selectSite({ lat, lng, coverPhotoId, plotNote }: FavorGrave, role: FavorRole): Favor["site"] {
  return { lat, lng, photoId: coverPhotoId, plotNote: role === "visitor" ? null : plotNote };
}

function selectProof({ status, proofPhotoIds, proofNote }: StoredFavor, role: FavorRole): Favor["proof"] {
  const isVisible = STATUSES_WITH_PROOF.includes(status) || (status === "accepted" && role === "helper");
  return isVisible ? { photoIds: proofPhotoIds, note: proofNote } : null;
}

/** Returns what `userId` may see of a favor at `now`. Every response and every photo request goes through it. */
export function selectVisibleFavor(details: FavorDetails, userId: string, now: string): Favor | undefined {
  const { grave, requesterName, helperName } = details;
  const favor = applyTimers(details.favor, now);
  const role = getFavorRole(favor, userId);
  if (!isVisibleToRole(favor.status, role)) {
    return undefined;
  }
  const dueAt = getNextTimer(favor)?.dueAt ?? null;
  const isSiteVisible = role === "requester" || dueAt !== null;
  return {
    id: favor.id,
    role,
    status: favor.status,
    type: favor.type,
    message: favor.message,
    deadline: favor.deadline,
    dueAt,
    otherPartyName: { requester: favor.helperId ? helperName : null, helper: requesterName, visitor: null }[role],
    grave: grave && selectGrave(grave),
    site: grave && isSiteVisible ? selectSite(grave, role) : null,
    proof: selectProof(favor, role),
  };
}
