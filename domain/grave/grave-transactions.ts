import { difference, differenceBy, isEqual } from "es-toolkit";
import type { Cemetery, Draft, Grave, Person, Photo, Transaction } from "../records";
import { type CemeteryChoice, listMatchingCemeteries, resolveCemetery, UNNAMED_CEMETERY } from "./cemetery-choice";
import { createGraveDraft, type GraveDraft, type Pin } from "./grave-draft";

const GRAVE_FIELDS = ["pin", "cemeteryName", "plotNote", "notes"] as const;

export interface GraveEdit extends GraveDraft, Pick<CemeteryChoice, "suggestion"> {
  pin: Pin;
  /** The draft as the form opened it. Only the difference is saved, so what sync delivered meanwhile is kept. */
  original?: GraveDraft;
}

interface CurrentRecords {
  cemeteries: { get(id: string | undefined): Cemetery | undefined; list(): readonly Cemetery[] };
  graves: { get(id: string): Grave | undefined; listReferencing(cemeteryId: string): readonly Grave[] };
  people: { get(id: string): Person | undefined };
  photos: { listReferencing(graveId: string): readonly Photo[] };
}

function subtractRecords<T extends { id: string }>(records: readonly T[], excluded: readonly T[]): T[] {
  return differenceBy(records, excluded, (record) => record.id);
}

/** Saves `edits` with their people and photos. Graves that name the same new cemetery share one record. */
export function createSaveGravesTransaction(
  edits: readonly GraveEdit[],
  current: CurrentRecords,
  nowMs: number,
  newId: () => string,
): Transaction {
  const cemeteriesById = new Map<string, Draft<Cemetery>>(
    current.cemeteries.list().map((cemetery) => [cemetery.id, cemetery]),
  );
  const graves: Draft<Grave>[] = [];
  const people: Draft<Person>[] = [];
  const photos: Draft<Photo>[] = [];
  const deletedPhotoIds: string[] = [];

  for (const edit of edits) {
    const { id: graveId, pin, original = createGraveDraft(graveId) } = edit;
    const storedGrave = current.graves.get(graveId);
    const isChanged = (field: (typeof GRAVE_FIELDS)[number]): boolean =>
      !storedGrave || !isEqual(edit[field], original[field]);
    const grave: Draft<Grave> = {
      id: graveId,
      createdAt: new Date(nowMs).toISOString(),
      lat: pin.lat,
      lng: pin.lng,
      ...storedGrave,
    };
    if (isChanged("pin")) {
      Object.assign(grave, { lat: pin.lat, lng: pin.lng, accuracyM: pin.accuracyM });
    }
    if (isChanged("pin") || isChanged("cemeteryName")) {
      const storedName = isChanged("cemeteryName") ? undefined : current.cemeteries.get(grave.cemeteryId)?.name;
      const choice = { ...edit, cemeteryName: storedName ?? edit.cemeteryName };
      const cemetery = resolveCemetery(choice, Array.from(cemeteriesById.values()), newId);
      cemeteriesById.set(cemetery.id, cemetery);
      grave.cemeteryId = cemetery.id;
    }
    grave.plotNote = isChanged("plotNote") ? edit.plotNote : grave.plotNote;
    grave.notes = isChanged("notes") ? edit.notes : grave.notes;
    if (GRAVE_FIELDS.some(isChanged)) {
      graves.push(grave);
    }

    for (const person of subtractRecords(edit.people, storedGrave ? original.people : [])) {
      people.push({ ...(current.people.get(person.id) ?? person), graveId });
    }
    for (const { id } of subtractRecords(original.people, edit.people)) {
      const person = current.people.get(id);
      if (person?.graveId === graveId) {
        people.push({ ...person, graveId: undefined });
      }
    }

    const firstSortIndex = Math.max(-1, ...current.photos.listReferencing(graveId).map((photo) => photo.sortIndex)) + 1;
    photos.push(
      ...subtractRecords(edit.photos, original.photos).map((photo, index) => ({
        ...photo,
        graveId,
        sortIndex: firstSortIndex + index,
      })),
    );
    deletedPhotoIds.push(...subtractRecords(original.photos, edit.photos).map((photo) => photo.id));
  }

  const cemeteries = difference(Array.from(cemeteriesById.values()), current.cemeteries.list());
  return { save: { cemeteries, graves, people, photos }, delete: { photos: deletedPhotoIds } };
}

/** Merges nearby cemeteries of the same name into `cemetery`, because a trip covers only one cemetery record. */
export function createSaveCemeteryTransaction(
  cemetery: Draft<Cemetery>,
  current: Pick<CurrentRecords, "cemeteries" | "graves">,
): Transaction {
  const duplicateIds = listMatchingCemeteries(current.cemeteries.list(), cemetery.name, cemetery)
    .filter(({ id, name }) => id !== cemetery.id && name !== UNNAMED_CEMETERY)
    .map(({ id }) => id);
  const movedGraves = duplicateIds
    .flatMap((id) => current.graves.listReferencing(id))
    .map((grave) => ({ ...grave, cemeteryId: cemetery.id }));
  return { save: { cemeteries: [cemetery], graves: movedGraves }, delete: { cemeteries: duplicateIds } };
}

/** People and trips are not edited: their readers treat a deleted grave as absent. */
export function createDeleteGraveTransaction(graveId: string, current: Pick<CurrentRecords, "photos">): Transaction {
  return { delete: { graves: [graveId], photos: current.photos.listReferencing(graveId).map((photo) => photo.id) } };
}
