import { expect, test } from "vitest";
import { formatDistance } from "./format";
import { getBearingDegrees, getDistanceM, interpolatePosition, isValidPosition, offsetPosition } from "./geometry";

const PARIS = { lat: 48.8566, lng: 2.3522 };

test("measures the great-circle distance from Paris to London", () => {
  expect(getDistanceM(PARIS, { lat: 51.5074, lng: -0.1278 }) / 1000).toBeCloseTo(343.6, 0);
});

test.each([
  [0, 50, 0],
  [50, 0, 90],
  [0, -50, 180],
  [-50, 50, 315],
])("a position %d m east and %d m north has bearing %d", (eastM, northM, expected) => {
  expect(getBearingDegrees(PARIS, offsetPosition(PARIS, eastM, northM))).toBeCloseTo(expected, 1);
});

test("interpolates across the antimeridian", () => {
  expect(interpolatePosition({ lat: 0, lng: 179 }, { lat: 0, lng: -177 }, 0.5).lng).toBe(-179);
});

test.each([
  [0, 0, false],
  [91, 1, false],
  [1, 181, false],
  [NaN, 1, false],
  [51.48, 0, true],
])("isValidPosition(%d, %d) is %s", (lat, lng, expected) => {
  expect(isValidPosition({ lat, lng })).toBe(expected);
});

test.each([
  [12.4, "12 m"],
  [999.6, "1.0 km"],
  [9960, "10 km"],
  [5_837_000, "5,837 km"],
])("formats %d m as %s", (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
