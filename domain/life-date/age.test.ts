import { expect, test } from "vitest";
import { formatAgeAtDeath } from "./age";
import { createLifeDateFields } from "./life-date";
import { parseLifeDate } from "./parse";

test.each([
  ["14 Mar 1931", "14 Mar 2004", "73"],
  ["14 Mar 1931", "13 Mar 2004", "72"],
  ["Mar 1931", "Feb 2004", "72"],
  ["Mar 1931", "14 Mar 2004", "72 or 73"],
  ["1931", "2004", "72 or 73"],
  ["abt 1901", "1969", "about 68"],
  ["14 Mar 1931", "20 Aug 1931", "5 months"],
  ["25 Feb 1932", "2 Mar 1932", "6 days"],
  ["14 Mar 1931", "1931", "under 1"],
  ["before 1901", "1969", null],
  ["1931", "1930", null],
  ["", "2004", null],
])("formats the age from %j to %j as %j", (birthText, deathText, expectedAge) => {
  const person = createLifeDateFields(parseLifeDate(birthText).value, parseLifeDate(deathText).value);
  expect(formatAgeAtDeath(person)).toBe(expectedAge);
});
