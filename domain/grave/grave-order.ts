import { sortBy } from "es-toolkit";
import type { Person, Photo } from "../records";

export function sortGravePeople(people: readonly Person[]): Person[] {
  return sortBy(people, ["familyName", "givenName", "id"]);
}

/** The cover photo is first. The id breaks the tie when two devices assigned the same `sortIndex`. */
export function sortGravePhotos(photos: readonly Photo[]): Photo[] {
  return sortBy(photos, ["sortIndex", "id"]);
}
