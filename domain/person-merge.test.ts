import { expect, test } from "vitest";
import { buildTestFamily } from "@/test/support/build-test-family";
import { buildGrave, buildPerson, buildRelation } from "@/test/support/record-builders";
import { createGraveLookup } from "@/test/support/trip-builders";
import { createMergeTransaction, mergePersonFields, mergeRelations, validateMerge } from "./person-merge";
import { MAX_NOTES_LENGTH, personSchema } from "./records";

const describeGrave = (graveId) => graveId && `Plot ${graveId}`;

function mergeFields(survivorFields, duplicateFields) {
  return mergePersonFields({
    survivor: buildPerson(survivorFields),
    duplicate: buildPerson(duplicateFields),
    describeGrave,
  });
}

test("fills every field of the person schema from the duplicate", () => {
  const keys = Object.keys(personSchema.omit({ id: true, updatedAt: true, deletedAt: true }).shape);
  const fields = { ...Object.fromEntries(keys.map((key) => [key, "1931"])), burialLat: 0, burialLng: 1 };
  expect(mergeFields({ givenName: "", familyName: "" }, fields)).toMatchObject(fields);
});

test("prefers the more precise date", () => {
  expect(mergeFields({ birthDate: "1931" }, { birthDate: "1931-03-14" }).birthDate).toBe("1931-03-14");
});

test.each([
  [{ birthDate: "1931-03-04" }, { birthDate: "1931-03-14" }],
  [
    { birthDate: "1931", birthQualifier: undefined },
    { birthDate: "1931", birthQualifier: "before" },
  ],
  [{ givenName: "Ann" }, { givenName: "Annette" }],
  [{ sex: "male" }, { sex: "female" }],
])("keeps %j over %j", (survivorFields, duplicateFields) => {
  expect(mergeFields(survivorFields, duplicateFields)).toMatchObject(survivorFields);
});

test("keeps both notes and each conflicting value", () => {
  const merged = mergeFields(
    { notes: "Pianist", deathDate: "2004", graveId: "A" },
    { notes: "Teacher", deathDate: "2005", graveId: "B" },
  );
  expect(merged.notes).toBe("Pianist\n\nTeacher\nDate of death also recorded as: 2005\nGrave also recorded as: Plot B");
});

test("changes nothing when the same duplicate is merged again", () => {
  const duplicateFields = { notes: "Teacher", deathDate: "2005" };
  const merged = mergeFields({ deathDate: "2004" }, duplicateFields);
  expect(mergeFields(merged, duplicateFields)).toEqual(merged);
});

test("refuses notes that exceed the limit together", () => {
  expect(() => mergeFields({ notes: "a".repeat(MAX_NOTES_LENGTH) }, { notes: "b" })).toThrow("too long");
});

test("moves new relations and drops repeats and self-links", () => {
  const [survivor, duplicate, spouse, child] = [buildPerson(), buildPerson(), buildPerson(), buildPerson()];
  const repeat = buildRelation("spouse", spouse, duplicate);
  const selfLink = buildRelation("sibling", survivor, duplicate);
  const parenthood = buildRelation("parent", duplicate, child);
  const relations = [buildRelation("spouse", survivor, spouse), repeat, selfLink, parenthood];
  const listRelations = (id) =>
    relations.filter((relation) => [relation.fromPersonId, relation.toPersonId].includes(id));
  expect(mergeRelations({ survivor, duplicate }, listRelations)).toEqual({
    moved: [{ ...parenthood, fromPersonId: survivor.id }],
    redundantIds: [repeat.id, selfLink.id],
  });
});

test("refuses to merge a person with their ancestor", () => {
  expect(validateMerge(buildTestFamily("A > B", "B > C"), "C", "A")).toContain("ancestor");
});

test("takes the duplicate's coordinates for the same burial place", () => {
  const merged = mergeFields(
    { burialPlace: "Oak Hill, Ohio" },
    { burialPlace: "Oak Hill", burialLat: 40, burialLng: -83 },
  );
  expect(merged).toMatchObject({ burialPlace: "Oak Hill, Ohio", burialLat: 40, burialLng: -83 });
});

test("keeps the coordinates of a different burial place in the notes only", () => {
  const merged = mergeFields({ burialPlace: "Kraków" }, { burialPlace: "Oak Hill", burialLat: 40, burialLng: -83 });
  expect(merged.burialLat).toBeUndefined();
  expect(merged.notes).toBe("Place of burial also recorded as: Oak Hill · 40.000000, -83.000000");
});

test("makes the survivor the user's own person when the duplicate was", () => {
  const pair = { survivor: buildPerson(), duplicate: buildPerson() };
  const records = { getGrave: createGraveLookup([]), listRelations: () => [], selfPersonId: pair.duplicate.id };
  const { save } = createMergeTransaction(pair, pair.survivor, records);
  expect(save.profiles).toMatchObject([{ selfPersonId: pair.survivor.id }]);
});

test("writes the name in the notes of the grave that is unlinked", () => {
  const graves = [buildGrave(), buildGrave({ notes: "By the wall" })];
  const [survivor, duplicate] = graves.map((grave) => buildPerson({ graveId: grave.id }));
  const records = { getGrave: createGraveLookup(graves), listRelations: () => [] };
  const { save } = createMergeTransaction({ survivor, duplicate }, survivor, records);
  expect(save.graves).toEqual([{ ...graves[1], notes: "By the wall\n\nAlso recorded as the grave of Ana Reyes." }]);
});
