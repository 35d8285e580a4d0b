import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { personSchema } from "../records";
import { readInscription } from "./read-inscription";

const CURRENT_YEAR = 2026;

/** `text` separates lines with " | ". Each person is returned as "given/family/birth/death". */
function readPeople(text) {
  return readInscription(text.split(" | "), CURRENT_YEAR).people.map((person) =>
    [person.givenName, person.familyName, person.birthDate, person.deathDate].join("/"),
  );
}

describe("names", () => {
  test.each([
    ["ANA REYES | 1931 – 2004", "Ana/Reyes/1931/2004"],
    ["IN LOVING MEMORY | OF | ANA REYES | 1931-2004 | REST IN PEACE", "Ana/Reyes/1931/2004"],
    ["GONE BUT NOT FORGOTTEN | ANA REYES | 1931-2004 | THE LORD IS MY SHEPHERD", "Ana/Reyes/1931/2004"],
    ["ANA | REYES | 1931-2004", "Ana/Reyes/1931/2004"],
    ["ANA M. | REYES | 1931-2004", "Ana M./Reyes/1931/2004"],
    ["REYES | ANA M. | 1931-2004", "Ana M./Reyes/1931/2004"],
    ["1931 ANA REYES 2004", "Ana/Reyes/1931/2004"],
    ["1931 - 2004 | ANA REYES", "Ana/Reyes/1931/2004"],
    ["IN MEMORY OF ANA REYES", "Ana/Reyes//"],
    ['LUIS "LOU" REYES JR. | SGT US ARMY | WORLD WAR II | 1920 1997', "Luis/Reyes/1920/1997"],
    ["Rev. Owen Pryce M.A. of Bath who died at Dover 1901", "Owen/Pryce//1901"],
    ["SEÁN McCANN-O'BRIEN 1901-1950", "Seán/McCann-O'Brien/1901/1950"],
    ["Jan van der Berg 1901-1950", "Jan/van der Berg/1901/1950"],
    ["PRECIOUS LORD TAKE MY HAND | ANA REYES | 1931-2004", "Ana/Reyes/1931/2004"],
    ["ERECTED BY | LUIS VIDAL | IN MEMORY OF | ANA | 2004", "Ana///2004"],
    ["Eva Reyes died in infancy | Ana Reyes died 2004", "Ana/Reyes//2004"],
    ["Wm. H. Ashby | Co. B 12 Ohio Inf | 1840 - 1911", "Wm H./Ashby/1840/1911"],
    ["HOPE LOVE 1901-1950", "Hope/Love/1901/1950"],
    ["VERA MAY 1911-1976", "Vera/May/1911/1976"],
    ["JULIA CHILD | 1912-2004", "Julia/Child/1912/2004"],
    ["Ś.P. | ŁUCJA WÓJCIK | UR. 8 STYCZNIA 1913 | ZM. 4 MAJA 1985", "Łucja/Wójcik/1913-01-08/1985-05-04"],
    ["Hier ruht in Gott | Karl Weiß | * 14.3.1901 † 21.11.1977", "Karl/Weiß/1901-03-14/1977-11-21"],
  ])("reads %s", (text, expected) => {
    expect(readPeople(text)).toEqual([expected]);
  });

  test.each([
    "ANA REYES | NÉE ORTEGA | 1931-2004",
    "Ana Reyes (nee Ortega) 1931-2004",
    "Ana Reyes geb. Ortega | geb. 1931 gest. 2004",
    "ANA REYES | Z DOMU ORTEGA | 1931-2004",
  ])("reads the birth name in %s", (text) => {
    expect(readInscription(text.split(" | "), CURRENT_YEAR).people).toEqual([
      { givenName: "Ana", familyName: "Reyes", birthName: "Ortega", birthDate: "1931", deathDate: "2004" },
    ]);
  });

  test.each(["", "REST IN PEACE", "MOTHER | 1931-2004", "~ ;: | ii"])("finds nobody in %j", (text) => {
    expect(readPeople(text)).toEqual([]);
  });
});

describe("dates", () => {
  test.each([
    ["JUNE 6, 1924 | SEPT. 25, 1935", "1924-06-06/1935-09-25"],
    ["who fell asleep on the 3rd of May 1902 aged 73", "/1902-05-03"],
    ["DIED 2004 | BORN 1931", "1931/2004"],
    ["l931 - 2OO4", "1931/2004"],
    ["1931 -", "1931/"],
    ["3.4.1931 - 5.6.2004", "1931/2004"],
    ["FEB 31, 1931 - 2004", "1931/2004"],
    ["BORN 1931 | MARRIED 1955 | DIED 2004", "1931/2004"],
    ["1931 - 2904", "1931/"],
    ["1981 - 1954", "/1954"],
  ])("reads %s", (text, expected) => {
    expect(readPeople(`ANA REYES | ${text}`)).toEqual([`Ana/Reyes/${expected}`]);
  });

  test("lists the years from 1700 to the current year", () => {
    expect(readInscription(["1699 1700 2026 2027 19310"], CURRENT_YEAR).years).toEqual([1700, 2026]);
  });
});

describe("relatives", () => {
  test.each([
    "ANA | BELOVED WIFE OF | LUIS REYES | 1931-2004",
    "Ana, daughter of Luis and Pilar Reyes, 1931-2004",
    "ANA REYES | MOTHER OF ELENA VIDAL | 1931-2004",
  ])("suggests only the buried person in %s", (text) => {
    expect(readPeople(text)).toEqual(["Ana/Reyes/1931/2004"]);
  });

  test.each([
    "REYES | LUIS | 1928-1997 | ANA | 1931-2004",
    "REYES | FATHER | LUIS | 1928-1997 | MOTHER | ANA | 1931-2004",
    "FAMILIA REYES | LUIS 1928-1997 | ANA 1931-2004",
    "LUIS 1928-1997 | ANA 1931-2004 | REYES",
    "REYES | LUIS | ANA | 1928-1997 | 1931-2004",
    "REYES | LUIS | ANA | 1928 1931 | 1997 2004",
    "LUIS AND ANA REYES | 1928-1997 1931-2004",
    "In memory of Luis Reyes 1928-1997, also of Ana, widow of the above, 1931-2004",
  ])("shares the family name in %s", (text) => {
    expect(readPeople(text)).toEqual(["Luis/Reyes/1928/1997", "Ana/Reyes/1931/2004"]);
  });

  test("takes a wife's two names for given names", () => {
    expect(readPeople("Luis Reyes died 1997 and his wife Ana Pilar died 2004")[1]).toBe("Ana Pilar/Reyes//2004");
  });

  test("keeps the family name of a husband who is not tied to the person before him", () => {
    expect(readPeople("ANA REYES 2004 | HENRY ASHBY | BELOVED HUSBAND | 1951")[1]).toBe("Henry/Ashby//1951");
  });

  test("keeps an inflected family name", () => {
    expect(readPeople("JAN KOWALSKI 1928-1997 | ŻONA | EWA KOWALSKA 1931-2004")[1]).toBe("Ewa/Kowalska/1931/2004");
  });

  test("lists a relative among the other names", () => {
    expect(readInscription(["ANA WIFE OF LUIS REYES 2004"], CURRENT_YEAR).names).toEqual(["Ana", "Luis Reyes"]);
  });
});

test("every suggested person is a valid record", () => {
  const words = 'ANA REYES wife of née and born died MAY 31 1931 2004 - , van J. ( " † constructor'.split(" ");
  const line = fc
    .array(fc.oneof(fc.constantFrom(...words), fc.string({ unit: "binary" })))
    .map((parts) => parts.join(" "));
  const schema = personSchema.omit({ id: true, updatedAt: true });
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const { people } = readInscription(lines, CURRENT_YEAR);
      expect(people.map((person) => schema.parse(person))).toEqual(people);
    }),
  );
});

test.each(["NÉE", "WIFE OF LUIS"])("ignores text after %s that is too long for a name field", (marker) => {
  const lines = [`ANA REYES ${marker} ${"ORTEGA".repeat(40)}`, "1931 - 2004"];
  expect(readInscription(lines, CURRENT_YEAR).people).toEqual([
    { givenName: "Ana", familyName: "Reyes", birthDate: "1931", deathDate: "2004" },
  ]);
});
