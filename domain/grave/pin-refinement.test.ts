import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { getPositionAt } from "@/test/support/record-builders";
import { getDistanceM } from "../geo";
import { graveDraftSchema } from "./grave-draft";
import { averageFixes, INITIAL_PIN_REFINEMENT, refinePin } from "./pin-refinement";

/** Feeds one fix per second. Each reading is [meters east of the origin, accuracy in meters]. */
function refineReadings(readings) {
  const refinement = readings.reduce((state, [eastM, accuracyM], index) => {
    const timestampMs = index * 1000;
    return refinePin(state, { ...getPositionAt(eastM, 0), accuracyM, timestampMs }, timestampMs);
  }, INITIAL_PIN_REFINEMENT);
  const pin = averageFixes(refinement.fixes);
  return { isHeld: refinement.isHeld, accuracyM: pin.accuracyM, offsetM: getDistanceM(pin, getPositionAt(0, 0)) };
}

test("weights fixes by the inverse square of their accuracy", () => {
  expect(
    refineReadings([
      [10, 15],
      [0, 5],
    ]).offsetM,
  ).toBeCloseTo(1);
});

test("reports the accuracy of the best fix", () => {
  expect(
    refineReadings([
      [0, 30],
      [0, 6],
      [0, 9],
    ]).accuracyM,
  ).toBe(6);
});

test("ignores a cached fix", () => {
  const cachedFix = { ...getPositionAt(500, 0), accuracyM: 3, timestampMs: 0 };
  expect(refinePin(INITIAL_PIN_REFINEMENT, cachedFix, 60_000).fixes).toEqual([]);
});

test("keeps refining while fixes drift within their accuracy", () => {
  expect(
    refineReadings([
      [0, 10],
      [8, 10],
      [-6, 10],
      [9, 10],
      [-7, 10],
    ]).isHeld,
  ).toBe(false);
});

test("ignores a single outlier", () => {
  expect(
    refineReadings([
      [0, 5],
      [60, 5],
      [0, 5],
    ]),
  ).toMatchObject({ isHeld: false, offsetM: expect.closeTo(0) });
});

test.each([0.6, 1.4, 3])("holds the pin at the grave when the user leaves at %d m/s", (speedMPerS) => {
  const standing = range(5).map(() => [0, 5]);
  const walking = range(1, 60).map((second) => [second * speedMPerS, 5]);
  expect(refineReadings([...standing, ...walking])).toMatchObject({ isHeld: true, offsetM: expect.closeTo(0) });
});

test("does not settle on the first steps of a walk that starts just before the window is full", () => {
  const standing = range(26).map(() => [0, 5]);
  const walking = range(1, 20).map((second) => [second * 1.4, 5]);
  expect(refineReadings([...standing, ...walking]).offsetM).toBeLessThan(0.5);
});

test("replaces a coarse network fix that understated its error", () => {
  expect(
    refineReadings([
      [120, 40],
      [0, 5],
      [0, 5],
    ]),
  ).toMatchObject({ isHeld: false, offsetM: expect.closeTo(0) });
});

test("does not follow the user to a bench within the accuracy after settling", () => {
  const readings = [...range(30).map(() => [0, 8]), ...range(300).map(() => [9, 8])];
  expect(refineReadings(readings).offsetM).toBeCloseTo(0);
});

test("does not settle while every fix is poor", () => {
  expect(refineReadings([...range(100).map(() => [30, 60]), [0, 4]]).offsetM).toBeLessThan(4);
});

test("a fix that is accurate to only 149 km still gives a pin that can be saved", () => {
  const pin = averageFixes([{ ...getPositionAt(0, 0), accuracyM: 149_000, timestampMs: 0 }]);
  expect(graveDraftSchema.shape.pin.safeParse(pin).success).toBe(true);
});

test("accepts live fixes on a device whose clock is five minutes ahead", () => {
  const refinement = [0, 1000, 2000].reduce(
    (state, timestampMs) =>
      refinePin(state, { ...getPositionAt(0, 0), accuracyM: 5, timestampMs }, timestampMs + 300_000),
    INITIAL_PIN_REFINEMENT,
  );
  expect(refinement.fixes).toHaveLength(2);
});
