import fc from "fast-check";
import { expect, test } from "vitest";
import { sortPeople } from "./person-order";

const people = [
  { id: "unnamed", givenName: "", familyName: "" },
  { id: "lucja", givenName: "Łucja", familyName: "Żak", birthDate: "1929-05" },
  { id: "mateo", givenName: "Mateo", familyName: "", birthDate: "0987" },
  { id: "zofia", givenName: "Zofia", familyName: "(Abel)", birthDate: "1929" },
];

test.each([
  ["familyName", ["A zofia", "M mateo", "Z lucja", "Name unknown unnamed"]],
  ["givenName", ["L lucja", "M mateo", "Z zofia", "Name unknown unnamed"]],
  ["birthDate", ["980s mateo", "1920s zofia", "1920s lucja", "Date unknown unnamed"]],
])("sorts by %s into sections", (order, expectedRows) => {
  const entries = sortPeople(people, order).list();
  expect(entries.map(({ section, person }) => `${section} ${person.id}`)).toEqual(expectedRows);
});

test("gives the same order after updates as a new sort", () => {
  const names = fc.constantFrom("", "Ana", "Ana Maria", "Åse", "Reyes");
  const edits = fc.record({
    id: fc.constantFrom(..."abcdef"),
    givenName: names,
    familyName: names,
    deletedAt: fc.constantFrom(undefined, undefined, "2027-01-01T00:00:00.000Z"),
  });
  fc.assert(
    fc.property(fc.array(fc.array(edits)), (batches) => {
      const sorted = sortPeople([], "familyName");
      for (const batch of batches) {
        batch.forEach(sorted.update);
        sorted.list();
      }
      const latestVersions = new Map(batches.flat().map((person) => [person.id, person]));
      const remaining = [...latestVersions.values()].filter((person) => !person.deletedAt);
      expect(sorted.list()).toEqual(sortPeople(remaining, "familyName").list());
    }),
  );
});
