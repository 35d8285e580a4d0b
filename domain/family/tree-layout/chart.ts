import type { Family } from "../graph";
import { areSpouses } from "./partnerships";
import { BRIDGE_PORT_OFFSET, COUPLE_GAP } from "./spacing";
import type { CardRole, ParentNature, Size, TreeCard } from "./types";

/** A card under construction. Its `x` is relative to its block until `positionBranches` runs. */
export type ChartCard = { -readonly [Key in keyof TreeCard]: TreeCard[Key] };

/** A couple or a single parent, with the children that are drawn under them. */
export interface Union {
  readonly person: ChartCard;
  readonly partner: ChartCard | undefined;
  readonly children: { readonly card: ChartCard; readonly nature: ParentNature }[];
}

/** Consecutive cards of one row that move together, and the blocks that they lead to in the next row outward. */
export interface Block {
  readonly cards: readonly ChartCard[];
  readonly branches: Block[];
  /** The block's x relative to the block that it branches from. It starts at the value that makes its link straight. */
  offset: number;
}

export interface Chart {
  readonly family: Family;
  readonly cardSize: Size;
  readonly cards: ChartCard[];
  readonly unions: Union[];
}

const GENERATION_STEPS: Record<CardRole, number> = {
  parent: -1,
  focus: 0,
  sibling: 0,
  spouse: 0,
  partner: 0,
  child: 1,
};

export function addCard(
  chart: Chart,
  person: { readonly personId: string; readonly nature?: ParentNature },
  role: CardRole,
  relative: Pick<TreeCard, "personId" | "generation">,
): ChartCard {
  const card: ChartCard = {
    key: person.personId,
    personId: person.personId,
    x: 0,
    y: 0,
    width: chart.cardSize.width,
    height: chart.cardSize.height,
    generation: relative.generation + GENERATION_STEPS[role],
    role,
    relativeId: relative.personId,
    nature: person.nature,
    isRepeat: false,
    hiddenParentIds: [],
    hiddenChildIds: [],
  };
  chart.cards.push(card);
  return card;
}

export function addUnion(chart: Chart, person: ChartCard, partner: ChartCard | undefined): Union {
  const union: Union = { person, partner, children: [] };
  chart.unions.push(union);
  return union;
}

/** Adds a union of `person`, with a new card for `partnerId` if there is one. */
export function addPartnerUnion(chart: Chart, person: ChartCard, partnerId: string | undefined): Union {
  if (partnerId === undefined) {
    return addUnion(chart, person, undefined);
  }
  const role = areSpouses(chart.family, person.personId, partnerId) ? "spouse" : "partner";
  return addUnion(chart, person, addCard(chart, { personId: partnerId }, role, person));
}

export function isParentUnion({ children }: Union, child: ChartCard): boolean {
  return children.some(({ card }) => card === child);
}

export function getCenterX(card: ChartCard): number {
  return card.x + card.width / 2;
}

export function getRightX(card: ChartCard): number {
  return card.x + card.width;
}

export function shiftCards(cards: readonly ChartCard[], distance: number): void {
  for (const card of cards) {
    card.x += distance;
  }
}

/** Positions `cards` from left to right as partners, and returns the right edge of the last. */
export function arrangePartners(cards: readonly ChartCard[], startX = 0): number {
  let x = startX;
  for (const card of cards) {
    card.x = x;
    x += card.width + COUPLE_GAP;
  }
  return x - COUPLE_GAP;
}

/** Cards that are not adjacent are joined by a bridge: a line that passes above the cards between them. */
export function areAdjacent(card: ChartCard, otherCard: ChartCard): boolean {
  return Math.abs(card.x - otherCard.x) < 2 * card.width;
}

/** Returns the x at which the line to the children of `union` starts. */
export function getAnchorX({ person, partner }: Union): number {
  if (!partner) {
    return getCenterX(person);
  }
  if (areAdjacent(person, partner)) {
    return (getCenterX(person) + getCenterX(partner)) / 2;
  }
  // The center of a parent's card is reserved for their children with no other parent.
  const offset = partner.role === "parent" ? BRIDGE_PORT_OFFSET : 0;
  return getCenterX(partner) + Math.sign(person.x - partner.x) * offset;
}

export function compareAnchors(left: Union, right: Union): number {
  return getAnchorX(left) - getAnchorX(right);
}
