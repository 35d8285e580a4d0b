import { expect, test } from "vitest";
import { listAnniversaryItems } from "./person-list";

test.each([
  ["2026-12-20", { deathDate: "2025-12-20" }, ["Today: Died 1 year ago"]],
  ["2026-12-20", { birthDate: "1927-01-19" }, ["19 January: Born 100 years ago"]],
  ["2026-12-20", { birthDate: "1927-01-20", deathDate: "2000-12-19" }, []],
  ["2026-12-20", { birthDate: "1927-01", deathDate: "2000-12-21", deathQualifier: "about" }, []],
  ["2027-02-27", { birthDate: "1932-02-29" }, ["Tomorrow: Born 95 years ago"]],
  ["2028-02-27", { birthDate: "1932-02-29" }, ["29 February: Born 96 years ago"]],
  [
    "2027-03-01",
    { birthDate: "1937-03-14", deathDate: "2007-03-05" },
    ["5 March: Died 20 years ago", "14 March: Born 90 years ago"],
  ],
])("on %s lists the anniversaries of %j", (today, person, expectedRows) => {
  const items = listAnniversaryItems([person], today);
  expect(items.map(({ section, detail }) => `${section}: ${detail}`)).toEqual(expectedRows);
});
