import { findConnection } from "./connection";
import type { Family, FamilyMember } from "./graph";
import { createKinshipFinder } from "./kinship";
import { formatKinship } from "./kinship-wording";
import type { RelativeRole } from "./new-relative";
import { listRelativeGroups } from "./relative-groups";

/** `person` is the `term` of the previous person in the chain. */
interface ChainStep {
  readonly person: FamilyMember;
  readonly role: RelativeRole;
  readonly term: string;
}

export interface RelationshipChain {
  /** `null` when the people are connected, but too remotely for a kinship term. */
  readonly term: string | null;
  readonly steps: readonly ChainStep[];
  /** The person at whom a lineage turns from parents to children. */
  readonly commonAncestorId: string | undefined;
}

function describeStep(family: Family, previousId: string, personId: string): ChainStep {
  const [step] = listRelativeGroups(family, previousId).flatMap(({ role, relatives }) =>
    relatives.filter(({ person }) => person.id === personId).map(({ person, term }) => ({ person, role, term })),
  );
  return step;
}

/** Returns the steps that lead from `fromId` to `toId`, or `null` when nothing connects them. */
export function findRelationshipChain(family: Family, fromId: string, toId: string): RelationshipChain | null {
  const kinship = createKinshipFinder(family, fromId)(toId);
  const path = kinship?.path ?? findConnection(family, fromId, toId);
  if (!path) {
    return null;
  }
  const steps = path.slice(1).map((personId, index) => describeStep(family, path[index], personId));
  const isLineage = kinship !== null && !kinship.startsWithMarriage && !kinship.endsWithMarriage;
  const turn = steps.find((step, index) => step.role === "parent" && steps[index + 1]?.role === "child");
  return {
    term: kinship && formatKinship(family, kinship),
    steps,
    commonAncestorId: isLineage ? turn?.person.id : undefined,
  };
}
