import { expect, test } from "vitest";
import { buildImportGroup, buildImportPhoto } from "@/test/support/import-builders";
import { buildPerson } from "@/test/support/record-builders";
import { resolveGroupPeople } from "./group-people";

function resolveAna(recordedFields, groupFields = {}) {
  const lookup = {
    searchPeople: () => [buildPerson({ id: "recorded", ...recordedFields })],
    hasGrave: ({ graveId }) => graveId !== undefined,
  };
  const group = buildImportGroup([buildImportPhoto(0, ["ANA REYES 1931-2004"])], groupFields);
  return resolveGroupPeople(group, lookup, () => "new")[0].id;
}

test("links a recorded person whose year agrees", () => {
  expect(resolveAna({ birthDate: "1931-03-14" })).toBe("recorded");
});

test("does not link a namesake with other years", () => {
  expect(resolveAna({ birthDate: "1990" })).toBe("new");
});

test("does not link a namesake without dates by default", () => {
  expect(resolveAna({})).toBe("new");
});

test("does not move a person from another grave by default", () => {
  expect(resolveAna({ birthDate: "1931", graveId: "other" })).toBe("new");
});

test("links a person who is already in the target grave", () => {
  expect(resolveAna({ graveId: "target" }, { targetGrave: { id: "target", photoCount: 0 } })).toBe("recorded");
});

test("the user's choice overrides the default", () => {
  expect(resolveAna({ birthDate: "1931" }, { linkChoices: { recorded: false } })).toBe("new");
});
