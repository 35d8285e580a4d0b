import { type Coordinates, getDistanceM, wrapDegrees } from "./geo";

const ARRIVAL_RADIUS_M = 15;
const WALKING_RANGE_M = 1500;
/** Nearer than this, the drift between two fixes changes the bearing more than walking does. */
const MIN_BEARING_DISTANCE_M = 4;
/** Larger than the noise of a hand-held compass, and smaller than a turn that matters on foot. */
const ARROW_DEADBAND_DEGREES = 5;

const RELATIVE_DIRECTIONS = [
  "Straight ahead",
  "Ahead and to your right",
  "To your right",
  "Behind you, to the right",
  "Behind you",
  "Behind you, to the left",
  "To your left",
  "Ahead and to your left",
];
const COMPASS_POINTS = ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"];

export function isWithinArrivalRadius(position: Coordinates | null, target: Coordinates): boolean {
  return position !== null && getDistanceM(position, target) <= ARRIVAL_RADIUS_M;
}

export function isWithinWalkingRange(position: Coordinates, target: Coordinates): boolean {
  return getDistanceM(position, target) <= WALKING_RANGE_M;
}

export function isBearingReliable(position: Coordinates, target: Coordinates): boolean {
  return getDistanceM(position, target) >= MIN_BEARING_DISTANCE_M;
}

/**
 * Returns the arrow's clockwise rotation: the bearing minus the heading. The result is not wrapped and lies within 180°
 * of `previousDegrees`, so an animation between the two turns the short way.
 */
export function getArrowDegrees(
  bearingDegrees: number,
  headingDegrees: number,
  previousDegrees: number | null,
): number {
  if (previousDegrees === null) {
    return wrapDegrees(bearingDegrees - headingDegrees);
  }
  const turnDegrees = wrapDegrees(bearingDegrees - headingDegrees - previousDegrees);
  return Math.abs(turnDegrees) < ARROW_DEADBAND_DEGREES ? previousDegrees : previousDegrees + turnDegrees;
}

function getOctantIndex(degrees: number): number {
  return (Math.round(wrapDegrees(degrees) / 45) + 8) % 8;
}

export function describeArrowDirection(arrowDegrees: number): string {
  return RELATIVE_DIRECTIONS[getOctantIndex(arrowDegrees)];
}

export function describeBearing(bearingDegrees: number): string {
  return `To the ${COMPASS_POINTS[getOctantIndex(bearingDegrees)]}`;
}
