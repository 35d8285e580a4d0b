import { addParentGroup, type ParentCards } from "./ancestors";
import {
  addCard,
  addPartnerUnion,
  arrangePartners,
  type Chart,
  type ChartCard,
  compareAnchors,
  type Union,
} from "./chart";
import { groupParents, listPartnerships, type ParentGroup } from "./partnerships";
import { FAMILY_GAP } from "./spacing";

type Side = "left" | "right";

/** The focus's parents and their other partners. The children of `unions` are the focus and their siblings. */
export interface ParentRow {
  /** Both lists run from left to right. */
  readonly cards: readonly ChartCard[];
  readonly unions: readonly Union[];
}

interface RowParent {
  readonly card: ChartCard;
  readonly group: ParentCards;
  /** The sides of the group that no other group's line to the focus blocks. */
  readonly openSides: readonly Side[];
}

function listOpenSides(groupIndex: number, groupCount: number): Side[] {
  const sides: Side[] = groupIndex === 0 ? ["left"] : [];
  return groupIndex === groupCount - 1 ? [...sides, "right"] : sides;
}

/** When only one side is open, gives it to the parent with more children, who needs it for the half-siblings. */
function orientGroup({ family }: Chart, group: ParentGroup, openSides: readonly Side[]): ParentGroup {
  if (openSides.length !== 1 || group.couple.length !== 2) {
    return group;
  }
  const [leftCount, rightCount] = group.couple.map(({ personId }) => family.getRelatives(personId).children.length);
  const shouldReverse = openSides[0] === "left" ? rightCount > leftCount : leftCount > rightCount;
  return shouldReverse ? { couple: [...group.couple].reverse(), row: [...group.row].reverse() } : group;
}

/** Returns the side of `card` on which their other partners go. */
function getOuterSide({ family }: Chart, { card, group, openSides }: RowParent): Side {
  const { person, partner } = group.union;
  if (partner || card !== person) {
    return group.cards.indexOf(card) <= group.cards.indexOf(person) ? "left" : "right";
  }
  if (openSides.length === 1) {
    return openSides[0];
  }
  return family.getPerson(card.personId)?.sex === "female" ? "right" : "left";
}

function hasMembers({ person, partner }: Union, personId: string, partnerId: string | undefined): boolean {
  return (
    (person.personId === personId && partner?.personId === partnerId) ||
    (person.personId === partnerId && partner?.personId === personId)
  );
}

/** Returns the union of `parent` with `partnerId`, or `undefined` if its line would cross a line to the focus. */
function getReachableUnion(chart: Chart, parent: RowParent, partnerId: string | undefined): Union | undefined {
  const { card, group, openSides } = parent;
  if (hasMembers(group.union, card.personId, partnerId)) {
    return openSides.length > 0 ? group.union : undefined;
  }
  const sideUnion = group.sideUnions.find((union) => hasMembers(union, card.personId, partnerId));
  if (sideUnion?.partner) {
    return openSides.includes(getOuterSide(chart, { ...parent, card: sideUnion.partner })) ? sideUnion : undefined;
  }
  const side = getOuterSide(chart, parent);
  if (!openSides.includes(side)) {
    return undefined;
  }
  const union = addPartnerUnion(chart, card, partnerId);
  if (union.partner) {
    group.cards.splice(group.cards.indexOf(card) + (side === "left" ? 0 : 1), 0, union.partner);
  }
  return union;
}

/** Repeats `parent` at an end of the row, for a union that is not reachable from their first card. */
function addRepeatedUnion(
  chart: Chart,
  cardGroups: ChartCard[][],
  { card, openSides }: RowParent,
  partnerId: string | undefined,
): Union {
  const repeat = { ...card, isRepeat: true };
  chart.cards.push(repeat);
  const union = addPartnerUnion(chart, repeat, partnerId);
  cardGroups.splice(
    openSides.includes("left") ? 0 : cardGroups.length,
    0,
    union.partner ? [repeat, union.partner] : [repeat],
  );
  return union;
}

export function addParentRow(chart: Chart, focus: ChartCard): ParentRow {
  const parentGroups = groupParents(chart.family, focus.personId);
  const cardGroups: ChartCard[][] = [];
  const parents = parentGroups.flatMap((parentGroup, index): RowParent[] => {
    const openSides = listOpenSides(index, parentGroups.length);
    const group = addParentGroup(chart, focus, orientGroup(chart, parentGroup, openSides));
    cardGroups.push(group.cards);
    return group.cards.map((card) => ({ card, group, openSides }));
  });

  // A sibling goes under the first parent who lists them, so birth parents come first.
  parents.sort((left, right) => Number(Boolean(left.card.nature)) - Number(Boolean(right.card.nature)));
  const childIds = new Set([focus.personId]);
  for (const parent of parents) {
    for (const { partnerId, children } of listPartnerships(chart.family, parent.card.personId)) {
      const siblings = children.filter((child) => !childIds.has(child.personId));
      if (siblings.length === 0) {
        if (partnerId !== undefined && !parents.some(({ card }) => card.personId === partnerId)) {
          getReachableUnion(chart, parent, partnerId);
        }
        continue;
      }
      const union =
        getReachableUnion(chart, parent, partnerId) ?? addRepeatedUnion(chart, cardGroups, parent, partnerId);
      for (const sibling of siblings) {
        childIds.add(sibling.personId);
        union.children.push({ card: addCard(chart, sibling, "sibling", focus), nature: sibling.nature });
      }
    }
  }

  let x = 0;
  for (const cards of cardGroups) {
    x = arrangePartners(cards, x) + FAMILY_GAP;
  }
  return {
    cards: cardGroups.flat(),
    unions: chart.unions.filter((union) => union.person.generation === -1).sort(compareAnchors),
  };
}
