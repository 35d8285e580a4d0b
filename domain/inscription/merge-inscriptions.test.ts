import { expect, test } from "vitest";
import { formatPersonName } from "../person-name";
import { mergeInscriptions } from "./merge-inscriptions";
import { readInscription } from "./read-inscription";

function mergePeople(...photoLines) {
  return mergeInscriptions(photoLines.map((lines) => readInscription(lines, 2026))).people;
}

test("prefers the more complete reading of a person", () => {
  expect(mergePeople(["ANA REYES"], ["ANA REYES 1931-2004"])).toMatchObject([{ birthDate: "1931" }]);
});

test("merges readings that differ in one misread field", () => {
  expect(mergePeople(["ANA REYES 1931-2004"], ["ANA RFYES 1931-2004"]).map(formatPersonName)).toEqual(["Ana Reyes"]);
});

test("keeps a father and a son of the same name", () => {
  expect(mergePeople(["LUIS REYES 1901-1969"], ["LUIS REYES 1928-1997"])).toHaveLength(2);
});

test("keeps twins", () => {
  const lines = ["ANA REYES 1931-1932", "EVA REYES 1931-1932"];
  expect(mergePeople(lines, lines).map(formatPersonName)).toEqual(["Ana Reyes", "Eva Reyes"]);
});
