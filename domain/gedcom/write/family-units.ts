import { chunk, groupBy } from "es-toolkit";
import type { Family } from "../../family";
import type { Relation } from "../../records";
import { MAX_PAIRWISE_SIBLINGS } from "../conventions";

/** The members of one `FAM` record. GEDCOM has no direct link between two people. */
export interface FamilyUnit {
  /** At most two. None for siblings without parents. */
  readonly partnerIds: readonly string[];
  readonly isMarried: boolean;
  readonly children: { personId: string; nature?: Relation["nature"] }[];
}

/** Splits a child's parents into couples: spouses first, then the others in order. */
function pairParents(family: Family, parentIds: readonly string[]): (readonly string[])[] {
  if (parentIds.length <= 2) {
    return [parentIds];
  }
  const couples: string[][] = [];
  const unpairedIds = new Set(parentIds);
  for (const parentId of unpairedIds) {
    const spouse = family.getRelatives(parentId).spouses.find(({ personId }) => unpairedIds.has(personId));
    if (spouse) {
      couples.push([parentId, spouse.personId]);
      unpairedIds.delete(parentId);
      unpairedIds.delete(spouse.personId);
    }
  }
  return [...couples, ...chunk(Array.from(unpairedIds), 2)];
}

function listPartnerUnits(family: Family, personIds: readonly string[]): FamilyUnit[] {
  const unitsByPartners = new Map<string, FamilyUnit>();

  function getOrCreateUnit(partnerIds: readonly string[], isMarried: boolean): FamilyUnit {
    const key = JSON.stringify([...partnerIds].sort());
    const unit = unitsByPartners.get(key) ?? { partnerIds, isMarried, children: [] };
    unitsByPartners.set(key, unit);
    return unit;
  }

  for (const personId of personIds) {
    family.getRelatives(personId).spouses.forEach((spouse) => getOrCreateUnit([personId, spouse.personId], true));
  }
  for (const personId of personIds) {
    // `PEDI` applies to both partners, so parents of different natures need separate families.
    for (const parents of Object.values(
      groupBy(family.getRelatives(personId).parents, (link) => link.nature ?? "birth"),
    )) {
      const parentIds = parents.map((link) => link.personId);
      for (const couple of pairParents(family, parentIds)) {
        getOrCreateUnit(couple, false).children.push({ personId, nature: parents[0].nature });
      }
    }
  }
  return Array.from(unitsByPartners.values());
}

/** Covers the `sibling` relations with groups in which every two people are siblings, so reading adds no relation. */
function listSiblingUnits(family: Family, personIds: readonly string[]): FamilyUnit[] {
  const uncoveredIds = new Map<string, Set<string>>();
  for (const personId of personIds) {
    const { explicitSiblings } = family.getRelatives(personId);
    if (explicitSiblings.length > 0) {
      uncoveredIds.set(personId, new Set(explicitSiblings.map((link) => link.personId)));
    }
  }
  const units: FamilyUnit[] = [];
  for (const [personId, siblingIds] of uncoveredIds) {
    while (siblingIds.size > 0) {
      const memberIds = [personId];
      for (const siblingId of siblingIds) {
        if (memberIds.length < MAX_PAIRWISE_SIBLINGS && memberIds.every((id) => uncoveredIds.get(id)?.has(siblingId))) {
          memberIds.push(siblingId);
        }
      }
      memberIds.forEach((id) => memberIds.forEach((otherId) => uncoveredIds.get(id)?.delete(otherId)));
      units.push({ partnerIds: [], isMarried: false, children: memberIds.map((id) => ({ personId: id })) });
    }
  }
  return units;
}

export function listFamilyUnits(family: Family, personIds: readonly string[]): FamilyUnit[] {
  return [...listPartnerUnits(family, personIds), ...listSiblingUnits(family, personIds)];
}
