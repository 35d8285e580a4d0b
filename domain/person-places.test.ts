import { expect, test } from "vitest";
import { suggestPlaces } from "./person-places";

const searchPeople = () => [
  { birthPlace: "London", deathPlace: "Łódź, Poland" },
  { birthPlace: "Oviedo, Spain", burialPlace: "Łódź, Poland" },
];

test.each([
  ["lo", ["Łódź, Poland", "London"]],
  ["pol lodz", ["Łódź, Poland"]],
  ["London", []],
  ["l", []],
])("completes %j", (text, expectedPlaces) => {
  expect(suggestPlaces(text, searchPeople)).toEqual(expectedPlaces);
});
