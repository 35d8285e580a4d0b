import type { RelativeLink } from "../graph";
import {
  addCard,
  addPartnerUnion,
  arrangePartners,
  type Block,
  type Chart,
  type ChartCard,
  compareAnchors,
  getAnchorX,
  getCenterX,
  type Union,
} from "./chart";
import { listPartnerships } from "./partnerships";

/** The block of one person and their partners. */
export interface PartnerBlock extends Block {
  /** From left to right, each with the children that are still to be added. */
  readonly families: readonly { readonly union: Union; readonly children: readonly RelativeLink[] }[];
}

/** One partner goes on the right. Several are split between both sides, which needs the fewest bridges. */
export function addPartners(chart: Chart, person: ChartCard): PartnerBlock {
  const families = listPartnerships(chart.family, person.personId).map(({ partnerId, children }) => ({
    union: addPartnerUnion(chart, person, partnerId),
    children,
  }));
  const cards = families.map(({ union }) => union.partner).filter((partner) => partner !== undefined);
  cards.splice(Math.floor(cards.length / 2), 0, person);
  arrangePartners(cards);
  families.sort((left, right) => compareAnchors(left.union, right.union));
  return { cards, branches: [], offset: 0, families };
}

/** Adds descendants below `focusBlock`. It is breadth-first, so a repeated person is expanded nearest to the focus. */
export function addDescendants(
  chart: Chart,
  focus: ChartCard,
  focusBlock: PartnerBlock,
  generationCount: number,
): void {
  const queuedIds = new Set([focus.personId]);
  const expandedIds = new Set<string>();
  const queue = generationCount > 0 ? [focusBlock] : [];
  for (const block of queue) {
    for (const { union, children } of block.families) {
      expandedIds.add(union.person.personId);
      // When both partners descend from the focus, their children are already under the one who came first.
      if (union.partner && expandedIds.has(union.partner.personId)) {
        continue;
      }
      const anchorX = getAnchorX(union);
      for (const child of children) {
        const card = addCard(chart, child, "child", union.person);
        const isExpandable = card.generation < generationCount && !queuedIds.has(card.personId);
        const branch = isExpandable
          ? addPartners(chart, card)
          : { cards: [card], branches: [], offset: 0, families: [] };
        if (isExpandable) {
          queuedIds.add(card.personId);
          queue.push(branch);
        }
        branch.offset = anchorX - getCenterX(card);
        block.branches.push(branch);
        union.children.push({ card, nature: child.nature });
      }
    }
  }
}
