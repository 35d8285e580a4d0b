import Mapbox from "@rnmapbox/maps";
import { createPhoneOfflineMaps } from "./offline-maps";

jest.mock("@rnmapbox/maps", () => ({
  offlineManager: {
    createPack: jest.fn().mockResolvedValue(),
    deletePack: jest.fn(),
    getPacks: jest.fn(),
    unsubscribe: jest.fn(),
  },
}));
jest.useFakeTimers();

const REGION = { name: "paris", southWest: { lat: 48.84, lng: 2.37 }, northEast: { lat: 48.88, lng: 2.42 } };
const { offlineManager } = Mapbox;
const offlineMaps = createPhoneOfflineMaps(Promise.resolve());

async function startDownload() {
  const outcome = offlineMaps.downloadPack(REGION).then(
    () => "complete",
    (error) => error.message,
  );
  await jest.advanceTimersByTimeAsync(0);
  const [options, onProgress, onError] = offlineManager.createPack.mock.calls[0];
  return { outcome, options, onProgress, onError };
}

afterEach(() => {
  jest.clearAllTimers();
});

test("passes the bounds as north-east, south-west with the longitude first", async () => {
  const { options } = await startDownload();
  expect(options.bounds).toEqual([
    [2.42, 48.88],
    [2.37, 48.84],
  ]);
});

test("deletes a pack of the same name before creating it", async () => {
  await startDownload();
  expect(offlineManager.deletePack).toHaveBeenCalledWith("paris");
  expect(offlineManager.deletePack.mock.invocationCallOrder[0]).toBeLessThan(
    offlineManager.createPack.mock.invocationCallOrder[0],
  );
});

test("a slow download completes as long as it makes progress", async () => {
  const { outcome, onProgress } = await startDownload();
  for (const percentage of [30, 60, 100]) {
    await jest.advanceTimersByTimeAsync(100_000);
    onProgress({}, { percentage });
  }
  expect(await outcome).toBe("complete");
});

test("an error event rejects the download and removes its listeners", async () => {
  const { outcome, onProgress, onError } = await startDownload();
  onProgress({}, { percentage: 40 });
  onError({}, { message: "Connection lost" });
  expect(await outcome).toBe("Connection lost");
  expect(offlineManager.unsubscribe).toHaveBeenCalledWith("paris");
});

test("a download with no events times out", async () => {
  const { outcome } = await startDownload();
  await jest.runAllTimersAsync();
  expect(await outcome).toMatch("reported no progress");
});

test("lists a pack as complete only at 100 percent", async () => {
  offlineManager.getPacks.mockResolvedValue([
    { name: "complete", status: async () => ({ percentage: 100 }) },
    { name: "partial", status: async () => ({ percentage: 40 }) },
    { name: "empty", status: async () => ({ state: "complete", percentage: NaN }) },
    { name: "failed", status: () => Promise.reject(new Error("Tile region does not exist")) },
  ]);
  expect((await offlineMaps.listPacks()).map((pack) => pack.isComplete)).toEqual([true, false, false, false]);
});

test("calls Mapbox only after its access token is set", async () => {
  const pendingMaps = createPhoneOfflineMaps(new Promise(() => {}));
  void pendingMaps.listPacks();
  void pendingMaps.downloadPack(REGION);
  await jest.advanceTimersByTimeAsync(0);
  expect(offlineManager.getPacks).not.toHaveBeenCalled();
  expect(offlineManager.deletePack).not.toHaveBeenCalled();
});
