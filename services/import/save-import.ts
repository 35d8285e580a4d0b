import type { Coordinates } from "@/domain/geo";
import { type CemeterySuggestion, createGraveDraft, createSaveGravesTransaction, type GraveEdit } from "@/domain/grave";
import { type ImportGroup, type PeopleLookup, resolveGroupPeople } from "@/domain/import";
import { formatPersonName } from "@/domain/person-name";
import { MAX_PHOTOS_PER_GRAVE } from "@/domain/records";
import { UserFacingError } from "@/domain/user-facing-error";
import type { OpenAccount } from "@/services/accounts/account-manager";
import { createId } from "@/services/create-id";
import type { PhotoFiles } from "@/services/device/photo-files";
import { removePhotoFiles, storePhoto, UnreadablePhotoError } from "@/services/photos/store-photo";
import { summarizeGrave } from "@/store/grave-summary";
import type { RecordTables } from "@/store/record-store";
import type { TaskOptions } from "./task-options";

interface SaveContext {
  account: Pick<OpenAccount, "key" | "database">;
  photoFiles: PhotoFiles;
  peopleLookup: PeopleLookup;
  suggestCemetery: (position: Coordinates) => Promise<CemeterySuggestion | null>;
  /** Asks whether to save without photos that failed although their cards did not say so. */
  confirmMissingPhotos: (photoCount: number) => Promise<boolean>;
}

async function createGraveEdit(group: ImportGroup, context: SaveContext): Promise<GraveEdit> {
  const { pin, cemeteryName, plotNote } = group;
  if (!pin) {
    throw new Error(`Accepted group ${group.id} has no pin`);
  }
  const tables = context.account.database.records.getState();
  const people = resolveGroupPeople(group, context.peopleLookup, createId);
  const targetGrave = tables.graves.get(group.targetGrave?.id);
  if (targetGrave) {
    // Only the difference from `original` is saved, so the grave keeps its own fields and people.
    const residents = people.filter(({ id }) => tables.people.get(id)?.graveId === targetGrave.id);
    const original = { ...createGraveDraft(targetGrave.id), pin, people: residents };
    return { ...original, people, photos: [], original };
  }
  const suggestion = await context.suggestCemetery(pin);
  return { ...createGraveDraft(group.id), pin, cemeteryName, plotNote, people, suggestion };
}

function assertOneGravePerPerson(edits: readonly GraveEdit[]): void {
  const graveIdsByPersonId = new Map<string, string>();
  for (const edit of edits) {
    for (const person of edit.people) {
      if ((graveIdsByPersonId.get(person.id) ?? edit.id) !== edit.id) {
        throw new UserFacingError(
          `${formatPersonName(person)} is on two cards. Join the cards, or remove the person from one of them.`,
        );
      }
      graveIdsByPersonId.set(person.id, edit.id);
    }
  }
}

/** Each card is within its limit, but several can add to the same grave. */
function assertPhotoLimits(groups: readonly ImportGroup[], tables: RecordTables): void {
  const photoCountsByGraveId = new Map<string, number>();
  for (const { targetGrave, photos } of groups) {
    const grave = tables.graves.get(targetGrave?.id);
    if (grave && photos.length > 0) {
      const summary = summarizeGrave(tables, grave);
      const photoCount = (photoCountsByGraveId.get(grave.id) ?? summary.photos.length) + photos.length;
      if (photoCount > MAX_PHOTOS_PER_GRAVE) {
        throw new UserFacingError(
          `${summary.title} would have more than ${MAX_PHOTOS_PER_GRAVE} photos. Keep fewer on the cards that add to it.`,
        );
      }
      photoCountsByGraveId.set(grave.id, photoCount);
    }
  }
}

function skipUnreadablePhoto(error: unknown): null {
  if (error instanceof UnreadablePhotoError) {
    return null;
  }
  throw error;
}

/**
 * Copies the photos of `groups` one at a time, then saves all records in one transaction. Resolves to false when it is
 * cancelled. Unless it resolves to true, no record and no file remains.
 */
export async function saveImport(
  groups: readonly ImportGroup[],
  context: SaveContext,
  { signal, onProgress }: TaskOptions,
): Promise<boolean> {
  const { account, photoFiles } = context;
  const sources = groups.flatMap((group, groupIndex) => group.photos.map((photo) => ({ ...photo, groupIndex })));
  onProgress({ completedCount: 0, totalCount: sources.length });
  const edits = await Promise.all(groups.map((group) => createGraveEdit(group, context)));
  assertOneGravePerPerson(edits);
  assertPhotoLimits(groups, account.database.records.getState());

  let isSaved = false;
  try {
    let newFailureCount = 0;
    for (const [index, source] of sources.entries()) {
      const photo = await storePhoto(photoFiles, account.key, source).catch(skipUnreadablePhoto);
      if (photo) {
        edits[source.groupIndex].photos.push(photo);
      } else if (!source.isUnreadable) {
        newFailureCount++;
      }
      if (signal.aborted) {
        return false;
      }
      onProgress({ completedCount: index + 1, totalCount: sources.length });
    }
    if (newFailureCount === 0 || (await context.confirmMissingPhotos(newFailureCount))) {
      const tables = account.database.records.getState();
      await account.database.commit(createSaveGravesTransaction(edits, tables, Date.now(), createId));
      isSaved = true;
    }
    return isSaved;
  } finally {
    if (!isSaved) {
      const photoIds = edits.flatMap((edit) => edit.photos.map(({ id }) => id));
      await removePhotoFiles(photoFiles, account.key, photoIds);
    }
  }
}
