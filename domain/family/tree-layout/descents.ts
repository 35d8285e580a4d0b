import { type ChartCard, getAnchorX, getCenterX, type Union } from "./chart";

/** The lines from a union to its children: down from the anchor, along a lane, and down to each child. */
export interface Descent {
  readonly union: Union;
  readonly anchorX: number;
  /** Where the line meets each child, in the order of `union.children`. */
  readonly portXs: number[];
  /** 0 is the highest. */
  lane: number;
}

const PORT_RANGE = 20;
/** A line this close to a card's center runs straight down, without a bend. */
const MAX_STRAIGHT_OFFSET = 12;
/** Horizontal lines that come closer than this would look like one. */
const MIN_LINE_DISTANCE = 10;

function getPortX(child: ChartCard, anchorX: number): number {
  const hasOnePort = child.role === "child" || child.role === "sibling";
  const centerX = getCenterX(child);
  return hasOnePort && Math.abs(centerX - anchorX) <= MAX_STRAIGHT_OFFSET ? anchorX : centerX;
}

function createDescent(union: Union): Descent {
  const anchorX = getAnchorX(union);
  return { union, anchorX, portXs: union.children.map(({ card }) => getPortX(card, anchorX)), lane: 0 };
}

/** A child of several unions is the first child of each, and those unions are consecutive. Each gets its own port. */
function spreadSharedPorts(descents: readonly Descent[]): void {
  const getFirstChild = (index: number): ChartCard | undefined => descents.at(index)?.union.children[0].card;
  for (let start = 0, end = 1; start < descents.length; start = end++) {
    while (getFirstChild(end) === getFirstChild(start)) {
      end++;
    }
    for (let index = start; end - start > 1 && index < end; index++) {
      descents[index].portXs[0] += PORT_RANGE * ((index - start) / (end - start - 1) - 0.5);
    }
  }
}

/**
 * Anchors and children are in the same order, so lines never cross if a descent that reaches below its neighbor's
 * anchor takes a lower lane than that neighbor.
 */
function assignLanes(descents: readonly Descent[]): void {
  for (let index = 1; index < descents.length; index++) {
    const previous = descents[index - 1];
    if (descents[index].portXs.some((x) => x <= previous.anchorX + MIN_LINE_DISTANCE)) {
      descents[index].lane = previous.lane + 1;
    }
  }
  for (let index = descents.length - 2; index >= 0; index--) {
    const next = descents[index + 1];
    if (descents[index].portXs.some((x) => x >= next.anchorX - MIN_LINE_DISTANCE)) {
      descents[index].lane = Math.max(descents[index].lane, next.lane + 1);
    }
  }
}

/** Plans the lines that leave the row of `generation`. */
export function planDescents(unions: readonly Union[], generation: number): Descent[] {
  const descents = unions
    .filter((union) => union.person.generation === generation && union.children.length > 0)
    .map(createDescent)
    .sort((left, right) => left.anchorX - right.anchorX);
  spreadSharedPorts(descents);
  assignLanes(descents);
  return descents;
}
