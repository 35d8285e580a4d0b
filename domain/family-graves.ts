import { groupBy, sortBy, uniq } from "es-toolkit";
import { collectAncestors, type Family, listSpouseIds } from "./family";
import { listLinkedSiblingIds, listSiblingIds } from "./family/siblings";
import type { Grave } from "./records";

/** A degree is one generation up or down, so a sibling is 2 and a second cousin is 6. */
const MAX_DEGREE = 6;

function collectDegrees(family: Family, personId: string): Map<string, number> {
  const ancestors = Array.from(collectAncestors(family, personId).values());
  const degrees = new Map(ancestors.map((ancestor) => [ancestor.personId, ancestor.generation]));
  const queue = Array.from(degrees);

  function addRelative(relativeId: string, degree: number): void {
    if (degree <= MAX_DEGREE && degree < (degrees.get(relativeId) ?? Infinity)) {
      degrees.set(relativeId, degree);
      queue.push([relativeId, degree]);
    }
  }

  for (const [relativeId, degree] of queue) {
    if (degree < MAX_DEGREE) {
      family.getRelatives(relativeId).children.forEach((child) => addRelative(child.personId, degree + 1));
      listLinkedSiblingIds(family, relativeId).forEach((siblingId) => addRelative(siblingId, degree + 2));
    }
  }
  return degrees;
}

/** The person, every ancestor, relatives up to `MAX_DEGREE`, the closest in-laws, and the spouses of them all. */
function listRelativeIdsByCloseness(family: Family, personId: string): string[] {
  const relatives = Array.from(collectDegrees(family, personId), ([id, degree]) => ({ id, degree }));
  const inLaws = listSpouseIds(family, personId).flatMap((spouseId) => [
    ...family.getRelatives(spouseId).parents.map((parent) => ({ id: parent.personId, degree: 2 })),
    ...listSiblingIds(family, spouseId).map((id) => ({ id, degree: 3 })),
  ]);
  return sortBy([...relatives, ...inLaws], ["degree"]).flatMap(({ id }) => [id, ...listSpouseIds(family, id)]);
}

export interface CemeteryGraves {
  readonly cemeteryId: string;
  /** The closest relative's grave is first. */
  readonly graves: readonly Grave[];
}

/** Groups the graves of `personId` and their relatives by cemetery. The cemetery with the most graves is first. */
export function findFamilyGraves(
  family: Family,
  personId: string,
  getGrave: (graveId: string) => Grave | undefined,
): CemeteryGraves[] {
  const graveIds = listRelativeIdsByCloseness(family, personId).flatMap((id) => family.getPerson(id)?.graveId ?? []);
  const graves = uniq(graveIds).flatMap((graveId) => getGrave(graveId) ?? []);
  return Object.entries(groupBy(graves, (grave) => grave.cemeteryId ?? ""))
    .filter(([cemeteryId]) => cemeteryId !== "")
    .map(([cemeteryId, cemeteryGraves]) => ({ cemeteryId, graves: cemeteryGraves }))
    .sort((left, right) => right.graves.length - left.graves.length);
}
