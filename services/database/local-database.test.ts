import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { generateRecords } from "@/dev/samples/generate-records";
import { buildGrave, buildPerson, buildPhoto } from "@/test/support/record-builders";
import { openLocalDatabase } from "./local-database";

const NOW = "2027-01-08T12:00:00.000Z";
const LATER = "2027-01-09T12:00:00.000Z";
const PEOPLE_BUCKET_KEY = "a/records/people/0";

let storage;
let database;

function openDatabase(keyPrefix = "a/") {
  return openLocalDatabase({ storage, keyPrefix, getNowMs: () => Date.parse(NOW) });
}

async function restartDatabase() {
  storage.remainingWriteCount = Infinity;
  database = await openDatabase();
}

function getTables() {
  return database.records.getState();
}

beforeEach(async () => {
  storage = createMemoryStorage();
  database = await openDatabase();
});

describe("commit", () => {
  test("persists a record across a restart", async () => {
    const person = buildPerson();
    await database.commit({ save: { people: [person] } });
    await restartDatabase();
    expect(getTables().people.list()).toEqual([{ ...person, updatedAt: NOW }]);
  });

  test("reports the validated share of a large commit", async () => {
    const fractions = [];
    const people = range(5000).map(() => buildPerson());
    await database.commit({ save: { people } }, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([0.4, 0.8, 1]);
  });

  test("saves nothing when it is aborted during validation", async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(database.commit({ save: generateRecords(2500) }, options)).rejects.toThrow("aborted");
    await restartDatabase();
    expect(database.countUnsynced()).toBe(0);
  });

  test("isDeleted distinguishes a deleted record from a live or unknown one", async () => {
    const [deleted, live, unknown] = range(3).map(() => buildPerson());
    await database.commit({ save: { people: [deleted, live] } });
    await database.commit({ delete: { people: [deleted.id] } });
    expect([deleted, live, unknown].map(({ id }) => database.isDeleted("people", id))).toEqual([true, false, false]);
  });

  test("stamps an edit later than the edited version when the clock has not advanced", async () => {
    const person = buildPerson();
    await database.commit({ save: { people: [person] } });
    await database.commit({ save: { people: [person] } });
    expect(getTables().people.get(person.id).updatedAt).toBe("2027-01-08T12:00:00.001Z");
  });

  test("removes NUL and unpaired surrogates but keeps complete emoji", async () => {
    const person = buildPerson({ givenName: " A\u0000na\ud83d", notes: "\u{1f56f}" });
    await database.commit({ save: { people: [person] } });
    expect(getTables().people.get(person.id)).toMatchObject({ givenName: "Ana", notes: "\u{1f56f}" });
  });

  test("keeps a deleted record as an unsynced tombstone", async () => {
    const person = buildPerson();
    await database.commit({ save: { people: [person] } });
    await database.commit({ delete: { people: [person.id] } });
    expect(getTables().people.size).toBe(0);
    expect([...database.iterateUnsynced()]).toMatchObject([
      ["people", { id: person.id, deletedAt: expect.any(String) }],
    ]);
  });

  test("updates the foreign key index when a reference changes", async () => {
    const [firstGrave, secondGrave] = [buildGrave(), buildGrave()];
    const person = buildPerson({ graveId: firstGrave.id });
    await database.commit({ save: { people: [person] } });
    expect(getTables().people.listReferencing(firstGrave.id)).toHaveLength(1);
    await database.commit({ save: { people: [{ ...person, graveId: secondGrave.id }] } });
    expect(getTables().people.listReferencing(firstGrave.id)).toHaveLength(0);
    expect(getTables().people.listReferencing(secondGrave.id)).toHaveLength(1);
  });

  test("isolates accounts by key prefix", async () => {
    await database.commit({ save: { people: [buildPerson()] } });
    database = await openDatabase("b/");
    expect(getTables().people.size).toBe(0);
  });

  test("holds 20,000 people with relations and 2,000 graves in values under 256 KB", async () => {
    const records = generateRecords(20_000);
    await database.commit({ save: records });
    await restartDatabase();
    const { people, graves, relations } = getTables();
    expect([people.size, graves.size, relations.size]).toEqual([20_000, 2000, records.relations.length]);
    expect(Math.max(...Array.from(storage.values.values(), (value) => Buffer.byteLength(value)))).toBeLessThan(256_000);
  });

  test("keeps one copy of each record when an edit splits a bucket", async () => {
    const people = range(1000).map(() => buildPerson());
    await database.commit({ save: { people } });
    await database.commit({ save: { people: [{ ...people[5], notes: "x".repeat(90_000) }] } });
    await database.commit({ delete: { people: [people[6].id] } });
    await restartDatabase();
    expect(getTables().people.size).toBe(999);
  });
});

describe("failures", () => {
  test.each(range(9))("a kill after %d writes leaves all of a transaction or none", async (writeCount) => {
    storage.remainingWriteCount = writeCount;
    const [{ status }] = await Promise.allSettled([
      database.commit({ save: { graves: [buildGrave()], people: [buildPerson()] } }),
    ]);
    await restartDatabase();
    const expectedSize = status === "fulfilled" ? 1 : 0;
    expect([getTables().graves.size, getTables().people.size]).toEqual([expectedSize, expectedSize]);
  });

  test.each(range(9))(
    "a transaction interrupted after %d writes does not overwrite a later edit",
    async (writeCount) => {
      const person = buildPerson();
      storage.remainingWriteCount = writeCount;
      await Promise.allSettled([database.commit({ save: { graves: [buildGrave()], people: [person] } })]);
      storage.remainingWriteCount = Infinity;
      await database.commit({ save: { people: [{ ...person, givenName: "Pilar" }] } });
      await restartDatabase();
      expect(getTables().people.get(person.id).givenName).toBe("Pilar");
    },
  );

  test("full storage rejects the commit and leaves memory unchanged", async () => {
    storage.remainingWriteCount = 0;
    await expect(database.commit({ save: { people: [buildPerson()] } })).rejects.toThrow("out of storage");
    expect(getTables().people.size).toBe(0);
  });

  test("rejects a newer format version instead of treating it as corrupt", async () => {
    storage.values.set(PEOPLE_BUCKET_KEY, '{"formatVersion":2}');
    await expect(openDatabase()).rejects.toThrow("newer Candlewalk");
  });
});

describe("a truncated bucket", () => {
  let truncatedValue;

  beforeEach(async () => {
    await database.commit({ save: { people: range(3).map(() => buildPerson()) } });
    await database.setSyncState({ cursor: 40, clockOffsetMs: 0 });
    truncatedValue = storage.values.get(PEOPLE_BUCKET_KEY).slice(0, -20);
    storage.values.set(PEOPLE_BUCKET_KEY, truncatedValue);
    await restartDatabase();
  });

  test("yields its intact records", () => {
    expect(getTables().people.size).toBe(2);
  });

  test("resets the sync cursor", () => {
    expect(database.getSyncState().cursor).toBe(0);
  });

  test("is preserved under another key", () => {
    expect([...storage.values.values()]).toContain(truncatedValue);
  });

  test("is reported only by the first open", async () => {
    expect(database.wasRepaired).toBe(true);
    await restartDatabase();
    expect(database.wasRepaired).toBe(false);
  });
});

describe("applyServerVersions", () => {
  test("marks an acknowledged record as synced", async () => {
    await database.commit({ save: { people: [buildPerson()] } });
    await database.applyServerVersions({ people: getTables().people.list() });
    expect(database.countUnsynced()).toBe(0);
  });

  test("keeps an edit made after the acknowledged version unsynced", async () => {
    const person = buildPerson();
    await database.commit({ save: { people: [person] } });
    const sentVersion = getTables().people.get(person.id);
    await database.commit({ save: { people: [{ ...person, givenName: "Pilar" }] } });
    await database.applyServerVersions({ people: [sentVersion] });
    expect([...database.iterateUnsynced()]).toMatchObject([["people", { givenName: "Pilar" }]]);
  });

  test("keeps the local uploadState when a newer photo version arrives", async () => {
    const photo = buildPhoto();
    await database.commit({ save: { photos: [photo] } });
    await database.applyServerVersions({ photos: [{ ...photo, sortIndex: 3, updatedAt: LATER }] });
    expect(getTables().photos.get(photo.id)).toMatchObject({ sortIndex: 3, uploadState: "pending" });
  });
});
