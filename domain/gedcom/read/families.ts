import type { ReadContext } from "./context";
import type { IndividualDraft } from "./individual-draft";
import { collectChildNotes, findChild, type GedcomNode, getChildValue, isNote, VOID_POINTER } from "./node";
import { countOmission } from "./omissions";
import type { ChildLink } from "./pedigree";

export interface FamilyDraft {
  /** `HUSB`, `WIFE` and `CHIL` structures. `linkMembers` resolves them into the three fields below. */
  readonly memberNodes: GedcomNode[];
  husband: IndividualDraft | undefined;
  wife: IndividualDraft | undefined;
  /** The value is `undefined` for a child without pedigree details. */
  readonly children: Map<IndividualDraft, ChildLink | undefined>;
  readonly noteNodes: GedcomNode[];
  isMarried: boolean;
}

function isNeverMarriedMarker(node: GedcomNode): boolean {
  switch (node.tag) {
    case "_NMR":
      return true;
    case "NO":
      // With a date, the marriage is denied only for that period.
      return node.value.trim() === "MARR" && !findChild(node, "DATE");
    case "_STAT":
      return /(not|never) married/i.test(node.value);
    default:
      return false;
  }
}

/** Reads a `FAM` record. */
export function readFamily(record: GedcomNode, context: ReadContext): FamilyDraft {
  const family: FamilyDraft = {
    memberNodes: [],
    husband: undefined,
    wife: undefined,
    children: new Map(),
    noteNodes: [],
    isMarried: true,
  };
  for (let nodeIndex = 0; nodeIndex < record.children.length; nodeIndex++) {
    const node = record.children[nodeIndex];
    if (node.tag === "CHIL" || node.tag === "HUSB" || node.tag === "WIFE") {
      family.memberNodes.push(node);
    } else if (isNote(node)) {
      family.noteNodes.push(node);
    } else if (isNeverMarriedMarker(node)) {
      family.isMarried = false;
    } else if (node.tag !== "MARR" || node.children.length > 0) {
      // A marriage without details is fully kept by the spouse relation.
      countOmission(node, "omittedFamilyFact", context);
      collectChildNotes(node, family.noteNodes);
    }
  }
  return family;
}

function resolvePointer<T>(node: GedcomNode, targets: ReadonlyMap<string, T>, context: ReadContext): T | undefined {
  const pointer = node.value.trim();
  const target = targets.get(pointer);
  if (target === undefined && pointer !== VOID_POINTER) {
    context.addWarning("invalidLink");
  }
  return target;
}

/** Uses the other role when the preferred one is taken, because some programs write two `HUSB` lines for two men. */
function addPartner(family: FamilyDraft, partner: IndividualDraft, isWife: boolean, context: ReadContext): void {
  if (partner === family.husband || partner === family.wife) {
    return;
  }
  if (family.husband && family.wife) {
    context.addWarning("invalidLink");
  } else if (family.husband || (isWife && !family.wife)) {
    family.wife = partner;
  } else {
    family.husband = partner;
  }
}

function getOrCreateChildLink(family: FamilyDraft, child: IndividualDraft): ChildLink {
  const link = family.children.get(child) ?? { detailNodes: [] };
  family.children.set(child, link);
  return link;
}

function addChild(family: FamilyDraft, child: IndividualDraft, node: GedcomNode): void {
  if (node.children.length > 0) {
    getOrCreateChildLink(family, child).detailNodes.push(node);
  } else if (!family.children.has(child)) {
    family.children.set(child, undefined);
  }
}

/** Resolves the pointers from a family to its members. */
export function linkMembers(
  family: FamilyDraft,
  individualsByXref: ReadonlyMap<string, IndividualDraft>,
  context: ReadContext,
): void {
  for (let nodeIndex = 0; nodeIndex < family.memberNodes.length; nodeIndex++) {
    const node = family.memberNodes[nodeIndex];
    const member = resolvePointer(node, individualsByXref, context);
    if (member && node.tag === "CHIL") {
      addChild(family, member, node);
    } else if (member) {
      addPartner(family, member, node.tag === "WIFE", context);
    }
  }
}

/** Resolves the pointers from a person to families. They carry the pedigree, and some files link in one direction only. */
export function linkFamilies(
  individual: IndividualDraft,
  familiesByXref: ReadonlyMap<string, FamilyDraft>,
  context: ReadContext,
): void {
  for (let nodeIndex = 0; nodeIndex < individual.familyLinks.length; nodeIndex++) {
    const node = individual.familyLinks[nodeIndex];
    collectChildNotes(node, individual.noteNodes);
    const pointerNode = node.tag === "ADOP" ? findChild(node, "FAMC") : node;
    if (!pointerNode) {
      context.addWarning("omittedFact");
      continue;
    }
    const family = resolvePointer(pointerNode, familiesByXref, context);
    if (!family) {
      continue;
    }
    if (node.tag === "FAMS") {
      addPartner(family, individual, individual.person.sex === "female", context);
    } else if (node.tag === "FAMC") {
      addChild(family, individual, node);
      individual.parentFamilyCount++;
    } else {
      getOrCreateChildLink(family, individual).adoptingRole =
        getChildValue(pointerNode, "ADOP").toUpperCase() || "BOTH";
    }
  }
}

/** Only people have notes, so a family's notes go to its partners or, when it has none, to its first child. */
export function shareFamilyNotes({ husband, wife, children, noteNodes }: FamilyDraft): void {
  if (noteNodes.length === 0) {
    return;
  }
  for (const recipient of husband || wife ? [husband, wife] : [children.keys().next().value]) {
    noteNodes.forEach((node) => recipient?.noteNodes.push(node));
  }
}
