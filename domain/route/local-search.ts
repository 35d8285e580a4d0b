import type { RouteGraph } from "./graph";
import { type Path, reverseSegment } from "./path";

/**
 * Looks for a shorter path that replaces the edge from `node` to the adjacent node in `direction` (1 or -1). Applies
 * the first one found and returns the nodes whose edges changed.
 */
type Move = (graph: RouteGraph, path: Path, node: number, direction: number) => number[] | null;

/** Joins `node` to a nearer neighbor by reversing the segment between them. */
export const applyTwoOpt: Move = ({ distances, neighbors }, path, node, direction) => {
  const { nodes, indexes } = path;
  const adjacent = nodes[indexes[node] + direction];
  const nodeDistances = distances[node];
  const candidates = neighbors[node];
  const removedLength = nodeDistances[adjacent];
  for (let rank = 0; nodeDistances[candidates[rank]] < removedLength; rank++) {
    const neighbor = candidates[rank];
    const follower = nodes[indexes[neighbor] + direction];
    if (
      follower !== undefined &&
      nodeDistances[neighbor] + distances[adjacent][follower] < removedLength + distances[neighbor][follower]
    ) {
      reverseSegment(path, node, adjacent, neighbor, follower);
      return [node, adjacent, neighbor, follower];
    }
  }
  return null;
};

/** Applies `moves` around `activeNodes`, and around each node that a move affects, until none shortens the path. */
export function improvePath(graph: RouteGraph, path: Path, activeNodes: readonly number[], moves: Move[]): void {
  const queue = new Set(activeNodes);
  for (const node of queue) {
    queue.delete(node);
    for (const applyMove of moves) {
      const changedNodes = applyMove(graph, path, node, 1) ?? applyMove(graph, path, node, -1);
      changedNodes?.forEach((changedNode) => queue.add(changedNode));
    }
  }
}
