import { expect, test } from "vitest";
import { buildCemetery, buildGrave, buildPerson } from "@/test/support/record-builders";
import { UNNAMED_CEMETERY } from "./grave";
import { formatFullLifespan } from "./life-date";
import { createSharedGrave } from "./shared-grave";

const CURRENT_YEAR = 2027;

function shareRecords(records) {
  return createSharedGrave({ grave: buildGrave(), people: [], photos: [], ...records }, CURRENT_YEAR);
}

test.each([
  [{ birthDate: "1931-03-14", deathDate: "2004" }, "14 March 1931 – 2004"],
  [{ birthDate: "1958", deathDate: "2027-01" }, "1958 – January 2027"],
  [{ deathDate: "1900", deathQualifier: "about" }, "Died about 1900"],
  [{ birthDate: "1958", deathPlace: "Oviedo" }, "Born 1958"],
  [{ birthDate: "1906" }, "Born 1906"],
  [{ birthDate: "1850", deathDate: "1900", deathQualifier: "after" }, "1850 – after 1900"],
])("shows the dates of %j", (fields, expectedText) => {
  expect(formatFullLifespan(shareRecords({ people: [buildPerson(fields)] }).people[0])).toBe(expectedText);
});

test.each([
  { birthDate: "1958-05-02" },
  { birthDate: "1907" },
  { birthDate: "1905", birthQualifier: "about" },
  { birthDate: "1900", birthQualifier: "after" },
  { birthDate: "1958", burialPlace: "Oak Hill Cemetery" },
  { birthDate: "1958", deathDate: "2099" },
  { birthDate: "1958", deathDate: "2020", deathQualifier: "after" },
])("shows only the name of someone who may be alive: %j", (fields) => {
  expect(shareRecords({ people: [buildPerson(fields)] }).people).toEqual([{ givenName: "Ana", familyName: "Reyes" }]);
});

test("omits the placeholder name of a cemetery", () => {
  expect(shareRecords({ cemetery: buildCemetery({ name: UNNAMED_CEMETERY }) }).cemeteryName).toBeUndefined();
});
