import type { Family, RelativeLink } from "./graph";

export interface Ancestor {
  readonly personId: string;
  /** 0 for the starting person, 1 for a parent. */
  readonly generation: number;
  /** The first nature other than birth on the line from the starting person. */
  readonly nature: RelativeLink["nature"];
  /** The previous person on that line. */
  readonly child: Ancestor | null;
}

/** Returns `personId` and each ancestor by the shortest line. Of equally short lines, a birth line is preferred. */
export function collectAncestors(family: Family, personId: string): Map<string, Ancestor> {
  const ancestors = new Map<string, Ancestor>();
  ancestors.set(personId, { personId, generation: 0, nature: undefined, child: null });
  // A Map iterator also visits entries added during iteration, which makes this a breadth-first search.
  for (const child of ancestors.values()) {
    const generation = child.generation + 1;
    for (const link of family.getRelatives(child.personId).parents) {
      const nature = child.nature ?? link.nature;
      const known = ancestors.get(link.personId);
      if (!known || (known.generation === generation && known.nature && !nature)) {
        ancestors.set(link.personId, { personId: link.personId, generation, nature, child });
      }
    }
  }
  return ancestors;
}

export function isAncestorOf(family: Family, ancestorId: string, personId: string): boolean {
  return ancestorId !== personId && collectAncestors(family, personId).has(ancestorId);
}
