import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createTables } from "@/test/support/create-tables";
import { buildCemetery, buildGrave, buildPerson, buildPhoto, getPositionAt } from "@/test/support/record-builders";
import { createGraveDraft } from "./grave-draft";
import {
  createDeleteGraveTransaction,
  createSaveCemeteryTransaction,
  createSaveGravesTransaction,
} from "./grave-transactions";

function buildEdit(overrides = {}) {
  return { ...createGraveDraft(randomUUID()), pin: getPositionAt(0, 0), ...overrides };
}

function createTransaction(edits, records = {}) {
  return createSaveGravesTransaction(edits, createTables(records), 0, randomUUID);
}

describe("cemetery", () => {
  test("a grave without one gets an unnamed cemetery centered on its pin", () => {
    const { save } = createTransaction([buildEdit()]);
    expect(save.cemeteries).toMatchObject([
      { id: save.graves[0].cemeteryId, name: "Unnamed cemetery", ...getPositionAt(0, 0), isPublic: false },
    ]);
  });

  test("a typed name matches a nearby cemetery regardless of case, accents and punctuation", () => {
    const cemetery = buildCemetery({ name: "Père-Lachaise" });
    const { save } = createTransaction([buildEdit({ cemeteryName: " pere lachaise" })], { cemeteries: [cemetery] });
    expect(save).toMatchObject({ cemeteries: [], graves: [{ cemeteryId: cemetery.id }] });
  });

  test("a distant cemetery of the same name is not reused", () => {
    const cemetery = buildCemetery(getPositionAt(9000, 0));
    expect(
      createTransaction([buildEdit({ cemeteryName: cemetery.name })], { cemeteries: [cemetery] }).save.cemeteries,
    ).toHaveLength(1);
  });

  test("an accepted suggestion is copied with its center and radius", () => {
    const suggestion = { name: "Rock Creek", ...getPositionAt(200, 0), radiusM: 700 };
    expect(createTransaction([buildEdit({ suggestion })]).save.cemeteries).toMatchObject([suggestion]);
  });

  test("graves saved together share a new cemetery", () => {
    const edits = [buildEdit({ cemeteryName: "Rock Creek" }), buildEdit({ cemeteryName: "Rock Creek" })];
    expect(createTransaction(edits).save.cemeteries).toHaveLength(1);
  });

  test("a new name renames the unnamed cemetery around the pin", () => {
    const cemetery = buildCemetery({ name: "Unnamed cemetery", ...getPositionAt(100, 0) });
    const { save } = createTransaction([buildEdit({ cemeteryName: "Rock Creek" })], { cemeteries: [cemetery] });
    expect(save.cemeteries).toEqual([{ ...cemetery, name: "Rock Creek" }]);
  });

  test("a new name leaves an unnamed cemetery that does not contain the pin", () => {
    const cemetery = buildCemetery({ name: "Unnamed cemetery", ...getPositionAt(500, 0) });
    const { save } = createTransaction([buildEdit({ cemeteryName: "Rock Creek" })], { cemeteries: [cemetery] });
    expect(save.graves[0].cemeteryId).not.toBe(cemetery.id);
  });
});

describe("saving a cemetery", () => {
  test("merges a nearby cemetery of the same name", () => {
    const [cemetery, duplicate] = [buildCemetery(), buildCemetery(getPositionAt(100, 0))];
    const grave = buildGrave({ cemeteryId: duplicate.id });
    const tables = createTables({ cemeteries: [cemetery, duplicate], graves: [grave] });
    expect(createSaveCemeteryTransaction(cemetery, tables)).toEqual({
      save: { cemeteries: [cemetery], graves: [{ ...grave, cemeteryId: cemetery.id }] },
      delete: { cemeteries: [duplicate.id] },
    });
  });

  test.each([
    ["a distant cemetery of the same name", "St Mary", 9000],
    ["another unnamed cemetery", "Unnamed cemetery", 900],
  ])("keeps %s", (_description, name, distanceM) => {
    const cemeteries = [buildCemetery({ name }), buildCemetery({ name, ...getPositionAt(distanceM, 0) })];
    expect(createSaveCemeteryTransaction(cemeteries[0], createTables({ cemeteries })).delete.cemeteries).toEqual([]);
  });
});

describe("editing", () => {
  const grave = buildGrave();
  const person = buildPerson({ graveId: grave.id });
  const original = buildEdit({ id: grave.id, people: [person] });
  const records = { graves: [grave], people: [person] };

  test("an unchanged form saves no record", () => {
    expect(Object.values(createTransaction([{ ...original, original }], records).save).flat()).toEqual([]);
  });

  test("a removed person is kept without the grave", () => {
    expect(createTransaction([{ ...original, people: [], original }], records).save.people).toEqual([
      { ...person, graveId: undefined },
    ]);
  });

  test("a field that sync changed while the form was open is kept", () => {
    const { save } = createTransaction([{ ...original, plotNote: "Row 4", original }], {
      graves: [{ ...grave, notes: "Synced" }],
    });
    expect(save.graves).toMatchObject([{ plotNote: "Row 4", notes: "Synced" }]);
  });

  test("a photo that sync added while the form was open is kept", () => {
    const photos = [buildPhoto({ graveId: grave.id })];
    expect(createTransaction([{ ...original, original }], { ...records, photos }).delete.photos).toEqual([]);
  });

  test("a moved pin stays in a cemetery that was renamed while the form was open", () => {
    const cemetery = buildCemetery({ name: "Rock Creek" });
    const openedDraft = { ...original, cemeteryName: "Oak Hill" };
    const { save } = createTransaction([{ ...openedDraft, pin: getPositionAt(5, 0), original: openedDraft }], {
      cemeteries: [cemetery],
      graves: [{ ...grave, cemeteryId: cemetery.id }],
    });
    expect(save).toMatchObject({ cemeteries: [], graves: [{ cemeteryId: cemetery.id }] });
  });

  test("a manually moved pin loses its GPS accuracy", () => {
    const { save } = createTransaction([{ ...original, pin: getPositionAt(5, 0), original }], records);
    expect(save.graves[0].accuracyM).toBeUndefined();
  });
});

test("deleting a grave deletes its photos and edits no person", () => {
  const grave = buildGrave();
  const photo = buildPhoto({ graveId: grave.id });
  const tables = createTables({ graves: [grave], photos: [photo], people: [buildPerson({ graveId: grave.id })] });
  expect(createDeleteGraveTransaction(grave.id, tables)).toEqual({
    delete: { graves: [grave.id], photos: [photo.id] },
  });
});
