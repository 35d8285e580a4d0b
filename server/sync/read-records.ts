import { sortGravePhotos } from "@/domain/grave";
import type { Cemetery, Grave, Person, Photo, RecordTypes, TableName } from "@/domain/records";
import { HttpError } from "../http/http-error";
import type { Repositories } from "../storage";

/** Resolves to `undefined` for a deleted record too. */
export async function findRecord<Name extends TableName>(
  { records }: Repositories,
  ownerId: string,
  tableName: Name,
  id: string | undefined,
): Promise<RecordTypes[Name] | undefined> {
  const matches = id ? await records.listByIds(ownerId, tableName, [id]) : [];
  return matches.find((record) => !record.deletedAt);
}

export async function assertGraveExists(repositories: Repositories, ownerId: string, graveId: string): Promise<void> {
  if (!(await findRecord(repositories, ownerId, "graves", graveId))) {
    throw new HttpError(404, "not_found", "This grave was deleted, or has not been synced yet.");
  }
}

export interface GraveDetails {
  grave: Grave;
  cemetery: Cemetery | undefined;
  people: Person[];
  /** The cover photo is first. A photo's file may not be uploaded yet: see `ImageStore.listMissing`. */
  photos: Photo[];
}

export async function findGraveDetails(
  repositories: Repositories,
  ownerId: string,
  graveId: string,
): Promise<GraveDetails | undefined> {
  const grave = await findRecord(repositories, ownerId, "graves", graveId);
  if (!grave) {
    return undefined;
  }
  return {
    grave,
    cemetery: await findRecord(repositories, ownerId, "cemeteries", grave.cemeteryId),
    people: await repositories.records.listByGraves(ownerId, "people", [graveId]),
    photos: sortGravePhotos(await repositories.records.listByGraves(ownerId, "photos", [graveId])),
  };
}
