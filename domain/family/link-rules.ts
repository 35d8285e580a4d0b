import { countBy } from "es-toolkit";
import { formatPersonName } from "../person-name";
import { isAncestorOf } from "./ancestry";
import type { Family, FamilyMember, FamilyRelation, RelativeLink } from "./graph";
import { listBirthParentIds, listSiblingIds } from "./siblings";

/** A relation that is not saved yet. Either person may be unsaved too. */
export interface ProposedLink {
  readonly kind: FamilyRelation["kind"];
  readonly from: FamilyMember;
  readonly to: FamilyMember;
  readonly nature?: FamilyRelation["nature"];
}

export const MAX_BIRTH_PARENTS = 2;

/** Returns the user-facing reason why the two people cannot be linked, whatever the nature, or `null`. */
export function findLinkConflict(family: Family, { kind, from, to }: ProposedLink): string | null {
  const fromName = formatPersonName(from);
  const toName = formatPersonName(to);
  const { parents, children, spouses } = family.getRelatives(from.id);
  const includesTarget = (links: readonly RelativeLink[]): boolean => links.some((link) => link.personId === to.id);

  if (from.id === to.id) {
    return `${fromName} cannot be their own ${kind}.`;
  }
  if (kind === "parent" && isAncestorOf(family, to.id, from.id)) {
    return `${fromName} descends from ${toName}, and no one can be their own ancestor.`;
  }
  if (includesTarget(children)) {
    return `${fromName} is already a parent of ${toName}.`;
  }
  if (includesTarget(parents)) {
    return `${toName} is already a parent of ${fromName}.`;
  }
  if (includesTarget(spouses)) {
    return `${fromName} and ${toName} are already spouses.`;
  }
  if (kind === "sibling" && listSiblingIds(family, from.id).includes(to.id)) {
    return `${fromName} and ${toName} are already siblings.`;
  }
  if (kind === "sibling" && (isAncestorOf(family, from.id, to.id) || isAncestorOf(family, to.id, from.id))) {
    return `${fromName} and ${toName} cannot be siblings, because one descends from the other.`;
  }
  return null;
}

function isBirthLink({ kind, nature }: ProposedLink): boolean {
  return kind === "parent" && !nature;
}

/** Returns the user-facing reason why `child` cannot have `addedCount` more birth parents, or `null`. */
export function validateBirthParentCount(family: Family, child: FamilyMember, addedCount: number): string | null {
  return listBirthParentIds(family, child.id).length + addedCount > MAX_BIRTH_PARENTS
    ? `${formatPersonName(child)} can have only two birth parents. Others can be adoptive, step or foster.`
    : null;
}

/** Returns the user-facing reason why `links` cannot be saved together, or `null`. */
export function validateLinks(family: Family, links: readonly ProposedLink[]): string | null {
  const birthLinks = links.filter(isBirthLink);
  const addedCounts = countBy(birthLinks, (link) => link.to.id);
  const problems = [
    ...links.map((link) => findLinkConflict(family, link)),
    ...birthLinks.map(({ to }) => validateBirthParentCount(family, to, addedCounts[to.id])),
  ];
  return problems.find(Boolean) ?? null;
}
