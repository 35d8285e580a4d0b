import { sortBy } from "es-toolkit";
import type { Family, FamilyMember, RelativeLink } from "./graph";
import { createSpouseKinship, type Kinship, NO_MARRIAGE } from "./kinship";
import { formatKinship } from "./kinship-wording";
import type { RelativeRole } from "./new-relative";
import { areHalfSiblings, getSiblingNature, listSiblingIds } from "./siblings";

export interface ListedRelative {
  readonly person: FamilyMember;
  /** Such as "mother" or "half-brother". */
  readonly term: string;
  /** Absent for a sibling who follows from a shared parent alone. */
  readonly link: RelativeLink | undefined;
}

export interface RelativeGroup {
  readonly role: RelativeRole;
  readonly relatives: readonly ListedRelative[];
}

const UNKNOWN_DATE_KEY = "9999";

/** Returns the parents, spouses, siblings and children of `personId`, each oldest first. */
export function listRelativeGroups(family: Family, personId: string): RelativeGroup[] {
  const { parents, spouses, explicitSiblings, children } = family.getRelatives(personId);

  function createKinship(role: RelativeRole, relativeId: string, link: RelativeLink | undefined): Kinship {
    const shared = { ...NO_MARRIAGE, path: [personId, relativeId], isHalf: false, nature: link?.nature };
    switch (role) {
      case "parent":
        return { ...shared, up: 1, down: 0 };
      case "child":
        return { ...shared, up: 0, down: 1 };
      case "spouse":
        return createSpouseKinship(personId, relativeId);
      case "sibling": {
        const nature = getSiblingNature(family, personId, relativeId);
        return { ...shared, up: 1, down: 1, nature, isHalf: areHalfSiblings(family, personId, relativeId) };
      }
    }
  }

  function createGroup(
    role: RelativeRole,
    links: readonly RelativeLink[],
    relativeIds = links.map((link) => link.personId),
  ): RelativeGroup {
    const people = relativeIds.flatMap((id) => family.getPerson(id) ?? []);
    const relatives = sortBy(people, [(person) => person.birthDate ?? UNKNOWN_DATE_KEY, "givenName"]).map((person) => {
      const link = links.find((candidate) => candidate.personId === person.id);
      return { person, link, term: formatKinship(family, createKinship(role, person.id, link)) };
    });
    return { role, relatives };
  }

  return [
    createGroup("parent", parents),
    createGroup("spouse", spouses),
    createGroup("sibling", explicitSiblings, listSiblingIds(family, personId)),
    createGroup("child", children),
  ];
}
