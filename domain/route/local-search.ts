import type { RouteGraph } from "./graph";
import { moveSegment, type Path, reverseSegment } from "./path";

// Each move starts at one node and looks along the path in `direction`, 1 or -1. It applies the first improvement that
// it finds and returns the nodes whose edges changed. An index past either end of the path reads `undefined`, which
// keeps both ends fixed. The loops are indexed because iterators are slow without a JIT.
type Move = (graph: RouteGraph, path: Path, node: number, direction: number) => number[] | null;

const MAX_SEGMENT_LENGTH = 3;
const MAX_INSERTION_CANDIDATES = 10;

/** Joins `node` to a nearer neighbor by reversing the segment between them. */
export const applyTwoOpt: Move = ({ distances, neighbors }, path, node, direction) => {
  const { nodes, indexes } = path;
  const next = nodes[indexes[node] + direction];
  if (next === undefined) {
    return null;
  }
  const nodeDistances = distances[node];
  const candidates = neighbors[node];
  for (let rank = 0; nodeDistances[candidates[rank]] < nodeDistances[next]; rank++) {
    const neighbor = candidates[rank];
    const neighborNext = nodes[indexes[neighbor] + direction];
    if (neighborNext === undefined) {
      continue;
    }
    const removedLength = nodeDistances[next] + distances[neighbor][neighborNext];
    if (nodeDistances[neighbor] + distances[next][neighborNext] < removedLength) {
      const isNeighborAhead = (indexes[neighbor] - indexes[node]) * direction > 0;
      if (isNeighborAhead) {
        reverseSegment(path, next, neighbor);
      } else {
        reverseSegment(path, neighborNext, node);
      }
      return [node, next, neighbor, neighborNext];
    }
  }
  return null;
};

/** Moves a short segment that begins at `first` so that `first` is next to one of its nearest neighbors. */
const applyOrOpt: Move = ({ distances, neighbors }, path, first, direction) => {
  const { nodes, indexes } = path;
  const firstIndex = indexes[first];
  const before = nodes[firstIndex - direction];
  const firstDistances = distances[first];
  const candidates = neighbors[first];
  for (let segmentLength = 1; segmentLength <= MAX_SEGMENT_LENGTH; segmentLength++) {
    const last = nodes[firstIndex + (segmentLength - 1) * direction];
    const after = nodes[firstIndex + segmentLength * direction];
    if (before === undefined || after === undefined) {
      return null;
    }
    const removalGain = firstDistances[before] + distances[last][after] - distances[before][after];
    for (let rank = 0; rank < MAX_INSERTION_CANDIDATES && firstDistances[candidates[rank]] < removalGain; rank++) {
      const neighbor = candidates[rank];
      const offset = (indexes[neighbor] - firstIndex) * direction;
      const touchesSegment = offset >= -1 && offset <= segmentLength;
      if (touchesSegment) {
        continue;
      }
      const remainingGain = removalGain - firstDistances[neighbor];
      for (let side = -1; side <= 1; side += 2) {
        const adjacent = nodes[indexes[neighbor] + side];
        if (adjacent !== undefined && distances[last][adjacent] - distances[neighbor][adjacent] < remainingGain) {
          moveSegment(path, first, last, neighbor, adjacent);
          return [before, first, last, after, neighbor, adjacent];
        }
      }
    }
  }
  return null;
};

export const applyAnyMove: Move = (graph, path, node, direction) =>
  applyTwoOpt(graph, path, node, direction) ?? applyOrOpt(graph, path, node, direction);

/** Tries `applyMove` at each of `startNodes`, and again at each node that a move affects, until no move helps. */
export function improvePath(graph: RouteGraph, path: Path, startNodes: readonly number[], applyMove: Move): void {
  const queue: number[] = [];
  const isQueued = new Uint8Array(path.nodes.length);

  function enqueueNode(node: number): void {
    if (!isQueued[node]) {
      isQueued[node] = 1;
      queue.push(node);
    }
  }

  startNodes.forEach(enqueueNode);
  for (let head = 0; head < queue.length; head++) {
    const node = queue[head];
    isQueued[node] = 0;
    const changedNodes = applyMove(graph, path, node, 1) ?? applyMove(graph, path, node, -1);
    changedNodes?.forEach(enqueueNode);
  }
}
