import { sortGravePeople, sortGravePhotos } from "@/domain/grave";
import { formatLifespan } from "@/domain/life-date";
import { formatGraveTitle } from "@/domain/person-name";
import type { Cemetery, Grave, Person, Photo } from "@/domain/records";
import type { RecordTables } from "./record-store";

/** A grave joined with the records that are displayed with it. */
export interface GraveSummary {
  grave: Grave;
  title: string;
  /** Distinguishes namesakes. It is empty unless the grave has exactly one person. */
  lifespan: string;
  cemetery: Cemetery | undefined;
  people: Person[];
  /** The cover photo is first. */
  photos: Photo[];
}

export function summarizeGrave(
  tables: Pick<RecordTables, "cemeteries" | "people" | "photos">,
  grave: Grave,
): GraveSummary {
  const people = sortGravePeople(tables.people.listReferencing(grave.id));
  return {
    grave,
    title: formatGraveTitle(people),
    lifespan: people.length === 1 ? formatLifespan(people[0]) : "",
    cemetery: tables.cemeteries.get(grave.cemeteryId),
    people,
    photos: sortGravePhotos(tables.photos.listReferencing(grave.id)),
  };
}
