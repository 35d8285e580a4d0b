import { memoize, minBy } from "es-toolkit";
import { type Family, listSpouseIds } from "./graph";
import { createLineageFinder, type Lineage, type LineageFinder } from "./lineage";

/** A lineage with an optional marriage at either end. `path` includes the spouses. */
export interface Kinship extends Lineage {
  /** The lineage starts at the first person's spouse, as for a mother-in-law. */
  readonly startsWithMarriage: boolean;
  /** The lineage ends at the second person's spouse, as for a son-in-law. */
  readonly endsWithMarriage: boolean;
}

export type KinshipFinder = (toId: string) => Kinship | null;

export const NO_MARRIAGE = { startsWithMarriage: false, endsWithMarriage: false };
/** Up to a first cousin, a lineage takes precedence over an in-law or step relationship. */
const MAX_CLOSE_DISTANCE = 4;

export function createSpouseKinship(personId: string, spouseId: string): Kinship {
  const path = [personId, spouseId];
  return { up: 0, down: 0, isHalf: false, nature: undefined, path, startsWithMarriage: false, endsWithMarriage: true };
}

function isImmediate({ up, down }: Lineage): boolean {
  return up <= 1 && down <= 1;
}

function findStepsibling(family: Family, fromId: string, toId: string): Kinship | undefined {
  const otherParentIds = family.getRelatives(toId).parents.map((link) => link.personId);
  for (const { personId: parentId } of family.getRelatives(fromId).parents) {
    const stepparentId = listSpouseIds(family, parentId).find((id) => otherParentIds.includes(id));
    if (stepparentId) {
      const path = [fromId, parentId, stepparentId, toId];
      return { up: 1, down: 1, isHalf: false, nature: "step", path, ...NO_MARRIAGE };
    }
  }
  return undefined;
}

function findKinshipByMarriage(
  family: Family,
  getLineageFinder: (personId: string) => LineageFinder,
  fromId: string,
  toId: string,
): Kinship | undefined {
  const stepsibling = findStepsibling(family, fromId, toId);
  const candidates = stepsibling ? [stepsibling] : [];
  for (const startId of [fromId, ...listSpouseIds(family, fromId)]) {
    for (const endId of [toId, ...listSpouseIds(family, toId)]) {
      const startsWithMarriage = startId !== fromId;
      const endsWithMarriage = endId !== toId;
      const lineage = startsWithMarriage || endsWithMarriage ? getLineageFinder(startId)(endId) : null;
      // Across two marriages, only the spouse of a spouse's sibling counts as a relative.
      if (lineage && (startsWithMarriage !== endsWithMarriage || (lineage.up === 1 && lineage.down === 1))) {
        const path = [...(startsWithMarriage ? [fromId] : []), ...lineage.path, ...(endsWithMarriage ? [toId] : [])];
        candidates.push({ ...lineage, path, startsWithMarriage, endsWithMarriage });
      }
    }
  }
  const getPathLength = (kinship: Kinship): number => kinship.path.length;
  return minBy(candidates.filter(isImmediate), getPathLength) ?? minBy(candidates, getPathLength);
}

/** Returns a cached lookup of what each person is to `fromId`. Create a new one when `family` changes. */
export function createKinshipFinder(family: Family, fromId: string): KinshipFinder {
  const getLineageFinder = memoize((personId: string) => createLineageFinder(family, personId));

  return memoize((toId: string): Kinship | null => {
    if (!family.getPerson(fromId) || !family.getPerson(toId)) {
      return null;
    }
    if (listSpouseIds(family, fromId).includes(toId)) {
      return createSpouseKinship(fromId, toId);
    }
    const lineage = getLineageFinder(fromId)(toId);
    const byDescent = lineage && { ...lineage, ...NO_MARRIAGE };
    if (byDescent && byDescent.up + byDescent.down <= MAX_CLOSE_DISTANCE) {
      return byDescent;
    }
    const byMarriage = findKinshipByMarriage(family, getLineageFinder, fromId, toId);
    return byMarriage && (isImmediate(byMarriage) || !byDescent) ? byMarriage : byDescent;
  });
}
