import { expect, test } from "vitest";
import { buildCemetery, buildGrave, buildPerson, getPositionAt } from "@/test/support/record-builders";
import { filterGraves, getGraveSearchText, sortGraves } from "./grave-search";

const nearGrave = buildGrave({ plotNote: "Row 4", createdAt: "2026-01-01T00:00:00.000Z" });
const recentGrave = buildGrave({ ...getPositionAt(50, 0), createdAt: "2026-06-01T00:00:00.000Z" });

test.each([
  ["walesa, lucja", 1],
  ["oak 1931 row", 1],
  ["lucja reyes", 0],
])("the query %j matches %i graves", (query, expectedCount) => {
  const people = [buildPerson({ givenName: "Łucja", familyName: "Wałęsa", birthDate: "1931" })];
  const searchText = getGraveSearchText({ grave: nearGrave, cemetery: buildCemetery(), people });
  expect(filterGraves([nearGrave], query, () => searchText)).toHaveLength(expectedCount);
});

test("sorts the nearest grave first", () => {
  expect(sortGraves([recentGrave, nearGrave], getPositionAt(0, 0))).toEqual([nearGrave, recentGrave]);
});

test("sorts the newest grave first without an origin", () => {
  expect(sortGraves([nearGrave, recentGrave], null)).toEqual([recentGrave, nearGrave]);
});
