import { Skia, type SkPath } from "@shopify/react-native-skia";
import type { Point, Rectangle, TreeLayout, TreeLink } from "@/domain/family/tree-layout";

const CORNER_RADIUS = 10;
const CARD_RADIUS = 16;

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function createLinesPath(links: readonly TreeLink[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const { points } of links) {
    builder.moveTo(points[0].x, points[0].y);
    for (let index = 1; index < points.length - 1; index++) {
      const [previous, corner, next] = points.slice(index - 1);
      const radius = Math.min(CORNER_RADIUS, getDistance(previous, corner) / 2, getDistance(corner, next) / 2);
      builder.arcToTangent(corner.x, corner.y, next.x, next.y, radius);
    }
    const end = points[points.length - 1];
    builder.lineTo(end.x, end.y);
  }
  return builder.detach();
}

function createCardsPath(cards: readonly Rectangle[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const { x, y, width, height } of cards) {
    builder.addRRect({ rect: { x, y, width, height }, rx: CARD_RADIUS, ry: CARD_RADIUS });
  }
  return builder.detach();
}

function isDashed({ kind, nature }: TreeLink): boolean {
  return kind === "partner" || nature !== undefined;
}

type TreePaths = Record<"solidLines" | "dashedLines" | "ancestorLines" | "cards", SkPath>;

export function createTreePaths({ cards, links }: TreeLayout): TreePaths {
  const ancestorKeys = new Set(cards.filter(({ role }) => role === "focus" || role === "parent").map(({ key }) => key));
  const isAncestorLink = (link: TreeLink): boolean =>
    ancestorKeys.has(link.targetKey) && link.sourceKeys.every((key) => ancestorKeys.has(key));
  const solidLinks = links.filter((link) => !isDashed(link));
  return {
    solidLines: createLinesPath(solidLinks.filter((link) => !isAncestorLink(link))),
    dashedLines: createLinesPath(links.filter(isDashed)),
    ancestorLines: createLinesPath(solidLinks.filter(isAncestorLink)),
    cards: createCardsPath(cards),
  };
}
