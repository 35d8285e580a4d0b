import { uniq } from "es-toolkit";
import type { Family, FamilyMember, FamilyRelation, RelativeLink } from "./graph";
import { MAX_BIRTH_PARENTS, type ProposedLink, validateLinks } from "./link-rules";
import { getSiblingNature, listBirthParentIds, listSiblingIds } from "./siblings";

export type RelativeRole = "parent" | "spouse" | "sibling" | "child";

/** `relative` becomes the `role` of `person`. `nature` applies to a parent or a child. */
export interface NewRelative {
  readonly person: FamilyMember;
  readonly relative: FamilyMember;
  readonly role: RelativeRole;
  readonly nature?: FamilyRelation["nature"];
}

/** A further link, to a third person, that usually accompanies a new relative. */
export interface LinkOffer {
  readonly type: "otherParent" | "sharedChild" | "sharedParent" | "spouse";
  readonly thirdPerson: FamilyMember;
  readonly link: ProposedLink;
  readonly isPreselected: boolean;
}

function getLinkedIds(links: readonly RelativeLink[]): string[] {
  return links.map((link) => link.personId);
}

function getPeople(family: Family, personIds: readonly string[]): FamilyMember[] {
  return uniq(personIds).flatMap((id) => family.getPerson(id) ?? []);
}

/** Returns the spouses of `personId` and the other parents of their children. */
function listPartners(family: Family, personId: string): FamilyMember[] {
  const { spouses, children } = family.getRelatives(personId);
  const coparentIds = children.flatMap((child) => (child.nature ? [] : listBirthParentIds(family, child.personId)));
  return getPeople(family, [...getLinkedIds(spouses), ...coparentIds]).filter(({ id }) => id !== personId);
}

function offerOtherParents(family: Family, { from: parent, to: child, nature }: ProposedLink): LinkOffer[] {
  // The partner of a stepparent is the child's birth parent.
  const otherNature = nature === "step" ? undefined : nature;
  const birthParentCount = listBirthParentIds(family, child.id).length + (nature ? 0 : 1);
  if (!otherNature && birthParentCount >= MAX_BIRTH_PARENTS) {
    return [];
  }
  const partners = listPartners(family, parent.id);
  return partners.map((partner) => ({
    type: "otherParent",
    thirdPerson: partner,
    link: { kind: "parent", from: partner, to: child, nature: otherNature },
    isPreselected: partners.length === 1 && family.getRelatives(child.id).parents.length === 0,
  }));
}

function offerLinksOfParent(family: Family, { from: parent, to: child, nature }: ProposedLink): LinkOffer[] {
  const spouseNature = nature === "step" ? undefined : nature;
  const spouseLinks = family.getRelatives(child.id).parents.filter((link) => link.nature === spouseNature);
  const spouseOffers = getPeople(family, getLinkedIds(spouseLinks)).map((spouse): LinkOffer => ({
    type: "spouse",
    thirdPerson: spouse,
    link: { kind: "spouse", from: spouse, to: parent },
    isPreselected: spouseLinks.length === 1,
  }));
  const childOffers = getPeople(family, listSiblingIds(family, child.id)).map((sibling): LinkOffer => ({
    type: "sharedChild",
    thirdPerson: sibling,
    link: { kind: "parent", from: parent, to: sibling, nature },
    isPreselected: !nature && !getSiblingNature(family, child.id, sibling.id),
  }));
  return [...spouseOffers, ...childOffers];
}

function offerChildrenToSpouse(family: Family, { person, relative }: NewRelative): LinkOffer[] {
  return getPeople(family, getLinkedIds(family.getRelatives(person.id).children)).map((child) => ({
    type: "sharedChild",
    thirdPerson: child,
    link: { kind: "parent", from: relative, to: child },
    isPreselected: false,
  }));
}

function offerParentsToSibling(family: Family, person: FamilyMember, sibling: FamilyMember): LinkOffer[] {
  return getPeople(family, listBirthParentIds(family, person.id)).map((parent) => ({
    type: "sharedParent",
    thirdPerson: parent,
    link: { kind: "parent", from: parent, to: sibling },
    isPreselected: family.getRelatives(sibling.id).parents.length === 0,
  }));
}

export function getPrimaryLink({ person, relative, role, nature }: NewRelative): ProposedLink {
  switch (role) {
    case "parent":
      return { kind: "parent", from: relative, to: person, nature };
    case "child":
      return { kind: "parent", from: person, to: relative, nature };
    default:
      return { kind: role, from: person, to: relative };
  }
}

function listCandidateOffers(family: Family, newRelative: NewRelative): LinkOffer[] {
  const { person, relative, role } = newRelative;
  const link = getPrimaryLink(newRelative);
  switch (role) {
    case "parent":
      return [...offerOtherParents(family, link), ...offerLinksOfParent(family, link)];
    case "child":
      return offerOtherParents(family, link);
    case "spouse":
      return offerChildrenToSpouse(family, newRelative);
    case "sibling":
      return [...offerParentsToSibling(family, person, relative), ...offerParentsToSibling(family, relative, person)];
  }
}

export function listLinkOffers(family: Family, newRelative: NewRelative): LinkOffer[] {
  return listCandidateOffers(family, newRelative).filter((offer) => validateLinks(family, [offer.link]) === null);
}

/** Siblings who share a parent get no `sibling` relation, because it would outlive a correction of the parents. */
export function listNewLinks(newRelative: NewRelative, acceptedOffers: readonly LinkOffer[]): ProposedLink[] {
  const offeredLinks = acceptedOffers.map((offer) => offer.link);
  const isImplied = newRelative.role === "sibling" && offeredLinks.length > 0;
  return isImplied ? offeredLinks : [getPrimaryLink(newRelative), ...offeredLinks];
}
