import type { Relation } from "../../records";
import { type GedcomNode, findChild, getChildValue } from "./node";

export type ParentRole = "HUSB" | "WIFE";
export type Pedigree = NonNullable<Relation["nature"]> | "birth" | "other" | "disproven";

/** What a file says about one child in one family. */
export interface ChildLink {
  /** The family's `CHIL` and the child's `FAMC` structures that have details. */
  readonly detailNodes: GedcomNode[];
  /** From an `ADOP` event: "HUSB", "WIFE" or "BOTH". */
  adoptingRole?: string;
}

const PEDIGREE_PATTERNS: readonly [RegExp, Pedigree][] = [
  [/^(birth|natural|biological)/i, "birth"],
  [/adop/i, "adoptive"],
  [/step/i, "step"],
  [/foster|guardian/i, "foster"],
];

function findDetail({ detailNodes }: ChildLink, tag: string): GedcomNode | undefined {
  return detailNodes.map((node) => findChild(node, tag)).find(Boolean);
}

function parsePedigree(node: GedcomNode): Pedigree {
  const text = `${node.value.trim()} ${getChildValue(node, "PHRASE")}`;
  return PEDIGREE_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? "other";
}

/** The most specific statement wins: the vendor tag for one parent, then an adoption event, then `PEDI`. */
export function resolvePedigree(link: ChildLink, role: ParentRole, hasOtherFamily: boolean): Pedigree {
  if (findDetail(link, "STAT")?.value.trim().toLowerCase() === "disproven") {
    return "disproven";
  }
  const parentNode = findDetail(link, role === "HUSB" ? "_FREL" : "_MREL");
  if (parentNode) {
    return parsePedigree(parentNode);
  }
  if (link.adoptingRole === role || link.adoptingRole === "BOTH") {
    return "adoptive";
  }
  if (link.adoptingRole) {
    // Only the partner adopted. When the child has another family, that one names the birth parents.
    return hasOtherFamily ? "step" : "birth";
  }
  const familyNode = findDetail(link, "PEDI");
  return familyNode ? parsePedigree(familyNode) : "birth";
}
