import { expect, test } from "vitest";
import { resolveDeadline } from "./deadline";

const NOW_MS = Date.parse("2026-10-30T23:30:00Z");

test.each([
  ["2026-10-30", 0, null],
  ["2026-10-31", 0, "2026-10-31T23:59:59.999Z"],
  ["2026-11-29", 0, "2026-11-29T23:59:59.999Z"],
  ["2026-11-30", 0, null],
  ["2026-10-31", 60, null],
  ["2026-11-30", 60, "2026-11-30T22:59:59.999Z"],
  ["2026-10-31", -300, "2026-11-01T04:59:59.999Z"],
])("the date %s at a UTC offset of %d minutes resolves to %s", (date, utcOffsetMinutes, expected) => {
  expect(resolveDeadline(date, NOW_MS, utcOffsetMinutes)).toBe(expected);
});
