import { range } from "es-toolkit";
import { type Coordinates, getDistanceM } from "../geo";

/**
 * Node `i` is position `i`, and node 0 is the start. One extra end node lies at distance 0 from every other, so a path
 * with two fixed ends represents a walk that may end at any stop.
 */
export interface RouteGraph {
  /** Whole millimeters, so sums are exact and rounding cannot make the search cycle. */
  readonly distances: readonly (readonly number[])[];
  /** For each node, the other nodes from the nearest to the farthest. */
  readonly neighbors: readonly (readonly number[])[];
}

export function createRouteGraph(positions: readonly Coordinates[]): RouteGraph {
  const nodes = range(positions.length + 1);
  const distances = nodes.map(() => nodes.map(() => 0));
  for (let from = 1; from < positions.length; from++) {
    for (let to = 0; to < from; to++) {
      distances[from][to] = Math.round(getDistanceM(positions[from], positions[to]) * 1000);
      distances[to][from] = distances[from][to];
    }
  }
  const neighbors = distances.map((row, node) =>
    nodes.filter((other) => other !== node).sort((left, right) => row[left] - row[right] || left - right),
  );
  return { distances, neighbors };
}
