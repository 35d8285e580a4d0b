import { expect, test } from "vitest";
import { buildPerson } from "@/test/support/record-builders";
import { indexPeople } from "./people-search";
import { findLikelyDuplicates } from "./person-duplicates";

const recorded = buildPerson({ givenName: "Ana María", birthName: "de la Vega", birthDate: "1931-03-14" });
const searchPeople = (text) =>
  indexPeople([recorded])
    .search(text)
    .map(() => recorded);

test.each([
  [{}, true],
  [{ givenName: "ana maria", birthDate: "1932" }, true],
  [{ familyName: "De La Vega" }, true],
  [{ birthDate: "1935", birthQualifier: "about" }, true],
  [{ birthDate: "1958" }, false],
  [{ deathDate: "1900" }, false],
  [{ givenName: "Ana Sofía" }, false],
  [{ familyName: "" }, false],
  [{ id: recorded.id }, false],
])("decides whether case %# is a duplicate", (fields, isDuplicate) => {
  expect(findLikelyDuplicates(buildPerson(fields), searchPeople)).toEqual(isDuplicate ? [recorded] : []);
});
