import { describe, expect, test } from "vitest";
import { readPerson, readRecords } from "@/test/support/gedcom-files";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "../../records";

const UNNAMED = { givenName: "", familyName: "" };
const VERSION_7_HEADER = "1 GEDC | 2 VERS 7.0";

describe("names", () => {
  test.each([
    ["Ana  Maria /Reyes/", "Ana Maria", "Reyes"],
    ["Ana/Reyes/", "Ana", "Reyes"],
    ["Ana /Reyes", "Ana", "Reyes"],
    ["Ana //", "Ana", ""],
    ["/Wang/ Xiaoming", "Xiaoming", "Wang"],
    ["Ann/Anna /Meier/Meyer/", "Ann/Anna", "Meier/Meyer"],
    ["Ana Reyes | 2 SURN Reyes", "Ana", "Reyes"],
    [" | 2 GIVN Ana | 2 SURN Reyes", "Ana", "Reyes"],
    ["Jan /van Dijk/ | 2 SPFX van | 2 SURN Dijk", "Jan", "van Dijk"],
  ])("reads NAME %s", async (value, givenName, familyName) => {
    expect(await readPerson(`1 NAME ${value}`)).toEqual({ givenName, familyName });
  });

  test.each([
    "1 NAME Ana /Ortega/ | 2 _MARNM Reyes",
    "1 NAME Ana /Ortega/ | 2 _MARNM Ana /Reyes/",
    "1 NAME Ana /Ortega/ | 1 NAME /Reyes/ | 2 TYPE MARRIED",
    "1 NAME Ana /Reyes/ | 1 NAME Ana /Ortega/ | 2 TYPE maiden",
    "1 NAME Ana /Reyes/ | 2 TYPE married | 1 NAME Ana /Ortega/ | 2 TYPE birth",
  ])("reads the birth and married names of %s", async (lines) => {
    expect(await readPerson(lines)).toEqual({ givenName: "Ana", familyName: "Reyes", birthName: "Ortega" });
  });

  test.each([
    ["1 NAME Luis /Reyes/ Jr.", "Full name: Luis Reyes Jr."],
    ["1 NAME Luis /Reyes/ | 2 NPFX Dr. | 2 NSFX III", "Full name: Dr. Luis Reyes III"],
    ["1 NAME Luis /Reyes/ | 2 NICK Lucho", "Also known as: Lucho"],
    ["1 NAME Luis /Reyes/ | 1 NAME Louis /King/", "Also known as: Louis King"],
  ])("keeps the rest of %s in the notes", async (lines, notes) => {
    expect(await readPerson(lines)).toEqual({ givenName: "Luis", familyName: "Reyes", notes });
  });

  test("shortens a name over the limit and keeps all of it in the notes", async () => {
    const name = "a".repeat(MAX_NAME_LENGTH + 1);
    const person = await readPerson(`1 NAME ${name}`);
    expect(person.givenName).toHaveLength(MAX_NAME_LENGTH);
    expect(person.notes).toBe(`Given names: ${name}`);
  });
});

describe("births and deaths", () => {
  test.each([
    ["14 MAR 1931", "1931-03-14", undefined],
    ["27 June 1885", "1885-06-27", undefined],
    ["   MAR  931", "0931-03", undefined],
    ["1931-03", "1931-03", undefined],
    ["Abt. 1809", "1809", "about"],
    ["EST 1809", "1809", "about"],
    ["BEF 2 JAN 1900", "1900-01-02", "before"],
    ["AFT GREGORIAN 1900", "1900", "after"],
    ["@#DGREGORIAN@ 1 JAN 1900", "1900-01-01", undefined],
  ])("reads the date %s", async (text, birthDate, birthQualifier) => {
    expect(await readPerson(`1 BIRT | 2 DATE ${text}`)).toEqual({ ...UNNAMED, birthDate, birthQualifier });
  });

  test.each([
    "BET 1900 AND 1910",
    "FROM 1900",
    "1900-1910",
    "1900-05",
    "12 FEB 1710/11",
    "@#DJULIAN@ 1 JAN 1700",
    "JULIAN 1700",
    "HEBREW 1 TSH 5700",
    "450 B.C.",
    "450 BCE",
    "INT 1900 (from age)",
    "(in infancy)",
    "03/04/1900",
    "31 FEB 1900",
  ])("keeps the date %s as text in the notes", async (text) => {
    expect(await readPerson(`1 DEAT Y | 2 DATE ${text}`)).toEqual({ ...UNNAMED, notes: `Death date: ${text}` });
  });

  test("keeps the phrase of a date", async () => {
    const person = await readPerson("1 BIRT | 2 DATE 1900 | 3 PHRASE Easter 1900", VERSION_7_HEADER);
    expect(person).toMatchObject({ birthDate: "1900", notes: "Birth date as written: Easter 1900" });
  });

  test("uses the first of two births and keeps the second in the notes", async () => {
    const person = await readPerson("1 BIRT | 2 DATE 1900 | 2 PLAC Lyon | 1 BIRT | 2 DATE 1901 | 2 PLAC Nice");
    expect(person).toMatchObject({
      birthDate: "1900",
      birthPlace: "Lyon",
      notes: "Birth date: 1901\nBirth place: Nice",
    });
  });

  test("removes the empty levels of a place", async () => {
    expect((await readPerson("1 BIRT | 2 PLAC , Dayton, , Ohio,")).birthPlace).toBe("Dayton, Ohio");
  });
});

describe("burials", () => {
  test("stores the place and coordinates on the person, without a grave", async () => {
    const contents = await readRecords("0 @I1@ INDI | 1 BURI | 2 PLAC Lima | 3 MAP | 4 LATI S12.05 | 4 LONG W77.04");
    expect(contents.people).toEqual([
      { id: "1", ...UNNAMED, burialPlace: "Lima", burialLat: -12.05, burialLng: -77.04 },
    ]);
    expect(contents.burials).toEqual([{ personId: "1", place: "Lima", lat: -12.05, lng: -77.04 }]);
  });

  test.each([
    "3 MAP | 4 LATI -12.05 | 4 LONG -77.04",
    "3 MAP | 4 LATI S12,05 | 4 LONG W77,04",
    "0 _PLAC Lima | 1 MAP | 2 LATI S12.05 | 2 LONG W77.04",
    "0 _PLAC_DEFN | 1 PLAC Lima | 2 MAP | 3 LATI S12.05 | 3 LONG W77.04",
  ])("reads the coordinates of %s", async (lines) => {
    expect(await readPerson(`1 BURI | 2 PLAC Lima | ${lines}`)).toMatchObject({ burialLat: -12.05, burialLng: -77.04 });
  });

  test.each(["4 LATI N0 | 4 LONG E0", "4 LATI N123 | 4 LONG E200", "4 LATI N12.5"])(
    "ignores the coordinates %s",
    async (lines) => {
      expect(await readPerson(`1 BURI | 2 PLAC Lima | 3 MAP | ${lines}`)).toEqual({ ...UNNAMED, burialPlace: "Lima" });
    },
  );

  test.each([
    "1 BURI Oak Hill, | 2 PLAC Dayton",
    "1 BURI | 2 PLAC Dayton | 2 ADDR Oak Hill",
    "1 BURI Oak Hill | 2 PLAC Oak Hill, Dayton",
  ])("puts the cemetery of %s before the place", async (lines) => {
    expect(await readPerson(lines)).toEqual({ ...UNNAMED, burialPlace: "Oak Hill, Dayton" });
  });

  test("keeps the burial date in the notes", async () => {
    expect((await readPerson("1 BURI | 2 DATE 3 MAY 1900")).notes).toBe("Burial date: 3 MAY 1900");
  });
});

describe("notes", () => {
  test.each([
    [
      "CONC and CONT",
      "1 NOTE She ba | 2 CONC ked  | 2 CONC bread. | 2 CONT | 2 CONT  Daily.",
      "She baked bread.\n\n Daily.",
    ],
    ["a shared note", "1 NOTE @N1@ | 1 NOTE Second | 0 @N1@ NOTE Fir | 1 CONC st", "First\n\nSecond"],
    ["a GEDCOM 7 shared note", "1 SNOTE @N1@ | 1 SNOTE @VOID@ | 0 @N1@ SNOTE First", "First"],
    ["an event's note", "1 BURI | 2 NOTE By the wall", "By the wall"],
    ["the note of a fact that is not imported", "1 OCCU Nurse | 2 NOTE Worked nights", "Worked nights"],
    ["a family's note", "0 @F1@ FAM | 1 WIFE @I1@ | 1 NOTE Met in Lyon", "Met in Lyon"],
    ["a wedding's note", "0 @F1@ FAM | 1 WIFE @I1@ | 1 MARR | 2 NOTE It rained", "It rained"],
    ["a line break without CONT", "1 NOTE One\n2 children died", "One\n2 children died"],
    ["at signs", "1 NOTE a@@b.org, c@d.org", "a@b.org, c@d.org"],
    [
      "HTML",
      '1 NOTE <p>Jos&eacute; &amp; Ana</p><p><a href="https://a.org">Site</a></p>',
      "José & Ana\nSite (https://a.org)",
    ],
    ["angle brackets in plain text", "1 NOTE Wife of <unknown> &c.", "Wife of <unknown> &c."],
  ])("reads %s", async (_description, lines, expected) => {
    expect((await readPerson(lines)).notes).toBe(expected);
  });

  test("unescapes only a leading at sign in GEDCOM 7", async () => {
    expect((await readPerson("1 NOTE @@a @@b", VERSION_7_HEADER)).notes).toBe("@a @@b");
  });

  test("truncates notes over the limit, and warns", async () => {
    const { people, warnings } = await readRecords(`0 @I1@ INDI | 1 NOTE ${"x".repeat(MAX_NOTES_LENGTH + 1)}`);
    expect(people[0].notes).toHaveLength(MAX_NOTES_LENGTH);
    expect(warnings).toEqual([{ kind: "truncatedNotes", count: 1 }]);
  });
});
