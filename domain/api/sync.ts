import { mapValues } from "es-toolkit";
import { z } from "zod";
import { idSchema, type RecordBatch, recordSchemas, TABLE_NAMES, timestampSchema } from "../records";

/** Small enough that a phone parses and stores one page without delaying a tap. */
export const MAX_PAGE_RECORD_COUNT = 500;
/** In UTF-16 code units of JSON. */
const MAX_PAGE_JSON_LENGTH = 500_000;
/** A full page and one more record at its largest, at three bytes per code unit, with room to spare. */
export const MAX_SYNC_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_SYNC_RECORD_COUNT = 2000;

const tableNameSchema = z.enum(TABLE_NAMES);

/** Records are validated one by one afterwards, so that a refused record holds up no other. */
export const syncRequestSchema = z.object({
  cursor: z.int().min(0).default(0),
  records: z.partialRecord(tableNameSchema, z.array(z.unknown())).default({}),
});
export type SyncRequest = z.output<typeof syncRequestSchema>;

/** `index` is the record's index in the request's array for `tableName`. */
const refusalSchema = z.object({ tableName: tableNameSchema, index: z.int(), message: z.string() });
export type Refusal = z.output<typeof refusalSchema>;

const recordBatchSchema = z.object(
  mapValues(recordSchemas, (schema) => z.array(schema).optional()),
) as z.ZodType<RecordBatch>;

export const syncResponseSchema = z.object({
  records: recordBatchSchema,
  refusals: z.array(refusalSchema),
  /** The photos in this request or response that have no file on the server. */
  missingPhotoIds: z.array(idSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
  /** The server was restored from a backup, and lacks records that it once acknowledged. */
  wasCursorAhead: z.boolean(),
  serverTime: timestampSchema,
});
export type SyncResponse = z.output<typeof syncResponseSchema>;

/** Returns the leading `items` up to the one that reaches a page limit. It reads no further than that. */
export function takePage<T>(items: Iterable<T>, getJsonLength: (item: T) => number): T[] {
  const page: T[] = [];
  let jsonLength = 0;
  for (const item of items) {
    page.push(item);
    jsonLength += getJsonLength(item);
    if (page.length >= MAX_PAGE_RECORD_COUNT || jsonLength >= MAX_PAGE_JSON_LENGTH) {
      break;
    }
  }
  return page;
}
