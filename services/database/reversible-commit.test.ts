import { beforeEach, expect, test } from "vitest";
import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { buildPerson } from "@/test/support/record-builders";
import { openLocalDatabase } from "./local-database";
import { commitReversibly } from "./reversible-commit";

const person = buildPerson();
const renaming = { save: { people: [{ ...person, givenName: "Anita" }] } };

let database;

const listPeople = () => database.records.getState().people.list();

beforeEach(async () => {
  database = await openLocalDatabase({ storage: createMemoryStorage(), keyPrefix: "a/" });
  await database.commit({ save: { people: [person] } });
});

test.each([
  ["an edit", renaming],
  ["an insertion", { save: { people: [buildPerson()] } }],
  ["a deletion", { delete: { people: [person.id] } }],
])("reverts %s", async (_name, transaction) => {
  const revertCommit = await commitReversibly(database, transaction);
  await revertCommit();
  expect(listPeople()).toMatchObject([person]);
});

test("reverts a commit that the server has acknowledged", async () => {
  const revertCommit = await commitReversibly(database, renaming);
  await database.applyServerVersions({ people: structuredClone(listPeople()) });
  await revertCommit();
  expect(listPeople()).toMatchObject([person]);
});

test("keeps an edit that synced after the commit", async () => {
  const revertCommit = await commitReversibly(database, renaming);
  const syncedPerson = { ...person, notes: "From another phone", updatedAt: "2999-01-01T00:00:00.000Z" };
  await database.applyServerVersions({ people: [syncedPerson] });
  await expect(revertCommit()).rejects.toThrow("can no longer be undone");
  expect(listPeople()).toEqual([syncedPerson]);
});
