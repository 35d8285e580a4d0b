import { maxBy } from "es-toolkit";
import type { GedcomContents } from "../types";

/**
 * Returns the first person who has parents, a spouse and children, or as many of the three as anyone has. Programs write
 * the tree's owner first, so the result is a close relative of theirs. `people` must not be empty.
 */
export function selectFocusPersonId({ people, relations }: Pick<GedcomContents, "people" | "relations">): string {
  const childIds = new Set<string>();
  const parentIds = new Set<string>();
  const spouseIds = new Set<string>();
  for (const { kind, fromPersonId, toPersonId } of relations) {
    if (kind === "parent") {
      parentIds.add(fromPersonId);
      childIds.add(toPersonId);
    } else if (kind === "spouse") {
      spouseIds.add(fromPersonId).add(toPersonId);
    }
  }
  const roleSets = [childIds, parentIds, spouseIds];
  return (maxBy(people, ({ id }) => roleSets.filter((ids) => ids.has(id)).length) ?? people[0]).id;
}
