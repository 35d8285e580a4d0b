import { wrapDegrees } from "@/domain/geo";
import type { RecordTypes, TableName } from "@/domain/records";
import type { CemeteryRepository } from "@/server/cemeteries/repository";
import type { RecordRepository } from "@/server/sync/repository";
import { getUserRow, type MemoryDatabase, type UserRow } from "./memory-database";

function listTable<Name extends TableName>(
  owner: UserRow | undefined,
  tableName: Name,
  afterSequence = 0,
  throughSequence = Infinity,
): RecordTypes[Name][] {
  return [...(owner?.records.values() ?? [])]
    .filter((row) => row.tableName === tableName && row.sequence > afterSequence && row.sequence <= throughSequence)
    .map(({ record }) => record as RecordTypes[Name]);
}

export function createMemoryRecords(database: MemoryDatabase): RecordRepository {
  const { users } = database;

  async function listByIds<Name extends TableName>(
    ownerId: string,
    tableName: Name,
    ids: readonly string[],
  ): Promise<RecordTypes[Name][]> {
    const rows = ids.flatMap((id) => users.get(ownerId)?.records.get(`${tableName}/${id}`) ?? []);
    return rows.map(({ record }) => record as RecordTypes[Name]);
  }

  return {
    getLastSequence: async (ownerId) => users.get(ownerId)?.lastSequence ?? 0,
    async save(ownerId, tableName, records) {
      const owner = getUserRow(database, ownerId);
      for (const record of records) {
        const key = `${tableName}/${record.id}`;
        const jsonLength = JSON.stringify(record).length;
        owner.lastSequence += 1;
        owner.records.delete(key);
        owner.records.set(key, { tableName, record, jsonLength, sequence: owner.lastSequence });
      }
    },
    listVersions: listByIds,
    listByIds,
    listByGraves: async (ownerId, tableName, graveIds) =>
      listTable(users.get(ownerId), tableName).filter(
        ({ graveId, deletedAt }) => !deletedAt && graveId && graveIds.includes(graveId),
      ),
    listChanges: async (ownerId, afterSequence, limit) =>
      [...getUserRow(database, ownerId).records.values()].filter((row) => row.sequence > afterSequence).slice(0, limit),
    listBySequence: async (ownerId, tableName, afterSequence, throughSequence) =>
      listTable(users.get(ownerId), tableName, afterSequence, throughSequence),
  };
}

export function createMemoryCemeteries({ users }: MemoryDatabase): CemeteryRepository {
  return {
    listNear: async (center, latitudeDelta, longitudeDelta) =>
      [...users.values()].flatMap((owner) =>
        listTable(owner, "cemeteries")
          .filter(({ deletedAt }) => !deletedAt)
          .filter(({ lat }) => Math.abs(lat - center.lat) <= latitudeDelta)
          .filter(({ lng }) => Math.abs(wrapDegrees(lng - center.lng)) <= longitudeDelta)
          .map((cemetery) => ({ ...cemetery, ownerId: owner.user.id, isOwnerGuest: owner.user.isGuest })),
      ),
  };
}
