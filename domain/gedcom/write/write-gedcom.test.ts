import { range, uniqBy } from "es-toolkit";
import fc from "fast-check";
import { readGedcom as readWithPeer } from "read-gedcom";
import { expect, test } from "vitest";
import { readBytes } from "@/test/support/gedcom-files";
import { buildPerson, buildRelation } from "@/test/support/record-builders";
import { sanitizeText } from "../../records";
import { writeGedcom } from "./write-gedcom";

const ana = buildPerson({ id: "1", sex: "female" });
const luis = buildPerson({ id: "2", givenName: "Luis", sex: "male" });

function writeText(records) {
  return writeGedcom({ people: [ana], relations: [], burials: [], ...records });
}

function readBack(records) {
  return readBytes(Buffer.from(writeText(records)));
}

function getPairKey({ kind, fromPersonId, toPersonId }) {
  return `${kind} ${kind === "parent" ? [fromPersonId, toPersonId] : [fromPersonId, toPersonId].sort()}`;
}

function describeRelations(relations) {
  return relations.map((relation) => `${getPairKey(relation)} ${relation.nature}`).sort();
}

function createTextArbitrary(maxLength) {
  const syntax = fc.constantFrom(
    " ",
    "\n",
    "\t",
    "@",
    "@N1@",
    "/",
    ",",
    "\n0 TRLR",
    "<br>",
    "&amp;",
    "e\u0301",
    "\u2028",
  );
  const unit = fc.oneof(syntax, fc.string({ unit: "binary", maxLength: 2 }));
  return fc.string({ unit, maxLength, size: "max" }).map(sanitizeText);
}

function createOptionalTextArbitrary(maxLength) {
  return createTextArbitrary(maxLength).map((text) => text || undefined);
}

test("any text in a person's fields reads back unchanged", async () => {
  const personArbitrary = fc.record({
    id: fc.constant("1"),
    givenName: createTextArbitrary(4),
    familyName: createTextArbitrary(4),
    birthName: createOptionalTextArbitrary(2),
    birthPlace: createOptionalTextArbitrary(60),
    burialPlace: createOptionalTextArbitrary(6),
    notes: createOptionalTextArbitrary(200),
  });
  await fc.assert(
    fc.asyncProperty(personArbitrary, async (person) => {
      expect((await readBack({ people: [person] })).people).toEqual([person]);
    }),
    { numRuns: 500 },
  );
});

test.each(["@N1@", `a${" ".repeat(600)}b`, "@".repeat(600), "😀".repeat(600), "word ".repeat(300).trim()])(
  "the note of case %# reads back unchanged, from lines of at most 255 bytes",
  async (notes) => {
    const people = [{ ...ana, notes }];
    const lineSizes = writeText({ people })
      .split("\n")
      .map((line) => Buffer.byteLength(line) + 1);
    expect(Math.max(...lineSizes)).toBeLessThanOrEqual(255);
    expect((await readBack({ people })).people).toEqual(people);
  },
);

test("does not wrap a line next to a space", () => {
  expect(writeText({ people: [{ ...ana, notes: "word ".repeat(300) }] })).not.toMatch(/ \r|CONC {2}/);
});

test("dates read back with their precision and qualifiers", async () => {
  const people = [
    { ...ana, birthDate: "0931-03", birthQualifier: "about", deathDate: "1004-11-02", deathQualifier: "before" },
    { ...luis, birthDate: "1928", birthQualifier: "after" },
  ];
  expect((await readBack({ people })).people).toEqual(people);
});

test("any set of relations reads back unchanged and without warnings", async () => {
  const people = range(7).map((index) => buildPerson({ id: String(index + 1), sex: ["female", "male"][index % 3] }));
  const idArbitrary = fc.constantFrom(...people.map((person) => person.id));
  const relationArbitrary = fc
    .record({
      kind: fc.constantFrom("parent", "spouse", "sibling"),
      fromPersonId: idArbitrary,
      toPersonId: idArbitrary,
      nature: fc.constantFrom(undefined, undefined, "adoptive", "step", "foster"),
    })
    .filter((relation) => relation.fromPersonId !== relation.toPersonId)
    .map((relation) => (relation.kind === "parent" ? relation : { ...relation, nature: undefined }));
  await fc.assert(
    fc.asyncProperty(fc.array(relationArbitrary, { maxLength: 50, size: "max" }), async (candidates) => {
      const relations = uniqBy(candidates, getPairKey);
      const contents = await readBack({ people, relations });
      expect(describeRelations(contents.relations)).toEqual(describeRelations(relations));
      expect(contents.warnings).toEqual([]);
    }),
  );
});

test("omits duplicate and dangling relations", async () => {
  const relations = [
    buildRelation("spouse", ana, luis),
    buildRelation("spouse", luis, ana),
    buildRelation("parent", { id: "9" }, ana),
  ];
  expect((await readBack({ people: [ana, luis], relations })).relations).toMatchObject([{ kind: "spouse" }]);
});

test("treats null fields as absent", async () => {
  const nullFields = {
    birthName: null,
    birthDate: null,
    deathPlace: null,
    burialLat: null,
    burialLng: null,
    notes: null,
  };
  expect((await readBack({ people: [{ ...ana, ...nullFields }] })).people).toEqual([ana]);
});

test("a grave's burial replaces the person's own burial place", async () => {
  const burials = [{ personId: "1", place: "Oak Hill", lat: -38.912345678, lng: 77.058 }];
  expect((await readBack({ people: [{ ...ana, burialPlace: "Lima" }], burials })).burials).toEqual(burials);
});

test("an independent parser finds the wife and her burial", () => {
  const burials = [{ personId: "1", place: "Père Lachaise" }];
  const text = writeText({ people: [ana, luis], relations: [buildRelation("spouse", ana, luis)], burials });
  const wife = readWithPeer(new TextEncoder().encode(text).buffer).getFamilyRecord().getWife().getIndividualRecord();
  expect(wife.getName().value()).toEqual(["Ana /Reyes/"]);
  expect(wife.getEventBurial().getPlace().value()).toEqual(["Père Lachaise"]);
});
