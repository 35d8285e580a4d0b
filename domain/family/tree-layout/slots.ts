import { maxBy, minBy } from "es-toolkit";
import { type Chart, type ChartCard, getRightX } from "./chart";
import { COUPLE_GAP, ROW_CLEARANCE, SIBLING_GAP } from "./spacing";
import type { Point, TreeLink, TreeSlot } from "./types";

/** Returns the position that extends the row of `generation` at the end nearer to the focus, if the row has cards. */
function findRowEnd({ cards }: Chart, generation: number): Point | undefined {
  const row = cards.filter((card) => card.generation === generation);
  const first = minBy(row, (card) => card.x);
  const last = maxBy(row, (card) => card.x);
  if (!first || !last) {
    return undefined;
  }
  const isLeftNearer = -first.x < getRightX(last);
  return { x: isLeftNearer ? first.x - SIBLING_GAP - first.width : getRightX(last) + COUPLE_GAP, y: first.y };
}

/** Requires the final positions, with the focus at the origin. */
export function createSlots(chart: Chart, focus: ChartCard, links: readonly TreeLink[]): TreeSlot[] {
  const { x, y, width, height } = focus;
  const slots: TreeSlot[] = [];
  if (chart.family.getRelatives(focus.personId).parents.length < 2) {
    // With no row above, the highest line is a bridge, whose second point is on its horizontal segment.
    const topY = links.reduce((minY, { points }) => Math.min(minY, points[1].y), y - ROW_CLEARANCE);
    const position = findRowEnd(chart, -1) ?? { x, y: topY - ROW_CLEARANCE - height };
    slots.push({ role: "parent", ...position, width, height });
  }
  if (!chart.cards.some((card) => card.generation === 0 && card.x > x)) {
    slots.push({ role: "spouse", x: getRightX(focus) + COUPLE_GAP, y, width, height });
  }
  const childPosition = findRowEnd(chart, 1) ?? { x, y: y + height + 2 * ROW_CLEARANCE };
  return [...slots, { role: "child", ...childPosition, width, height }];
}
