import { minBy } from "es-toolkit";
import type { Family } from "../graph";
import { addAncestors } from "./ancestors";
import { annotateCards } from "./annotate-cards";
import {
  addCard,
  type Block,
  type Chart,
  type ChartCard,
  getAnchorX,
  getCenterX,
  isParentUnion,
  shiftCards,
} from "./chart";
import { addDescendants, addPartners } from "./descendants";
import { addBracketSiblings, arrangeFocusRow } from "./focus-row";
import { addParentRow, type ParentRow } from "./parent-row";
import { positionBranches } from "./position-branches";
import { routeLinks } from "./route-links";
import { createSlots } from "./slots";
import { DEFAULT_CARD_SIZE } from "./spacing";
import type { Rectangle, Size, TreeDepth, TreeLayout } from "./types";

interface TreeOptions extends TreeDepth {
  /** At least as wide as the default, which leaves room for every line that meets a card. */
  readonly cardSize?: Size;
}

const MAX_CHILD_OFFSET_IN_CARDS = 1.5;
const EMPTY_LAYOUT: TreeLayout = { cards: [], links: [], slots: [], bounds: { x: 0, y: 0, width: 0, height: 0 } };

/** Returns the x in `parentRow` that goes directly above the focus, so the parents are in view on a narrow screen. */
function getParentsCenterX({ unions }: ParentRow, focus: ChartCard): number {
  const anchorXs = unions.filter((union) => isParentUnion(union, focus)).map(getAnchorX);
  return (anchorXs[0] + anchorXs[anchorXs.length - 1]) / 2;
}

/** Wide branches can push every child off a narrow screen. The nearest child then moves below the focus. */
function bringChildIntoView({ cards }: Chart, focus: ChartCard): void {
  const offsets = cards
    .filter((card) => card.role === "child" && card.generation === 1)
    .map((card) => card.x - focus.x);
  const offset = minBy(offsets, Math.abs) ?? 0;
  if (Math.abs(offset) > MAX_CHILD_OFFSET_IN_CARDS * focus.width) {
    shiftCards(
      cards.filter((card) => card.generation > 0),
      -offset,
    );
  }
}

function getBounds(rectangles: readonly Rectangle[]): Rectangle {
  let [left, top, right, bottom] = [0, 0, 0, 0];
  for (const { x, y, width, height } of rectangles) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/**
 * Lays out the ancestors, siblings, partners and descendants of `focusId`. No cards overlap, and no line crosses a card
 * or touches another family's line. It reads only the people that it shows and their immediate relatives.
 */
export function layoutTree(
  family: Family,
  focusId: string,
  { up, down, cardSize = DEFAULT_CARD_SIZE }: TreeOptions,
): TreeLayout {
  if (!family.getPerson(focusId)) {
    return EMPTY_LAYOUT;
  }
  const chart: Chart = { family, cardSize, cards: [], unions: [] };
  const focus = addCard(chart, { personId: focusId }, "focus", { personId: focusId, generation: 0 });
  const focusBlock = addPartners(chart, focus);
  const parentRow = up > 0 ? addParentRow(chart, focus) : { cards: [], unions: [] };
  const bracketSiblings = addBracketSiblings(chart, focus);
  addDescendants(chart, focus, focusBlock, down);

  arrangeFocusRow(chart, { focus, focusCards: focusBlock.cards, bracketSiblings, parentRow });
  positionBranches(focusBlock.branches, focusBlock.cards[0].x);
  bringChildIntoView(chart, focus);
  if (parentRow.cards.length > 0) {
    const parentBlock: Block = { cards: parentRow.cards, branches: [], offset: -getParentsCenterX(parentRow, focus) };
    addAncestors(chart, focus, parentBlock, up);
    positionBranches([parentBlock], getCenterX(focus));
  }
  shiftCards(chart.cards, -getCenterX(focus));

  annotateCards(chart);
  const links = routeLinks(chart, focus, bracketSiblings);
  const slots = createSlots(chart, focus, links);
  return { cards: chart.cards, links, slots, bounds: getBounds([...chart.cards, ...slots]) };
}
