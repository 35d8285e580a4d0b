import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { phonePhotoFiles } from "./photo-files";

// jest-expo replaces the native part of expo-file-system with the library's own in-memory mock.
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const BYTES = new Uint8Array([1, 2, 3]);

function createTemporaryFile() {
  const file = new File(Paths.cache, "temporary.jpg");
  file.write(BYTES);
  return file.uri;
}

/** Returns the list of native objects that the manipulator creates. */
function mockSourceImage(width, height, saveError?) {
  const nativeObjects = [];
  function createNativeObject(members) {
    nativeObjects.push({ ...members, release: jest.fn() });
    return nativeObjects.at(-1);
  }
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = { width, height };
    const context = createNativeObject({
      resize(target) {
        size = { width: target.width, height: (height * target.width) / width };
        return context;
      },
      renderAsync: async () =>
        createNativeObject({
          ...size,
          saveAsync: () => (saveError ? Promise.reject(saveError) : Promise.resolve(size)),
        }),
    });
    return context;
  });
  return nativeObjects;
}

test.each([
  [4000, 3000, { width: 2000, height: 1500 }],
  [3000, 4000, { width: 1500, height: 2000 }],
  [640, 480, { width: 640, height: 480 }],
])("fits %d × %d pixels within maxEdge 2000", async (width, height, expected) => {
  mockSourceImage(width, height);
  expect(await phonePhotoFiles.createTemporaryJpeg("ph://7", 2000)).toEqual(expected);
});

test("releases every native bitmap, also when encoding fails", async () => {
  const nativeObjects = mockSourceImage(4000, 3000, new Error("disk full"));
  await expect(phonePhotoFiles.createTemporaryJpeg("ph://7", 2000)).rejects.toThrow("disk full");
  expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1, 1]);
});

test("moves a saved file from the cache to the document directory", async () => {
  const temporaryUri = createTemporaryFile();
  await phonePhotoFiles.save("saved.jpg", temporaryUri);
  expect(await phonePhotoFiles.getUri("saved.jpg")).toBe(new File(Paths.document, "photos", "saved.jpg").uri);
  expect(new File(temporaryUri).exists).toBe(false);
});

test("lists a written file", async () => {
  await phonePhotoFiles.writeBytes("written.jpg", BYTES);
  expect(await phonePhotoFiles.listNames()).toContain("written.jpg");
});

test("removes a file idempotently", async () => {
  await phonePhotoFiles.writeBytes("removed.jpg", BYTES);
  await phonePhotoFiles.remove("removed.jpg");
  await phonePhotoFiles.remove("removed.jpg");
  expect(await phonePhotoFiles.getUri("removed.jpg")).toBeNull();
});

test("removes a temporary file", async () => {
  const temporaryUri = createTemporaryFile();
  await phonePhotoFiles.removeTemporaryFile(temporaryUri);
  expect(new File(temporaryUri).exists).toBe(false);
});

test("uploads with PUT in a foreground session", async () => {
  const upload = jest.spyOn(File.prototype, "upload").mockResolvedValue({ status: 204, body: "" });
  await phonePhotoFiles.upload("saved.jpg", { url: "http://localhost/photos/1", headers: {} });
  expect(upload.mock.calls[0][1]).toMatchObject({ httpMethod: "PUT", sessionType: "foreground" });
});
