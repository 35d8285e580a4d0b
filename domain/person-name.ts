import type { Person } from "./records";
import { formatList } from "./text";

export type PersonName = Pick<Person, "givenName" | "familyName">;

const MAX_NAMES_IN_TITLE = 3;

export function formatPersonName({ givenName, familyName }: PersonName): string {
  return `${givenName} ${familyName}`.trim() || "Name unknown";
}

/** Returns the given name, or the full name when there is none. */
export function formatShortName(person: PersonName): string {
  return person.givenName || formatPersonName(person);
}

/** Returns "born Ortega", or `null` when the family name has not changed. */
export function formatBirthName({ familyName, birthName }: Pick<Person, "familyName" | "birthName">): string | null {
  return birthName && birthName !== familyName ? `born ${birthName}` : null;
}

export function getInitials({ givenName, familyName }: PersonName): string {
  const initials = [givenName, familyName].map((name) => name.match(/\p{L}\p{M}*/u)?.[0] ?? "");
  return initials.join("").toUpperCase() || "?";
}

/** Names a grave after its people: "Ana and Luis Reyes". */
export function formatGraveTitle(people: readonly PersonName[]): string {
  if (people.length === 0) {
    return "Unnamed grave";
  }
  const { familyName } = people[0];
  const hasSharedFamilyName =
    familyName !== "" && people.every((person) => person.familyName === familyName && person.givenName !== "");
  if (people.length > MAX_NAMES_IN_TITLE) {
    return hasSharedFamilyName
      ? `The ${familyName} family`
      : `${formatPersonName(people[0])} and ${people.length - 1} others`;
  }
  return hasSharedFamilyName
    ? `${formatList(people.map((person) => person.givenName))} ${familyName}`
    : formatList(people.map(formatPersonName));
}
