import { Skia, type SkPath } from "@shopify/react-native-skia";
import { chunk, partition } from "es-toolkit";
import type { Point, Rectangle, TreeLayout, TreeLink } from "@/domain/family/tree-layout";

const CORNER_RADIUS = 10;
const CARD_RADIUS = 16;
/** Skia skips a path whose bounds are off screen, so short paths keep the cost of a frame low in a large tree. */
const LINKS_PER_PATH = 32;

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

export function createCardsPath(cards: readonly Rectangle[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const { x, y, width, height } of cards) {
    builder.addRRect({ rect: { x, y, width, height }, rx: CARD_RADIUS, ry: CARD_RADIUS });
  }
  return builder.detach();
}

function isDashed({ kind, nature }: TreeLink): boolean {
  return kind === "partner" || nature !== undefined;
}

interface LinePaths {
  solid: SkPath[];
  dashed: SkPath[];
  /** The solid lines between the focus and their ancestors. */
  ancestral: SkPath[];
}

function createChunkedPaths(links: readonly TreeLink[]): SkPath[] {
  return chunk(links, LINKS_PER_PATH).map(createLinesPath);
}

export function createLinePaths({ cards, links }: TreeLayout): LinePaths {
  const ancestorKeys = new Set(
    cards.filter(({ role, nature }) => role === "focus" || (role === "parent" && !nature)).map(({ key }) => key),
  );
  const [dashedLinks, solidLinks] = partition(links, isDashed);
  const [ancestralLinks, otherLinks] = partition(
    solidLinks,
    ({ sourceKeys, targetKey }) => ancestorKeys.has(targetKey) && sourceKeys.every((key) => ancestorKeys.has(key)),
  );
  return {
    solid: createChunkedPaths(otherLinks),
    dashed: createChunkedPaths(dashedLinks),
    ancestral: createChunkedPaths(ancestralLinks),
  };
}
