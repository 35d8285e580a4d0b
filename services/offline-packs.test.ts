import { expect, test, vi } from "vitest";
import { getPackRegion, syncOfflinePacks } from "./offline-packs";

const CEMETERY = { lat: 48.8614, lng: 2.3933, radiusM: 300 };

function createOfflineMaps(packs) {
  return { listPacks: async () => packs, downloadPack: vi.fn().mockResolvedValue(), deletePack: vi.fn() };
}

function syncPacks(offlineMaps, names, signal = new AbortController().signal) {
  const regions = names.map((name) => ({ name }));
  return syncOfflinePacks(offlineMaps, regions, { signal, onPackComplete: vi.fn() });
}

const listDownloadedNames = (offlineMaps) => offlineMaps.downloadPack.mock.calls.map(([region]) => region.name);

test("a region covers the cemetery and a kilometer around it", () => {
  expect(getPackRegion(CEMETERY)).toMatchObject({
    southWest: { lat: 48.84, lng: 2.37 },
    northEast: { lat: 48.88, lng: 2.42 },
  });
});

test("a region's name changes only when its bounds do", () => {
  expect(getPackRegion({ ...CEMETERY, radiusM: 350 }).name).toBe(getPackRegion(CEMETERY).name);
  expect(getPackRegion({ ...CEMETERY, radiusM: 2000 }).name).not.toBe(getPackRegion(CEMETERY).name);
});

test("downloads missing and incomplete packs", async () => {
  const offlineMaps = createOfflineMaps([
    { name: "complete", isComplete: true },
    { name: "incomplete", isComplete: false },
  ]);
  await syncPacks(offlineMaps, ["complete", "incomplete", "missing"]);
  expect(listDownloadedNames(offlineMaps)).toEqual(["incomplete", "missing"]);
});

test("deletes only the packs that no cemetery needs", async () => {
  const offlineMaps = createOfflineMaps(["current", "outdated"].map((name) => ({ name, isComplete: true })));
  await syncPacks(offlineMaps, ["current"]);
  expect(offlineMaps.deletePack.mock.calls).toEqual([["outdated"]]);
});

test("a failed download does not block the next one", async () => {
  const offlineMaps = createOfflineMaps([]);
  offlineMaps.downloadPack.mockRejectedValueOnce(new Error("Connection lost"));
  await expect(syncPacks(offlineMaps, ["first", "second"])).rejects.toThrow("failed for 1 of 2 regions");
  expect(listDownloadedNames(offlineMaps)).toEqual(["first", "second"]);
});

test("keeps an outdated pack when its replacement fails", async () => {
  const offlineMaps = createOfflineMaps([{ name: "outdated", isComplete: true }]);
  offlineMaps.downloadPack.mockRejectedValue(new Error("Connection lost"));
  await expect(syncPacks(offlineMaps, ["replacement"])).rejects.toThrow("failed for 1 of 1 regions");
  expect(offlineMaps.deletePack).not.toHaveBeenCalled();
});

test("an aborted sync changes no pack", async () => {
  const offlineMaps = createOfflineMaps([{ name: "outdated", isComplete: true }]);
  await syncPacks(offlineMaps, ["missing"], AbortSignal.abort());
  expect(offlineMaps.downloadPack).not.toHaveBeenCalled();
  expect(offlineMaps.deletePack).not.toHaveBeenCalled();
});
