import type { Family, RelativeLink } from "../graph";

/** Parents of one child who are drawn side by side. */
export interface ParentGroup {
  /** The one or two parents from whom the child's line descends. */
  readonly couple: readonly RelativeLink[];
  /** `couple` from left to right, with at most one more parent on each side: a spouse, such as a stepfather. */
  readonly row: RelativeLink[];
}

export interface Partnership {
  /** `undefined` for the children whose other parent is unknown. */
  readonly partnerId: string | undefined;
  readonly children: RelativeLink[];
}

const NATURE_RANKS = { birth: 0, adoptive: 1, foster: 2, step: 3 };
const SEX_RANKS = { male: 0, unknown: 1, female: 2 };
/** Sorts after every life date. */
const UNKNOWN_DATE = "?";

export function areSpouses(family: Family, personId: string, otherId: string): boolean {
  return family.getRelatives(personId).spouses.some((spouse) => spouse.personId === otherId);
}

export function compareBirthDates(family: Family, leftId: string, rightId: string): number {
  const leftDate = family.getPerson(leftId)?.birthDate ?? UNKNOWN_DATE;
  const rightDate = family.getPerson(rightId)?.birthDate ?? UNKNOWN_DATE;
  return Number(leftDate > rightDate) - Number(leftDate < rightDate);
}

function getSexRank(family: Family, { personId }: RelativeLink): number {
  return SEX_RANKS[family.getPerson(personId)?.sex ?? "unknown"];
}

function isOneCouple(parents: readonly RelativeLink[]): boolean {
  return parents.length === 2 && parents[0].nature === parents[1].nature;
}

function createParentGroup(family: Family, parent: RelativeLink, partner: RelativeLink | undefined): ParentGroup {
  if (!partner) {
    return { couple: [parent], row: [parent] };
  }
  const couple = getSexRank(family, partner) < getSexRank(family, parent) ? [partner, parent] : [parent, partner];
  return { couple, row: couple.slice() };
}

/** Adds `parent` to the row of `group` if the outermost member of its couple on either side is their spouse. */
function attachToSpouse(family: Family, { couple, row }: ParentGroup, parent: RelativeLink): boolean {
  const canAttach = (member: RelativeLink): boolean =>
    couple.includes(member) && areSpouses(family, member.personId, parent.personId);
  if (canAttach(row[row.length - 1])) {
    row.push(parent);
  } else if (canAttach(row[0])) {
    row.unshift(parent);
  }
  return row.includes(parent);
}

/** Relations do not record couples, so parents of the same nature are paired, spouses first. Birth parents lead. */
export function groupParents(family: Family, childId: string): ParentGroup[] {
  const { parents } = family.getRelatives(childId);
  if (isOneCouple(parents)) {
    return [createParentGroup(family, parents[0], parents[1])];
  }
  const groups: ParentGroup[] = [];
  let ungrouped = [...parents].sort(
    (left, right) => NATURE_RANKS[left.nature ?? "birth"] - NATURE_RANKS[right.nature ?? "birth"],
  );
  while (ungrouped.length > 0) {
    const [parent, ...others] = ungrouped;
    const candidates = others.filter((other) => other.nature === parent.nature);
    const spouse = candidates.find((other) => areSpouses(family, parent.personId, other.personId));
    if (!spouse && parent.nature && groups.some((group) => attachToSpouse(family, group, parent))) {
      ungrouped = others;
    } else {
      const partner = spouse ?? candidates.at(0);
      groups.push(createParentGroup(family, parent, partner));
      ungrouped = others.filter((other) => other !== partner);
    }
  }
  return groups;
}

function findOtherParentId(family: Family, childId: string, parentId: string): string | undefined {
  const { parents } = family.getRelatives(childId);
  if (isOneCouple(parents)) {
    return parents[parents[0].personId === parentId ? 1 : 0].personId;
  }
  for (const { couple, row } of groupParents(family, childId)) {
    const index = row.findIndex((parent) => parent.personId === parentId);
    if (index !== -1) {
      const otherParent = couple.includes(row[index])
        ? couple.find((parent) => parent !== row[index])
        : row[index === 0 ? 1 : index - 1];
      return otherParent?.personId;
    }
  }
  return undefined;
}

function findOrAddPartnership(partnerships: Partnership[], partnerId: string | undefined): Partnership {
  let partnership = partnerships.find((candidate) => candidate.partnerId === partnerId);
  if (!partnership) {
    partnership = { partnerId, children: [] };
    partnerships.push(partnership);
  }
  return partnership;
}

/** Groups the children of `personId` by their other parent, in order of birth. Childless marriages come last. */
export function listPartnerships(family: Family, personId: string): Partnership[] {
  const { children, spouses } = family.getRelatives(personId);
  const partnerships: Partnership[] = [];
  const sortedChildren = [...children].sort((left, right) => compareBirthDates(family, left.personId, right.personId));
  for (const child of sortedChildren) {
    findOrAddPartnership(partnerships, findOtherParentId(family, child.personId, personId)).children.push(child);
  }
  for (const spouse of spouses) {
    findOrAddPartnership(partnerships, spouse.personId);
  }
  return partnerships;
}
