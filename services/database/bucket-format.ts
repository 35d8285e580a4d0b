import { attempt } from "es-toolkit";
import { z } from "zod";
import { recordSchemas, type SyncedRecord, type TableName } from "@/domain/records";
import { UserFacingError } from "@/domain/user-facing-error";

export const FORMAT_VERSION = 1;

/** In UTF-16 code units, so at most 192 KB as UTF-8. */
const MAX_BUCKET_LENGTH = 64_000;
/** Lower than the maximum, so that the next edit does not split the bucket again. */
const SPLIT_BUCKET_LENGTH = 48_000;

export type BucketEntry<T extends SyncedRecord = SyncedRecord> = readonly [record: T, isSynced: boolean];

export interface SerializedBucket {
  entries: BucketEntry[];
  value: string;
}

/** One entry per line, so the intact lines of a corrupt value can be salvaged. */
function joinLines(lines: readonly string[]): string {
  return `{"formatVersion":${FORMAT_VERSION},"entries":[\n${lines.join(",\n")}\n]}`;
}

/** Returns one bucket, or several when `entries` exceed the maximum length. */
export function serializeBuckets(entries: BucketEntry[]): SerializedBucket[] {
  const lines = entries.map((entry) => JSON.stringify(entry));
  const totalLength = lines.reduce((sum, line) => sum + line.length, 0);
  const lengthLimit = totalLength <= MAX_BUCKET_LENGTH ? MAX_BUCKET_LENGTH : SPLIT_BUCKET_LENGTH;
  const buckets: SerializedBucket[] = [];
  let start = 0;
  let length = 0;
  for (let end = 1; end <= lines.length; end++) {
    length += lines[end - 1].length;
    if (end === lines.length || length + lines[end].length > lengthLimit) {
      buckets.push({ entries: entries.slice(start, end), value: joinLines(lines.slice(start, end)) });
      start = end;
      length = 0;
    }
  }
  return buckets;
}

export function assertSupportedVersion(formatVersion: unknown): void {
  if (typeof formatVersion === "number" && formatVersion > FORMAT_VERSION) {
    throw new UserFacingError("These records were saved by a newer Candlewalk. Update the app to open them.");
  }
}

function isBucketEntry(entry: unknown): entry is BucketEntry {
  return Array.isArray(entry) && typeof entry[0]?.id === "string" && typeof entry[0].updatedAt === "string";
}

/** Returns `null` for a corrupt `value`. Records were validated when written, so only the structure is checked. */
export function parseBucket(value: string): BucketEntry[] | null {
  const [, bucket] = attempt(() => JSON.parse(value));
  assertSupportedVersion(bucket?.formatVersion);
  const entries: unknown = bucket?.entries;
  return Array.isArray(entries) && entries.every(isBucketEntry) ? entries : null;
}

export function salvageEntries(tableName: TableName, corruptValue: string): BucketEntry[] {
  const entrySchema = z.tuple([recordSchemas[tableName], z.boolean()]);
  return corruptValue.split(/,?\n/).flatMap((line) => {
    const [, entry] = attempt(() => entrySchema.parse(JSON.parse(line)));
    return entry ? [entry] : [];
  });
}
