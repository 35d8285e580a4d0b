import { range } from "es-toolkit";
import fc from "fast-check";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { buildGedcomText, FAMILY_RECORDS, readBytes, readRecords } from "@/test/support/gedcom-files";
import { personSchema } from "../../records";
import { UserFacingError } from "../../user-facing-error";
import { assertGedcomSize } from "../limits";

const FAMILY_TEXT = buildGedcomText(FAMILY_RECORDS);

/** `name` has one character per byte. */
function readRawName(name, label) {
  return readBytes(Buffer.from(buildGedcomText(`0 @I1@ INDI | 1 NAME ${name}`, `1 CHAR ${label}`), "latin1"));
}

describe("lines", () => {
  test.each([
    ["CRLF", FAMILY_TEXT.replaceAll("\n", "\r\n")],
    ["CR", FAMILY_TEXT.replaceAll("\n", "\r")],
    ["LFCR", FAMILY_TEXT.replaceAll("\n", "\n\r")],
    ["blank lines", `\n${FAMILY_TEXT.replaceAll("\n", "\n \n")}`],
    ["indentation", FAMILY_TEXT.replaceAll("\n", "\n\t  ")],
    ["trailing spaces", FAMILY_TEXT.replaceAll("\n", "  \n")],
    ["doubled spaces", FAMILY_TEXT.replaceAll(" ", "  ")],
    ["no-break spaces", FAMILY_TEXT.replace("2 PLAC Glenwood ", "2\u00a0PLAC\u00a0Glenwood\u00a0")],
    ["decomposed accents", FAMILY_TEXT.normalize("NFD")],
    ["no final line break", FAMILY_TEXT.trimEnd()],
    ["a DOS end-of-file mark", `${FAMILY_TEXT}\x1a`],
  ])("reads a file with %s like a clean one", async (_variant, text) => {
    expect(await readBytes(Buffer.from(text))).toEqual(await readBytes(Buffer.from(FAMILY_TEXT)));
  });

  test("keeps the last record of a file without a trailer, and warns", async () => {
    expect(await readBytes(Buffer.from("0 HEAD\n0 @I1@ INDI\n1 NAME Ana"))).toMatchObject({
      people: [{ givenName: "Ana" }],
      warnings: [{ kind: "missingTrailer" }],
    });
  });

  test("skips a malformed line, and warns", async () => {
    expect(await readRecords("0 @I1@ INDI | 1 NAME Ana | ??? | 1 SEX F")).toMatchObject({
      people: [{ givenName: "Ana", sex: "female" }],
      warnings: [{ kind: "malformedLine", count: 1 }],
    });
  });

  test("does not give the date under a malformed line to the previous event", async () => {
    const { people } = await readRecords("0 @I1@ INDI | 1 BIRT | ? DEAT | 2 DATE 2004");
    expect(people[0].birthDate).toBeUndefined();
  });

  test("keeps people whose xref is missing or repeated", async () => {
    const { people } = await readRecords("0 INDI | 1 NAME A | 0 @I1@ INDI | 1 NAME B | 0 @I1@ INDI | 1 NAME C");
    expect(people.map((person) => person.givenName)).toEqual(["A", "B", "C"]);
  });

  test("counts the structures that it does not import", async () => {
    const { warnings } = await readRecords([
      "0 @I1@ INDI | 1 OCCU Nurse | 1 _MILT Navy | 1 _UID 7 | 1 SOUR @S1@ | 1 OBJE | 2 FILE a.jpg",
      "0 @F1@ FAM | 1 DIV Y | 0 @S1@ SOUR",
    ]);
    expect(warnings).toEqual([
      { kind: "omittedFact", count: 2 },
      { kind: "omittedMedia", count: 1 },
      { kind: "omittedFamilyFact", count: 1 },
      { kind: "omittedSource", count: 1 },
    ]);
  });

  test("produces people that the schema leaves unchanged, from any sequence of lines", async () => {
    const tag = fc.constantFrom(..."INDI FAM NAME SURN _MARNM BIRT BURI DATE PLAC ADDR NOTE CONC CONT FAMC".split(" "));
    const value = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("@I1@", "1900", "a /b/ \0", "😀".repeat(300)),
    );
    const line = fc.tuple(fc.nat(3), tag, value).map((parts) => parts.join(" "));
    const fieldsSchema = personSchema.omit({ id: true, updatedAt: true });
    await fc.assert(
      fc.asyncProperty(fc.array(line, { minLength: 20, maxLength: 40 }), async (lines) => {
        for (const { id, ...fields } of (await readRecords(["0 @I1@ INDI", ...lines])).people) {
          expect(fieldsSchema.parse(fields)).toEqual(fields);
        }
      }),
    );
  });
});

describe("encodings", () => {
  test.each([
    ["UTF-8", "utf8", false, "Łucja 李"],
    ["ANSI", "utf8", true, "Łucja 李"],
    ["UNICODE", "utf16le", true, "Łucja 李"],
    ["UNICODE", "utf16be", true, "Łucja 李"],
    ["UNICODE", "utf16le", false, "Łucja 李"],
    ["UNICODE", "utf16be", false, "Łucja 李"],
    ["ANSI", "cp1252", false, "Œdipe Müller"],
    ["windows-1250", "cp1250", false, "Łucja"],
    ["CP1251", "cp1251", false, "Ольга"],
    ["IBMPC", "cp437", false, "Müller"],
    ["MACINTOSH", "macintosh", false, "Müller"],
  ])("reads CHAR %s stored as %s (byte-order mark: %s)", async (label, encoding, addBOM, name) => {
    const text = buildGedcomText(`0 @I1@ INDI | 1 NAME ${name}`, `1 CHAR ${label}`);
    expect((await readBytes(iconv.encode(text, encoding, { addBOM }))).people[0].givenName).toBe(name);
  });

  test.each([
    ["ANSEL", "\xa1ucja S\xb2ren", "Łucja Søren"],
    ["ANSEL", "Dvo\xe9r\xe2ak Nguy\xe3\xe4en", "Dvořák Nguyễn"],
    ["ANSEL", "Tom\xe2 | 2 CONC as", "Tomás"],
    ["UTF-8", "Tom\xc3 | 2 CONC \xa1s", "Tomás"],
    ["UTF-8", "\xe6\x9d\r\n2 CONC \x8e", "李"],
  ])("decodes the %s bytes %j as %s", async (label, rawName, expected) => {
    expect((await readRawName(rawName, label)).people[0].givenName).toBe(expected);
  });

  test("warns about bytes that are invalid in the declared encoding", async () => {
    expect((await readRawName("M\xfcller", "UTF-8")).warnings).toEqual([{ kind: "undecodableCharacter", count: 1 }]);
  });

  test("reads lines and characters that span two chunks", async () => {
    const name = "李".repeat(100);
    const { people } = await readRecords(range(1000).map(() => `0 INDI | 1 NAME ${name}`));
    expect(people.map((person) => person.givenName)).toEqual(Array(1000).fill(name));
  });
});

describe("refusals", () => {
  test.each([
    ["", "empty"],
    ["PK\x03\x04data", "ZIP archive"],
    ["name,born\nAna,1931", "not a GEDCOM file"],
    ["\xff\xd8\xff\xe0\x00\x10JFIF", "not a GEDCOM file"],
    ["0 HEAD\n1 CHAR RUNES\n", "unknown character set “RUNES”"],
  ])("refuses %j as %s", async (text, expectedCause) => {
    const error = await readBytes(Buffer.from(text, "latin1")).catch((reason) => reason);
    expect(error).toBeInstanceOf(UserFacingError);
    expect(error.message).toContain(expectedCause);
  });

  test("refuses a file over the size limit", () => {
    expect(() => assertGedcomSize(100_000_001)).toThrow("more than 100 MB");
  });

  test.each([
    ["100,000 people", () => "0 INDI\n".repeat(100_001)],
    ["100,000 lines in one record", () => `0 INDI\n${"1 AFN\n".repeat(120_000)}`],
    [
      "50,000,000 characters of notes",
      () => `0 @N@ NOTE ${"x".repeat(100_000)}\n${"0 INDI\n1 NOTE @N@\n".repeat(501)}`,
    ],
  ])("refuses more than %s", async (limit, createRecords) => {
    await expect(readRecords(createRecords())).rejects.toThrow(`more than ${limit}`);
  });
});

describe("progress", () => {
  const bytes = Buffer.from(buildGedcomText("0 INDI | 1 NAME Ana /Reyes/\n".repeat(5000)));

  test("rises to 1", async () => {
    const fractions = [];
    await readBytes(bytes, (fraction) => fractions.push(fraction));
    expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
    expect(fractions[0]).toBeLessThan(0.5);
    expect(fractions.at(-1)).toBe(1);
  });

  test("a rejection from the handler cancels the read", async () => {
    await expect(readBytes(bytes, () => Promise.reject(new Error("cancelled")))).rejects.toThrow("cancelled");
  });
});
