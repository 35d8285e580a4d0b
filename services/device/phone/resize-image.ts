import { ImageManipulator, type ImageRef, type ImageResult, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.82;

/** Releases the native bitmaps explicitly, because the garbage collector does not see their size. */
async function withRenderedImage<T>(
  source: string | ImageRef,
  width: number | null,
  consumeImage: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    image = await (width === null ? context : context.resize({ width })).renderAsync();
    return await consumeImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

function encodeJpeg(image: ImageRef): Promise<ImageResult> {
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

/** Writes a temporary JPEG whose longer edge is at most `maxEdge`. Re-encoding applies the rotation and drops EXIF. */
export function resizeImage(sourceUri: string, maxEdge: number): Promise<ImageResult> {
  return withRenderedImage(sourceUri, null, (original) => {
    const scale = maxEdge / Math.max(original.width, original.height);
    return scale < 1
      ? withRenderedImage(original, Math.max(1, Math.floor(original.width * scale)), encodeJpeg)
      : encodeJpeg(original);
  });
}
