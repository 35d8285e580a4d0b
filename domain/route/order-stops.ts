import type { Coordinates } from "../geo";
import { createRouteGraph, type RouteGraph } from "./graph";
import { applyTwoOpt, improvePath } from "./local-search";
import { createPath, type Path } from "./path";

function createNearestNeighborPath({ neighbors }: RouteGraph): Path {
  const endNode = neighbors.length - 1;
  const visited = new Set<number>();
  let current: number | undefined = 0;
  while (current !== undefined) {
    visited.add(current);
    current = neighbors[current].find((node) => node !== endNode && !visited.has(node));
  }
  return createPath([...visited, endNode]);
}

/** Returns `stops` in walking order from `start`, or from the first stop when `start` is `null`. */
export function orderStops<T extends Coordinates>(stops: readonly T[], start: Coordinates | null): T[] {
  if (!start) {
    return stops.length === 0 ? [] : [stops[0], ...orderStops(stops.slice(1), stops[0])];
  }
  const graph = createRouteGraph([start, ...stops]);
  const path = createNearestNeighborPath(graph);
  improvePath(graph, path, path.nodes, [applyTwoOpt]);
  return path.nodes.slice(1, -1).map((node) => stops[node - 1]);
}
