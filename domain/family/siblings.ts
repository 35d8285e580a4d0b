import type { Family, RelativeLink } from "./graph";

export function listBirthParentIds(family: Family, personId: string): string[] {
  return family
    .getRelatives(personId)
    .parents.filter((link) => !link.nature)
    .map((link) => link.personId);
}

/** A missing parent is unknown, not different, so each person needs a birth parent that the other lacks. */
export function areHalfSiblings(family: Family, firstId: string, secondId: string): boolean {
  const firstParentIds = listBirthParentIds(family, firstId);
  const secondParentIds = listBirthParentIds(family, secondId);
  const sharedCount = firstParentIds.filter((id) => secondParentIds.includes(id)).length;
  return sharedCount > 0 && firstParentIds.length > sharedCount && secondParentIds.length > sharedCount;
}

/**
 * Returns the people connected to `personId` by `sibling` relations, directly or transitively. A transitive connection
 * is ignored when both people have recorded parents, because their parents decide.
 */
export function listLinkedSiblingIds(family: Family, personId: string): string[] {
  const hasParents = (id: string): boolean => family.getRelatives(id).parents.length > 0;
  const groupIds = new Set([personId]);
  for (const memberId of groupIds) {
    for (const link of family.getRelatives(memberId).explicitSiblings) {
      if (memberId === personId || !hasParents(personId) || !hasParents(link.personId)) {
        groupIds.add(link.personId);
      }
    }
  }
  return Array.from(groupIds).slice(1);
}

/** Returns the siblings that follow from a shared parent of any nature, and the linked ones. */
export function listSiblingIds(family: Family, personId: string): string[] {
  const childIds = family
    .getRelatives(personId)
    .parents.flatMap((parent) => family.getRelatives(parent.personId).children)
    .map((child) => child.personId);
  return Array.from(new Set([...childIds, ...listLinkedSiblingIds(family, personId)])).filter((id) => id !== personId);
}

/** Returns `undefined` for siblings by birth and for linked siblings who share no recorded parent. */
export function getSiblingNature(family: Family, firstId: string, secondId: string): RelativeLink["nature"] {
  const secondParents = family.getRelatives(secondId).parents;
  const natures = family
    .getRelatives(firstId)
    .parents.flatMap((first) =>
      secondParents
        .filter((second) => second.personId === first.personId)
        .map((second) => first.nature ?? second.nature),
    );
  return natures.includes(undefined) ? undefined : natures[0];
}
