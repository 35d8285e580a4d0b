import type { Family } from "../graph";

/** Counting stops just above this, so its cost does not depend on the family's size. */
export const MAX_BRANCH_COUNT = 99;

/** Counts `startIds` and everyone beyond them in `direction`, without entering `shownIds`. */
export function countBranch(
  family: Family,
  startIds: readonly string[],
  direction: "parents" | "children",
  shownIds: ReadonlySet<string>,
): number {
  const branchIds = new Set(startIds);
  for (const branchId of branchIds) {
    if (branchIds.size > MAX_BRANCH_COUNT) {
      return MAX_BRANCH_COUNT + 1;
    }
    for (const { personId } of family.getRelatives(branchId)[direction]) {
      if (!shownIds.has(personId)) {
        branchIds.add(personId);
      }
    }
  }
  return branchIds.size;
}
