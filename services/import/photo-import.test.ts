import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";
import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { formatGroupTitle } from "@/domain/import";
import { openLocalDatabase } from "@/services/database/local-database";
import { createImportStore } from "@/store/import-store";
import { buildImportGroup, buildImportPhoto } from "@/test/support/import-builders";
import { buildGrave, buildPerson } from "@/test/support/record-builders";
import { recognizePhotos } from "./recognize-photos";
import { saveImport } from "./save-import";

vi.mock("@/services/create-id", () => ({ createId: randomUUID }));

/** `paths` holds every temporary and persistent file that exists. */
function createFakePhotoFiles() {
  const paths = new Set();
  return {
    paths,
    createTemporaryJpeg: vi.fn(async () => {
      const uri = randomUUID();
      paths.add(uri);
      return { uri, width: 4, height: 3 };
    }),
    save: vi.fn(async (name, temporaryUri) => paths.add(name).delete(temporaryUri)),
    removeTemporaryFile: async (uri) => paths.delete(uri),
    remove: async (name) => paths.delete(name),
  };
}

function buildTwoGroups(overrides?) {
  return [0, 40].map((eastM) => buildImportGroup([buildImportPhoto(eastM)], overrides));
}

describe("recognizePhotos", () => {
  function setUpRecognition() {
    const photoFiles = createFakePhotoFiles();
    const recognizeLines = vi.fn(async () => ["ANA REYES", "1931-2004"]);
    const controller = new AbortController();
    async function recognizeTitles() {
      const store = createImportStore(buildTwoGroups());
      await recognizePhotos({ photoFiles, textRecognizer: { recognizeLines } }, store, controller.signal);
      return store.getState().groups.map(formatGroupTitle);
    }
    return { photoFiles, recognizeLines, controller, recognizeTitles };
  }

  test("keeps one temporary file at a time", async () => {
    const { photoFiles, recognizeLines, recognizeTitles } = setUpRecognition();
    const fileCounts = [];
    recognizeLines.mockImplementation(async () => {
      fileCounts.push(photoFiles.paths.size);
      return [];
    });
    await recognizeTitles();
    expect(fileCounts).toEqual([1, 1]);
  });

  test("continues after a recognizer failure", async () => {
    const { recognizeLines, recognizeTitles } = setUpRecognition();
    recognizeLines.mockRejectedValueOnce(new Error("Text recognition failed"));
    expect(await recognizeTitles()).toEqual(["Unnamed grave", "Ana Reyes"]);
  });

  test("removes the temporary file after a recognizer failure", async () => {
    const { photoFiles, recognizeLines, recognizeTitles } = setUpRecognition();
    recognizeLines.mockRejectedValue(new Error("Text recognition failed"));
    await recognizeTitles();
    expect(photoFiles.paths.size).toBe(0);
  });

  test("stops after the current photo when it is aborted", async () => {
    const { controller, recognizeTitles } = setUpRecognition();
    const titles = recognizeTitles();
    controller.abort();
    expect(await titles).toEqual(["Ana Reyes", "Not read yet"]);
  });
});

describe("saveImport", () => {
  async function setUpSave() {
    const database = await openLocalDatabase({ storage: createMemoryStorage(), keyPrefix: "test/" });
    const photoFiles = createFakePhotoFiles();
    const controller = new AbortController();
    const confirmMissingPhotos = vi.fn();
    const context = {
      account: { key: "test", database },
      photoFiles,
      peopleLookup: { searchPeople: () => [] },
      suggestCemetery: async () => null,
      confirmMissingPhotos,
    };
    return {
      database,
      photoFiles,
      controller,
      confirmMissingPhotos,
      saveGroups: (groups) => saveImport(groups, context, { signal: controller.signal, onProgress: vi.fn() }),
      countSaved: () => ({ graves: database.records.getState().graves.size, files: photoFiles.paths.size }),
    };
  }

  test("saves nearby graves in one cemetery", async () => {
    const { database, saveGroups } = await setUpSave();
    await saveGroups(buildTwoGroups({ cemeteryName: "Oak Hill" }));
    expect(database.records.getState().cemeteries.list()).toMatchObject([{ name: "Oak Hill" }]);
  });

  test("leaves nothing when it is cancelled", async () => {
    const { controller, saveGroups, countSaved } = await setUpSave();
    const result = saveGroups(buildTwoGroups());
    controller.abort();
    expect(await result).toBe(false);
    expect(countSaved()).toEqual({ graves: 0, files: 0 });
  });

  test("leaves nothing when a file cannot be written", async () => {
    const { photoFiles, saveGroups, countSaved } = await setUpSave();
    photoFiles.save.mockRejectedValue(new Error("ENOSPC"));
    await expect(saveGroups(buildTwoGroups())).rejects.toThrow("out of storage");
    expect(countSaved()).toEqual({ graves: 0, files: 0 });
  });

  test("can be repeated after a failed commit", async () => {
    const { database, saveGroups, countSaved } = await setUpSave();
    const groups = buildTwoGroups();
    vi.spyOn(database, "commit").mockRejectedValueOnce(new Error("ENOSPC"));
    await expect(saveGroups(groups)).rejects.toThrow("ENOSPC");
    await saveGroups(groups);
    expect(countSaved()).toEqual({ graves: 2, files: 4 });
  });

  test.each([
    [true, { graves: 2, files: 2 }],
    [false, { graves: 0, files: 0 }],
  ])("follows the answer %s to saving without an unreadable photo", async (answer, expected) => {
    const { photoFiles, confirmMissingPhotos, saveGroups, countSaved } = await setUpSave();
    photoFiles.createTemporaryJpeg.mockRejectedValueOnce(new Error("Image not found"));
    confirmMissingPhotos.mockResolvedValue(answer);
    await saveGroups(buildTwoGroups());
    expect(countSaved()).toEqual(expected);
  });

  test("adding to a recorded grave does not restamp it or its people", async () => {
    const { database, saveGroups } = await setUpSave();
    const grave = buildGrave({ plotNote: "Row 4" });
    const person = buildPerson({ graveId: grave.id });
    await database.commit({ save: { graves: [grave], people: [person] } });
    const listRecords = () => ["graves", "people"].flatMap((name) => database.records.getState()[name].list());
    const recordsBefore = listRecords();
    await saveGroups(buildTwoGroups({ targetGrave: { id: grave.id, photoCount: 0 }, editedPeople: [person] }));
    expect(listRecords()).toEqual(recordsBefore);
  });

  test("refuses a person who is on two cards", async () => {
    const { saveGroups } = await setUpSave();
    await expect(saveGroups(buildTwoGroups({ editedPeople: [buildPerson()] }))).rejects.toThrow(
      "Ana Reyes is on two cards",
    );
  });

  test("refuses cards that together exceed the photo limit of a recorded grave", async () => {
    const { database, saveGroups } = await setUpSave();
    const grave = buildGrave();
    await database.commit({ save: { graves: [grave] } });
    const photos = range(6).map(() => buildImportPhoto(0));
    const groups = buildTwoGroups({ photos, targetGrave: { id: grave.id, photoCount: 0 } });
    await expect(saveGroups(groups)).rejects.toThrow("more than 10 photos");
  });
});
