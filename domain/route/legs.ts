import { sum } from "es-toolkit";
import { type Coordinates, getDistanceM } from "../geo";

export function getRouteLengthM(positions: readonly Coordinates[]): number {
  return sum(positions.slice(1).map((position, index) => getDistanceM(positions[index], position)));
}

/** Inserts `stop` where it adds the least distance. The first stop stays first, and the others keep their order. */
export function insertStop<T extends Coordinates>(stops: readonly T[], stop: T): T[] {
  const detoursM = stops.map((previous, index) => {
    const next = stops.at(index + 1);
    return getDistanceM(previous, stop) + (next ? getDistanceM(stop, next) - getDistanceM(previous, next) : 0);
  });
  const insertionIndex = detoursM.indexOf(Math.min(...detoursM)) + 1;
  return [...stops.slice(0, insertionIndex), stop, ...stops.slice(insertionIndex)];
}
