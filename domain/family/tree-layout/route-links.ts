import { type Bridge, getBridgePoints, planBridges } from "./bridges";
import { areAdjacent, type Chart, type ChartCard, getRightX } from "./chart";
import { type Descent, planDescents } from "./descents";
import { areSpouses } from "./partnerships";
import { LANE_GAP, ROW_CLEARANCE } from "./spacing";
import type { Point, TreeLink } from "./types";

interface Row {
  readonly descents: readonly Descent[];
  readonly bridges: readonly Bridge[];
}

/** Sets each card's y, leaving room between the rows for their lanes and bridges. */
function positionRows(chart: Chart, rows: readonly Row[], topGeneration: number): void {
  const { height } = chart.cardSize;
  const rowYs = [0];
  for (let index = 1; index < rows.length; index++) {
    const lowestLane = rows[index - 1].descents.reduce((max, { lane }) => Math.max(max, lane), 0);
    const levelCount = rows[index].bridges.reduce((max, { level }) => Math.max(max, level + 1), 0);
    rowYs.push(rowYs[index - 1] + height + 2 * ROW_CLEARANCE + (lowestLane + levelCount) * LANE_GAP);
  }
  const originY = rowYs[0 - topGeneration] + height / 2;
  for (const card of chart.cards) {
    card.y = rowYs[card.generation - topGeneration] - originY;
  }
}

function createRowLink({ family }: Chart, source: ChartCard, target: ChartCard, points: Point[]): TreeLink {
  const coupleKind = areSpouses(family, source.personId, target.personId) ? "spouse" : "partner";
  const kind = target.role === "sibling" ? "sibling" : coupleKind;
  return { kind, nature: undefined, sourceKeys: [source.key], targetKey: target.key, points };
}

function getCouplePoints(person: ChartCard, partner: ChartCard): Point[] {
  const y = person.y + person.height / 2;
  const xs = person.x < partner.x ? [getRightX(person), partner.x] : [person.x, getRightX(partner)];
  return xs.map((x) => ({ x, y }));
}

function createChildLinks({ union: { person, partner, children }, anchorX, portXs, lane }: Descent): TreeLink[] {
  const bottomY = person.y + person.height;
  const anchor = { x: anchorX, y: partner && areAdjacent(person, partner) ? person.y + person.height / 2 : bottomY };
  const turn = { x: anchorX, y: bottomY + ROW_CLEARANCE + lane * LANE_GAP };
  const sourceKeys = partner ? [person.key, partner.key] : [person.key];
  return children.map(({ card, nature }, index) => {
    const port = { x: portXs[index], y: card.y };
    const points = port.x === anchorX ? [anchor, port] : [anchor, turn, { x: port.x, y: turn.y }, port];
    return { kind: "child", nature, sourceKeys, targetKey: card.key, points };
  });
}

/** Requires each card's final x and key. It also sets each card's y, because row spacing depends on the lines. */
export function routeLinks(chart: Chart, focus: ChartCard, bracketSiblings: readonly ChartCard[]): TreeLink[] {
  const generations = Array.from(new Set(chart.cards.map((card) => card.generation))).sort(
    (left, right) => left - right,
  );
  const bridges = planBridges(chart, focus, bracketSiblings);
  const rows = generations.map((generation) => ({
    descents: planDescents(chart.unions, generation),
    bridges: bridges.filter(({ source }) => source.generation === generation),
  }));
  positionRows(chart, rows, generations[0]);

  const links = bridges.map((bridge) =>
    createRowLink(chart, bridge.source, bridge.target, getBridgePoints(chart, bridge)),
  );
  for (const { person, partner } of chart.unions) {
    if (partner && areAdjacent(person, partner)) {
      links.push(createRowLink(chart, person, partner, getCouplePoints(person, partner)));
    }
  }
  for (const { descents } of rows) {
    for (const descent of descents) {
      createChildLinks(descent).forEach((link) => links.push(link));
    }
  }
  return links;
}
