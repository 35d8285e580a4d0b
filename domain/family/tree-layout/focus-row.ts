import { listLinkedSiblingIds } from "../siblings";
import { addCard, type Chart, type ChartCard, getRightX, isParentUnion } from "./chart";
import type { ParentRow } from "./parent-row";
import { compareBirthDates } from "./partnerships";
import { COUPLE_GAP, FAMILY_GAP, SIBLING_GAP } from "./spacing";

/** Adds the explicit siblings of `focus` who are under none of their parents. A bracket joins them to the focus. */
export function addBracketSiblings(chart: Chart, focus: ChartCard): ChartCard[] {
  const addedIds = new Set(chart.cards.filter((card) => card.role === "sibling").map((card) => card.personId));
  return listLinkedSiblingIds(chart.family, focus.personId)
    .filter((personId) => !addedIds.has(personId))
    .sort((leftId, rightId) => compareBirthDates(chart.family, leftId, rightId))
    .map((personId) => addCard(chart, { personId }, "sibling", focus));
}

interface FocusRow {
  readonly focus: ChartCard;
  /** The focus and their partners, from left to right. */
  readonly focusCards: readonly ChartCard[];
  readonly bracketSiblings: readonly ChartCard[];
  readonly parentRow: ParentRow;
}

/** Returns the row's cards in the order of the parents' unions, so that no two lines from above cross. */
function listFamilies({ family }: Chart, { focus, focusCards, bracketSiblings, parentRow }: FocusRow): ChartCard[][] {
  const focusUnions = parentRow.unions.filter((union) => isParentUnion(union, focus));
  if (focusUnions.length === 0) {
    return [[...bracketSiblings, ...focusCards]];
  }
  // Siblings go on the left, where none can be taken for an in-law, unless there are partners on both sides.
  const isInBirthOrder = focusUnions.length === 1 && focusCards[0] !== focus;
  return parentRow.unions.map((union) => {
    const cards = union.children.map(({ card }) => card).filter((card) => card !== focus);
    if (union === focusUnions[0]) {
      const leftCount = isInBirthOrder
        ? cards.filter((card) => compareBirthDates(family, card.personId, focus.personId) <= 0).length
        : cards.length;
      cards.splice(leftCount, 0, ...bracketSiblings, ...focusCards);
    }
    return cards;
  });
}

export function arrangeFocusRow(chart: Chart, row: FocusRow): void {
  let rightX = 0;
  for (const cards of listFamilies(chart, row)) {
    for (const card of cards) {
      const gapInFamily = row.focusCards.indexOf(card) > 0 ? COUPLE_GAP : SIBLING_GAP;
      card.x = rightX + (card === cards[0] ? FAMILY_GAP : gapInFamily);
      rightX = getRightX(card);
    }
  }
}
