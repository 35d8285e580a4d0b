import { beforeEach, describe, expect, test, vi } from "vitest";
import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { writeGedcom } from "@/domain/gedcom";
import { mergeRelations } from "@/domain/person-merge";
import { openLocalDatabase } from "@/services/database/local-database";
import { buildGedcomText, FAMILY_RECORDS } from "@/test/support/gedcom-files";
import { buildGrave, buildPerson } from "@/test/support/record-builders";
import { previewGedcom, saveGedcom } from "./import-file";

vi.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
}));

const FAMILY_TEXT = buildGedcomText(FAMILY_RECORDS);

let storage;
let database;
let options;

function getTables() {
  return database.records.getState();
}

function findPerson(givenName) {
  return getTables()
    .people.list()
    .find((person) => person.givenName === givenName);
}

function listSavedRecords() {
  return [...getTables().people.list(), ...getTables().relations.list()];
}

function previewText(text) {
  const bytes = Buffer.from(text);
  return previewGedcom({ sizeBytes: bytes.length, readBytes: async () => bytes }, database, options);
}

/** Accepts the confident matches, as the screen does by default. */
async function importText(text) {
  const preview = await previewText(text);
  return saveGedcom({ ...preview, matches: preview.matches.filter((match) => match.isConfident) }, database, options);
}

beforeEach(async () => {
  storage = createMemoryStorage();
  database = await openLocalDatabase({ storage, keyPrefix: "a/" });
  options = { signal: new AbortController().signal, onProgress: () => {} };
});

describe("a first import", () => {
  test("a preview saves nothing", async () => {
    await previewText(FAMILY_TEXT);
    expect(storage.values.size).toBe(0);
  });

  test("saves people and relations, and no grave", async () => {
    await importText(FAMILY_TEXT);
    expect(getTables()).toMatchObject({ people: { size: 4 }, relations: { size: 4 }, graves: { size: 0 } });
  });

  test("resolves to a person who has a parent, a spouse and a child", async () => {
    expect(await importText(FAMILY_TEXT)).toBe(findPerson("Ana").id);
  });

  test("a cancellation during the save leaves nothing", async () => {
    const preview = await previewText(FAMILY_TEXT);
    const controller = new AbortController();
    const cancellingOptions = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(saveGedcom(preview, database, cancellingOptions)).rejects.toThrow("aborted");
    expect(storage.values.size).toBe(0);
  });

  test("refuses an oversized file without reading it", async () => {
    const file = { sizeBytes: 2e9, readBytes: vi.fn() };
    await expect(previewGedcom(file, database, options)).rejects.toThrow("more than 100 MB");
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test("names a file that cannot be opened", async () => {
    const file = { sizeBytes: 1, readBytes: () => Promise.reject(new Error("EACCES")) };
    await expect(previewGedcom(file, database, options)).rejects.toThrow("could not be opened");
  });

  test("refuses a file without people", async () => {
    await expect(previewText(buildGedcomText([]))).rejects.toThrow("no people");
  });
});

describe("a repeated import", () => {
  beforeEach(async () => {
    await importText(FAMILY_TEXT);
  });

  async function expectImportToChangeNothing(text) {
    const expected = listSavedRecords();
    await importText(text);
    expect(listSavedRecords()).toEqual(expected);
  }

  test("the same file changes nothing, even after a person was renamed", async () => {
    await database.commit({ save: { people: [{ ...findPerson("Luis"), givenName: "Lucho" }] } });
    await expectImportToChangeNothing(FAMILY_TEXT);
  });

  test("an earlier edit from another device that imported the same file is kept", async () => {
    const editedPerson = { ...findPerson("Luis"), givenName: "Lucho", updatedAt: "2020-01-01T00:00:00.000Z" };
    await database.applyServerVersions({ people: [editedPerson] });
    expect(findPerson("Lucho")).toEqual(editedPerson);
  });

  test("the same file does not restore a link that was removed", async () => {
    await database.commit({ delete: { relations: [getTables().relations.list()[0].id] } });
    await expectImportToChangeNothing(FAMILY_TEXT);
  });

  test("the same file restores a deleted person with their links", async () => {
    const personId = findPerson("Ana").id;
    const relationIds = getTables()
      .relations.listReferencing(personId)
      .map(({ id }) => id);
    await database.commit({ delete: { people: [personId], relations: relationIds } });
    await importText(FAMILY_TEXT);
    expect(getTables()).toMatchObject({ people: { size: 4 }, relations: { size: 4 } });
  });

  test("the same file does not restore a person who was merged into another", async () => {
    const pair = { survivor: buildPerson({ givenName: "Lucho" }), duplicate: findPerson("Luis") };
    const { moved } = mergeRelations(pair, getTables().relations.listReferencing);
    await database.commit({
      save: { people: [pair.survivor], relations: moved },
      delete: { people: [pair.duplicate.id] },
    });
    await expectImportToChangeNothing(FAMILY_TEXT);
  });

  test("the app's own export changes nothing", async () => {
    await database.commit({ save: { people: [buildPerson({ givenName: "" })] } });
    const { people, relations } = getTables();
    await expectImportToChangeNothing(writeGedcom({ people: people.list(), relations: relations.list(), burials: [] }));
  });

  test("a new download of the same tree changes nothing", async () => {
    const records = [...FAMILY_RECORDS, "0 INDI | 1 NAME Rosa"];
    await importText(buildGedcomText(records, "1 DATE 8 JAN 2027"));
    await expectImportToChangeNothing(buildGedcomText(records, "1 DATE 9 JAN 2027"));
  });

  test("a tree that has grown adds only the new person, linked to the existing parent", async () => {
    await importText(buildGedcomText([...FAMILY_RECORDS, "0 @I5@ INDI | 1 NAME Pilar /Ortega/ | 1 FAMC @F2@"]));
    expect(getTables()).toMatchObject({ people: { size: 5 }, relations: { size: 5 } });
    expect(getTables().relations.listReferencing(findPerson("Pilar").id)).toMatchObject([
      { kind: "parent", fromPersonId: findPerson("Tomás").id },
    ]);
  });
});

describe("namesakes", () => {
  test("two people in one file stay two, although their details are equal", async () => {
    const person = "0 INDI | 1 NAME Luis /Reyes/ | 1 BIRT | 2 DATE 1 MAY 1928";
    await importText(buildGedcomText([person, person]));
    expect(getTables().people.size).toBe(2);
  });

  test.each([
    [{}, [false]],
    [{ birthDate: "1928" }, [false]],
    [{ birthDate: "1928", deathDate: "1997" }, [true]],
    [{ birthDate: "1890" }, []],
  ])("an existing namesake with %j gives matches of confidence %j", async (dates, expected) => {
    await database.commit({ save: { people: [buildPerson({ givenName: "Luis", ...dates })] } });
    expect((await previewText(FAMILY_TEXT)).matches.map((match) => match.isConfident)).toEqual(expected);
  });

  test("an accepted match keeps its grave and gains the file's details", async () => {
    const grave = buildGrave();
    const ana = buildPerson({ birthDate: "1931", graveId: grave.id });
    await database.commit({ save: { people: [ana], graves: [grave] } });
    await saveGedcom(await previewText(FAMILY_TEXT), database, options);
    expect(getTables().people.size).toBe(4);
    expect(findPerson("Ana")).toMatchObject({
      id: ana.id,
      graveId: grave.id,
      birthDate: "1931-03-14",
      birthName: "Ortega",
    });
  });
});
