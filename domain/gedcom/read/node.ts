/** One GEDCOM line with its subordinate lines. `CONC` and `CONT` lines are joined into `value`. */
export interface GedcomNode {
  readonly tag: string;
  /** The record's identifier, such as "@I1@". */
  readonly xref: string | undefined;
  /** Still escaped, and in an ANSEL file still undecoded: read text through `ReadContext`. */
  value: string;
  children: GedcomNode[];
}

export function findChild(node: GedcomNode | undefined, tag: string): GedcomNode | undefined {
  return node?.children.find((child) => child.tag === tag);
}

/** Returns the trimmed value of a child that holds a pointer or a keyword, or an empty string. */
export function getChildValue(node: GedcomNode | undefined, tag: string): string {
  return findChild(node, tag)?.value.trim() ?? "";
}

export function isNote({ tag }: GedcomNode): boolean {
  return tag === "NOTE" || tag === "SNOTE";
}

/** Appends the notes directly under `node` to `noteNodes`. */
export function collectChildNotes(node: GedcomNode, noteNodes: GedcomNode[]): void {
  if (node.children.length > 0) {
    node.children.filter(isNote).forEach((note) => noteNodes.push(note));
  }
}

/** GEDCOM 7's pointer to no record. */
export const VOID_POINTER = "@VOID@";
