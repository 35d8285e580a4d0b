import type { Family } from "./graph";

interface SearchSide {
  /** Maps each visited person to the one from whom they were reached. */
  readonly previousIds: Map<string, string | null>;
  frontier: string[];
}

function createSide(personId: string): SearchSide {
  return { previousIds: new Map([[personId, null]]), frontier: [personId] };
}

function expandSide(family: Family, side: SearchSide): void {
  const nextFrontier: string[] = [];
  for (const personId of side.frontier) {
    const { parents, children, spouses, explicitSiblings } = family.getRelatives(personId);
    for (const link of [...parents, ...children, ...explicitSiblings, ...spouses]) {
      if (!side.previousIds.has(link.personId)) {
        side.previousIds.set(link.personId, personId);
        nextFrontier.push(link.personId);
      }
    }
  }
  side.frontier = nextFrontier;
}

function tracePath({ previousIds }: SearchSide, personId: string): string[] {
  const path: string[] = [];
  for (let id: string | null | undefined = personId; id; id = previousIds.get(id)) {
    path.push(id);
  }
  return path;
}

/** Returns a shortest chain of relations of any kind, both ends included, by bidirectional breadth-first search. */
export function findConnection(family: Family, fromId: string, toId: string): string[] | null {
  const fromSide = createSide(fromId);
  const toSide = createSide(toId);
  let meetingId = fromId === toId ? fromId : undefined;
  while (!meetingId && fromSide.frontier.length > 0 && toSide.frontier.length > 0) {
    const [smaller, larger] =
      fromSide.frontier.length <= toSide.frontier.length ? [fromSide, toSide] : [toSide, fromSide];
    expandSide(family, smaller);
    meetingId = smaller.frontier.find((id) => larger.previousIds.has(id));
  }
  return meetingId ? [...tracePath(fromSide, meetingId).reverse(), ...tracePath(toSide, meetingId).slice(1)] : null;
}
