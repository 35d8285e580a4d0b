import { randomUUID } from "node:crypto";
import { crc32 } from "node:zlib";
import exifr from "exifr";
import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";
import { buildPhoto } from "@/test/support/record-builders";
import { createJpeg } from "./support/test-client";
import { describeOnEachStorage } from "./support/test-server";

/** A tiny PNG whose header declares `edge` × `edge` pixels. */
async function createHugePixelPng(edge) {
  const png = await sharp(await createJpeg(8, 8))
    .png()
    .toBuffer();
  png.writeUInt32BE(edge, 16);
  png.writeUInt32BE(edge, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describeOnEachStorage("photos", (server) => {
  let owner, grave, photo, photoPath;

  beforeEach(async () => {
    owner = await server.createGuest();
    ({ grave, photo } = await owner.saveGrave());
    photoPath = `/photos/${photo.id}`;
  });

  async function listFiles() {
    return (await server.listPhotoFiles()).filter((name) => name.startsWith(photo.id));
  }

  test.each([
    ["full", 2048, 1536],
    ["thumbnail", 320, 240],
  ])("serves the %s size within %d pixels", async (size, width, height) => {
    await owner.requestOk("PUT", photoPath, await createJpeg(4000, 3000));
    const bytes = await owner.requestOk("GET", `${photoPath}?size=${size}`);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: "jpeg", width, height });
  });

  test("concurrent repeats of an upload leave one file per size", async () => {
    const jpeg = await createJpeg();
    await Promise.all([1, 2, 3].map(() => owner.requestOk("PUT", photoPath, jpeg)));
    expect(await listFiles()).toHaveLength(2);
  });

  test("strips the position and the other metadata", async () => {
    const exif = { IFD0: { Make: "Camera" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };
    const jpeg = await sharp(await createJpeg())
      .withExif(exif)
      .toBuffer();
    expect(await exifr.parse(jpeg)).toHaveProperty("GPSLatitude");
    await owner.requestOk("PUT", photoPath, jpeg);
    expect(await sharp(await owner.requestOk("GET", photoPath)).metadata()).not.toHaveProperty("exif");
  });

  test("applies the EXIF orientation", async () => {
    const jpeg = await sharp(await createJpeg(640, 480))
      .withMetadata({ orientation: 6 })
      .toBuffer();
    await owner.requestOk("PUT", photoPath, jpeg);
    expect(await sharp(await owner.requestOk("GET", photoPath)).metadata()).toMatchObject({ width: 480, height: 640 });
  });

  test.each([
    ["an empty body", async () => Buffer.alloc(0)],
    ["HTML", async () => "<html>Log in</html>"],
    ["SVG", async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ["a truncated JPEG", async () => (await createJpeg()).subarray(0, 900)],
  ])("refuses %s and keeps the stored photo", async (_name, createBody) => {
    const storedBytes = await owner.requestOk("GET", photoPath);
    const response = await owner.request("PUT", photoPath, await createBody());
    expect(response).toMatchObject({ status: 422, body: { error: { code: "invalid_image" } } });
    expect(await owner.requestOk("GET", photoPath)).toEqual(storedBytes);
  });

  test("refuses a huge-pixel image from its header", async () => {
    const { status, body } = await owner.request("PUT", photoPath, await createHugePixelPng(50_000));
    expect([status, body.error.message]).toEqual([413, "This photo is too large. The limit is 52 megapixels."]);
  });

  test("refuses a file over the size limit", async () => {
    const { status, body } = await owner.request("PUT", photoPath, Buffer.alloc(15 * 1024 * 1024 + 1));
    expect([status, body.error.message]).toEqual([413, "This is too large to send. The limit is 15 MB."]);
  });

  test("refuses a file that has no record", async () => {
    expect((await owner.request("PUT", `/photos/${randomUUID()}`, await createJpeg())).status).toBe(404);
  });

  test("refuses an id that is not a UUID", async () => {
    expect((await owner.request("GET", `/photos/..%2F${owner.user.id}%2F${photo.id}`)).status).toBe(404);
  });

  test("sync names the photos that have no file", async () => {
    const newPhoto = buildPhoto({ graveId: grave.id });
    expect((await owner.saveRecords({ photos: [newPhoto] })).missingPhotoIds).toEqual([newPhoto.id]);
  });

  test.each([
    ["the photo", () => owner.deleteRecords({ photos: [photo] })],
    ["its grave", () => owner.deleteRecords({ graves: [grave] })],
    ["the account", () => owner.requestOk("DELETE", "/me")],
  ])("deleting %s removes the files, and a late upload does not restore them", async (_name, deleteTarget) => {
    await deleteTarget();
    await owner.request("PUT", photoPath, await createJpeg());
    expect(await listFiles()).toEqual([]);
  });

  test("a deletion that loses to a later edit keeps the files", async () => {
    const updatedAt = "2020-01-01T00:00:00.000Z";
    await owner.sync({ graves: [{ ...grave, updatedAt, deletedAt: updatedAt }] });
    expect(await listFiles()).toHaveLength(2);
  });
});
