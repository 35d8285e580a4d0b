import { sortBy } from "es-toolkit";
import { formatGraveTitle } from "@/domain/person-name";
import type { Cemetery, Grave, Person, Photo } from "@/domain/records";
import type { RecordTables } from "./record-store";

/** A grave joined with the records that are displayed with it. */
export interface GraveSummary {
  grave: Grave;
  title: string;
  cemetery: Cemetery | undefined;
  people: Person[];
  /** The cover photo is first. */
  photos: Photo[];
}

export function summarizeGrave(
  tables: Pick<RecordTables, "cemeteries" | "people" | "photos">,
  grave: Grave,
): GraveSummary {
  const people = sortBy(tables.people.listReferencing(grave.id), ["familyName", "givenName", "id"]);
  return {
    grave,
    title: formatGraveTitle(people),
    cemetery: tables.cemeteries.get(grave.cemeteryId),
    people,
    photos: sortBy(tables.photos.listReferencing(grave.id), ["sortIndex", "id"]),
  };
}
