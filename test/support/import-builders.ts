import { randomUUID } from "node:crypto";
import { createImportGroups } from "@/domain/import";
import { readInscription } from "@/domain/inscription";
import { getPositionAt } from "./record-builders";

/** A photo taken `eastM` from the origin, or without GPS when that is `null`. It is unread unless `lines` is given. */
export function buildImportPhoto(eastM, lines?) {
  const assetId = randomUUID();
  return {
    assetId,
    uri: `library://${assetId}`,
    takenAtMs: 0,
    position: eastM === null ? null : getPositionAt(eastM, 0),
    inscription: lines && readInscription(lines, 2026),
  };
}

export function buildImportGroup(photos, overrides = {}) {
  return { ...createImportGroups(photos, randomUUID)[0], ...overrides };
}
