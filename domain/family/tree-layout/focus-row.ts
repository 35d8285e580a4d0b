import { listLinkedSiblingIds } from "../siblings";
import { addCard, arrangePartners, type Chart, type ChartCard } from "./chart";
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

/** Positions the row in the order of the parents' unions, so that no two lines from above cross. */
export function arrangeFocusRow(chart: Chart, { focus, focusCards, bracketSiblings, parentRow }: FocusRow): void {
  const focusUnions = parentRow.unions.filter(({ children }) => children.some(({ card }) => card === focus));
  // A sibling to the right of an only spouse would look like an in-law, and one between two sets of parents' lines
  // could not be reached.
  const isInBirthOrder = focusUnions.length === 1 && focusCards.length > 2;
  let x = 0;

  function appendSiblings(cards: readonly ChartCard[]): void {
    for (const card of cards) {
      card.x = x;
      x += card.width + SIBLING_GAP;
    }
  }

  function appendFocus(): void {
    const spouseSlotWidth = focusCards.length === 1 ? COUPLE_GAP + focus.width : 0;
    appendSiblings(bracketSiblings);
    x = arrangePartners(focusCards, x) + spouseSlotWidth + SIBLING_GAP;
  }

  function isAfterFocus({ personId }: ChartCard): boolean {
    return isInBirthOrder && compareBirthDates(chart.family, personId, focus.personId) > 0;
  }

  for (const union of parentRow.unions) {
    const siblings = union.children.map(({ card }) => card).filter((card) => card !== focus);
    if (union === focusUnions[0]) {
      appendSiblings(siblings.filter((card) => !isAfterFocus(card)));
      appendFocus();
      appendSiblings(siblings.filter(isAfterFocus));
    } else {
      appendSiblings(siblings);
    }
    if (union.children.length > 0) {
      x += FAMILY_GAP - SIBLING_GAP;
    }
  }
  if (focusUnions.length === 0) {
    appendFocus();
  }
}
