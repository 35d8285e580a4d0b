import { expect, test } from "vitest";
import { parsePersonText } from "./person-text";

const ana = { givenName: "Ana", familyName: "Reyes" };

test.each([
  ["Ana Reyes 1931–2004", { ...ana, birthDate: "1931", deathDate: "2004" }],
  ["ana reyes (1931-2004)", { ...ana, birthDate: "1931", deathDate: "2004" }],
  ["Reyes, Ana, 1931 - 2004", { ...ana, birthDate: "1931", deathDate: "2004" }],
  ["Ana Reyes 1931 2004", { ...ana, birthDate: "1931", deathDate: "2004" }],
  ["Ana Reyes 14 Mar 1931 to 2004-11-02", { ...ana, birthDate: "1931-03-14", deathDate: "2004-11-02" }],
  ["Ana Reyes born abt 1931", { ...ana, birthDate: "1931", birthQualifier: "about" }],
  ["Ana Reyes d. 2004", { ...ana, deathDate: "2004" }],
  ["Ana Reyes 3/4/1931", { ...ana, birthDate: "1931" }],
  ["Ana Reyes née Ortega 1931–", { ...ana, birthName: "Ortega", birthDate: "1931" }],
  ["Theresa May 1956", { givenName: "Theresa", familyName: "May", birthDate: "1956" }],
  ["Jan 1925", { givenName: "Jan", familyName: "", birthDate: "1925" }],
  ["jan van der berg", { givenName: "Jan", familyName: "van der Berg" }],
  ["mary-ann o'brien", { givenName: "Mary-Ann", familyName: "O'Brien" }],
  ["Ana Maria McDonald", { givenName: "Ana Maria", familyName: "McDonald" }],
  ["", { givenName: "", familyName: "" }],
])("parses %j", (text, expectedFields) => {
  expect(parsePersonText(text)).toEqual(expectedFields);
});
