/** One GEDCOM line with its subordinate lines. `CONC` and `CONT` lines are joined into `value`. */
export interface GedcomNode {
  readonly tag: string;
  /** The record's identifier, such as "@I1@". */
  readonly xref: string | undefined;
  /** Still escaped, and in an ANSEL file still undecoded: read text through `ReadContext`. */
  value: string;
  readonly children: GedcomNode[];
}

export function findChild(node: GedcomNode | undefined, tag: string): GedcomNode | undefined {
  return node?.children.find((child) => child.tag === tag);
}

/** Returns the trimmed value of a child that holds a pointer or a keyword, or an empty string. */
export function getChildValue(node: GedcomNode | undefined, tag: string): string {
  return findChild(node, tag)?.value.trim() ?? "";
}

/** GEDCOM 7's pointer to no record. */
export const VOID_POINTER = "@VOID@";
