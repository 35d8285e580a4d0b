import { type Ancestor, collectAncestors } from "./ancestry";
import type { Family, RelativeLink } from "./graph";
import { areHalfSiblings, listLinkedSiblingIds } from "./siblings";

/** A relationship through a common ancestor. A first cousin is 2 generations up and 2 down. */
export interface Lineage {
  readonly up: number;
  readonly down: number;
  readonly isHalf: boolean;
  readonly nature: RelativeLink["nature"];
  /** Person ids from one end to the other, both included. */
  readonly path: readonly string[];
}

/** Where two lines of ancestors meet: at one person, or at two linked siblings whose parents are not recorded. */
interface Junction {
  readonly fromSide: Ancestor;
  readonly toSide: Ancestor;
  readonly up: number;
  readonly down: number;
  readonly nature: RelativeLink["nature"];
}

function createJunction(fromSide: Ancestor, toSide: Ancestor): Junction {
  const offset = fromSide.personId === toSide.personId ? 0 : 1;
  const nature = fromSide.nature ?? toSide.nature;
  return { fromSide, toSide, up: fromSide.generation + offset, down: toSide.generation + offset, nature };
}

/** A parent or child of any nature, or an ancestor or descendant by birth. */
function isDirectLine({ up, down, nature }: Junction): boolean {
  return up + down === 1 || (!nature && (up === 0 || down === 0));
}

/** Orders a direct line first, then the shorter line, then a birth line, then the lower degree of cousin. */
function compareJunctions(left: Junction, right: Junction): number {
  return (
    Number(isDirectLine(right)) - Number(isDirectLine(left)) ||
    left.up + left.down - (right.up + right.down) ||
    Number(Boolean(left.nature)) - Number(Boolean(right.nature)) ||
    Math.min(left.up, left.down) - Math.min(right.up, right.down)
  );
}

function listDescentIds(ancestor: Ancestor): string[] {
  const personIds: string[] = [];
  for (let current: Ancestor | null = ancestor; current; current = current.child) {
    personIds.push(current.personId);
  }
  return personIds;
}

function createLineage(family: Family, { fromSide, toSide, up, down, nature }: Junction): Lineage {
  const hasCommonAncestor = fromSide.personId === toSide.personId;
  const [first, second] = hasCommonAncestor ? [fromSide.child, toSide.child] : [fromSide, toSide];
  const isHalf = !nature && !!first && !!second && areHalfSiblings(family, first.personId, second.personId);
  const path = [...listDescentIds(fromSide).reverse(), ...listDescentIds(toSide).slice(hasCommonAncestor ? 1 : 0)];
  return { up, down, isHalf, nature, path };
}

export type LineageFinder = (toId: string) => Lineage | null;

/** Indexes the ancestors of `fromId` once. A lookup then costs as much as the other person has ancestors. */
export function createLineageFinder(family: Family, fromId: string): LineageFinder {
  const ancestors = collectAncestors(family, fromId);
  const ancestorsBySiblingId = new Map<string, Ancestor>();
  for (const ancestor of Array.from(ancestors.values()).reverse()) {
    for (const siblingId of listLinkedSiblingIds(family, ancestor.personId)) {
      ancestorsBySiblingId.set(siblingId, ancestor);
    }
  }

  return (toId) => {
    const junctions: Junction[] = [];
    for (const toSide of collectAncestors(family, toId).values()) {
      const fromSide = ancestors.get(toSide.personId) ?? ancestorsBySiblingId.get(toSide.personId);
      if (fromSide) {
        junctions.push(createJunction(fromSide, toSide));
      }
    }
    if (junctions.length === 0) {
      return null;
    }
    const closest = junctions.reduce((best, junction) => (compareJunctions(junction, best) < 0 ? junction : best));
    return createLineage(family, closest);
  };
}
