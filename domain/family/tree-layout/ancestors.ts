import {
  addCard,
  addUnion,
  arrangePartners,
  type Block,
  type Chart,
  type ChartCard,
  getAnchorX,
  getCenterX,
  type Union,
} from "./chart";
import { groupParents, type ParentGroup } from "./partnerships";

export interface ParentCards {
  /** From left to right. */
  readonly cards: ChartCard[];
  /** The union from which the child descends. */
  readonly union: Union;
  /** Each joins a member of `union` to a further parent of the child, who is its `partner`. */
  readonly sideUnions: readonly Union[];
}

export function addParentGroup(chart: Chart, child: ChartCard, { couple, row }: ParentGroup): ParentCards {
  const cards = row.map((parent) => addCard(chart, parent, "parent", child));
  const coupleCards = cards.filter((_card, index) => couple.includes(row[index]));
  const union = addUnion(chart, coupleCards[0], coupleCards.at(1));
  union.children.push({ card: child, nature: couple[0].nature });
  const sideUnions = cards
    .filter((card) => !coupleCards.includes(card))
    .map((card) => addUnion(chart, cards[card === cards[0] ? 1 : cards.length - 2], card));
  return { cards, union, sideUnions };
}

/** Adds ancestors above `parentRow`. It is breadth-first, so a repeated person is expanded nearest to the focus. */
export function addAncestors(chart: Chart, focus: ChartCard, parentRow: Block, generationCount: number): void {
  const expandedIds = new Set([focus.personId]);
  const queue = [parentRow];
  for (const block of queue) {
    for (const child of block.cards) {
      const isExpandable = child.role === "parent" && !child.isRepeat && -child.generation < generationCount;
      if (!isExpandable || expandedIds.has(child.personId)) {
        continue;
      }
      expandedIds.add(child.personId);
      for (const group of groupParents(chart.family, child.personId)) {
        const { cards, union } = addParentGroup(chart, child, group);
        arrangePartners(cards);
        const branch: Block = { cards, branches: [], offset: getCenterX(child) - getAnchorX(union) };
        block.branches.push(branch);
        queue.push(branch);
      }
    }
  }
}
