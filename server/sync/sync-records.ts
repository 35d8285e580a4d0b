import { chunk, keyBy, partition, uniq } from "es-toolkit";
import { MAX_PAGE_RECORD_COUNT, type SyncRequest, type SyncResponse, takePage } from "@/domain/api/sync";
import { isNewerVersion, type RecordBatch, type SyncedRecord, TABLE_NAMES, type TableName } from "@/domain/records";
import { runWithUserLock } from "../accounts/authenticate";
import type { ServerContext } from "../context";
import type { Repositories } from "../storage";
import type { RecordRepository } from "./repository";
import { validateRecords } from "./validate-records";

/** Bounds the memory for stored records, each of which can hold 100,000 characters. */
const TIE_BREAK_CHUNK_SIZE = 100;

/** Reads a stored record in full only when its timestamp equals the candidate's. */
async function selectNewerRecords(
  repository: RecordRepository,
  ownerId: string,
  tableName: TableName,
  candidates: readonly SyncedRecord[],
): Promise<SyncedRecord[]> {
  const candidateIds = candidates.map(({ id }) => id);
  const versions = keyBy(await repository.listVersions(ownerId, tableName, candidateIds), ({ id }) => id);
  const [tied, untied] = partition(candidates, ({ id, updatedAt }) => versions[id]?.updatedAt === updatedAt);
  const newerRecords = untied.filter((record) => isNewerVersion(record, versions[record.id]));
  for (const records of chunk(tied, TIE_BREAK_CHUNK_SIZE)) {
    const ids = records.map(({ id }) => id);
    const stored = keyBy(await repository.listByIds(ownerId, tableName, ids), ({ id }) => id);
    newerRecords.push(...records.filter((record) => isNewerVersion(record, stored[record.id])));
  }
  return newerRecords;
}

async function writeBatch(
  { hooks, images }: ServerContext,
  repositories: Repositories,
  ownerId: string,
  batch: RecordBatch,
): Promise<void> {
  const deletedIds: Partial<Record<TableName, string[]>> = {};
  for (const tableName of TABLE_NAMES) {
    const candidates = batch[tableName];
    const records = candidates ? await selectNewerRecords(repositories.records, ownerId, tableName, candidates) : [];
    if (records.length > 0) {
      await repositories.records.save(ownerId, tableName, records);
      deletedIds[tableName] = records.filter(({ deletedAt }) => deletedAt).map(({ id }) => id);
    }
  }
  if (deletedIds.graves?.length) {
    await hooks.onGravesDeleted(repositories, ownerId, deletedIds.graves);
  }
  await images.remove(ownerId, deletedIds.photos ?? []);
}

/** Reads one page of the changes after `cursor`, up to `lastSequence`. `nextCursor` is set when more remain. */
async function readPage(
  repository: RecordRepository,
  ownerId: string,
  cursor: number,
  lastSequence: number,
): Promise<{ records: RecordBatch; nextCursor?: number }> {
  if (cursor === lastSequence) {
    return { records: {} };
  }
  const allChanges = await repository.listChanges(ownerId, cursor, MAX_PAGE_RECORD_COUNT + 1);
  const changes = allChanges.filter(({ sequence }) => sequence <= lastSequence);
  const page = takePage(changes, ({ jsonLength }) => jsonLength);
  const pageEnd = page.at(-1)?.sequence ?? cursor;
  const entries: [TableName, SyncedRecord[]][] = [];
  for (const tableName of uniq(page.map((change) => change.tableName))) {
    entries.push([tableName, await repository.listBySequence(ownerId, tableName, cursor, pageEnd)]);
  }
  return { records: Object.fromEntries(entries), nextCursor: page.length < changes.length ? pageEnd : undefined };
}

async function exchangeRecords(
  context: ServerContext,
  ownerId: string,
  batch: RecordBatch,
  cursor: number,
): Promise<Pick<SyncResponse, "records" | "hasMore" | "cursor" | "wasCursorAhead">> {
  // Most requests are polls that find nothing, and taking the lock would cost each of them a disk write.
  if (Object.keys(batch).length === 0 && cursor === (await context.storage.records.getLastSequence(ownerId))) {
    return { records: {}, hasMore: false, cursor, wasCursorAhead: false };
  }
  return runWithUserLock(context, ownerId, async (repositories) => {
    const previousSequence = await repositories.records.getLastSequence(ownerId);
    await writeBatch(context, repositories, ownerId, batch);
    // A cursor ahead of the account comes from before a database restore.
    const wasCursorAhead = cursor > previousSequence;
    const validCursor = wasCursorAhead ? 0 : cursor;
    const { records, nextCursor } = await readPage(repositories.records, ownerId, validCursor, previousSequence);
    return {
      records,
      wasCursorAhead,
      hasMore: nextCursor !== undefined,
      // The last page's cursor skips this request's own writes, which the device already has.
      cursor: nextCursor ?? (await repositories.records.getLastSequence(ownerId)),
    };
  });
}

export async function syncRecords(
  context: ServerContext,
  ownerId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { batch, refusals } = validateRecords(request.records);
  const page = await exchangeRecords(context, ownerId, batch, request.cursor);
  const photos = [...(batch.photos ?? []), ...(page.records.photos ?? [])];
  const photoIds = photos.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
  const missingPhotoIds = await context.images.listMissing(ownerId, uniq(photoIds));
  return { ...page, refusals, missingPhotoIds, serverTime: context.clock.getNow().toISOString() };
}
