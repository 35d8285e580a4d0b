import { sortBy } from "es-toolkit";
import type { Point, TreeCard } from "@/domain/family/tree-layout";
import { getCenter } from "./camera";

/** Returns the `count` cards nearest to `point`, in reading order, which is the order that screen readers follow. */
export function listNearestCards(cards: readonly TreeCard[], point: Point, count: number): TreeCard[] {
  const entries = cards.map((card) => {
    const { x, y } = getCenter(card);
    return { card, distance: Math.hypot(x - point.x, y - point.y) };
  });
  const nearest = entries.sort((left, right) => left.distance - right.distance).slice(0, count);
  return sortBy(
    nearest.map(({ card }) => card),
    ["y", "x"],
  );
}
