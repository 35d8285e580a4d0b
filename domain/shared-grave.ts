import { pick } from "es-toolkit";
import type { SharedGrave } from "./api/share";
import { sortGravePeople, UNNAMED_CEMETERY } from "./grave";
import { getBirthDate, getDeathDate, getYear, isCertainlyBefore } from "./life-date";
import type { Cemetery, Grave, Person, Photo } from "./records";

const MAX_AGE_YEARS = 120;

/** A grave link is no evidence of death, because a name can be cut on a stone in advance. */
function mayBeAlive(person: Person, currentYear: number): boolean {
  const birth = getBirthDate(person);
  const death = getDeathDate(person);
  // In family trees, "died after 1990" often means only that the person was alive in 1990.
  const hasDeathDate = death !== undefined && death.qualifier !== "after" && getYear(death.date) <= currentYear;
  const exceedsMaxAge = birth !== undefined && isCertainlyBefore(birth, { date: String(currentYear - MAX_AGE_YEARS) });
  return !hasDeathDate && !person.deathPlace && !exceedsMaxAge;
}

function createSharedPerson(person: Person, currentYear: number): SharedGrave["people"][number] {
  const name = pick(person, ["givenName", "familyName"]);
  return mayBeAlive(person, currentYear)
    ? name
    : { ...name, ...pick(person, ["birthDate", "birthQualifier", "deathDate", "deathQualifier"]) };
}

interface GraveRecords {
  grave: Grave;
  cemetery: Cemetery | undefined;
  people: readonly Person[];
  photos: readonly Photo[];
}

/** Copies the public fields by name, so a field that is added to a record stays private. */
export function createSharedGrave({ grave, cemetery, people, photos }: GraveRecords, currentYear: number): SharedGrave {
  return {
    position: pick(grave, ["lat", "lng"]),
    cemeteryName: cemetery?.name === UNNAMED_CEMETERY ? undefined : cemetery?.name,
    people: sortGravePeople(people).map((person) => createSharedPerson(person, currentYear)),
    photos: photos.map((photo) => pick(photo, ["id", "width", "height"])),
  };
}
