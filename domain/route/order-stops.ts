import type { Coordinates } from "../geo";
import { createSeededRandom } from "../random";
import { createRouteGraph, type RouteGraph } from "./graph";
import { applyAnyMove, applyTwoOpt, improvePath } from "./local-search";
import { createPath, getPathLength, type Path } from "./path";

/** A fixed count and seed, instead of a time budget, give the same route on every device. */
const RESTART_COUNT = 250;
const RANDOM_SEED = 1;
/** The search continues from a path up to this much longer than the best, which lets it leave a local optimum. */
const MAX_ACCEPTED_LENGTH_RATIO = 1.03;
const CUT_COUNT = 3;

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

/** Exchanges two random adjacent segments in a copy of the path, then searches around the cuts. */
function restartSearch(graph: RouteGraph, { nodes }: Path, getRandom: () => number): Path {
  const cutIndexes = new Set<number>();
  while (cutIndexes.size < CUT_COUNT) {
    cutIndexes.add(1 + Math.floor(getRandom() * (nodes.length - 1)));
  }
  const [start, middle, end] = Array.from(cutIndexes).sort((left, right) => left - right);
  const path = createPath(
    nodes.slice(0, start).concat(nodes.slice(middle, end), nodes.slice(start, middle), nodes.slice(end)),
  );
  const cutNodes = [start, middle, end].flatMap((index) => [nodes[index - 1], nodes[index]]);
  improvePath(graph, path, cutNodes, applyAnyMove);
  return path;
}

/** Nearest neighbor and 2-opt, followed by Or-opt and an iterated local search. */
function findShortPath(graph: RouteGraph): Path {
  let currentPath = createNearestNeighborPath(graph);
  improvePath(graph, currentPath, currentPath.nodes, applyTwoOpt);
  improvePath(graph, currentPath, currentPath.nodes, applyAnyMove);

  const getRandom = createSeededRandom(RANDOM_SEED);
  let bestPath = currentPath;
  let bestLength = getPathLength(graph, bestPath);
  for (let restart = 0; restart < RESTART_COUNT; restart++) {
    const path = restartSearch(graph, currentPath, getRandom);
    const length = getPathLength(graph, path);
    if (length <= bestLength * MAX_ACCEPTED_LENGTH_RATIO) {
      currentPath = path;
    }
    if (length < bestLength) {
      bestPath = path;
      bestLength = length;
    }
  }
  return bestPath;
}

/** Returns `stops` in walking order from `start`, or from the first stop when `start` is `null`. The path is open. */
export function orderStops<T extends Coordinates>(stops: readonly T[], start: Coordinates | null): T[] {
  if (stops.length < 2) {
    return [...stops];
  }
  if (!start) {
    return [stops[0], ...orderStops(stops.slice(1), stops[0])];
  }
  const { nodes } = findShortPath(createRouteGraph([start, ...stops]));
  return nodes.slice(1, -1).map((node) => stops[node - 1]);
}
