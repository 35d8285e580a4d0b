import type { RouteGraph } from "./graph";

/** An order of a graph's nodes. The first and the last node never move. */
export interface Path {
  readonly nodes: number[];
  /** The inverse of `nodes`. */
  readonly indexes: number[];
}

export function createPath(nodes: number[]): Path {
  const indexes = nodes.slice();
  for (let index = 0; index < nodes.length; index++) {
    indexes[nodes[index]] = index;
  }
  return { nodes, indexes };
}

export function getPathLength({ distances }: RouteGraph, { nodes }: Path): number {
  let length = 0;
  for (let index = 1; index < nodes.length; index++) {
    length += distances[nodes[index - 1]][nodes[index]];
  }
  return length;
}

/** Reverses the segment whose end nodes are `first` and `last`, given in either order. */
export function reverseSegment({ nodes, indexes }: Path, first: number, last: number): void {
  const startIndex = Math.min(indexes[first], indexes[last]);
  const endIndex = Math.max(indexes[first], indexes[last]);
  for (let low = startIndex, high = endIndex; low < high; low++, high--) {
    const lowNode = nodes[low];
    const highNode = nodes[high];
    nodes[low] = highNode;
    nodes[high] = lowNode;
    indexes[highNode] = low;
    indexes[lowNode] = high;
  }
}

/** Moves the segment between two adjacent nodes, with `first` next to `firstNeighbor` and `last` next to the other. */
export function moveSegment(
  path: Path,
  first: number,
  last: number,
  firstNeighbor: number,
  lastNeighbor: number,
): void {
  const { nodes, indexes } = path;
  const sourceIndex = Math.min(indexes[first], indexes[last]);
  const targetIndex = Math.max(indexes[firstNeighbor], indexes[lastNeighbor]);
  const isForward = indexes[first] < indexes[last];
  const isTargetForward = indexes[firstNeighbor] < indexes[lastNeighbor];
  const segment = nodes.splice(sourceIndex, Math.abs(indexes[first] - indexes[last]) + 1);
  if (isForward !== isTargetForward) {
    segment.reverse();
  }
  nodes.splice(targetIndex > sourceIndex ? targetIndex - segment.length : targetIndex, 0, ...segment);
  const endIndex = Math.max(sourceIndex + segment.length, targetIndex);
  for (let index = Math.min(sourceIndex, targetIndex); index < endIndex; index++) {
    indexes[nodes[index]] = index;
  }
}
