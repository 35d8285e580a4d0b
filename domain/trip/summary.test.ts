import { expect, test } from "vitest";
import { getPositionAt } from "@/test/support/record-builders";
import { formatDuration, summarizeVisit } from "./summary";

function buildVisitedStop(eastM, localTime) {
  return { grave: getPositionAt(eastM, 0), state: "visited", visitedAt: new Date(localTime).toISOString() };
}

test("a summary counts only visited stops", () => {
  const stops = [
    buildVisitedStop(0, "2027-11-01T10:00"),
    { grave: getPositionAt(0, 500), state: "skipped" },
    buildVisitedStop(80, "2027-11-01T10:25"),
  ];
  expect(summarizeVisit(stops)).toEqual({ visitedCount: 2, distanceM: expect.closeTo(80), durationMinutes: 25 });
});

test("a visit that spans several days has no duration", () => {
  const stops = [buildVisitedStop(0, "2027-11-01T10:00"), buildVisitedStop(80, "2027-11-08T10:00")];
  expect(summarizeVisit(stops).durationMinutes).toBeNull();
});

test.each([
  [59, "59 min"],
  [125, "2 h 5 min"],
])("formats %d minutes as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
