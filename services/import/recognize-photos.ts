import { findNextUnreadPhoto, type ImportPhoto } from "@/domain/import";
import { readInscription } from "@/domain/inscription";
import type { Devices } from "@/services/device/devices";
import type { ImportStore } from "@/store/import-store";

/** ML Kit needs about 16 pixels per letter, which this gives to lettering one hundredth as high as the photo. */
const RECOGNITION_MAX_EDGE = 1600;

type RecognitionDevices = Pick<Devices, "photoFiles" | "textRecognizer" | "crashReporter">;

async function recognizePhoto(
  { photoFiles, textRecognizer, crashReporter }: RecognitionDevices,
  photo: ImportPhoto,
): Promise<ImportPhoto> {
  const reportError = (error: unknown): void => crashReporter?.reportError(error);
  const jpeg = await photoFiles.createTemporaryJpeg(photo.uri, RECOGNITION_MAX_EDGE).catch(() => null);
  if (!jpeg) {
    return { ...photo, isUnreadable: true };
  }
  const lines = await textRecognizer.recognizeLines(jpeg.uri).catch(reportError);
  await photoFiles.removeTemporaryFile(jpeg.uri).catch(reportError);
  return { ...photo, inscription: readInscription(lines ?? [], new Date().getFullYear()) };
}

/** Reads the unread photos of `store` one at a time, so only one bitmap is in memory. A failure affects only its photo. */
export async function recognizePhotos(
  devices: RecognitionDevices,
  store: ImportStore,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const photo = findNextUnreadPhoto(store.getState().groups);
    if (!photo) {
      return;
    }
    store.updatePhoto(await recognizePhoto(devices, photo));
  }
}
