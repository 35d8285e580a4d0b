import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { phoneSharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  const createFile = (directory, name) => ({ uri: directory + name, write: jest.fn() });
  return { Paths: { cache: "file:///cache/" }, File: Object.assign(jest.fn(createFile), { pickFileAsync: jest.fn() }) };
});

test("shares a link as the message, which both platforms deliver", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  await phoneSharing.shareLink("https://example.org/g/abc");
  expect(Share.share).toHaveBeenCalledWith({ message: "https://example.org/g/abc" });
});

test("writes text to the cache and shares that file", async () => {
  await phoneSharing.shareTextFile("tree.ged", "0 HEAD", "application/x-gedcom");
  expect(File.mock.results[0].value.write).toHaveBeenCalledWith("0 HEAD");
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/tree.ged", { mimeType: "application/x-gedcom" });
});

test("does not share a file that could not be written", async () => {
  File.mockImplementationOnce(() => ({
    write() {
      throw new Error("ENOSPC");
    },
  }));
  await expect(phoneSharing.shareTextFile("tree.ged", "0 HEAD", "application/x-gedcom")).rejects.toThrow("storage");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("offers files of every type", async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
  await phoneSharing.pickFile();
  expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ["*/*"] });
});

test("resolves to null when the picker is cancelled", async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
  expect(await phoneSharing.pickFile()).toBeNull();
});

test.each([
  [2048, 2048],
  [null, 0],
])("reports the native size %s as %d bytes", async (size, expectedSize) => {
  File.pickFileAsync.mockResolvedValue({ result: { size }, canceled: false });
  expect((await phoneSharing.pickFile()).sizeBytes).toBe(expectedSize);
});

test("reads the picked file only on request", async () => {
  const bytes = jest.fn().mockResolvedValue(Uint8Array.of(48));
  File.pickFileAsync.mockResolvedValue({ result: { size: 1, bytes }, canceled: false });
  const file = await phoneSharing.pickFile();
  expect(bytes).not.toHaveBeenCalled();
  expect(await file.readBytes()).toEqual(Uint8Array.of(48));
});
