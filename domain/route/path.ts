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

/** A 2-opt move: reverses the segment between the edges (a, b) and (c, d), each given in either direction. */
export function reverseSegment({ nodes, indexes }: Path, a: number, b: number, c: number, d: number): void {
  const firstEdgeIndex = Math.min(indexes[a], indexes[b]);
  const secondEdgeIndex = Math.min(indexes[c], indexes[d]);
  let low = Math.min(firstEdgeIndex, secondEdgeIndex) + 1;
  let high = Math.max(firstEdgeIndex, secondEdgeIndex);
  for (; low < high; low++, high--) {
    const lowNode = nodes[low];
    const highNode = nodes[high];
    nodes[low] = highNode;
    nodes[high] = lowNode;
    indexes[highNode] = low;
    indexes[lowNode] = high;
  }
}
