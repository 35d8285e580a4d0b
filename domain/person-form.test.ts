import { expect, test } from "vitest";
import { buildPerson } from "@/test/support/record-builders";
import { applyPersonEdit, createPersonFormSchema, getPersonFormValues } from "./person-form";

const schema = createPersonFormSchema("2027-01-08");

function parseForm(person, typedValues) {
  return schema.safeParse({ ...getPersonFormValues(person), ...typedValues });
}

test.each([
  [{ givenName: "" }],
  [{ familyName: "" }],
  [{ birth: "14 March 1931", death: "1931" }],
  [{ birth: "abt 1931", death: "1930" }],
  [{ birth: "before 1931", death: "1900" }],
  [{ birth: "2027", death: "8 Jan 2027" }],
])("accepts %j", (typedValues) => {
  expect(parseForm(buildPerson(), typedValues).error).toBeUndefined();
});

test.each([
  [{ givenName: " ", familyName: "\0" }, "givenName", "Enter a given name or a family name."],
  [{ birth: "1931", death: "1930" }, "death", "The date of death is before the date of birth."],
  [{ birth: "abt 1931", death: "1900" }, "death", "The date of death is before the date of birth."],
  [{ birth: "3/4/1931" }, "birth", "Choose which date you mean."],
  [{ birth: "31 April 1931", death: "2004" }, "birth", "April 1931 has no day 31."],
  [{ death: "9 Jan 2027" }, "death", "This date is in the future."],
])("rejects %j", (typedValues, fieldName, message) => {
  expect(parseForm(buildPerson(), typedValues).error.issues).toMatchObject([{ path: [fieldName], message }]);
});

test("reports a missing name together with an invalid date", () => {
  const { issues } = parseForm({}, { birth: "spring" }).error;
  expect(issues.map((issue) => issue.path[0])).toEqual(["birth", "givenName"]);
});

test("keeps a change that synced while the form was open", () => {
  const initial = buildPerson();
  const fields = parseForm(initial, { birth: "abt 1931" }).data;
  expect(applyPersonEdit({ ...initial, notes: "Synced" }, initial, fields)).toEqual({
    ...initial,
    notes: "Synced",
    birthDate: "1931",
    birthQualifier: "about",
  });
});

test("removes a cleared date with its qualifier", () => {
  const person = buildPerson({ birthDate: "1931", birthQualifier: "about" });
  expect(applyPersonEdit(person, person, parseForm(person, { birth: "" }).data)).toEqual(
    buildPerson({ id: person.id }),
  );
});

test.each([
  ["Oak Hill Cemetery", 38.9],
  ["Rock Creek", undefined],
  ["", undefined],
])("with the burial place changed to %j, has the latitude %s", (burialPlace, expectedLatitude) => {
  const person = buildPerson({ burialPlace: "Oak Hill", burialLat: 38.9, burialLng: -77 });
  expect(applyPersonEdit(person, person, parseForm(person, { burialPlace }).data).burialLat).toBe(expectedLatitude);
});
