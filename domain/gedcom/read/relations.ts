import type { FamilyRelation } from "../../family";
import type { Relation } from "../../records";
import { MAX_PAIRWISE_SIBLINGS } from "../conventions";
import { assertWithinLimit, MAX_GEDCOM_PEOPLE, MAX_GEDCOM_RELATIONS } from "../limits";
import type { ReadContext } from "./context";
import type { FamilyDraft } from "./families";
import type { IndividualDraft } from "./individual-draft";
import { type ChildLink, type ParentRole, resolvePedigree } from "./pedigree";

interface RelationBuilder {
  /** Holds one relation per pair of people and kind, however many families repeat it. */
  readonly relations: FamilyRelation[];
  addFamily(family: FamilyDraft): void;
}

export function createRelationBuilder(newId: () => string, context: ReadContext): RelationBuilder {
  const relations: FamilyRelation[] = [];
  const relationsByPair: Record<Relation["kind"], Map<number, FamilyRelation>> = {
    parent: new Map(),
    spouse: new Map(),
    sibling: new Map(),
  };

  function addRelation(
    kind: Relation["kind"],
    from: IndividualDraft,
    to: IndividualDraft,
    nature?: Relation["nature"],
  ): void {
    if (from === to) {
      context.addWarning("invalidLink");
      return;
    }
    const isOrdered = kind === "parent" || from.index < to.index;
    const pairKey = isOrdered ? from.index * MAX_GEDCOM_PEOPLE + to.index : to.index * MAX_GEDCOM_PEOPLE + from.index;
    const duplicate = relationsByPair[kind].get(pairKey);
    if (duplicate) {
      // A birth parent also appears in the family in which a step-parent adopts the child.
      if (!nature) {
        delete duplicate.nature;
      }
      return;
    }
    const relation: FamilyRelation = { id: newId(), kind, fromPersonId: from.person.id, toPersonId: to.person.id };
    if (nature) {
      relation.nature = nature;
    }
    relationsByPair[kind].set(pairKey, relation);
    relations.push(relation);
  }

  function addParent(
    parent: IndividualDraft,
    role: ParentRole,
    child: IndividualDraft,
    link: ChildLink | undefined,
  ): void {
    const pedigree = link ? resolvePedigree(link, role, child.parentFamilyCount > 1) : "birth";
    if (pedigree === "disproven") {
      context.addWarning("invalidLink");
    } else if (pedigree === "other") {
      context.addWarning("unknownPedigree");
      addRelation("parent", parent, child);
    } else {
      addRelation("parent", parent, child, pedigree === "birth" ? undefined : pedigree);
    }
  }

  function addSiblings(siblings: readonly IndividualDraft[]): void {
    const sources = siblings.length > MAX_PAIRWISE_SIBLINGS ? siblings.slice(0, 1) : siblings;
    sources.forEach((from, index) => siblings.slice(index + 1).forEach((to) => addRelation("sibling", from, to)));
  }

  function addFamily({ husband, wife, children, isMarried }: FamilyDraft): void {
    if (husband && wife && isMarried) {
      addRelation("spouse", husband, wife);
    } else if (husband && wife && children.size === 0) {
      context.addWarning("omittedFamilyFact");
    } else if (!husband && !wife) {
      addSiblings(Array.from(children.keys()));
    }
    children.forEach((link, child) => {
      if (husband) {
        addParent(husband, "HUSB", child, link);
      }
      if (wife) {
        addParent(wife, "WIFE", child, link);
      }
    });
    assertWithinLimit(relations.length, MAX_GEDCOM_RELATIONS, "family links");
  }

  return { relations, addFamily };
}
