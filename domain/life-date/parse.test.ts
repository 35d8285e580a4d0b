import fc from "fast-check";
import { expect, test } from "vitest";
import { formatLifeDate } from "./format";
import { parseLifeDate } from "./parse";

test.each([
  ["1931", "1931"],
  ["March 1931", "1931-03"],
  ["3/1931", "1931-03"],
  ["1931-03", "1931-03"],
  ["14 Mar 1931", "1931-03-14"],
  ["14.3.1931", "1931-03-14"],
  ["3/14/1931", "1931-03-14"],
  ["1931-03-04", "1931-03-04"],
  ["3/3/1931", "1931-03-03"],
  ["Sept. 2nd, 1931", "1931-09-02"],
  ["14. März 1931", "1931-03-14"],
  ["\u00a0１９３１ ", "1931"],
  ["742", "0742"],
])("parses %j as %s", (text, expectedDate) => {
  expect(parseLifeDate(text)).toEqual({ status: "valid", value: { date: expectedDate } });
});

test.each([
  ["abt 1931", "about"],
  ["Abt. 1931", "about"],
  ["c.1931", "about"],
  ["1931?", "about"],
  ["before 1931", "before"],
  ["AFT 1931", "after"],
])("parses the qualifier of %j as %s", (text, expectedQualifier) => {
  expect(parseLifeDate(text).value).toEqual({ date: "1931", qualifier: expectedQualifier });
});

test("returns both readings when the day and the month are interchangeable", () => {
  expect(parseLifeDate("3/4/1931")).toEqual({
    status: "ambiguous",
    options: [{ date: "1931-04-03" }, { date: "1931-03-04" }],
  });
});

test.each([
  ["30 Feb 1931", "February 1931 has no day 30."],
  ["29 Feb 1900", "February 1900 has no day 29."],
  ["1931-13", "There is no month 13."],
  ["14/3/31", "four digits"],
  ["1710/11", "Write a date"],
  ["1931-2004", "Write a date"],
  ["spring 1931", "Write a date"],
])("rejects %j with %j", (text, expectedMessage) => {
  expect(parseLifeDate(text)).toEqual({ status: "invalid", message: expect.stringContaining(expectedMessage) });
});

test("parses every formatted date back to the same value", () => {
  const dates = fc.date({ min: new Date("0100-01-01"), max: new Date("2099-12-31"), noInvalidDate: true });
  const qualifiers = fc.constantFrom(undefined, "about", "before", "after");
  fc.assert(
    fc.property(dates, fc.constantFrom(4, 7, 10), qualifiers, (date, length, qualifier) => {
      const lifeDate = { date: date.toISOString().slice(0, length), qualifier };
      expect(parseLifeDate(formatLifeDate(lifeDate)).value).toEqual(lifeDate);
    }),
  );
});
