import fc from "fast-check";
import { expect, test } from "vitest";
import { getPositionAt } from "@/test/support/record-builders";
import { wrapDegrees } from "./geo";
import { describeArrowDirection, describeBearing, getArrowDegrees, isWithinArrivalRadius } from "./guidance";

test.each([
  [14.99, true],
  [15.01, false],
])("a distance of %d m is within the arrival radius: %s", (distanceM, expected) => {
  expect(isWithinArrivalRadius(getPositionAt(0, distanceM), getPositionAt(0, 0))).toBe(expected);
});

test("an unknown position is outside the arrival radius", () => {
  expect(isWithinArrivalRadius(null, getPositionAt(0, 0))).toBe(false);
});

test("the arrow starts at the bearing minus the heading", () => {
  expect(getArrowDegrees(10, 350, null)).toBe(20);
});

test("the arrow turns the short way when the target passes behind the user", () => {
  expect(getArrowDegrees(190, 0, 170)).toBe(190);
  expect(getArrowDegrees(170, 0, -170)).toBe(-190);
});

test("compass noise around north does not move the arrow", () => {
  expect([358, 2, 359.5, 3].map((heading) => getArrowDegrees(90, heading, 90))).toEqual([90, 90, 90, 90]);
});

test("from any rotation, the arrow gets within 5° of the target in at most half a turn", () => {
  fc.assert(
    fc.property(fc.nat(359), fc.nat(359), fc.integer({ min: -2000, max: 2000 }), (bearing, heading, previous) => {
      const arrowDegrees = getArrowDegrees(bearing, heading, previous);
      expect(Math.abs(arrowDegrees - previous)).toBeLessThanOrEqual(180);
      expect(Math.abs(wrapDegrees(arrowDegrees + heading - bearing))).toBeLessThan(5);
    }),
  );
});

test.each([
  [-10, "Straight ahead"],
  [45, "Ahead and to your right"],
  [179, "Behind you"],
  [-179, "Behind you"],
  [630, "To your left"],
])("describes an arrow at %d° as %s", (arrowDegrees, expected) => {
  expect(describeArrowDirection(arrowDegrees)).toBe(expected);
});

test.each([
  [350, "To the north"],
  [225, "To the south-west"],
])("describes a bearing of %d° as %s", (bearingDegrees, expected) => {
  expect(describeBearing(bearingDegrees)).toBe(expected);
});
