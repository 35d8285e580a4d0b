import type { Request, Response } from "express";
import sharp from "sharp";
import { z } from "zod";
import { FULL_MAX_EDGE, THUMBNAIL_MAX_EDGE } from "@/domain/records";
import { HttpError } from "../http/http-error";
import { parseInput, readRawBody } from "../http/request-input";
import { type EncodedImage, IMAGE_SIZES, type ImageStore } from "./image-store";

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const MAX_MEGAPIXELS = 52;
const JPEG_QUALITY = 85;

const imageQuerySchema = z.object({ size: z.enum(IMAGE_SIZES).default("full") });

// Uploads are untrusted, so libvips' other decoders (SVG, TIFF, HEIF and more) must never parse them.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadJpeg", "VipsForeignLoadPng", "VipsForeignLoadWebp"] });
// No image is processed twice.
sharp.cache(false);

function throwInvalidImage(): never {
  throw new HttpError(422, "invalid_image", "This file is not a complete JPEG, PNG or WebP photo.");
}

/** sharp writes no metadata unless asked to, so the result has no position, date or camera details. */
function encodeJpeg(source: Buffer, maxEdge: number): Promise<Buffer> {
  return sharp(source, { autoOrient: true, failOn: "error" })
    .resize(maxEdge, maxEdge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwInvalidImage);
}

async function readMegapixels(source: Buffer): Promise<number> {
  const { width, height } = await sharp(source, { limitInputPixels: false }).metadata();
  return (width * height) / 1e6;
}

/** Reads the request body as an image, checks its limits, and re-encodes it in both sizes. */
export async function readImageBody(request: Request): Promise<EncodedImage> {
  const source = await readRawBody(request, MAX_UPLOAD_BYTES);
  if ((await readMegapixels(source).catch(throwInvalidImage)) > MAX_MEGAPIXELS) {
    throw new HttpError(413, "too_large", `This photo is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`);
  }
  const full = await encodeJpeg(source, FULL_MAX_EDGE);
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_MAX_EDGE) };
}

/** Sends the size that `?size=` names. The caller has already checked that the client may see the image. */
export async function sendImage(
  response: Response,
  images: ImageStore,
  ownerId: string,
  imageId: string,
): Promise<void> {
  const { size } = parseInput(imageQuerySchema, response.req.query);
  const bytes = await images.read(ownerId, imageId, size);
  if (!bytes) {
    throw new HttpError(404, "not_found", "This photo is not available.");
  }
  response.type("image/jpeg").send(bytes);
}
