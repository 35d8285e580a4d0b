import type { SyncedRecord } from "./types";

function sortObjectKeys(key: string, value: unknown): unknown {
  if (key === "uploadState") {
    return undefined;
  }
  if (typeof value !== "object" || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)));
}

/**
 * Last write wins. Equal timestamps are ordered by canonical JSON of the synced fields, so every device and the server
 * select the same version.
 */
export function isNewerVersion(candidate: SyncedRecord, current: SyncedRecord | undefined): boolean {
  if (!current) {
    return true;
  }
  if (candidate.updatedAt !== current.updatedAt) {
    return candidate.updatedAt > current.updatedAt;
  }
  return JSON.stringify(candidate, sortObjectKeys) > JSON.stringify(current, sortObjectKeys);
}

/** The result is later than `editedVersion.updatedAt` even when `nowMs` is not, so an edit beats what it edited. */
export function createEditTimestamp(nowMs: number, editedVersion: SyncedRecord | undefined): string {
  const earliestMs = editedVersion ? Date.parse(editedVersion.updatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
