import { areAdjacent, type Chart, type ChartCard, getCenterX } from "./chart";
import { BRIDGE_PORT_OFFSET, LANE_GAP, ROW_CLEARANCE } from "./spacing";
import type { Point } from "./types";

/** A line between two cards of one row that passes above the cards between them. */
export interface Bridge {
  readonly source: ChartCard;
  readonly target: ChartCard;
  /** 0 is the lowest. A longer bridge is higher and starts nearer to its source's center, so bridges nest. */
  readonly level: number;
  readonly startX: number;
}

const PORT_RANGE = 12;

function hasParents({ family }: Chart, card: ChartCard): boolean {
  return family.getRelatives(card.personId).parents.length > 0;
}

export function planBridges(chart: Chart, focus: ChartCard, bracketSiblings: readonly ChartCard[]): Bridge[] {
  const spans: { source: ChartCard; targets: readonly ChartCard[]; length: number }[] = [];
  for (const { person, partner } of chart.unions) {
    if (partner && !areAdjacent(person, partner)) {
      spans.push({ source: person, targets: [partner], length: partner.x - person.x });
    }
  }
  if (bracketSiblings.length > 0) {
    spans.push({ source: focus, targets: bracketSiblings, length: bracketSiblings[0].x - focus.x });
  }
  return spans.flatMap(({ source, targets, length }) => {
    const sourceSpans = spans.filter((span) => span.source === source);
    const sameSideSpans = sourceSpans.filter((span) => Math.sign(span.length) === Math.sign(length));
    const level = sameSideSpans.filter((span) => Math.abs(span.length) < Math.abs(length)).length;
    const levelsAbove = sameSideSpans.length - 1 - level;
    const portOffset = BRIDGE_PORT_OFFSET + (PORT_RANGE * levelsAbove) / Math.max(sameSideSpans.length - 1, 1);
    const isCenterFree = sourceSpans.length === 1 && !hasParents(chart, source);
    const startX = getCenterX(source) + (isCenterFree ? 0 : Math.sign(length) * portOffset);
    return targets.map((target) => ({ source, target, level, startX }));
  });
}

export function getBridgePoints(chart: Chart, { source, target, level, startX }: Bridge): Point[] {
  const isCenterFree = target.role !== "parent" && !hasParents(chart, target);
  const endX = getCenterX(target) + (isCenterFree ? 0 : Math.sign(source.x - target.x) * BRIDGE_PORT_OFFSET);
  const y = source.y - ROW_CLEARANCE - level * LANE_GAP;
  return [
    { x: startX, y: source.y },
    { x: startX, y },
    { x: endX, y },
    { x: endX, y: target.y },
  ];
}
