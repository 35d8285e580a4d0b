import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { readRecords } from "@/test/support/gedcom-files";

const FAMILY = "0 @F1@ FAM | 1 HUSB @I1@ | 1 WIFE @I2@ | 1 CHIL @I3@";

/** `lines` continue the record of the third person. Returns entries such as "1 parent 3 step". */
async function readRelations(lines) {
  const { relations } = await readRecords(`0 @I1@ INDI | 0 @I2@ INDI | 0 @I3@ INDI | ${lines}`);
  return relations.map(({ fromPersonId, kind, toPersonId, nature = "" }) =>
    `${fromPersonId} ${kind} ${toPersonId} ${nature}`.trim(),
  );
}

test("reads the spouses and parents of a family", async () => {
  expect(await readRelations(FAMILY)).toEqual(["1 spouse 2", "1 parent 3", "2 parent 3"]);
});

test("reads links that only the people state", async () => {
  const lines = "1 FAMC @F1@ | 0 @I4@ INDI | 1 FAMS @F1@ | 0 @F1@ FAM";
  expect(await readRelations(lines)).toEqual(["4 parent 3"]);
});

test.each([
  [`1 FAMC @F1@ | 2 PEDI adopted | ${FAMILY}`, ["1 parent 3 adoptive", "2 parent 3 adoptive"]],
  [`1 FAMC @F1@ | 2 PEDI FOSTER | ${FAMILY}`, ["1 parent 3 foster", "2 parent 3 foster"]],
  [`1 FAMC @F1@ | 2 PEDI OTHER | 3 PHRASE Stepson | ${FAMILY}`, ["1 parent 3 step", "2 parent 3 step"]],
  [`1 ADOP | 2 FAMC @F1@ | ${FAMILY}`, ["1 parent 3 adoptive", "2 parent 3 adoptive"]],
  [`1 ADOP | 2 FAMC @F1@ | 3 ADOP HUSB | ${FAMILY}`, ["1 parent 3 adoptive", "2 parent 3"]],
  [`${FAMILY} | 2 _FREL Natural | 2 _MREL Step`, ["1 parent 3", "2 parent 3 step"]],
  [`1 FAMC @F1@ | 2 STAT disproven | ${FAMILY}`, []],
])("reads the kind of parent in %s", async (lines, expected) => {
  expect(await readRelations(lines)).toEqual(["1 spouse 2", ...expected]);
});

test("a birth mother stays one when she is also in the adoptive family", async () => {
  const lines = `1 FAMC @F1@ | 2 PEDI adopted | ${FAMILY} | 0 @F2@ FAM | 1 WIFE @I2@ | 1 CHIL @I3@`;
  expect(await readRelations(lines)).toEqual(["1 spouse 2", "1 parent 3 adoptive", "2 parent 3"]);
});

test("links a couple who married twice once", async () => {
  const lines = "0 @F1@ FAM | 1 HUSB @I1@ | 1 WIFE @I2@ | 0 @F2@ FAM | 1 HUSB @I2@ | 1 WIFE @I1@";
  expect(await readRelations(lines)).toEqual(["1 spouse 2"]);
});

test("links two partners with the same role", async () => {
  expect(await readRelations("0 @F1@ FAM | 1 HUSB @I1@ | 1 HUSB @I2@")).toEqual(["1 spouse 2"]);
});

test.each(["1 _NMR", "1 NO MARR", "1 _STAT NOT MARRIED"])("does not link parents as spouses after %s", async (line) => {
  expect(await readRelations(`${FAMILY} | ${line}`)).toEqual(["1 parent 3", "2 parent 3"]);
});

test("links the children of a family without parents as siblings", async () => {
  const lines = "0 @F1@ FAM | 1 HUSB @VOID@ | 1 CHIL @I1@ | 1 CHIL @I2@ | 1 CHIL @I3@";
  expect(await readRelations(lines)).toEqual(["1 sibling 2", "1 sibling 3", "2 sibling 3"]);
});

test("links a very large group of siblings with one relation each", async () => {
  const { relations } = await readRecords(["0 @F1@ FAM", ...range(500).map(() => "0 INDI | 1 FAMC @F1@")]);
  expect(relations).toHaveLength(499);
});

test("omits dangling pointers and self-links, and warns", async () => {
  const records = "0 @I1@ INDI | 1 FAMS @F9@ | 0 @F1@ FAM | 1 HUSB @I1@ | 1 CHIL @I1@ | 1 CHIL @I9@ | 1 CHIL @VOID@";
  expect(await readRecords(records)).toMatchObject({ relations: [], warnings: [{ kind: "invalidLink", count: 3 }] });
});
